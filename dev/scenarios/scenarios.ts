import type { SqlJsStatic } from 'sql.js';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { DeviceNetwork } from '../network/device-network';
import { DEVICE_IDS } from '../preview/device-host';
import type { PreviewOptions } from '../preview/options';
import { insertLargeHistory } from './large-history';
import { createSampleChats } from './sample-chats';
import { runInSimulatedTime } from './simulated-time';

/** With this seed, every sample person has a different avatar colour. */
const NETWORK_SEED = 4413;

/** Returns the three phones of `scenario`, with no app running on them. */
export async function createScenarioDevices(
  scenario: PreviewOptions['scenario'],
  sqlJs: SqlJsStatic,
): Promise<FakeDevice[]> {
  if (scenario === 'fresh-install') return DEVICE_IDS.map(() => createFakeDevice({ sqlJs }));

  return runInSimulatedTime(async (advanceTime) => {
    const network = new DeviceNetwork(sqlJs, advanceTime, { seed: NETWORK_SEED });
    const deniz = await network.addPhone('Deniz');
    const elif = await network.addPhone('Elif');
    const jonas = await network.addPhone('Jonas');
    if (scenario === 'sample') {
      await createSampleChats(network, deniz, elif);
    } else {
      await network.connectPhones(deniz, elif);
      insertLargeHistory(deniz, elif);
    }
    const errors = network.phones.flatMap(({ device }) => device.system.loggedErrors);
    await network.dispose();
    if (errors.length > 0) throw errors[0];
    return [deniz.device, elif.device, jonas.device];
  });
}

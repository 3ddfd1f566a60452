import type { SqlJsStatic } from 'sql.js';
import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { DEVICE_IDS } from '../preview/device-host';
import type { PreviewOptions } from '../preview/options';

/** Returns the three phones of `scenario`, with no app running on them. */
export async function createScenarioDevices(
  scenario: PreviewOptions['scenario'],
  sqlJs: SqlJsStatic,
): Promise<FakeDevice[]> {
  return DEVICE_IDS.map(() => createFakeDevice({ sqlJs }));
}

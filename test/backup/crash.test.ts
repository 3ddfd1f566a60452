import { createServices } from '@/services/create-services';

import type { DeviceNetwork, SimulatedPhone } from '../../dev/network/device-network';
import { readFixture } from '../fixtures/read-fixture';
import { createTestBytes, sendTestFile } from '../helpers/attachments';
import { createConnectedPair } from '../helpers/test-network';
import { dumpData, openBytes } from './backup-helpers';

const WRITE_METHODS = {
  databaseStorage: ['openDatabase', 'renameDatabase', 'deleteDatabase'],
  fileSystem: ['createFile', 'openFile', 'createDirectory', 'moveDirectory', 'deleteFile', 'deleteDirectory'],
  keyValueStorage: ['setItem', 'removeItem'],
  secureStorage: ['setItem', 'removeItem'],
};

type Procedure = (network: DeviceNetwork, phone: SimulatedPhone, startCounting: () => void) => Promise<void>;

async function startServices(network: DeviceNetwork, phone: SimulatedPhone) {
  Object.assign(
    phone,
    await createServices({ ...phone.device, nearby: network.hub.createModule(phone.deviceId) }),
  );
}

/** Fails every write after the first `writeCount`, so that no cleanup runs, as in a process that has ended. */
function failWritesAfter({ device }: SimulatedPhone, writeCount: number) {
  let remainingCount = writeCount;
  for (const [storeName, methodNames] of Object.entries(WRITE_METHODS)) {
    for (const methodName of methodNames) {
      const method = device[storeName][methodName].bind(device[storeName]);
      jest.spyOn(device[storeName], methodName).mockImplementation((...args) => {
        if (remainingCount-- <= 0) throw new Error('process crashed');
        return method(...args);
      });
    }
  }
}

function dumpStores(phone: SimulatedPhone) {
  const { fileSystem, secureStorage } = phone.device;
  return {
    ...dumpData(phone),
    fileUris: fileSystem.listFileUris().sort(),
    secureItems: new Map(secureStorage.items),
  };
}

/** Returns the stores after the next startup, for a crash at each write of `runProcedure` and then for none. */
async function crashAtEveryWrite(runProcedure: Procedure) {
  const crashResults = [];
  while (true) {
    const { network, sender: phone, chatId } = await createConnectedPair();
    await network.setInRange(phone, false);
    await sendTestFile(phone, chatId, { bytes: createTestBytes(100) });
    await sendTestFile(phone, chatId, { bytes: createTestBytes(200) });
    await phone.settings.updateSettings({ hidePreviews: true });
    const before = dumpStores(phone);

    const error = await runProcedure(network, phone, () => failWritesAfter(phone, crashResults.length)).catch(
      String,
    );
    jest.restoreAllMocks();
    jest.clearAllTimers();
    phone.device.databaseStorage.closeConnections();
    phone.device.system.loggedErrors.splice(0);
    await startServices(network, phone);
    const after = dumpStores(phone);
    network.dispose();

    if (!error) return { crashResults, completedStores: after };
    expect(error).toContain('process crashed');
    crashResults.push({ before, after });
  }
}

test('a crash at any write of a restore leaves all the old data or all the new', async () => {
  const { crashResults, completedStores } = await crashAtEveryWrite(async (network, phone, startCounting) => {
    const file = await openBytes(phone, readFixture('version-1.zip'));
    startCounting();
    await phone.backup.stageRestore(file, '', () => {});
    await phone.backup.commitRestore();
    await phone.dispose();
    await startServices(network, phone);
  });

  for (const { before, after } of crashResults) expect([before, completedStores]).toContainEqual(after);
  expect(crashResults[0].after).toEqual(crashResults[0].before);
  expect(crashResults.at(-1).after).toEqual(completedStores);
  expect(completedStores.settings.theme).toBe('dark');
});

test('a crash at any write of a deletion leaves all the data or none', async () => {
  const { crashResults, completedStores } = await crashAtEveryWrite(async (network, phone, startCounting) => {
    startCounting();
    phone.backup.stageDeletion();
    await phone.dispose();
    await startServices(network, phone);
  });

  for (const { before, after } of crashResults) expect([before, completedStores]).toContainEqual(after);
  expect(crashResults.at(-1).after).toEqual(completedStores);
  expect(completedStores.fileUris).toEqual([]);
});

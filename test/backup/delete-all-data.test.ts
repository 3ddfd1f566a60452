import { DATABASE_NAME } from '@/database/open-database';
import { commitDeletion } from '@/services/backup/staged-changes';
import { createServices } from '@/services/create-services';
import { SECURE_KEYS } from '@/services/storage-keys';

import type { SimulatedPhone } from '../../dev/network/device-network';
import { readFixture } from '../fixtures/read-fixture';
import { createActiveTransfer, createTestBytes, listCacheFiles } from '../helpers/attachments';
import { createConnectedPair, dumpTables, getStatus, matchErrorCode } from '../helpers/test-network';
import { stageBytes } from './backup-helpers';

function listStoredItems(phone: SimulatedPhone) {
  const { databaseStorage, fileSystem, keyValueStorage, secureStorage } = phone.device;
  return [
    ...Object.values(dumpTables(phone)).flat(),
    ...databaseStorage.listDatabaseNames().filter((name) => name !== DATABASE_NAME),
    ...fileSystem.listFileUris(),
    ...keyValueStorage.items.keys(),
    ...secureStorage.items.keys(),
  ];
}

/** Both phones have a value in every store, and a file is halfway from the sender to the recipient. */
async function createPhonesInUse() {
  const pair = await createActiveTransfer();
  for (const { settings, device } of [pair.sender, pair.recipient]) {
    await settings.updateSettings({ appLock: true, theme: 'dark' });
    await device.secureStorage.setItem(SECURE_KEYS.passphraseHint, 'Where we met');
    device.fileSystem.writeCacheFile(createTestBytes(100));
    device.fileSystem.writeFile(
      `${device.fileSystem.cacheDirectoryUri}ImagePicker/photo.jpg`,
      createTestBytes(100),
    );
  }
  return pair;
}

test.each(['sender', 'recipient'])(
  'deleting during a transfer leaves every store of the %s empty',
  async (role) => {
    const { network, [role]: phone } = await createPhonesInUse();

    phone.backup.stageDeletion();
    await network.restartPhone(phone);
    await network.advanceTime(30_000);

    expect(listStoredItems(phone)).toEqual([]);
  },
);

test('deleting stops the transport', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();

  recipient.backup.stageDeletion();
  await network.restartPhone(recipient);
  await network.advanceTime(30_000);
  const messageId = sender.messages.sendText(chatId, 'Are you there?');
  await network.settleTraffic();

  expect(getStatus(sender, messageId)).toBe('queued');
  expect(recipient.connections.getState().invites).toEqual([]);
});

test('deleting works on a full disk', async () => {
  const { network, sender } = await createPhonesInUse();
  const { disk } = sender.device;
  disk.isFull = true;
  jest.spyOn(disk, 'releaseBytes').mockImplementation((byteCount) => {
    if (byteCount > 0) disk.isFull = false;
  });

  sender.backup.stageDeletion();
  await network.restartPhone(sender);

  expect(listStoredItems(sender)).toEqual([]);
});

test('deleting also removes a confirmed restore that startup has not completed', async () => {
  const { network, sender } = await createConnectedPair();
  await stageBytes(sender, readFixture('version-1.zip'));
  await sender.backup.commitRestore();

  sender.backup.stageDeletion();
  await network.restartPhone(sender);

  expect(listStoredItems(sender)).toEqual([]);
});

test.each([
  ['a bundled font', 'ExponentAsset-4f2a.ttf'],
  ['the operating system', 'com.apple.dyld/Earshot.dyld4'],
])('deleting keeps the cache entry of %s', async (_owner, path) => {
  const { network, sender } = await createConnectedPair();
  const entryUri = `${sender.device.fileSystem.cacheDirectoryUri}${path}`;
  sender.device.fileSystem.writeFile(entryUri, createTestBytes(100));

  sender.backup.stageDeletion();
  await network.restartPhone(sender);

  expect(listCacheFiles(sender)).toEqual([entryUri]);
});

test.each([
  ['identityKeyMissing', (device) => device.secureStorage.removeItem(SECURE_KEYS.privateKey)],
  [
    'storageUnavailable',
    (device) => device.databaseStorage.importDatabase(DATABASE_NAME, createTestBytes(4_096)),
  ],
] as const)('deleting works without services after startup fails with %s', async (code, damageDevice) => {
  const { network, sender } = await createPhonesInUse();
  await sender.dispose();
  await damageDevice(sender.device);
  const adapters = { ...sender.device, nearby: network.hub.createModule(sender.deviceId) };
  await expect(createServices(adapters)).rejects.toThrow(matchErrorCode(code));

  commitDeletion(adapters);
  Object.assign(sender, await createServices(adapters));

  expect(listStoredItems(sender)).toEqual([]);
});

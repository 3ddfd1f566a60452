import { readFixture } from '../fixtures/read-fixture';
import {
  createTestBytes,
  getAttachment,
  hashAttachment,
  hashBytes,
  listCacheFiles,
  sendTestFile,
} from '../helpers/attachments';
import { createConnectedPair, createDeliveredMessage, createTestNetwork } from '../helpers/test-network';
import {
  createBackupBytes,
  dumpData,
  matchBackupError,
  openBytes,
  restoreBytes,
  restoreOnNewPhone,
  stageBytes,
} from './backup-helpers';
import { readZip, writeZip } from './zip-helpers';

/** Returns a phone with rows in every table, and a second phone with another identity. */
async function createFixturePhones() {
  const network = await createTestNetwork();
  const [source, target] = [await network.addPhone('Source'), await network.addPhone('Target')];
  await restoreBytes(network, source, readFixture('version-1.zip'));
  return { network, source, target };
}

test('restores every row, file and setting on another phone', async () => {
  const { network, source, target } = await createFixturePhones();

  await restoreBytes(network, target, await createBackupBytes(source));

  expect(dumpData(target)).toEqual(dumpData(source));
});

test('removes the messages and files that the backup does not have', async () => {
  const { network, sender, chatId } = await createConnectedPair();
  await network.setInRange(sender, false);
  const expectedData = dumpData(sender);
  const bytes = await createBackupBytes(sender);
  await sendTestFile(sender, chatId, { bytes: createTestBytes(1_000) });

  await restoreBytes(network, sender, bytes);

  expect(dumpData(sender)).toEqual(expectedData);
});

test('summarizes the backup for the confirmation', async () => {
  const { sender, recipient } = await createDeliveredMessage();

  const summary = await stageBytes(recipient, await createBackupBytes(sender));

  expect(summary).toEqual({
    createdAt: Date.now(),
    identity: sender.identity.getIdentity(),
    content: { chatCount: 1, messageCount: 1, sizeBytes: expect.any(Number) },
  });
});

test.each(['report.docx', 'photos.zip'])('restores an attached %s byte for byte', async (name) => {
  const { network, sender, chatId } = await createConnectedPair();
  const fileBytes = await writeZip([
    ['[Content_Types].xml', createTestBytes(100)],
    ['word/document.xml', createTestBytes(200_000)],
  ]);
  const messageId = await sendTestFile(sender, chatId, { bytes: fileBytes, name });

  const newPhone = await restoreOnNewPhone(network, sender, await createBackupBytes(sender));

  expect(hashAttachment(newPhone, messageId)).toBe(hashBytes(fileBytes));
});

test('restores an empty attachment', async () => {
  const { network, sender, chatId } = await createConnectedPair();
  const messageId = await sendTestFile(sender, chatId, { bytes: new Uint8Array(0) });

  const newPhone = await restoreOnNewPhone(network, sender, await createBackupBytes(sender));

  expect(getAttachment(newPhone, messageId).isFileMissing).toBe(false);
});

test.each([
  ['version-1.zip', 'yedeğim #2 (100%).earshot', false],
  ['version-1.earshot', 'copy.zip', true],
] as const)(
  'recognizes %s by its content after it is renamed to %s',
  async (fixtureName, name, isEncrypted) => {
    const { target } = await createFixturePhones();

    expect(await openBytes(target, readFixture(fixtureName), name)).toMatchObject({ name, isEncrypted });
  },
);

describe('a backup that was zipped again', () => {
  const EXTRA_BYTES = createTestBytes(20);

  test.each([
    ['deflated, in another order', (entries) => entries.reverse()],
    ['with ./ before each path', (entries) => entries.map(([path, bytes]) => [`./${path}`, bytes])],
    ['with backslashes', (entries) => entries.map(([path, bytes]) => [path.replaceAll('/', '\\'), bytes])],
    [
      'with directory entries',
      (entries) => [['attachments/'], ['database/'], ['database/messages/'], ...entries],
    ],
    ['inside a directory', (entries) => entries.map(([path, bytes]) => [`Yedeğim 2/${path}`, bytes])],
    [
      'with the metadata files of macOS and Windows',
      (entries) => [
        ['__MACOSX/._earshot-backup.json', EXTRA_BYTES],
        ['.DS_Store', EXTRA_BYTES],
        ['database/messages/.DS_Store', EXTRA_BYTES],
        ['attachments/Thumbs.db', EXTRA_BYTES],
        ...entries,
      ],
    ],
  ])('restores %s', async (_description, changeEntries) => {
    const { network, source, target } = await createFixturePhones();
    const entries = await readZip(await createBackupBytes(source));

    await restoreBytes(network, target, await writeZip(changeEntries([...entries])));

    expect(dumpData(target)).toEqual(dumpData(source));
  });
});

describe('locks', () => {
  test('a chat that was locked after the backup stays locked', async () => {
    const { network, sender, chatId } = await createDeliveredMessage();
    const bytes = await createBackupBytes(sender);
    sender.chats.setLocked(chatId, true);

    await restoreBytes(network, sender, bytes);

    expect(sender.chats.getChat(chatId).locked).toBe(true);
  });

  test('an app lock that was turned on after the backup stays on', async () => {
    const { network, sender } = await createConnectedPair();
    const bytes = await createBackupBytes(sender);
    await sender.settings.updateSettings({ appLock: true });

    await restoreBytes(network, sender, bytes);

    expect(sender.settings.getSettings().appLock).toBe(true);
  });

  test('the app lock of the backup applies on another phone', async () => {
    const { network, sender } = await createConnectedPair();
    await sender.settings.updateSettings({ appLock: true });

    const newPhone = await restoreOnNewPhone(network, sender, await createBackupBytes(sender));

    expect(newPhone.settings.getSettings().appLock).toBe(true);
  });
});

describe('a restore that is not confirmed', () => {
  test.each([
    ['the user leaves', (_network, phone) => phone.backup.deleteTemporaryData()],
    ['the app restarts', (network, phone) => network.restartPhone(phone)],
  ])('leaves no trace when %s', async (_description, abandonRestore) => {
    const { network, target } = await createFixturePhones();
    const expectedData = dumpData(target);
    await stageBytes(target, readFixture('version-1.zip'));

    await abandonRestore(network, target);

    expect(dumpData(target)).toEqual(expectedData);
    expect(listCacheFiles(target)).toEqual([]);
  });

  test.each(['messages', 'media'])('stages nothing when it is cancelled in the phase %s', async (phase) => {
    const { target } = await createFixturePhones();
    const expectedData = dumpData(target);

    const staging = stageBytes(target, readFixture('version-1.zip'), '', (progress) => {
      if (progress.phase === phase && progress.fraction > 0) target.backup.cancelOperation();
    });

    await expect(staging).rejects.toThrow(matchBackupError('cancelled'));
    expect(dumpData(target)).toEqual(expectedData);
  });
});

test('a confirmed restore survives the cleanup of its screen', async () => {
  const { network, source, target } = await createFixturePhones();
  await stageBytes(target, readFixture('version-1.zip'));
  await target.backup.commitRestore();

  await target.backup.deleteTemporaryData();
  await network.restartPhone(target);

  expect(dumpData(target)).toEqual(dumpData(source));
});

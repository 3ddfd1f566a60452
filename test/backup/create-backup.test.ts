import { SCHEMA_VERSION } from '@/database/migrations';
import { MANIFEST_PATH } from '@/services/backup/backup-format';
import { TIME_SLICE_MS } from '@/services/backup/backup-operation';

import { getDatabase } from '../../dev/network/device-network';
import { createTestBytes, getAttachment, listCacheFiles, sendTestFile } from '../helpers/attachments';
import { createConnectedPair, createDeliveredMessage, listMessageTexts } from '../helpers/test-network';
import { createBackupBytes, dumpData, matchBackupError, PROTECTION, restoreBytes } from './backup-helpers';
import { readJsonEntry, readZip } from './zip-helpers';

test('records the schema version and the app version', async () => {
  const { sender } = await createConnectedPair();
  sender.device.system.appVersion = '2.3.4';

  const entries = await readZip(await createBackupBytes(sender));

  expect(readJsonEntry(entries, MANIFEST_PATH)).toMatchObject({
    schemaVersion: SCHEMA_VERSION,
    appVersion: '2.3.4',
  });
});

test('splits long messages into pages of bounded size, and loses none', async () => {
  const { network, sender, chatId } = await createConnectedPair();
  await network.setInRange(sender, false);
  const texts = Array.from({ length: 450 }, (_, index) => `${index} ${'a'.repeat(2_000)}`);
  for (const text of texts) sender.messages.sendText(chatId, text);

  const bytes = await createBackupBytes(sender);
  await restoreBytes(network, sender, bytes);

  const entrySizes = [...(await readZip(bytes)).values()].map((entry) => entry.length);
  expect(Math.max(...entrySizes)).toBeLessThan(140_000);
  expect(listMessageTexts(sender, chatId)).toEqual(texts);
});

test('holds the database as it was at the start, although messages change during the backup', async () => {
  const { network, sender, chatId, messageId } = await createDeliveredMessage();
  await network.setInRange(sender, false);
  const expectedData = dumpData(sender);

  const bytes = await createBackupBytes(sender, null, ({ fraction }) => {
    sender.messages.sendText(chatId, `sent at ${fraction}`);
    sender.messages.editMessage(messageId, `edited at ${fraction}`);
  });
  await restoreBytes(network, sender, bytes);

  expect(dumpData(sender)).toEqual(expectedData);
});

test('omits the file of a message that is deleted during the backup', async () => {
  const { network, sender, chatId } = await createConnectedPair();
  const messageId = await sendTestFile(sender, chatId, { bytes: createTestBytes(1_000) });

  const deleteOnce = jest.fn().mockImplementationOnce(() => sender.messages.deleteForMe(messageId));
  await restoreBytes(network, sender, await createBackupBytes(sender, null, deleteOnce));

  expect(getAttachment(sender, messageId).isFileMissing).toBe(true);
});

test('truncates the write-ahead log only after the backup during which a message is deleted', async () => {
  const { sender, messageId } = await createDeliveredMessage();
  const execSync = jest.spyOn(getDatabase(sender), 'execSync');
  const checkpoint = expect.stringContaining('wal_checkpoint');

  await createBackupBytes(sender, null, () => {
    sender.messages.deleteForMe(messageId);
    expect(execSync).not.toHaveBeenCalledWith(checkpoint);
  });

  expect(execSync).toHaveBeenCalledWith(checkpoint);
});

test('reports each phase, with a fraction that rises to 1', async () => {
  const { sender, chatId } = await createConnectedPair();
  await sendTestFile(sender, chatId, { bytes: createTestBytes(200_000) });
  const reports = [];

  await createBackupBytes(sender, PROTECTION, (progress) => reports.push(progress));

  const fractions = reports.map((progress) => progress.fraction);
  expect([...new Set(reports.map((progress) => progress.phase))]).toEqual(['key', 'messages', 'media']);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
});

describe.each([
  ['key', PROTECTION],
  ['messages', null],
  ['media', null],
])('in the phase %s', (phase, protection) => {
  test('waits for a timer once its time slice has passed', async () => {
    const { network, sender, chatId } = await createConnectedPair();
    await network.setInRange(sender, false);
    await sendTestFile(sender, chatId, { bytes: createTestBytes(200_000) });
    const phasesAtTimeout = [];
    let currentPhase;
    const timeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockImplementation((callback) => {
      phasesAtTimeout.push(currentPhase);
      callback();
    });

    await createBackupBytes(sender, protection, (progress) => {
      currentPhase = progress.phase;
      jest.setSystemTime(Date.now() + TIME_SLICE_MS);
    });
    timeoutSpy.mockRestore();

    expect(phasesAtTimeout).toContain(phase);
  });

  test('cancelling leaves no file and no open handle', async () => {
    const { sender, chatId } = await createConnectedPair();
    await sendTestFile(sender, chatId, { bytes: createTestBytes(200_000) });

    const backup = sender.backup.createBackup(protection, (progress) => {
      if (progress.phase === phase) sender.backup.cancelOperation();
    });

    await expect(backup).rejects.toThrow(matchBackupError('cancelled'));
    expect(listCacheFiles(sender)).toEqual([]);
    expect(sender.device.fileSystem.openHandleCount).toBe(0);
  });
});

test('refuses a backup that does not fit before it writes the media', async () => {
  const { sender, chatId } = await createConnectedPair();
  await sendTestFile(sender, chatId, { bytes: createTestBytes(200_000) });
  sender.device.disk.availableBytes = 100_000;

  await expect(createBackupBytes(sender)).rejects.toThrow(matchBackupError('storageFull'));
});

test('deletes the partial file when the disk fills up during the backup', async () => {
  const { sender, chatId } = await createConnectedPair();
  await sendTestFile(sender, chatId, { bytes: createTestBytes(2_000_000) });

  const backup = sender.backup.createBackup(null, ({ fraction }) => {
    sender.device.disk.isFull = fraction > 0.5;
  });

  await expect(backup).rejects.toThrow('No space left');
  expect(listCacheFiles(sender)).toEqual([]);
});

test('deletes at startup the backup file that a crash left in the cache', async () => {
  const { network, sender } = await createConnectedPair();
  await sender.backup.createBackup(null, () => {});

  await network.restartPhone(sender);

  expect(listCacheFiles(sender)).toEqual([]);
});

describe('the date of the last backup', () => {
  test('is set when the file is saved to a directory', async () => {
    const { sender } = await createConnectedPair();
    const file = await sender.backup.createBackup(null, () => {});

    await sender.backup.saveBackup(file);

    expect(sender.settings.getSettings().lastBackupAt).toBe(file.createdAt);
  });

  test('is not set when the directory picker is cancelled', async () => {
    const { sender } = await createConnectedPair();
    sender.device.sharing.cancelsSave = true;

    await sender.backup.saveBackup(await sender.backup.createBackup(null, () => {}));

    expect(sender.settings.getSettings().lastBackupAt).toBeNull();
  });

  test('is not set by the share sheet, whose outcome is unknown', async () => {
    const { sender } = await createConnectedPair();

    await sender.backup.shareBackup(await sender.backup.createBackup(null, () => {}));

    expect(sender.settings.getSettings().lastBackupAt).toBeNull();
  });
});

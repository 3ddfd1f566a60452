import { SCHEMA_VERSION } from '@/database/migrations';
import { FORMAT_VERSION, INDEX_PATH, MANIFEST_PATH } from '@/services/backup/backup-format';

import { readFixture } from '../fixtures/read-fixture';
import { createTestBytes, sendTestFile } from '../helpers/attachments';
import { createConnectedPair } from '../helpers/test-network';
import { dumpData, matchBackupError, stageBytes } from './backup-helpers';
import {
  readJsonEntry,
  readZip,
  rebuildBackup,
  writeJsonEntry,
  writeZip,
  type ZipEntries,
} from './zip-helpers';

const BACKUP = readFixture('version-1.zip');
const MESSAGES_PATH = 'database/messages/00001.json';
const EXTRA_BYTES = createTestBytes(20);

async function createPhoneWithData() {
  const { sender, chatId } = await createConnectedPair();
  await sendTestFile(sender, chatId, { bytes: createTestBytes(100) });
  return sender;
}

/** Keeps the original index. */
async function editAndRezip(editEntries: (entries: ZipEntries) => unknown) {
  const entries = await readZip(BACKUP);
  editEntries(entries);
  return writeZip(entries);
}

function patchManifest(patch: object) {
  return rebuildBackup(BACKUP, (entries) =>
    writeJsonEntry(entries, MANIFEST_PATH, { ...readJsonEntry(entries, MANIFEST_PATH), ...patch }),
  );
}

function patchFirstRow(tableName: string, columnName: string, value: unknown) {
  return rebuildBackup(BACKUP, (entries) => {
    const path = `database/${tableName}/00001.json`;
    const rows = readJsonEntry(entries, path);
    rows[0][readJsonEntry(entries, MANIFEST_PATH).tables[tableName].indexOf(columnName)] = value;
    writeJsonEntry(entries, path, rows);
  });
}

function flipBitOfText(text: string) {
  const bytes = Buffer.from(BACKUP);
  bytes[bytes.indexOf(text)] ^= 1;
  return bytes;
}

/** A central directory header has 46 bytes before the entry's name. */
function findCentralHeader(bytes: Buffer) {
  return bytes.lastIndexOf(MESSAGES_PATH) - 46;
}

/** The entry inflates to 4 MB, but the zip and the index both declare its original size and checksum. */
async function understateEntrySize() {
  const { sizeBytes, crc32 } = readJsonEntry(await readZip(BACKUP), INDEX_PATH).find(
    ({ path }) => path === MESSAGES_PATH,
  );
  const bytes = Buffer.from(
    await editAndRezip((entries) => entries.set(MESSAGES_PATH, new Uint8Array(4_000_000))),
  );
  const centralHeaderOffset = findCentralHeader(bytes);
  bytes.writeUInt32LE(crc32, centralHeaderOffset + 16);
  bytes.writeUInt32LE(sizeBytes, centralHeaderOffset + 24);
  return bytes;
}

function overstateCompressedSize() {
  const bytes = Buffer.from(BACKUP);
  bytes.writeUInt32LE(2 ** 31, findCentralHeader(bytes) + 20);
  return bytes;
}

describe.each([
  [
    'notABackup',
    [
      ['an empty file', () => new Uint8Array(0)],
      ['a file that is not a zip', () => createTestBytes(5_000)],
      ['an unrelated zip', () => writeZip([['index.json', EXTRA_BYTES]])],
    ],
  ],
  [
    'tooNew',
    [
      ['a newer schema', () => patchManifest({ schemaVersion: SCHEMA_VERSION + 1 })],
      [
        'a newer format with other fields',
        () => patchManifest({ formatVersion: FORMAT_VERSION + 1, settings: 'moved' }),
      ],
    ],
  ],
  [
    'damaged',
    [
      ['the first half of a backup', () => BACKUP.slice(0, BACKUP.length / 2)],
      ['a flipped bit in a message', () => flipBitOfText('The cake')],
      ['an entry longer than the file', overstateCompressedSize],
      ['a missing entry', () => editAndRezip((entries) => entries.delete(MESSAGES_PATH))],
      [
        'an entry that was edited and zipped again',
        () => editAndRezip((entries) => writeJsonEntry(entries, 'database/votes/00001.json', [])),
      ],
      ['the key of another identity', () => patchManifest({ privateKey: 'ab'.repeat(32) })],
      [
        'a backup without an identity',
        () => rebuildBackup(BACKUP, (entries) => entries.delete('database/identity/00001.json')),
      ],
      [
        'an unknown table',
        () => rebuildBackup(BACKUP, (entries) => writeJsonEntry(entries, 'database/notes/00001.json', [])),
      ],
      ['a value of the wrong type', () => patchFirstRow('messages', 'sentAt', 'yesterday')],
      ['a time that no date represents', () => patchFirstRow('messages', 'sentAt', 9e15)],
      ['a message of a missing chat', () => patchFirstRow('messages', 'chatId', 'missing')],
      ['malformed JSON in a poll', () => patchFirstRow('polls', 'definition', '{')],
      ['malformed JSON in a system event', () => patchFirstRow('messages', 'systemEvent', '{')],
      [
        'a queued envelope whose id is a path',
        () => patchFirstRow('outbox_items', 'envelope', '{"id":"../../x","body":{}}'),
      ],
      [
        'a deferred envelope whose id is a path',
        () => patchFirstRow('deferred_envelopes', 'envelope', '{"id":"../../x","body":{}}'),
      ],
    ],
  ],
  [
    'unsafePath',
    [
      [
        'an entry above the root',
        () => editAndRezip((entries) => entries.set('attachments/../../x', EXTRA_BYTES)),
      ],
      ['an entry with an absolute path', () => editAndRezip((entries) => entries.set('/x', EXTRA_BYTES))],
      [
        'a percent-encoded path in the index',
        () => rebuildBackup(BACKUP, (entries) => entries.set('attachments/%2e%2e/x', EXTRA_BYTES)),
      ],
      [
        'an attachment row that points outside',
        () => patchFirstRow('attachments', 'localPath', '../cache/x'),
      ],
      [
        'a pending deletion of the database file',
        () => patchFirstRow('pending_file_deletions', 'localPath', 'earshot.db'),
      ],
    ],
  ],
  [
    'entryTooLarge',
    [
      [
        'an entry larger than the index declares',
        () => editAndRezip((entries) => entries.set(MESSAGES_PATH, new Uint8Array(1_000_000))),
      ],
      ['an entry larger than the zip declares', understateEntrySize],
    ],
  ],
] as const)('reports %s and keeps the existing data', (code, cases) => {
  test.each(cases)('for %s', async (_description, createBytes) => {
    const phone = await createPhoneWithData();
    const expectedData = dumpData(phone);

    await expect(stageBytes(phone, await createBytes())).rejects.toThrow(matchBackupError(code));

    expect(dumpData(phone)).toEqual(expectedData);
  });
});

test('reports too little space before it unpacks anything', async () => {
  const phone = await createPhoneWithData();
  const expectedData = dumpData(phone);
  phone.device.disk.availableBytes = BACKUP.length + 2_000;

  await expect(stageBytes(phone, BACKUP)).rejects.toThrow(matchBackupError('storageFull'));

  expect(dumpData(phone)).toEqual(expectedData);
});

test.each(['messages', 'media'])(
  'keeps the existing data when the disk fills up in the phase %s',
  async (phase) => {
    const phone = await createPhoneWithData();
    const expectedData = dumpData(phone);

    const staging = stageBytes(phone, BACKUP, '', (progress) => {
      phone.device.disk.isFull = progress.phase === phase && progress.fraction > 0;
    });

    await expect(staging).rejects.toThrow(/disk is full|No space left/);
    expect(dumpData(phone)).toEqual(expectedData);
  },
);

test('cannot commit an earlier file after a later one has failed', async () => {
  const phone = await createPhoneWithData();
  await stageBytes(phone, BACKUP);
  await expect(stageBytes(phone, EXTRA_BYTES)).rejects.toThrow();

  await expect(phone.backup.commitRestore()).rejects.toThrow('requires a successful stageRestore');
});

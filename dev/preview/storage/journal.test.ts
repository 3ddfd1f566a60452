import { loadSqlJs } from '../../../test/helpers/load-sql-js';
import { createFakeDevice } from '../../fakes/fake-device';
import { recordJournal, replayJournal, type JournalEntry } from './journal';

async function startDevice(journal: JournalEntry[]) {
  const device = createFakeDevice({ sqlJs: await loadSqlJs() });
  await replayJournal(device, journal);
  recordJournal(device, (entry) => journal.push(entry));
  return device;
}

test('replays committed statements only', async () => {
  const journal: JournalEntry[] = [];
  const database = (await startDevice(journal)).databaseStorage.openDatabase('notes.db');
  database.execSync('CREATE TABLE notes (text TEXT)');
  database.getFirstSync('INSERT INTO notes VALUES (?) RETURNING rowid', ['committed']);
  database.execSync('BEGIN');
  database.runSync('INSERT INTO notes VALUES (?)', ['uncommitted']);

  const replayedDatabase = (await startDevice(journal)).databaseStorage.openDatabase('notes.db');

  expect(replayedDatabase.getAllSync('SELECT text FROM notes', [])).toEqual([{ text: 'committed' }]);
});

test('keeps a database that was opened more than once', async () => {
  const journal: JournalEntry[] = [];
  (await startDevice(journal)).databaseStorage.openDatabase('notes.db').execSync('PRAGMA user_version = 3');
  (await startDevice(journal)).databaseStorage.openDatabase('notes.db');

  const database = (await startDevice(journal)).databaseStorage.openDatabase('notes.db');

  expect(database.getFirstSync('PRAGMA user_version', [])).toEqual({ user_version: 3 });
});

test('replays the deletion of a database that an earlier process left open', async () => {
  const journal: JournalEntry[] = [];
  (await startDevice(journal)).databaseStorage.openDatabase('notes.db');
  (await startDevice(journal)).databaseStorage.deleteDatabase('notes.db');

  expect((await startDevice(journal)).databaseStorage.listDatabaseNames()).toEqual([]);
});

test('replays appends and moves', async () => {
  const journal: JournalEntry[] = [];
  const { fileSystem } = await startDevice(journal);
  const sourceUri = fileSystem.writeCacheFile(Uint8Array.of(1));
  const targetUri = `${fileSystem.dataDirectoryUri}file`;
  const handle = fileSystem.openFile(sourceUri);
  handle.offset = 1;
  handle.writeBytes(Uint8Array.of(2));
  await fileSystem.moveFile(sourceUri, targetUri);

  expect((await startDevice(journal)).fileSystem.readFile(targetUri)).toEqual(Uint8Array.of(1, 2));
});

test('does not replay a failed write', async () => {
  const journal: JournalEntry[] = [];
  const device = await startDevice(journal);
  device.disk.isFull = true;
  await expect(device.keyValueStorage.setItem('key', 'value')).rejects.toThrow('No space');

  expect((await startDevice(journal)).keyValueStorage.items.size).toBe(0);
});

import { loadSqlJs } from '../../test/helpers/load-sql-js';
import { createFakeDevice, type FakeDevice } from './fake-device';

let device: FakeDevice;

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice({ sqlJs: await loadSqlJs() });
});

function openNotesDatabase() {
  const database = device.databaseStorage.openDatabase('notes.db');
  database.execSync('PRAGMA journal_mode = WAL; CREATE TABLE IF NOT EXISTS notes (text TEXT)');
  return database;
}

describe('database', () => {
  test('reopening keeps committed rows and drops an open transaction', () => {
    const database = openNotesDatabase();
    database.runSync('INSERT INTO notes VALUES (?)', ['committed ğ 👋']);
    database.execSync('BEGIN');
    database.runSync('INSERT INTO notes VALUES (?)', ['uncommitted']);

    expect(openNotesDatabase().getAllSync('SELECT * FROM notes', [])).toEqual([{ text: 'committed ğ 👋' }]);
  });

  test('reopening resets connection pragmas', () => {
    openNotesDatabase().execSync('PRAGMA foreign_keys = ON');

    expect(openNotesDatabase().getFirstSync('PRAGMA foreign_keys', [])).toEqual({ foreign_keys: 0 });
  });

  test('a snapshot does not see later writes', () => {
    const database = openNotesDatabase();
    database.runSync('INSERT INTO notes VALUES (?)', ['before']);
    const snapshot = device.databaseStorage.openSnapshot('notes.db');
    database.runSync('INSERT INTO notes VALUES (?)', ['after']);

    expect(snapshot.getAllSync('SELECT * FROM notes', [])).toEqual([{ text: 'before' }]);
  });

  test('a closed connection throws', () => {
    const database = openNotesDatabase();
    database.closeSync();

    expect(() => database.getAllSync('SELECT * FROM notes', [])).toThrow('closed');
  });

  test('an open database cannot be deleted', () => {
    openNotesDatabase();

    expect(() => device.databaseStorage.deleteDatabase('notes.db')).toThrow('still open');
  });

  test('a full disk fails writes but not reads', () => {
    const database = openNotesDatabase();
    device.disk.isFull = true;

    expect(() => database.runSync('INSERT INTO notes VALUES (?)', ['a'])).toThrow('database or disk is full');
    expect(database.getAllSync("SELECT * FROM notes WHERE text = 'delete'", [])).toEqual([]);
  });
});

describe('file system', () => {
  test('a read stops at the end of appended content', () => {
    const handle = device.fileSystem.openFile(device.fileSystem.writeCacheFile(Uint8Array.of(1, 2)));
    handle.offset = 2;
    handle.writeBytes(Uint8Array.of(3));
    handle.offset = 1;

    expect(handle.readBytes(10)).toEqual(Uint8Array.of(2, 3));
  });

  test('a write beyond the available bytes throws', () => {
    device.disk.availableBytes = 10;

    expect(() => device.fileSystem.writeCacheFile(new Uint8Array(11))).toThrow('No space left on device');
  });

  test('moving a directory moves its descendants', async () => {
    const { fileSystem } = device;
    fileSystem.writeFile(`${fileSystem.cacheDirectoryUri}a/b/file`, Uint8Array.of(1));

    await fileSystem.moveDirectory(`${fileSystem.cacheDirectoryUri}a/`, `${fileSystem.dataDirectoryUri}c/`);

    expect(fileSystem.listFileUris()).toEqual([`${fileSystem.dataDirectoryUri}c/b/file`]);
  });

  test('a path with a parent segment is rejected', () => {
    const { fileSystem } = device;

    expect(() => fileSystem.createFile(`${fileSystem.dataDirectoryUri}../../x`)).toThrow('outside');
  });
});

test('the cipher rejects different additional data', async () => {
  const { cipher, random } = device;
  const parameters = { key: random.getRandomBytes(32), nonce: random.getRandomBytes(12) };
  const ciphertext = await cipher.encrypt(Uint8Array.of(1), {
    ...parameters,
    additionalData: Uint8Array.of(1),
  });

  await expect(
    cipher.decrypt(ciphertext, { ...parameters, additionalData: Uint8Array.of(2) }),
  ).rejects.toThrow('tag');
});

test('one seed gives one random sequence', async () => {
  const options = { sqlJs: await loadSqlJs(), seed: 7 };

  expect(createFakeDevice(options).random.getRandomBytes(16)).toEqual(
    createFakeDevice(options).random.getRandomBytes(16),
  );
});

test('an interrupted recording keeps its duration', async () => {
  await device.permissions.requestMicrophonePermission();
  const recording = await device.audio.startRecording();
  jest.advanceTimersByTime(2000);

  device.audio.interruptRecording();
  jest.advanceTimersByTime(1000);

  expect(recording.getStatus()).toMatchObject({ isRecording: false, durationMs: 2000 });
});

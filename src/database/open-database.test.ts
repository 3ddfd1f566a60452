import { createFakeDevice } from '../../dev/fakes/fake-device';
import { loadSqlJs } from '../../test/helpers/load-sql-js';
import { matchErrorCode } from '../../test/helpers/test-network';
import { getIdentity, upsertIdentity } from './identity-repository';
import { SCHEMA_VERSION } from './migrations';
import { DATABASE_NAME, openMigratedDatabase } from './open-database';
import { runTransaction } from './transaction';

const IDENTITY = { installId: 'install', displayName: 'Deniz', createdAt: 1 };

async function createStorage() {
  const { databaseStorage: storage, disk } = createFakeDevice({ sqlJs: await loadSqlJs() });
  return { storage, disk, openDatabase: () => openMigratedDatabase(storage, DATABASE_NAME) };
}

test('creates a database at the current version', async () => {
  const { openDatabase } = await createStorage();

  expect(openDatabase().getFirstSync('PRAGMA user_version', [])).toEqual({ user_version: SCHEMA_VERSION });
});

test('keeps the rows of an existing database', async () => {
  const { openDatabase } = await createStorage();
  upsertIdentity(openDatabase(), IDENTITY);

  expect(getIdentity(openDatabase())).toEqual(IDENTITY);
});

test.each(['foreign_keys', 'secure_delete'])('enables %s on a later connection too', async (pragma) => {
  const { openDatabase } = await createStorage();
  openDatabase();

  expect(openDatabase().getFirstSync(`PRAGMA ${pragma}`, [])).toEqual({ [pragma]: 1 });
});

test('refuses a newer database and leaves its bytes untouched', async () => {
  const { storage, openDatabase } = await createStorage();
  storage
    .openDatabase(DATABASE_NAME)
    .execSync(`CREATE TABLE future (id); PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  const bytes = storage.exportDatabase(DATABASE_NAME);

  expect(openDatabase).toThrow(matchErrorCode('databaseTooNew'));
  expect(storage.exportDatabase(DATABASE_NAME)).toEqual(bytes);
});

test('reports a file that is not a database as storageUnavailable', async () => {
  const { storage, openDatabase } = await createStorage();
  jest.spyOn(storage, 'openDatabase').mockImplementation(() => {
    throw new Error('file is not a database');
  });

  expect(openDatabase).toThrow(matchErrorCode('storageUnavailable'));
});

test('repeats a migration that failed on a full disk', async () => {
  const { disk, openDatabase } = await createStorage();
  disk.isFull = true;
  expect(openDatabase).toThrow(matchErrorCode('storageFull'));

  disk.isFull = false;

  expect(getIdentity(openDatabase())).toBeNull();
});

describe('runTransaction', () => {
  test('undoes the writes of a task that throws', async () => {
    const database = (await createStorage()).openDatabase();
    const writeAndThrow = () => {
      upsertIdentity(database, IDENTITY);
      throw new Error('task failed');
    };

    expect(() => runTransaction(database, writeAndThrow)).toThrow('task failed');
    expect(getIdentity(database)).toBeNull();
  });

  test('keeps the original error when SQLite has already rolled back', async () => {
    const database = (await createStorage()).openDatabase();
    const rollBackAndThrow = () => {
      database.execSync('ROLLBACK');
      throw new Error('database or disk is full');
    };

    expect(() => runTransaction(database, rollBackAndThrow)).toThrow('disk is full');
  });
});

import type { Database, DatabaseStorage } from '@/platform/interfaces';
import { AppError, getErrorCode } from '@/utils/app-error';

import { MIGRATIONS, SCHEMA_VERSION } from './migrations';
import { runTransaction } from './transaction';

export const DATABASE_NAME = 'earshot.db';

// An acknowledgement follows its commit, so a commit must survive a power loss: synchronous is FULL.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;`;

function migrateDatabase(database: Database): void {
  const version =
    database.getFirstSync<{ user_version: number }>('PRAGMA user_version', [])?.user_version ?? 0;
  if (version > SCHEMA_VERSION) {
    throw new AppError('databaseTooNew', `user_version ${version} exceeds SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
  database.execSync(CONNECTION_PRAGMAS);
  MIGRATIONS.slice(version).forEach((migration, index) => {
    runTransaction(database, () =>
      database.execSync(`${migration} PRAGMA user_version = ${version + index + 1};`),
    );
  });
}

/** Opens the database `name` at SCHEMA_VERSION. A database from a newer release is left untouched. */
export function openMigratedDatabase(storage: DatabaseStorage, name: string): Database {
  let database: Database | undefined;
  try {
    database = storage.openDatabase(name);
    migrateDatabase(database);
    return database;
  } catch (error) {
    database?.closeSync();
    const code = getErrorCode(error) ?? 'storageUnavailable';
    throw new AppError(code, `database ${name} cannot be opened: ${String(error)}`, { cause: error });
  }
}

/** Removes erased content from the write-ahead log, which `secure_delete` does not overwrite. */
export function truncateWriteAheadLog(database: Database): void {
  database.execSync('PRAGMA wal_checkpoint(TRUNCATE)');
}

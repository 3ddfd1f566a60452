import { File } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';

import type { Database, DatabaseStorage } from '@/platform/interfaces';

import { DATA_DIRECTORY_URI, prepareDataDirectory } from './data-directory';
import { fileSystem } from './file-system';

// The main file is last: SQLite would apply a leftover journal to the next database of the same name.
const DELETION_ORDER_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export const databaseStorage: DatabaseStorage = {
  openDatabase(name: string): Database {
    // The backup exclusion is an attribute of the directory, so it is lost when all data is deleted.
    prepareDataDirectory();
    // A shared connection is reference-counted, so closeSync could leave the file open.
    return openDatabaseSync(name, { useNewConnection: true }, DATA_DIRECTORY_URI);
  },

  openSnapshot(name: string): Database {
    const snapshot = databaseStorage.openDatabase(name);
    // In WAL mode a read transaction blocks no writer. It starts at its first read, not at BEGIN.
    snapshot.execSync('BEGIN; SELECT count(*) FROM sqlite_schema');
    return snapshot;
  },

  hasDatabase(name: string): boolean {
    return new File(DATA_DIRECTORY_URI + name).exists;
  },

  renameDatabase(sourceName: string, targetName: string): Promise<void> {
    return fileSystem.moveFile(DATA_DIRECTORY_URI + sourceName, DATA_DIRECTORY_URI + targetName);
  },

  deleteDatabase(name: string): void {
    for (const suffix of DELETION_ORDER_SUFFIXES) fileSystem.deleteFile(DATA_DIRECTORY_URI + name + suffix);
  },
};

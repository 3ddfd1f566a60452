import type { DatabaseStorage } from '@/platform/interfaces';

/** Names of User Timing entries, with which a profile separates the app's startup from the preview's. */
export const STARTUP_ENTRIES = { appStart: 'app-start', databaseLoad: 'database-load' };

/** Opening a database copies its whole image into sql.js, whereas a phone opens a file. */
export function recordStartupTiming(storage: DatabaseStorage): void {
  const openDatabase = storage.openDatabase.bind(storage);
  storage.openDatabase = (name) => {
    const start = performance.now();
    const database = openDatabase(name);
    performance.measure(STARTUP_ENTRIES.databaseLoad, { start });
    return database;
  };
  performance.mark(STARTUP_ENTRIES.appStart);
}

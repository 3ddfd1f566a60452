import type { Database } from '@/platform/interfaces';

/**
 * Replaces expo-sqlite's `withTransactionSync`, whose failed ROLLBACK hides the original error when
 * the disk is full.
 */
export function runTransaction<Result>(database: Database, task: () => Result): Result {
  database.execSync('BEGIN');
  try {
    const result = task();
    database.execSync('COMMIT');
    return result;
  } catch (error) {
    try {
      database.execSync('ROLLBACK');
    } catch {
      // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR.
    }
    throw error;
  }
}

import type { SqlJsStatic } from 'sql.js';

import { loadSqlJs } from '../helpers/load-sql-js';

/**
 * Returns sql.js with exclusive locking on every database. Otherwise WAL mode maps shared memory that
 * sql.js never frees, and a long run exhausts the WebAssembly heap.
 */
export async function loadExclusiveSqlJs(): Promise<SqlJsStatic> {
  const sqlJs = await loadSqlJs();

  class ExclusiveDatabase extends sqlJs.Database {
    constructor(content?: ArrayLike<number> | null) {
      super(content);
      this.exec('PRAGMA locking_mode = EXCLUSIVE');
    }
  }

  return { ...sqlJs, Database: ExclusiveDatabase };
}

import type { Database } from '@/platform/interfaces';
import { timestampSchema } from '@/protocol/body-schemas';

import { joinColumnNames, type Table } from './backup-export';
import { MIGRATIONS } from './migrations';
import { getValues, IN_JSON_ARRAY } from './sql';

/** Creates the schema of `schemaVersion` in an empty database, in a transaction that `commitImport` ends. */
export function beginImport(database: Database, schemaVersion: number): void {
  // Tables arrive in any order. `findIntegrityViolation` checks the references afterwards.
  database.execSync('PRAGMA foreign_keys = OFF; BEGIN');
  for (const migration of MIGRATIONS.slice(0, schemaVersion)) database.execSync(migration);
  database.execSync(`PRAGMA user_version = ${schemaVersion}`);
}

/** `rowsJson` is a JSON array of rows as `readRowBatches` yields them. */
export function insertRows(database: Database, table: Table, rowsJson: string): void {
  const values = table.columnNames.map((_columnName, index) => `value ->> ${index}`);
  database.runSync(
    `INSERT INTO "${table.name}" (${joinColumnNames(table.columnNames)})
     SELECT ${values.join(', ')} FROM json_each(?)`,
    [rowsJson],
  );
}

export function commitImport(database: Database): void {
  database.execSync('COMMIT');
}

/** Returns the name of a table with a broken reference, a malformed event or an invalid time, or null. */
export async function findIntegrityViolation(database: Database): Promise<string | null> {
  const [violation] = await database.getAllAsync<{ tableName: string }>(
    `SELECT "table" AS tableName FROM pragma_foreign_key_check
     UNION ALL
     SELECT 'messages' FROM messages
     WHERE (systemEvent IS NOT NULL AND NOT json_valid(systemEvent)) OR max(abs(sentAt), abs(receivedAt)) > ?
     LIMIT 1`,
    [timestampSchema.maxValue],
  );
  return violation?.tableName ?? null;
}

/** Locks each chat of `target` that is locked in `source`. */
export function copyChatLocks(source: Database, target: Database): void {
  const chatIds = getValues<string>(source, 'SELECT id AS value FROM chats WHERE locked', []);
  target.runSync(`UPDATE chats SET locked = 1 WHERE id ${IN_JSON_ARRAY}`, [JSON.stringify(chatIds)]);
}

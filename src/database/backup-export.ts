import type { Database, SqlValue } from '@/platform/interfaces';

import { getValues } from './sql';

// Table and column names in this file come from the schema of the database itself, never from a backup.

/** A row can hold MAX_ENVELOPE_BYTES, so this bounds one query result at about 12 MB. */
const BATCH_ROW_COUNT = 200;

export interface Table {
  name: string;
  columnNames: string[];
  keyColumnNames: string[];
}

export interface ContentSummary {
  chatCount: number;
  messageCount: number;
  /** The database and the complete attachments. */
  sizeBytes: number;
}

export function joinColumnNames(columnNames: string[]): string {
  return columnNames.map((columnName) => `"${columnName}"`).join(', ');
}

export function listTables(database: Database): Table[] {
  const tableNames = getValues<string>(
    database,
    "SELECT name AS value FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name",
    [],
  );
  const selectColumns = 'SELECT name AS value FROM pragma_table_info(?)';
  return tableNames.map((name) => ({
    name,
    columnNames: getValues<string>(database, `${selectColumns} ORDER BY cid`, [name]),
    keyColumnNames: getValues<string>(database, `${selectColumns} WHERE pk ORDER BY pk`, [name]),
  }));
}

export async function countRows(database: Database, tables: Table[]): Promise<number> {
  const counts = tables.map((table) => `(SELECT count(*) FROM "${table.name}")`);
  const [row] = await database.getAllAsync<{ value: number }>(`SELECT ${counts.join(' + ')} AS value`, []);
  return row?.value ?? 0;
}

/** Yields all rows of `table` in key order. Each row is the JSON array of its `columnNames`. */
export async function* readRowBatches(database: Database, table: Table): AsyncGenerator<string[]> {
  const { name, columnNames, keyColumnNames } = table;
  const key = joinColumnNames(keyColumnNames);
  const afterKey = `WHERE (${key}) > (${keyColumnNames.map(() => '?').join(', ')})`;
  let lastKey: SqlValue[] = [];
  while (true) {
    const rows = await database.getAllAsync<{ json: string }>(
      `SELECT json_array(${joinColumnNames(columnNames)}) AS json FROM "${name}"
       ${lastKey.length > 0 ? afterKey : ''} ORDER BY ${key} LIMIT ?`,
      [...lastKey, BATCH_ROW_COUNT],
    );
    const lastRow = rows.at(-1);
    if (!lastRow) return;
    yield rows.map((row) => row.json);
    const lastValues = JSON.parse(lastRow.json) as SqlValue[];
    lastKey = keyColumnNames.map((columnName) => lastValues[columnNames.indexOf(columnName)] ?? null);
  }
}

export async function getContentSummary(database: Database): Promise<ContentSummary> {
  const [summary] = await database.getAllAsync<ContentSummary>(
    `SELECT
       (SELECT count(*) FROM chats WHERE NOT hidden) AS chatCount,
       (SELECT count(*) FROM messages WHERE kind <> 'system' AND NOT deleted) AS messageCount,
       (SELECT total(metadata ->> 'sizeBytes') FROM attachments WHERE complete)
         + (page_count - freelist_count) * page_size AS sizeBytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
    [],
  );
  return summary ?? { chatCount: 0, messageCount: 0, sizeBytes: 0 };
}

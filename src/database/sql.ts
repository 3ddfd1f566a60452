import type { Database, SqlValue } from '@/platform/interfaces';

// The fragment builders take SQL expressions written in this directory, never user input.

/** Matches the elements of one parameter that holds a JSON array. */
export const IN_JSON_ARRAY = 'IN (SELECT value FROM json_each(?))';

export const OWN_INSTALL_ID = '(SELECT installId FROM identity)';

export function buildJsonBoolean(expression: string): string {
  return `json(iif(${expression}, 'true', 'false'))`;
}

export function buildDisplayName(installId: string): string {
  return `coalesce(
    (SELECT displayName FROM contacts WHERE contacts.installId = ${installId}),
    (SELECT displayName FROM identity WHERE identity.installId = ${installId}),
    '')`;
}

/** The `json_object` arguments of a `Participant`. */
export function buildParticipantFields(installId: string): string {
  return `
    'installId', ${installId},
    'displayName', ${buildDisplayName(installId)},
    'isSelf', ${buildJsonBoolean(`${installId} = ${OWN_INSTALL_ID}`)}`;
}

/** Parses the column `json` of each row. One JSON column carries nested values and real booleans. */
export function getJsonRows<Row>(database: Database, source: string, parameters: SqlValue[]): Row[] {
  return database.getAllSync<{ json: string }>(source, parameters).map((row) => JSON.parse(row.json) as Row);
}

export function getJsonRow<Row>(database: Database, source: string, parameters: SqlValue[]): Row | null {
  return getJsonRows<Row>(database, source, parameters)[0] ?? null;
}

/** Returns the column `value` of each row. */
export function getValues<Value extends SqlValue>(
  database: Database,
  source: string,
  parameters: SqlValue[],
): Value[] {
  return database.getAllSync<{ value: Value }>(source, parameters).map((row) => row.value);
}

import type { Database as SqlJsDatabase, Statement } from 'sql.js';
import type { Database, SqlValue } from '@/platform/interfaces';
import type { FakeDisk } from './fake-disk';

/** Case-sensitive, because a query can contain a value such as 'delete'. */
const WRITE_KEYWORD_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE\s+INTO|CREATE|ALTER|DROP|VACUUM)\b/;

export function isWriteStatement(source: string): boolean {
  return WRITE_KEYWORD_PATTERN.test(source);
}

/** One connection to a sql.js database. */
export class FakeDatabase implements Database {
  isOpen = true;
  /** The cache only shortens tests: expo-sqlite compiles the statement of every call. */
  isStatementCacheEnabled = true;
  private readonly statements = new Map<string, Statement>();

  constructor(
    private readonly engine: SqlJsDatabase,
    private readonly disk: FakeDisk,
    private readonly onClose?: () => void,
  ) {}

  execSync(source: string): void {
    this.assertExecutable(source);
    this.engine.exec(source);
  }

  runSync(source: string, parameters: SqlValue[]): { changes: number; lastInsertRowId: number } {
    this.executeStatement(source, parameters, (statement) => statement.step());
    const rowIdStatement = this.getCachedStatement('SELECT last_insert_rowid()');
    const lastInsertRowId = Number(rowIdStatement.get([])[0]);
    rowIdStatement.reset();
    return { changes: this.engine.getRowsModified(), lastInsertRowId };
  }

  getAllSync<Row>(source: string, parameters: SqlValue[]): Row[] {
    return this.executeStatement(source, parameters, (statement) => readRows<Row>(statement, Infinity));
  }

  getFirstSync<Row>(source: string, parameters: SqlValue[]): Row | null {
    return this.executeStatement(source, parameters, (statement) => readRows<Row>(statement, 1)[0] ?? null);
  }

  async getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]> {
    // As on a phone, the query starts after the caller's synchronous code has finished.
    await Promise.resolve();
    return this.executeStatement(source, parameters, (statement) => readRows<Row>(statement, Infinity));
  }

  closeSync(): void {
    this.assertOpen();
    this.isOpen = false;
    this.onClose?.();
  }

  private executeStatement<Result>(
    source: string,
    parameters: SqlValue[],
    readResult: (statement: Statement) => Result,
  ): Result {
    this.assertExecutable(source);
    const { isStatementCacheEnabled } = this;
    const statement = isStatementCacheEnabled ? this.getCachedStatement(source) : this.engine.prepare(source);
    try {
      statement.bind(parameters);
      return readResult(statement);
    } finally {
      if (isStatementCacheEnabled) statement.reset();
      else statement.free();
    }
  }

  private getCachedStatement(source: string): Statement {
    const statement = this.statements.get(source) ?? this.engine.prepare(source);
    this.statements.set(source, statement);
    return statement;
  }

  private assertOpen(): void {
    if (!this.isOpen) throw new Error('Access to closed resource');
  }

  private assertExecutable(source: string): void {
    this.assertOpen();
    if (this.disk.isFull && isWriteStatement(source)) {
      throw new Error('Error code 13: database or disk is full');
    }
  }
}

/** Reads the column names once; `getAsObject` would decode them again for every row. */
function readRows<Row>(statement: Statement, limit: number): Row[] {
  const rows: Row[] = [];
  let columnNames: string[] | undefined;
  while (rows.length < limit && statement.step()) {
    columnNames ??= statement.getColumnNames();
    const values = statement.get();
    const row: Record<string, unknown> = {};
    columnNames.forEach((columnName, index) => {
      row[columnName] = values[index];
    });
    rows.push(row as Row);
  }
  return rows;
}

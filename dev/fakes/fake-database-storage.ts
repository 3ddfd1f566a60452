import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';
import type { Database, DatabaseStorage } from '@/platform/interfaces';
import { FakeDatabase } from './fake-database';
import type { FakeDisk } from './fake-disk';

interface DatabaseFile {
  engine: SqlJsDatabase;
  connection?: FakeDatabase;
}

export class FakeDatabaseStorage implements DatabaseStorage {
  private readonly files = new Map<string, DatabaseFile>();

  constructor(
    private readonly sqlJs: SqlJsStatic,
    private readonly disk: FakeDisk,
  ) {}

  /** An earlier connection to `name` ends as it does when the process is killed. */
  openDatabase(name: string): Database {
    const content = this.files.has(name) ? this.exportDatabase(name) : undefined;
    this.files.get(name)?.engine.close();
    // A new engine has the default pragmas.
    const engine = new this.sqlJs.Database(content);
    // expo-sqlite is compiled with SQLITE_TEMP_STORE=2, and sql.js is not.
    engine.exec('PRAGMA temp_store = MEMORY');
    const connection = new FakeDatabase(engine, this.disk);
    this.files.set(name, { engine, connection });
    return connection;
  }

  /** sql.js has one connection for each database, so the snapshot is a copy. */
  openSnapshot(name: string): Database {
    const engine = new this.sqlJs.Database(this.getFile(name).engine.export());
    engine.exec('PRAGMA query_only = ON');
    return new FakeDatabase(engine, this.disk, () => engine.close());
  }

  hasDatabase(name: string): boolean {
    return this.files.has(name);
  }

  async renameDatabase(sourceName: string, targetName: string): Promise<void> {
    const file = this.getClosedFile(sourceName);
    if (this.files.has(targetName)) throw new Error(`targetName "${targetName}" already exists`);
    this.files.delete(sourceName);
    this.files.set(targetName, file);
  }

  deleteDatabase(name: string): void {
    if (!this.files.has(name)) return;
    this.getClosedFile(name).engine.close();
    this.files.delete(name);
  }

  listDatabaseNames(): string[] {
    return [...this.files.keys()];
  }

  /** Returns the connection that the app has open, without ending it. */
  getConnection(name: string): FakeDatabase {
    const { connection } = this.getFile(name);
    if (!connection?.isOpen) throw new Error(`Database "${name}" is not open`);
    return connection;
  }

  /** Ends every connection, as the end of the process does. */
  closeConnections(): void {
    for (const { connection } of this.files.values()) {
      if (connection?.isOpen) connection.closeSync();
    }
  }

  /** Returns the committed content as an SQLite file, and ends an open connection. */
  exportDatabase(name: string): Uint8Array {
    const { engine, connection } = this.getFile(name);
    if (connection?.isOpen) connection.closeSync();
    // The savepoint starts a transaction unless one is open, so the rollback is valid in both cases.
    engine.exec('SAVEPOINT before_export; ROLLBACK');
    return engine.export();
  }

  importDatabase(name: string, bytes: Uint8Array): void {
    this.deleteDatabase(name);
    // sql.js writes into the array that it receives.
    this.files.set(name, { engine: new this.sqlJs.Database(new Uint8Array(bytes)) });
  }

  private getFile(name: string): DatabaseFile {
    const file = this.files.get(name);
    if (!file) throw new Error(`Database "${name}" does not exist`);
    return file;
  }

  private getClosedFile(name: string): DatabaseFile {
    const file = this.getFile(name);
    if (file.connection?.isOpen) throw new Error(`Database "${name}" is still open`);
    return file;
  }
}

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
    if (this.files.has(name)) {
      // sql.js reconnects on export, which resets the pragmas and rolls back an open transaction.
      this.exportDatabase(name);
    } else {
      this.files.set(name, { engine: new this.sqlJs.Database() });
    }
    const file = this.getFile(name);
    file.connection = new FakeDatabase(file.engine, this.disk);
    return file.connection;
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
  getConnection(name: string): Database {
    const { connection } = this.getFile(name);
    if (!connection?.isOpen) throw new Error(`Database "${name}" is not open`);
    return connection;
  }

  /** Returns the committed content as an SQLite file, and ends an open connection. */
  exportDatabase(name: string): Uint8Array {
    const { engine, connection } = this.getFile(name);
    if (connection?.isOpen) connection.closeSync();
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

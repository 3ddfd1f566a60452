export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that Earshot uses. */
export interface Database {
  execSync(source: string): void;
  runSync(source: string, parameters: SqlValue[]): { changes: number; lastInsertRowId: number };
  getAllSync<Row>(source: string, parameters: SqlValue[]): Row[];
  getFirstSync<Row>(source: string, parameters: SqlValue[]): Row | null;
  /** Runs off the JS thread. Use it for every query that scans a table. */
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  closeSync(): void;
}

/** Database files in the data directory. A database must be closed before it is renamed or deleted. */
export interface DatabaseStorage {
  /** Creates the database when it does not exist. */
  openDatabase(name: string): Database;
  /** Opens a second connection for reading. Until it is closed, it sees no write made after this call. */
  openSnapshot(name: string): Database;
  hasDatabase(name: string): boolean;
  /** No database may exist at `targetName`. */
  renameDatabase(sourceName: string, targetName: string): Promise<void>;
  /** Also deletes the WAL and shared-memory files. Has no effect when the database does not exist. */
  deleteDatabase(name: string): void;
}

/** Implemented by AsyncStorage and by the secure store. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The subset of expo-file-system's `FileHandle` that Earshot uses. */
export interface FileHandle {
  /** The byte position of the next read or write; null after `close`. */
  offset: number | null;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(length: number): Uint8Array;
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

export interface FileSystem {
  /** Persistent and excluded from cloud backup. Ends with a slash. */
  readonly dataDirectoryUri: string;
  /** Receives the output of the pickers, the image encoder and the recorder. Ends with a slash. */
  readonly cacheDirectoryUri: string;
  /** Returns the URI from which an image view loads the file at `uri`. */
  getImageUri(uri: string): string;
  /** Returns null when no file exists at `uri`. */
  getFileSize(uri: string): number | null;
  getAvailableBytes(): number;
  /** Creates an empty file and its parent directories, and replaces an existing file. */
  createFile(uri: string): void;
  /** Opens an existing file for reading and writing at offset 0. Throws when it does not exist. */
  openFile(uri: string): FileHandle;
  /** Creates missing parent directories. Has no effect when the directory exists. */
  createDirectory(uri: string): void;
  /** Returns the URIs of the direct children; a directory URI ends with a slash. Empty when `uri` is missing. */
  listDirectory(uri: string): string[];
  /** For the three calls below, the parent of `targetUri` must exist and `targetUri` must not. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  moveDirectory(sourceUri: string, targetUri: string): Promise<void>;
  /** The two calls below have no effect when nothing exists at `uri`. */
  deleteFile(uri: string): void;
  deleteDirectory(uri: string): void;
}

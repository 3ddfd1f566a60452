import { isWriteStatement } from '../../fakes/fake-database';
import type { FakeDevice } from '../../fakes/fake-device';

const STORE_WRITE_METHODS = [
  ['keyValueStorage', ['setItem', 'removeItem']],
  ['secureStorage', ['setItem', 'removeItem']],
  ['databaseStorage', ['openDatabase', 'renameDatabase', 'deleteDatabase']],
  ['fileSystem', ['createFile', 'writeFile', 'copyFile', 'moveFile', 'deleteFile']],
  ['fileSystem', ['createDirectory', 'moveDirectory', 'deleteDirectory']],
] as const;

/** One successful write. Saving these is far cheaper than exporting a database after each change. */
export type JournalEntry =
  | { type: 'store'; storeName: (typeof STORE_WRITE_METHODS)[number][0]; methodName: string; args: unknown[] }
  | { type: 'database'; databaseName: string; methodName: string; args: unknown[] }
  | { type: 'fileHandle'; uri: string; offset: number; bytes: Uint8Array }
  | { type: 'processStart' };

type AppendEntry = (entry: JournalEntry) => void;

export function recordJournal(device: FakeDevice, appendEntry: AppendEntry): void {
  appendEntry({ type: 'processStart' });
  for (const [storeName, methodNames] of STORE_WRITE_METHODS) {
    observeCalls(device[storeName], methodNames, (methodName, args) =>
      appendEntry({ type: 'store', storeName, methodName, args }),
    );
  }
  recordDatabaseWrites(device, appendEntry);
  recordFileHandleWrites(device, appendEntry);
}

/** Leaves every database closed, without the transaction that was open at the last entry. */
export async function replayJournal(device: FakeDevice, entries: JournalEntry[]): Promise<void> {
  for (const entry of entries) {
    if (entry.type === 'store') {
      await callMethod(device[entry.storeName], entry.methodName, entry.args);
    } else if (entry.type === 'database') {
      await callMethod(
        device.databaseStorage.getConnection(entry.databaseName),
        entry.methodName,
        entry.args,
      );
    } else if (entry.type === 'fileHandle') {
      const handle = device.fileSystem.openFile(entry.uri);
      handle.offset = entry.offset;
      handle.writeBytes(entry.bytes);
      handle.close();
    } else {
      device.databaseStorage.closeConnections();
    }
  }
  device.databaseStorage.closeConnections();
}

function recordDatabaseWrites({ databaseStorage }: FakeDevice, appendEntry: AppendEntry): void {
  const openDatabase = databaseStorage.openDatabase.bind(databaseStorage);
  databaseStorage.openDatabase = (databaseName) => {
    const database = openDatabase(databaseName);
    const appendCall = (methodName: string, args: unknown[]): void =>
      appendEntry({ type: 'database', databaseName, methodName, args });
    observeCalls(database, ['execSync', 'runSync', 'closeSync'], appendCall);
    // A write with a RETURNING clause goes through the query methods.
    observeCalls(database, ['getAllSync', 'getFirstSync', 'getAllAsync'], (methodName, args) => {
      if (isWriteStatement(String(args[0]))) appendCall(methodName, args);
    });
    return database;
  };
}

function recordFileHandleWrites({ fileSystem }: FakeDevice, appendEntry: AppendEntry): void {
  const openFile = fileSystem.openFile.bind(fileSystem);
  fileSystem.openFile = (uri) => {
    const handle = openFile(uri);
    const writeBytes = handle.writeBytes.bind(handle);
    handle.writeBytes = (bytes) => {
      const offset = handle.offset ?? 0;
      writeBytes(bytes);
      appendEntry({ type: 'fileHandle', uri, offset, bytes: bytes.slice() });
    };
    return handle;
  };
}

function observeCalls(
  target: object,
  methodNames: readonly string[],
  onSuccess: (methodName: string, args: unknown[]) => void,
): void {
  for (const methodName of methodNames) {
    const method = getMethod(target, methodName);
    Reflect.set(target, methodName, (...args: unknown[]) => {
      const result = method.apply(target, args);
      const reportSuccess = (value: unknown): unknown => {
        onSuccess(methodName, args);
        return value;
      };
      return result instanceof Promise ? result.then(reportSuccess) : reportSuccess(result);
    });
  }
}

function callMethod(target: object, methodName: string, args: unknown[]): unknown {
  return getMethod(target, methodName).apply(target, args);
}

function getMethod(target: object, methodName: string): (...args: unknown[]) => unknown {
  return Reflect.get(target, methodName) as (...args: unknown[]) => unknown;
}

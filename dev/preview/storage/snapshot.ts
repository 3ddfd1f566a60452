import type { FakeDevice } from '../../fakes/fake-device';

/** The content of every store of one device. */
export interface DeviceSnapshot {
  databases: Map<string, Uint8Array>;
  directoryUris: string[];
  files: Map<string, Uint8Array>;
  keyValueItems: Map<string, string>;
  secureItems: Map<string, string>;
}

/** Ends the open database connections, so no app may be running on `device`. */
export function createSnapshot(device: FakeDevice): DeviceSnapshot {
  const { databaseStorage, fileSystem } = device;
  return {
    databases: new Map(
      databaseStorage.listDatabaseNames().map((name) => [name, databaseStorage.exportDatabase(name)]),
    ),
    directoryUris: fileSystem.listDirectoryUris(),
    files: new Map(fileSystem.listFileUris().map((uri) => [uri, fileSystem.readFile(uri)])),
    keyValueItems: new Map(device.keyValueStorage.items),
    secureItems: new Map(device.secureStorage.items),
  };
}

export function applySnapshot(device: FakeDevice, snapshot: DeviceSnapshot): void {
  for (const [name, bytes] of snapshot.databases) device.databaseStorage.importDatabase(name, bytes);
  for (const uri of snapshot.directoryUris) device.fileSystem.createDirectory(uri);
  for (const [uri, bytes] of snapshot.files) device.fileSystem.writeFile(uri, bytes);
  for (const [key, value] of snapshot.keyValueItems) device.keyValueStorage.items.set(key, value);
  for (const [key, value] of snapshot.secureItems) device.secureStorage.items.set(key, value);
}

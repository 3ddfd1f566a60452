import type { SqlJsStatic } from 'sql.js';
import type { PlatformAdapters, System } from '@/platform/interfaces';
import { FakeAppState } from './fake-app-state';
import { FakeAudio } from './fake-audio';
import { FakeBiometrics } from './fake-biometrics';
import { FakeClock } from './fake-clock';
import { createFakeCipher, createFakeRandomSource } from './fake-crypto';
import { FakeDatabaseStorage } from './fake-database-storage';
import { FakeDisk } from './fake-disk';
import { FakeFileSystem } from './fake-file-system';
import { FakeImageEncoder } from './fake-image-encoder';
import { FakeKeyValueStorage, FakeSecureStorage } from './fake-key-value-storage';
import { FakePermissions } from './fake-permissions';
import { FakePickers } from './fake-pickers';
import { FakeSharing } from './fake-sharing';
import { FakeSystem } from './fake-system';

/** One phone without its radio. Its state outlives the app instances that run on it. */
export interface FakeDevice extends Omit<PlatformAdapters, 'nearby'> {
  disk: FakeDisk;
  databaseStorage: FakeDatabaseStorage;
  keyValueStorage: FakeKeyValueStorage;
  secureStorage: FakeKeyValueStorage;
  fileSystem: FakeFileSystem;
  clock: FakeClock;
  appState: FakeAppState;
  permissions: FakePermissions;
  biometrics: FakeBiometrics;
  pickers: FakePickers;
  imageEncoder: FakeImageEncoder;
  audio: FakeAudio;
  sharing: FakeSharing;
  system: FakeSystem;
}

interface FakeDeviceOptions {
  sqlJs: SqlJsStatic;
  os?: System['os'];
  /** Makes ids and keys reproducible. Two devices with one seed get the same identity. */
  seed?: string | number;
}

export function createFakeDevice({ sqlJs, os = 'ios', seed }: FakeDeviceOptions): FakeDevice {
  const disk = new FakeDisk();
  const fileSystem = new FakeFileSystem(disk);
  const permissions = new FakePermissions(os);
  return {
    disk,
    databaseStorage: new FakeDatabaseStorage(sqlJs, disk),
    keyValueStorage: new FakeKeyValueStorage(disk),
    secureStorage: new FakeSecureStorage(disk),
    fileSystem,
    cipher: createFakeCipher(),
    random: createFakeRandomSource(seed),
    clock: new FakeClock(),
    appState: new FakeAppState(),
    permissions,
    biometrics: new FakeBiometrics(),
    pickers: new FakePickers(fileSystem, permissions),
    imageEncoder: new FakeImageEncoder(fileSystem),
    audio: new FakeAudio(fileSystem, permissions),
    sharing: new FakeSharing(fileSystem),
    system: new FakeSystem(os),
  };
}

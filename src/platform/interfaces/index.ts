import type { NearbyTransportModule } from '../../../modules/nearby-transport/types';
import type { Cipher, RandomSource } from './crypto';
import type { AppState, Biometrics, Clock, Permissions, System } from './device';
import type { Audio, ImageEncoder, Pickers, Sharing } from './media';
import type { DatabaseStorage, FileSystem, KeyValueStorage } from './storage';

export type * from '../../../modules/nearby-transport/types';
export type * from './crypto';
export type * from './device';
export type * from './media';
export type * from './storage';

/** Everything that the app needs from a device. Each entry point passes one to `App`. */
export interface PlatformAdapters {
  nearby: NearbyTransportModule;
  databaseStorage: DatabaseStorage;
  keyValueStorage: KeyValueStorage;
  secureStorage: KeyValueStorage;
  fileSystem: FileSystem;
  cipher: Cipher;
  random: RandomSource;
  clock: Clock;
  appState: AppState;
  permissions: Permissions;
  biometrics: Biometrics;
  pickers: Pickers;
  imageEncoder: ImageEncoder;
  audio: Audio;
  sharing: Sharing;
  system: System;
}

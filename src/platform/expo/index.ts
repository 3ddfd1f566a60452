import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '@/platform/interfaces';

import { nearbyTransportModule } from '../../../modules/nearby-transport';
import { appState } from './app-state';
import { audio } from './audio';
import { biometrics } from './biometrics';
import { cipher } from './cipher';
import { databaseStorage } from './database-storage';
import { fileSystem } from './file-system';
import { imageEncoder } from './image-encoder';
import { permissions } from './permissions';
import { pickers } from './pickers';
import { random } from './random';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { system } from './system';

export function createExpoAdapters(): PlatformAdapters {
  return {
    nearby: nearbyTransportModule,
    databaseStorage,
    keyValueStorage: AsyncStorage,
    secureStorage,
    fileSystem,
    cipher,
    random,
    clock: { getTime: Date.now },
    appState,
    permissions,
    biometrics,
    pickers,
    imageEncoder,
    audio,
    sharing,
    system,
  };
}

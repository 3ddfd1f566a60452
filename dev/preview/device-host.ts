import type { StoreApi } from 'zustand';
import type { AuthenticationResult, NearbyTransportModule } from '@/platform/interfaces';
import type { ExternalFile } from '../fakes/fake-sharing';
import type { PreviewOptions } from './options';
import type { DeviceStorage } from './storage/device-storage';

export const DEVICE_IDS = ['device-1', 'device-2', 'device-3'];

export const STARTUP_FAILURES = [
  'storageUnavailable',
  'storageFull',
  'databaseTooNew',
  'identityKeyMissing',
  'unexpected',
] as const;

export interface DeviceControls {
  isInRange: boolean;
  isInBackground: boolean;
  isPermissionDenied: boolean;
  areRadiosOff: boolean;
  isStorageFull: boolean;
  /** Only Android needs these two. */
  missingService: 'location' | 'playServices' | 'none';
  /** Takes effect at the next start of the app. */
  startupFailure: (typeof STARTUP_FAILURES)[number] | 'none';
  biometricResult: AuthenticationResult | 'no passcode';
  /** Each increment interrupts the current recording. */
  interruptionCount: number;
  /** Each increment deletes the attachment files and keeps their messages. */
  fileDeletionCount: number;
  /** Each increment replaces the iframe. */
  restartCount: number;
}

export interface PickerRequest {
  source: 'camera' | 'library' | 'files';
  selectionLimit: number;
}

/** What the page provides to the iframe of one phone: everything that outlives the app's process. */
export interface DeviceHost {
  options: PreviewOptions;
  controls: StoreApi<DeviceControls>;
  storage: DeviceStorage;
  createNearbyModule(): NearbyTransportModule;
  pickFiles(request: PickerRequest): Promise<ExternalFile[]>;
  downloadFile(file: ExternalFile): Promise<void>;
}

declare global {
  interface Window {
    deviceHosts: Record<string, DeviceHost>;
  }
}

import type { NearbyTransportModule, PlatformAdapters, Sharing } from '@/platform/interfaces';
import { ATTACHMENT_DIRECTORY } from '@/services/attachments/attachment-files';
import { AppError } from '@/utils/app-error';
import type { FakeDevice } from '../../fakes/fake-device';
import { exportFile } from '../../fakes/fake-sharing';
import type { DeviceControls, DeviceHost } from '../device-host';
import { BrowserAudio } from './browser-audio';
import { createCanvasImageEncoder, createImageUriResolver } from './browser-images';
import { createBrowserPickers } from './browser-pickers';

/** Replaces the silent media fakes of `device` with ones that can be seen and heard. */
export function createBrowserAdapters(device: FakeDevice, host: DeviceHost): PlatformAdapters {
  const { fileSystem, permissions, system } = device;
  const audio = new BrowserAudio(fileSystem, permissions);
  fileSystem.getImageUri = createImageUriResolver(fileSystem);
  system.languageCodes = [host.options.language];
  system.copyText = (text) => window.parent.navigator.clipboard.writeText(text);
  system.logError = (error) => console.error(error);
  system.hideSplashScreen = () => document.documentElement.setAttribute('data-started', '');

  injectStartupFailure(device, host);
  applyControls(device, host.controls.getState());
  const unsubscribe = host.controls.subscribe((controls, previousControls) => {
    applyControls(device, controls);
    if (controls.interruptionCount > previousControls.interruptionCount) audio.interruptRecording();
    if (controls.fileDeletionCount > previousControls.fileDeletionCount) {
      fileSystem.deleteDirectory(fileSystem.dataDirectoryUri + ATTACHMENT_DIRECTORY);
    }
  });
  window.addEventListener('pagehide', unsubscribe);

  return {
    ...device,
    audio,
    nearby: createFrameNearbyModule(host),
    pickers: createBrowserPickers(device, host),
    imageEncoder: createCanvasImageEncoder(fileSystem),
    sharing: createDownloadSharing(device, host),
  };
}

function applyControls(
  { appState, biometrics, disk, permissions }: FakeDevice,
  controls: DeviceControls,
): void {
  const isGranted = !controls.isPermissionDenied;
  Object.assign(permissions.answers, { nearby: isGranted, camera: isGranted, microphone: isGranted });
  disk.isFull = controls.isStorageFull;
  biometrics.hasCredential = controls.biometricResult !== 'no passcode';
  if (controls.biometricResult !== 'no passcode') biometrics.result = controls.biometricResult;
  appState.setStatus(controls.isInBackground ? 'background' : 'active');
}

/** Every startup reads the settings, so the selected failure is thrown there and the stored data stays intact. */
function injectStartupFailure({ keyValueStorage }: FakeDevice, host: DeviceHost): void {
  const getItem = keyValueStorage.getItem.bind(keyValueStorage);
  keyValueStorage.getItem = async (key) => {
    const { startupFailure } = host.controls.getState();
    if (startupFailure === 'none') return getItem(key);
    const message = `startupFailure is ${startupFailure}`;
    throw startupFailure === 'unexpected' ? new Error(message) : new AppError(startupFailure, message);
  };
}

/** The hub runs in the page, and an array from there is not an `instanceof Uint8Array` in this frame. */
function createFrameNearbyModule(host: DeviceHost): NearbyTransportModule {
  const nearby = host.createNearbyModule();
  return {
    ...nearby,
    addListener: (eventName, listener) =>
      nearby.addListener(eventName, (event) =>
        listener(event.type === 'bytesReceived' ? { ...event, bytes: new Uint8Array(event.bytes) } : event),
      ),
  };
}

function createDownloadSharing({ fileSystem }: FakeDevice, host: DeviceHost): Sharing {
  const shareFile = async (uri: string, mime: string | null): Promise<void> =>
    host.downloadFile(exportFile(fileSystem, uri, mime));
  return { shareFile, saveFileToDirectory: (uri) => shareFile(uri, null).then(() => true) };
}

import { createStore, type StoreApi } from 'zustand';
import type { NearbyRequirement } from '@/platform/interfaces';
import type { ExternalFile } from '../../fakes/fake-sharing';
import { Hub } from '../../hub/hub';
import { DEVICE_IDS, type DeviceControls, type DeviceHost, type PickerRequest } from '../device-host';
import { loadBrowserSqlJs } from '../load-assets';
import type { PreviewOptions } from '../options';
import { DeviceStorage } from '../storage/device-storage';
import { createSnapshot } from '../storage/snapshot';
import { downloadFile, listPickerFiles } from './external-files';

export interface OpenPicker extends PickerRequest {
  files: ExternalFile[];
  close(selectedFiles: ExternalFile[]): void;
}

export interface PreviewDevice extends DeviceHost {
  id: string;
  label: string;
  picker: StoreApi<OpenPicker | null>;
}

export interface Preview {
  options: PreviewOptions;
  hub: Hub;
  devices: PreviewDevice[];
}

const INITIAL_CONTROLS: DeviceControls = {
  isInRange: true,
  isInBackground: false,
  isPermissionDenied: false,
  areRadiosOff: false,
  isStorageFull: false,
  missingService: 'none',
  startupFailure: 'none',
  biometricResult: 'success',
  interruptionCount: 0,
  fileDeletionCount: 0,
  restartCount: 0,
};

export async function createPreview(options: PreviewOptions): Promise<Preview> {
  const hub = new Hub({ os: options.os });
  const devices = DEVICE_IDS.map((id, index) => createPreviewDevice(id, `Device ${index + 1}`, hub, options));
  const snapshotFlags = await Promise.all(devices.map(({ storage }) => storage.hasSnapshot()));
  if (snapshotFlags.includes(false)) await storeScenario(devices, options);
  return { options, hub, devices };
}

export async function resetScenario({ devices }: Preview): Promise<void> {
  await Promise.all(devices.map(({ storage }) => storage.deleteSnapshot()));
  window.location.reload();
}

async function storeScenario(devices: PreviewDevice[], { scenario }: PreviewOptions): Promise<void> {
  const { createScenarioDevices } = await import('../../scenarios/scenarios');
  const snapshots = (await createScenarioDevices(scenario, await loadBrowserSqlJs())).map(createSnapshot);
  await Promise.all(snapshots.map((snapshot, index) => devices[index]?.storage.saveSnapshot(snapshot)));
}

function listUnmetRequirements(
  { areRadiosOff, missingService }: DeviceControls,
  { os }: PreviewOptions,
): NearbyRequirement[] {
  const requirements: NearbyRequirement[] = [];
  if (areRadiosOff) requirements.push('wifi');
  if (areRadiosOff && os === 'android') requirements.push('bluetooth');
  if (missingService !== 'none') requirements.push(missingService);
  return requirements;
}

function createPreviewDevice(id: string, label: string, hub: Hub, options: PreviewOptions): PreviewDevice {
  const picker = createStore<OpenPicker | null>(() => null);
  const controls = createStore(() => INITIAL_CONTROLS);
  controls.subscribe((state, previousState) => {
    const hasChanged = (name: keyof DeviceControls): boolean => state[name] !== previousState[name];
    if (hasChanged('isInRange')) hub.setInRange(id, state.isInRange);
    if (hasChanged('isInBackground')) hub.setSuspended(id, state.isInBackground);
    if (hasChanged('isPermissionDenied')) hub.setPermissionDenied(id, state.isPermissionDenied);
    if (hasChanged('areRadiosOff') || hasChanged('missingService')) {
      hub.setUnmetRequirements(id, listUnmetRequirements(state, options));
    }
    // Ends the connections when the process dies rather than when the next one starts.
    if (hasChanged('restartCount')) hub.createModule(id);
  });

  return {
    id,
    label,
    options,
    controls,
    picker,
    storage: new DeviceStorage(options.scenario, id),
    createNearbyModule: () => hub.createModule(id),
    downloadFile,
    async pickFiles(request) {
      const files = await listPickerFiles(request.source);
      const selectedFiles = await new Promise<ExternalFile[]>((close) =>
        picker.setState({ ...request, files, close }, true),
      );
      picker.setState(null, true);
      return selectedFiles.slice(0, request.selectionLimit);
    },
  };
}

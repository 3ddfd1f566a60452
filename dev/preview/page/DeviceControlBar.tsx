import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { STARTUP_FAILURES } from '../device-host';
import type { PreviewDevice } from './preview';
import { Select } from './Select';

interface ToggleProps {
  device: PreviewDevice;
  name: 'isInRange' | 'isInBackground' | 'isPermissionDenied' | 'areRadiosOff' | 'isStorageFull';
  label: string;
}

function Toggle({ device, name, label }: ToggleProps): ReactElement {
  const isChecked = useStore(device.controls, (controls) => controls[name]);
  return (
    <label className="toggle">
      <input
        type="checkbox"
        aria-label={`${device.label} ${label.toLowerCase()}`}
        checked={isChecked}
        onChange={(event) => device.controls.setState({ [name]: event.target.checked })}
      />
      {label}
    </label>
  );
}

export function DeviceControlBar({ device }: { device: PreviewDevice }): ReactElement {
  const {
    missingService,
    startupFailure,
    biometricResult,
    interruptionCount,
    fileDeletionCount,
    restartCount,
  } = useStore(device.controls);
  const { setState } = device.controls;
  return (
    <div className="device-controls" role="group" aria-label={`${device.label} controls`}>
      <h2>{device.label}</h2>
      <Toggle device={device} name="isInRange" label="In range" />
      <Toggle device={device} name="isInBackground" label="Background" />
      <button
        className="button"
        aria-label={`Restart ${device.label}`}
        onClick={() => setState({ restartCount: restartCount + 1, isInBackground: false })}
      >
        Restart
      </button>
      <details name="device-controls">
        <summary className="button" aria-label={`More controls for ${device.label}`}>
          •••
        </summary>
        <div className="menu">
          <Toggle device={device} name="isPermissionDenied" label="Permission denied" />
          <Toggle device={device} name="areRadiosOff" label="Radios off" />
          <Toggle device={device} name="isStorageFull" label="Storage full" />
          {device.options.os === 'android' && (
            <Select
              label="Missing service"
              values={['none', 'location', 'playServices']}
              initialValue={missingService}
              onChange={(service) => setState({ missingService: service })}
            />
          )}
          <Select
            label="Startup failure"
            values={['none', ...STARTUP_FAILURES]}
            initialValue={startupFailure}
            onChange={(failure) => setState({ startupFailure: failure })}
          />
          <Select
            label="Biometric result"
            values={['success', 'failed', 'cancelled', 'no passcode']}
            initialValue={biometricResult}
            onChange={(result) => setState({ biometricResult: result })}
          />
          <button className="button" onClick={() => setState({ interruptionCount: interruptionCount + 1 })}>
            Interrupt recording
          </button>
          <button className="button" onClick={() => setState({ fileDeletionCount: fileDeletionCount + 1 })}>
            Delete attachment files
          </button>
        </div>
      </details>
    </div>
  );
}

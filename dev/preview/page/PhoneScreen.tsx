import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { PickerDialog } from './PickerDialog';
import type { PreviewDevice } from './preview';
import { StatusBar } from './StatusBar';

export function PhoneScreen({ device }: { device: PreviewDevice }): ReactElement {
  const { isInBackground, restartCount } = useStore(device.controls);
  const picker = useStore(device.picker);
  return (
    <div className="phone-frame">
      <div className="phone-screen" data-testid={`${device.id}-screen`} data-background={isInBackground}>
        <img className="splash" src="/emblem.svg" alt="" width={88} height={88} />
        <iframe key={restartCount} name={device.id} title={device.label} src={`/?frame=${device.id}`} />
        <StatusBar />
        {picker && <PickerDialog label={`${device.label} picker`} picker={picker} />}
      </div>
    </div>
  );
}

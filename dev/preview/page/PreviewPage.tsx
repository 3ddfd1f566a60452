import { useState, type CSSProperties, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { DeviceControlBar } from './DeviceControlBar';
import { PageControls } from './PageControls';
import { PhoneScreen } from './PhoneScreen';
import type { Preview } from './preview';

const MIN_WIDE_LAYOUT_WIDTH = 900;
/** The space that the header, the controls and the gaps take around the phones. */
const RESERVED_SIZE = { width: 140, height: 146 };
const MIN_PHONE_SCALE = 0.6;
const SMALL_PHONE = { maxWidth: 359, height: 693 };
const PHONE_HEIGHT = 844;

export function PreviewPage({ preview }: { preview: Preview }): ReactElement {
  const { devices, options } = preview;
  const windowSize = useWindowDimensions();
  const [selectedDevice, setSelectedDevice] = useState(devices[0]);
  const isCompact = windowSize.width < MIN_WIDE_LAYOUT_WIDTH;
  const phoneHeight = options.width <= SMALL_PHONE.maxWidth ? SMALL_PHONE.height : PHONE_HEIGHT;
  const fittingScale = Math.min(
    1,
    (windowSize.height - RESERVED_SIZE.height) / phoneHeight,
    (windowSize.width - RESERVED_SIZE.width) / (options.width * devices.length),
  );
  const sizeVariables = {
    '--phone-width': `${options.width}px`,
    '--phone-height': `${phoneHeight}px`,
    '--phone-scale': Math.max(MIN_PHONE_SCALE, fittingScale),
  } as CSSProperties;

  return (
    <div className={isCompact ? 'page compact' : 'page wide'} style={isCompact ? undefined : sizeVariables}>
      {isCompact ? (
        <nav className="switcher" aria-label="Devices">
          {devices.map((device, index) => (
            <button
              key={device.id}
              aria-label={`Show ${device.label}`}
              aria-pressed={device === selectedDevice}
              onClick={() => setSelectedDevice(device)}
            >
              {index + 1}
            </button>
          ))}
          <details>
            <summary aria-label="Preview controls">•••</summary>
            <div className="menu">
              {devices.map((device) => (
                <DeviceControlBar key={device.id} device={device} />
              ))}
              <PageControls preview={preview} />
            </div>
          </details>
        </nav>
      ) : (
        <header className="page-header">
          <h1>
            <img src="/emblem.svg" alt="" width={28} height={28} />
            Earshot <small>preview</small>
          </h1>
          <PageControls preview={preview} />
        </header>
      )}
      <main className="phones">
        {devices.map((device) => (
          <section key={device.id} className="phone" data-selected={device === selectedDevice}>
            {!isCompact && <DeviceControlBar device={device} />}
            <PhoneScreen device={device} />
          </section>
        ))}
      </main>
    </div>
  );
}

import '@/theme/unistyles';
import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createFakeDevice } from '../../fakes/fake-device';
import type { DeviceHost } from '../device-host';
import { loadBrowserSqlJs, loadSystemFont } from '../load-assets';
import { connectStorage } from '../storage/connect-storage';
import { createBrowserAdapters } from './browser-adapters';
import { simulateFontScale } from './font-scale';
import { recordStartupTiming } from './startup-timing';
import './device.css';

export async function startDevice(host: DeviceHost): Promise<void> {
  document.documentElement.dataset.role = 'device';
  document.documentElement.lang = host.options.language;
  simulateFontScale(host.options.fontScale);

  const [sqlJs] = await Promise.all([loadBrowserSqlJs(), loadSystemFont()]);
  const device = createFakeDevice({ sqlJs, os: host.options.os });
  await connectStorage(device, host.storage);
  const adapters = createBrowserAdapters(device, host);
  recordStartupTiming(device.databaseStorage);
  registerRootComponent(() => <App adapters={adapters} />);
}

import '@expo/metro-runtime';
// Installs the loader for the dynamic imports below.
import 'expo';
import { DEVICE_IDS } from './preview/device-host';
import { simulateColorScheme } from './preview/device/color-scheme';

// One document serves as the page and as each phone, whose iframe is named after its device.
const host = DEVICE_IDS.includes(window.name) ? window.parent.deviceHosts[window.name] : undefined;

if (host) {
  if (host.options.theme) simulateColorScheme(host.options.theme);
  void import('./preview/device/start-device').then(({ startDevice }) => startDevice(host));
} else {
  void import('./preview/page/start-page').then(({ startPage }) => startPage());
}

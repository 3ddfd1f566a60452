import { testOnAndroid } from '../helpers/press-android-back';
import { renderAppWithPeer, renderOnboardedApp } from '../helpers/render-app';

test('names a denied permission, and clears without a restart when it is granted', async () => {
  const { network, app } = await renderAppWithPeer();
  app.device.permissions.answers.nearby = false;
  network.hub.setPermissionDenied(app.deviceId, true);
  expect(await app.findByText(/^Nearby access is off/)).toBeOnTheScreen();

  await app.setInBackground(true);
  app.device.permissions.answers.nearby = true;
  network.hub.setPermissionDenied(app.deviceId, false);
  await app.setInBackground(false);

  expect(await app.findByRole('button', { name: '1 person nearby · 1 connected' })).toBeOnTheScreen();
  expect(app.queryByText(/^Nearby access is off/)).toBeNull();
});

test('names Wi-Fi, and clears without a restart when it is on again', async () => {
  const { network, app } = await renderOnboardedApp();
  network.hub.setUnmetRequirements(app.deviceId, ['wifi']);
  expect(await app.findByText(/^Wi-Fi is off/)).toBeOnTheScreen();

  network.hub.setUnmetRequirements(app.deviceId, []);
  await network.settleReconnection();

  expect(app.queryByText(/^Wi-Fi is off/)).toBeNull();
});

testOnAndroid('names each unmet requirement in turn', async () => {
  const { network, app } = await renderOnboardedApp();

  network.hub.setUnmetRequirements(app.deviceId, ['playServices', 'bluetooth', 'location']);
  expect(await app.findByText(/needs Google Play services/)).toBeOnTheScreen();
  network.hub.setUnmetRequirements(app.deviceId, ['bluetooth', 'location']);
  expect(await app.findByText(/^Bluetooth is off/)).toBeOnTheScreen();
  network.hub.setUnmetRequirements(app.deviceId, ['location']);
  expect(await app.findByText(/^Location is off/)).toBeOnTheScreen();
});

test('opens the system settings page for the cause', async () => {
  const { network, app } = await renderOnboardedApp();
  network.hub.setUnmetRequirements(app.deviceId, ['wifi']);

  await app.press('Open settings');

  expect(app.device.system.openedSettingsPages).toEqual(['wifi']);
});

test('makes a hidden phone visible from the banner', async () => {
  const { app } = await renderOnboardedApp();
  await app.settings.updateSettings({ visible: false });

  await app.press('Be visible');

  expect(app.settings.getSettings().visible).toBe(true);
  expect(app.queryByText(/You’re hidden/)).toBeNull();
});

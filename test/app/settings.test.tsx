import { UnistylesRuntime } from 'react-native-unistyles';

import { getPeerStatus } from '../connections/helpers/phone-state';
import { renderAppWithPeer, renderOnboardedApp } from '../helpers/render-app';

test('every switch is stored, and survives a restart', async () => {
  const { app } = await renderOnboardedApp();
  await app.openScreen('Settings');

  for (const name of ['Visible to others', 'Auto-reconnect', 'Read receipts', 'Hide previews', 'App lock']) {
    await app.press(name, 'switch');
  }
  await app.restart();

  expect(app.settings.getSettings()).toMatchObject({
    visible: false,
    autoReconnect: false,
    readReceipts: false,
    hidePreviews: true,
    appLock: true,
  });
});

test('a switch that cannot be stored stays as it was, with a notice', async () => {
  const { app } = await renderOnboardedApp();
  await app.openScreen('Settings');
  app.device.disk.isFull = true;

  await app.press('Hide previews', 'switch');

  expect(app.getByRole('alert')).toBeOnTheScreen();
  expect(app.getByRole('switch', { name: 'Hide previews' })).not.toBeChecked();
});

test('a new name reaches a contact', async () => {
  const { network, app, peer } = await renderAppWithPeer();
  await app.openScreen('Settings');
  await app.press(/Change your name/);

  await app.enterText('Your name', '  Deniz Yılmaz ');
  await app.press('Save');
  await network.settleTraffic();

  expect(app.getByText('Deniz Yılmaz')).toBeOnTheScreen();
  expect(peer.contacts.getContact(app.installId)?.displayName).toBe('Deniz Yılmaz');
});

test.each([
  ['   ', 'Enter a name so people can recognize you'],
  ['x'.repeat(31), 'That name is too long. Use up to 30 characters.'],
])('the name "%s" is refused', async (name, expectedError) => {
  const { app } = await renderOnboardedApp();
  await app.openScreen('Settings');
  await app.press(/Change your name/);

  await app.enterText('Your name', name);
  await app.press('Save');

  expect(app.getByText(expectedError)).toBeOnTheScreen();
  expect(app.identity.getIdentity()?.displayName).toBe('Deniz');
});

test('dismissing the name editor asks before it discards typed text', async () => {
  const { app } = await renderOnboardedApp();
  await app.openScreen('Settings');
  await app.press(/Change your name/);
  await app.enterText('Your name', 'Deniz Y');

  await app.press('Dismiss');
  await app.press('Keep editing');

  expect(app.getByDisplayValue('Deniz Y')).toBeOnTheScreen();
});

test('a language applies at once, and after a restart', async () => {
  const { app } = await renderOnboardedApp();
  await app.openScreen('Settings');

  await app.press('Language, English');
  await app.press('Türkçe', 'radio');
  expect(app.getByRole('heading', { name: 'GİZLİLİK' })).toBeOnTheScreen();

  await app.restart();
  await app.openScreen('Settings');
  expect(app.getByRole('heading', { name: 'Ayarlar' })).toBeOnTheScreen();
});

test('an appearance applies at once', async () => {
  const { app } = await renderOnboardedApp();
  const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');
  await app.openScreen('Settings');

  await app.press('Appearance, System');
  await app.press('Dark', 'radio');

  expect(setTheme).toHaveBeenLastCalledWith('dark');
  expect(app.getByRole('button', { name: 'Appearance, Dark' })).toBeOnTheScreen();
});

test('the Back up row shows the date of the last backup', async () => {
  const { app } = await renderOnboardedApp();
  await app.settings.updateSettings({ lastBackupAt: new Date(2020, 0, 2).getTime() });

  await app.openScreen('Settings');

  expect(app.getByRole('button', { name: 'Back up, 2 Jan 2020' })).toBeOnTheScreen();
});

test('unblocking from the blocked list empties it and reconnects', async () => {
  const { network, app, peer } = await renderAppWithPeer();
  app.contacts.setBlocked(peer, true);
  await app.openScreen('Settings');
  await app.press('Blocked people, 1');

  await app.press('Unblock Elif');
  await network.settleTraffic();

  expect(app.getByText('Nobody is blocked')).toBeOnTheScreen();
  expect(getPeerStatus(app, peer)).toBe('connected');
});

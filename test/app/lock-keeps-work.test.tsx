import { AccessibilityInfo } from 'react-native';

import { GRACE_PERIOD_MS } from '@/stores/lock-state';

import { pressUnlock, renderAppWithAppLock, returnToLockScreen } from '../helpers/locks';

/** Picks one photo in a picker that keeps the app in the background for `durationMs`, as Android's does. */
async function pickPhoto(durationMs: number) {
  const { network, app, chatId } = await renderAppWithAppLock();
  const { appState, biometrics, pickers } = app.device;
  biometrics.result = 'cancelled';
  pickers.nextPhotos = [{ width: 800, height: 600 }];
  pickers.onOpen = async () => {
    appState.setStatus('background');
    await new Promise((resolve) => setTimeout(resolve, durationMs));
    appState.setStatus('active');
  };
  await app.openScreen('Chat', { chatId });
  await app.press('Attach');
  await app.press('Library');
  await network.advanceTime(durationMs);
  await network.settleTraffic();
  return app;
}

test('a short visit to a picker does not lock the app', async () => {
  const app = await pickPhoto(5000);

  expect(app.getByRole('button', { name: 'Send photo' })).toBeOnTheScreen();
  expect(app.device.biometrics.promptCount).toBe(0);
});

test('a long visit to a picker locks the app and keeps the picked photo', async () => {
  const app = await pickPhoto(2 * GRACE_PERIOD_MS);
  expect(app.queryByRole('button', { name: 'Send photo' })).toBeNull();

  await pressUnlock(app);

  expect(app.getByRole('button', { name: 'Send photo' })).toBeOnTheScreen();
});

test.each([
  ['Chat', 'Message'],
  ['NewPoll', 'Question'],
] as const)('the %s screen keeps the text in its %s field', async (routeName, label) => {
  const { app, chatId } = await renderAppWithAppLock();
  await app.openScreen(routeName, { chatId });
  await app.enterText(label, 'When do we');

  await returnToLockScreen(app);
  expect(app.queryByDisplayValue('When do we')).toBeNull();

  await pressUnlock(app);
  expect(app.getByDisplayValue('When do we')).toBeOnTheScreen();
});

test('an open sheet keeps its text', async () => {
  const { app } = await renderAppWithAppLock();
  await app.openScreen('Settings');
  await app.press(/Change your name/);
  await app.enterText('Your name', 'Deniz Y');

  await returnToLockScreen(app);
  expect(app.queryByDisplayValue('Deniz Y')).toBeNull();

  await pressUnlock(app);
  expect(app.getByDisplayValue('Deniz Y')).toBeOnTheScreen();
});

/** The app moves to the background, and so locks, as the backup starts. */
async function createBackupBehindLock() {
  const { network, app } = await renderAppWithAppLock();
  const createBackup = app.backup.createBackup.bind(app.backup);
  jest.spyOn(app.backup, 'createBackup').mockImplementation((...parameters) => {
    app.device.appState.setStatus('background');
    return createBackup(...parameters);
  });
  await app.openScreen('Backup');
  await app.press('Use a passphrase', 'switch');
  await app.press('Create backup');
  await network.settleTraffic();
  return app;
}

test('a backup that runs behind the lock is ready after unlocking', async () => {
  const app = await createBackupBehindLock();
  expect(app.getByText('Earshot is locked')).toBeOnTheScreen();

  await app.setInBackground(false);

  expect(await app.findByText('Your backup is ready')).toBeOnTheScreen();
});

test('a backup that ends behind the lock is announced only after unlocking', async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  const app = await createBackupBehindLock();
  expect(announce).not.toHaveBeenCalled();

  await app.setInBackground(false);
  await app.findByText('Your backup is ready');

  expect(announce).toHaveBeenCalledWith('Your backup is ready');
});

import { UnistylesRuntime } from 'react-native-unistyles';

import { DATABASE_NAME } from '@/database/open-database';

import {
  createAppNetwork,
  renderApp,
  renderConnectedApps,
  type RenderedApp,
  renderNewInstall,
  renderOnboardedApp,
} from '../helpers/render-app';
import { listMessageTexts } from '../helpers/test-network';

function takeLoggedErrors(app: RenderedApp) {
  return app.device.system.loggedErrors.splice(0);
}

async function renderWithUnavailableStorage() {
  return renderNewInstall(await createAppNetwork(), (device) => {
    jest.spyOn(device.databaseStorage, 'openDatabase').mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
  });
}

test('keeps the splash screen until the services have started', async () => {
  const app = await renderNewInstall(await createAppNetwork(), (device) => {
    jest
      .spyOn(device.keyValueStorage, 'getItem')
      .mockReturnValueOnce(new Promise((resolve) => setTimeout(() => resolve(null), 1000)));
  });
  expect(app.device.system.isSplashScreenVisible).toBe(true);

  await jest.advanceTimersByTimeAsync(2000);

  expect(app.device.system.isSplashScreenVisible).toBe(false);
});

test('applies the stored theme behind the splash screen', async () => {
  const network = await createAppNetwork();
  const phone = await network.addPhone('Deniz');
  await phone.settings.updateSettings({ theme: 'dark' });
  const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');
  const hideSplashScreen = jest.spyOn(phone.device.system, 'hideSplashScreen');

  await renderApp(network, phone);

  expect(setTheme).toHaveBeenCalledWith('dark');
  expect(setTheme.mock.invocationCallOrder[0]).toBeLessThan(
    hideSplashScreen.mock.invocationCallOrder[0] ?? 0,
  );
});

test('starts in the stored language', async () => {
  const { app } = await renderOnboardedApp();
  await app.settings.updateSettings({ language: 'tr' });

  await app.restart();
  await app.openScreen('Nearby');

  expect(app.getByRole('button', { name: 'Geri' })).toBeOnTheScreen();
});

test('changes the language of one app at once, and of no other', async () => {
  const { deniz, elif } = await renderConnectedApps();
  await deniz.openScreen('Nearby');
  await elif.openScreen('Nearby');

  await deniz.settings.updateSettings({ language: 'tr' });

  expect(await deniz.findByRole('button', { name: 'Geri' })).toBeOnTheScreen();
  expect(elif.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});

test('sends a queued message after a restart', async () => {
  const { network, deniz, elif, chatId } = await renderConnectedApps();
  await network.setInRange(elif, false);
  deniz.messages.sendText(chatId, 'hi');

  await deniz.restart();
  await network.setInRange(elif, true);

  expect(listMessageTexts(elif, chatId)).toEqual(['hi']);
});

test('says so when the storage cannot be opened', async () => {
  const app = await renderWithUnavailableStorage();

  expect(app.getByRole('heading', { name: 'Earshot can’t open your chats' })).toBeOnTheScreen();
  expect(app.device.system.isSplashScreenVisible).toBe(false);
  expect(takeLoggedErrors(app)).toMatchObject([{ code: 'storageUnavailable' }]);
});

test('starts on Try again when the cause is gone', async () => {
  const app = await renderWithUnavailableStorage();
  takeLoggedErrors(app);

  await app.press('Try again');

  expect(app.queryByRole('button', { name: 'Try again' })).toBeNull();
  expect(app.device.databaseStorage.hasDatabase(DATABASE_NAME)).toBe(true);
});

test('asks for an update, in the system language, when the database is from a newer version', async () => {
  const app = await renderNewInstall(await createAppNetwork(), (device) => {
    device.system.languageCodes = ['de', 'tr'];
    device.databaseStorage.openDatabase(DATABASE_NAME).execSync('PRAGMA user_version = 1000');
  });

  expect(app.getByRole('heading', { name: 'Earshot’ı güncelle' })).toBeOnTheScreen();
  expect(takeLoggedErrors(app)).toMatchObject([{ code: 'databaseTooNew' }]);
});

test('recovers from a render error on Try again', async () => {
  const { app } = await renderOnboardedApp();
  const readError = new Error('database disk image is malformed');
  // React reports the error that a boundary catches on the console.
  jest.mocked(console.error).mockImplementationOnce(jest.fn());
  jest.spyOn(app.identity, 'getIdentity').mockImplementation(() => {
    throw readError;
  });
  await app.settings.updateSettings({ hidePreviews: true });
  await app.findByRole('heading', { name: 'Something went wrong' });

  await app.press('Try again');
  await app.openScreen('Nearby');

  expect(app.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(takeLoggedErrors(app)).toEqual([readError]);
});

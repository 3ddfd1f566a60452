import { Platform } from 'react-native';

import { createAppNetwork, renderNewInstall } from '../helpers/render-app';

test.each([
  ['blank', '   ', 'Enter a name so people can recognize you'],
  ['31-character', 'a'.repeat(31), 'That name is too long. Use up to 30 characters.'],
])('refuses a %s name', async (_description, name, expectedError) => {
  const app = await renderNewInstall(await createAppNetwork());

  await app.enterText('Your name', name);
  await app.press('Continue');

  expect(app.getByText(expectedError)).toBeOnTheScreen();
  expect(app.identity.getIdentity()).toBeNull();
});

test('explains the permission of the platform before it asks', async () => {
  const app = await renderNewInstall(await createAppNetwork());

  expect(
    app.getByText(Platform.OS === 'ios' ? /local network access/ : /never reads your location/),
  ).toBeOnTheScreen();
  expect(app.device.permissions.requests).toEqual([]);
});

test('leads to Chats with the banner when the permission is denied', async () => {
  const network = await createAppNetwork();
  const app = await renderNewInstall(network);
  app.device.permissions.answers.nearby = false;
  network.hub.setPermissionDenied(app.deviceId, true);

  await app.enterText('Your name', 'Deniz');
  await app.press('Continue');

  expect(app.device.permissions.requests).toEqual(['nearby']);
  expect(await app.findByText('Nearby access is off, so Earshot can’t find anyone.')).toBeOnTheScreen();
});

test('keeps the name when the storage is full', async () => {
  const app = await renderNewInstall(await createAppNetwork());
  app.device.disk.isFull = true;

  await app.enterText('Your name', 'Deniz');
  await app.press('Continue');

  expect(await app.findByText(/storage is full/)).toBeOnTheScreen();
  expect(app.getByLabelText('Your name')).toHaveDisplayValue('Deniz');
});

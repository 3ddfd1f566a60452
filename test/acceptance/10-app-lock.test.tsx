import { INCLUDE_HIDDEN, pressUnlock } from '../helpers/locks';
import { renderAppWithPeer } from '../helpers/render-app';

async function enableAppLock() {
  const { app } = await renderAppWithPeer();
  await app.press('Settings');
  await app.press('App lock', 'switch');
  await app.press('Back');
  app.device.biometrics.result = 'failed';
  return app;
}

test('a launch prompts, and nothing is rendered until authentication succeeds', async () => {
  const app = await enableAppLock();

  await app.restart();
  expect(app.device.biometrics.promptCount).toBe(1);
  expect(app.queryByText('Elif', INCLUDE_HIDDEN)).toBeNull();

  await pressUnlock(app);
  expect(await app.findByText('Elif')).toBeOnTheScreen();
});

test('a return from the background prompts, and a failed attempt keeps the content hidden', async () => {
  const app = await enableAppLock();

  await app.setInBackground(true);
  await app.setInBackground(false);

  expect(app.device.biometrics.promptCount).toBe(1);
  expect(app.getByText('Earshot is locked')).toBeOnTheScreen();
  expect(app.queryByText('Elif')).toBeNull();
});

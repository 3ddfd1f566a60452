import { INCLUDE_HIDDEN, renderAppWithLockedChat, returnToLockScreen } from '../helpers/locks';
import { pressAndroidBack, testOnAndroid } from '../helpers/press-android-back';
import { renderAppWithPeer } from '../helpers/render-app';
import { getStatus } from '../helpers/test-network';

const SECRET = 'the gate code is 4711';

test('a new lock stays open until the chat is left', async () => {
  const { app, chatId } = await renderAppWithPeer();
  app.device.biometrics.result = 'cancelled';
  await app.openScreen('ChatInfo', { chatId });

  await app.press('Lock this chat', 'switch');
  expect(app.getByRole('switch', { name: 'Lock this chat' })).toBeChecked();

  await app.press('Back');
  await app.openScreen('Chat', { chatId });
  expect(app.getByText('This chat is locked')).toBeOnTheScreen();
});

test('after a failed attempt the messages are neither rendered nor read', async () => {
  const { network, app, peer, chatId, messageId } = await renderAppWithLockedChat(SECRET);
  app.device.biometrics.result = 'failed';

  await app.openScreen('Chat', { chatId });
  await network.settleTraffic();

  expect(app.queryByText(/4711/, INCLUDE_HIDDEN)).toBeNull();
  expect(getStatus(peer, messageId)).toBe('delivered');
});

test('one authentication opens every screen of the chat', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);

  await app.openScreen('Chat', { chatId });
  await app.openScreen('ChatInfo', { chatId });
  await app.press('Back');

  expect(await app.findByLabelText(/4711/)).toBeOnTheScreen();
  expect(app.device.biometrics.promptCount).toBe(1);
});

test('the chat locks again in the background', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.openScreen('Chat', { chatId });
  await app.findByLabelText(/4711/);

  await returnToLockScreen(app);

  expect(app.getByText('This chat is locked')).toBeOnTheScreen();
  expect(app.queryByLabelText(/4711/)).toBeNull();
});

test('the chat locks again beneath a screen that is not its own', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.openScreen('Chat', { chatId });
  app.device.biometrics.result = 'cancelled';

  await app.openScreen('Settings');
  expect(app.device.biometrics.promptCount).toBe(1);

  await app.press('Back');
  expect(app.getByText('This chat is locked')).toBeOnTheScreen();
});

test('an open sheet is hidden with its chat', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.openScreen('ChatInfo', { chatId });
  await app.press('Block Elif');

  await returnToLockScreen(app);

  expect(app.queryByText('Block Elif?')).toBeNull();
  expect(app.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

test('the app switcher is protected only while the chat is open', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);

  await app.openScreen('ChatInfo', { chatId });
  await app.setInBackground(true);
  expect(app.device.system.isAppSwitcherProtected).toBe(true);

  await app.setInBackground(false);
  await app.press('Back');
  expect(app.device.system.isAppSwitcherProtected).toBe(false);
});

test.each([
  ['failed', true],
  ['success', false],
] as const)('turning the lock off with the result %s leaves locked %s', async (result, expectedLocked) => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.openScreen('ChatInfo', { chatId });
  app.device.biometrics.result = result;

  await app.press('Lock this chat', 'switch');

  expect(app.chats.getChat(chatId)?.locked).toBe(expectedLocked);
});

test('an unsaved form behind the lock does not block the Back button', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.openScreen('NewPoll', { chatId });
  await app.enterText('Question', 'When do we');
  await returnToLockScreen(app);

  await app.press('Back');

  expect(app.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

testOnAndroid('Back on the lock screen leaves every screen of the chat', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.openScreen('Chat', { chatId });
  await app.openScreen('ChatInfo', { chatId });
  await returnToLockScreen(app);

  pressAndroidBack();

  expect(await app.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

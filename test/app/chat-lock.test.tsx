import { INCLUDE_HIDDEN, pressUnlock, renderAppWithLockedChat, returnToLockScreen } from '../helpers/locks';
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

test('with both locks on, one authentication returns to the chat', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.settings.updateSettings({ appLock: true });
  await app.openScreen('Chat', { chatId });
  app.device.biometrics.promptCount = 0;

  await app.setInBackground(true);
  await app.setInBackground(false);

  expect(await app.findByLabelText(/4711/)).toBeOnTheScreen();
  expect(app.device.biometrics.promptCount).toBe(1);
});

test('unlocking the app leaves a chat locked that was not on screen', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.settings.updateSettings({ appLock: true });
  await app.restart();
  app.device.biometrics.result = 'cancelled';

  await app.openScreen('Chat', { chatId });

  expect(app.getByText('This chat is locked')).toBeOnTheScreen();
});

describe('Back on the lock screen above an unsaved form', () => {
  async function pressBackAboveUnsavedPoll() {
    const { app, chatId } = await renderAppWithLockedChat(SECRET);
    await app.openScreen('Chat', { chatId });
    await app.openScreen('NewPoll', { chatId });
    await app.enterText('Question', 'When do we');
    await returnToLockScreen(app);
    await app.press('Back');
    return app;
  }

  test('keeps the input after Keep editing', async () => {
    const app = await pressBackAboveUnsavedPoll();

    await app.press('Keep editing');
    await pressUnlock(app);

    expect(app.getByDisplayValue('When do we')).toBeOnTheScreen();
  });

  test('leaves the chat after Discard', async () => {
    const app = await pressBackAboveUnsavedPoll();

    await app.press('Discard');

    expect(app.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
  });
});

test('Back on the lock screen returns to the form from which the chat was opened', async () => {
  const { app, peer, chatId } = await renderAppWithLockedChat(SECRET);
  await app.openScreen('GroupDetails', { memberIds: [peer.installId] });
  await app.enterText('Group name', 'Ridge hike');
  app.device.biometrics.result = 'cancelled';
  await app.openScreen('Chat', { chatId });

  await app.press('Back');

  expect(app.getByDisplayValue('Ridge hike')).toBeOnTheScreen();
});

testOnAndroid('Back on the lock screen leaves every screen of the chat', async () => {
  const { app, chatId } = await renderAppWithLockedChat(SECRET);
  await app.openScreen('Chat', { chatId });
  await app.openScreen('ChatInfo', { chatId });
  await returnToLockScreen(app);

  pressAndroidBack();

  expect(await app.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});

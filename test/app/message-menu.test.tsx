import { findBubble, renderOpenChat, sendText } from '../helpers/chat-steps';
import { openMenu, renderChatWithMessage, selectMenuItem } from '../helpers/menu-steps';
import { pressAndroidBack, testOnAndroid } from '../helpers/press-android-back';
import { listMessages, listMessageTexts } from '../helpers/test-network';

test('Edit changes the text on both phones', async () => {
  const { app, peer, network, chatId } = await renderChatWithMessage('app');

  await selectMenuItem(app, /torch/, 'Edit');
  await app.enterText('Message', 'Bring the lamp');
  await app.press('Save');
  await network.settleTraffic();

  expect(await findBubble(app, /Bring the lamp, edited/)).toBeOnTheScreen();
  expect(listMessageTexts(peer, chatId)).toEqual(['Bring the lamp']);
});

test('Reply quotes the message', async () => {
  const { app } = await renderChatWithMessage('peer');

  await selectMenuItem(app, /torch/, 'Reply');
  await sendText(app, 'Got it');

  expect(await findBubble(app, /in reply to Elif: Bring the torch, Got it/)).toBeOnTheScreen();
});

test('Copy puts the text on the clipboard', async () => {
  const { app } = await renderChatWithMessage('peer');

  await selectMenuItem(app, /torch/, 'Copy');

  expect(app.device.system.clipboardText).toBe('Bring the torch');
});

test('Pin pins the message on both phones', async () => {
  const { app, peer, network, chatId, messageId } = await renderChatWithMessage('peer');

  await selectMenuItem(app, /torch/, 'Pin');
  await network.settleTraffic();

  expect(app.getByRole('button', { name: /^Pinned.*torch/ })).toBeOnTheScreen();
  expect(peer.history.listPinnedMessages(chatId)).toMatchObject([{ id: messageId }]);
});

test('Unpin removes a pin that someone else made', async () => {
  const { app, peer, network, chatId, messageId } = await renderChatWithMessage('peer');
  peer.messages.setPinned(messageId, true);

  await selectMenuItem(app, /torch/, 'Unpin');
  await network.settleTraffic();

  expect(peer.history.listPinnedMessages(chatId)).toEqual([]);
});

test('a fourth pin says that it replaced the oldest', async () => {
  const { app, chatId } = await renderChatWithMessage('peer');
  for (const text of ['one', 'two', 'three'])
    app.messages.setPinned(app.messages.sendText(chatId, text), true);

  await selectMenuItem(app, /torch/, 'Pin');

  expect(await app.findByText('Pinned in place of the oldest pin')).toBeOnTheScreen();
});

test('Delete for me keeps the message on the other phone', async () => {
  const { app, peer, network, chatId } = await renderChatWithMessage('app');

  await selectMenuItem(app, /torch/, 'Delete for me');
  await app.press('Delete for me');
  await network.settleTraffic();

  expect(app.queryByText('Bring the torch')).toBeNull();
  expect(listMessageTexts(peer, chatId)).toEqual(['Bring the torch']);
});

test('Delete for me cancels a queued message after saying so', async () => {
  const { app, peer, network, chatId } = await renderOpenChat();
  await network.setInRange(peer, false);
  await sendText(app, 'Never mind');

  await selectMenuItem(app, /Never mind/, 'Delete for me');
  expect(app.getByText('It hasn’t reached Elif yet. Deleting it cancels sending.')).toBeOnTheScreen();
  await app.press('Delete for me');
  await network.setInRange(peer, true);

  expect(listMessages(peer, chatId)).toEqual([]);
});

test('Cancel in the confirmation keeps the message', async () => {
  const { app } = await renderChatWithMessage('app');

  await selectMenuItem(app, /torch/, 'Delete for everyone');
  await app.press('Cancel');

  expect(await findBubble(app, /torch/)).toBeOnTheScreen();
});

test('an open menu copies the text of an edit that has just arrived', async () => {
  const { app, peer, network, messageId } = await renderChatWithMessage('peer');
  await openMenu(app, /torch/);

  peer.messages.editMessage(messageId, 'Bring the lamp');
  await network.settleTraffic();
  await app.press('Copy');

  expect(app.device.system.clipboardText).toBe('Bring the lamp');
});

test('an open menu offers only Delete for me after the sender deletes the message', async () => {
  const { app, peer, network, messageId } = await renderChatWithMessage('peer');
  await openMenu(app, /torch/);

  peer.messages.deleteForEveryone(messageId);
  await network.settleTraffic();

  expect(app.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Dismiss',
    'Delete for me',
  ]);
});

test('an action that cannot be stored shows the reason', async () => {
  const { app } = await renderChatWithMessage('app');
  app.device.disk.isFull = true;

  await selectMenuItem(app, /torch/, 'Pin');

  expect(await app.findByText(/storage is full/)).toBeOnTheScreen();
});

testOnAndroid('Back closes the menu and stays in the chat', async () => {
  const { app } = await renderChatWithMessage('peer');
  await openMenu(app, /torch/);

  await pressAndroidBack();

  expect(await findBubble(app, /torch/)).toBeOnTheScreen();
});

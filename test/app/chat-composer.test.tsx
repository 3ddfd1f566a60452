import { MAX_MESSAGE_TEXT_LENGTH } from '@/protocol/limits';

import { findBubble, renderOpenChat, runBubbleAction, sendText, swipeMessage } from '../helpers/chat-steps';
import { renderChatWithMessage, selectMenuItem } from '../helpers/menu-steps';

async function renderChatWithQuestion() {
  const setup = await renderOpenChat();
  const questionId = setup.peer.messages.sendText(setup.chatId, 'Where are you?');
  await setup.network.settleTraffic();
  return { ...setup, questionId };
}

async function renderReplyDraft() {
  const setup = await renderChatWithQuestion();
  await setup.app.enterText('Message', 'By the lake');
  await runBubbleAction(setup.app, /Where are you/, 'reply');
  return setup;
}

test('Send replaces the microphone once there is text', async () => {
  const { app } = await renderOpenChat();
  await app.enterText('Message', '  ');
  expect(app.queryByRole('button', { name: 'Send' })).toBeNull();

  await app.enterText('Message', 'hi');

  expect(app.getByRole('button', { name: 'Send' })).toBeEnabled();
  expect(app.queryByLabelText('Record voice message')).toBeNull();
});

test('text over the limit cannot be sent', async () => {
  const { app } = await renderOpenChat();

  await app.enterText('Message', 'a'.repeat(MAX_MESSAGE_TEXT_LENGTH + 1));

  expect(app.getByText('This message is too long.')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('on a full disk the text stays, and a notice gives the cause', async () => {
  const { app } = await renderOpenChat();
  app.device.disk.isFull = true;

  await sendText(app, 'hi');

  expect(await app.findByText(/storage is full/)).toBeOnTheScreen();
  expect(app.getByLabelText('Message')).toHaveDisplayValue('hi');
});

test('the draft and its quote survive a restart', async () => {
  const { app, chatId } = await renderReplyDraft();

  await app.restart();
  await app.openScreen('Chat', { chatId });

  expect(app.getByLabelText('Message')).toHaveDisplayValue('By the lake');
  expect(app.getByText('Replying to Elif')).toBeOnTheScreen();
});

test('the draft is stored before the app is suspended', async () => {
  const { app, chatId } = await renderOpenChat();
  await app.enterText('Message', 'By the lake');

  app.device.appState.setStatus('background');

  expect(app.chats.getDraft(chatId).text).toBe('By the lake');
});

test('the chat list shows the draft after the chat closes', async () => {
  const { app } = await renderOpenChat();
  await app.enterText('Message', 'By the lake');

  await app.press('Back');

  expect(await app.findByRole('button', { name: /^Elif.*By the lake/ })).toBeOnTheScreen();
});

test('a sent text leaves no draft', async () => {
  const { network, app, chatId } = await renderReplyDraft();

  await app.press('Send');
  await network.settleTraffic();

  expect(app.chats.getDraft(chatId)).toEqual({ text: '', replyToId: null });
});

test('the draft returns after an edit', async () => {
  const { app } = await renderOpenChat();
  await sendText(app, 'Row E');
  await app.enterText('Message', 'By the lake');

  await selectMenuItem(app, /Row E/, 'Edit');
  await app.enterText('Message', 'Row F');
  await app.press('Save');

  expect(await findBubble(app, /^You, Row F, edited,/)).toBeOnTheScreen();
  expect(app.getByLabelText('Message')).toHaveDisplayValue('By the lake');
});

test('leaving the chat asks before it discards an unsaved edit', async () => {
  const { app } = await renderChatWithMessage('app');
  await selectMenuItem(app, /Bring the torch/, 'Edit');
  await app.enterText('Message', 'Bring two torches');

  await app.press('Back');
  await app.press('Keep editing');

  expect(await app.findByLabelText('Message')).toHaveDisplayValue('Bring two torches');
});

test('the reply ends when its message is deleted', async () => {
  const { network, app, peer, questionId } = await renderReplyDraft();

  peer.messages.deleteForEveryone(questionId);
  await network.settleTraffic();

  expect(app.queryByText('Replying to Elif')).toBeNull();
  expect(app.getByLabelText('Message')).toHaveDisplayValue('By the lake');
});

test('the reply ends when a message of another kind answers it', async () => {
  const { network, app, chatId, questionId } = await renderReplyDraft();

  app.messages.sendPoll(chatId, { question: 'Guess', options: ['Lake', 'Tent'], multi: false }, questionId);
  await network.settleTraffic();

  expect(app.queryByText('Replying to Elif')).toBeNull();
  expect(app.getByLabelText('Message')).toHaveDisplayValue('By the lake');
});

test('a short swipe starts no reply', async () => {
  const { app, questionId } = await renderChatWithQuestion();

  await swipeMessage(questionId, 40);

  expect(app.queryByText('Replying to Elif')).toBeNull();
});

test('a swipe plays one haptic', async () => {
  const { app, questionId } = await renderChatWithQuestion();
  app.device.system.haptics.splice(0);

  await swipeMessage(questionId, 200);

  expect(app.device.system.haptics).toEqual(['light']);
});

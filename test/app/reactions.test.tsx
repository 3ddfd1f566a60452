import { fireEvent } from '@testing-library/react-native';

import { findBubble } from '../helpers/chat-steps';
import { renderChatWithMessage, selectMenuItem } from '../helpers/menu-steps';

test('a quick reaction reaches the other phone', async () => {
  const { app, peer, network, messageId } = await renderChatWithMessage('peer');

  await selectMenuItem(app, /torch/, 'React with 👍');
  await network.settleTraffic();

  expect(app.getByRole('button', { name: '👍, You', selected: true })).toBeOnTheScreen();
  expect(peer.history.getMessage(messageId)?.reactions).toMatchObject([{ emoji: '👍' }]);
});

test('a new reaction replaces the previous one', async () => {
  const { app, messageId } = await renderChatWithMessage('peer');
  app.messages.setReaction(messageId, '👍');

  await selectMenuItem(app, /torch/, 'React with 😂');

  expect(app.getByRole('button', { name: /, You$/ })).toHaveTextContent('😂');
});

test('a tap on someone else’s chip raises its count', async () => {
  const { app, peer, messageId } = await renderChatWithMessage('app');
  peer.messages.setReaction(messageId, '👍');

  await app.press('👍, Elif');

  expect(app.getByRole('button', { name: /^👍/ })).toHaveTextContent('👍2');
});

test('a tap on the own chip removes the reaction', async () => {
  const { app, messageId } = await renderChatWithMessage('peer');
  app.messages.setReaction(messageId, '👍');

  await app.press('👍, You');

  expect(app.queryByText('👍')).toBeNull();
});

test('the menu removes an own reaction that is not a quick one', async () => {
  const { app, messageId } = await renderChatWithMessage('peer');
  app.messages.setReaction(messageId, '🔦');

  await selectMenuItem(app, /torch/, 'React with 🔦');

  expect(app.history.getMessage(messageId)?.reactions).toEqual([]);
});

test('a long press on a chip shows who reacted', async () => {
  const { app, peer, messageId } = await renderChatWithMessage('app');
  peer.messages.setReaction(messageId, '🙏');

  fireEvent(await app.findByRole('button', { name: '🙏, Elif' }), 'longPress');

  expect(await app.findByLabelText('Reactions')).toHaveTextContent(/Elif.*🙏/);
});

test('a tap on a chip in a blocked chat shows who reacted', async () => {
  const { app, peer, messageId } = await renderChatWithMessage('peer');
  app.messages.setReaction(messageId, '👍');
  app.contacts.setBlocked(peer, true);
  await app.findByRole('button', { name: 'Unblock' });

  await app.press('👍, You');

  expect(await app.findByLabelText('Reactions')).toHaveTextContent(/You.*👍/);
});

test('the emoji picker finds a reaction by name', async () => {
  const { app } = await renderChatWithMessage('peer');

  await selectMenuItem(app, /torch/, 'More reactions');
  await app.enterText('Search', 'flashlight');
  await app.press('React with 🔦');

  expect(await app.findByRole('button', { name: '🔦, You' })).toBeOnTheScreen();
});

test('the emoji picker closes when the sender deletes the message', async () => {
  const { app, peer, messageId } = await renderChatWithMessage('peer');
  await selectMenuItem(app, /torch/, 'More reactions');

  peer.messages.deleteForEveryone(messageId);

  expect(await findBubble(app, /Message deleted/)).toBeOnTheScreen();
});

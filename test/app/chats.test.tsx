import {
  INCLUDE_HIDDEN,
  listMountedElements,
  renderAppWithAppLock,
  returnToLockScreen,
} from '../helpers/locks';
import { renderAppWithPeer } from '../helpers/render-app';

describe('a row of Chats', () => {
  test('has the presence, the unread count and the last message', async () => {
    const { app, peer, chatId } = await renderAppWithPeer();

    peer.messages.sendText(chatId, 'first');
    peer.messages.sendText(chatId, 'second');

    expect(
      await app.findByRole('button', { name: /^Elif, In range, 2 unread messages, second,/ }),
    ).toBeOnTheScreen();
  });

  test('counts the queued messages', async () => {
    const { network, app, peer, chatId } = await renderAppWithPeer();
    await network.setInRange(peer, false);

    app.messages.sendText(chatId, 'first');
    app.messages.sendText(chatId, 'second');

    expect(await app.findByRole('button', { name: /^Elif, second, 2 queued,/ })).toBeOnTheScreen();
  });

  test('omits the draft of a chat that has become read-only', async () => {
    const { app, peer, chatId } = await renderAppWithPeer();
    app.chats.saveDraft(chatId, { text: 'see you', replyToId: null });
    await app.findByText(/Draft: see you/);

    app.contacts.setBlocked(peer, true);

    expect(await app.findByText('No messages yet')).toBeOnTheScreen();
  });

  test('reveals neither message nor draft with hidden previews', async () => {
    const { network, app, peer, chatId } = await renderAppWithPeer();
    peer.messages.sendText(chatId, 'secret message');
    app.chats.saveDraft(chatId, { text: 'secret draft', replyToId: null });

    await app.settings.updateSettings({ hidePreviews: true });
    await network.settleTraffic();

    expect(app.getByText('Message')).toBeOnTheScreen();
    expect(listMountedElements(app, /secret/)).toHaveLength(0);
  });
});

describe('the notice for a message', () => {
  test('opens its chat', async () => {
    const { network, app, peer, chatId } = await renderAppWithPeer();
    await app.press('New chat');
    peer.messages.sendText(chatId, 'hi');

    await app.press('Elif, hi');
    await network.settleTraffic();

    expect(app.chats.getChat(chatId)?.unreadCount).toBe(0);
  });

  test('is not shown in the chat of that message', async () => {
    const { network, app, peer, chatId } = await renderAppWithPeer();
    await app.press(/^Elif/);

    peer.messages.sendText(chatId, 'hi');
    await network.settleTraffic();

    expect(app.queryByLabelText('Elif, hi')).toBeNull();
  });

  test('has no text with hidden previews', async () => {
    const { app, peer, chatId } = await renderAppWithPeer();
    await app.settings.updateSettings({ hidePreviews: true });
    await app.press('New chat');

    peer.messages.sendText(chatId, 'secret message');

    expect(await app.findByRole('button', { name: 'Elif, Message' })).toBeOnTheScreen();
    expect(listMountedElements(app, /secret/)).toHaveLength(0);
  });

  test('is not shown while the app is locked', async () => {
    const { network, app, peer, chatId } = await renderAppWithAppLock();
    await app.press('New chat');
    await returnToLockScreen(app);

    peer.messages.sendText(chatId, 'hi');
    await network.settleTraffic();

    expect(app.chats.getChat(chatId)?.unreadCount).toBe(1);
    expect(app.queryByLabelText('Elif, hi', INCLUDE_HIDDEN)).toBeNull();
  });
});

import { type RenderedApp, renderAppWithPeer } from '../helpers/render-app';

const CONCEALMENTS: [string, (app: RenderedApp, chatId: string) => unknown][] = [
  ['a locked chat', (app, chatId) => app.chats.setLocked(chatId, true)],
  ['hidden previews', (app) => app.settings.updateSettings({ hidePreviews: true })],
];

function listSecretElements(app: RenderedApp) {
  const options = { includeHiddenElements: true };
  return [...app.queryAllByText(/secret/, options), ...app.queryAllByLabelText(/secret/, options)];
}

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

  test.each(CONCEALMENTS)('reveals neither message nor draft with %s', async (_description, concealChat) => {
    const { network, app, peer, chatId } = await renderAppWithPeer();
    peer.messages.sendText(chatId, 'secret message');
    app.chats.saveDraft(chatId, { text: 'secret draft', replyToId: null });

    await concealChat(app, chatId);
    await network.settleTraffic();

    expect(app.getByText('Message')).toBeOnTheScreen();
    expect(listSecretElements(app)).toHaveLength(0);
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

  test.each(CONCEALMENTS)('has no text with %s', async (_description, concealChat) => {
    const { app, peer, chatId } = await renderAppWithPeer();
    await concealChat(app, chatId);
    await app.press('New chat');

    peer.messages.sendText(chatId, 'secret message');

    expect(await app.findByRole('button', { name: 'Elif, Message' })).toBeOnTheScreen();
    expect(listSecretElements(app)).toHaveLength(0);
  });

  test('is not shown while the app is locked', async () => {
    const { network, app, peer, chatId } = await renderAppWithPeer();
    await app.press('New chat');
    await app.settings.updateSettings({ appLock: true });
    app.device.biometrics.result = 'failed';
    await app.setInBackground(true);
    await app.setInBackground(false);

    peer.messages.sendText(chatId, 'hi');
    await network.settleTraffic();

    expect(app.chats.getChat(chatId)?.unreadCount).toBe(1);
    expect(app.queryByLabelText('Elif, hi', { includeHiddenElements: true })).toBeNull();
  });
});

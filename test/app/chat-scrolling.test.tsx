import type { SimulatedPhone } from '../../dev/network/device-network';
import { insertLargeHistory } from '../../dev/scenarios/large-history';
import { attachPhotos } from '../helpers/attachment-steps';
import {
  getMessageList,
  listVisibleTexts,
  renderOpenChat,
  runBubbleAction,
  scrollMessagesBy,
  sendText,
  waitForScroll,
} from '../helpers/chat-steps';
import { renderAppWithPeer, type RenderedApp } from '../helpers/render-app';
import { getStatus, listMessages } from '../helpers/test-network';

/** FlashList's Jest setup gives every row this height, and the list nine times as much. */
const ROW_HEIGHT = 100;

function sendNumberedTexts(sender: SimulatedPhone, chatId: string, count: number) {
  return Array.from({ length: count }, (_, index) => sender.messages.sendText(chatId, `new #${index + 1}`));
}

function getFirstVisibleNumber(app: RenderedApp) {
  return Number(listVisibleTexts(app)[0]?.split('#')[1]);
}

async function renderUnreadChat() {
  const { network, app, peer, chatId } = await renderAppWithPeer();
  const messageIds = sendNumberedTexts(peer, chatId, 30);
  await network.settleTraffic();
  await app.openScreen('Chat', { chatId });
  await network.settleTraffic();
  return { app, peer, messageIds };
}

describe('unread messages', () => {
  test('a chat opens at the unread divider', async () => {
    const { app } = await renderUnreadChat();

    expect(app.getByText('30 unread messages')).toBeOnTheScreen();
    expect(listVisibleTexts(app)[0]).toBe('new #1');
  });

  test('only the messages that have been on screen are read', async () => {
    const { peer, messageIds } = await renderUnreadChat();

    expect(messageIds.filter((id) => getStatus(peer, id) === 'read')).toEqual(messageIds.slice(0, 9));
  });

  test('a message is not read until the screen above the chat closes', async () => {
    const { network, app, peer, chatId } = await renderOpenChat();
    await app.press('Chat info');
    const messageId = peer.messages.sendText(chatId, 'hi');
    await network.settleTraffic();
    expect(getStatus(peer, messageId)).toBe('delivered');

    await app.press('Back');
    await network.settleTraffic();

    expect(getStatus(peer, messageId)).toBe('read');
  });

  test('the list returns to the messages that arrived under another screen', async () => {
    const { network, app, peer, chatId } = await renderOpenChat(30);
    await app.press('Chat info');
    sendNumberedTexts(peer, chatId, 20);
    await network.settleTraffic();

    await app.press('Back');
    await waitForScroll();

    expect(app.getByText('20 unread messages')).toBeOnTheScreen();
    expect(listVisibleTexts(app)).toContain('new #1');
  });

  test('a message is not read while the app is inactive', async () => {
    const { network, app, peer, chatId } = await renderOpenChat();
    app.device.appState.setStatus('inactive');

    const messageId = peer.messages.sendText(chatId, 'hi');
    await network.settleTraffic();

    expect(getStatus(peer, messageId)).toBe('delivered');
  });
});

describe('new messages', () => {
  test('the list follows them at the bottom, also beyond the capacity of its window', async () => {
    const { network, app, peer, chatId } = await renderOpenChat();

    for (let batchIndex = 0; batchIndex < 7; batchIndex++) {
      sendNumberedTexts(peer, chatId, 40);
      peer.messages.sendText(chatId, `end of batch ${batchIndex}`);
      await network.settleTraffic();
    }

    expect(listVisibleTexts(app).at(-1)).toBe('end of batch 6');
  });

  test('above the bottom the list stays still, and the jump button counts them', async () => {
    const { network, app, peer, chatId } = await renderOpenChat(30);
    await scrollMessagesBy(app, -5 * ROW_HEIGHT);
    const expectedTexts = listVisibleTexts(app);

    sendNumberedTexts(peer, chatId, 2);
    await network.settleTraffic();

    expect(listVisibleTexts(app)).toEqual(expectedTexts);
    expect(
      app.getByRole('button', { name: 'Jump to the latest message, 2 unread messages' }),
    ).toBeOnTheScreen();
  });

  test('a burst of thousands leaves no gap', async () => {
    const { network, app, peer, chatId } = await renderOpenChat();
    await network.setInRange(peer, false);
    sendNumberedTexts(peer, chatId, 2_000);
    await network.setInRange(peer, true);

    const loadedTexts = new Set<string | null>();
    for (let scrollCount = 0; scrollCount < 45; scrollCount++) {
      for (const row of getMessageList(app).props.data ?? []) loadedTexts.add(row.message.text);
      await scrollMessagesBy(app, 100 * ROW_HEIGHT);
    }

    expect([...loadedTexts]).toEqual(Array.from({ length: 2_000 }, (_, index) => `new #${index + 1}`));
  });
});

describe('after sending from Photo preview', () => {
  async function sendCaptionedPhoto(app: RenderedApp) {
    await app.enterText('Add a caption', 'The view');
    await app.press('Send photo');
    await waitForScroll();
  }

  test('the list returns from an older message to the photo', async () => {
    const { app } = await renderOpenChat(200);
    await scrollMessagesBy(app, -30 * ROW_HEIGHT);
    await attachPhotos(app, [{ width: 400, height: 300 }]);

    await sendCaptionedPhoto(app);

    expect(listVisibleTexts(app).at(-1)).toBe('The view');
  });

  test('the list passes the messages that arrived meanwhile', async () => {
    const { network, app, peer, chatId } = await renderOpenChat(30);
    await attachPhotos(app, [{ width: 400, height: 300 }]);
    sendNumberedTexts(peer, chatId, 20);
    await network.settleTraffic();

    await sendCaptionedPhoto(app);

    expect(listVisibleTexts(app).at(-1)).toBe('The view');
  });

  test('a chat that opened at a search result passes its unread messages', async () => {
    const { network, app, peer, chatId } = await renderAppWithPeer();
    const [anchorMessageId] = sendNumberedTexts(peer, chatId, 40);
    await network.settleTraffic();
    await app.openScreen('Chat', { chatId, anchorMessageId });
    await attachPhotos(app, [{ width: 400, height: 300 }]);

    await sendCaptionedPhoto(app);

    expect(listVisibleTexts(app).at(-1)).toBe('The view');
  });
});

describe('long history', () => {
  async function renderAtOldestMessage() {
    const { app, peer, chatId } = await renderAppWithPeer();
    insertLargeHistory(app, peer, { chatCount: 1, messageCount: 1_000 });
    await app.openScreen('Chat', { chatId, anchorMessageId: listMessages(app, chatId)[0]?.id });
    await waitForScroll();
    return app;
  }

  test('loading and dropping pages does not move the content', async () => {
    const { app } = await renderOpenChat(1_000);
    await scrollMessagesBy(app, -ROW_HEIGHT / 2);
    const initialNumber = getFirstVisibleNumber(app);

    for (let scrollCount = 0; scrollCount < 25; scrollCount++) await scrollMessagesBy(app, -12 * ROW_HEIGHT);

    expect(getFirstVisibleNumber(app)).toBe(initialNumber - 300);
    expect(getMessageList(app).props.data?.length).toBeLessThanOrEqual(250);
  });

  test('a search result opens at its message and highlights it', async () => {
    const app = await renderAtOldestMessage();

    expect(getFirstVisibleNumber(app)).toBe(1);
    expect(app.getByTestId('row-highlight')).toBeOnTheScreen();
  });

  test('the jump button returns to the latest page', async () => {
    const app = await renderAtOldestMessage();

    await app.press('Jump to the latest message');
    await waitForScroll();

    expect(listVisibleTexts(app).at(-1)).toMatch(/#1000$/);
  });

  test('an own message returns to the latest page', async () => {
    const app = await renderAtOldestMessage();

    await sendText(app, 'hi');
    await waitForScroll();

    expect(listVisibleTexts(app).at(-1)).toBe('hi');
  });

  test('a quote leads to its original', async () => {
    const { network, app, chatId } = await renderOpenChat(1_000);
    const original = listMessages(app, chatId)[299];
    app.messages.sendText(chatId, 'About this', original?.id);
    await network.settleTraffic();

    await runBubbleAction(app, /About this/, 'showOriginal');

    expect(listVisibleTexts(app)).toContain(original?.text);
    expect(app.getByTestId('row-highlight')).toBeOnTheScreen();
  });

  test('the pinned bar leads to each pin in turn, newest first', async () => {
    const { app, chatId } = await renderOpenChat(1_000);
    const pins = listMessages(app, chatId).filter((message) => /#(100|600)$/.test(message.text ?? ''));
    for (const pin of pins) app.messages.setPinned(pin.id, true);

    for (const [index, pin] of pins.reverse().entries()) {
      await app.press(`Pinned ${index + 1} of 2, ${pin.text}`);
      await waitForScroll();
      expect(listVisibleTexts(app)).toContain(pin.text);
    }
  });
});

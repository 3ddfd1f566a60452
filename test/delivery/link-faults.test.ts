import { RECEIPT_TIMEOUT_MS, SEND_WINDOW_BYTES } from '@/services/delivery/constants';

import { createScriptedPair } from '../helpers/scripted-peer';
import { countOutboxItems, createConnectedPair, getStatus, listMessageTexts } from '../helpers/test-network';

test('reports accepted bytes as sent, not delivered', async () => {
  const { network, hub, sender, chatId } = await createConnectedPair();
  hub.setSendsLost(sender.deviceId, true);

  const messageId = sender.messages.sendText(chatId, 'hi');
  await network.settleTraffic();

  expect(getStatus(sender, messageId)).toBe('sent');
});

test('resends a lost message ahead of the messages that followed it', async () => {
  const { network, hub, sender, recipient, chatId } = await createConnectedPair();
  hub.setSendsLost(sender.deviceId, true);
  sender.messages.sendText(chatId, 'lost');
  await network.settleTraffic();
  hub.setSendsLost(sender.deviceId, false);

  sender.messages.sendText(chatId, 'later');
  await network.settleReconnection();

  expect(listMessageTexts(recipient, chatId)).toEqual(['lost', 'later']);
});

test('stores a message once when its receipt is lost', async () => {
  const { network, hub, sender, recipient, chatId } = await createConnectedPair();
  hub.setSendsLost(recipient.deviceId, true);
  const messageId = sender.messages.sendText(chatId, 'hi');
  await network.settleTraffic();

  hub.setSendsLost(recipient.deviceId, false);
  await network.settleReconnection();

  expect(listMessageTexts(recipient, chatId)).toEqual(['hi']);
  expect(getStatus(sender, messageId)).toBe('delivered');
});

test('keeps a message queued when the transport rejects its send', async () => {
  const { network, hub, sender, chatId } = await createConnectedPair();
  hub.rejectNextSend(sender.deviceId);

  const messageId = sender.messages.sendText(chatId, 'hi');
  await network.advanceTime(5);

  expect(getStatus(sender, messageId)).toBe('queued');
});

test('delivers in order after a rejected send', async () => {
  const { network, hub, sender, recipient, chatId } = await createConnectedPair();
  hub.rejectNextSend(sender.deviceId);
  sender.messages.sendText(chatId, 'rejected');
  await network.advanceTime(5);

  sender.messages.sendText(chatId, 'later');
  await network.settleTraffic();

  expect(listMessageTexts(recipient, chatId)).toEqual(['rejected', 'later']);
});

test('returns a sent message to queued within 20 s of a silent link failure', async () => {
  const { network, hub, sender, recipient, chatId } = await createConnectedPair();
  hub.setLinkSilent(sender.deviceId, recipient.deviceId, true);

  const messageId = sender.messages.sendText(chatId, 'hi');
  await network.advanceTime(20_000);

  expect(getStatus(sender, messageId)).toBe('queued');
});

test('delivers a message that was sent into a half-open connection', async () => {
  const { network, hub, sender, recipient, chatId } = await createConnectedPair();
  hub.makeConnectionsHalfOpen(recipient.deviceId);

  sender.messages.sendText(chatId, 'hi');
  await network.settleReconnection();

  expect(listMessageTexts(recipient, chatId)).toEqual(['hi']);
});

test('delivers a queue once and in order when the link is cut during the flush', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair({ linkProfile: 'bluetooth' });
  const texts = Array.from({ length: 300 }, (_, index) => `message ${index}`);
  for (const text of texts) sender.messages.sendText(chatId, text);
  await network.waitUntil(() => recipient.chats.getChat(chatId).unreadCount > 100);

  await network.setInRange(recipient, false);
  await network.setInRange(recipient, true);

  expect(listMessageTexts(recipient, chatId)).toEqual(texts);
});

test('closes a connection that has heartbeats but no receipt for 15 s', async () => {
  const { network, phone, peer, chatId } = await createScriptedPair();

  phone.messages.sendText(chatId, 'hi');
  await network.advanceTime(RECEIPT_TIMEOUT_MS + 100);

  expect(peer.isConnected(phone)).toBe(false);
});

test('never gives up on a message that is not acknowledged', async () => {
  const { network, phone, peer, chatId } = await createScriptedPair();

  const messageId = phone.messages.sendText(chatId, 'hi');
  await network.advanceTime(5 * 60_000);

  expect(peer.receivedEnvelopes.filter(({ id }) => id === messageId).length).toBeGreaterThan(6);
  expect(countOutboxItems(phone)).toBe(1);
});

test('sends at most one window without an acknowledgement', async () => {
  const { network, phone, peer, chatId } = await createScriptedPair();

  for (let index = 0; index < 20; index++) phone.messages.sendText(chatId, 'x'.repeat(10_000));
  await network.settleTraffic();

  const messages = peer.receivedEnvelopes.filter(({ type }) => type === 'msg');
  expect(messages).toHaveLength(Math.floor(SEND_WINDOW_BYTES / JSON.stringify(messages[0]).length));
});

describe('a message that the recipient rejects', () => {
  async function createRejectedMessage() {
    const pair = await createScriptedPair();
    const messageId = pair.phone.messages.sendText(pair.chatId, 'original');
    await pair.network.settleTraffic();
    await pair.peer.sendAcknowledgement(pair.phone, { status: 'rejected', envelopeIds: [messageId] });
    return { ...pair, messageId };
  }

  test('shows as failed in the chat and in the chat list', async () => {
    const { phone, messageId } = await createRejectedMessage();

    expect(getStatus(phone, messageId)).toBe('failed');
    expect(phone.chats.listChats()).toMatchObject([{ hasFailedMessage: true, lastMessageStatus: 'failed' }]);
  });

  test('is retried with its current content under the same id', async () => {
    const { network, phone, peer, messageId } = await createRejectedMessage();
    phone.messages.editMessage(messageId, 'edited');

    phone.messages.retryMessage(messageId);
    await network.settleTraffic();

    expect(peer.receivedEnvelopes.at(-1)).toMatchObject({ id: messageId, body: { text: 'edited' } });
  });

  test('is queued once by two taps on Retry', async () => {
    const { phone, messageId } = await createRejectedMessage();

    phone.messages.retryMessage(messageId);
    phone.messages.retryMessage(messageId);

    expect(countOutboxItems(phone)).toBe(1);
  });
});

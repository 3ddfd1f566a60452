import { MAX_RECEIPT_IDS } from '@/protocol/limits';

import {
  createDeliveredMessage,
  createConnectedPair,
  getStatus,
  listMessages,
} from '../helpers/test-network';
import { createScriptedPair } from '../helpers/scripted-peer';

test('marks messages read only up to the given one', async () => {
  const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
  sender.messages.sendText(chatId, 'below the screen');
  await network.settleTraffic();

  recipient.messages.markRead(chatId, recipient.history.getMessage(messageId).sequenceNumber);
  await network.settleTraffic();

  expect(listMessages(sender, chatId).map(({ status }) => status)).toEqual(['read', 'delivered']);
  expect(recipient.chats.getChat(chatId).unreadCount).toBe(1);
});

test('reports the time of reading, not the time at which the receipt arrived', async () => {
  const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
  await network.setInRange(recipient, false);
  const readAt = Date.now();
  recipient.messages.markRead(chatId);

  await network.setInRange(recipient, true);

  expect(sender.history.listReceipts(messageId)).toMatchObject([
    { displayName: 'Elif', status: 'read', deliveredAt: expect.any(Number), readAt },
  ]);
});

test('reports more messages than one receipt holds', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  for (let index = 0; index <= MAX_RECEIPT_IDS; index++) sender.messages.sendText(chatId, 'hi');
  await network.settleTraffic();

  recipient.messages.markRead(chatId);
  await network.settleTraffic();

  expect(new Set(listMessages(sender, chatId).map(({ status }) => status))).toEqual(new Set(['read']));
});

test.each(['delivered', 'rejected'] as const)('keeps read after a late %s receipt', async (status) => {
  const { phone, peer, chatId } = await createScriptedPair();
  const messageId = phone.messages.sendText(chatId, 'hi');
  await peer.sendEnvelope(phone, {
    chatId,
    type: 'receipt',
    body: { status: 'read', messageIds: [messageId] },
  });

  await peer.sendAcknowledgement(phone, { status, envelopeIds: [messageId] });

  expect(getStatus(phone, messageId)).toBe('read');
});

describe('with read receipts off', () => {
  test('clears the unread count and sends no read receipt', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
    await recipient.settings.updateSettings({ readReceipts: false });

    recipient.messages.markRead(chatId);
    await network.settleTraffic();

    expect(recipient.chats.getChat(chatId).unreadCount).toBe(0);
    expect(getStatus(sender, messageId)).toBe('delivered');
  });

  test('discards the read receipts that are already queued, and nothing else', async () => {
    const { network, sender, recipient, chatId } = await createDeliveredMessage();
    await network.setInRange(recipient, false);
    recipient.messages.markRead(chatId);
    recipient.messages.sendText(chatId, 'answer');

    await recipient.settings.updateSettings({ readReceipts: false });
    await network.setInRange(recipient, true);

    expect(listMessages(sender, chatId)).toMatchObject([{ status: 'delivered' }, { text: 'answer' }]);
  });

  test("hides other people's read receipts", async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
    recipient.messages.markRead(chatId);
    await network.settleTraffic();

    await sender.settings.updateSettings({ readReceipts: false });

    expect(getStatus(sender, messageId)).toBe('delivered');
    expect(sender.chats.listChats()).toMatchObject([{ lastMessageStatus: 'delivered' }]);
    expect(sender.history.listReceipts(messageId)).toMatchObject([{ status: 'delivered', readAt: null }]);
  });
});

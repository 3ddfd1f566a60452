import type { SimulatedPhone } from '../../dev/network/device-network';
import { createScriptedPair } from '../helpers/scripted-peer';
import {
  createConnectedPair,
  createDeliveredMessage,
  dumpTables,
  listMessageTexts,
} from '../helpers/test-network';

describe.each<[string, (phone: SimulatedPhone, chatId: string, messageId: string) => void]>([
  ['Delete for me', (phone, _chatId, messageId) => phone.messages.deleteForMe(messageId)],
  ['Clear chat', (phone, chatId) => phone.chats.clearChat(chatId)],
])('%s', (_action, deleteLocally) => {
  test('removes the content from this phone only', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage('swordfish');

    deleteLocally(sender, chatId, messageId);
    await network.settleTraffic();

    expect(JSON.stringify(dumpTables(sender))).not.toContain('swordfish');
    expect(listMessageTexts(recipient, chatId)).toEqual(['swordfish']);
  });

  test('cancels a queued message with its edits', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    await network.setInRange(recipient, false);
    const messageId = sender.messages.sendText(chatId, 'hi');
    sender.messages.editMessage(messageId, 'edited');

    deleteLocally(sender, chatId, messageId);

    expect(dumpTables(sender).outbox_items).toEqual([]);
  });

  test('still delivers a message that showed as sent', async () => {
    const { network, hub, sender, recipient, chatId } = await createConnectedPair();
    hub.setSendsLost(sender.deviceId, true);
    const messageId = sender.messages.sendText(chatId, 'hi');
    await network.settleTraffic();

    deleteLocally(sender, chatId, messageId);
    hub.setSendsLost(sender.deviceId, false);
    await network.settleReconnection();

    expect(listMessageTexts(recipient, chatId)).toEqual(['hi']);
  });

  test('keeps a queued Delete for everyone', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
    await network.setInRange(recipient, false);
    sender.messages.deleteForEveryone(messageId);

    deleteLocally(sender, chatId, messageId);
    await network.setInRange(recipient, true);

    expect(recipient.history.getMessage(messageId).deleted).toBe(true);
  });

  test('is not undone by a resend of the message', async () => {
    const { phone, peer, chatId } = await createScriptedPair();
    const envelope = peer.createTextEnvelope(chatId, 'hi');
    await peer.sendPackets(phone, envelope);

    deleteLocally(phone, chatId, envelope.id);
    await peer.sendPackets(phone, envelope);

    expect(listMessageTexts(phone, chatId)).toEqual([]);
  });

  test('stores no later reaction to the message', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();

    deleteLocally(recipient, chatId, messageId);
    sender.messages.setReaction(messageId, '👍');
    await network.settleTraffic();

    expect(dumpTables(recipient).reactions).toEqual([]);
  });
});

test('Clear chat keeps the chat, with nothing unread or pinned', async () => {
  const { recipient, chatId, messageId } = await createDeliveredMessage();
  recipient.messages.setPinned(messageId, true);

  recipient.chats.clearChat(chatId);

  expect(recipient.chats.listChats()).toMatchObject([{ id: chatId, unreadCount: 0, lastMessage: null }]);
  expect(recipient.history.listPinnedMessages(chatId)).toEqual([]);
});

test('Clear chat keeps a reaction whose message has not arrived', async () => {
  const { phone, peer, chatId } = await createScriptedPair();
  const message = peer.createTextEnvelope(chatId, 'late');
  await peer.sendEnvelope(phone, { chatId, type: 'react', body: { messageId: message.id, emoji: '👍' } });

  phone.chats.clearChat(chatId);
  await peer.sendPackets(phone, message);

  expect(phone.history.getMessage(message.id).reactions).toMatchObject([{ emoji: '👍' }]);
});

import { getErrorCode } from '@/utils/app-error';

import { createScriptedPair } from '../helpers/scripted-peer';
import { createConnectedPair, getStatus, listMessageTexts } from '../helpers/test-network';

describe("when the recipient's storage is full", () => {
  test('acknowledges nothing', async () => {
    const { phone, peer, chatId } = await createScriptedPair();
    phone.device.disk.isFull = true;

    await peer.sendPackets(phone, peer.createTextEnvelope(chatId, 'hi'));

    expect(peer.listReceipts()).toEqual([]);
  });

  test('tells the recipient', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const onStorageFull = jest.fn();
    recipient.events.on('storageFull', onStorageFull);
    recipient.device.disk.isFull = true;

    sender.messages.sendText(chatId, 'hi');
    await network.settleTraffic();

    expect(onStorageFull).toHaveBeenCalled();
  });

  test('delivers in order once there is room', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    recipient.device.disk.isFull = true;
    sender.messages.sendText(chatId, 'while full');
    await network.settleTraffic();

    recipient.device.disk.isFull = false;
    sender.messages.sendText(chatId, 'with room');
    await network.settleReconnection();

    expect(listMessageTexts(recipient, chatId)).toEqual(['while full', 'with room']);
  });

  test('lets no later batch overtake the one that failed', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const texts = Array.from({ length: 100 }, (_, index) => `message ${index}`);
    recipient.device.disk.isFull = true;
    recipient.events.on('storageFull', () => (recipient.device.disk.isFull = false));

    for (const text of texts) sender.messages.sendText(chatId, text);
    await network.settleTraffic();

    expect(listMessageTexts(recipient, chatId)).toEqual(texts);
  });
});

describe("when the sender's storage is full", () => {
  test('refuses the send with storageFull and keeps the draft', async () => {
    const { sender, chatId } = await createConnectedPair();
    sender.chats.saveDraft(chatId, { text: 'hi', replyToId: null });
    sender.device.disk.isFull = true;

    const sendText = async () => sender.messages.sendText(chatId, 'hi');

    expect(await sendText().catch(getErrorCode)).toBe('storageFull');
    expect(sender.chats.getDraft(chatId).text).toBe('hi');
    expect(listMessageTexts(sender, chatId)).toEqual([]);
  });

  test('records a delivery once there is room', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair();
    const messageId = sender.messages.sendText(chatId, 'hi');
    await network.waitUntil(() => getStatus(sender, messageId) === 'sent');
    sender.device.disk.isFull = true;
    await network.settleTraffic();

    sender.device.disk.isFull = false;
    await network.settleReconnection();

    expect(getStatus(sender, messageId)).toBe('delivered');
    expect(listMessageTexts(recipient, chatId)).toEqual(['hi']);
  });
});

import { createScriptedPair, ScriptedPeer } from '../helpers/scripted-peer';
import {
  createConnectedPair,
  createDeliveredMessage,
  listMessages,
  matchErrorCode,
} from '../helpers/test-network';

describe('replies', () => {
  test('shows the quote on the other phone', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage('Which gate?');

    const replyId = recipient.messages.sendText(chatId, 'B12', messageId);
    await network.settleTraffic();

    expect(sender.history.getMessage(replyId).replyTo).toMatchObject({
      id: messageId,
      senderName: 'Deniz',
      previewText: 'Which gate?',
    });
  });

  test('shows a quote of a deleted message as deleted', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
    const replyId = recipient.messages.sendText(chatId, 'reply', messageId);

    sender.messages.deleteForEveryone(messageId);
    await network.settleTraffic();

    expect(recipient.history.getMessage(replyId).replyTo).toMatchObject({ deleted: true, previewText: null });
  });

  test('does not quote a message of another chat', async () => {
    const { network, sender, messageId } = await createDeliveredMessage();
    const peer = new ScriptedPeer(network);
    const chatId = await peer.connectPhone(sender);
    const body = { kind: 'text', text: 'reply', replyToId: messageId };

    const replyId = await peer.sendEnvelope(sender, { chatId, type: 'msg', body });

    expect(sender.history.getMessage(replyId).replyTo).toBeNull();
  });
});

describe('edits', () => {
  test('shows an edit made out of range on both phones, in the original position', async () => {
    const { network, sender, recipient, chatId, messageId } = await createDeliveredMessage();
    await network.setInRange(recipient, false);
    sender.messages.sendText(chatId, 'later');

    sender.messages.editMessage(messageId, 'edited');
    await network.setInRange(recipient, true);

    for (const phone of network.phones) {
      expect(listMessages(phone, chatId)).toMatchObject([
        { text: 'edited', editedAt: expect.any(Number) },
        { text: 'later', editedAt: null },
      ]);
    }
  });

  test("refuses to edit someone else's message", async () => {
    const { recipient, messageId } = await createDeliveredMessage();

    expect(() => recipient.messages.editMessage(messageId, 'edited')).toThrow(matchErrorCode('invalidInput'));
  });

  test('refuses to edit a message that is not a text', async () => {
    const { sender, chatId } = await createConnectedPair();
    const messageId = sender.messages.sendPoll(chatId, {
      question: 'Where?',
      options: ['A', 'B'],
      multi: false,
    });

    expect(() => sender.messages.editMessage(messageId, 'edited')).toThrow(matchErrorCode('invalidInput'));
  });

  test('refuses an empty edit', async () => {
    const { sender, messageId } = await createDeliveredMessage();

    expect(() => sender.messages.editMessage(messageId, ' \n')).toThrow(matchErrorCode('invalidInput'));
  });

  test('ignores an edit from anyone but the author', async () => {
    const { phone, peer, chatId } = await createScriptedPair();
    const messageId = phone.messages.sendText(chatId, 'mine');

    await peer.sendEnvelope(phone, { chatId, type: 'edit', body: { messageId, text: 'forged' } });

    expect(phone.history.getMessage(messageId)).toMatchObject({ text: 'mine', editedAt: null });
  });

  test('ignores an edit of a deleted message', async () => {
    const { phone, peer, chatId } = await createScriptedPair();
    const messageId = await peer.sendEnvelope(phone, peer.createTextEnvelope(chatId, 'hi'));
    await peer.sendEnvelope(phone, { chatId, type: 'delete', body: { messageId } });

    await peer.sendEnvelope(phone, { chatId, type: 'edit', body: { messageId, text: 'back' } });

    expect(phone.history.getMessage(messageId)).toMatchObject({ text: null, deleted: true });
  });
});

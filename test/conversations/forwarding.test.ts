import {
  createDeliveredMessage,
  listMessages,
  listMessageTexts,
  matchErrorCode,
} from '../helpers/test-network';

/** The recipient of a message also has a chat with `third`. */
async function createForwardingChain() {
  const pair = await createDeliveredMessage('Gate B12');
  const third = await pair.network.addPhone('Jonas');
  const thirdChatId = await pair.network.connectPhones(pair.recipient, third);
  return { ...pair, third, thirdChatId };
}

test('sends a marked copy to each selected chat', async () => {
  const { network, sender, recipient, third, chatId, thirdChatId, messageId } = await createForwardingChain();

  await recipient.messages.forwardMessage(messageId, [chatId, thirdChatId]);
  await network.settleTraffic();

  const expected = { text: 'Gate B12', forwarded: true, senderName: 'Elif' };
  expect(listMessages(sender, chatId)).toMatchObject([{ forwarded: false }, expected]);
  expect(listMessages(third, thirdChatId)).toMatchObject([expected]);
});

test('keeps a queued copy when the original is deleted for everyone', async () => {
  const { network, sender, recipient, third, thirdChatId, messageId } = await createForwardingChain();
  await network.setInRange(third, false);
  await recipient.messages.forwardMessage(messageId, [thirdChatId]);

  sender.messages.deleteForEveryone(messageId);
  await network.settleTraffic();
  await network.setInRange(third, true);

  expect(listMessageTexts(third, thirdChatId)).toEqual(['Gate B12']);
});

test('copies the current text without the quote, the edit mark or the reactions', async () => {
  const { sender, chatId, messageId } = await createDeliveredMessage();
  const replyId = sender.messages.sendText(chatId, 'original', messageId);
  sender.messages.editMessage(replyId, 'edited');
  sender.messages.setReaction(replyId, '👍');

  const [copyId] = await sender.messages.forwardMessage(replyId, [chatId]);

  expect(sender.history.getMessage(copyId)).toMatchObject({
    text: 'edited',
    replyToId: null,
    editedAt: null,
    reactions: [],
  });
});

test('sends no copy when one selected chat is read-only', async () => {
  const { recipient, third, chatId, thirdChatId, messageId } = await createForwardingChain();
  recipient.contacts.setBlocked(third, true);

  const forwarding = recipient.messages.forwardMessage(messageId, [chatId, thirdChatId]);

  await expect(forwarding).rejects.toThrow(matchErrorCode('chatReadOnly'));
  expect(listMessages(recipient, chatId)).toHaveLength(1);
});

test('refuses to forward a deleted message', async () => {
  const { sender, chatId, messageId } = await createDeliveredMessage();
  sender.messages.deleteForEveryone(messageId);

  const forwarding = sender.messages.forwardMessage(messageId, [chatId]);

  await expect(forwarding).rejects.toThrow(matchErrorCode('messageUnavailable'));
});

import { ScriptedPeer } from '../helpers/scripted-peer';
import { dumpTables, listMessageTexts } from '../helpers/test-network';
import { createConnectedGroup } from './group-network';

test('does not relay a message between members who are apart', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  await network.setLinkInRange(elif, mert, false);

  elif.messages.sendText(chatId, 'no relay');
  await network.settleReconnection();
  expect(listMessageTexts(deniz, chatId)).toEqual(['no relay']);
  expect(JSON.stringify(dumpTables(mert))).not.toContain('no relay');

  await network.setLinkInRange(elif, mert, true);
  expect(listMessageTexts(mert, chatId)).toEqual(['no relay']);
});

test('shows a reaction, vote, reply and pin that arrived before their message, across a restart', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  await network.setLinkInRange(deniz, mert, false);
  const pollId = deniz.messages.sendPoll(chatId, { question: 'When?', options: ['9', '10'], multi: false });
  await network.settleTraffic();
  const optionIds = [elif.history.getMessage(pollId).poll.options[0].id];
  elif.messages.setReaction(pollId, '👍');
  elif.messages.setVote(pollId, optionIds);
  elif.messages.setPinned(pollId, true);
  const replyId = elif.messages.sendText(chatId, 'early', pollId);
  await network.settleTraffic();
  expect(mert.history.getMessage(replyId)).toMatchObject({ replyToId: pollId, replyTo: null });

  await network.setInRange(elif, false);
  await network.restartPhone(mert);
  await network.setLinkInRange(deniz, mert, true);

  expect(mert.history.getMessage(pollId)).toMatchObject({
    reactions: [{ emoji: '👍' }],
    poll: { votes: [{ optionIds }] },
  });
  expect(mert.history.getMessage(replyId)).toMatchObject({ replyTo: { previewText: 'When?' } });
  expect(mert.history.listPinnedMessages(chatId)).toMatchObject([{ id: pollId }]);
});

test('keeps a reaction that waits for its message when the chat is cleared', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  await network.setLinkInRange(deniz, mert, false);
  const messageId = deniz.messages.sendText(chatId, 'hi');
  await network.settleTraffic();
  elif.messages.setReaction(messageId, '👍');
  await network.settleTraffic();

  mert.chats.clearChat(chatId);
  await network.setLinkInRange(deniz, mert, true);

  expect(mert.history.getMessage(messageId)).toMatchObject({ reactions: [{ emoji: '👍' }] });
});

test('sends a new member neither the history nor edits and deletions of it', async () => {
  const { network, deniz, chatId } = await createConnectedGroup();
  const newMember = new ScriptedPeer(network, 'Jonas');
  await newMember.connectPhone(deniz);
  const editedId = deniz.messages.sendText(chatId, 'first');
  const deletedId = deniz.messages.sendText(chatId, 'second');

  deniz.groups.addMembers(chatId, [newMember.installId]);
  deniz.messages.editMessage(editedId, 'first, edited');
  deniz.messages.deleteForEveryone(deletedId);
  await network.settleTraffic();

  const groupEnvelopes = newMember.receivedEnvelopes.filter((envelope) => envelope.chatId === chatId);
  expect(groupEnvelopes).toMatchObject([{ type: 'group_update' }]);
});

test('queues messages to and from a blocked member until the block ends', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  elif.contacts.setBlocked(mert, true);

  elif.messages.sendText(chatId, 'from Elif');
  mert.messages.sendText(chatId, 'from Mert');
  await network.settleReconnection();
  expect(listMessageTexts(deniz, chatId)).toHaveLength(2);
  expect(elif.chats.listQueuedRecipientIds(chatId)).toEqual([mert.installId]);
  expect(mert.chats.listQueuedRecipientIds(chatId)).toEqual([elif.installId]);

  elif.contacts.setBlocked(mert, false);
  await network.settleReconnection();
  expect(listMessageTexts(elif, chatId)).toEqual(['from Elif', 'from Mert']);
  expect(listMessageTexts(mert, chatId)).toEqual(['from Mert', 'from Elif']);
});

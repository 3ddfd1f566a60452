import { getDatabase } from '../../dev/network/device-network';
import { sendTestFile } from '../helpers/attachments';
import { createConnectedPair } from '../helpers/test-network';

/** The chat list reads every chat; the other sources are parameters, subqueries or a single row. */
const BOUNDED_SCAN = /^SCAN (chats|identity|json_each|\(subquery-\d+\)|CONSTANT ROW)/;

test('no synchronous statement of a conversation scans a table that grows with it', async () => {
  const { network, sender, recipient, chatId } = await createConnectedPair();
  const database = getDatabase(sender);
  const spies = (['runSync', 'getAllSync', 'getFirstSync'] as const).map((name) =>
    jest.spyOn(database, name),
  );

  for (const phone of [recipient, sender]) {
    const { messages, history, chats } = phone;
    const messageId = messages.sendText(chatId, 'hi');
    const fileId = await sendTestFile(phone, chatId);
    messages.setVote(
      messages.sendPoll(chatId, { question: 'Where?', options: ['A', 'B'], multi: false }),
      [],
    );
    messages.editMessage(messageId, 'edited');
    messages.setReaction(messageId, '👍');
    messages.setPinned(messageId, true);
    await network.settleTraffic();
    for (const reader of network.phones) reader.messages.markRead(chatId);
    chats.listChats();
    chats.getChat(chatId);
    history.getMessagePage(chatId, { type: 'around', anchorMessageId: messageId });
    history.getFirstUnreadMessageId(chatId);
    history.listPinnedMessages(chatId);
    await phone.search.searchMessages('edited');
    messages.deleteForEveryone(messageId);
    messages.deleteForMe(fileId);
    await network.settleTraffic();
  }
  await network.setInRange(recipient, false);

  const statements = new Map(spies.flatMap((spy) => spy.mock.calls));
  const scans = [...statements].flatMap(([source, parameters]) =>
    database
      .getAllSync<{ detail: string }>(`EXPLAIN QUERY PLAN ${source}`, parameters)
      .filter(({ detail }) => detail.startsWith('SCAN') && !BOUNDED_SCAN.test(detail))
      .map(({ detail }) => ({ source, detail })),
  );
  expect(statements.size).toBeGreaterThan(40);
  expect(scans).toEqual([]);
});

import { createConnectedPair, createDeliveredMessage, matchErrorCode } from '../helpers/test-network';

describe('drafts', () => {
  test('survive a restart with their quote', async () => {
    const { network, sender, chatId, messageId } = await createDeliveredMessage();
    const draft = { text: ' unfinished\n', replyToId: messageId };
    sender.chats.saveDraft(chatId, draft);

    await network.restartPhone(sender);

    expect(sender.chats.getDraft(chatId)).toEqual(draft);
  });

  test('are autosaved without a change event', async () => {
    const { sender, chatId } = await createConnectedPair();
    const onDataChanged = jest.fn();
    sender.events.on('dataChanged', onDataChanged);

    sender.chats.autosaveDraft(chatId, { text: 'typing', replyToId: null });

    expect(sender.chats.getDraft(chatId).text).toBe('typing');
    expect(onDataChanged).not.toHaveBeenCalled();
  });

  test('are cleared by a send', async () => {
    const { sender, chatId, messageId } = await createDeliveredMessage();
    sender.chats.saveDraft(chatId, { text: 'hi', replyToId: messageId });

    sender.messages.sendText(chatId, 'hi', messageId);

    expect(sender.chats.getDraft(chatId)).toEqual({ text: '', replyToId: null });
  });

  test('are kept when the send is refused', async () => {
    const { sender, chatId } = await createConnectedPair();
    const text = 'x'.repeat(10_001);
    sender.chats.saveDraft(chatId, { text, replyToId: null });

    expect(() => sender.messages.sendText(chatId, text)).toThrow(matchErrorCode('textTooLong'));
    expect(sender.chats.getDraft(chatId).text).toBe(text);
  });

  test('are kept when a message is forwarded to the chat', async () => {
    const { sender, chatId, messageId } = await createDeliveredMessage();
    sender.chats.saveDraft(chatId, { text: 'unfinished', replyToId: null });

    await sender.messages.forwardMessage(messageId, [chatId]);

    expect(sender.chats.listChats()).toMatchObject([{ draftText: 'unfinished' }]);
  });
});

describe('the chat list', () => {
  test('counts unread and queued messages', async () => {
    const { network, recipient, chatId } = await createDeliveredMessage();
    await network.setInRange(recipient, false);

    for (const text of ['first', 'second']) recipient.messages.sendText(chatId, text);

    expect(recipient.chats.listChats()).toMatchObject([
      { unreadCount: 1, queuedCount: 2, lastMessage: { previewText: 'second' }, lastMessageStatus: 'queued' },
    ]);
  });

  test('puts the latest activity first, also after the clock moves back', async () => {
    const { network, sender, chatId } = await createConnectedPair();
    await network.connectPhones(sender, await network.addPhone('Jonas'));
    sender.device.clock.offsetMs = -60 * 60 * 1000;

    sender.messages.sendText(chatId, 'hi');

    expect(sender.chats.listChats().map(({ name }) => name)).toEqual(['Elif', 'Jonas']);
  });

  test('returns the newest chats up to the limit', async () => {
    const { network, sender } = await createConnectedPair();
    await network.connectPhones(sender, await network.addPhone('Jonas'));

    expect(sender.chats.listChats(1)).toMatchObject([{ name: 'Jonas' }]);
  });
});

describe('message pages', () => {
  /** Returns a chat with the messages a to j, and a function that reads four of them as one string. */
  async function createHistory() {
    const { sender, chatId } = await createConnectedPair();
    const messages = Object.fromEntries(
      [...'abcdefghij'].map((text) => [
        text,
        sender.history.getMessage(sender.messages.sendText(chatId, text)),
      ]),
    );
    function getPage(cursor) {
      const page = sender.history.getMessagePage(chatId, cursor, 4);
      return { ...page, messages: page.messages.map(({ text }) => text).join('') };
    }
    return { sender, messages, getPage };
  }

  test('start with the latest messages', async () => {
    const { getPage } = await createHistory();

    expect(getPage({ type: 'latest' })).toEqual({ messages: 'ghij', hasOlder: true, hasNewer: false });
  });

  test('surround an anchor', async () => {
    const { messages, getPage } = await createHistory();

    const page = getPage({ type: 'around', anchorMessageId: messages.e.id });

    expect(page).toEqual({ messages: 'cdef', hasOlder: true, hasNewer: true });
  });

  test.each([
    ['before', { messages: 'abcd', hasOlder: false, hasNewer: true }],
    ['after', { messages: 'fghi', hasOlder: true, hasNewer: true }],
  ])('continue %s a message', async (type, expectedPage) => {
    const { messages, getPage } = await createHistory();

    expect(getPage({ type, sequenceNumber: messages.e.sequenceNumber })).toEqual(expectedPage);
  });

  test('fall back to the latest messages when the anchor is deleted', async () => {
    const { sender, messages, getPage } = await createHistory();
    sender.messages.deleteForMe(messages.b.id);

    expect(getPage({ type: 'around', anchorMessageId: messages.b.id }).messages).toBe('ghij');
  });
});

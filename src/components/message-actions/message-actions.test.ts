import type { Chat } from '@/types/chat';
import type { Attachment, Message, MessageStatus, RecipientReceipt } from '@/types/message';

import { listCancelledRecipients, listMessageActions } from './message-actions';

function createState(
  message: Partial<Message> = {},
  chat: Partial<Chat> = {},
  status: MessageStatus = 'delivered',
) {
  return {
    chat: { blocked: false, membership: 'active', recipientIds: ['elif'], ...chat } as Chat,
    message: {
      kind: 'text',
      text: 'hi',
      isOwn: true,
      deleted: false,
      attachment: null,
      ...message,
    } as Message,
    receipts: [{ installId: 'elif', status } as RecipientReceipt],
  };
}

function createFile(attachment: Partial<Attachment> = {}): Partial<Message> {
  return {
    kind: 'file',
    text: null,
    attachment: { transfer: 'done', isFileMissing: false, ...attachment } as Attachment,
  };
}

test.each([
  ['an own text', createState(), 'reply edit forward pin copy info deleteForMe deleteForEveryone'],
  ['an incoming text', createState({ isOwn: false }), 'reply forward pin copy info deleteForMe'],
  ['an own file', createState(createFile()), 'reply forward pin info deleteForMe deleteForEveryone'],
  [
    'an incomplete incoming file',
    createState({ ...createFile({ transfer: 'sending' }), isOwn: false }),
    'reply pin info deleteForMe',
  ],
  [
    'a missing file',
    createState(createFile({ isFileMissing: true })),
    'reply pin info deleteForMe deleteForEveryone',
  ],
  ['a deleted message', createState({ deleted: true, text: null }), 'deleteForMe'],
  ['a text to a blocked person', createState({}, { blocked: true }), 'forward copy info deleteForMe'],
  [
    'a text in a group that the user left',
    createState({}, { membership: 'left' }),
    'forward copy info deleteForMe',
  ],
])('lists the actions for %s', (_description, state, expected) => {
  expect(listMessageActions(state, false).join(' ')).toBe(expected);
});

test('replaces pin with unpin for a pinned message', () => {
  expect(listMessageActions(createState(), true).filter((action) => action.endsWith('pin'))).toEqual([
    'unpin',
  ]);
});

test('offers retry for a failed message', () => {
  expect(listMessageActions(createState({}, {}, 'failed'), false)).toContain('retry');
});

test('omits retry when the failed recipient has left the group', () => {
  expect(listMessageActions(createState({}, { recipientIds: [] }, 'failed'), false)).not.toContain('retry');
});

test.each([
  ['a queued text', createState({}, {}, 'queued'), 1],
  ['a sent text', createState({}, {}, 'sent'), 0],
  ['a file in transfer', createState(createFile(), {}, 'sent'), 1],
  ['a delivered file', createState(createFile()), 0],
])('counts the deliveries that deleting %s cancels', (_description, state, expectedCount) => {
  expect(listCancelledRecipients(state)).toHaveLength(expectedCount);
});

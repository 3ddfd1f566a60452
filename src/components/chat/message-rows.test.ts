import type { Message } from '@/types/message';

import { buildMessageRows, type UnreadDivider } from './message-rows';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const NOON = new Date(2026, 5, 10, 12).getTime();

function buildRows(fields: Partial<Message>[], hasOlder = false, divider: UnreadDivider | null = null) {
  const messages = fields.map(
    (overrides, index) =>
      ({
        id: `message-${index}`,
        senderId: 'elif',
        kind: 'text',
        sentAt: NOON,
        receivedAt: NOON,
        ...overrides,
      }) as Message,
  );
  return buildMessageRows({ messages, hasOlder, hasNewer: false }, divider);
}

test('clusters messages that one sender sent within three minutes', () => {
  expect(buildRows([{}, { sentAt: NOON + 3 * MINUTE_MS }])).toMatchObject([
    { startsCluster: true, endsCluster: false },
    { startsCluster: false, endsCluster: true },
  ]);
});

test.each<[string, Partial<Message>]>([
  ['a longer interval', { sentAt: NOON + 3 * MINUTE_MS + 1 }],
  ['another sender', { senderId: 'mert' }],
  ['a system message', { kind: 'system' }],
  ['a day separator', { receivedAt: NOON + DAY_MS }],
])('%s ends a cluster', (_cause, fields) => {
  expect(buildRows([{}, fields])).toMatchObject([{ endsCluster: true }, { startsCluster: true }]);
});

test('the unread divider splits a cluster', () => {
  expect(buildRows([{}, {}], false, { messageId: 'message-1', unreadCount: 4 })).toMatchObject([
    { endsCluster: true, dividerUnreadCount: null },
    { startsCluster: true, dividerUnreadCount: 4 },
  ]);
});

test('the unread divider counts the messages that arrive below it', () => {
  const [firstRow] = buildRows([{}, {}, {}], false, { messageId: 'message-0', unreadCount: 1 });

  expect(firstRow?.dividerUnreadCount).toBe(3);
});

test('separates days by arrival time', () => {
  const rows = buildRows([{}, { sentAt: NOON - 30 * DAY_MS }, { receivedAt: NOON + DAY_MS }]);

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

test('omits the first message until the message before it is loaded', () => {
  expect(buildRows([{}, {}], true).map((row) => row.message.id)).toEqual(['message-1']);
});

import { createI18n } from '@/i18n/create-i18n';
import type { ChatListItem } from '@/types/chat';
import type { MessageSummary } from '@/types/message';

import { buildChatPreview, truncatePrefix } from './chat-preview';

const { t } = createI18n(['en']);

const PHOTO: MessageSummary = {
  id: 'message',
  chatId: 'chat',
  senderId: 'elif',
  senderName: 'Elif',
  isOwn: false,
  kind: 'photo',
  previewText: 'The ridge',
  deleted: false,
  systemEvent: null,
  sentAt: 0,
  receivedAt: 0,
};

const GROUP: ChatListItem = {
  id: 'chat',
  type: 'group',
  name: 'Lake camp',
  description: '',
  peerId: null,
  adminId: 'elif',
  recipientIds: ['elif'],
  membership: 'active',
  blocked: false,
  locked: false,
  unreadCount: 0,
  queuedCount: 0,
  lastActivityAt: 0,
  lastMessage: PHOTO,
  lastMessageStatus: null,
  hasFailedMessage: false,
  draftText: '',
};

function buildPreview(overrides: Partial<ChatListItem>, hidePreviews = false) {
  return buildChatPreview(t, { ...GROUP, ...overrides }, hidePreviews);
}

test('names the sender in a group', () => {
  expect(buildPreview({})).toEqual({ prefix: 'Elif', icon: 'image', text: 'The ridge', status: null });
});

test('names no sender in a direct chat', () => {
  expect(buildPreview({ type: 'direct' }).prefix).toBeUndefined();
});

test('names the actor of a system message once', () => {
  const lastMessage: MessageSummary = { ...PHOTO, kind: 'system', systemEvent: { type: 'left' } };

  expect(buildPreview({ lastMessage })).toEqual({ text: 'Elif left the group', status: null });
});

test('shows a draft as one line, in place of the last message and its tick', () => {
  expect(buildPreview({ draftText: 'See you\nthere', lastMessageStatus: 'read' })).toEqual({
    prefix: 'Draft',
    isDraft: true,
    text: 'See you there',
    status: null,
  });
});

test('ignores a draft of white space', () => {
  expect(buildPreview({ draftText: ' \n' }).text).toBe('The ridge');
});

test('reports a failure before a queue', () => {
  expect(buildPreview({ queuedCount: 3, hasFailedMessage: true }).statusText).toBe('Not sent');
});

test('reveals nothing of a locked chat', () => {
  expect(buildPreview({ locked: true, draftText: 'secret' })).toEqual({ text: 'Message', status: null });
});

test('reveals nothing when previews are hidden', () => {
  expect(buildPreview({ draftText: 'secret' }, true)).toEqual({ text: 'Message', status: null });
});

test.each([
  ['Elif', 'Elif'],
  ['👩‍👩‍👧 Elif Nur Karaosmanoğlu', '👩‍👩‍👧 Elif Nur Ka…'],
])('shortens the sender %s to %s', (prefix, expectedPrefix) => {
  expect(truncatePrefix(prefix)).toBe(expectedPrefix);
});

import type { MessageSummary } from '@/types/message';

import { createI18n } from './create-i18n';
import { describeMessage } from './describe-message';

const baseMessage: MessageSummary = {
  id: 'message',
  chatId: 'chat',
  senderId: 'sender',
  senderName: 'Elif',
  isOwn: false,
  kind: 'text',
  previewText: null,
  deleted: false,
  systemEvent: null,
  sentAt: 0,
  receivedAt: 0,
};

function getText(fields: Partial<MessageSummary>, language = 'en') {
  return describeMessage(createI18n([language]).t, { ...baseMessage, ...fields }).text;
}

function createMember(displayName: string, isSelf = false) {
  return { installId: displayName, displayName, isSelf };
}

test('joins the lines of a text', () => {
  expect(getText({ previewText: 'Row F\nby the flag' })).toBe('Row F by the flag');
});

test('names the kind of a message without text', () => {
  expect(getText({ kind: 'voice' })).toBe('Voice message');
});

test('does not name the kind of a deleted message', () => {
  expect(getText({ kind: 'photo', deleted: true })).toBe('Message deleted');
});

test.each([
  ['en', 'You added Jonas, Mert and Selin'],
  ['tr', 'Jonas, Mert ve Selin adlı kişileri ekledin'],
])('lists the members that the reader added, in %s', (language, expected) => {
  const members = ['Jonas', 'Mert', 'Selin'].map((name) => createMember(name));

  expect(getText({ isOwn: true, systemEvent: { type: 'added', members } }, language)).toBe(expected);
});

test('addresses a reader who was removed', () => {
  expect(getText({ systemEvent: { type: 'removed', members: [createMember('Deniz', true)] } })).toBe(
    'Elif removed you',
  );
});

test.each(['$t(common.you)', '{{groupName}}', '{{- senderName}}', '$& $1 $$', '<b>A & B</b>'])(
  'keeps the name %s as text',
  (name) => {
    expect(getText({ senderName: name, systemEvent: { type: 'renamed', name: `${name}!` } })).toBe(
      `${name} renamed the group to “${name}!”`,
    );
  },
);

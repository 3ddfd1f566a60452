import type { StackRoute } from '@/hooks/useRouteStack';

import { chooseAcceptanceResponse } from './acceptance-response';

const INVITE = {
  installId: 'peer',
  chatId: 'chat',
  direction: 'incoming',
  isGroupIntroduction: false,
} as const;

test.each<['incoming' | 'outgoing', StackRoute['name'], string]>([
  ['incoming', 'Chats', 'openChat'],
  ['incoming', 'Settings', 'openChat'],
  ['incoming', 'NewPoll', 'showNotice'],
  ['outgoing', 'Nearby', 'openChat'],
  ['outgoing', 'Chats', 'openChat'],
  ['outgoing', 'Settings', 'showNotice'],
  ['outgoing', 'NewGroup', 'none'],
  ['outgoing', 'AddMembers', 'none'],
])('an %s invite that is accepted on %s results in %s', (direction, name, expected) => {
  expect(chooseAcceptanceResponse({ ...INVITE, direction }, [{ name }])).toBe(expected);
});

test('does nothing for a group introduction', () => {
  expect(chooseAcceptanceResponse({ ...INVITE, isGroupIntroduction: true }, [{ name: 'Chats' }])).toBe(
    'none',
  );
});

test('does nothing when the chat is the current screen', () => {
  expect(chooseAcceptanceResponse(INVITE, [{ name: 'Chat', chatId: 'chat' }])).toBe('none');
});

test('does not return to the chat past a form that is lower in the stack', () => {
  const routes: StackRoute[] = [
    { name: 'Chat', chatId: 'otherChat' },
    { name: 'NewPoll', chatId: 'chat' },
    { name: 'Chat', chatId: 'chat' },
  ];

  expect(chooseAcceptanceResponse(INVITE, routes)).toBe('showNotice');
});

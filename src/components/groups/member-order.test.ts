import type { ChatMember } from '@/types/chat';

import { findSuccessor, sortMembers } from './member-order';

function createMember(displayName: string, overrides?: Partial<ChatMember>): ChatMember {
  return {
    installId: displayName,
    displayName,
    isSelf: false,
    role: 'member',
    blocked: false,
    lastSeenAt: null,
    ...overrides,
  };
}

test('sorts the user first, then the admin, then the others by name', () => {
  const members = [
    createMember('Selin', { role: 'admin' }),
    createMember('Elif'),
    createMember('Zeynep', { isSelf: true }),
    createMember('Çağla'),
  ];

  const names = sortMembers(members, 'tr').map((member) => member.displayName);

  expect(names).toEqual(['Zeynep', 'Selin', 'Çağla', 'Elif']);
});

describe('findSuccessor', () => {
  const ownAdmin = createMember('Deniz', { isSelf: true, role: 'admin' });

  test('returns the earliest other member', () => {
    expect(findSuccessor([ownAdmin, createMember('Mert'), createMember('Elif')])?.displayName).toBe('Mert');
  });

  test('returns null for the last member', () => {
    expect(findSuccessor([ownAdmin])).toBeNull();
  });

  test('returns null when the user is not the admin', () => {
    const members = [createMember('Elif', { role: 'admin' }), createMember('Deniz', { isSelf: true })];

    expect(findSuccessor(members)).toBeNull();
  });
});

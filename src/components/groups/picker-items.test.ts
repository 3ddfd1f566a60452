import type { NearbyPeer } from '@/services/connections/nearby-state';
import type { Contact } from '@/types/contact';

import { buildPickerItems } from './picker-items';

function createContact(displayName: string, overrides?: Partial<Contact>): Contact {
  const defaults = {
    known: true,
    blocked: false,
    autoReconnect: true,
    lastSeenAt: null,
    sharedGroupName: null,
  };
  return { installId: displayName, displayName, ...defaults, ...overrides };
}

function createPeers(...displayNames: string[]) {
  const peers = displayNames.map((displayName): NearbyPeer => ({
    installId: displayName,
    displayName,
    status: 'available',
    isKnown: false,
  }));
  return Object.fromEntries(peers.map((peer) => [peer.installId, peer]));
}

function listKeys(sources: Partial<Parameters<typeof buildPickerItems>[0]>) {
  const defaults = { contacts: [], peersById: {}, memberIds: [], invitedIds: [], query: '' };
  return buildPickerItems({ ...defaults, ...sources }).map((item) => item.key);
}

test('lists known people once, before the nearby strangers', () => {
  const contacts = [createContact('Elif'), createContact('Mert')];

  const keys = listKeys({ contacts, peersById: createPeers('Jonas', 'Mert') });

  expect(keys).toEqual(['known', 'Elif', 'Mert', 'new', 'Jonas']);
});

test('keeps the position of an invited person who has accepted', () => {
  const peersById = createPeers('Ada', 'Jonas', 'Omar');

  const keys = listKeys({ contacts: [createContact('Jonas')], peersById, invitedIds: ['Jonas'] });

  expect(keys).toEqual(['new', 'Ada', 'Jonas', 'Omar']);
});

test('omits a blocked contact', () => {
  expect(listKeys({ contacts: [createContact('Elif', { blocked: true })] })).toEqual([]);
});

test('omits an out-of-range contact who never accepted an invite', () => {
  expect(listKeys({ contacts: [createContact('Elif', { known: false })] })).toEqual([]);
});

test('omits current members, known or not', () => {
  const sources = { contacts: [createContact('Elif')], peersById: createPeers('Jonas') };

  expect(listKeys({ ...sources, memberIds: ['Elif', 'Jonas'] })).toEqual([]);
});

test('matches the query without case and diacritics', () => {
  const contacts = [createContact('Çağla Işık'), createContact('Elif')];

  expect(listKeys({ contacts, query: 'isik cag' })).toEqual(['known', 'Çağla Işık']);
});

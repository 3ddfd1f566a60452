import type { NearbyPeer } from '@/services/connections/nearby-state';
import type { Contact } from '@/types/contact';

import { buildNearbyItems } from './nearby-items';

function createPeer(installId: string, isKnown: boolean): NearbyPeer {
  return { installId, displayName: installId, status: 'available', isKnown };
}

function createContact(installId: string, overrides?: Partial<Contact>): Contact {
  return {
    installId,
    displayName: installId,
    known: true,
    blocked: false,
    autoReconnect: true,
    lastSeenAt: null,
    sharedGroupName: null,
    ...overrides,
  };
}

function listKeys(peers: NearbyPeer[], contacts: Contact[]) {
  const peersById = Object.fromEntries(peers.map((peer) => [peer.installId, peer]));
  return buildNearbyItems(peersById, contacts).map((item) => item.key);
}

test('lists each person once, in the section for their state', () => {
  const peers = [createPeer('elif', true), createPeer('jonas', false)];
  const contacts = [createContact('elif'), createContact('mert')];

  expect(listKeys(peers, contacts)).toEqual(['new', 'jonas', 'known', 'elif', 'help', 'outOfRange', 'mert']);
});

test('omits a blocked contact', () => {
  expect(listKeys([], [createContact('mert', { blocked: true })])).toEqual(['help']);
});

test('omits an absent group member who was never met', () => {
  expect(listKeys([], [createContact('mert', { known: false, sharedGroupName: 'Camp' })])).toEqual(['help']);
});

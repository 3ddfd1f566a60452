import { buildCardSection, type CardSectionItem } from '@/components/ui/card-section';
import type { NearbyPeer } from '@/services/connections/nearby-state';
import type { Contact, Person } from '@/types/contact';
import { getIdSuffixes } from '@/utils/id-suffix';
import { matchesSearchTerms, splitSearchTerms } from '@/utils/text';

type Section = 'new' | 'known' | 'outOfRange';

export interface ListedPerson extends Person {
  suffix: string | undefined;
  isKnown: boolean;
  lastSeenAt: number | null;
}

export type NearbyItem =
  CardSectionItem<Section, { key: string; person: ListedPerson }> | { type: 'help'; key: 'help' };

/** Peers keep their order of discovery, so that a newcomer does not move the rows above it. */
export function buildNearbyItems(
  peersById: Record<string, NearbyPeer>,
  contacts: Contact[],
  query = '',
): NearbyItem[] {
  const peers = Object.values(peersById);
  const absentContacts = contacts.filter(
    (contact) => contact.known && !contact.blocked && !(contact.installId in peersById),
  );
  const suffixes = getIdSuffixes([...peers, ...absentContacts]);
  const terms = splitSearchTerms(query);

  function buildSection(section: Section, people: (NearbyPeer | Contact)[]): NearbyItem[] {
    const matchingPeople = people.filter((person) => matchesSearchTerms(person.displayName, terms));
    const rows = matchingPeople.map((person) => ({
      key: person.installId,
      person: {
        installId: person.installId,
        displayName: person.displayName,
        suffix: suffixes.get(person.installId),
        isKnown: section !== 'new',
        lastSeenAt: 'lastSeenAt' in person ? person.lastSeenAt : null,
      },
    }));
    return buildCardSection(section, rows);
  }

  const newPeers = peers.filter((peer) => !peer.isKnown);
  const knownPeers = peers.filter((peer) => peer.isKnown);
  return [
    ...buildSection('new', newPeers),
    ...buildSection('known', knownPeers),
    { type: 'help', key: 'help' },
    ...buildSection('outOfRange', absentContacts),
  ];
}

import { buildCardSection, type CardSectionItem } from '@/components/ui/card-section';
import type { NearbyPeer } from '@/services/connections/nearby-state';
import type { Contact } from '@/types/contact';
import { getIdSuffixes } from '@/utils/id-suffix';
import { matchesSearchTerms, splitSearchTerms } from '@/utils/text';

type Section = 'known' | 'new';

/** A contact can be selected. A peer must accept an invite first. */
type Candidate = Contact | NearbyPeer;

export type PickerItem = CardSectionItem<Section, { key: string; person: Candidate; suffix?: string }>;

interface PickerSources {
  contacts: Contact[];
  peersById: Record<string, NearbyPeer>;
  /** The people who are already in the group. */
  memberIds: string[];
  /** They keep their position among the new people after they accept. */
  invitedIds: string[];
  query: string;
}

/** New people are listed last, so that their arrivals and departures do not move the other rows. */
export function buildPickerItems({
  contacts,
  peersById,
  memberIds,
  invitedIds,
  query,
}: PickerSources): PickerItem[] {
  const peers = Object.values(peersById);
  const knownContacts = contacts.filter(isSelectable);
  const knownContactsById = new Map(knownContacts.map((contact) => [contact.installId, contact]));
  const suffixes = getIdSuffixes([...peers, ...contacts]);
  const terms = splitSearchTerms(query);

  function isListed({ installId, displayName }: Candidate): boolean {
    return !memberIds.includes(installId) && matchesSearchTerms(displayName, terms);
  }

  function buildSection(section: Section, candidates: Candidate[]): PickerItem[] {
    const rows = candidates
      .filter(isListed)
      .map((person) => ({ key: person.installId, person, suffix: suffixes.get(person.installId) }));
    return buildCardSection(section, rows);
  }

  const newPeople = peers
    .filter(({ installId }) => !knownContactsById.has(installId) || invitedIds.includes(installId))
    .map((peer) => knownContactsById.get(peer.installId) ?? peer);
  const knownPeople = knownContacts.filter((contact) => !newPeople.includes(contact));
  return [...buildSection('known', knownPeople), ...buildSection('new', newPeople)];
}

export function isSelectable(contact: Contact): boolean {
  return contact.known && !contact.blocked;
}

import { useShallow } from 'zustand/react/shallow';

import { useContacts } from '@/hooks/useContacts';
import { useNearby } from '@/hooks/useNearby';
import type { NearbyPeer } from '@/services/connections/nearby-state';
import type { Contact } from '@/types/contact';

import { isSelectable } from './picker-items';

export interface ChosenPeople {
  /** The people who can be added now. */
  selectedContacts: Contact[];
  /** Each moves to `selectedContacts` on accepting the invite. */
  pendingPeers: NearbyPeer[];
}

/** Omits anyone in `chosenIds` whose invite has failed, or who has been blocked since. */
export function useChosenPeople(chosenIds: string[]): ChosenPeople {
  const selectedContacts = useContacts().filter(
    (contact) => isSelectable(contact) && chosenIds.includes(contact.installId),
  );
  const pendingPeers = useNearby(
    useShallow(({ peers }) =>
      chosenIds
        .flatMap((installId) => peers[installId] ?? [])
        .filter((peer) => !peer.isKnown && peer.status === 'inviting'),
    ),
  );
  return { selectedContacts, pendingPeers };
}

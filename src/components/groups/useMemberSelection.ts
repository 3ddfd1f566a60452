import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/hooks/useAdapters';
import { useNotices } from '@/hooks/useNotices';
import { useServiceEvent } from '@/hooks/useServiceEvent';
import { useServices } from '@/hooks/useServices';
import { MAX_GROUP_MEMBERS } from '@/protocol/limits';

import { type ChosenPeople, useChosenPeople } from './useChosenPeople';

export interface MemberSelection extends ChosenPeople {
  /** The members other than the user. */
  memberIds: string[];
  /** The number of people that the group can still take. */
  capacity: number;
  invitedIds: string[];
  toggleContact: (installId: string) => void;
  invitePeer: (installId: string) => void;
}

/** Holds the choice of people to add to a group that has the user and `memberIds`. */
export function useMemberSelection(memberIds: string[]): MemberSelection {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { connections, contacts } = useServices();
  const { showNotice } = useNotices();
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [invitedIds, setInvitedIds] = useState<string[]>([]);
  const { selectedContacts, pendingPeers } = useChosenPeople(chosenIds);
  const capacity = MAX_GROUP_MEMBERS - 1 - memberIds.length;
  // A pending invite counts, so that its acceptance cannot exceed the limit.
  const isFull = selectedContacts.length + pendingPeers.length >= capacity;

  // Someone who did not accept must not become selected by connecting later for another reason.
  useServiceEvent('nearbyChanged', ({ peers }) => {
    const failedIds = invitedIds.filter(
      (installId) => peers[installId]?.status !== 'inviting' && !contacts.getContact(installId)?.known,
    );
    if (failedIds.length === 0) return;
    setInvitedIds((ids) => ids.filter((id) => !failedIds.includes(id)));
    setChosenIds((ids) => ids.filter((id) => !failedIds.includes(id)));
  });

  function showLimitNotice(): void {
    showNotice({ tone: 'warning', icon: 'people', title: t('errors.groupFull') });
  }

  function toggleContact(installId: string): void {
    if (chosenIds.includes(installId)) setChosenIds((ids) => ids.filter((id) => id !== installId));
    else if (isFull) showLimitNotice();
    else setChosenIds((ids) => [...ids, installId]);
  }

  function invitePeer(installId: string): void {
    if (isFull) {
      showLimitNotice();
      return;
    }
    system.playHaptic('light');
    connections.invitePeer(installId);
    setInvitedIds((ids) => [...ids, installId]);
    setChosenIds((ids) => [...ids, installId]);
  }

  return { memberIds, capacity, selectedContacts, pendingPeers, invitedIds, toggleContact, invitePeer };
}

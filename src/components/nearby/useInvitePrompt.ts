import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useIsContentVisible } from '@/hooks/useIsContentVisible';
import { useIsSustained } from '@/hooks/useIsSustained';
import { useNearby } from '@/hooks/useNearby';
import { useServiceEvent } from '@/hooks/useServiceEvent';
import type { IncomingInvite } from '@/services/connections/nearby-state';

/** A tap within this time was meant for whatever was on screen before the invite. */
const ANSWER_DELAY_MS = 600;
const ENDED_DURATION_MS = 4_000;

export interface InvitePrompt {
  invite: IncomingInvite;
  /** `ended` means expired or withdrawn. Only an `answerable` invite may be accepted, declined or blocked. */
  phase: 'appearing' | 'answerable' | 'ended';
  waitingCount: number;
  /** Shows the oldest invite that is still open, or nothing. */
  showNext: () => void;
}

/** Presents the invites one at a time. One that ends stays for a moment, so the next never replaces it mid-tap. */
export function useInvitePrompt(): InvitePrompt | null {
  const { system } = useAdapters();
  const isContentVisible = useIsContentVisible();
  const invites = useNearby((state) => state.invites);
  const [selectedInvite, setSelectedInvite] = useState<IncomingInvite | null>(null);
  const [answerableInviteId, setAnswerableInviteId] = useState<string | null>(null);

  // A new invite from the same person continues the prompt.
  const openInvite = invites.find((invite) => invite.installId === selectedInvite?.installId);
  const visibleInviteId = isContentVisible ? openInvite?.inviteId : undefined;
  const isEndedTimeOver = useIsSustained(selectedInvite !== null && !openInvite, ENDED_DURATION_MS);

  if (selectedInvite === null && invites[0]) setSelectedInvite(invites[0]);
  if (isEndedTimeOver) setSelectedInvite(null);

  useServiceEvent('inviteAccepted', ({ installId }) => {
    if (installId === selectedInvite?.installId) setSelectedInvite(null);
  });

  useEffect(() => {
    if (visibleInviteId === undefined) return;
    system.playHaptic('medium');
    const timeout = setTimeout(() => setAnswerableInviteId(visibleInviteId), ANSWER_DELAY_MS);
    return () => {
      clearTimeout(timeout);
      setAnswerableInviteId(null);
    };
  }, [system, visibleInviteId]);

  if (selectedInvite === null || !isContentVisible) return null;
  const openPhase = visibleInviteId === answerableInviteId ? 'answerable' : 'appearing';
  return {
    invite: openInvite ?? selectedInvite,
    phase: openInvite ? openPhase : 'ended',
    waitingCount: invites.filter((invite) => invite !== openInvite).length,
    showNext: () => setSelectedInvite(null),
  };
}

import { memo, type ReactElement } from 'react';

import { PersonRow } from '@/components/ui/PersonRow';
import { useAdapters } from '@/hooks/useAdapters';
import { usePeerStatus, usePresenceText } from '@/hooks/usePresence';
import { useServices } from '@/hooks/useServices';

import { InviteRow } from './InviteRow';
import type { ListedPerson } from './nearby-items';

interface NearbyPersonRowProps extends ListedPerson {
  onOpenChat: (installId: string) => void;
}

/** A press sends an invite when the connection needs one, and otherwise opens the chat. */
export const NearbyPersonRow = memo(function NearbyPersonRow({
  installId,
  displayName,
  suffix,
  isKnown,
  lastSeenAt,
  onOpenChat,
}: NearbyPersonRowProps): ReactElement {
  const { system } = useAdapters();
  const { connections } = useServices();
  const status = usePeerStatus(installId);
  const presenceText = usePresenceText(installId, lastSeenAt);

  function sendInvite(): void {
    system.playHaptic('light');
    connections.invitePeer(installId);
  }

  if (status === 'outOfRange' || status === 'connected' || (isKnown && status === 'connecting')) {
    return (
      <PersonRow
        id={installId}
        name={displayName}
        suffix={suffix}
        isInRange={status !== 'outOfRange'}
        subtitle={presenceText}
        onPress={() => onOpenChat(installId)}
      />
    );
  }

  return (
    <InviteRow peer={{ installId, displayName, isKnown, status }} suffix={suffix} onInvite={sendInvite} />
  );
});

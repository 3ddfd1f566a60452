import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { ParticipantRow } from '@/components/ui/ParticipantRow';
import { usePresenceText } from '@/hooks/usePresence';
import { useIdSuffix } from '@/hooks/useSameNameSuffix';
import type { ChatMember } from '@/types/chat';
import { joinLabel } from '@/utils/join-label';

interface MemberRowProps {
  member: ChatMember;
  onSelect?: (installId: string) => void;
}

/** Subscribes to its own member's presence, so that a connection renders one row and not the list. */
export const MemberRow = memo(function MemberRow({ member, onSelect }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { installId, displayName, isSelf, blocked, role } = member;
  const suffix = useIdSuffix(installId);
  const presenceText = usePresenceText(installId, member.lastSeenAt);
  const statusText = blocked ? t('settings.blocked.status') : presenceText;
  const roleText = role === 'admin' ? t('groups.admin') : null;

  return (
    <ParticipantRow
      person={member}
      subtitle={isSelf ? displayName : statusText}
      subtitleColor={blocked ? 'error' : undefined}
      trailing={roleText !== null && <Badge text={roleText} />}
      label={joinLabel(displayName, suffix, roleText, statusText)}
      onPress={onSelect && (() => onSelect(installId))}
    />
  );
});

import type { TFunction } from 'i18next';

import type { NearbyState, PeerStatus } from '@/services/connections/nearby-state';
import type { ColorName } from '@/theme/themes';
import type { Chat } from '@/types/chat';

const CONNECTABLE_STATUSES: (PeerStatus | undefined)[] = [
  'available',
  'declined',
  'noAnswer',
  'connectionFailed',
];

interface StatusLine {
  text: string;
  color: ColorName;
}

interface ChatStatus extends StatusLine {
  /** True when a recipient is in range, with no connection and no attempt in progress. */
  canConnect: boolean;
}

function describeDirectStatus(t: TFunction, status: PeerStatus | undefined): StatusLine {
  switch (status) {
    case undefined:
      return { text: t('chat.header.outOfRange'), color: 'warning' };
    case 'connected':
      return { text: t('common.presence.connected'), color: 'primary' };
    case 'connecting':
    case 'inviting':
      return { text: t('common.presence.connecting'), color: 'textMuted' };
    case 'available':
      return { text: t('common.presence.inRange'), color: 'textMuted' };
    default:
      return { text: t(`nearby.status.${status}`), color: 'warning' };
  }
}

function describeGroupStatus(t: TFunction, statuses: (PeerStatus | undefined)[]): StatusLine {
  if (statuses.length === 0) return { text: t('chat.header.onlyMember'), color: 'textMuted' };
  if (statuses.every((status) => status === undefined)) return describeDirectStatus(t, undefined);
  const connectedCount = statuses.filter((status) => status === 'connected').length;
  return {
    text: t('chat.header.connectedCount', { connectedCount, count: statuses.length }),
    color: connectedCount > 0 ? 'primary' : 'warning',
  };
}

/** Returns the line under the name in the chat header. */
export function describeChatStatus(t: TFunction, chat: Chat, peers: NearbyState['peers']): ChatStatus {
  if (chat.blocked) return { text: t('settings.blocked.status'), color: 'error', canConnect: false };
  if (chat.membership !== 'active') {
    return { text: t('chat.header.notMember'), color: 'textMuted', canConnect: false };
  }
  const statuses = chat.recipientIds.map((installId) => peers[installId]?.status);
  return {
    ...(chat.type === 'group' ? describeGroupStatus(t, statuses) : describeDirectStatus(t, statuses[0])),
    canConnect: statuses.some((status) => CONNECTABLE_STATUSES.includes(status)),
  };
}

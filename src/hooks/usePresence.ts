import { useTranslation } from 'react-i18next';

import type { PeerStatus } from '@/services/connections/nearby-state';

import { useFormatters } from './useFormatters';
import { useNearby } from './useNearby';

export function usePeerStatus(installId: string): PeerStatus | 'outOfRange' {
  return useNearby(({ peers }) => peers[installId]?.status ?? 'outOfRange');
}

/** The state of the green dot: true when at least one of `installIds` is discovered or connected. */
export function useIsInRange(installIds: string[]): boolean {
  return useNearby(({ peers }) => installIds.some((installId) => installId in peers));
}

export function useConnectedCount(installIds: string[]): number {
  return useNearby(
    ({ peers }) => installIds.filter((installId) => peers[installId]?.status === 'connected').length,
  );
}

/** Returns the subtitle of a person's row, such as "Connected" or "Last nearby at 17:44". */
export function usePresenceText(installId: string, lastSeenAt: number | null): string {
  const { t } = useTranslation();
  const { formatDate, formatTime, isToday } = useFormatters();
  const status = usePeerStatus(installId);

  if (status === 'connected') return t('common.presence.connected');
  if (status === 'connecting' || status === 'inviting') return t('common.presence.connecting');
  if (status !== 'outOfRange') return t('common.presence.inRange');
  if (lastSeenAt === null) return t('common.presence.outOfRange');
  return isToday(lastSeenAt)
    ? t('common.presence.lastNearbyAt', { time: formatTime(lastSeenAt) })
    : t('common.presence.lastNearbyOn', { date: formatDate(lastSeenAt) });
}

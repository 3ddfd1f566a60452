import { isSameDay } from 'date-fns/isSameDay';

import { useFormatters } from '@/hooks/useFormatters';
import type { MessageSummary } from '@/types/message';

/** Returns the time of sending, with its day when the message arrived on another day. */
export function useMessageTime({ sentAt, receivedAt }: MessageSummary): string {
  const { formatDateTime, formatTime } = useFormatters();
  return isSameDay(sentAt, receivedAt) ? formatTime(sentAt) : formatDateTime(sentAt);
}

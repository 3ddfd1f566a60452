import { isSameDay } from 'date-fns/isSameDay';

import type { MessagePage } from '@/services/messages/history-service';
import type { Message } from '@/types/message';

const MAX_CLUSTER_INTERVAL_MS = 3 * 60_000;

export interface UnreadDivider {
  /** The divider precedes this message. */
  messageId: string;
  unreadCount: number;
}

export interface MessageRowData {
  message: Message;
  startsDay: boolean;
  startsCluster: boolean;
  endsCluster: boolean;
  /** Null unless the unread divider precedes this message. */
  dividerUnreadCount: number | null;
}

/** Day separators follow arrival time, as the order of messages does. */
function arrivedOnSameDay(earlier: Message | undefined, later: Message): boolean {
  return earlier !== undefined && isSameDay(earlier.receivedAt, later.receivedAt);
}

/** Includes the messages that arrived after the divider was placed, as far as they are loaded. */
function countUnread(divider: UnreadDivider, messagesBelow: Message[]): number {
  const incomingMessages = messagesBelow.filter(({ isOwn, kind }) => !isOwn && kind !== 'system');
  return Math.max(divider.unreadCount, incomingMessages.length);
}

export function buildMessageRows(
  { messages, hasOlder }: MessagePage,
  divider: UnreadDivider | null,
): MessageRowData[] {
  function areClustered(earlier: Message | undefined, later: Message | undefined): boolean {
    if (!earlier || !later || earlier.kind === 'system' || later.kind === 'system') return false;
    return (
      earlier.senderId === later.senderId &&
      later.id !== divider?.messageId &&
      Math.abs(later.sentAt - earlier.sentAt) <= MAX_CLUSTER_INTERVAL_MS &&
      arrivedOnSameDay(earlier, later)
    );
  }

  const rows = messages.map((message, index) => ({
    message,
    startsDay: !arrivedOnSameDay(messages[index - 1], message),
    startsCluster: !areClustered(messages[index - 1], message),
    endsCluster: !areClustered(message, messages[index + 1]),
    dividerUnreadCount:
      message.id === divider?.messageId ? countUnread(divider, messages.slice(index)) : null,
  }));
  // A row's height depends on the previous message, so the first row would move the content when a page loads.
  return hasOlder ? rows.slice(1) : rows;
}

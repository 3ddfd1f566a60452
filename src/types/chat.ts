import type { MessageStatus, MessageSummary, Participant } from './message';

export type MembershipState = 'active' | 'left' | 'removed';

export interface Chat {
  id: string;
  type: 'direct' | 'group';
  /** The group name, or the display name of the other person. */
  name: string;
  description: string;
  /** The other person of a direct chat. */
  peerId: string | null;
  adminId: string | null;
  /** The other person, or the other active members. */
  recipientIds: string[];
  /** Always `active` in a direct chat. */
  membership: MembershipState;
  blocked: boolean;
  locked: boolean;
  unreadCount: number;
  /** Own messages that are queued for at least one recipient. */
  queuedCount: number;
}

export interface ChatListItem extends Chat {
  lastActivityAt: number;
  lastMessage: MessageSummary | null;
  lastMessageStatus: MessageStatus | null;
  hasFailedMessage: boolean;
  draftText: string;
}

export interface Draft {
  text: string;
  replyToId: string | null;
}

export interface ChatMember extends Participant {
  role: 'admin' | 'member';
  blocked: boolean;
  lastSeenAt: number | null;
}

import type { AttachmentMetadata, MessageContent, PollDefinition } from '@/protocol/body-schemas';

import type { Person } from './contact';

export type MessageKind = MessageContent['kind'] | 'system';
export type MessageStatus = 'queued' | 'sent' | 'delivered' | 'read' | 'failed';

export interface Participant extends Person {
  isSelf: boolean;
}

/** The sender of the system message is the actor; for `adminChanged`, the new admin. */
export type SystemEvent =
  | { type: 'created' | 'left' | 'descriptionChanged' | 'adminChanged' }
  | { type: 'added' | 'removed'; members: Participant[] }
  | { type: 'renamed'; name: string };

/** The fields that a quote, a pin, a notice or a row of the chat list shows. */
export interface MessageSummary {
  id: string;
  chatId: string;
  senderId: string;
  senderName: string;
  isOwn: boolean;
  kind: MessageKind;
  /** The start of the text, caption, poll question or file name. */
  previewText: string | null;
  deleted: boolean;
  systemEvent: SystemEvent | null;
  /** The sender's time, capped at `receivedAt`. */
  sentAt: number;
  /** Local arrival time; for an own message, its creation time. */
  receivedAt: number;
}

export type TransferState = 'pending' | 'sending' | 'done' | 'failed';
/** `aborted` means that the sender no longer offers the remaining bytes. */
export type TransferFailure = 'storageFull' | 'invalidData' | 'aborted';

export interface Attachment extends AttachmentMetadata {
  uri: string;
  /** `sending` means partly transferred. The transfer events say whether bytes are moving now. */
  transfer: TransferState;
  /** Why an incoming transfer failed. */
  failure: TransferFailure | null;
  /** For an own message, the bytes that the slowest recipient has stored. */
  transferredBytes: number;
  isFileMissing: boolean;
}

export interface Vote {
  voter: Participant;
  optionIds: string[];
}

export interface Poll extends PollDefinition {
  votes: Vote[];
}

export interface Reaction {
  user: Participant;
  emoji: string;
}

export interface Message extends MessageSummary {
  /** Local arrival order. */
  sequenceNumber: number;
  text: string | null;
  replyToId: string | null;
  /** Null with a non-null `replyToId` when the original is not on this device. */
  replyTo: MessageSummary | null;
  forwarded: boolean;
  editedAt: number | null;
  unread: boolean;
  /** Null for incoming and system messages. A deleted message is `queued` until every deletion is delivered, then null. */
  status: MessageStatus | null;
  attachment: Attachment | null;
  poll: Poll | null;
  reactions: Reaction[];
}

export interface RecipientReceipt extends Person {
  status: MessageStatus;
  deliveredAt: number | null;
  readAt: number | null;
  lastSeenAt: number | null;
  /** False after the recipient left the group or was removed. */
  counted: boolean;
}

export interface MessageSearchResult extends MessageSummary {
  /** The whole searchable text: text or caption, file name, poll question and options. */
  text: string;
}

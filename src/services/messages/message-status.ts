import type { RecipientState } from '@/database/message-queries';
import type { MessageStatus, MessageSummary } from '@/types/message';

export function computeMessageStatus(recipients: RecipientState[]): MessageStatus {
  // A group with one member has nobody to wait for.
  if (recipients.length === 0) return 'sent';

  const statuses = recipients.filter((recipient) => recipient.counted).map((recipient) => recipient.status);
  if (statuses.length === 0) {
    // Every recipient has left the group.
    return recipients.every((recipient) => recipient.status === 'failed') ? 'failed' : 'delivered';
  }
  if (statuses.includes('failed')) return 'failed';
  if (statuses.every((status) => status === 'read')) return 'read';
  if (statuses.every((status) => status === 'read' || status === 'delivered')) return 'delivered';
  return statuses.every((status) => status === 'queued') ? 'queued' : 'sent';
}

/** A user who sends no read receipts sees none. */
export function maskReadStatus(status: MessageStatus, readReceipts: boolean): MessageStatus {
  return status === 'read' && !readReceipts ? 'delivered' : status;
}

/** Returns null for a message that shows no status. */
export function getVisibleStatus(
  message: MessageSummary,
  recipients: RecipientState[],
  readReceipts: boolean,
): MessageStatus | null {
  if (!message.isOwn || message.deleted || message.kind === 'system') return null;
  return maskReadStatus(computeMessageStatus(recipients), readReceipts);
}

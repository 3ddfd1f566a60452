import { getAttachment } from '@/database/attachment-repository';
import { getGroupAccess, type GroupAccess } from '@/database/group-repository';
import type { Database } from '@/platform/interfaces';
import type { ChatEnvelope } from '@/protocol/envelope';
import { isGroupId, isIdOfSender } from '@/protocol/ids';

/** `defer` means that a snapshot which has not arrived yet may authorize the envelope. */
export type Authorization = 'apply' | 'defer' | 'reject';

/** Whether `envelope` is a snapshot or a leave. */
export function isGroupChange(envelope: ChatEnvelope): boolean {
  return envelope.type === 'group_update' || (envelope.type === 'msg' && envelope.body.kind === 'system');
}

/** A null `group` is unknown on this device. */
export function authorizeGroupEnvelope(group: GroupAccess | null, envelope: ChatEnvelope): Authorization {
  if (envelope.groupRevision === undefined) return 'reject';
  // A read receipt changes only the receipts of its own sender.
  if (envelope.type === 'receipt') return 'apply';

  if (envelope.type === 'group_update') {
    if (group && envelope.body.revision <= group.revision) return 'reject';
    // A device outside the group cannot know the current admin. Every connected peer is a known contact.
    return group?.membership !== 'active' || group.adminId === envelope.from ? 'apply' : 'defer';
  }

  if (group?.membership === 'active' && group.isSenderMember) return 'apply';
  return !group || envelope.groupRevision > group.revision ? 'defer' : 'reject';
}

function isTransferCancellation(database: Database, envelope: ChatEnvelope): boolean {
  return envelope.type === 'delete' && getAttachment(database, envelope.body.messageId)?.complete === false;
}

/** `directChatId` is the id of the direct chat between this device and the sender. */
export function authorizeEnvelope(
  database: Database,
  envelope: ChatEnvelope,
  directChatId: string,
): Authorization {
  const isAuthorOnly = envelope.type === 'edit' || envelope.type === 'delete';
  if (isAuthorOnly && !isIdOfSender(envelope.body.messageId, envelope.from)) return 'reject';
  if (isGroupId(envelope.chatId)) {
    // A former member can still cancel a transfer, or the partial file would wait for its bytes forever.
    if (isTransferCancellation(database, envelope)) return 'apply';
    return authorizeGroupEnvelope(getGroupAccess(database, envelope.chatId, envelope.from), envelope);
  }

  return envelope.chatId === directChatId && !isGroupChange(envelope) ? 'apply' : 'reject';
}

import { getGroupAccess } from '@/database/group-repository';
import type { Database } from '@/platform/interfaces';
import type { ChatEnvelope } from '@/protocol/envelope';
import { isGroupId, isIdOfSender } from '@/protocol/ids';

/** `defer` means that a snapshot which has not arrived yet may authorize the envelope. */
type Authorization = 'apply' | 'defer' | 'reject';

export function authorizeGroupEnvelope(database: Database, envelope: ChatEnvelope): Authorization {
  if (envelope.groupRevision === undefined) return 'reject';
  // A read receipt changes only the receipts of its own sender.
  if (envelope.type === 'receipt') return 'apply';

  const group = getGroupAccess(database, envelope.chatId, envelope.from);
  if (envelope.type === 'group_update') {
    if (group && envelope.body.revision <= group.revision) return 'reject';
    // A device outside the group cannot know the current admin. Every connected peer is a known contact.
    return group?.membership !== 'active' || group.adminId === envelope.from ? 'apply' : 'defer';
  }

  if (group?.membership === 'active' && group.isSenderMember) return 'apply';
  return !group || envelope.groupRevision > group.revision ? 'defer' : 'reject';
}

/** `directChatId` is the id of the direct chat between this device and the sender. */
export function authorizeEnvelope(
  database: Database,
  envelope: ChatEnvelope,
  directChatId: string,
): Authorization {
  const isAuthorOnly = envelope.type === 'edit' || envelope.type === 'delete';
  if (isAuthorOnly && !isIdOfSender(envelope.body.messageId, envelope.from)) return 'reject';
  if (isGroupId(envelope.chatId)) return authorizeGroupEnvelope(database, envelope);

  const isGroupOnly =
    envelope.type === 'group_update' || (envelope.type === 'msg' && envelope.body.kind === 'system');
  return envelope.chatId === directChatId && !isGroupOnly ? 'apply' : 'reject';
}

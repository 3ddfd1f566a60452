import { hideChat } from '@/database/chat-repository';
import { getContact } from '@/database/contact-repository';
import { getIdentity } from '@/database/identity-repository';
import { type GroupSnapshot, groupSnapshotSchema, type SnapshotMember } from '@/protocol/body-schemas';
import { createGroupId } from '@/protocol/ids';
import { MAX_GROUP_MEMBERS } from '@/protocol/limits';
import { AppError } from '@/utils/app-error';

import { commitChanges } from '../commit-changes';
import { processDeferredEnvelopes } from '../delivery/process-envelope';
import { clearChatMessages } from '../messages/delete-message';
import { parseInput } from '../parse-input';
import type { ServiceContext } from '../service-context';
import { announceLeave, findMember, getNextRevision, publishSnapshot, requireGroup } from './group-state';

type GroupDetails = Pick<GroupSnapshot, 'name' | 'description'>;

export class GroupService {
  constructor(private readonly context: ServiceContext) {}

  /** `memberIds` are known contacts and exclude this device. Returns the chat id. */
  createGroup(details: GroupDetails, memberIds: string[]): string {
    const { adapters, database } = this.context;
    const identity = getIdentity(database);
    if (!identity) throw new AppError('invalidInput', 'createGroup requires an identity');

    const chatId = createGroupId(adapters.random);
    const revision = getNextRevision(0, adapters.clock.getTime());
    // The creator's joinedAt is the lowest, which makes the creator the admin.
    const snapshot = { ...details, revision, members: [{ ...identity, joinedAt: revision - 1 }] };
    this.commitSnapshot(chatId, this.appendMembers(snapshot, memberIds));
    return chatId;
  }

  updateDetails(chatId: string, details: GroupDetails): void {
    this.commitSnapshot(chatId, { ...this.createNextSnapshot(chatId), ...details });
  }

  addMembers(chatId: string, memberIds: string[]): void {
    this.commitSnapshot(chatId, this.appendMembers(this.createNextSnapshot(chatId), memberIds));
  }

  removeMember(chatId: string, memberId: string): void {
    if (memberId === this.context.installId) {
      throw new AppError('invalidInput', `memberId ${memberId} is this device, which must use leaveGroup`);
    }
    const snapshot = this.createNextSnapshot(chatId);
    const members = snapshot.members.filter((member) => member.installId !== memberId);
    this.commitSnapshot(chatId, { ...snapshot, members, removedId: memberId });
  }

  leaveGroup(chatId: string): void {
    commitChanges(this.context, (transaction) => {
      const group = requireGroup(transaction.database, chatId);
      const ownMember = findMember(group, transaction.installId);
      if (!ownMember) return;
      announceLeave(transaction, group, ownMember.joinedAt);
      processDeferredEnvelopes(transaction, chatId);
    });
  }

  /** Deletes the chat of a group that this device is no longer a member of. */
  deleteGroupChat(chatId: string): void {
    commitChanges(this.context, (transaction) => {
      if (requireGroup(transaction.database, chatId).membership === 'active') {
        throw new AppError('invalidInput', `chatId ${chatId} has an active membership`);
      }
      clearChatMessages(transaction, chatId);
      hideChat(transaction.database, chatId);
    });
  }

  /** Returns the current state under the next revision. Throws unless this device is the admin. */
  private createNextSnapshot(chatId: string): GroupSnapshot {
    const { adapters, database, installId } = this.context;
    const group = requireGroup(database, chatId);
    if (group.adminId !== installId) {
      throw new AppError(
        'notGroupAdmin',
        `adminId of chatId ${chatId} is ${group.adminId}, expected ${installId}`,
      );
    }
    return { ...group, revision: getNextRevision(group.revision, adapters.clock.getTime()) };
  }

  private appendMembers(snapshot: GroupSnapshot, memberIds: string[]): GroupSnapshot {
    const newIds = [...new Set(memberIds)].filter((installId) => !findMember(snapshot, installId));
    const memberCount = snapshot.members.length + newIds.length;
    if (memberCount > MAX_GROUP_MEMBERS) {
      throw new AppError(
        'groupFull',
        `memberCount ${memberCount} exceeds MAX_GROUP_MEMBERS ${MAX_GROUP_MEMBERS}`,
      );
    }
    const newMembers = newIds.map((installId): SnapshotMember => {
      const contact = getContact(this.context.database, installId);
      if (!contact?.known) throw new AppError('invalidInput', `memberId ${installId} is not a known contact`);
      return { installId, displayName: contact.displayName, joinedAt: snapshot.revision };
    });
    return { ...snapshot, members: [...snapshot.members, ...newMembers] };
  }

  private commitSnapshot(chatId: string, snapshot: GroupSnapshot): void {
    commitChanges(this.context, (transaction) => {
      publishSnapshot(transaction, chatId, parseInput(groupSnapshotSchema, snapshot, 'snapshot'));
      processDeferredEnvelopes(transaction, chatId);
    });
  }
}

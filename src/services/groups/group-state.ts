import { upsertGroupContact } from '@/database/contact-repository';
import {
  getGroup,
  type Group,
  insertEndedMembership,
  saveGroupSnapshot,
  updateOwnMembership,
} from '@/database/group-repository';
import { deleteGroupOutboxItems } from '@/database/outbox-repository';
import { excludeMemberReceipts } from '@/database/receipt-repository';
import type { Database } from '@/platform/interfaces';
import type { GroupSnapshot, SnapshotMember } from '@/protocol/body-schemas';
import { createRandomId } from '@/protocol/ids';
import { AppError } from '@/utils/app-error';

import type { Transaction } from '../commit-changes';
import { createChatEnvelope, enqueueEnvelope } from '../delivery/outgoing-envelope';
import { appendMessage } from '../messages/store-message';
import { type GroupEvent, listGroupEvents, subtractMembers } from './group-events';

export function requireGroup(database: Database, chatId: string): Group {
  const group = getGroup(database, chatId);
  if (!group) throw new AppError('invalidInput', `chatId ${chatId} is not a group`);
  return group;
}

export function findMember(group: GroupSnapshot, installId: string): SnapshotMember | undefined {
  return group.members.find((member) => member.installId === installId);
}

/** The clock is a lower bound, so an admin restored from an older backup still publishes a higher revision. */
export function getNextRevision(previousRevision: number, now: number): number {
  return Math.max(previousRevision + 1, now);
}

function findAdminId({ members }: GroupSnapshot): string | null {
  const earliestJoinedAt = Math.min(...members.map((member) => member.joinedAt));
  const earliestIds = members
    .filter((member) => member.joinedAt === earliestJoinedAt)
    .map((member) => member.installId);
  return earliestIds.sort()[0] ?? null;
}

function listOtherIds({ installId }: Transaction, members: SnapshotMember[]): string[] {
  return [...new Set(members.map((member) => member.installId))].filter((memberId) => memberId !== installId);
}

function appendSystemMessage(transaction: Transaction, chatId: string, { actorId, event }: GroupEvent): void {
  const id = createRandomId(transaction.adapters.random);
  appendMessage(transaction, {
    id,
    chatId,
    senderId: actorId,
    kind: 'system',
    sentAt: transaction.now,
    systemEvent: event,
  });
}

function stopDeliveryToMember({ database }: Transaction, chatId: string, memberId: string): void {
  deleteGroupOutboxItems(database, memberId, chatId);
  excludeMemberReceipts(database, chatId, memberId);
}

/** Stores an authorized snapshot that `actorId` published. */
export function applySnapshot(
  transaction: Transaction,
  chatId: string,
  snapshot: GroupSnapshot,
  actorId: string,
): void {
  const { database, changes, installId } = transaction;
  const previous = getGroup(database, chatId);
  for (const member of snapshot.members.filter((candidate) => candidate.installId !== installId)) {
    upsertGroupContact(database, member, snapshot.name);
    changes.contactIds.add(member.installId);
  }
  saveGroupSnapshot(database, chatId, snapshot, findAdminId(snapshot));
  changes.chatIds.add(chatId);

  const current = requireGroup(database, chatId);
  for (const member of previous ? subtractMembers(previous, current) : []) {
    stopDeliveryToMember(transaction, chatId, member.installId);
  }
  const events = listGroupEvents(previous, current, { actorId, removedId: snapshot.removedId }, installId);
  for (const event of events) appendSystemMessage(transaction, chatId, event);

  const listedMember = findMember(snapshot, installId);
  if (findMember(current, installId)) {
    updateOwnMembership(database, chatId, 'active');
  } else if (previous?.membership === 'active') {
    updateOwnMembership(database, chatId, actorId === installId ? 'left' : 'removed');
  } else if (listedMember) {
    // The publisher had not received this device's leave, and its new members never will unless it is repeated.
    announceLeave(transaction, current, listedMember.joinedAt);
  }
}

/** Applies the admin's own snapshot and queues it for its members and for those whom it removes. */
export function publishSnapshot(
  transaction: Transaction,
  chatId: string,
  { revision, name, description, members, removedId }: GroupSnapshot,
): void {
  const body = { revision, name, description, members, removedId };
  const previousMembers = getGroup(transaction.database, chatId)?.members ?? [];
  applySnapshot(transaction, chatId, body, transaction.installId);
  const envelope = createChatEnvelope(transaction, { id: chatId, revision }, { type: 'group_update', body });
  enqueueEnvelope(transaction, envelope, listOtherIds(transaction, [...previousMembers, ...members]));
}

/** Ends the membership of `memberId` that began at `joinedAt`. A later membership is not affected. */
export function applyLeave(
  transaction: Transaction,
  chatId: string,
  memberId: string,
  joinedAt: number,
): void {
  const { database } = transaction;
  const isCurrentMembership = findMember(requireGroup(database, chatId), memberId)?.joinedAt === joinedAt;
  insertEndedMembership(database, chatId, memberId, joinedAt);
  if (!isCurrentMembership) return;
  if (memberId === transaction.installId) updateOwnMembership(database, chatId, 'left');
  else stopDeliveryToMember(transaction, chatId, memberId);
  appendSystemMessage(transaction, chatId, { actorId: memberId, event: { type: 'left' } });
}

/** Ends this device's membership that began at `joinedAt`, and tells every member. */
export function announceLeave(transaction: Transaction, group: Group, joinedAt: number): void {
  const { installId, now } = transaction;
  if (group.adminId === installId) {
    const members = group.members.filter((member) => member.installId !== installId);
    publishSnapshot(transaction, group.id, {
      ...group,
      members,
      revision: getNextRevision(group.revision, now),
    });
  } else {
    const envelope = createChatEnvelope(transaction, group, {
      type: 'msg',
      body: { kind: 'system', joinedAt },
    });
    enqueueEnvelope(transaction, envelope, listOtherIds(transaction, group.members));
  }
  applyLeave(transaction, group.id, installId, joinedAt);
}

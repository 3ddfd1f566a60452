import { findMember, requireGroup } from '@/services/groups/group-state';
import type { Chat } from '@/types/chat';

import { getDatabase, type SimulatedPhone } from '../../../dev/network/device-network';
import type { Simulation } from '../simulation';
import { defineAction, listWritableChats, selectSubset } from './action';
import { deleteLocally, listUserMessages } from './message-actions';

function listKnownIds(phone: SimulatedPhone, { phones }: Simulation): string[] {
  return phones.map(({ installId }) => installId).filter((id) => phone.contacts.getContact(id)?.known);
}

function listAdministeredGroups(phone: SimulatedPhone): Chat[] {
  return listWritableChats(phone).filter((chat) => chat.adminId === phone.installId);
}

/** Identifies the membership of `memberId` that `phone` knows of. */
function getJoinedAt(phone: SimulatedPhone, chatId: string, memberId: string): number {
  const member = findMember(requireGroup(getDatabase(phone), chatId), memberId);
  if (!member) throw new Error(`memberId ${memberId} is not in chatId ${chatId}`);
  return member.joinedAt;
}

export function createGroup(simulation: Simulation, creator: SimulatedPhone, memberIds: string[]): void {
  const details = { name: simulation.createUniqueText(), description: '' };
  const chatId = creator.groups.createGroup(details, memberIds);
  const joinedAtByMemberId = new Map(
    [creator.installId, ...memberIds].map((id) => [id, getJoinedAt(creator, chatId, id)]),
  );
  simulation.model.groups.set(chatId, { ...details, joinedAtByMemberId, departedIds: new Set() });
}

export const GROUP_ACTIONS = {
  createGroup: defineAction(1, listKnownIds, ({ simulation, phone, target: memberId, variantIndex }) => {
    createGroup(simulation, phone, [
      memberId,
      ...selectSubset(listKnownIds(phone, simulation), variantIndex),
    ]);
  }),

  updateGroupDetails: defineAction(2, listAdministeredGroups, ({ simulation, phone, target: chat }) => {
    const details = { name: simulation.createUniqueText(), description: simulation.createUniqueText() };
    phone.groups.updateDetails(chat.id, details);
    Object.assign(simulation.model.getGroup(chat.id), details);
  }),

  addMember: defineAction(
    7,
    (phone, simulation) =>
      listAdministeredGroups(phone).flatMap((chat) =>
        listKnownIds(phone, simulation)
          .filter((memberId) => !chat.recipientIds.includes(memberId))
          .map((memberId) => ({ chatId: chat.id, memberId })),
      ),
    ({ simulation, phone, target: { chatId, memberId } }) => {
      phone.groups.addMembers(chatId, [memberId]);
      const group = simulation.model.getGroup(chatId);
      group.joinedAtByMemberId.set(memberId, getJoinedAt(phone, chatId, memberId));
      if (group.departedIds.has(memberId)) simulation.countEvent('memberAddedAgain');
    },
  ),

  removeMember: defineAction(
    2,
    (phone, { departureCandidateIds }) =>
      listAdministeredGroups(phone).flatMap((chat) =>
        chat.recipientIds
          .filter((memberId) => departureCandidateIds.has(memberId))
          .map((memberId) => ({ chatId: chat.id, memberId })),
      ),
    ({ simulation, phone, target: { chatId, memberId } }) => {
      phone.groups.removeMember(chatId, memberId);
      const group = simulation.model.getGroup(chatId);
      group.joinedAtByMemberId.delete(memberId);
      group.departedIds.add(memberId);
    },
  ),

  leaveGroup: defineAction(
    4,
    (phone, { departureCandidateIds }) =>
      departureCandidateIds.has(phone.installId)
        ? listWritableChats(phone).filter((chat) => chat.type === 'group')
        : [],
    ({ simulation, phone, target: chat }) => {
      const { installId } = phone;
      const joinedAt = getJoinedAt(phone, chat.id, installId);
      phone.groups.leaveGroup(chat.id);
      const group = simulation.model.getGroup(chat.id);
      // The leave does not end a newer membership that this phone has not heard of.
      if (group.joinedAtByMemberId.get(installId) === joinedAt) group.joinedAtByMemberId.delete(installId);
      group.departedIds.add(installId);
      if (chat.adminId === installId) simulation.countEvent('adminLeft');
    },
  ),

  deleteGroupChat: defineAction(
    1,
    (phone) => phone.chats.listChats().filter((chat) => chat.membership !== 'active'),
    (selection) => {
      const { phone, target: chat } = selection;
      deleteLocally(selection, listUserMessages(phone, chat.id), () => phone.groups.deleteGroupChat(chat.id));
    },
  ),
};

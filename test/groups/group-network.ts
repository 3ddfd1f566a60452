import { requireGroup } from '@/services/groups/group-state';

import {
  type DeviceNetwork,
  getDatabase,
  type NetworkOptions,
  type SimulatedPhone,
} from '../../dev/network/device-network';
import { ScriptedPeer } from '../helpers/scripted-peer';
import { createTestNetwork, listMessages } from '../helpers/test-network';

export const GROUP_DETAILS = { name: 'Ridge hike', description: 'Saturday' };
export const RENAMED_DETAILS = { ...GROUP_DETAILS, name: 'Lake hike' };

/** Returns a new phone that `inviter` has met. */
export async function addContact(network: DeviceNetwork, inviter: SimulatedPhone, displayName: string) {
  const phone = await network.addPhone(displayName);
  await network.connectPhones(inviter, phone);
  return phone;
}

/** Deniz is the admin, and Elif joined before Mert. All three are connected to each other. */
export async function createConnectedGroup(options?: NetworkOptions) {
  const network = await createTestNetwork(options);
  const deniz = await network.addPhone('Deniz');
  const elif = await addContact(network, deniz, 'Elif');
  const mert = await addContact(network, deniz, 'Mert');
  const chatId = deniz.groups.createGroup(GROUP_DETAILS, [elif.installId]);
  deniz.groups.addMembers(chatId, [mert.installId]);
  await network.acceptInvites();
  return { network, deniz, elif, mert, chatId };
}

/** Adds a scripted fourth member who is connected to Deniz and Elif. */
export async function createGroupWithScriptedMember() {
  const group = await createConnectedGroup();
  const { network, deniz, elif, chatId } = group;
  const peer = new ScriptedPeer(network);
  await peer.connectPhone(deniz);
  deniz.groups.addMembers(chatId, [peer.installId]);
  await peer.connectPhone(elif);
  return { ...group, peer, snapshot: requireGroup(getDatabase(elif), chatId) };
}

/** Earliest member first. */
export function listMemberNames(phone: SimulatedPhone, chatId: string) {
  return phone.chats.listMembers(chatId).map((member) => member.displayName);
}

export function getAdminName(phone: SimulatedPhone, chatId: string) {
  return phone.chats.listMembers(chatId).find((member) => member.role === 'admin')?.displayName;
}

/** Formats each system message as actor, event type and affected members: "Deniz added Mert". */
export function listSystemEvents(phone: SimulatedPhone, chatId: string) {
  return listMessages(phone, chatId).flatMap(({ senderName, systemEvent }) => {
    if (!systemEvent) return [];
    const members = 'members' in systemEvent ? systemEvent.members : [];
    return [senderName, systemEvent.type, ...members.map((member) => member.displayName)].join(' ');
  });
}

/** Deniz has added Jonas. Mert is connected to Jonas but not to Deniz, and so does not know of the addition. */
export async function createGroupWithUnannouncedMember(options?: NetworkOptions) {
  const group = await createConnectedGroup(options);
  const { network, deniz, mert, chatId } = group;
  const jonas = await addContact(network, deniz, 'Jonas');
  await network.setLinkInRange(deniz, mert, false);
  deniz.groups.addMembers(chatId, [jonas.installId]);
  await network.acceptInvites();
  return { ...group, jonas };
}

import { upsertKnownContact } from '@/database/contact-repository';
import { createRandomId } from '@/protocol/ids';
import { MAX_GROUP_DESCRIPTION_LENGTH, MAX_GROUP_MEMBERS, MAX_GROUP_NAME_LENGTH } from '@/protocol/limits';

import { getDatabase, type SimulatedPhone } from '../../dev/network/device-network';
import { createConnectedPair, matchErrorCode } from '../helpers/test-network';
import { addContact, GROUP_DETAILS } from './group-network';

/** Stores known contacts whose names are close to the byte limit, and returns their ids. */
function insertContacts(phone: SimulatedPhone, contactCount: number) {
  return Array.from({ length: contactCount }, () => {
    const installId = createRandomId(phone.device.random);
    upsertKnownContact(getDatabase(phone), { installId, displayName: '👍🏽'.repeat(30) }, 0);
    return installId;
  });
}

test('creates the group on a member, with the creator as admin', async () => {
  const { network, sender, recipient } = await createConnectedPair();

  const chatId = sender.groups.createGroup(GROUP_DETAILS, [recipient.installId]);
  await network.settleTraffic();

  expect(recipient.chats.getChat(chatId)).toMatchObject({
    ...GROUP_DETAILS,
    type: 'group',
    membership: 'active',
    adminId: sender.installId,
    recipientIds: [sender.installId],
  });
});

test('delivers a new group to a member who was out of range', async () => {
  const { network, sender, recipient } = await createConnectedPair();
  await network.setInRange(recipient, false);
  const chatId = sender.groups.createGroup(GROUP_DETAILS, [recipient.installId]);

  await network.setInRange(recipient, true);

  expect(recipient.chats.getChat(chatId)).toMatchObject(GROUP_DETAILS);
});

test('prompts two members who never met once, and names the group', async () => {
  const { network, sender, recipient } = await createConnectedPair();
  const mert = await addContact(network, sender, 'Mert');

  sender.groups.createGroup(GROUP_DETAILS, [recipient.installId, mert.installId]);
  await network.settleTraffic();

  const invites = network.phones.flatMap((phone) => phone.connections.getState().invites);
  expect(invites).toMatchObject([{ sharedGroupName: GROUP_DETAILS.name }]);
});

test('refuses a member who is not a known contact', async () => {
  const { network, sender } = await createConnectedPair();
  const stranger = await network.addPhone('Mert');

  expect(() => sender.groups.createGroup(GROUP_DETAILS, [stranger.installId])).toThrow(
    matchErrorCode('invalidInput'),
  );
});

test('delivers a group that is at every limit', async () => {
  const { network, sender, recipient } = await createConnectedPair();
  const details = {
    name: '👍🏽'.repeat(MAX_GROUP_NAME_LENGTH),
    description: '🌲'.repeat(MAX_GROUP_DESCRIPTION_LENGTH),
  };
  const memberIds = [recipient.installId, ...insertContacts(sender, MAX_GROUP_MEMBERS - 2)];

  const chatId = sender.groups.createGroup(details, memberIds);
  await network.settleTraffic();

  expect(recipient.chats.getChat(chatId)).toMatchObject(details);
  expect(recipient.chats.listMembers(chatId)).toHaveLength(MAX_GROUP_MEMBERS);
});

test('refuses to add a member to a full group', async () => {
  const { sender, recipient } = await createConnectedPair();
  const chatId = sender.groups.createGroup(GROUP_DETAILS, insertContacts(sender, MAX_GROUP_MEMBERS - 1));

  expect(() => sender.groups.addMembers(chatId, [recipient.installId])).toThrow(matchErrorCode('groupFull'));
});

test.each([
  ['a blank name', { name: '  ' }, 'invalidInput'],
  ['a name over the limit', { name: 'a'.repeat(MAX_GROUP_NAME_LENGTH + 1) }, 'textTooLong'],
  [
    'a description over the limit',
    { description: 'a'.repeat(MAX_GROUP_DESCRIPTION_LENGTH + 1) },
    'textTooLong',
  ],
] as const)('refuses %s', async (_, details, errorCode) => {
  const { sender, recipient } = await createConnectedPair();

  expect(() => sender.groups.createGroup({ ...GROUP_DETAILS, ...details }, [recipient.installId])).toThrow(
    matchErrorCode(errorCode),
  );
});

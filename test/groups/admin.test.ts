import { countOutboxItems, matchErrorCode } from '../helpers/test-network';
import {
  addContact,
  createConnectedGroup,
  createGroupWithScriptedMember,
  getAdminName,
  GROUP_DETAILS,
  listMemberNames,
  RENAMED_DETAILS,
} from './group-network';

test('ignores a group_update from a member who is not the admin', async () => {
  const { elif, peer, chatId, snapshot } = await createGroupWithScriptedMember();
  const chatsBefore = elif.chats.listChats();
  const revision = snapshot.revision + 1;
  const body = { ...snapshot, revision, name: 'Forged', members: snapshot.members.slice(1) };

  const envelopeId = await peer.sendEnvelope(elif, {
    chatId,
    groupRevision: revision,
    type: 'group_update',
    body,
  });

  expect(peer.listAcknowledgedIds('delivered')).toContain(envelopeId);
  expect(elif.chats.listChats()).toEqual(chatsBefore);
});

test('refuses the admin operations of a member', async () => {
  const { elif, mert, chatId } = await createConnectedGroup();
  const notGroupAdmin = matchErrorCode('notGroupAdmin');

  expect(() => elif.groups.updateDetails(chatId, RENAMED_DETAILS)).toThrow(notGroupAdmin);
  expect(() => elif.groups.addMembers(chatId, [mert.installId])).toThrow(notGroupAdmin);
  expect(() => elif.groups.removeMember(chatId, mert.installId)).toThrow(notGroupAdmin);
});

test('refuses to remove the admin', async () => {
  const { deniz, chatId } = await createConnectedGroup();

  expect(() => deniz.groups.removeMember(chatId, deniz.installId)).toThrow(matchErrorCode('invalidInput'));
});

test('makes the earliest member the admin on every phone when the admin leaves', async () => {
  const { network, deniz, chatId } = await createConnectedGroup();

  deniz.groups.leaveGroup(chatId);
  await network.settleTraffic();

  expect(network.phones.map((phone) => getAdminName(phone, chatId))).toEqual(['Elif', 'Elif', 'Elif']);
});

test('applies the update of a new admin whose clock is a year behind', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  deniz.groups.leaveGroup(chatId);
  await network.settleTraffic();
  elif.device.clock.offsetMs = -365 * 86_400_000;

  elif.groups.updateDetails(chatId, RENAMED_DETAILS);
  await network.settleTraffic();

  expect(mert.chats.getChat(chatId)).toMatchObject(RENAMED_DETAILS);
});

test("defers the new admin's update until the old admin's leave arrives", async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  await network.setLinkInRange(deniz, mert, false);
  deniz.groups.leaveGroup(chatId);
  await network.settleTraffic();
  elif.groups.updateDetails(chatId, RENAMED_DETAILS);
  await network.settleTraffic();
  expect(mert.chats.getChat(chatId)).toMatchObject({ ...GROUP_DETAILS, adminId: deniz.installId });

  await network.setLinkInRange(deniz, mert, true);

  expect(mert.chats.getChat(chatId)).toMatchObject({ ...RENAMED_DETAILS, adminId: elif.installId });
});

test('passes the role on when the admin and the successor leave while apart', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  await network.setLinkInRange(deniz, elif, false);
  deniz.groups.leaveGroup(chatId);
  elif.groups.leaveGroup(chatId);

  await network.setLinkInRange(deniz, elif, true);

  expect(mert.chats.listMembers(chatId)).toMatchObject([{ displayName: 'Mert', role: 'admin' }]);
});

test('converges when a member leaves while the admin adds someone and then leaves too', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  const jonas = await addContact(network, deniz, 'Jonas');
  await network.setInRange(elif, false);
  elif.groups.leaveGroup(chatId);
  deniz.groups.addMembers(chatId, [jonas.installId]);
  deniz.groups.leaveGroup(chatId);
  await network.acceptInvites();

  await network.setInRange(elif, true);
  await network.acceptInvites();

  for (const phone of [mert, jonas]) {
    expect(listMemberNames(phone, chatId)).toEqual(['Mert', 'Jonas']);
    expect(getAdminName(phone, chatId)).toBe('Mert');
  }
});

test('lets the last member leave', async () => {
  const { network, mert, chatId } = await createConnectedGroup();

  for (const phone of network.phones) {
    phone.groups.leaveGroup(chatId);
    await network.settleTraffic();
  }

  expect(mert.chats.getChat(chatId)).toMatchObject({ membership: 'left', adminId: null, recipientIds: [] });
  expect(network.phones.map(countOutboxItems)).toEqual([0, 0, 0]);
});

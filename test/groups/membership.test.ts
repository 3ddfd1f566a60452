import {
  countOutboxItems,
  dumpTables,
  getStatus,
  listMessageTexts,
  matchErrorCode,
} from '../helpers/test-network';
import {
  addContact,
  createConnectedGroup,
  createGroupWithScriptedMember,
  listMemberNames,
  RENAMED_DETAILS,
} from './group-network';

describe('removal', () => {
  test('makes the chat of a removed member read-only', async () => {
    const { network, deniz, mert, chatId } = await createConnectedGroup();

    deniz.groups.removeMember(chatId, mert.installId);
    await network.settleTraffic();

    expect(mert.chats.getChat(chatId)).toMatchObject({ membership: 'removed' });
    expect(() => mert.messages.sendText(chatId, 'hi')).toThrow(matchErrorCode('chatReadOnly'));
  });

  test('sends a new message only to the remaining member', async () => {
    const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
    deniz.groups.removeMember(chatId, mert.installId);

    deniz.messages.sendText(chatId, 'after the removal');
    await network.settleTraffic();

    expect(listMessageTexts(elif, chatId)).toEqual(['after the removal']);
    expect(JSON.stringify(dumpTables(mert))).not.toContain('after the removal');
  });

  test('rejects the post of a member who does not know of the removal yet', async () => {
    const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
    await network.setLinkInRange(deniz, mert, false);
    deniz.groups.removeMember(chatId, mert.installId);
    await network.settleTraffic();

    const messageId = mert.messages.sendText(chatId, 'still here');
    await network.settleTraffic();

    expect(listMessageTexts(elif, chatId)).toEqual([]);
    expect(getStatus(mert, messageId)).toBe('failed');
  });

  test('rejects a deletion from a removed member', async () => {
    const { deniz, peer, chatId, snapshot } = await createGroupWithScriptedMember();
    const groupRevision = snapshot.revision;
    const envelope = peer.createTextEnvelope(chatId, 'hi', { groupRevision });
    await peer.sendPackets(deniz, envelope);
    deniz.groups.removeMember(chatId, peer.installId);

    await peer.sendEnvelope(deniz, {
      chatId,
      groupRevision,
      type: 'delete',
      body: { messageId: envelope.id },
    });

    expect(listMessageTexts(deniz, chatId)).toEqual(['hi']);
  });

  test('restores a member who was removed and added again while out of range', async () => {
    const { network, deniz, mert, chatId } = await createConnectedGroup();
    await network.setInRange(mert, false);
    deniz.groups.removeMember(chatId, mert.installId);
    deniz.messages.sendText(chatId, 'while removed');
    deniz.groups.addMembers(chatId, [mert.installId]);
    deniz.messages.sendText(chatId, 'after the re-add');

    await network.setInRange(mert, true);

    expect(mert.chats.getChat(chatId)).toMatchObject({ membership: 'active' });
    expect(listMessageTexts(mert, chatId)).toEqual(['after the re-add']);
  });
});

describe('leaving', () => {
  test('ends the membership on every phone', async () => {
    const { network, mert, chatId } = await createConnectedGroup();

    mert.groups.leaveGroup(chatId);
    await network.settleTraffic();

    expect(mert.chats.getChat(chatId)).toMatchObject({ membership: 'left' });
    for (const phone of network.phones) expect(listMemberNames(phone, chatId)).toEqual(['Deniz', 'Elif']);
  });

  test('delivers the messages that were queued before the leave', async () => {
    const { network, elif, mert, chatId } = await createConnectedGroup();
    await network.setInRange(mert, false);
    mert.messages.sendText(chatId, 'goodbye');
    mert.groups.leaveGroup(chatId);

    await network.setInRange(mert, true);

    expect(listMessageTexts(elif, chatId)).toEqual(['goodbye']);
  });

  test('repeats a leave for a member who was added in the meantime', async () => {
    const { network, deniz, mert, chatId } = await createConnectedGroup();
    const jonas = await addContact(network, deniz, 'Jonas');
    await network.setInRange(mert, false);
    mert.groups.leaveGroup(chatId);
    deniz.groups.addMembers(chatId, [jonas.installId]);

    await network.setInRange(mert, true);
    await network.acceptInvites();

    expect(listMemberNames(jonas, chatId)).toEqual(['Deniz', 'Elif', 'Jonas']);
  });

  test('ignores a late leave that arrives after a re-add', async () => {
    const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
    await network.setLinkInRange(elif, mert, false);
    mert.groups.leaveGroup(chatId);
    await network.settleTraffic();
    deniz.groups.addMembers(chatId, [mert.installId]);
    await network.settleTraffic();

    await network.setLinkInRange(elif, mert, true);

    expect(countOutboxItems(mert)).toBe(0);
    expect(listMemberNames(elif, chatId)).toEqual(['Deniz', 'Elif', 'Mert']);
  });
});

describe('deleting the chat', () => {
  test('is refused for an active member', async () => {
    const { mert, chatId } = await createConnectedGroup();

    expect(() => mert.groups.deleteGroupChat(chatId)).toThrow(matchErrorCode('invalidInput'));
  });

  test('removes the chat and its messages after leaving', async () => {
    const { network, deniz, mert, chatId } = await createConnectedGroup();
    deniz.messages.sendText(chatId, 'meet at nine');
    await network.settleTraffic();
    mert.groups.leaveGroup(chatId);

    mert.groups.deleteGroupChat(chatId);

    expect(mert.chats.getChat(chatId)).toBeNull();
    expect(JSON.stringify(dumpTables(mert))).not.toContain('meet at nine');
  });

  test('still delivers the queued leave', async () => {
    const { network, elif, mert, chatId } = await createConnectedGroup();
    await network.setInRange(mert, false);
    mert.groups.leaveGroup(chatId);
    mert.groups.deleteGroupChat(chatId);

    await network.setInRange(mert, true);

    expect(listMemberNames(elif, chatId)).toEqual(['Deniz', 'Elif']);
  });

  test('is not undone by an admin who does not know of the leave', async () => {
    const { network, deniz, mert, chatId } = await createConnectedGroup();
    await network.setInRange(mert, false);
    mert.groups.leaveGroup(chatId);
    mert.groups.deleteGroupChat(chatId);
    deniz.groups.updateDetails(chatId, RENAMED_DETAILS);
    deniz.messages.sendText(chatId, 'hi');

    await network.setInRange(mert, true);

    expect(mert.chats.getChat(chatId)).toBeNull();
  });

  test('keeps the lock for a re-add', async () => {
    const { network, deniz, mert, chatId } = await createConnectedGroup();
    mert.chats.setLocked(chatId, true);
    mert.groups.leaveGroup(chatId);
    mert.groups.deleteGroupChat(chatId);
    await network.settleTraffic();

    deniz.groups.addMembers(chatId, [mert.installId]);
    await network.settleTraffic();

    expect(mert.chats.getChat(chatId)).toMatchObject({ locked: true });
  });

  test('stops counting it as a locked chat', async () => {
    const { mert, chatId } = await createConnectedGroup();
    mert.chats.setLocked(chatId, true);
    mert.groups.leaveGroup(chatId);

    mert.groups.deleteGroupChat(chatId);

    expect(mert.chats.hasLockedChat()).toBe(false);
  });

  test('is undone by a re-add', async () => {
    const { network, deniz, mert, chatId } = await createConnectedGroup();
    mert.groups.leaveGroup(chatId);
    mert.groups.deleteGroupChat(chatId);
    await network.settleTraffic();

    deniz.groups.addMembers(chatId, [mert.installId]);
    await network.settleTraffic();

    expect(mert.chats.getChat(chatId)).toMatchObject({ membership: 'active' });
  });
});

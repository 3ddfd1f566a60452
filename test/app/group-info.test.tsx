import { getAdminName, listMemberNames } from '../groups/group-network';
import { renderGroupInfo } from '../helpers/group-steps';

describe('members', () => {
  test('shows the admin and who is in range', async () => {
    const { network, app, mert } = await renderGroupInfo('elif');

    await network.setInRange(mert, false);

    expect(app.getByRole('button', { name: /^Deniz.*Admin, Connected$/ })).toBeOnTheScreen();
    expect(app.getByRole('button', { name: /^Mert.*Last nearby/ })).toBeOnTheScreen();
  });

  test('offers a member none of the admin’s actions', async () => {
    const { app } = await renderGroupInfo('elif');
    expect(app.queryByText('Edit')).toBeNull();
    expect(app.queryByText('Add people')).toBeNull();

    await app.press(/^Mert/);

    expect(app.queryByText('Remove from group')).toBeNull();
  });

  test('opens a direct chat with a member', async () => {
    const { app } = await renderGroupInfo('elif');

    await app.press(/^Mert/);
    await app.press('Message Mert');

    expect(app.getByRole('button', { name: 'Chat info' })).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Mert, Connected' })).toBeOnTheScreen();
  });

  test('explains a blocked member', async () => {
    const { app, mert } = await renderGroupInfo('elif');

    app.contacts.setBlocked(mert, true);

    expect(await app.findByRole('button', { name: /^Mert.*Blocked$/ })).toBeOnTheScreen();
    expect(app.getByText(/don’t get each other’s messages/)).toBeOnTheScreen();
  });

  test('unblocks a member', async () => {
    const { app, mert } = await renderGroupInfo('elif');
    app.contacts.setBlocked(mert, true);

    await app.press(/^Mert.*Blocked$/);
    await app.press('Unblock Mert');

    expect(app.contacts.getContact(mert.installId)?.blocked).toBe(false);
  });

  test('closes the sheet of a member who leaves', async () => {
    const { network, app, mert, chatId } = await renderGroupInfo('deniz');
    await app.press(/^Mert/);

    mert.groups.leaveGroup(chatId);
    await network.settleTraffic();

    expect(app.queryByText('Remove from group')).toBeNull();
    expect(app.getByText('2 MEMBERS')).toBeOnTheScreen();
  });

  test('gives the admin’s actions to the successor', async () => {
    const { app, deniz, chatId } = await renderGroupInfo('elif');

    deniz.groups.leaveGroup(chatId);

    expect(await app.findByText('Add people')).toBeOnTheScreen();
  });

  test('names an admin who left without handing over', async () => {
    const { network, app, deniz, elif, chatId } = await renderGroupInfo('mert');
    await network.setLinkInRange(deniz, elif, false);

    elif.groups.leaveGroup(chatId);
    deniz.groups.leaveGroup(chatId);

    expect(await app.findByText(/Elif left before handing over/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('a member leaves after a confirmation', async () => {
    const { network, app, deniz, chatId } = await renderGroupInfo('elif');

    await app.press('Leave group');
    await app.press('Leave');
    await network.settleTraffic();

    expect(app.getByText('You left this group.')).toBeOnTheScreen();
    expect(listMemberNames(deniz, chatId)).toEqual(['Deniz', 'Mert']);
  });

  test('the admin’s confirmation names the member who takes over', async () => {
    const { network, app, mert, chatId } = await renderGroupInfo('deniz');
    await app.press('Leave group');
    expect(app.getByText('Elif becomes the admin.')).toBeOnTheScreen();

    await app.press('Leave');
    await network.settleTraffic();

    expect(getAdminName(mert, chatId)).toBe('Elif');
  });

  test('tells the last member that the group ends', async () => {
    const { network, app, elif, mert, chatId } = await renderGroupInfo('deniz');
    for (const member of [elif, mert]) member.groups.leaveGroup(chatId);
    await network.settleTraffic();

    await app.press('Leave group');

    expect(app.getByText(/^You’re the last member/)).toBeOnTheScreen();
  });

  test('a removal closes the open confirmation', async () => {
    const { app, deniz, chatId } = await renderGroupInfo('elif');
    await app.press('Leave group');

    deniz.groups.removeMember(chatId, app.installId);

    expect(await app.findByText('You were removed from this group.')).toBeOnTheScreen();
    expect(app.queryByText('Leave this group?')).toBeNull();
  });
});

describe('deleting the chat', () => {
  test('returns to Chats without the group', async () => {
    const { app, chatId } = await renderGroupInfo('elif');
    app.groups.leaveGroup(chatId);

    await app.press('Delete chat');
    await app.press('Delete');

    expect(app.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
    expect(app.queryByText('Ridge hike')).toBeNull();
  });

  test('a re-add closes the open confirmation', async () => {
    const { app, deniz, chatId } = await renderGroupInfo('elif');
    deniz.groups.removeMember(chatId, app.installId);
    await app.press('Delete chat');

    deniz.groups.addMembers(chatId, [app.installId]);

    expect(await app.findByText('Leave group')).toBeOnTheScreen();
    expect(app.queryByText('Delete this chat?')).toBeNull();
  });
});

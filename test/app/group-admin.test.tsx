import { MAX_GROUP_MEMBERS } from '@/protocol/limits';

import { addContact, createConnectedGroup, listMemberNames, RENAMED_DETAILS } from '../groups/group-network';
import { findBubble } from '../helpers/chat-steps';
import { insertContacts, renderGroupChat, renderGroupInfo } from '../helpers/group-steps';
import { renderApp } from '../helpers/render-app';

const INITIAL_MEMBER_COUNT = 3;

/** Renders the admin's Group info. "Person 01" and "Person 02" are contacts but not members. */
async function renderLargeGroupInfo(memberCount: number) {
  const group = await renderGroupInfo('deniz');
  const contactIds = insertContacts(group.app, memberCount - INITIAL_MEMBER_COUNT + 2);
  group.app.groups.addMembers(group.chatId, contactIds.slice(2));
  await group.network.settleTraffic();
  return group;
}

test('an edit reaches the members', async () => {
  const { network, app, elif, chatId } = await renderGroupInfo('deniz');
  await app.press('Edit');
  await app.enterText('Group name', 'Lake camp');
  await app.enterText('Description', 'Two nights');

  await app.press('Save');
  await network.settleTraffic();

  expect(app.getByRole('heading', { name: 'Lake camp' })).toBeOnTheScreen();
  expect(elif.chats.getChat(chatId)).toMatchObject({ name: 'Lake camp', description: 'Two nights' });
});

test('an added person joins the group', async () => {
  const { network, app, chatId } = await renderGroupInfo('deniz');
  await app.press('Add people');
  const jonas = await addContact(network, app, 'Jonas');

  await app.press(/^Jonas/, 'checkbox');
  await app.press('Add');
  await network.settleTraffic();

  expect(app.getByText('4 MEMBERS')).toBeOnTheScreen();
  expect(listMemberNames(jonas, chatId)).toEqual(['Deniz', 'Elif', 'Mert', 'Jonas']);
});

test('says that everyone is already a member', async () => {
  const { app } = await renderGroupInfo('deniz');

  await app.press('Add people');

  expect(app.getByText(/^Everyone you know is in this group/)).toBeOnTheScreen();
});

test('refuses a selection beyond the member limit', async () => {
  const { app } = await renderLargeGroupInfo(MAX_GROUP_MEMBERS - 1);
  await app.press('Add people');
  await app.press(/^Person 01/, 'checkbox');

  await app.press(/^Person 02/, 'checkbox');

  expect(await app.findByText('A group can have up to 64 members')).toBeOnTheScreen();
  expect(app.getByRole('checkbox', { name: /^Person 02/ })).not.toBeChecked();
});

test('counts a pending invite towards the member limit', async () => {
  const { network, app } = await renderLargeGroupInfo(MAX_GROUP_MEMBERS - 1);
  await network.addPhone('Jonas');
  await app.press('Add people');
  await app.press(/^Invite Jonas/);

  await app.press(/^Person 01/, 'checkbox');

  expect(app.getByRole('checkbox', { name: /^Person 01/ })).not.toBeChecked();
});

test('explains why a full group takes nobody else', async () => {
  const { app } = await renderLargeGroupInfo(MAX_GROUP_MEMBERS);

  expect(app.getByText(/^This group is full/)).toBeOnTheScreen();
  expect(app.queryByText('Add people')).toBeNull();
});

test('mounts only the visible rows of an expanded list', async () => {
  const { app } = await renderLargeGroupInfo(MAX_GROUP_MEMBERS);
  const collapsedRowCount = app.getAllByText(/^Person/).length;

  await app.press('Show all members');

  const expandedRowCount = app.getAllByText(/^Person/).length;
  expect(expandedRowCount).toBeGreaterThan(collapsedRowCount);
  expect(expandedRowCount).toBeLessThan(MAX_GROUP_MEMBERS / 2);
});

test.each(['Edit', 'Add people'])(
  '%s is withdrawn when the admin role ends while it is open',
  async (buttonName) => {
    const { app, chatId } = await renderGroupInfo('deniz');
    await app.press(buttonName);

    app.groups.leaveGroup(chatId);

    expect(await app.findByText('You can’t change this group')).toBeOnTheScreen();
  },
);

test('each member reads a system message in their own language', async () => {
  const { network, deniz, chatId, ...phones } = await createConnectedGroup();
  await phones.mert.settings.updateSettings({ language: 'tr' });
  const elif = await renderGroupChat(network, phones.elif);
  const mert = await renderGroupChat(network, phones.mert);

  deniz.groups.updateDetails(chatId, RENAMED_DETAILS);

  expect(await elif.findByText('Deniz renamed the group to “Lake hike”')).toBeOnTheScreen();
  expect(await mert.findByText('Deniz grubun adını “Lake hike” olarak değiştirdi')).toBeOnTheScreen();
});

test('two members who have never met exchange messages after one prompt that names the group', async () => {
  const { network, deniz, mert, chatId, ...phones } = await createConnectedGroup();
  await network.setInRange(mert, false);
  const jonas = await renderApp(network, await addContact(network, deniz, 'Jonas'));
  const elif = await renderGroupChat(network, phones.elif);
  deniz.groups.addMembers(chatId, [jonas.installId]);
  await network.settleTraffic();
  jonas.messages.sendText(chatId, 'Hi, I’m new');

  const promptedApps = [elif, jonas].filter((app) => app.queryByText(/You’re both in “Ridge hike”/));
  expect(promptedApps.length).toBe(1);
  await promptedApps[0]?.press('Accept');

  expect(await findBubble(elif, /Hi, I’m new/)).toBeOnTheScreen();
});

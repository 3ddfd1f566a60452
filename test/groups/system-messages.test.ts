import { listMessages } from '../helpers/test-network';
import { createConnectedGroup, listSystemEvents, RENAMED_DETAILS } from './group-network';

const INITIAL_EVENTS_OF_ELIF = ['Deniz added Elif', 'Deniz added Mert'];

test('starts each chat with the creation or with the own addition', async () => {
  const { deniz, elif, mert, chatId } = await createConnectedGroup();

  expect(listSystemEvents(deniz, chatId)).toEqual(['Deniz created', 'Deniz added Mert']);
  expect(listSystemEvents(elif, chatId)).toEqual(INITIAL_EVENTS_OF_ELIF);
  expect(listSystemEvents(mert, chatId)).toEqual(['Deniz added Mert']);
});

test('does not count system messages as unread', async () => {
  const { elif, chatId } = await createConnectedGroup();

  expect(elif.chats.getChat(chatId)).toMatchObject({ unreadCount: 0 });
});

test('reports a new name and a new description', async () => {
  const { network, deniz, elif, chatId } = await createConnectedGroup();

  deniz.groups.updateDetails(chatId, { name: 'Lake hike', description: 'Sunday' });
  await network.settleTraffic();

  expect(listMessages(elif, chatId).slice(-2)).toMatchObject([
    { senderName: 'Deniz', systemEvent: { type: 'renamed', name: 'Lake hike' } },
    { senderName: 'Deniz', systemEvent: { type: 'descriptionChanged' } },
  ]);
});

test('reports a removal on every phone', async () => {
  const { network, deniz, mert, chatId } = await createConnectedGroup();

  deniz.groups.removeMember(chatId, mert.installId);
  await network.settleTraffic();

  for (const phone of network.phones)
    expect(listSystemEvents(phone, chatId).at(-1)).toBe('Deniz removed Mert');
});

test("reports the admin's leave and the new admin", async () => {
  const { network, deniz, elif, chatId } = await createConnectedGroup();

  deniz.groups.leaveGroup(chatId);
  await network.settleTraffic();

  expect(listSystemEvents(elif, chatId)).toEqual([
    ...INITIAL_EVENTS_OF_ELIF,
    'Deniz left',
    'Elif adminChanged',
  ]);
});

test('reports one leave, and no removal, when a later snapshot arrives before the leave', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  await network.setLinkInRange(elif, mert, false);
  mert.groups.leaveGroup(chatId);
  await network.settleTraffic();
  deniz.groups.updateDetails(chatId, RENAMED_DETAILS);
  await network.settleTraffic();

  await network.setLinkInRange(elif, mert, true);

  expect(listSystemEvents(elif, chatId)).toEqual([...INITIAL_EVENTS_OF_ELIF, 'Mert left', 'Deniz renamed']);
});

test('reports a repeated leave once', async () => {
  const { network, deniz, elif, mert, chatId } = await createConnectedGroup();
  await network.setLinkInRange(deniz, mert, false);
  mert.groups.leaveGroup(chatId);
  await network.settleTraffic();
  deniz.groups.updateDetails(chatId, RENAMED_DETAILS);

  await network.setLinkInRange(deniz, mert, true);

  expect(listSystemEvents(elif, chatId)).toEqual([...INITIAL_EVENTS_OF_ELIF, 'Mert left', 'Deniz renamed']);
});

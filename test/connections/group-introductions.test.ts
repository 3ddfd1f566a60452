import type { NetworkOptions } from '../../dev/network/device-network';
import { createConnectedPair, listMessageTexts } from '../helpers/test-network';
import { declineInvites, getPeerStatus, listInvites, recordAttempts } from './helpers/phone-state';

/** An admin who knows two people who have never met. */
async function createAdminWithContacts(options?: NetworkOptions) {
  const { network, hub, sender: admin, recipient: first } = await createConnectedPair(options);
  const second = await network.addPhone('Mert');
  await network.connectPhones(admin, second);

  async function createGroup() {
    const chatId = admin.groups.createGroup({ name: 'Camp', description: '' }, [
      first.installId,
      second.installId,
    ]);
    await network.settleTraffic();
    return chatId;
  }

  return { network, hub, admin, first, second, createGroup };
}

test.each(['ios', 'android'] as const)('prompts once and names the group on %s', async (os) => {
  const { first, second, createGroup } = await createAdminWithContacts({ os });

  await createGroup();

  expect([first, second].flatMap(listInvites)).toMatchObject([{ sharedGroupName: 'Camp', isKnown: false }]);
});

test('delivers a queued group message after the accept', async () => {
  const { network, first, second, createGroup } = await createAdminWithContacts();
  const chatId = await createGroup();
  first.messages.sendText(chatId, 'hi');

  await network.acceptInvites();

  expect(listMessageTexts(second, chatId)).toEqual(['hi']);
});

test('creates and opens no direct chat', async () => {
  const { network, first, second, createGroup } = await createAdminWithContacts();
  const onAccepted = jest.fn();
  for (const phone of [first, second]) phone.events.on('inviteAccepted', onAccepted);
  await createGroup();

  await network.acceptInvites();

  expect(onAccepted.mock.calls).toMatchObject([[{ direction: 'incoming', isGroupIntroduction: true }]]);
  const { chatId } = onAccepted.mock.calls[0][0];
  expect([first.chats.getChat(chatId), second.chats.getChat(chatId)]).toEqual([null, null]);
});

test('sends no further invite in either direction after a decline', async () => {
  const { network, hub, first, second, createGroup } = await createAdminWithContacts();
  await createGroup();
  const attempts = recordAttempts(hub);

  [first, second].forEach(declineInvites);
  await network.advanceTime(120_000);

  expect(attempts).toEqual([]);
});

test('stops after each member has ignored one prompt', async () => {
  const { network, hub, first, second, createGroup } = await createAdminWithContacts();
  await createGroup();
  const attempts = recordAttempts(hub);

  await network.advanceTime(300_000);

  expect(attempts).toHaveLength(1);
  expect(getPeerStatus(first, second)).toBe('available');
});

test('does not reveal a hidden member', async () => {
  const { first, second, createGroup } = await createAdminWithContacts();
  await first.settings.updateSettings({ visible: false });

  await createGroup();

  expect([first, second].flatMap(listInvites)).toEqual([]);
});

test('does not prompt when one member has auto-reconnect off', async () => {
  const { first, second, createGroup } = await createAdminWithContacts();
  await first.settings.updateSettings({ autoReconnect: false });

  await createGroup();

  expect([first, second].flatMap(listInvites)).toEqual([]);
});

test('names the group in a prompt that arrived before the snapshot', async () => {
  const { network, admin, second, createGroup } = await createAdminWithContacts();
  await network.setLinkInRange(admin, second, false);
  await createGroup();
  expect(listInvites(second)).toMatchObject([{ sharedGroupName: null }]);

  await network.setLinkInRange(admin, second, true);

  expect(listInvites(second)).toMatchObject([{ sharedGroupName: 'Camp' }]);
});

import type { NetworkOptions, SimulatedPhone } from '../../dev/network/device-network';
import { countOutboxItems, createConnectedPair, listMessageTexts } from '../helpers/test-network';
import { getPeerStatus, listInvites, recordAttempts } from './helpers/phone-state';

/** `center` has met `contact` and `otherCount` others, all now out of range. Each radio holds three connections. */
async function createStar(otherCount: number, options?: NetworkOptions) {
  const pair = await createConnectedPair({ connectionLimit: 3, linkProfile: 'bluetooth', ...options });
  const { network, hub, sender: center, recipient: contact, chatId } = pair;
  await network.setInRange(contact, false);
  const others: SimulatedPhone[] = [];
  for (let index = 0; index < otherCount; index += 1) {
    const phone = await network.addPhone(`Contact ${index}`);
    await network.connectPhones(center, phone);
    await network.setInRange(phone, false);
    others.push(phone);
  }
  const moveIntoRange = (phones: SimulatedPhone[]) =>
    phones.forEach(({ deviceId }) => hub.setInRange(deviceId, true));
  return { network, hub, center, contact, chatId, others, contacts: [contact, ...others], moveIntoRange };
}

/** The radio of `center` has just filled with three idle sessions. */
async function createFullRadio() {
  const star = await createStar(3);
  star.moveIntoRange(star.others);
  await star.network.advanceTime(2_000);
  expect(star.hub.countConnections(star.center.deviceId)).toBe(3);
  return star;
}

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  async function createTenQueues() {
    const star = await createStar(9, { os });
    const { center, contacts } = star;
    for (const { installId } of contacts)
      center.messages.sendText(center.chats.ensureDirectChat(installId), 'hi');
    star.moveIntoRange(contacts);
    return star;
  }

  test('reaches ten contacts with queued messages', async () => {
    const { network, center, contacts } = await createTenQueues();

    await network.advanceTime(15_000);

    const texts = contacts.map((phone) =>
      listMessageTexts(phone, phone.chats.ensureDirectChat(center.installId)),
    );
    expect(texts).toEqual(Array(10).fill(['hi']));
  });

  test('makes no attempt once ten contacts are idle', async () => {
    const { network, hub } = await createTenQueues();
    await network.advanceTime(30_000);
    const attempts = recordAttempts(hub);

    await network.advanceTime(300_000);

    expect(attempts).toEqual([]);
  });

  test('receives the queued messages of ten contacts', async () => {
    const { network, center, contacts, moveIntoRange } = await createStar(9, { os });
    for (const phone of contacts)
      phone.messages.sendText(phone.chats.ensureDirectChat(center.installId), 'hi');

    moveIntoRange(contacts);
    await network.advanceTime(45_000);

    expect(center.chats.listChats().map(({ id }) => listMessageTexts(center, id))).toEqual(
      Array(10).fill(['hi']),
    );
  });

  test('delivers a message from each of 16 group members to all others', async () => {
    const { network, center, contacts, moveIntoRange } = await createStar(14, { os });
    const memberIds = contacts.map(({ installId }) => installId);
    const chatId = center.groups.createGroup({ name: 'Camp', description: '' }, memberIds);
    for (const phone of contacts) {
      await network.setInRange(phone, true);
      await network.setInRange(phone, false);
    }
    for (const phone of network.phones) phone.messages.sendText(chatId, phone.displayName);

    moveIntoRange(contacts);
    const deadline = Date.now() + 90_000;
    while (Date.now() < deadline && network.phones.some(countOutboxItems)) await network.acceptInvites();

    expect(network.phones.map((phone) => listMessageTexts(phone, chatId).length)).toEqual(Array(16).fill(16));
  });
});

test('connects a contact with queued items before idle contacts', async () => {
  const { network, center, contact, chatId, others, moveIntoRange } = await createStar(5);
  await center.settings.updateSettings({ visible: false });
  center.messages.sendText(chatId, 'hi');

  moveIntoRange([...others, contact]);
  await network.advanceTime(500);

  expect(listMessageTexts(contact, chatId)).toEqual(['hi']);
});

test('frees a slot for the open chat', async () => {
  const { network, center, contact, chatId } = await createFullRadio();
  center.connections.setOpenChat(chatId);

  await network.setInRange(contact, true);

  expect(getPeerStatus(center, contact)).toBe('connected');
});

test('keeps the session of the open chat while it frees slots for others', async () => {
  const { network, center, contact, chatId, others, moveIntoRange } = await createStar(5);
  center.connections.setOpenChat(chatId);
  await network.setInRange(contact, true);
  for (const { installId } of others)
    center.messages.sendText(center.chats.ensureDirectChat(installId), 'hi');

  moveIntoRange(others);
  await network.advanceTime(30_000);

  expect(countOutboxItems(center)).toBe(0);
  expect(getPeerStatus(center, contact)).toBe('connected');
});

test('makes no attempt once five contacts are idle with the same person’s chat open', async () => {
  const { network, hub, center, contacts, moveIntoRange } = await createStar(4);
  for (const phone of contacts) phone.connections.setOpenChat(phone.chats.ensureDirectChat(center.installId));
  moveIntoRange(contacts);
  await network.advanceTime(60_000);
  const attempts = recordAttempts(hub);

  await network.advanceTime(300_000);

  expect(attempts).toEqual([]);
});

test('reopens the sessions that were closed as idle for new messages', async () => {
  const { network, center, contacts, moveIntoRange } = await createStar(4);
  moveIntoRange(contacts);
  await network.advanceTime(120_000);

  for (const { id } of center.chats.listChats()) center.messages.sendText(id, 'hi');
  await network.advanceTime(10_000);

  expect(countOutboxItems(center)).toBe(0);
});

test('sends a tapped invite from a full radio', async () => {
  const { network, center } = await createFullRadio();
  const stranger = await network.addPhone('Mert');
  await network.advanceTime(0);

  center.connections.invitePeer(stranger.installId);
  await network.advanceTime(1_200);

  expect(listInvites(stranger)).toHaveLength(1);
});

test('receives a tapped invite on a full radio', async () => {
  const { network, center } = await createFullRadio();
  const stranger = await network.addPhone('Mert');
  await network.advanceTime(0);

  stranger.connections.invitePeer(center.installId);
  await network.advanceTime(5_000);

  expect(listInvites(center)).toHaveLength(1);
});

test('receives the message of a hidden contact on a full radio', async () => {
  const { network, center, contact, chatId, moveIntoRange } = await createFullRadio();
  await contact.settings.updateSettings({ visible: false });
  contact.messages.sendText(chatId, 'hi');

  moveIntoRange([contact]);
  await network.advanceTime(70_000);

  expect(listMessageTexts(center, chatId)).toEqual(['hi']);
});

test('reaches a hidden contact again after closing its idle session', async () => {
  const { network, hub, center, contact, chatId } = await createStar(0);
  await contact.settings.updateSettings({ visible: false });
  await network.setInRange(contact, true);
  hub.setConnectionLimit(center.deviceId, 1);
  const stranger = await network.addPhone('Mert');
  await network.connectPhones(center, stranger);
  await network.setInRange(stranger, false);
  expect(getPeerStatus(center, contact)).toBeUndefined();

  center.messages.sendText(chatId, 'hi');
  await network.advanceTime(60_000);

  expect(listMessageTexts(contact, chatId)).toEqual(['hi']);
});

import { MAX_PROMPTS } from '@/services/connections/constants';

import { createConnectedPair } from '../helpers/test-network';
import {
  createStrangers,
  declineInvites,
  getPeerStatus,
  listInvites,
  recordAttempts,
} from './helpers/phone-state';
import { authenticateRawPeer, INVITE_RECORD } from './helpers/raw-peer';

async function createPendingInvite() {
  const strangers = await createStrangers();
  strangers.inviter.connections.invitePeer(strangers.invitee.installId);
  await strangers.network.settleTraffic();
  return strangers;
}

test('opens no connection between strangers without a tap', async () => {
  const { network, hub, inviter, invitee } = await createStrangers();
  const attempts = recordAttempts(hub);

  await network.advanceTime(60_000);

  expect(attempts).toEqual([]);
  expect(getPeerStatus(inviter, invitee)).toBe('available');
});

test('prompts for the invite of a stranger', async () => {
  const { inviter, invitee } = await createPendingInvite();

  expect(getPeerStatus(inviter, invitee)).toBe('inviting');
  expect(listInvites(invitee)).toMatchObject([
    { installId: inviter.installId, displayName: 'Deniz', isKnown: false, sharedGroupName: null },
  ]);
});

test('gives both phones a known contact and a direct chat on accept', async () => {
  const { network, inviter, invitee } = await createPendingInvite();

  await network.acceptInvites();

  for (const phone of [inviter, invitee]) {
    expect(phone.contacts.listContacts()).toMatchObject([{ known: true }]);
    expect(phone.chats.listChats()).toMatchObject([{ type: 'direct' }]);
  }
});

test('tells both phones which chat to open on accept', async () => {
  const { network, inviter, invitee } = await createPendingInvite();
  const onAccepted = jest.fn();
  for (const phone of [inviter, invitee]) phone.events.on('inviteAccepted', onAccepted);

  await network.acceptInvites();

  const chatId = inviter.chats.listChats()[0]?.id;
  expect(onAccepted.mock.calls).toEqual([
    [{ installId: inviter.installId, chatId, direction: 'incoming', isGroupIntroduction: false }],
    [{ installId: invitee.installId, chatId, direction: 'outgoing', isGroupIntroduction: false }],
  ]);
});

test('shows a decline and stores no contact', async () => {
  const { network, inviter, invitee } = await createPendingInvite();

  declineInvites(invitee);
  await network.settleTraffic();

  expect(getPeerStatus(inviter, invitee)).toBe('declined');
  expect([...inviter.contacts.listContacts(), ...invitee.contacts.listContacts()]).toEqual([]);
});

test.each([
  [25_000, 0],
  [30_000, 1],
])('%i ms after a decline, a stranger causes %i prompts', async (delayMs, expectedCount) => {
  const { network, inviter, invitee } = await createPendingInvite();
  declineInvites(invitee);
  await network.advanceTime(delayMs);

  inviter.connections.invitePeer(invitee.installId);
  await network.settleTraffic();

  expect(listInvites(invitee)).toHaveLength(expectedCount);
});

test('expires an unanswered invite', async () => {
  const { network, inviter, invitee } = await createPendingInvite();

  await network.advanceTime(30_000);

  expect(getPeerStatus(inviter, invitee)).toBe('noAnswer');
  expect(listInvites(invitee)).toEqual([]);
});

test('withdraws the invite of a phone that leaves range', async () => {
  const { network, inviter, invitee } = await createPendingInvite();

  await network.setInRange(inviter, false);

  expect(listInvites(invitee)).toEqual([]);
});

test('shows a failure when the radio refuses every attempt of a tap', async () => {
  const { network, inviter, invitee } = await createStrangers({ connectionLimit: 0 });

  inviter.connections.invitePeer(invitee.installId);
  await network.advanceTime(10_000);

  expect(getPeerStatus(inviter, invitee)).toBe('connectionFailed');
});

test('keeps the invite when the accept cannot be stored', async () => {
  const { network, invitee } = await createPendingInvite();
  invitee.device.disk.isFull = true;

  await expect(network.acceptInvites()).rejects.toThrow('disk is full');

  expect(listInvites(invitee)).toHaveLength(1);
});

test('starts no session when the inviter cannot store the contact', async () => {
  const { network, inviter, invitee } = await createPendingInvite();
  inviter.device.disk.isFull = true;

  listInvites(invitee).forEach(({ inviteId }) => invitee.connections.acceptInvite(inviteId));
  await network.settleTraffic();

  expect(getPeerStatus(inviter, invitee)).toBe('connectionFailed');
});

test('treats a tap on the inviter as an accept', async () => {
  const { network, inviter, invitee } = await createPendingInvite();

  invitee.connections.invitePeer(inviter.installId);
  await network.settleTraffic();

  expect(getPeerStatus(inviter, invitee)).toBe('connected');
});

test.each(['ios', 'android'] as const)('connects two people who tap each other at once on %s', async (os) => {
  const { network, hub, inviter, invitee } = await createStrangers({ os });
  const onAccepted = jest.fn();
  for (const phone of [inviter, invitee]) phone.events.on('inviteAccepted', onAccepted);

  inviter.connections.invitePeer(invitee.installId);
  invitee.connections.invitePeer(inviter.installId);
  await network.settleTraffic();

  expect([getPeerStatus(inviter, invitee), getPeerStatus(invitee, inviter)]).toEqual([
    'connected',
    'connected',
  ]);
  expect(hub.countConnections(inviter.deviceId)).toBe(1);
  expect(onAccepted).toHaveBeenCalledTimes(2);
});

test.each(['', 'x'.repeat(31)])('shows no prompt for the invalid name "%s"', async (displayName) => {
  const { hub, invitee } = await createStrangers();
  const rawPeer = await authenticateRawPeer(hub, 'raw', invitee.installId);

  await rawPeer.sendRecords({ type: 'invite', details: { kind: 'tapped', displayName } });

  expect(listInvites(invitee)).toEqual([]);
});

describe('during a flood of 20 invites', () => {
  async function createFloodedPair() {
    const pair = await createConnectedPair();
    const inviterIds: string[] = [];
    for (let index = 0; index < 20; index += 1) {
      const rawPeer = await authenticateRawPeer(pair.hub, `raw-${index}`, pair.recipient.installId);
      await rawPeer.sendRecords(INVITE_RECORD);
      inviterIds.push(rawPeer.peerId);
    }
    return { ...pair, inviterIds };
  }

  test('keeps the oldest prompts and closes the other connections', async () => {
    const { hub, recipient, inviterIds } = await createFloodedPair();

    expect(listInvites(recipient).map(({ installId }) => installId)).toEqual(
      inviterIds.slice(0, MAX_PROMPTS),
    );
    expect(hub.countConnections(recipient.deviceId)).toBe(MAX_PROMPTS + 1);
  });

  test('still accepts the invite of a contact', async () => {
    const { network, sender, recipient } = await createFloodedPair();
    await sender.settings.updateSettings({ visible: false });
    await network.setInRange(sender, false);

    await network.setInRange(sender, true);

    expect(getPeerStatus(recipient, sender)).toBe('connected');
  });
});

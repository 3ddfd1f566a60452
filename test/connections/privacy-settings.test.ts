import { createConnectedPair, listMessageTexts } from '../helpers/test-network';
import {
  createStrangers,
  getPeerStatus,
  listInvites,
  listPeers,
  recordAttempts,
} from './helpers/phone-state';

describe('blocking', () => {
  async function createBlockedSender() {
    const pair = await createConnectedPair();
    pair.recipient.contacts.setBlocked(pair.sender, true);
    return pair;
  }

  test('disconnects at once', async () => {
    const { hub, recipient } = await createBlockedSender();

    expect(hub.countConnections(recipient.deviceId)).toBe(0);
  });

  test('hides the blocked person', async () => {
    const { network, recipient } = await createBlockedSender();

    await network.settleTraffic();

    expect(listPeers(recipient)).toEqual([]);
  });

  test('declines a tapped invite without a prompt', async () => {
    const { network, sender, recipient } = await createBlockedSender();
    await network.settleTraffic();

    sender.connections.invitePeer(recipient.installId);
    await network.settleTraffic();

    expect(listInvites(recipient)).toEqual([]);
    expect(getPeerStatus(sender, recipient)).toBe('declined');
  });

  test('ends the automatic invites of the blocked person, even with a queued message', async () => {
    const { network, hub, sender, chatId } = await createBlockedSender();
    await network.settleTraffic();
    const attempts = recordAttempts(hub);

    sender.messages.sendText(chatId, 'queued');
    await network.advanceTime(120_000);

    expect(attempts).toEqual([]);
  });

  test('delivers the queued messages after unblocking', async () => {
    const { network, sender, recipient, chatId } = await createBlockedSender();
    sender.messages.sendText(chatId, 'queued');
    await network.settleTraffic();
    expect(listMessageTexts(recipient, chatId)).toEqual([]);

    recipient.contacts.setBlocked(sender, false);
    await network.settleTraffic();

    expect(listMessageTexts(recipient, chatId)).toEqual(['queued']);
  });

  test('reconnects when the second of two blocks is lifted', async () => {
    const { network, sender, recipient } = await createBlockedSender();
    await network.settleTraffic();
    sender.contacts.setBlocked(recipient, true);
    recipient.contacts.setBlocked(sender, false);
    await network.settleTraffic();

    sender.contacts.setBlocked(recipient, false);
    await network.settleTraffic();

    expect(getPeerStatus(sender, recipient)).toBe('connected');
  });

  test('declines the waiting invite of a stranger', async () => {
    const { network, inviter, invitee } = await createStrangers();
    inviter.connections.invitePeer(invitee.installId);
    await network.settleTraffic();

    invitee.contacts.setBlocked(inviter, true);
    await network.settleTraffic();

    expect(listInvites(invitee)).toEqual([]);
    expect(getPeerStatus(inviter, invitee)).toBe('declined');
  });
});

describe('a hidden phone', () => {
  async function createHiddenInviter() {
    const strangers = await createStrangers();
    await strangers.inviter.settings.updateSettings({ visible: false });
    await strangers.network.settleTraffic();
    return strangers;
  }

  test('lists others and is not listed', async () => {
    const { inviter, invitee } = await createHiddenInviter();

    expect(getPeerStatus(inviter, invitee)).toBe('available');
    expect(listPeers(invitee)).toEqual([]);
  });

  test('stays hidden through a restart', async () => {
    const { network, inviter, invitee } = await createHiddenInviter();
    const onNearbyChanged = jest.fn();
    invitee.events.on('nearbyChanged', onNearbyChanged);

    await network.restartPhone(inviter);
    await network.settleTraffic();

    expect(onNearbyChanged).not.toHaveBeenCalled();
  });

  test('can invite a stranger', async () => {
    const { network, inviter, invitee } = await createHiddenInviter();

    await network.connectPhones(inviter, invitee);

    expect(listPeers(invitee)).toMatchObject([{ displayName: 'Deniz', status: 'connected' }]);
  });

  test('is listed again when it becomes visible', async () => {
    const { network, inviter, invitee } = await createHiddenInviter();

    await inviter.settings.updateSettings({ visible: true });
    await network.settleTraffic();

    expect(getPeerStatus(invitee, inviter)).toBe('available');
  });
});

describe.each(['globally', 'for one contact'])('with auto-reconnect off %s', (scope) => {
  /** The recipient has the setting off, and the sender has just returned to range. */
  async function createReturnedSender() {
    const pair = await createConnectedPair();
    const { network, sender, recipient } = pair;
    const setAutoReconnect = async (autoReconnect: boolean) =>
      scope === 'globally'
        ? recipient.settings.updateSettings({ autoReconnect })
        : recipient.contacts.setAutoReconnect(sender.installId, autoReconnect);
    await setAutoReconnect(false);
    await network.setInRange(sender, false);
    await network.setInRange(sender, true);
    return { ...pair, setAutoReconnect };
  }

  test('forms no session and shows no prompt', async () => {
    const { sender, recipient } = await createReturnedSender();

    expect([getPeerStatus(sender, recipient), getPeerStatus(recipient, sender)]).toEqual([
      'available',
      'available',
    ]);
    expect(listInvites(recipient)).toEqual([]);
  });

  test('prompts for a tapped invite', async () => {
    const { network, sender, recipient } = await createReturnedSender();

    sender.connections.invitePeer(recipient.installId);
    await network.settleTraffic();

    expect(listInvites(recipient)).toMatchObject([{ installId: sender.installId, isKnown: true }]);
  });

  test('connects on a tap', async () => {
    const { network, sender, recipient } = await createReturnedSender();

    recipient.connections.invitePeer(sender.installId);
    await network.settleTraffic();

    expect(getPeerStatus(recipient, sender)).toBe('connected');
  });

  test('connects when the setting is turned on', async () => {
    const { network, sender, recipient, setAutoReconnect } = await createReturnedSender();

    await setAutoReconnect(true);
    await network.settleTraffic();

    expect(getPeerStatus(recipient, sender)).toBe('connected');
  });
});

import { createConnectedPair, listMessageTexts } from '../helpers/test-network';
import { createStrangers, getPeerStatus, listPeers, recordAttempts } from './helpers/phone-state';

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  test('reconnects a contact with one connection and no event for the UI', async () => {
    const { network, hub, sender, recipient } = await createConnectedPair({ os });
    await network.setInRange(recipient, false);
    const attempts = recordAttempts(hub);
    const onAccepted = jest.fn();
    for (const phone of [sender, recipient]) phone.events.on('inviteAccepted', onAccepted);

    await network.setInRange(recipient, true);

    expect(getPeerStatus(sender, recipient)).toBe('connected');
    expect(attempts).toHaveLength(1);
    expect(onAccepted).not.toHaveBeenCalled();
  });

  test('exchanges both queues when both phones invite at once', async () => {
    const { network, sender, recipient, chatId } = await createConnectedPair({ os });
    await network.setInRange(recipient, false);
    sender.messages.sendText(chatId, 'from Deniz');
    recipient.messages.sendText(chatId, 'from Elif');

    await network.setInRange(recipient, true);

    expect(listMessageTexts(sender, chatId)).toEqual(['from Deniz', 'from Elif']);
    expect(listMessageTexts(recipient, chatId)).toEqual(['from Elif', 'from Deniz']);
  });

  test.each(['sender', 'recipient'] as const)(
    'delivers after only the %s has lost the connection',
    async (role) => {
      const pair = await createConnectedPair({ os });
      pair.hub.makeConnectionsHalfOpen(pair[role].deviceId);

      pair.sender.messages.sendText(pair.chatId, 'hi');
      await pair.network.advanceTime(20_000);

      expect(listMessageTexts(pair.recipient, pair.chatId)).toEqual(['hi']);
    },
  );
});

test('shows a contact as out of range within 20 s of a silent link failure', async () => {
  const { network, hub, sender, recipient } = await createConnectedPair();

  hub.setLinkSilent(sender.deviceId, recipient.deviceId, true);
  await network.advanceTime(20_000);

  expect([...listPeers(sender), ...listPeers(recipient)]).toEqual([]);
});

test('shows a contact as out of range within 20 s when its endpoint is never reported lost', async () => {
  const { network, hub, sender, recipient } = await createConnectedPair();
  hub.setEndpointLostReported(false);

  hub.setInRange(recipient.deviceId, false);
  await network.advanceTime(20_000);

  expect(listPeers(sender)).toEqual([]);
});

test('removes the stale endpoint of a stranger', async () => {
  const { network, hub, inviter, invitee } = await createStrangers();
  hub.setEndpointLostReported(false);

  hub.setInRange(invitee.deviceId, false);
  await network.advanceTime(40_000);

  expect(listPeers(inviter)).toEqual([]);
});

test('lists a contact once when it returns with a new endpoint id', async () => {
  const { network, hub, sender, recipient } = await createConnectedPair();
  hub.setEndpointLostReported(false);
  await network.setInRange(recipient, false);

  await network.restartPhone(recipient);
  await network.setInRange(recipient, true);

  expect(listPeers(sender)).toMatchObject([{ installId: recipient.installId, status: 'connected' }]);
});

test('lists a contact once, under its full new name, when it returns renamed', async () => {
  const { network, sender, recipient } = await createConnectedPair();
  const displayName = 'Ğ'.repeat(30);
  await network.setInRange(recipient, false);

  recipient.identity.setDisplayName(displayName);
  await network.setInRange(recipient, true);

  expect(listPeers(sender)).toMatchObject([{ installId: recipient.installId, displayName }]);
});

test('lists a renamed stranger once while its previous endpoint remains', async () => {
  const { network, hub, inviter, invitee } = await createStrangers();
  hub.setEndpointLostReported(false);

  invitee.identity.setDisplayName('Elif K');
  await network.settleTraffic();

  expect(listPeers(inviter)).toMatchObject([{ displayName: 'Elif K' }]);
});

test('restarts discovery and advertising on returning to the foreground', async () => {
  const { network, hub, inviter, invitee } = await createStrangers();
  inviter.device.appState.setStatus('background');
  hub.setSuspended(inviter.deviceId, true);
  const newPhone = await network.addPhone('Mert');
  await network.settleTraffic();
  expect(getPeerStatus(invitee, inviter)).toBeUndefined();

  hub.setSuspended(inviter.deviceId, false);
  inviter.device.appState.setStatus('active');
  await network.advanceTime(100);

  expect([getPeerStatus(inviter, newPhone), getPeerStatus(invitee, inviter)]).toEqual([
    'available',
    'available',
  ]);
});

test('records when a contact was last in range', async () => {
  const { network, sender, recipient } = await createConnectedPair();
  await network.advanceTime(60_000);
  const departureTime = Date.now();

  await network.setInRange(recipient, false);

  expect(sender.contacts.getContact(recipient.installId)?.lastSeenAt).toBe(departureTime);
});

describe('when a full disk has closed every session for 5 minutes', () => {
  async function createFailingPair() {
    const pair = await createConnectedPair();
    pair.recipient.device.disk.isFull = true;
    pair.sender.messages.sendText(pair.chatId, 'hi');
    await pair.network.advanceTime(300_000);
    return pair;
  }

  test('waits at least 15 s between sessions', async () => {
    const { network, hub } = await createFailingPair();
    const attempts = recordAttempts(hub);

    await network.advanceTime(150_000);

    expect(attempts.length).toBeLessThanOrEqual(10);
  });

  test('delivers within the backoff cap once there is room', async () => {
    const { network, recipient, chatId } = await createFailingPair();

    recipient.device.disk.isFull = false;
    await network.advanceTime(31_000);

    expect(listMessageTexts(recipient, chatId)).toEqual(['hi']);
  });

  test('reconnects quickly again after a stable session', async () => {
    const { network, hub, sender, recipient, chatId } = await createFailingPair();
    recipient.device.disk.isFull = false;
    await network.advanceTime(65_000);

    hub.rejectNextSend(sender.deviceId);
    sender.messages.sendText(chatId, 'again');
    await network.advanceTime(1_000);

    expect(listMessageTexts(recipient, chatId)).toEqual(['hi', 'again']);
  });
});

import {
  acceptEveryInvite,
  createConnectedPeers,
  createDiscoveredPeers,
  sendInvite,
  startTransportPeer,
} from './helpers/transport-peer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('presents an invite with the authenticated id of its sender', async () => {
  const { lower, higher } = await createDiscoveredPeers();

  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(higher.events.invite.mock.calls).toEqual([
    [{ inviteId: expect.any(String), peerId: lower.peerId, kind: 'tapped', displayName: lower.deviceId }],
  ]);
});

test('refuses to send before the invite is accepted', async () => {
  const { lower, higher } = await createDiscoveredPeers();
  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);

  await expect(lower.transport.send(higher.peerId, '{}')).rejects.toThrow('is not connected');
});

test('reports a decline although a close does not flush', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers();
  higher.transport.on('invite', ({ inviteId }) => higher.transport.decline(inviteId));

  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(lower.events.inviteFailed.mock.calls).toEqual([[higher.peerId, 'declined']]);
  expect(hub.countConnections(higher.deviceId)).toBe(0);
});

test('expires an unanswered invite on both sides after 30 s', async () => {
  const { lower, higher } = await createDiscoveredPeers();
  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(29_000);
  expect(lower.events.inviteFailed).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(2_000);

  expect(lower.events.inviteFailed.mock.calls).toEqual([[higher.peerId, 'noAnswer']]);
  expect(higher.events.inviteWithdrawn).toHaveBeenCalledTimes(1);
});

test('ignores the acceptance of a withdrawn invite', async () => {
  const { lower, higher } = await createDiscoveredPeers();
  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);
  lower.transport.cancelInvite(higher.peerId);
  await jest.advanceTimersByTimeAsync(1_000);

  higher.transport.accept(higher.events.inviteWithdrawn.mock.calls[0][0]);

  expect(higher.events.connected).not.toHaveBeenCalled();
});

test('gives up on an endpoint that does not answer after 20 s', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers();
  hub.setLinkSilent(lower.deviceId, higher.deviceId, true);

  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(lower.events.inviteFailed.mock.calls).toEqual([[higher.peerId, 'timeout']]);
});

test('reports the refusal of a full radio', async () => {
  const { lower, higher } = await createDiscoveredPeers({ connectionLimit: 0 });

  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(lower.events.inviteFailed.mock.calls).toEqual([[higher.peerId, 'refused']]);
});

describe.each(['ios', 'android'] as const)('simultaneous invites on %s', (os) => {
  test.each([-45, -25, -5, 0, 5, 25, 45])(
    'form one session when the higher id is %i ms later',
    async (delayMs) => {
      const { hub, lower, higher } = await createDiscoveredPeers({ os });
      const [first, second] = delayMs < 0 ? [higher, lower] : [lower, higher];
      acceptEveryInvite(lower);
      acceptEveryInvite(higher);

      sendInvite(first, second);
      await jest.advanceTimersByTimeAsync(Math.abs(delayMs));
      sendInvite(second, first);
      await jest.advanceTimersByTimeAsync(1_000);

      for (const peer of [lower, higher]) {
        expect(peer.events.connected).toHaveBeenCalledTimes(1);
        expect(peer.events.disconnected).not.toHaveBeenCalled();
        expect(hub.countConnections(peer.deviceId)).toBe(1);
      }
    },
  );
});

test('keeps the connection of the lower installId when two invites cross', async () => {
  const { lower, higher } = await createDiscoveredPeers({ os: 'ios' });

  sendInvite(higher, lower);
  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(higher.events.invite).toHaveBeenCalledTimes(1);
  expect(lower.events.invite).not.toHaveBeenCalled();
});

test('replaces a half-open session with a newer connection from the same initiator', async () => {
  const { hub, inviter, invitee } = await createConnectedPeers();
  const transitions: string[] = [];
  invitee.transport.on('connected', () => transitions.push('connected'));
  invitee.transport.on('disconnected', () => transitions.push('disconnected'));
  hub.makeConnectionsHalfOpen(inviter.deviceId);
  await jest.advanceTimersByTimeAsync(0);

  sendInvite(inviter, invitee);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(transitions).toEqual(['disconnected', 'connected']);
});

test('answers the invite of a higher installId once its half-open session has timed out', async () => {
  const { hub, inviter: lower, invitee: higher } = await createConnectedPeers();
  acceptEveryInvite(lower);
  hub.makeConnectionsHalfOpen(higher.deviceId);
  await jest.advanceTimersByTimeAsync(0);

  sendInvite(higher, lower);
  await jest.advanceTimersByTimeAsync(16_000);

  expect(higher.transport.isConnected(lower.peerId)).toBe(true);
});

test('reaches a peer on the second attempt when an impostor advertises the same id', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers();
  acceptEveryInvite(higher);
  startTransportPeer(hub, 'impostor').transport.startAdvertising({ iid: higher.peerId, n: 'Impostor' });
  await jest.advanceTimersByTimeAsync(0);
  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);
  expect(lower.events.inviteFailed.mock.calls).toEqual([[higher.peerId, 'protocolError']]);

  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(higher.transport.isConnected(lower.peerId)).toBe(true);
});

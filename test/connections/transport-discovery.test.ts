import { acceptEveryInvite, createDiscoveredPeers, sendInvite } from './helpers/transport-peer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('does not report its own endpoint', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers({ os: 'android' });

  hub.setSelfDiscovery(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(lower.events.peerFound.mock.calls).toEqual([[higher.peerId, higher.deviceId]]);
});

test('ignores an endpoint with a malformed name', async () => {
  const { hub, lower } = await createDiscoveredPeers();

  await hub.createModule('printer').startAdvertising('Office printer');
  await jest.advanceTimersByTimeAsync(0);

  expect(lower.events.peerFound).toHaveBeenCalledTimes(1);
});

test('reports no change while discovery restarts', async () => {
  const { lower } = await createDiscoveredPeers();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(lower.events.peerFound).toHaveBeenCalledTimes(1);
  expect(lower.events.peerLost).not.toHaveBeenCalled();
});

test('invites the newest endpoint of a peer', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers();
  acceptEveryInvite(higher);
  hub.setEndpointLostReported(false);
  hub.changeEndpointId(higher.deviceId);
  await jest.advanceTimersByTimeAsync(0);

  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(lower.transport.isConnected(higher.peerId)).toBe(true);
});

test('keeps a peer when its previous endpoint expires', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers();
  hub.setEndpointLostReported(false);

  hub.changeEndpointId(higher.deviceId);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(lower.events.peerLost).not.toHaveBeenCalled();
});

test('ends an attempt at once when its endpoint is lost', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers();
  sendInvite(lower, higher);

  hub.setInRange(higher.deviceId, false);
  await jest.advanceTimersByTimeAsync(0);

  expect(lower.events.inviteFailed.mock.calls).toEqual([[higher.peerId, 'linkLost']]);
});

test('loses every peer when browsing stops', async () => {
  const { lower, higher } = await createDiscoveredPeers();

  lower.transport.stopBrowsing();

  expect(lower.events.peerLost.mock.calls).toEqual([[higher.peerId]]);
});

import { MAX_UNACCEPTED_CONNECTIONS } from '@/transport/constants';
import type { TransportRecord } from '@/transport/records';

import type { Transmission } from '../../dev/hub/hub-connections';
import { authenticateRawPeer, INVITE_RECORD, openRawConnection } from './helpers/raw-peer';
import {
  acceptEveryInvite,
  createConnectedPeers,
  createDiscoveredPeers,
  listReceivedPackets,
  sendInvite,
} from './helpers/transport-peer';

const PACKET_RECORD: TransportRecord = { type: 'packet', json: '{}' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each([
  ['an empty frame', [0, 0]],
  ['a truncated key', [0, 3, 1, 2, 3]],
  ['the prefix of an oversized frame', [0xff, 0xff]],
])('closes a connection that starts with %s', async (_, bytes) => {
  const { hub, lower } = await createDiscoveredPeers();
  const connection = await openRawConnection(hub, 'raw', lower.peerId);

  hub.injectBytes({ sourceDeviceId: 'raw', targetDeviceId: lower.deviceId, bytes: Uint8Array.from(bytes) });
  await jest.advanceTimersByTimeAsync(100);

  expect(connection.isOpen()).toBe(false);
});

test('closes a connection that sends nothing for 10 s', async () => {
  const { hub, lower } = await createDiscoveredPeers();
  const connection = await openRawConnection(hub, 'raw', lower.peerId);
  expect(connection.isOpen()).toBe(true);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(connection.isOpen()).toBe(false);
});

test('closes a connection that sends heartbeats and no invite', async () => {
  const { hub, lower } = await createDiscoveredPeers();
  const rawPeer = await authenticateRawPeer(hub, 'raw', lower.peerId);
  await jest.advanceTimersByTimeAsync(5_000);

  await rawPeer.sendRecords({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(rawPeer.isOpen()).toBe(false);
});

test.each<[string, TransportRecord[]]>([
  ['a packet before its invite', [PACKET_RECORD]],
  ['a packet before the answer', [INVITE_RECORD, PACKET_RECORD]],
  ['an accept of its own invite', [INVITE_RECORD, { type: 'accept' }, PACKET_RECORD]],
  ['a second invite', [INVITE_RECORD, INVITE_RECORD]],
])('closes a connection that sends %s', async (_, records) => {
  const { hub, lower } = await createDiscoveredPeers();
  const rawPeer = await authenticateRawPeer(hub, 'raw', lower.peerId);

  await rawPeer.sendRecords(...records);

  expect(rawPeer.isOpen()).toBe(false);
  expect(lower.events.connected).not.toHaveBeenCalled();
  expect(listReceivedPackets(lower)).toEqual([]);
});

test.each([
  ['a record of an unknown type', [200, 0, 0]],
  ['a record that is longer than its frame', [5, 0, 9, 1]],
  ['an accept', [1, 0, 0]],
])('closes only the session that sends %s', async (_, plaintext) => {
  const { hub, invitee } = await createConnectedPeers();
  const rawPeer = await authenticateRawPeer(hub, 'raw', invitee.peerId);
  await rawPeer.sendRecords(INVITE_RECORD);

  await rawPeer.sendPlaintext(Uint8Array.from(plaintext));

  expect(invitee.events.disconnected.mock.calls).toEqual([[rawPeer.peerId]]);
});

test('does not deliver a replayed frame', async () => {
  const { hub, inviter, invitee } = await createConnectedPeers();
  const transmissions: Transmission[] = [];
  hub.observeBytes((transmission) => transmissions.push(transmission));
  await inviter.transport.send(invitee.peerId, 'once');

  transmissions.forEach((transmission) => hub.injectBytes(transmission));
  await jest.advanceTimersByTimeAsync(100);

  expect(listReceivedPackets(invitee)).toEqual(['once']);
  expect(invitee.transport.isConnected(inviter.peerId)).toBe(false);
});

test('gives no invite to a device that replays a recorded handshake', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers();
  const transmissions: Transmission[] = [];
  hub.observeBytes((transmission) => transmissions.push(transmission));
  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);
  const connection = await openRawConnection(hub, 'raw', higher.peerId);

  for (const transmission of transmissions.filter(
    ({ sourceDeviceId }) => sourceDeviceId === lower.deviceId,
  )) {
    hub.injectBytes({ ...transmission, sourceDeviceId: 'raw' });
  }
  await jest.advanceTimersByTimeAsync(100);

  expect(connection.isOpen()).toBe(false);
  expect(higher.events.invite).toHaveBeenCalledTimes(1);
});

describe('with 20 connections that send nothing', () => {
  async function createFloodedPeers() {
    const peers = await createDiscoveredPeers();
    for (let index = 0; index < 20; index += 1)
      await openRawConnection(peers.hub, `raw-${index}`, peers.higher.peerId);
    return peers;
  }

  test('holds only MAX_UNACCEPTED_CONNECTIONS', async () => {
    const { hub, higher } = await createFloodedPeers();

    expect(hub.countConnections(higher.deviceId)).toBe(MAX_UNACCEPTED_CONNECTIONS);
  });

  test('still connects another peer', async () => {
    const { lower, higher } = await createFloodedPeers();
    acceptEveryInvite(higher);

    sendInvite(lower, higher);
    await jest.advanceTimersByTimeAsync(1_000);

    expect(lower.transport.isConnected(higher.peerId)).toBe(true);
  });
});

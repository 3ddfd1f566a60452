import { MAX_RECORD_BODY_BYTES } from '@/transport/records';

import { LINK_PROFILES } from '../../dev/hub/link-profiles';
import {
  acceptEveryInvite,
  createConnectedPeers,
  createDiscoveredPeers,
  listReceivedPackets,
  sendInvite,
} from './helpers/transport-peer';

const CHUNK = {
  messageId: '0f1e2d3c-4b5a-8978-8796-a5b4c3d2e1f0',
  byteOffset: 32_768,
  bytes: new Uint8Array(16_384).fill(7),
};
const SMALL_PACKET = 'x'.repeat(250);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each(['exact', 'split', 'coalesced'] as const)(
  'delivers packets in order with %s reads',
  async (readMode) => {
    const { hub, inviter, invitee } = await createConnectedPeers();
    hub.setReadMode(readMode);
    const packets = [
      '"ığ"',
      'x'.repeat(MAX_RECORD_BODY_BYTES),
      ...Array.from({ length: 100 }, (_, index) => `${index}`),
    ];

    packets.forEach((json) => void inviter.transport.send(invitee.peerId, json));
    await jest.advanceTimersByTimeAsync(1_000);

    expect(listReceivedPackets(invitee)).toEqual(packets);
  },
);

test('delivers the largest packet directly after the accept', async () => {
  const { hub, lower, higher } = await createDiscoveredPeers();
  const json = 'x'.repeat(MAX_RECORD_BODY_BYTES);
  hub.setReadMode('coalesced');
  acceptEveryInvite(higher);
  higher.transport.on('connected', (peerId) => void higher.transport.send(peerId, json));

  sendInvite(lower, higher);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listReceivedPackets(lower)).toEqual([json]);
});

test('delivers a chunk', async () => {
  const { inviter, invitee } = await createConnectedPeers();

  await invitee.transport.sendChunk(inviter.peerId, CHUNK);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(inviter.events.chunk.mock.calls).toEqual([[invitee.peerId, CHUNK]]);
});

test('sends a packet ahead of waiting chunks', async () => {
  const { inviter, invitee } = await createConnectedPeers();
  const arrivals: string[] = [];
  invitee.transport.on('chunk', () => arrivals.push('chunk'));
  invitee.transport.on('packet', () => arrivals.push('packet'));

  void inviter.transport.sendChunk(invitee.peerId, CHUNK);
  void inviter.transport.send(invitee.peerId, '{}');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(arrivals).toEqual(['packet', 'chunk']);
});

test('emits no further packet of a frame after a listener disconnects', async () => {
  const { inviter, invitee } = await createConnectedPeers();
  invitee.transport.on('packet', (peerId) => invitee.transport.disconnect(peerId));

  void inviter.transport.send(invitee.peerId, 'first');
  void inviter.transport.send(invitee.peerId, 'second');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listReceivedPackets(invitee)).toEqual(['first']);
});

test('keeps an idle session open', async () => {
  const { inviter, invitee } = await createConnectedPeers();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(inviter.transport.isConnected(invitee.peerId)).toBe(true);
});

test('closes a session after 15 s of silence', async () => {
  const { hub, inviter, invitee } = await createConnectedPeers();

  hub.setLinkSilent(inviter.deviceId, invitee.deviceId, true);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(inviter.events.disconnected.mock.calls).toEqual([[invitee.peerId]]);
});

test('closes the session when a send is rejected on a live link', async () => {
  const { hub, inviter, invitee } = await createConnectedPeers();
  hub.rejectNextSend(inviter.deviceId);

  await expect(inviter.transport.send(invitee.peerId, '{}')).rejects.toThrow('sendBytes failed');

  expect(inviter.transport.isConnected(invitee.peerId)).toBe(false);
});

test('delivers no packet that follows lost bytes', async () => {
  const { hub, inviter, invitee } = await createConnectedPeers();
  hub.setSendsLost(inviter.deviceId, true);
  await inviter.transport.send(invitee.peerId, 'lost');
  hub.setSendsLost(inviter.deviceId, false);

  await inviter.transport.send(invitee.peerId, 'later');
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listReceivedPackets(invitee)).toEqual([]);
  expect(inviter.transport.isConnected(invitee.peerId)).toBe(false);
});

test('rejects the waiting sends on disconnect', async () => {
  const { inviter, invitee } = await createConnectedPeers();
  const send = inviter.transport.send(invitee.peerId, '{}');

  inviter.transport.disconnect(invitee.peerId);

  await expect(send).rejects.toThrow('closed with reason cancelled');
});

test('tells the peer that a session was closed for being idle', async () => {
  const { inviter, invitee } = await createConnectedPeers();

  inviter.transport.closeIdleSession(invitee.peerId);
  await jest.advanceTimersByTimeAsync(100);

  expect(invitee.events.idleClosed.mock.calls).toEqual([[inviter.peerId]]);
});

test('leaves no timer after dispose', async () => {
  const { inviter, invitee } = await createConnectedPeers();

  inviter.transport.dispose();
  invitee.transport.dispose();
  await jest.advanceTimersByTimeAsync(100);

  expect(jest.getTimerCount()).toBe(0);
});

describe('on the bluetooth profile', () => {
  const { bytesPerSecond, roundTripMs } = LINK_PROFILES.bluetooth;

  test('delivers the first packet of a full window in both directions within 3 round trips', async () => {
    const { lower, higher } = await createDiscoveredPeers({ linkProfile: 'bluetooth' });
    acceptEveryInvite(higher);
    for (const { transport } of [lower, higher]) {
      transport.on('connected', (peerId) => {
        for (let index = 0; index < 256; index += 1) void transport.send(peerId, SMALL_PACKET);
      });
    }
    sendInvite(lower, higher);
    // The hub opens a connection in one round trip.
    await jest.advanceTimersByTimeAsync(roundTripMs);

    await jest.advanceTimersByTimeAsync(3 * roundTripMs);

    expect(lower.events.packet).toHaveBeenCalled();
    expect(higher.events.packet).toHaveBeenCalled();
  });

  test('fills 95% of the link with packets of 250 bytes', async () => {
    const { inviter, invitee } = await createConnectedPeers({ linkProfile: 'bluetooth' });

    for (let index = 0; index < 1_000; index += 1) void inviter.transport.send(invitee.peerId, SMALL_PACKET);
    await jest.advanceTimersByTimeAsync(((1_000 * SMALL_PACKET.length) / (0.95 * bytesPerSecond)) * 1_000);

    expect(invitee.events.packet).toHaveBeenCalledTimes(1_000);
  });

  test('adds less than 1% to a chunk', async () => {
    const { hub, inviter, invitee } = await createConnectedPeers({ linkProfile: 'bluetooth' });
    const writeLengths: number[] = [];
    hub.observeBytes(({ bytes }) => writeLengths.push(bytes.length));

    await inviter.transport.sendChunk(invitee.peerId, CHUNK);

    expect(writeLengths).toHaveLength(1);
    expect(writeLengths[0]).toBeLessThan(1.01 * CHUNK.bytes.length);
  });
});

import { deriveInstallId } from '@/protocol/ids';
import { createKeyPair, KEY_BYTES } from '@/transport/key-pair';
import { PeerTransport } from '@/transport/peer-transport';
import type { PeerTransportEvents, TransportDependencies } from '@/transport/transport-types';

import { createFakeCipher, createFakeRandomSource } from '../../../dev/fakes/fake-crypto';
import { Hub, type HubOptions } from '../../../dev/hub/hub';

const EVENT_NAMES = [
  'peerFound',
  'peerLost',
  'availabilityChanged',
  'invite',
  'inviteWithdrawn',
  'inviteAccepted',
  'inviteFailed',
  'idleClosed',
  'connected',
  'disconnected',
  'packet',
  'chunk',
] as const;

/** A `PeerTransport` with no services above it. */
interface TransportPeer {
  deviceId: string;
  peerId: string;
  transport: PeerTransport;
  events: Record<keyof PeerTransportEvents, jest.Mock>;
}

/** The same `deviceId` gets the same key pair, so a second call is a restart. */
export function createTransportDependencies(hub: Hub, deviceId: string): TransportDependencies {
  return {
    nearby: hub.createModule(deviceId),
    cipher: createFakeCipher(),
    random: createFakeRandomSource(),
    keyPair: createKeyPair(createFakeRandomSource(deviceId).getRandomBytes(KEY_BYTES)),
  };
}

export function startTransportPeer(hub: Hub, deviceId: string): TransportPeer {
  const dependencies = createTransportDependencies(hub, deviceId);
  const peerId = deriveInstallId(dependencies.keyPair.publicKey);
  const transport = new PeerTransport(dependencies);
  const events = {} as TransportPeer['events'];
  for (const name of EVENT_NAMES) {
    events[name] = jest.fn();
    transport.on(name, events[name]);
  }
  transport.startAdvertising({ iid: peerId, n: deviceId });
  transport.startBrowsing();
  return { deviceId, peerId, transport, events };
}

export function sendInvite(inviter: TransportPeer, invitee: { peerId: string }): void {
  inviter.transport.invite(invitee.peerId, { kind: 'tapped', displayName: inviter.deviceId });
}

export function acceptEveryInvite({ transport }: TransportPeer): void {
  transport.on('invite', ({ inviteId }) => transport.accept(inviteId));
}

/** `lower` has the lower installId. */
export async function createDiscoveredPeers(options?: HubOptions) {
  const hub = new Hub(options);
  const first = startTransportPeer(hub, 'Deniz');
  const second = startTransportPeer(hub, 'Mert');
  await jest.advanceTimersByTimeAsync(0);
  return first.peerId < second.peerId
    ? { hub, lower: first, higher: second }
    : { hub, lower: second, higher: first };
}

/** `inviter` has the lower installId. */
export async function createConnectedPeers(options?: HubOptions) {
  const { hub, lower: inviter, higher: invitee } = await createDiscoveredPeers(options);
  acceptEveryInvite(invitee);
  sendInvite(inviter, invitee);
  await jest.advanceTimersByTimeAsync(1_000);
  return { hub, inviter, invitee };
}

export function listReceivedPackets(peer: TransportPeer): string[] {
  return peer.events.packet.mock.calls.map(([, json]) => json);
}

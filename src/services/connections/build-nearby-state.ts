import { shallow } from 'zustand/vanilla/shallow';

import type { ConnectionContext } from './connection-context';
import { chooseInviteKind } from './connection-rules';
import type { IncomingInvite, NearbyAvailability, NearbyPeer, NearbyState, PeerStatus } from './nearby-state';
import type { Peer } from './peer';

function reuseIfEqual<Value>(next: Value, previous: Value | undefined): Value {
  return previous !== undefined && shallow(previous, next) ? previous : next;
}

function getPeerStatus(context: ConnectionContext, peer: Peer): PeerStatus {
  if (peer.isConnected) return 'connected';
  if (peer.isTapped) return 'inviting';
  if (peer.tapResult) return peer.tapResult;
  // A peer that waits for a slot can wait for long, and a tap gets it one.
  const isConnecting = !peer.prompt && !peer.wasRefused && chooseInviteKind(context, peer) !== null;
  return isConnecting ? 'connecting' : 'available';
}

function buildPeers(context: ConnectionContext, previous: NearbyState): Record<string, NearbyPeer> {
  const nearbyPeers: Record<string, NearbyPeer> = {};
  for (const peer of context.peers.values()) {
    if (peer.isBlocked || !(peer.isDiscovered || peer.isConnected || peer.isTapped)) continue;
    const { installId, displayName, isKnown } = peer;
    const nearbyPeer = { installId, displayName, isKnown, status: getPeerStatus(context, peer) };
    nearbyPeers[installId] = reuseIfEqual(nearbyPeer, previous.peers[installId]);
  }
  return reuseIfEqual(nearbyPeers, previous.peers);
}

function buildInvites(context: ConnectionContext, previous: NearbyState): IncomingInvite[] {
  const invites = [...context.peers.values()]
    .flatMap((peer) => (peer.prompt ? { peer, ...peer.prompt } : []))
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber)
    .map(({ inviteId, peer: { installId, displayName, isKnown, contact } }) =>
      reuseIfEqual(
        { inviteId, installId, displayName, isKnown, sharedGroupName: contact?.sharedGroupName ?? null },
        previous.invites.find((invite) => invite.inviteId === inviteId),
      ),
    );
  return reuseIfEqual(invites, previous.invites);
}

/** Each part that equals its counterpart in `previous` keeps its identity, so it does not render again. */
export function buildNearbyState(
  context: ConnectionContext,
  availability: NearbyAvailability,
  previous: NearbyState,
): NearbyState {
  const state = {
    availability,
    peers: buildPeers(context, previous),
    invites: buildInvites(context, previous),
  };
  return reuseIfEqual(state, previous);
}

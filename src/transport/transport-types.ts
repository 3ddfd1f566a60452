import type { Cipher, NearbyTransportModule, RandomSource } from '@/platform/interfaces';

import type { Availability } from './availability';
import type { KeyPair } from './key-pair';
import type { PacketTransportEvents } from './packet-transport';
import type { InviteDetails } from './records';

export interface TransportDependencies {
  nearby: NearbyTransportModule;
  cipher: Cipher;
  random: RandomSource;
  keyPair: KeyPair;
}

export type CloseReason =
  /** A radio did not open the connection. The usual cause is that one of the two is full. */
  | 'refused'
  /** The connection did not open, or the handshake did not finish, in time. */
  | 'timeout'
  /** The peer stopped sending heartbeats. */
  | 'silence'
  /** The peer or the radio closed the connection, or a send failed. */
  | 'linkLost'
  /** The peer failed authentication, or sent a malformed frame or a record that its state does not allow. */
  | 'protocolError'
  | 'declined'
  | 'noAnswer'
  /** Either side needed the radio for another peer. */
  | 'idle'
  /** This side ended the connection. */
  | 'cancelled';

/** An invite from an authenticated peer. Its `displayName` is not validated. */
export interface Invite extends InviteDetails {
  inviteId: string;
  peerId: string;
}

export interface PeerTransportEvents extends PacketTransportEvents {
  /** Repeats for a discovered peer when it gains an endpoint or changes its name. */
  peerFound: (peerId: string, displayName: string) => void;
  /** The last endpoint of `peerId` is gone. A connection to it can still be open. */
  peerLost: (peerId: string) => void;
  availabilityChanged: (availability: Availability) => void;
  /** Replaces an outgoing invite to the same peer, which then has no event of its own. */
  invite: (invite: Invite) => void;
  /** An unanswered incoming invite expired, or its connection closed. */
  inviteWithdrawn: (inviteId: string) => void;
  /** `peerId` accepted an outgoing invite. `connected` follows, unless a listener calls `cancelInvite`. */
  inviteAccepted: (peerId: string) => void;
  inviteFailed: (peerId: string, reason: CloseReason) => void;
  /** Precedes the `disconnected` event of a session that either side closed with `closeIdleSession`. */
  idleClosed: (peerId: string) => void;
}

import type { Availability } from '@/transport/availability';

export type NearbyAvailability = Availability;

export type PeerStatus =
  /** Discovered, with no connection and no attempt in progress. */
  | 'available'
  /** An automatic invite is in progress, or waits for its retry. */
  | 'connecting'
  /** An invite that the user tapped is in progress. */
  | 'inviting'
  | 'connected'
  /** The three results of a tapped invite that formed no session. The peer can be invited again. */
  | 'declined'
  | 'noAnswer'
  | 'connectionFailed';

/** A peer that is discovered or connected. A blocked peer is never listed. */
export interface NearbyPeer {
  installId: string;
  displayName: string;
  status: PeerStatus;
  isKnown: boolean;
}

export interface IncomingInvite {
  inviteId: string;
  installId: string;
  displayName: string;
  isKnown: boolean;
  /** The name of a group that lists both devices; null when there is none. */
  sharedGroupName: string | null;
}

export interface NearbyState {
  availability: NearbyAvailability;
  /** Keyed by installId, in order of discovery. An unchanged peer keeps its object identity. */
  peers: Record<string, NearbyPeer>;
  /** Oldest first. An invite leaves the list when it is answered, withdrawn or expired. */
  invites: IncomingInvite[];
}

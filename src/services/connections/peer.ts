import type { InviteKind } from '@/transport/records';
import type { Contact } from '@/types/contact';
import { Timer } from '@/utils/timer';

import type { PeerStatus } from './nearby-state';

/** What this device knows about a peer that is discovered, invited, inviting or connected. */
export class Peer {
  isDiscovered = false;
  isConnected = false;
  outgoingInviteKind: InviteKind | null = null;
  /** The incoming invite that waits for the user's answer. */
  prompt: { inviteId: string; kind: InviteKind; sequenceNumber: number } | null = null;

  /** True from a tap until its result. It also counts as consent to an invite from this peer. */
  isTapped = false;
  tapResult: Extract<PeerStatus, 'declined' | 'noAnswer' | 'connectionFailed'> | null = null;
  /** Runs while a failed attempt of the tap is retried. */
  readonly tapWindowTimer = new Timer();

  /** Why automatic invites have stopped. A tap or a rediscovery ends every kind of pause. */
  pauseReason: 'declined' | 'noAnswer' | 'idle' | null = null;
  /** True when a radio refused the latest attempt. */
  wasRefused = false;
  /** Failed attempts and short sessions since the last stable session. */
  failureCount = 0;
  /** No attempt starts while it runs. */
  readonly retryTimer = new Timer();
  readonly stabilityTimer = new Timer();
  /** A lower bound of the time since the last packet or chunk from this peer. */
  idleMs = 0;

  constructor(
    readonly installId: string,
    /** The name in the latest advertisement or invite. */
    public announcedName: string,
    public contact: Contact | null,
  ) {}

  /** Anyone can advertise a contact's id, so a stored name takes precedence. */
  get displayName(): string {
    return this.contact?.known || this.contact?.sharedGroupName
      ? this.contact.displayName
      : this.announcedName;
  }

  get isKnown(): boolean {
    return this.contact?.known ?? false;
  }

  get isBlocked(): boolean {
    return this.contact?.blocked ?? false;
  }

  get hasConnection(): boolean {
    return this.isConnected || this.outgoingInviteKind !== null || this.prompt !== null;
  }

  resetBackoff(): void {
    this.failureCount = 0;
    this.retryTimer.stop();
  }

  stopTimers(): void {
    this.tapWindowTimer.stop();
    this.retryTimer.stop();
    this.stabilityTimer.stop();
  }
}

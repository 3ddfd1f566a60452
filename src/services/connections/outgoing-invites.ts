import { getIdentity } from '@/database/identity-repository';
import { MAX_UNACCEPTED_CONNECTIONS } from '@/transport/constants';
import type { CloseReason } from '@/transport/transport-types';
import { Timer } from '@/utils/timer';

import type { ConnectionContext } from './connection-context';
import { allowsAutomaticInvites, chooseInviteKind, getNeed, hasQueuedItems, NEEDS } from './connection-rules';
import {
  HIDDEN_RECONNECTION_DELAY_MS,
  HIGHER_ID_DELAY_MS,
  INITIAL_BACKOFF_MS,
  MAX_BACKOFF_MS,
  MAX_SLOT_BACKOFF_MS,
  SCHEDULING_DELAY_MS,
  STABLE_SESSION_MS,
  TAP_RETRY_DELAY_MS,
  TAP_RETRY_WINDOW_MS,
} from './constants';
import type { Peer } from './peer';
import { emitAcceptance, storeAcceptanceInBackground } from './peer-records';

/** Sends tapped and automatic invites, and retries them. */
export class OutgoingInvites {
  private readonly schedulingTimer = new Timer();

  constructor(private readonly context: ConnectionContext) {}

  dispose(): void {
    this.schedulingTimer.stop();
  }

  scheduleInvites(): void {
    if (this.listDuePeers().length === 0) return;
    this.schedulingTimer.startUnlessRunning(SCHEDULING_DELAY_MS, () => this.sendDueInvites());
  }

  tapPeer(peer: Peer): void {
    // The peer can decline an automatic invite unseen, so the tap replaces it.
    this.cancelInvite(peer);
    peer.isTapped = true;
    peer.tapResult = null;
    peer.pauseReason = null;
    peer.resetBackoff();
    peer.tapWindowTimer.start(TAP_RETRY_WINDOW_MS, this.context.notifyChange);
    this.sendInvite(peer);
  }

  /** Ends the invite to `peer` if a block or a setting now forbids it. */
  reviewInvite(peer: Peer): void {
    if (chooseInviteKind(this.context, peer) === null) this.cancelInvite(peer);
    // Lifting the block or the setting must send an invite, whatever the peer answered before.
    if (peer.isBlocked || !allowsAutomaticInvites(this.context, peer)) peer.pauseReason = null;
  }

  handleDiscovery(peer: Peer): void {
    const { context } = this;
    peer.pauseReason = null;
    const expectsInvite = peer.isKnown && context.getSettings().visible && context.installId > peer.installId;
    if (expectsInvite && getNeed(context, peer) === 'none') this.delayRetry(peer, HIGHER_ID_DELAY_MS);
  }

  /** Call it when `peer` gains queued items or joins the open chat. */
  handleNewNeed(peer: Peer): void {
    if (peer.isConnected || (peer.pauseReason !== 'idle' && !peer.wasRefused)) return;
    if (peer.pauseReason === 'idle') peer.pauseReason = null;
    peer.resetBackoff();
    this.context.notifyChange();
  }

  handleAcceptance(peer: Peer): void {
    if (!storeAcceptanceInBackground(this.context, peer, { createsDirectChat: peer.isTapped })) {
      this.context.transport.cancelInvite(peer.installId);
      peer.tapWindowTimer.stop();
      this.handleFailure(peer, 'cancelled');
    }
  }

  handleFailure(peer: Peer, reason: CloseReason): void {
    const answer = reason === 'declined' || reason === 'noAnswer' ? reason : null;
    peer.outgoingInviteKind = null;
    peer.wasRefused = reason === 'refused';
    if (peer.isTapped && !answer && peer.tapWindowTimer.isRunning) {
      this.delayRetry(peer, TAP_RETRY_DELAY_MS);
      return;
    }
    if (peer.isTapped) peer.tapResult = answer ?? 'connectionFailed';
    peer.isTapped = false;
    if (answer) peer.pauseReason = answer;
    else this.backOff(peer);
  }

  handleSessionStart(peer: Peer): void {
    const wasTapped = peer.isTapped;
    peer.isConnected = true;
    peer.outgoingInviteKind = null;
    peer.isTapped = false;
    peer.tapResult = null;
    peer.pauseReason = null;
    peer.wasRefused = false;
    peer.idleMs = 0;
    peer.stopTimers();
    peer.stabilityTimer.start(STABLE_SESSION_MS, () => peer.resetBackoff());
    if (wasTapped) emitAcceptance(this.context, peer, { direction: 'outgoing', isGroupIntroduction: false });
  }

  handleIdleClose(peer: Peer): void {
    // The peer cannot know of an item that was queued while its record was in flight.
    if (!hasQueuedItems(this.context, peer)) peer.pauseReason = 'idle';
  }

  handleSessionEnd(peer: Peer): void {
    peer.isConnected = false;
    peer.stabilityTimer.stop();
    if (peer.pauseReason !== 'idle') {
      this.backOff(peer);
    } else if (!this.context.getSettings().visible) {
      peer.retryTimer.start(HIDDEN_RECONNECTION_DELAY_MS, () => this.handleNewNeed(peer));
    }
  }

  private listDuePeers(): Peer[] {
    return [...this.context.peers.values()].filter(
      (peer) =>
        peer.isDiscovered &&
        !peer.hasConnection &&
        !peer.retryTimer.isRunning &&
        chooseInviteKind(this.context, peer) !== null,
    );
  }

  private sendDueInvites(): void {
    const { context } = this;
    let activeCount = [...context.peers.values()].filter((peer) => peer.outgoingInviteKind).length;
    const candidates = this.listDuePeers()
      .map((peer) => ({ peer, rank: NEEDS.indexOf(getNeed(context, peer)) }))
      .sort((first, second) => first.rank - second.rank);
    for (const { peer } of candidates) {
      if (activeCount >= MAX_UNACCEPTED_CONNECTIONS && !peer.isTapped) break;
      this.sendInvite(peer);
      activeCount += 1;
    }
    context.notifyChange();
  }

  private sendInvite(peer: Peer): void {
    const kind = chooseInviteKind(this.context, peer);
    const identity = getIdentity(this.context.database);
    if (!kind || !identity) return;
    peer.outgoingInviteKind = kind;
    this.context.transport.invite(peer.installId, { kind, displayName: identity.displayName });
  }

  private cancelInvite(peer: Peer): void {
    if (peer.outgoingInviteKind) this.context.transport.cancelInvite(peer.installId);
    peer.outgoingInviteKind = null;
    peer.isTapped = false;
  }

  private backOff(peer: Peer): void {
    const needsSlot = peer.wasRefused && getNeed(this.context, peer) !== 'none';
    const maxDelayMs = needsSlot ? MAX_SLOT_BACKOFF_MS : MAX_BACKOFF_MS;
    const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** peer.failureCount, maxDelayMs);
    const [randomByte = 0] = this.context.adapters.random.getRandomBytes(1);
    const jitterMs = Math.floor((delayMs / 2) * (randomByte / 255));
    peer.failureCount += 1;
    this.delayRetry(peer, delayMs - jitterMs);
  }

  private delayRetry(peer: Peer, delayMs: number): void {
    peer.retryTimer.start(delayMs, this.context.notifyChange);
  }
}

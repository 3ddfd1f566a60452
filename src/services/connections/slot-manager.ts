import { Timer } from '@/utils/timer';

import type { ConnectionContext } from './connection-context';
import { chooseInviteKind, getNeed, hasQueuedItems } from './connection-rules';
import {
  MIN_IDLE_MS,
  MIN_RADIO_CONNECTIONS,
  SLOT_CHECK_INTERVAL_MS,
  SLOT_RELEASE_DELAY_MS,
} from './constants';
import type { Peer } from './peer';

/**
 * Closes idle sessions when the radio's few connection slots are needed. No platform reports the number of
 * slots, so the most sessions held so far is the only number known to fit.
 */
export class SlotManager {
  private readonly checkTimer = new Timer();
  private peakSessionCount = 0;

  constructor(private readonly context: ConnectionContext) {}

  dispose(): void {
    this.checkTimer.stop();
  }

  scheduleCheck(): void {
    const sessionCount = this.listSessions().length;
    this.peakSessionCount = Math.max(this.peakSessionCount, sessionCount);
    if (sessionCount > 0 && (this.needsSpareSlot() || this.listRefusedPeers().length > 0)) {
      this.checkTimer.startUnlessRunning(SLOT_CHECK_INTERVAL_MS, () => this.checkSlots());
    }
  }

  private checkSlots(): void {
    for (const session of this.listSessions()) session.idleMs += SLOT_CHECK_INTERVAL_MS;
    for (const peer of this.listRefusedPeers()) this.freeSlotFor(peer);
    if (this.needsSpareSlot()) this.freeSpareSlot();
    this.scheduleCheck();
  }

  private freeSlotFor(peer: Peer): void {
    const { context } = this;
    const session = this.listIdleSessions(MIN_IDLE_MS.refusedPeer).find((candidate) =>
      this.canReplaceSession(candidate, peer),
    );
    if (!session) return;
    context.transport.closeIdleSession(session.installId);
    peer.wasRefused = false;
    peer.retryTimer.start(SLOT_RELEASE_DELAY_MS, context.notifyChange);
  }

  private canReplaceSession(session: Peer, refusedPeer: Peer): boolean {
    if (this.isExpendable(session)) return true;
    // With a slot known to be free here, it was the other radio that refused.
    if (!this.mayBeFull()) return false;
    const need = getNeed(this.context, refusedPeer);
    // Only a tap cannot wait for an expendable session to become idle.
    if (need !== 'tap' && this.listSessions().some((other) => this.isExpendable(other))) return false;
    return need !== 'openChat' || !this.isInOpenChat(session);
  }

  /** A full radio refuses an incoming connection without telling the app, so one slot must stay free. */
  private needsSpareSlot(): boolean {
    return (
      this.context.getSettings().visible && this.mayBeFull() && this.peakSessionCount >= MIN_RADIO_CONNECTIONS
    );
  }

  private freeSpareSlot(): void {
    const { peers, openChatMemberIds, transport } = this.context;
    const hasUnconnectedPeer = [...peers.values()].some((peer) => !peer.hasConnection && !peer.isBlocked);
    const minIdleMs = hasUnconnectedPeer ? MIN_IDLE_MS.discoveredPeer : MIN_IDLE_MS.hiddenPeer;
    // The open chat gives up a session only if it could occupy every slot while someone is waiting.
    const includesOpenChat = hasUnconnectedPeer && openChatMemberIds.size >= this.peakSessionCount;
    const session = this.listIdleSessions(minIdleMs).find(
      (candidate) => this.canReconnect(candidate) && (includesOpenChat || !this.isInOpenChat(candidate)),
    );
    if (session) transport.closeIdleSession(session.installId);
  }

  private mayBeFull(): boolean {
    return this.listSessions().length >= this.peakSessionCount;
  }

  private listSessions(): Peer[] {
    return [...this.context.peers.values()].filter((peer) => peer.isConnected);
  }

  /** Returns the sessions in the order in which they are given up. */
  private listIdleSessions(minIdleMs: number): Peer[] {
    return this.listSessions()
      .filter((peer) => peer.idleMs >= minIdleMs && !hasQueuedItems(this.context, peer))
      .sort(
        (first, second) =>
          Number(this.canReconnect(second)) - Number(this.canReconnect(first)) ||
          Number(this.isInOpenChat(first)) - Number(this.isInOpenChat(second)) ||
          second.idleMs - first.idleMs,
      );
  }

  private listRefusedPeers(): Peer[] {
    const { context } = this;
    return [...context.peers.values()].filter(
      (peer) =>
        peer.wasRefused &&
        !peer.hasConnection &&
        chooseInviteKind(context, peer) &&
        getNeed(context, peer) !== 'none',
    );
  }

  /** False for a hidden peer, and for a session that needs a tap to form again. */
  private canReconnect(peer: Peer): boolean {
    return peer.isDiscovered && chooseInviteKind(this.context, peer) !== null;
  }

  private isExpendable(peer: Peer): boolean {
    return this.canReconnect(peer) && !this.isInOpenChat(peer);
  }

  private isInOpenChat(peer: Peer): boolean {
    return this.context.openChatMemberIds.has(peer.installId);
  }
}

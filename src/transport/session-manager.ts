import type { Emitter } from 'nanoevents';

import type { Connection } from './connection';
import type { InviteDetails, TransportRecord } from './records';
import type { CloseReason, PeerTransportEvents } from './transport-types';

/** A connection and the invite that it carries, in either direction. */
interface Link {
  peerId: string;
  connection: Connection;
  details: InviteDetails;
}

/** Turns connections into at most one invite or session per peer. */
export class SessionManager {
  private readonly links = new Map<string, Link>();
  /**
   * Incoming invites that lost to a connection of this side. The peer closes its own when it sees both. If it
   * does not, it has lost the other connection, and its invite proceeds once this side has noticed that too.
   */
  private readonly standbyLinks = new Map<string, Link>();

  constructor(
    private readonly ownId: string,
    private readonly events: Emitter<PeerTransportEvents>,
  ) {}

  hasLink(peerId: string): boolean {
    return this.links.has(peerId);
  }

  findSession(peerId: string): Connection | null {
    const connection = this.links.get(peerId)?.connection;
    return connection?.state === 'accepted' ? connection : null;
  }

  addOutgoingInvite(peerId: string, connection: Connection, details: InviteDetails): void {
    this.links.set(peerId, { peerId, connection, details });
  }

  cancelInvite(peerId: string): void {
    const link = this.links.get(peerId);
    if (!link || link.connection.state === 'accepted') return;
    this.links.delete(peerId);
    this.standbyLinks.get(peerId)?.connection.close('cancelled');
    link.connection.close('cancelled');
  }

  acceptInvite(inviteId: string): void {
    const link = this.findIncomingInvite(inviteId);
    if (!link) return;
    link.connection.postRecord({ type: 'accept' });
    this.startSession(link);
  }

  declineInvite(inviteId: string): void {
    const link = this.findIncomingInvite(inviteId);
    if (!link) return;
    this.links.delete(link.peerId);
    link.connection.closeAfterRecord({ type: 'decline' }, 'declined');
  }

  handleAuthenticated(connection: Connection, peerId: string): void {
    const link = this.links.get(peerId);
    if (link?.connection !== connection) return;
    connection.postRecord({ type: 'invite', details: link.details });
    connection.markAwaitingAnswer();
  }

  handleRecord(connection: Connection, peerId: string, record: TransportRecord): void {
    const link = this.links.get(peerId);
    if (connection.state === 'accepted') {
      this.handleSessionRecord(connection, peerId, record);
    } else if (connection.state === 'authenticated' && record.type === 'invite') {
      this.handleInvite({ peerId, connection, details: record.details });
    } else if (connection.target && link?.connection === connection) {
      this.handleAnswer(link, record);
    } else {
      connection.close('protocolError');
    }
  }

  handleEnded(connection: Connection, peerId: string, reason: CloseReason): void {
    if (this.standbyLinks.get(peerId)?.connection === connection) this.standbyLinks.delete(peerId);
    if (this.links.get(peerId)?.connection !== connection) return;
    const standbyLink = this.standbyLinks.get(peerId);
    this.standbyLinks.delete(peerId);
    this.links.delete(peerId);

    if (connection.wasAccepted) {
      if (reason === 'idle') this.events.emit('idleClosed', peerId);
      this.events.emit('disconnected', peerId);
    } else if (connection.target) {
      this.events.emit('inviteFailed', peerId, reason);
    } else {
      this.events.emit('inviteWithdrawn', connection.connectionId);
    }
    if (standbyLink) this.presentInvite(standbyLink);
  }

  private handleSessionRecord(connection: Connection, peerId: string, record: TransportRecord): void {
    if (record.type === 'packet') this.events.emit('packet', peerId, record.json);
    else if (record.type === 'chunk') this.events.emit('chunk', peerId, record.chunk);
    else connection.close(record.type === 'idleClose' ? 'idle' : 'protocolError');
  }

  private handleAnswer(link: Link, record: TransportRecord): void {
    if (record.type !== 'accept') {
      link.connection.close(record.type === 'decline' ? 'declined' : 'protocolError');
      return;
    }
    this.events.emit('inviteAccepted', link.peerId);
    if (!link.connection.hasEnded()) this.startSession(link);
  }

  private handleInvite(link: Link): void {
    link.connection.markAwaitingAnswer();
    this.standbyLinks.get(link.peerId)?.connection.close('cancelled');
    const existing = this.links.get(link.peerId)?.connection;
    // An outgoing connection competes only once its invite is sent; until then the peer does not know of it.
    const isInviteSent = existing?.state === 'awaitingAnswer' || existing?.state === 'accepted';
    if (existing?.target && isInviteSent && this.ownId < link.peerId)
      this.standbyLinks.set(link.peerId, link);
    else this.presentInvite(link);
  }

  /** Makes the incoming `link` the only one of its peer. */
  private presentInvite(link: Link): void {
    const { peerId, connection, details } = link;
    if (this.links.get(peerId)?.connection.target) this.cancelInvite(peerId);
    this.links.get(peerId)?.connection.close('cancelled');
    this.links.set(peerId, link);
    this.events.emit('invite', { ...details, inviteId: connection.connectionId, peerId });
  }

  private startSession(link: Link): void {
    link.connection.markAccepted();
    this.events.emit('connected', link.peerId);
  }

  private findIncomingInvite(inviteId: string): Link | undefined {
    return [...this.links.values()].find(
      ({ connection }) => connection.connectionId === inviteId && connection.state === 'awaitingAnswer',
    );
  }
}

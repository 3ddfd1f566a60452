import { createNanoEvents, type Unsubscribe } from 'nanoevents';

import type { NearbyTransportEvent } from '@/platform/interfaces';
import { deriveInstallId } from '@/protocol/ids';

import { encodeAdvertisedName, type DiscoveryInfo } from './advertised-name';
import type { Connection } from './connection';
import { ConnectionPool } from './connection-pool';
import { EndpointRegistry } from './endpoint-registry';
import type { Chunk, PacketTransport } from './packet-transport';
import { Radio } from './radio';
import type { InviteDetails, TransportRecord } from './records';
import { SessionManager } from './session-manager';
import type { CloseReason, PeerTransportEvents, TransportDependencies } from './transport-types';

/**
 * Discovery, invites and encrypted sessions over the native byte streams. It knows nothing of contacts:
 * `ConnectionService` decides whom to invite and accept.
 */
export class PeerTransport implements PacketTransport {
  private readonly events = createNanoEvents<PeerTransportEvents>();
  private readonly radio: Radio;
  private readonly endpoints: EndpointRegistry;
  private readonly pool: ConnectionPool;
  private readonly sessions: SessionManager;
  private readonly subscription: { remove(): void };

  constructor(dependencies: TransportDependencies) {
    const ownId = deriveInstallId(dependencies.keyPair.publicKey);
    this.radio = new Radio(dependencies.nearby, {
      onDiscoveryRestart: () => this.endpoints.requireConfirmation(),
      onDiscoveryFailure: () => this.endpoints.removeAll(),
      onAvailabilityChanged: (availability) => this.events.emit('availabilityChanged', availability),
    });
    this.endpoints = new EndpointRegistry(ownId, {
      onPeerFound: (peerId, displayName) => this.events.emit('peerFound', peerId, displayName),
      onPeerLost: (peerId) => this.events.emit('peerLost', peerId),
      onEndpointLost: (endpointId) => this.pool.abortAttempts(endpointId),
    });
    this.sessions = new SessionManager(ownId, this.events);
    this.pool = new ConnectionPool(dependencies, {
      onAuthenticated: (connection, peerId) => this.sessions.handleAuthenticated(connection, peerId),
      onRecord: (connection, peerId, record) => this.sessions.handleRecord(connection, peerId, record),
      onEnded: (connection, reason) => this.handleConnectionEnded(connection, reason),
    });
    this.subscription = dependencies.nearby.addListener('onNearbyTransportEvent', (event) =>
      this.handleNativeEvent(event),
    );
  }

  on<Name extends keyof PeerTransportEvents>(name: Name, listener: PeerTransportEvents[Name]): Unsubscribe {
    return this.events.on(name, listener);
  }

  /** Restarts active advertising. */
  startAdvertising(info: DiscoveryInfo): void {
    this.radio.startAdvertising(encodeAdvertisedName(info));
  }

  stopAdvertising(): void {
    this.radio.stopAdvertising();
  }

  /** Restarts an active discovery. */
  startBrowsing(): void {
    this.radio.startBrowsing();
  }

  /** Emits `peerLost` for every discovered peer. Sessions stay open. */
  stopBrowsing(): void {
    this.radio.stopBrowsing();
    this.endpoints.removeAll();
  }

  /**
   * Ends with `inviteAccepted`, `inviteFailed`, or an `invite` from the same peer. Throws when `peerId` is
   * not discovered, or already has a session or an invite.
   */
  invite(peerId: string, details: InviteDetails): void {
    const endpointId = this.endpoints.findEndpointId(peerId);
    if (endpointId === undefined) throw new Error(`peerId ${peerId} is not discovered`);
    if (this.sessions.hasLink(peerId)) throw new Error(`peerId ${peerId} already has a session or an invite`);
    this.sessions.addOutgoingInvite(peerId, this.pool.openConnection({ peerId, endpointId }), details);
  }

  /** Closes the invite to or from `peerId`, with no answer and no event. */
  cancelInvite(peerId: string): void {
    this.sessions.cancelInvite(peerId);
  }

  /** Like `decline`, it has no effect on an invite that is answered or withdrawn. */
  accept(inviteId: string): void {
    this.sessions.acceptInvite(inviteId);
  }

  decline(inviteId: string): void {
    this.sessions.declineInvite(inviteId);
  }

  isConnected(peerId: string): boolean {
    return this.sessions.findSession(peerId) !== null;
  }

  send(peerId: string, json: string): Promise<void> {
    return this.sendRecord(peerId, { type: 'packet', json });
  }

  sendChunk(peerId: string, chunk: Chunk): Promise<void> {
    return this.sendRecord(peerId, { type: 'chunk', chunk });
  }

  disconnect(peerId: string): void {
    this.sessions.findSession(peerId)?.close('cancelled');
  }

  /** Disconnects and tells the peer why, so that it does not reconnect without a reason. */
  closeIdleSession(peerId: string): void {
    this.sessions.findSession(peerId)?.closeAfterRecord({ type: 'idleClose' }, 'idle');
  }

  /** Releases the radio and every timer. It emits no event. */
  dispose(): void {
    this.events.events = {};
    this.subscription.remove();
    this.stopAdvertising();
    this.stopBrowsing();
    this.pool.closeAll();
  }

  private sendRecord(peerId: string, record: TransportRecord): Promise<void> {
    const session = this.sessions.findSession(peerId);
    return session
      ? session.sendRecord(record)
      : Promise.reject(new Error(`peerId ${peerId} is not connected`));
  }

  private handleConnectionEnded(connection: Connection, reason: CloseReason): void {
    const { peerId, target } = connection;
    if (peerId === null) return;
    if (target && !connection.wasAccepted) this.endpoints.demoteEndpoint(target.endpointId);
    // A radio that missed the end of the link misses the loss of the endpoint too.
    if (reason === 'silence') this.endpoints.removePeer(peerId);
    // The restart shows whether the peer is still in range.
    if (reason === 'silence' || (reason === 'linkLost' && connection.wasAccepted)) {
      this.radio.restartOperation('discovery');
    }
    this.sessions.handleEnded(connection, peerId, reason);
  }

  private handleNativeEvent(event: NearbyTransportEvent): void {
    switch (event.type) {
      case 'stateChanged':
        return this.radio.handleOperationState(event);
      case 'endpointFound':
        return this.endpoints.addEndpoint(event.endpointId, event.advertisedName);
      case 'endpointLost':
        return this.endpoints.removeEndpoint(event.endpointId);
      case 'connectionOpened':
        return this.pool.handleOpened(event.connectionId);
      case 'bytesReceived':
        return this.pool.handleBytes(event.connectionId, event.bytes);
      case 'connectionClosed':
        return this.pool.handleClosed(event.connectionId, event.errorCode);
    }
  }
}

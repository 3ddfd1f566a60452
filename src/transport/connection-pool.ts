import { createRandomId } from '@/protocol/ids';

import { Connection, type ConnectionListener, type ConnectionTarget } from './connection';
import { MAX_UNACCEPTED_CONNECTIONS } from './constants';
import type { TransportDependencies } from './transport-types';

/** Android reports these for the loser of two simultaneous requests. They do not indicate a full radio. */
const COLLISION_ERROR_CODES = ['ALREADY_CONNECTED', 'SUPERSEDED', 'GMS:8003'];

/** Creates a `Connection` for each native connection and routes the native events to it. */
export class ConnectionPool {
  private readonly connections = new Map<string, Connection>();

  constructor(
    private readonly dependencies: TransportDependencies,
    private readonly listener: ConnectionListener,
  ) {}

  openConnection(target: ConnectionTarget): Connection {
    const connection = this.addConnection(createRandomId(this.dependencies.random), target);
    this.dependencies.nearby
      .openConnection(connection.connectionId, target.endpointId)
      .catch(() => this.handleClosed(connection.connectionId, 'OPEN_REJECTED'));
    return connection;
  }

  handleOpened(connectionId: string): void {
    const connection = this.connections.get(connectionId) ?? this.addConnection(connectionId, null);
    connection.handleOpened();
    this.enforceUnacceptedLimit();
  }

  handleBytes(connectionId: string, bytes: Uint8Array): void {
    this.connections.get(connectionId)?.handleBytes(bytes);
  }

  /** A closed connection stays in the pool until this event, so a late `connectionOpened` is not incoming. */
  handleClosed(connectionId: string, errorCode: string): void {
    const connection = this.connections.get(connectionId);
    this.connections.delete(connectionId);
    const isRefused = connection?.state === 'connecting' && !COLLISION_ERROR_CODES.includes(errorCode);
    connection?.close(isRefused ? 'refused' : 'linkLost');
  }

  /** Ends the attempts that would otherwise wait for `endpointId` until the connect timeout. */
  abortAttempts(endpointId: string): void {
    for (const connection of [...this.connections.values()]) {
      if (connection.state === 'connecting' && connection.target?.endpointId === endpointId) {
        connection.close('linkLost');
      }
    }
  }

  closeAll(): void {
    this.connections.forEach((connection) => connection.close('cancelled'));
    this.connections.clear();
  }

  private addConnection(connectionId: string, target: ConnectionTarget | null): Connection {
    const connection = new Connection(connectionId, target, this.dependencies, this.listener);
    this.connections.set(connectionId, connection);
    return connection;
  }

  /** Closes the oldest connection without an invite, so connections that stall cannot lock a contact out. */
  private enforceUnacceptedLimit(): void {
    const unaccepted = [...this.connections.values()].filter(
      ({ target, state }) => !target && state !== 'accepted' && state !== 'closed',
    );
    if (unaccepted.length > MAX_UNACCEPTED_CONNECTIONS) {
      unaccepted.find(({ state }) => state !== 'awaitingAnswer')?.close('cancelled');
    }
  }
}

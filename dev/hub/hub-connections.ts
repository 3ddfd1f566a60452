import { createNanoEvents } from 'nanoevents';

import { BytePipe, type PipeSettings } from './byte-pipe';
import type { HubDevice } from './hub-device';
import type { HubTopology } from './hub-topology';

const MAX_SEND_BYTES = 32_768;

interface Route {
  sourceDeviceId: string;
  targetDeviceId: string;
}

export interface Transmission extends Route {
  bytes: Uint8Array;
}

export interface ConnectionAttempt extends Route {
  result: 'opened' | 'refused';
}

/** One end of a connection. The two ends close independently. */
interface Socket {
  device: HubDevice;
  connectionId: string;
  /** Null until the connection opens. */
  stream: { remote: Socket; pipe: BytePipe } | null;
}

/** The connections between the hub's devices. A close never flushes: bytes in flight are discarded. */
export class HubConnections {
  readonly events = createNanoEvents<{
    transmission: (transmission: Transmission) => void;
    attempt: (attempt: ConnectionAttempt) => void;
  }>();
  private readonly sockets = new Set<Socket>();
  private incomingCount = 0;

  constructor(
    private readonly topology: HubTopology,
    private readonly settings: PipeSettings,
  ) {}

  /** An attempt to reach a stale or unreachable endpoint gets no result. */
  openConnection(device: HubDevice, connectionId: string, endpointId: string): void {
    const socket: Socket = { device, connectionId, stream: null };
    this.sockets.add(socket);
    setTimeout(() => {
      const target = this.topology.findAdvertiser(endpointId);
      if (this.sockets.has(socket) && target && this.isReachable(device, target)) {
        this.completeAttempt(socket, target);
      }
    }, this.settings.linkProfile.roundTripMs);
  }

  sendBytes(device: HubDevice, connectionId: string, bytes: Uint8Array): void {
    if (bytes.length > MAX_SEND_BYTES) {
      throw new Error(`bytes.length ${bytes.length} exceeds MAX_SEND_BYTES ${MAX_SEND_BYTES}`);
    }
    const stream = this.findSocket(device, connectionId)?.stream;
    if (!stream) throw new Error(`connectionId ${connectionId} is not open`);
    if (device.isNextSendRejected) {
      device.isNextSendRejected = false;
      throw new Error(`sendBytes failed for connectionId ${connectionId}`);
    }
    // The copy belongs to the hub's realm, so it outlives the sender's preview frame.
    const copy = new Uint8Array(bytes);
    if (!device.isLosingSends) stream.pipe.write(copy);
    const route = { sourceDeviceId: device.deviceId, targetDeviceId: stream.remote.device.deviceId };
    this.events.emit('transmission', { ...route, bytes: copy });
  }

  injectBytes(source: HubDevice, target: HubDevice, bytes: Uint8Array): void {
    const stream = this.findSocketTo(source, target)?.stream;
    if (!stream) throw new Error(`deviceId ${source.deviceId} has no connection to ${target.deviceId}`);
    stream.pipe.write(bytes);
  }

  closeConnection(device: HubDevice, connectionId: string): void {
    const socket = this.findSocket(device, connectionId);
    if (!socket) return;
    this.closeSocket(socket, 'LOCAL_CLOSE');
    const remote = socket.stream?.remote;
    if (remote && this.isReachable(device, remote.device)) {
      setTimeout(() => this.closeSocket(remote, 'REMOTE_CLOSE'), this.settings.linkProfile.roundTripMs / 2);
    }
  }

  closeAllConnections(device: HubDevice): void {
    this.listSockets(device).forEach((socket) => this.closeConnection(device, socket.connectionId));
  }

  closeLocalSockets(device: HubDevice): void {
    this.listSockets(device).forEach((socket) => this.closeSocket(socket, 'LINK_LOST'));
  }

  closeOutOfRangeSockets(): void {
    for (const socket of this.sockets) {
      const remote = socket.stream?.remote;
      if (remote && this.topology.getLinkState(socket.device, remote.device) === 'outOfRange') {
        this.closeSocket(socket, 'LINK_LOST');
      }
    }
  }

  countConnections(device: HubDevice): number {
    return this.listSockets(device).filter((socket) => socket.stream).length;
  }

  private completeAttempt(socket: Socket, target: HubDevice): void {
    const source = socket.device;
    if (source.os === 'android') {
      // Android holds one connection per endpoint, so the later of two simultaneous requests fails.
      if (this.findSocketTo(source, target)) return this.closeSocket(socket, 'ALREADY_CONNECTED');
      const halfOpenSocket = this.findSocketTo(target, source);
      if (halfOpenSocket) this.closeSocket(halfOpenSocket, 'SUPERSEDED');
    }
    const isRefused = [source, target].some(
      (device) => this.countConnections(device) >= device.connectionLimit,
    );
    // The error code does not say which of the two radios is full.
    if (isRefused) this.closeSocket(socket, 'REFUSED');
    else this.connectSockets(socket, target);
    const route = { sourceDeviceId: source.deviceId, targetDeviceId: target.deviceId };
    this.events.emit('attempt', { ...route, result: isRefused ? 'refused' : 'opened' });
  }

  private connectSockets(outgoing: Socket, target: HubDevice): void {
    this.incomingCount += 1;
    const incoming: Socket = { device: target, connectionId: `incoming-${this.incomingCount}`, stream: null };
    this.sockets.add(incoming);
    this.openStream(incoming, outgoing);
    this.openStream(outgoing, incoming);
  }

  private openStream(socket: Socket, remote: Socket): void {
    const pipe = new BytePipe(this.settings, (bytes) => {
      if (
        this.sockets.has(socket) &&
        this.sockets.has(remote) &&
        this.isReachable(socket.device, remote.device)
      ) {
        remote.device.emitEvent({ type: 'bytesReceived', connectionId: remote.connectionId, bytes });
      }
    });
    socket.stream = { remote, pipe };
    socket.device.emitEvent({ type: 'connectionOpened', connectionId: socket.connectionId });
  }

  private closeSocket(socket: Socket, errorCode: string): void {
    if (!this.sockets.delete(socket)) return;
    socket.device.emitEvent({ type: 'connectionClosed', connectionId: socket.connectionId, errorCode });
  }

  private isReachable(source: HubDevice, target: HubDevice): boolean {
    return this.topology.getLinkState(source, target) === 'inRange';
  }

  private listSockets(device: HubDevice): Socket[] {
    return [...this.sockets].filter((socket) => socket.device === device);
  }

  private findSocket(device: HubDevice, connectionId: string): Socket | undefined {
    return this.listSockets(device).find((socket) => socket.connectionId === connectionId);
  }

  private findSocketTo(source: HubDevice, target: HubDevice): Socket | undefined {
    return this.listSockets(source).find((socket) => socket.stream?.remote.device === target);
  }
}

import type { Unsubscribe } from 'nanoevents';

import type { NearbyRequirement, NearbyTransportModule } from '../../modules/nearby-transport/types';
import type { PipeSettings, ReadMode } from './byte-pipe';
import { HubConnections, type ConnectionAttempt, type Transmission } from './hub-connections';
import { HubDevice, type HubOs } from './hub-device';
import { HubTopology, type LinkState } from './hub-topology';
import { LINK_PROFILES, type LinkProfileName } from './link-profiles';

export interface HubOptions {
  /** iOS keeps two simultaneous connections and discovers itself. Android fails one of the two. */
  os?: HubOs;
  linkProfile?: LinkProfileName;
  /** The number of open connections that each radio holds. */
  connectionLimit?: number;
}

/** An in-memory network of fake native modules. Controls act at once; their events arrive asynchronously. */
export class Hub {
  private readonly os: HubOs;
  private readonly connectionLimit: number;
  private readonly settings: PipeSettings;
  private readonly topology = new HubTopology();
  private readonly connections: HubConnections;

  constructor({ os = 'ios', linkProfile = 'wifi', connectionLimit = Infinity }: HubOptions = {}) {
    this.os = os;
    this.connectionLimit = connectionLimit;
    this.settings = { linkProfile: LINK_PROFILES[linkProfile], readMode: 'exact' };
    this.connections = new HubConnections(this.topology, this.settings);
    this.topology.isSelfDiscoveryEnabled = os === 'ios';
  }

  /** A second call for `deviceId` is a process restart: the previous module loses its connections and events. */
  createModule(deviceId: string): NearbyTransportModule {
    const { connections, topology } = this;
    const device = this.getDevice(deviceId);
    connections.closeAllConnections(device);
    device.restartProcess();
    this.applyChanges();

    const { listeners } = device;
    const runCall = async (call: () => void): Promise<void> => {
      if (device.listeners === listeners) call();
    };
    const runRadioCall = (call: () => void): Promise<void> =>
      runCall(() => {
        call();
        this.applyChanges();
      });

    return {
      getUnmetRequirements: async () => [...device.unmetRequirements],
      startAdvertising: (advertisedName) =>
        runRadioCall(() => {
          if (device.advertisement?.advertisedName !== advertisedName) {
            topology.advertiseEndpoint(device, advertisedName);
          }
          device.reportState('advertising');
        }),
      stopAdvertising: () => runRadioCall(() => device.stopOperation('advertising')),
      startDiscovery: () =>
        runCall(() => {
          device.reportedEndpointIds = new Set();
          device.reportState('discovery');
          topology.reportEndpoints(device);
        }),
      stopDiscovery: () => runCall(() => device.stopOperation('discovery')),
      openConnection: (connectionId, endpointId) =>
        runCall(() => connections.openConnection(device, connectionId, endpointId)),
      sendBytes: (connectionId, bytes) => runCall(() => connections.sendBytes(device, connectionId, bytes)),
      closeConnection: (connectionId) => runCall(() => connections.closeConnection(device, connectionId)),
      addListener: (_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
  }

  setInRange(deviceId: string, inRange: boolean): void {
    this.getDevice(deviceId).isInRange = inRange;
    this.applyChanges();
  }

  setLinkInRange(firstDeviceId: string, secondDeviceId: string, inRange: boolean): void {
    this.setLinkState(firstDeviceId, secondDeviceId, inRange ? 'inRange' : 'outOfRange');
  }

  /** A silent link carries nothing and produces neither `connectionClosed` nor `endpointLost`. */
  setLinkSilent(firstDeviceId: string, secondDeviceId: string, silent: boolean): void {
    this.setLinkState(firstDeviceId, secondDeviceId, silent ? 'silent' : 'inRange');
  }

  setPermissionDenied(deviceId: string, denied: boolean): void {
    const device = this.getDevice(deviceId);
    device.isPermissionDenied = denied;
    device.reportActiveStates();
    this.applyChanges();
  }

  setUnmetRequirements(deviceId: string, requirements: NearbyRequirement[]): void {
    const device = this.getDevice(deviceId);
    device.unmetRequirements = [...requirements];
    device.reportActiveStates();
    this.applyChanges();
  }

  /** Drops the connections and ends advertising and discovery, which the app must restart after it resumes. */
  setSuspended(deviceId: string, suspended: boolean): void {
    const device = this.getDevice(deviceId);
    if (suspended) device.suspendProcess();
    else device.resumeProcess();
    this.applyChanges();
  }

  setLinkProfile(name: LinkProfileName): void {
    this.settings.linkProfile = LINK_PROFILES[name];
  }

  setReadMode(readMode: ReadMode): void {
    this.settings.readMode = readMode;
  }

  /** Applies to later attempts; open connections stay. */
  setConnectionLimit(deviceId: string, connectionLimit: number): void {
    this.getDevice(deviceId).connectionLimit = connectionLimit;
  }

  /** While `lost` is true, `sendBytes` of `deviceId` resolves and its bytes never arrive. */
  setSendsLost(deviceId: string, lost: boolean): void {
    this.getDevice(deviceId).isLosingSends = lost;
  }

  /** The next `sendBytes` of `deviceId` rejects, and its connection stays open. */
  rejectNextSend(deviceId: string): void {
    this.getDevice(deviceId).isNextSendRejected = true;
  }

  /** Closes the connections of `deviceId` at its end only. */
  makeConnectionsHalfOpen(deviceId: string): void {
    this.connections.closeLocalSockets(this.getDevice(deviceId));
  }

  /** While `reported` is false, an endpoint that leaves and returns produces no event until discovery restarts. */
  setEndpointLostReported(reported: boolean): void {
    this.topology.isEndpointLostReported = reported;
    this.applyChanges();
  }

  setSelfDiscovery(enabled: boolean): void {
    this.topology.isSelfDiscoveryEnabled = enabled;
    this.applyChanges();
  }

  changeEndpointId(deviceId: string): void {
    const device = this.getDevice(deviceId);
    if (device.advertisement) this.topology.advertiseEndpoint(device, device.advertisement.advertisedName);
    this.applyChanges();
  }

  /** Inserts `bytes` into the stream of an open connection. */
  injectBytes({ sourceDeviceId, targetDeviceId, bytes }: Transmission): void {
    this.connections.injectBytes(this.getDevice(sourceDeviceId), this.getDevice(targetDeviceId), bytes);
  }

  /** Calls `listener` during every accepted `sendBytes`. */
  observeBytes(listener: (transmission: Transmission) => void): Unsubscribe {
    return this.connections.events.on('transmission', listener);
  }

  /** Calls `listener` when a connection opens, and when a full radio refuses one. */
  observeConnections(listener: (attempt: ConnectionAttempt) => void): Unsubscribe {
    return this.connections.events.on('attempt', listener);
  }

  countConnections(deviceId: string): number {
    return this.connections.countConnections(this.getDevice(deviceId));
  }

  private setLinkState(firstDeviceId: string, secondDeviceId: string, state: LinkState): void {
    this.topology.setLinkState(this.getDevice(firstDeviceId), this.getDevice(secondDeviceId), state);
    this.applyChanges();
  }

  private getDevice(deviceId: string): HubDevice {
    const device =
      this.topology.devices.get(deviceId) ?? new HubDevice(deviceId, this.os, this.connectionLimit);
    this.topology.devices.set(deviceId, device);
    return device;
  }

  private applyChanges(): void {
    this.connections.closeOutOfRangeSockets();
    this.topology.devices.forEach((device) => this.topology.reportEndpoints(device));
  }
}

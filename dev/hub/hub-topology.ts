import type { HubDevice } from './hub-device';

/** A `silent` link carries nothing, and neither radio notices. */
export type LinkState = 'inRange' | 'outOfRange' | 'silent';

function getLinkKey(first: HubDevice, second: HubDevice): string {
  return [first.deviceId, second.deviceId].sort().join('\n');
}

/** Which devices reach each other, and the discovery events that follow from that. */
export class HubTopology {
  readonly devices = new Map<string, HubDevice>();
  isEndpointLostReported = true;
  isSelfDiscoveryEnabled = false;
  private readonly linkStates = new Map<string, LinkState>();
  private endpointCount = 0;

  setLinkState(first: HubDevice, second: HubDevice, state: LinkState): void {
    this.linkStates.set(getLinkKey(first, second), state);
  }

  getLinkState(first: HubDevice, second: HubDevice): LinkState {
    if (![first, second].every((device) => device.isInRange && device.isOperational)) return 'outOfRange';
    return this.linkStates.get(getLinkKey(first, second)) ?? 'inRange';
  }

  /** Gives `device` a new endpoint id. */
  advertiseEndpoint(device: HubDevice, advertisedName: string): void {
    this.endpointCount += 1;
    device.advertisement = { endpointId: `endpoint-${this.endpointCount}`, advertisedName };
  }

  findAdvertiser(endpointId: string): HubDevice | undefined {
    return [...this.devices.values()].find((device) => device.advertisement?.endpointId === endpointId);
  }

  /** Tells `observer` how its reachable endpoints differ from those already reported. */
  reportEndpoints(observer: HubDevice): void {
    const reportedIds = observer.reportedEndpointIds;
    if (!reportedIds) return;
    const lostIds = new Set(reportedIds);
    for (const device of this.devices.values()) {
      if (!device.advertisement || (device === observer && !this.isSelfDiscoveryEnabled)) continue;
      const { endpointId } = device.advertisement;
      const linkState = this.getLinkState(observer, device);
      if (linkState !== 'outOfRange') lostIds.delete(endpointId);
      if (linkState === 'inRange' && !reportedIds.has(endpointId)) {
        reportedIds.add(endpointId);
        observer.emitEvent({ type: 'endpointFound', ...device.advertisement });
      }
    }
    if (!this.isEndpointLostReported) return;
    for (const endpointId of lostIds) {
      reportedIds.delete(endpointId);
      observer.emitEvent({ type: 'endpointLost', endpointId });
    }
  }
}

import { Timer } from '@/utils/timer';

import { decodeAdvertisedName } from './advertised-name';
import { ENDPOINT_CONFIRMATION_TIMEOUT_MS } from './constants';

interface Endpoint {
  endpointId: string;
  advertisedName: string;
  peerId: string;
  expiryTimer: Timer;
}

interface EndpointListener {
  onPeerFound(peerId: string, displayName: string): void;
  onPeerLost(peerId: string): void;
  onEndpointLost(endpointId: string): void;
}

/** The discovered endpoints. Several can claim one peer: stale ones, duplicates and impostors. */
export class EndpointRegistry {
  /** In order of preference: the newest first, and those that failed last. */
  private endpoints: Endpoint[] = [];

  constructor(
    private readonly ownId: string,
    private readonly listener: EndpointListener,
  ) {}

  findEndpointId(peerId: string): string | undefined {
    return this.endpoints.find((endpoint) => endpoint.peerId === peerId)?.endpointId;
  }

  addEndpoint(endpointId: string, advertisedName: string): void {
    const previous = this.findEndpoint(endpointId);
    if (previous?.advertisedName === advertisedName) {
      previous.expiryTimer.stop();
      return;
    }
    const info = decodeAdvertisedName(advertisedName);
    if (info && info.iid !== this.ownId) {
      this.endpoints.unshift({ endpointId, advertisedName, peerId: info.iid, expiryTimer: new Timer() });
      this.listener.onPeerFound(info.iid, info.n);
    }
    if (previous) this.deleteEndpoint(previous);
  }

  removeEndpoint(endpointId: string): void {
    const endpoint = this.findEndpoint(endpointId);
    if (endpoint) this.deleteEndpoint(endpoint);
  }

  removePeer(peerId: string): void {
    for (const endpoint of this.endpoints) {
      if (endpoint.peerId === peerId) this.deleteEndpoint(endpoint);
    }
  }

  /** Makes the next attempt use another endpoint of the same peer, if there is one. */
  demoteEndpoint(endpointId: string): void {
    const endpoint = this.findEndpoint(endpointId);
    if (endpoint) this.endpoints = [...this.endpoints.filter((other) => other !== endpoint), endpoint];
  }

  /** Removes each endpoint that is not reported again in time. Call it when discovery restarts. */
  requireConfirmation(): void {
    for (const endpoint of this.endpoints) {
      endpoint.expiryTimer.startUnlessRunning(ENDPOINT_CONFIRMATION_TIMEOUT_MS, () =>
        this.deleteEndpoint(endpoint),
      );
    }
  }

  removeAll(): void {
    this.endpoints.forEach((endpoint) => this.deleteEndpoint(endpoint));
  }

  private findEndpoint(endpointId: string): Endpoint | undefined {
    return this.endpoints.find((endpoint) => endpoint.endpointId === endpointId);
  }

  private deleteEndpoint(endpoint: Endpoint): void {
    endpoint.expiryTimer.stop();
    this.endpoints = this.endpoints.filter((other) => other !== endpoint);
    if (this.findEndpointId(endpoint.peerId) === undefined) this.listener.onPeerLost(endpoint.peerId);
    this.listener.onEndpointLost(endpoint.endpointId);
  }
}

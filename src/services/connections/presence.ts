import { getIdentity } from '@/database/identity-repository';
import type { Availability } from '@/transport/availability';

import type { ConnectionContext } from './connection-context';

/** Advertises and browses as the settings say, and combines the radio's state with the permission. */
export class Presence {
  private transportAvailability: Availability = 'ready';
  private hasPermission = true;
  /** Null while hidden. */
  private advertisedName: string | null = null;

  constructor(private readonly context: ConnectionContext) {}

  getAvailability(): Availability {
    return this.hasPermission ? this.transportAvailability : 'permissionDenied';
  }

  /** A suspended app loses its advertisement and its discovery, with no event. */
  restartRadio(): void {
    this.applyAdvertisedName(this.chooseAdvertisedName());
    this.context.transport.startBrowsing();
    void this.refreshPermission();
  }

  updateAdvertising(): void {
    const advertisedName = this.chooseAdvertisedName();
    if (advertisedName !== this.advertisedName) this.applyAdvertisedName(advertisedName);
  }

  handleAvailability(availability: Availability): void {
    this.transportAvailability = availability;
    void this.refreshPermission();
  }

  async requestPermission(): Promise<void> {
    this.hasPermission = await this.context.adapters.permissions.requestNearbyPermission();
  }

  private async refreshPermission(): Promise<void> {
    const { adapters, notifyChange } = this.context;
    try {
      this.hasPermission = await adapters.permissions.hasNearbyPermission();
      notifyChange();
    } catch (error) {
      adapters.system.logError(error);
    }
  }

  private chooseAdvertisedName(): string | null {
    const identity = getIdentity(this.context.database);
    return identity && this.context.getSettings().visible ? identity.displayName : null;
  }

  private applyAdvertisedName(advertisedName: string | null): void {
    const { transport, installId } = this.context;
    this.advertisedName = advertisedName;
    if (advertisedName === null) transport.stopAdvertising();
    else transport.startAdvertising({ iid: installId, n: advertisedName });
  }
}

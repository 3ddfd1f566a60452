import type { SqlJsStatic } from 'sql.js';

import { DATABASE_NAME } from '@/database/open-database';
import type { Database, PlatformAdapters } from '@/platform/interfaces';
import { MAX_BACKOFF_MS } from '@/services/connections/constants';
import { createServices, type Services } from '@/services/create-services';
import { RECEIPT_TIMEOUT_MS } from '@/services/delivery/constants';

import { createFakeDevice, type FakeDevice } from '../fakes/fake-device';
import { Hub, type HubOptions } from '../hub/hub';

/** Long enough for discovery, a first reconnection and the delivery of a short queue. */
const SETTLE_TIME_MS = 3_000;
const WAIT_STEP_MS = 5;
const WAIT_TIMEOUT_MS = 60_000;

/** The running services of one fake device. A restart replaces the services in place. */
export interface SimulatedPhone extends Services {
  deviceId: string;
  installId: string;
  displayName: string;
  device: FakeDevice;
}

export interface NetworkOptions extends HubOptions {
  /** Selects the keys and ids of all devices. */
  seed?: string | number;
}

export function getDatabase(phone: SimulatedPhone): Database {
  return phone.device.databaseStorage.getConnection(DATABASE_NAME);
}

/** Runs the real services of several phones on one hub, in simulated time. */
export class DeviceNetwork {
  readonly hub: Hub;
  readonly phones: SimulatedPhone[] = [];

  constructor(
    private readonly sqlJs: SqlJsStatic,
    readonly advanceTime: (durationMs: number) => Promise<unknown>,
    private readonly options: NetworkOptions = {},
  ) {
    this.hub = new Hub(options);
  }

  /** Returns an onboarded phone that is in range of all others. `adapters` replace its fakes. */
  async addPhone(displayName: string, adapters: Partial<PlatformAdapters> = {}): Promise<SimulatedPhone> {
    const deviceId = `device-${this.phones.length + 1}`;
    const { os, seed = 0 } = this.options;
    const device = createFakeDevice({ sqlJs: this.sqlJs, os, seed: `${seed}:${deviceId}` });
    Object.assign(device, adapters);
    const services = await createServices({ ...device, nearby: this.hub.createModule(deviceId) });
    const { installId } = await services.identity.createIdentity(displayName);
    await services.connections.requestPermission();
    const phone = { ...services, deviceId, installId, displayName, device };
    this.phones.push(phone);
    return phone;
  }

  async settleTraffic(): Promise<void> {
    await this.advanceTime(SETTLE_TIME_MS);
  }

  /** Advances simulated time until `condition` holds. */
  async waitUntil(condition: () => boolean): Promise<void> {
    for (let elapsedMs = 0; !condition(); elapsedMs += WAIT_STEP_MS) {
      if (elapsedMs > WAIT_TIMEOUT_MS) throw new Error(`condition is false after ${WAIT_TIMEOUT_MS} ms`);
      await this.advanceTime(WAIT_STEP_MS);
    }
  }

  /** Lets a timeout close a connection, and the longest backoff expire. */
  async settleReconnection(): Promise<void> {
    await this.advanceTime(RECEIPT_TIMEOUT_MS + MAX_BACKOFF_MS + SETTLE_TIME_MS);
  }

  /** `invitee` accepts an invite from `inviter`. Returns the id of their direct chat. */
  async connectPhones(inviter: SimulatedPhone, invitee: SimulatedPhone): Promise<string> {
    await this.settleTraffic();
    inviter.connections.invitePeer(invitee.installId);
    await this.acceptInvites([invitee]);
    return inviter.chats.ensureDirectChat(invitee.installId);
  }

  /** Accepts every invite that prompts on `phones`, until none is left. */
  async acceptInvites(phones: SimulatedPhone[] = this.phones): Promise<void> {
    await this.settleTraffic();
    const promptedPhones = phones.filter((phone) => phone.connections.getState().invites.length > 0);
    for (const { connections } of promptedPhones) {
      for (const { inviteId } of connections.getState().invites) connections.acceptInvite(inviteId);
    }
    if (promptedPhones.length > 0) await this.acceptInvites(phones);
  }

  async setInRange(phone: SimulatedPhone, inRange: boolean): Promise<void> {
    this.hub.setInRange(phone.deviceId, inRange);
    await this.settleTraffic();
  }

  async setLinkInRange(first: SimulatedPhone, second: SimulatedPhone, inRange: boolean): Promise<void> {
    this.hub.setLinkInRange(first.deviceId, second.deviceId, inRange);
    await this.settleTraffic();
  }

  /** Kills the process and starts it again. Simulated time does not advance. */
  async restartPhone(phone: SimulatedPhone): Promise<void> {
    const nearby = this.hub.createModule(phone.deviceId);
    const { disk } = phone.device;
    const wasFull = disk.isFull;
    // A killed process writes nothing while it ends.
    disk.isFull = true;
    await phone.dispose();
    disk.isFull = wasFull;
    Object.assign(phone, await createServices({ ...phone.device, nearby }));
  }

  async dispose(): Promise<void> {
    await Promise.all(this.phones.splice(0).map((phone) => phone.dispose()));
  }
}

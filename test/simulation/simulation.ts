import type { DeviceNetwork, SimulatedPhone } from '../../dev/network/device-network';
import { Model } from './model';

/** How often each action took effect and each outcome occurred. */
export type EventCounts = Record<string, number>;

/** The state of one schedule while it runs. */
export class Simulation {
  readonly model = new Model();
  /** Each function ends one fault that is still active. */
  readonly faultCleanups = new Set<() => void>();
  /** The installIds that may leave a group or be removed from one. */
  readonly departureCandidateIds = new Set<string>();
  private textCount = 0;
  private isRestarting = false;
  private readonly deferredChecks: (() => void)[] = [];

  constructor(
    readonly network: DeviceNetwork,
    private readonly eventCounts: EventCounts,
  ) {}

  get phones(): SimulatedPhone[] {
    return this.network.phones;
  }

  getPhone(installId: string): SimulatedPhone {
    const phone = this.phones.find((candidate) => candidate.installId === installId);
    if (!phone) throw new Error(`No phone has installId ${installId}`);
    return phone;
  }

  async restartPhone(phone: SimulatedPhone): Promise<void> {
    this.isRestarting = true;
    try {
      await this.network.restartPhone(phone);
    } finally {
      this.isRestarting = false;
    }
    for (const check of this.deferredChecks.splice(0)) check();
  }

  /** A restarting phone's database is closed, so `check` then runs after the restart, at the same simulated time. */
  runCheck(check: () => void): void {
    if (this.isRestarting) this.deferredChecks.push(check);
    else check();
  }

  /** No result contains another result. */
  createUniqueText(): string {
    this.textCount += 1;
    return `text-${this.textCount}-end`;
  }

  countEvent(name: string): void {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }
}

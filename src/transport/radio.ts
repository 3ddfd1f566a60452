import type { NearbyRequirement, NearbyTransportEvent, NearbyTransportModule } from '@/platform/interfaces';
import { Timer } from '@/utils/timer';

import { computeAvailability, type Availability } from './availability';
import { AVAILABILITY_POLL_INTERVAL_MS, REDISCOVERY_INTERVAL_MS } from './constants';

type OperationState = Omit<Extract<NearbyTransportEvent, { type: 'stateChanged' }>, 'type'>;
type Operation = OperationState['operation'];

interface RadioListener {
  onDiscoveryRestart(): void;
  onDiscoveryFailure(): void;
  onAvailabilityChanged(availability: Availability): void;
}

/** Keeps advertising and discovery running, and reports what prevents them. */
export class Radio {
  private advertisedName: string | null = null;
  private isBrowsing = false;
  private availability: Availability = 'ready';
  private unmetRequirements: NearbyRequirement[] = [];
  /** The started operations that are waiting or failed. */
  private readonly problems = new Map<Operation, OperationState>();
  private readonly rediscoveryTimer = new Timer();
  private readonly pollTimer = new Timer();

  constructor(
    private readonly nearby: NearbyTransportModule,
    private readonly listener: RadioListener,
  ) {}

  startAdvertising(advertisedName: string): void {
    this.advertisedName = advertisedName;
    this.restartOperation('advertising');
  }

  stopAdvertising(): void {
    this.advertisedName = null;
    this.observeCall('advertising', this.nearby.stopAdvertising());
    this.problems.delete('advertising');
    this.publishAvailability();
  }

  startBrowsing(): void {
    this.isBrowsing = true;
    this.restartOperation('discovery');
    void this.pollRequirements();
  }

  stopBrowsing(): void {
    this.isBrowsing = false;
    this.rediscoveryTimer.stop();
    this.pollTimer.stop();
    this.observeCall('discovery', this.nearby.stopDiscovery());
    this.problems.delete('discovery');
    this.publishAvailability();
  }

  handleOperationState(operationState: OperationState): void {
    const { operation, state } = operationState;
    const isStarted = operation === 'advertising' ? this.advertisedName !== null : this.isBrowsing;
    if (isStarted && state !== 'ready') this.problems.set(operation, operationState);
    else this.problems.delete(operation);
    if (operation === 'discovery' && state === 'failed') this.listener.onDiscoveryFailure();
    // A radio that is switched off is the usual cause of a failure, and the more useful one to report.
    if (isStarted) void this.refreshRequirements();
  }

  /** Has no effect on an operation that is not started. */
  restartOperation(operation: Operation): void {
    if (operation === 'advertising' && this.advertisedName !== null) {
      this.observeCall(operation, this.nearby.startAdvertising(this.advertisedName));
    } else if (operation === 'discovery' && this.isBrowsing) {
      this.listener.onDiscoveryRestart();
      this.rediscoveryTimer.start(REDISCOVERY_INTERVAL_MS, () => this.restartOperation(operation));
      this.observeCall(operation, this.nearby.startDiscovery());
    }
  }

  private observeCall(operation: Operation, call: Promise<void>): void {
    call.catch(() => this.handleOperationState({ operation, state: 'failed', errorCode: 'CALL_REJECTED' }));
  }

  private async pollRequirements(): Promise<void> {
    this.pollTimer.start(AVAILABILITY_POLL_INTERVAL_MS, () => {
      for (const { operation, state } of this.problems.values()) {
        if (state === 'failed') this.restartOperation(operation);
      }
      void this.pollRequirements();
    });
    await this.refreshRequirements();
  }

  private async refreshRequirements(): Promise<void> {
    // After a failed query the previous answer holds until the next poll.
    const requirements = await this.nearby.getUnmetRequirements().catch(() => this.unmetRequirements);
    const isAnyNewlyMet = this.unmetRequirements.some((requirement) => !requirements.includes(requirement));
    this.unmetRequirements = requirements;
    if (isAnyNewlyMet) {
      // An operation can lose its radio without reporting a failure.
      this.restartOperation('advertising');
      this.restartOperation('discovery');
      this.problems.clear();
    }
    this.publishAvailability();
  }

  private publishAvailability(): void {
    const errorCodes = [...this.problems.values()].map((problem) => problem.errorCode);
    const availability = computeAvailability(this.unmetRequirements, errorCodes);
    if (availability === this.availability) return;
    this.availability = availability;
    this.listener.onAvailabilityChanged(availability);
  }
}

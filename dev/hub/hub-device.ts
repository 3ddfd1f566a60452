import type { NearbyRequirement, NearbyTransportEvent } from '../../modules/nearby-transport/types';

export type HubOs = 'ios' | 'android';
type RadioOperation = 'advertising' | 'discovery';
type Listener = (event: NearbyTransportEvent) => void;

/** The radio of one phone. Its conditions outlive a restart of the app; its operations do not. */
export class HubDevice {
  isInRange = true;
  isPermissionDenied = false;
  unmetRequirements: NearbyRequirement[] = [];
  isLosingSends = false;
  isNextSendRejected = false;

  advertisement: { endpointId: string; advertisedName: string } | null = null;
  /** The endpoint ids reported since discovery started; null while discovery is stopped. */
  reportedEndpointIds: Set<string> | null = null;
  /** Replaced on restart, which identifies the module of the running process. */
  listeners = new Set<Listener>();

  /** The events that wait for the process to resume; null while it runs. */
  private suspendedEvents: NearbyTransportEvent[] | null = null;

  constructor(
    readonly deviceId: string,
    readonly os: HubOs,
    public connectionLimit: number,
  ) {}

  get isOperational(): boolean {
    return !this.isPermissionDenied && this.unmetRequirements.length === 0 && !this.suspendedEvents;
  }

  /** Like a native event, `event` never arrives during the call that caused it. */
  emitEvent(event: NearbyTransportEvent): void {
    if (this.suspendedEvents) {
      this.suspendedEvents.push(event);
      return;
    }
    const { listeners } = this;
    void Promise.resolve().then(() => listeners.forEach((listener) => listener(event)));
  }

  /** On iOS an operation waits for permission. Any other obstacle ends it, and the app must restart it. */
  reportState(operation: RadioOperation): void {
    if (this.isPermissionDenied && this.os === 'ios') {
      this.emitEvent({ type: 'stateChanged', operation, state: 'waiting', errorCode: 'DNS:-65570' });
    } else if (this.isPermissionDenied || this.unmetRequirements.length > 0) {
      const errorCode = this.isPermissionDenied ? 'GMS:8037' : 'GMS:8007';
      this.stopOperation(operation);
      this.emitEvent({ type: 'stateChanged', operation, state: 'failed', errorCode });
    } else {
      this.emitEvent({ type: 'stateChanged', operation, state: 'ready', errorCode: '' });
    }
  }

  reportActiveStates(): void {
    if (this.advertisement) this.reportState('advertising');
    if (this.reportedEndpointIds) this.reportState('discovery');
  }

  stopOperation(operation: RadioOperation): void {
    if (operation === 'advertising') this.advertisement = null;
    else this.reportedEndpointIds = null;
  }

  suspendProcess(): void {
    this.suspendedEvents ??= [];
    this.stopOperation('advertising');
    this.stopOperation('discovery');
  }

  resumeProcess(): void {
    const events = this.suspendedEvents ?? [];
    this.suspendedEvents = null;
    events.forEach((event) => this.emitEvent(event));
  }

  /** Drops the listeners, because an unloaded preview frame never removes its own. */
  restartProcess(): void {
    this.listeners.clear();
    this.listeners = new Set();
    this.suspendedEvents = null;
    this.stopOperation('advertising');
    this.stopOperation('discovery');
  }
}

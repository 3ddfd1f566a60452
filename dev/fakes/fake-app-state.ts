import { createNanoEvents } from 'nanoevents';
import type { AppState, AppStatus } from '@/platform/interfaces';

export class FakeAppState implements AppState {
  private status: AppStatus = 'active';
  private readonly events = createNanoEvents<{ change: (status: AppStatus) => void }>();

  getStatus(): AppStatus {
    return this.status;
  }

  subscribe(listener: (status: AppStatus) => void): () => void {
    return this.events.on('change', listener);
  }

  setStatus(status: AppStatus): void {
    if (status === this.status) return;
    this.status = status;
    this.events.emit('change', status);
  }
}

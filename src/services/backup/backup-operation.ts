import type { Clock } from '@/platform/interfaces';

import { BackupError } from './backup-error';

/** The time for which an operation may occupy the JS thread before it lets input and packets through. */
export const TIME_SLICE_MS = 25;

type BackupPhase = 'key' | 'messages' | 'media';

export interface BackupProgress {
  phase: BackupPhase;
  /** Of the whole operation, from 0 to 1 in steps of 0.01. */
  fraction: number;
}

export type ProgressListener = (progress: BackupProgress) => void;

/** The progress, the cancellation and the time slicing of one backup or restore. */
export class BackupOperation {
  private isCancelled = false;
  private sliceStartedAt: number;
  private progress: BackupProgress | null = null;
  private phase = { name: 'key' as BackupPhase, start: 0, end: 0, doneUnits: 0, totalUnits: 0 };

  constructor(
    private readonly clock: Clock,
    private readonly onProgress: ProgressListener,
  ) {
    this.sliceStartedAt = clock.getTime();
  }

  /** Makes the next `setDoneUnits` or `addDoneUnits` throw. */
  cancel(): void {
    this.isCancelled = true;
  }

  /** The phase takes `remainingShare` of the progress that is left, because later sizes may be unknown yet. */
  startPhase(name: BackupPhase, remainingShare: number, totalUnits: number): void {
    const start = this.phase.end;
    this.phase = { name, start, end: start + (1 - start) * remainingShare, doneUnits: 0, totalUnits };
    this.setDoneUnits(0);
  }

  setDoneUnits(doneUnits: number): void {
    const { name, start, end, totalUnits } = this.phase;
    if (this.isCancelled) throw new BackupError('cancelled', `operation was cancelled in phase ${name}`);
    this.phase.doneUnits = doneUnits;
    const phaseFraction = doneUnits < totalUnits ? doneUnits / totalUnits : 1;
    const fraction = Math.round((start + (end - start) * phaseFraction) * 100) / 100;
    if (this.progress?.phase === name && this.progress.fraction === fraction) return;
    this.progress = { phase: name, fraction };
    this.onProgress(this.progress);
  }

  async addDoneUnits(unitCount: number): Promise<void> {
    // Awaiting a promise is not enough: input and timers run only when the microtask queue is empty.
    if (Math.abs(this.clock.getTime() - this.sliceStartedAt) >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      this.sliceStartedAt = this.clock.getTime();
    }
    this.setDoneUnits(this.phase.doneUnits + unitCount);
  }
}

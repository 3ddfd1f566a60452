import type { Clock } from '@/platform/interfaces';

export class FakeClock implements Clock {
  /** The difference from `Date.now()`. */
  offsetMs = 0;

  getTime(): number {
    return Date.now() + this.offsetMs;
  }
}

/** A one-shot timer that has at most one pending callback. */
export class Timer {
  private timeoutId: ReturnType<typeof setTimeout> | null = null;

  get isRunning(): boolean {
    return this.timeoutId !== null;
  }

  /** Replaces a pending callback. */
  start(delayMs: number, callback: () => void): void {
    this.stop();
    this.timeoutId = setTimeout(() => {
      this.timeoutId = null;
      callback();
    }, delayMs);
  }

  /** Keeps a pending callback, so frequent calls cannot postpone it. */
  startUnlessRunning(delayMs: number, callback: () => void): void {
    if (!this.isRunning) this.start(delayMs, callback);
  }

  stop(): void {
    if (this.timeoutId !== null) clearTimeout(this.timeoutId);
    this.timeoutId = null;
  }
}

/** Counts the asynchronous tasks that use the database or the attachment files. */
export class PendingTasks {
  private taskCount = 0;
  private readonly idleCallbacks: (() => void)[] = [];

  async trackTask<Result>(task: () => Promise<Result>): Promise<Result> {
    this.taskCount += 1;
    try {
      return await task();
    } finally {
      this.taskCount -= 1;
      if (this.taskCount === 0) this.idleCallbacks.splice(0).forEach((callback) => callback());
    }
  }

  /** Runs `action` after the last pending task. With none pending it runs before this call returns. */
  async runWhenIdle(action: () => void): Promise<void> {
    while (this.taskCount > 0) await new Promise<void>((resolve) => this.idleCallbacks.push(resolve));
    action();
  }
}

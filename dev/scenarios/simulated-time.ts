import { install } from '@sinonjs/fake-timers';

type AdvanceTime = (durationMs: number) => Promise<void>;

/** Replaces the global timers while `task` runs, so that it does not wait for latency and retry delays. */
export async function runInSimulatedTime<Result>(
  task: (advanceTime: AdvanceTime) => Promise<Result>,
): Promise<Result> {
  const clock = install({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });

  async function advanceTime(durationMs: number): Promise<void> {
    const endTime = clock.now + durationMs;
    clock.setTimeout(() => {}, durationMs);
    await flushMicrotasks();
    while (clock.now < endTime) {
      clock.next();
      await flushMicrotasks();
    }
  }

  try {
    return await task(advanceTime);
  } finally {
    clock.uninstall();
  }
}

/** `clock.tickAsync` uses a real timer for this, which a browser delays by 4 ms each time. */
function flushMicrotasks(): Promise<void> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

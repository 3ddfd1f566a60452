export interface Throttle {
  /** Runs the task in a later turn. Every request is followed by a run. */
  request: () => void;
  cancel: () => void;
}

/** Coalesces requests, so that `task` runs without delay after a pause and at most once per `intervalMs`. */
export function createThrottle(intervalMs: number, task: () => void): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRequested = false;

  function runIfRequested(): void {
    timer = undefined;
    if (!isRequested) return;
    isRequested = false;
    timer = setTimeout(runIfRequested, intervalMs);
    task();
  }

  return {
    request: () => {
      isRequested = true;
      timer ??= setTimeout(runIfRequested, 0);
    },
    cancel: () => {
      clearTimeout(timer);
      timer = undefined;
    },
  };
}

import { getErrorCode } from '@/utils/app-error';

import type { ServiceContext } from './service-context';

/** Runs a task that has no caller to show its error, and reports the error. Returns whether it succeeded. */
export function runBackgroundTask(context: ServiceContext, task: () => void): boolean {
  try {
    task();
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'storageFull') context.events.emit('storageFull');
    else context.adapters.system.logError(error);
    return false;
  }
}

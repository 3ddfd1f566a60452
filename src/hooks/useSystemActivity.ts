import type { LockStore } from '@/stores/lock.store';

import { useStores } from './useServices';

/**
 * Returns `runSystemActivity`, which must wrap each picker, camera, share sheet, permission prompt and system
 * settings page. They move the app to the background, which would otherwise close the locks.
 */
export function useSystemActivity(): LockStore['runSystemActivity'] {
  return useStores().lock.runSystemActivity;
}

import { useStore } from 'zustand';

import type { AppStatus } from '@/platform/interfaces';

import { useStores } from './useServices';

export function useAppStatus(): AppStatus {
  return useStore(useStores().appStatus);
}

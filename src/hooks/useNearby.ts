import { useStore } from 'zustand';

import type { NearbyState } from '@/services/connections/nearby-state';

import { useStores } from './useServices';

/** `select` must return a primitive or a part of the state. Wrap one that builds a value in `useShallow`. */
export function useNearby<Selection>(select: (state: NearbyState) => Selection): Selection {
  return useStore(useStores().nearby, select);
}

import { useCallback, useSyncExternalStore } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useServices } from '@/hooks/useServices';

/** No system event reports free space, so it is read again after each failed or committed write. */
export function useHasFreeSpace(requiredBytes: number): boolean {
  const { fileSystem } = useAdapters();
  const { events } = useServices();

  const subscribeToWrites = useCallback(
    (listener: () => void) => {
      const unsubscribeFunctions = [events.on('storageFull', listener), events.on('dataChanged', listener)];
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [events],
  );

  return useSyncExternalStore(
    subscribeToWrites,
    () => requiredBytes === 0 || fileSystem.getAvailableBytes() >= requiredBytes,
  );
}

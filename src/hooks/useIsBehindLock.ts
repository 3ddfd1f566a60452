import { createContext, useContext } from 'react';

export const BehindLockContext = createContext(false);

/** True while a lock screen stands in front of the calling component. */
export function useIsBehindLock(): boolean {
  return useContext(BehindLockContext);
}

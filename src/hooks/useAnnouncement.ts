import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsBehindLock } from './useIsBehindLock';

/** Has the screen reader speak each new `text`. Behind a lock, it waits until the lock opens. */
export function useAnnouncement(text: string | undefined): void {
  const isBehindLock = useIsBehindLock();

  useEffect(() => {
    if (text !== undefined && !isBehindLock) AccessibilityInfo.announceForAccessibility(text);
  }, [text, isBehindLock]);
}

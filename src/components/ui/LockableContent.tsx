import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BehindLockContext } from '@/hooks/useIsBehindLock';

interface LockableContentProps {
  isLocked: boolean;
  children: ReactNode;
}

/**
 * Hides `children` while `isLocked`. They keep their state, their scroll position and their running work.
 * Children that start locked are not mounted at all.
 */
export function LockableContent({ isLocked, children }: LockableContentProps): ReactElement {
  const [isMounted, setIsMounted] = useState(!isLocked);
  if (!isMounted && !isLocked) setIsMounted(true);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View collapsable={false} aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
      <BehindLockContext value={isLocked}>{isMounted && children}</BehindLockContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // Under `display: 'none'` a list measures its rows as 0. After a Suspense or Activity boundary shows its content
  // again, Unistyles 3.3 on a phone gives every view of a dynamic style the result of that style's last call.
  hidden: { opacity: 0, pointerEvents: 'none' },
});

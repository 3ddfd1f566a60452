import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { BehindLockContext } from '@/hooks/useIsBehindLock';

interface LockableContentProps {
  isLocked: boolean;
  children: ReactNode;
}

/**
 * Suspends `children` while `isLocked`. React then neither renders nor displays them, but they keep their state,
 * their scroll position and their running work. Children that start locked are not mounted at all.
 */
export function LockableContent({ isLocked, children }: LockableContentProps): ReactElement {
  const [isSuspended, setIsSuspended] = useState(isLocked);
  if (isSuspended && !isLocked) setIsSuspended(false);

  // The children first get one transparent render, so that their effects and sheets learn of the lock.
  useEffect(() => {
    if (!isLocked) return;
    const timeoutId = setTimeout(() => setIsSuspended(true));
    return () => clearTimeout(timeoutId);
  }, [isLocked]);

  return (
    <View collapsable={false} aria-hidden={isLocked} style={[styles.content, isLocked && styles.hidden]}>
      <BehindLockContext value={isLocked}>
        <Freeze freeze={isSuspended}>{children}</Freeze>
      </BehindLockContext>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});

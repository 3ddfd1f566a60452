import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Freeze } from 'react-freeze';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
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

  // Until the keyboard has closed, the children are only transparent. Their effects and sheets learn of the lock in
  // that render, and their scroll views remove the keyboard's padding, which they cannot do while suspended.
  useEffect(() => {
    async function suspendChildren(): Promise<void> {
      await KeyboardController.dismiss();
      setIsSuspended(true);
    }

    if (isLocked) void suspendChildren();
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

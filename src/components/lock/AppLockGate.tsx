import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { BackHandler, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Emblem } from '@/components/ui/Emblem';
import { useAdapters } from '@/hooks/useAdapters';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { BehindLockContext } from '@/hooks/useIsBehindLock';
import { useIsChatLocked, useIsChatLockEnabled, useLockState } from '@/hooks/useLock';
import { useStores } from '@/hooks/useServices';

import { LockScreen } from './LockScreen';

/** Draws the app's lock screen, and the cover for the app switcher. Each screen, sheet and notice hides itself. */
export function AppLockGate({ children }: PropsWithChildren): ReactElement {
  const { system } = useAdapters();
  const { dispatch } = useStores().lock;
  const { appStatus, isAppLockEnabled, isAppLocked, focusedChatId } = useLockState((state) => state);
  const isChatLockEnabled = useIsChatLockEnabled(focusedChatId);
  const isChatLocked = useIsChatLocked(focusedChatId);

  const isProtected = isAppLockEnabled || isChatLockEnabled;
  const isCovered = isProtected && appStatus !== 'active' && !isAppLocked && !isChatLocked;

  useAndroidBack(isAppLocked, () => BackHandler.exitApp());

  useEffect(() => {
    if (!isProtected) return;
    system.setAppSwitcherProtection(true).catch(system.logError);
    return () => {
      system.setAppSwitcherProtection(false).catch(system.logError);
    };
  }, [isProtected, system]);

  return (
    <>
      <View collapsable={false} aria-hidden={isAppLocked || isCovered} style={styles.content}>
        <BehindLockContext value={isAppLocked}>{children}</BehindLockContext>
      </View>
      {isAppLocked && <LockScreen scope="app" onUnlock={() => dispatch({ type: 'appUnlocked' })} />}
      {isCovered && (
        <View style={styles.cover}>
          <Emblem />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flex: 1 },
  cover: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: theme.colors.background,
  },
}));

import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';

import { LockableContent } from '@/components/ui/LockableContent';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsChatLocked, useLockState } from '@/hooks/useLock';
import { useRouteStack } from '@/hooks/useRouteStack';
import { useStores } from '@/hooks/useServices';

import { LockScreen } from './LockScreen';

interface ScreenLockGateProps {
  /** The chat to which the screen belongs. */
  chatId: string | null;
  children: ReactNode;
}

/** Hides a screen behind either lock, and draws the chat's lock screen. */
export function ScreenLockGate({ chatId, children }: ScreenLockGateProps): ReactElement {
  const navigation = useAppNavigation();
  const listRoutes = useRouteStack();
  const { dispatch } = useStores().lock;
  const isFocused = useIsFocused();
  const isAppLocked = useLockState((state) => state.isAppLocked);
  const isChatLocked = useIsChatLocked(chatId);
  const hasLockScreen = isChatLocked && !isAppLocked;

  useLayoutEffect(() => {
    if (isFocused) dispatch({ type: 'screenFocused', chatId });
  }, [isFocused, chatId, dispatch]);

  /** Closes every screen of this chat, because one step back could lead to another lock screen. */
  function leaveChat(): void {
    const chatScreenCount = listRoutes().findIndex((route) => route.chatId !== chatId);
    navigation.pop(chatScreenCount);
  }

  useAndroidBack(hasLockScreen && isFocused, leaveChat);

  return (
    <>
      <LockableContent isLocked={isAppLocked || isChatLocked}>{children}</LockableContent>
      {hasLockScreen && chatId !== null && (
        <LockScreen
          scope="chat"
          isInFront={isFocused}
          header={<ScreenHeader onBack={leaveChat} />}
          onUnlock={() => dispatch({ type: 'chatUnlocked', chatId })}
        />
      )}
    </>
  );
}

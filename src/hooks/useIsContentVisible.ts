import { useIsChatLocked, useLockState } from './useLock';

/** True when the app is in the foreground, and neither the app nor the chat `chatId` is locked. */
export function useIsContentVisible(chatId?: string): boolean {
  const isAppVisible = useLockState((state) => state.appStatus === 'active' && !state.isAppLocked);
  const isChatLocked = useIsChatLocked(chatId ?? null);
  return isAppVisible && !isChatLocked;
}

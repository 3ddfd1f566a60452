import { useStore } from 'zustand';

import type { LockState } from '@/stores/lock-state';
import { queryKeys } from '@/stores/query-keys';

import { useServices, useStores } from './useServices';
import { useStoredData } from './useStoredData';

export function useLockState<Selection>(select: (state: LockState) => Selection): Selection {
  return useStore(useStores().lock, select);
}

/** True when the chat's lock is turned on, whether it is open or closed at present. */
export function useIsChatLockEnabled(chatId: string | null): boolean {
  const { chats } = useServices();
  return useStoredData(
    [...queryKeys.chatList, 'isLockEnabled', chatId],
    () => chatId !== null && chats.getChat(chatId)?.locked === true,
  );
}

export function useIsChatLocked(chatId: string | null): boolean {
  const isUnlocked = useLockState((state) => state.unlockedChatId === chatId);
  return useIsChatLockEnabled(chatId) && !isUnlocked;
}

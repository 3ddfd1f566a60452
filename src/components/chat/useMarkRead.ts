import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useIsContentVisible } from '@/hooks/useIsContentVisible';
import { useServices } from '@/hooks/useServices';
import type { Chat } from '@/types/chat';
import { getErrorCode } from '@/utils/app-error';

/**
 * Returns a function that marks the chat as read up to `sequenceNumber`, provided that the user can see the screen.
 * Its identity changes when a repeated call may have a new effect.
 */
export function useMarkRead({ id: chatId, unreadCount }: Chat): (sequenceNumber: number) => void {
  const { messages } = useServices();
  const { system } = useAdapters();
  const isFocused = useIsFocused();
  const isEnabled = useIsContentVisible(chatId) && isFocused && unreadCount > 0;

  return useCallback(
    (sequenceNumber) => {
      if (!isEnabled) return;
      try {
        messages.markRead(chatId, sequenceNumber);
      } catch (error) {
        // On a full disk the messages stay unread until a later call succeeds.
        if (getErrorCode(error) !== 'storageFull') system.logError(error);
      }
    },
    [chatId, isEnabled, messages, system],
  );
}

import { queryKeys } from '@/stores/query-keys';
import type { Chat } from '@/types/chat';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Returns null after the chat is deleted, which a screen sees while it animates out. */
export function useChat(chatId: string): Chat | null {
  const { chats } = useServices();
  return useStoredData(queryKeys.chat(chatId), () => chats.getChat(chatId));
}

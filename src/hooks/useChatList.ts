import { queryKeys } from '@/stores/query-keys';
import type { ChatListItem } from '@/types/chat';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Every change to any chat repeats the read, so a screen that stays mounted passes a `limit`. */
export function useChatList(limit?: number): ChatListItem[] {
  const { chats } = useServices();
  return useStoredData([...queryKeys.chatList, 'items', limit], () => chats.listChats(limit));
}

import { queryKeys } from '@/stores/query-keys';
import type { ChatListItem } from '@/types/chat';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

export function useChatList(): ChatListItem[] {
  const { chats } = useServices();
  return useStoredData(queryKeys.chatList, () => chats.listChats());
}

import { queryKeys } from '@/stores/query-keys';
import type { ChatMember } from '@/types/chat';

import { useServices } from './useServices';
import { useStoredData } from './useStoredData';

/** Returns the active members of a group, this device included; empty for a direct chat. */
export function useChatMembers(chatId: string): ChatMember[] {
  const { chats } = useServices();
  return useStoredData([...queryKeys.chat(chatId), 'members'], () => chats.listMembers(chatId));
}

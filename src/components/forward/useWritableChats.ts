import { useState } from 'react';

import { useChatList } from '@/hooks/useChatList';
import type { Chat } from '@/types/chat';
import { isChatWritable } from '@/utils/chat-status';

/**
 * Returns the chats in which the user can send. They keep their initial order, with new chats last, because an
 * incoming message would otherwise move another recipient under the user's finger.
 */
export function useWritableChats(): Chat[] {
  const chats = useChatList();
  const [initialIndexesById] = useState(() => new Map(chats.map((chat, index) => [chat.id, index])));

  function getIndex(chat: Chat): number {
    return initialIndexesById.get(chat.id) ?? initialIndexesById.size;
  }

  return chats.filter(isChatWritable).sort((first, second) => getIndex(first) - getIndex(second));
}

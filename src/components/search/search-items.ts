import { buildCardSection, type CardSectionItem } from '@/components/ui/card-section';
import type { ChatListItem } from '@/types/chat';
import type { MessageSearchResult } from '@/types/message';
import { matchesSearchTerms, splitSearchTerms } from '@/utils/text';

interface SearchResult {
  key: string;
  chat: ChatListItem;
  /** Absent when the name of `chat` matched. */
  message?: MessageSearchResult;
}

export type SearchItem = CardSectionItem<'chats' | 'messages', SearchResult>;

/** Lists the chats whose name contains every word of `query`, then `messages`. */
export function buildSearchItems(
  query: string,
  chats: ChatListItem[],
  messages: MessageSearchResult[],
): SearchItem[] {
  const terms = splitSearchTerms(query);
  const chatResults = chats
    .filter((chat) => matchesSearchTerms(chat.name, terms))
    .map((chat) => ({ key: `chat:${chat.id}`, chat }));

  const chatsById = new Map(chats.map((chat) => [chat.id, chat]));
  const messageResults = messages.flatMap((message) => {
    const chat = chatsById.get(message.chatId);
    // A chat may have been locked or deleted since the search ran.
    return chat && !chat.locked ? { key: message.id, chat, message } : [];
  });

  return [...buildCardSection('chats', chatResults), ...buildCardSection('messages', messageResults)];
}

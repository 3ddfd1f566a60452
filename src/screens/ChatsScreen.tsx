import { type ReactElement, useState } from 'react';

import { ChatList } from '@/components/chats/ChatList';
import { ChatsHeader } from '@/components/chats/ChatsHeader';
import { EmptyChats } from '@/components/chats/EmptyChats';
import { SearchBar } from '@/components/search/SearchBar';
import { SearchResults } from '@/components/search/SearchResults';
import { Screen } from '@/components/ui/Screen';
import { useChatList } from '@/hooks/useChatList';

const INITIAL_LIMIT = 30;

export function ChatsScreen(): ReactElement {
  const [limit, setLimit] = useState(INITIAL_LIMIT);
  const chats = useChatList(limit);
  const [query, setQuery] = useState<string | null>(null);

  function loadMore(): void {
    if (chats.length === limit) setLimit(2 * limit);
  }

  if (chats.length === 0 && query === null) return <EmptyChats />;
  return (
    <Screen>
      {query === null && <ChatsHeader />}
      <SearchBar query={query} onChangeQuery={setQuery} />
      {query?.trim() ? <SearchResults query={query} /> : <ChatList chats={chats} onEndReached={loadMore} />}
    </Screen>
  );
}

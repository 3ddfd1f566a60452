import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { queryKeys } from '@/stores/query-keys';
import type { MessageSearchResult } from '@/types/message';
import { splitSearchTerms } from '@/utils/text';

const PAGE_SIZE = 50;
const NO_RESULTS = { messages: [], terms: [] };

interface MessageSearch {
  /** While `isLoading`, the results of the previous query, so that the list does not blink on each key. */
  messages: MessageSearchResult[];
  /** The folded terms that `messages` matched. */
  terms: string[];
  isLoading: boolean;
  loadMore: () => void;
}

/** While `isEnabled` is false, a change to the messages starts no scan. */
export function useMessageSearch(query: string, isEnabled: boolean): MessageSearch {
  const { search } = useServices();
  const [extension, setExtension] = useState({ query, limit: PAGE_SIZE });
  const limit = extension.query === query ? extension.limit : PAGE_SIZE;

  const {
    data = NO_RESULTS,
    isPending,
    isPlaceholderData,
  } = useQuery({
    queryKey: [...queryKeys.chatList, 'search', query, limit],
    queryFn: async () => ({
      messages: await search.searchMessages(query, limit),
      terms: splitSearchTerms(query),
    }),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  function loadMore(): void {
    if (!isPlaceholderData && data.messages.length === limit)
      setExtension({ query, limit: limit + PAGE_SIZE });
  }

  return { ...data, isLoading: isPending || isPlaceholderData, loadMore };
}

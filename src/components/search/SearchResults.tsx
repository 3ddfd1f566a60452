import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatRow } from '@/components/chats/ChatRow';
import { AppText } from '@/components/ui/AppText';
import { CardList } from '@/components/ui/CardList';
import { CardListItem } from '@/components/ui/CardListItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useChatList } from '@/hooks/useChatList';

import { MessageResultRow } from './MessageResultRow';
import { buildSearchItems, type SearchItem } from './search-items';
import { useMessageSearch } from './useMessageSearch';

export function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const chats = useChatList();
  const { messages, terms, isLoading, loadMore } = useMessageSearch(query, useIsFocused());
  const items = useMemo(() => buildSearchItems(query, chats, messages), [query, chats, messages]);
  const listRef = useRef<FlashListRef<SearchItem>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderItem({ item }: { item: SearchItem }): ReactElement {
    if (item.type === 'heading') return <SectionHeading title={t(`search.${item.key}`)} />;
    const { chat, message } = item;
    return (
      <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
        {message ? <MessageResultRow chat={chat} message={message} terms={terms} /> : <ChatRow chat={chat} />}
      </CardListItem>
    );
  }

  const emptyState = (
    <EmptyState icon="search" title={t('search.noResults.title')} text={t('search.noResults.text')}>
      {chats.some((chat) => chat.locked) && (
        <AppText centered variant="footnote" color="textMuted">
          {t('search.lockedChats')}
        </AppText>
      )}
    </EmptyState>
  );

  return (
    <CardList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => ('message' in item ? 'message' : item.type)}
      ListEmptyComponent={isLoading ? null : emptyState}
      paddingBottom={bottomInset}
      onEndReached={loadMore}
    />
  );
}

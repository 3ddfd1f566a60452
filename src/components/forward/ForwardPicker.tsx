import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MessageThumbnail } from '@/components/attachments/MessageThumbnail';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { CardListItem } from '@/components/ui/CardListItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { MessageSummaryLine } from '@/components/ui/MessageSummaryLine';
import { SearchField } from '@/components/ui/SearchField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SelectionBar } from '@/components/ui/SelectionBar';
import { useAction } from '@/hooks/useAction';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormatters } from '@/hooks/useFormatters';
import { useNotices } from '@/hooks/useNotices';
import { useServices } from '@/hooks/useServices';
import { spacing } from '@/theme/tokens';
import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';
import { matchesSearchTerms, splitSearchTerms } from '@/utils/text';

import { ForwardChatRow } from './ForwardChatRow';

interface ForwardPickerProps {
  message: Message;
  /** The chats in which the user can send. */
  chats: Chat[];
}

export function ForwardPicker({ message, chats }: ForwardPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { messages } = useServices();
  const { showNotice } = useNotices();
  const { formatList } = useFormatters();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const terms = splitSearchTerms(query);
  const matchingChats = chats.filter((chat) => matchesSearchTerms(chat.name, terms));
  // A selected chat leaves `chats` when the user is removed from it.
  const selectedChats = chats.filter((chat) => selectedIds.includes(chat.id));
  const selectedNames = selectedChats.map((chat) => chat.name);

  const forward = useAction(
    () =>
      messages.forwardMessage(
        message.id,
        selectedChats.map((chat) => chat.id),
      ),
    () => {
      showNotice({ icon: 'arrow-redo', title: t('actions.forward.done'), text: formatList(selectedNames) });
      // Copying a large attachment can outlast this screen.
      if (navigation.isFocused()) navigation.goBack();
    },
  );

  function toggleChat(chatId: string): void {
    setSelectedIds((ids) => (ids.includes(chatId) ? ids.filter((id) => id !== chatId) : [...ids, chatId]));
  }

  return (
    <>
      <SearchField value={query} style={styles.search} onChangeText={setQuery} />
      <CardList
        data={matchingChats}
        keyExtractor={(chat) => chat.id}
        paddingBottom={spacing.lg}
        ListHeaderComponent={terms.length === 0 ? <MessagePreview message={message} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('actions.forward.noResults')}
            text={t('search.tryAnotherName')}
          />
        }
        renderItem={({ item: chat, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === matchingChats.length - 1}>
            <ForwardChatRow
              chat={chat}
              checked={selectedIds.includes(chat.id)}
              onPress={() => toggleChat(chat.id)}
            />
          </CardListItem>
        )}
      />
      <SelectionBar
        selectedNames={selectedNames}
        emptyText={t('actions.forward.chooseChats')}
        countText={t('actions.forward.selected', { count: selectedNames.length })}
      >
        <Button
          icon="arrow-redo"
          title={t('actions.forward.send')}
          disabled={selectedChats.length === 0}
          loading={forward.isPending || forward.isSuccess}
          haptic="light"
          onPress={forward.mutate}
        />
      </SelectionBar>
    </>
  );
}

function MessagePreview({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.preview}>
        <Icon name="arrow-redo" size={20} color="primary" />
        <MessageThumbnail message={message} />
        <MessageSummaryLine message={message} color="text" numberOfLines={2} />
      </View>
      <SectionHeading title={t('chats.title')} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  search: { marginHorizontal: theme.spacing.lg, marginBottom: theme.spacing.md },
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.banner,
    backgroundColor: theme.colors.primaryTint,
  },
}));

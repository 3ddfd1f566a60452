import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { CardList } from '@/components/ui/CardList';
import { CardListItem } from '@/components/ui/CardListItem';
import { useBottomInset } from '@/hooks/useBottomInset';
import { spacing } from '@/theme/tokens';
import type { ChatListItem } from '@/types/chat';

import { ChatRow } from './ChatRow';
import { ChatsBanners } from './ChatsBanners';
import { NewChatButton } from './NewChatButton';

interface ChatListProps {
  chats: ChatListItem[];
  onEndReached: () => void;
}

/** The last row scrolls clear of the floating button, whose height depends on the text size. */
export function ChatList({ chats, onEndReached }: ChatListProps): ReactElement {
  const bottomInset = useBottomInset();
  const [buttonHeight, setButtonHeight] = useState(0);

  return (
    <View style={styles.container}>
      <CardList
        data={chats}
        keyExtractor={(chat) => chat.id}
        renderItem={({ item: chat, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === chats.length - 1}>
            <ChatRow chat={chat} />
          </CardListItem>
        )}
        ListHeaderComponent={<ChatsBanners hasChats />}
        paddingBottom={bottomInset + buttonHeight + spacing.lg}
        onEndReached={onEndReached}
      />
      <View
        style={styles.floatingButton(bottomInset)}
        onLayout={(event) => setButtonHeight(event.nativeEvent.layout.height)}
      >
        <NewChatButton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { flex: 1 },
  floatingButton: (bottom: number) => ({ position: 'absolute', right: theme.spacing.lg, bottom }),
}));

import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { ScrollEdge } from '@/components/ui/ScrollEdge';
import { useKeyboardOffset } from '@/hooks/useKeyboardOffset';
import { useStableCallback } from '@/hooks/useStableCallback';
import { spacing } from '@/theme/tokens';
import type { Chat } from '@/types/chat';
import { isChatWritable } from '@/utils/chat-status';

import { ChatScrollView } from './ChatScrollView';
import { EmptyChat } from './EmptyChat';
import { JumpButton } from './JumpButton';
import type { MessageRowData } from './message-rows';
import { MessageRow } from './MessageRow';
import type { BubbleCallbacks } from './PressableBubble';
import { QueueBanner } from './QueueBanner';
import { HIGHLIGHT_DURATION_MS } from './RowHighlight';
import { useMessageList } from './useMessageList';

const DRAW_DISTANCE = 250;
const CONTENT_POSITION = { startRenderingFromBottom: true };
const CONTENT_STYLE = { flexGrow: 1, paddingBottom: spacing.sm };
const EMPTY_STYLE = { flexGrow: 1, paddingHorizontal: spacing.lg };
const JUMP_BUTTON_STYLE = { position: 'absolute', right: spacing.md, bottom: spacing.sm } as const;

export interface MessageListCommands {
  /** Scrolls to the message and highlights it. */
  showMessage: (messageId: string) => void;
}

interface MessageListProps extends Pick<BubbleCallbacks, 'onOpenMenu' | 'onReply'> {
  chat: Chat;
  anchorMessageId?: string;
  ref: Ref<MessageListCommands>;
}

function getRowKey({ message }: MessageRowData): string {
  return message.id;
}

function getRowType({ message }: MessageRowData): string {
  return message.kind;
}

export function MessageList({
  chat,
  anchorMessageId,
  onOpenMenu,
  onReply,
  ref,
}: MessageListProps): ReactElement {
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const { rows, isAtBottom, jumpToMessage, pauseAutoScroll, listProps } = useMessageList(
    listRef,
    chat,
    anchorMessageId,
  );
  const [highlight, setHighlight] = useState(anchorMessageId ? { messageId: anchorMessageId, key: 0 } : null);

  const showMessage = useStableCallback((messageId: string) => {
    jumpToMessage(messageId);
    setHighlight({ messageId, key: (highlight?.key ?? 0) + 1 });
  });
  useImperativeHandle(ref, () => ({ showMessage }), [showMessage]);

  useEffect(() => {
    if (!highlight) return;
    const timeoutId = setTimeout(() => setHighlight(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [highlight]);

  const callbacks: BubbleCallbacks = {
    onOpenMenu: useStableCallback(onOpenMenu),
    onReply: useStableCallback(onReply),
    onQuotePress: showMessage,
    onExpand: pauseAutoScroll,
  };
  // No row shows these counts, and each change to them would render every row again.
  const chatWithoutCounts = { ...chat, unreadCount: 0, queuedCount: 0 };

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        {...listProps}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={({ item }) => (
          <MessageRow
            chat={chatWithoutCounts}
            row={item}
            highlightKey={item.message.id === highlight?.messageId ? highlight.key : null}
            callbacks={callbacks}
          />
        )}
        drawDistance={DRAW_DISTANCE}
        renderScrollComponent={ChatScrollView}
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={CONTENT_STYLE}
        ListEmptyComponent={<EmptyChat chat={chat} />}
        ListEmptyComponentStyle={EMPTY_STYLE}
        // The banner scrolls with the messages, because at a large text size it would leave them no room.
        ListFooterComponent={isChatWritable(chat) ? <QueueBanner chat={chat} /> : null}
      />
      <ScrollEdge isVisible={!isAtBottom} />
      <KeyboardStickyView offset={{ opened: useKeyboardOffset() }} style={JUMP_BUTTON_STYLE}>
        {!isAtBottom && <JumpButton unreadCount={chat.unreadCount} onPress={() => jumpToMessage(null)} />}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});

import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { ReactionChips } from '@/components/reactions/ReactionChips';
import { Avatar } from '@/components/ui/Avatar';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { Chat } from '@/types/chat';
import { isChatWritable } from '@/utils/chat-status';

import { DaySeparator, SystemMessage, UnreadSeparator } from './ListAnnotations';
import type { MessageRowData } from './message-rows';
import { type BubbleCallbacks, PressableBubble } from './PressableBubble';
import { RowHighlight } from './RowHighlight';
import { SwipeToReply } from './SwipeToReply';

const AVATAR_SIZE = 28;
const AVATAR_COLUMN_WIDTH = AVATAR_SIZE + 6;

interface MessageRowProps {
  chat: Chat;
  row: MessageRowData;
  /** Null unless the row is highlighted. A new value restarts the highlight. */
  highlightKey: number | null;
  callbacks: BubbleCallbacks;
}

function BubbleLine({ chat, row, highlightKey, callbacks }: MessageRowProps): ReactElement {
  const { message } = row;
  const isLargeText = useIsLargeText();
  const hasAvatarColumn = chat.type === 'group' && !message.isOwn;
  const canReply = isChatWritable(chat) && !message.deleted;

  return (
    <View style={styles.line(row.startsCluster)}>
      {highlightKey !== null && <RowHighlight key={highlightKey} />}
      <SwipeToReply messageId={message.id} enabled={canReply} onReply={() => callbacks.onReply(message)}>
        <View style={styles.column(message.isOwn, isLargeText)}>
          <View style={styles.bubbleWithAvatar}>
            {hasAvatarColumn && (
              <View style={styles.avatarColumn}>
                {row.endsCluster && (
                  <Avatar id={message.senderId} name={message.senderName} size={AVATAR_SIZE} />
                )}
              </View>
            )}
            <PressableBubble chat={chat} row={row} canReply={canReply} callbacks={callbacks} />
          </View>
          {message.reactions.length > 0 && (
            <View style={styles.reactions(hasAvatarColumn)}>
              <ReactionChips key={message.id} chat={chat} message={message} />
            </View>
          )}
        </View>
      </SwipeToReply>
    </View>
  );
}

/** Props are compared by value, because each load of a page creates new objects for unchanged messages. */
export const MessageRow = memo(
  function MessageRow(props: MessageRowProps): ReactElement {
    const { message, startsDay, dividerUnreadCount } = props.row;
    return (
      <View>
        {startsDay && <DaySeparator time={message.receivedAt} />}
        {dividerUnreadCount !== null && <UnreadSeparator count={dividerUnreadCount} />}
        {message.kind === 'system' ? <SystemMessage message={message} /> : <BubbleLine {...props} />}
      </View>
    );
  },
  (previousProps, nextProps) => replaceEqualDeep(previousProps, nextProps) === previousProps,
);

const styles = StyleSheet.create((theme) => ({
  line: (startsCluster: boolean) => ({ marginTop: startsCluster ? 10 : 3 }),
  column: (isOwn: boolean, isLargeText: boolean) => ({
    alignSelf: isOwn ? 'flex-end' : 'flex-start',
    alignItems: isOwn ? 'flex-end' : 'flex-start',
    maxWidth: isLargeText ? '92%' : '84%',
    marginHorizontal: theme.spacing.md,
  }),
  bubbleWithAvatar: { flexDirection: 'row', alignItems: 'flex-end', maxWidth: '100%' },
  avatarColumn: { width: AVATAR_COLUMN_WIDTH },
  reactions: (hasAvatarColumn: boolean) => ({
    alignSelf: 'stretch',
    paddingLeft: hasAvatarColumn ? AVATAR_COLUMN_WIDTH : 0,
    pointerEvents: 'box-none',
  }),
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AttachmentContent } from '@/components/attachments/AttachmentContent';
import { PollContent } from '@/components/polls/PollContent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Chat } from '@/types/chat';
import type { Message } from '@/types/message';

import { getBubbleColors } from './bubble-colors';
import { isLargeEmojiText } from './bubble-text';
import { BubbleFrame } from './BubbleFrame';
import { BubbleQuote, UnavailableQuote } from './BubbleQuote';
import { BubbleText } from './BubbleText';
import { FailureLine } from './FailureLine';
import { LargeEmoji } from './LargeEmoji';
import { MessageMeta } from './MessageMeta';
import { SenderName } from './SenderName';

interface MessageBubbleProps {
  chat: Chat;
  message: Message;
  startsCluster?: boolean;
  endsCluster?: boolean;
  /** Omits the texts that have no background, which would be unreadable on the menu's scrim. */
  isLifted?: boolean;
  onLongPress?: () => void;
  onQuotePress?: (messageId: string) => void;
  onExpand?: () => void;
}

export function MessageBubble({
  chat,
  message,
  startsCluster = true,
  endsCluster = true,
  isLifted = false,
  onLongPress,
  onQuotePress,
  onExpand,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { attachment, deleted, poll, replyTo, text } = message;
  const colors = getBubbleColors(message);

  const hasSenderName = chat.type === 'group' && !message.isOwn && startsCluster;
  const isForwarded = message.forwarded && !deleted;
  const hasQuote = message.replyToId !== null && !deleted;
  const hasText = deleted || Boolean(text);
  const isLargeEmoji = message.kind === 'text' && !isForwarded && !hasQuote && isLargeEmojiText(text ?? '');
  const meta = hasText ? null : <MessageMeta message={message} color={colors.muted} />;
  const contentProps = { chat, message, colors, meta, onLongPress };

  return (
    <View style={styles.container(message.isOwn)}>
      {isLargeEmoji ? (
        <LargeEmoji message={message} hasSenderName={hasSenderName && !isLifted} />
      ) : (
        <BubbleFrame message={message} hasTail={endsCluster}>
          {(hasSenderName || isForwarded || hasQuote) && (
            <View style={!attachment && styles.headerAboveText}>
              {hasSenderName && <SenderName message={message} style={styles.headerLine} />}
              {isForwarded && (
                <AppText variant="footnote" color={colors.muted} style={styles.headerLine}>
                  <Icon scalesWithText name="arrow-redo" size={13} color={colors.muted} />{' '}
                  <AppText variant="footnote" color={colors.muted} style={styles.forwarded}>
                    {t('chat.forwarded')}
                  </AppText>
                </AppText>
              )}
              {hasQuote && !replyTo && <UnavailableQuote colors={colors} />}
              {hasQuote && replyTo && (
                <BubbleQuote
                  original={replyTo}
                  colors={colors}
                  onPress={onQuotePress}
                  onLongPress={onLongPress}
                />
              )}
            </View>
          )}
          {/* The keys reset the state and the animated bars when the list recycles the row. */}
          {attachment && (
            <AttachmentContent
              key={message.id}
              {...contentProps}
              attachment={attachment}
              hasTail={endsCluster}
            />
          )}
          {poll && <PollContent key={message.id} {...contentProps} poll={poll} />}
          {hasText && <BubbleText message={message} colors={colors} onExpand={onExpand} />}
        </BubbleFrame>
      )}
      {message.status === 'failed' && !isLifted && <FailureLine chat={chat} message={message} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (isOwn: boolean) => ({ maxWidth: '100%', alignItems: isOwn ? 'flex-end' : 'flex-start' }),
  // Overlaps the top padding of the text or poll below.
  headerAboveText: { marginBottom: -6 },
  headerLine: { paddingTop: 6, paddingHorizontal: theme.spacing.md },
  forwarded: { fontStyle: 'italic' },
}));

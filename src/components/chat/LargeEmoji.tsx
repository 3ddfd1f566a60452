import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import type { Message } from '@/types/message';

import { getBubbleColors } from './bubble-colors';
import { BubbleFrame } from './BubbleFrame';
import { MessageMeta } from './MessageMeta';
import { SenderName } from './SenderName';

interface LargeEmojiProps {
  message: Message;
  hasSenderName: boolean;
}

export function LargeEmoji({ message, hasSenderName }: LargeEmojiProps): ReactElement {
  return (
    <View style={styles.container(message.isOwn)}>
      {hasSenderName && <SenderName message={message} style={styles.senderName} />}
      <AppText allowFontScaling={false} style={styles.emoji}>
        {message.text}
      </AppText>
      <BubbleFrame message={message} hasTail={false}>
        <View style={styles.meta}>
          <MessageMeta message={message} color={getBubbleColors(message).muted} />
        </View>
      </BubbleFrame>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: (isOwn: boolean) => ({ alignItems: isOwn ? 'flex-end' : 'flex-start' }),
  senderName: { maxWidth: '100%', paddingHorizontal: theme.spacing.xs },
  emoji: { fontSize: 48, lineHeight: 60 },
  meta: { paddingHorizontal: theme.spacing.sm, paddingVertical: theme.spacing.xs },
}));

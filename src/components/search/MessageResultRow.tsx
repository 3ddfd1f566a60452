import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { getSenderPrefix } from '@/components/chats/chat-preview';
import { ChatRowLayout } from '@/components/chats/ChatRowLayout';
import { AppText } from '@/components/ui/AppText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsLargeText } from '@/hooks/useFontScale';
import type { Chat } from '@/types/chat';
import type { MessageSearchResult } from '@/types/message';

import { buildSnippet } from './snippet';

interface MessageResultRowProps {
  chat: Chat;
  message: MessageSearchResult;
  terms: string[];
}

export const MessageResultRow = memo(function MessageResultRow({
  chat,
  message,
  terms,
}: MessageResultRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const segments = useMemo(() => buildSnippet(message.text, terms), [message.text, terms]);
  const senderName = message.isOwn ? t('common.you') : getSenderPrefix(t, chat, message);
  const prefix = senderName === undefined ? '' : `${senderName}: `;

  return (
    <ChatRowLayout
      chat={chat}
      time={message.sentAt}
      contentLabel={prefix + segments.map((segment) => segment.text).join('')}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id, anchorMessageId: message.id })}
    >
      <AppText variant="detail" color="textMuted" numberOfLines={isLargeText ? 5 : 2} style={styles.snippet}>
        {prefix}
        {segments.map(({ text, isMatch }, index) =>
          isMatch ? (
            <AppText key={index} variant="detailStrong" color="primary" style={styles.match}>
              {text}
            </AppText>
          ) : (
            text
          ),
        )}
      </AppText>
    </ChatRowLayout>
  );
});

const styles = StyleSheet.create((theme) => ({
  snippet: { flex: 1 },
  match: { backgroundColor: theme.colors.primaryTint },
}));

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSetting } from '@/hooks/useSetting';
import type { ChatListItem } from '@/types/chat';
import { joinLabel } from '@/utils/join-label';

import { buildChatPreview, formatPreviewText } from './chat-preview';
import { ChatPreviewLine } from './ChatPreviewLine';
import { ChatRowLayout } from './ChatRowLayout';

export const ChatRow = memo(function ChatRow({ chat }: { chat: ChatListItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const preview = buildChatPreview(t, chat, useSetting('hidePreviews'));
  const statusLabel = preview.statusText ?? (preview.status && t(`messages.status.${preview.status}`));

  return (
    <ChatRowLayout
      chat={chat}
      time={chat.lastActivityAt}
      unreadCount={chat.unreadCount}
      contentLabel={joinLabel(formatPreviewText(preview), statusLabel)}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
    >
      <ChatPreviewLine preview={preview} />
    </ChatRowLayout>
  );
});

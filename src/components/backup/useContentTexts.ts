import { useTranslation } from 'react-i18next';

import type { ContentSummary } from '@/database/backup-export';
import { useFormatters } from '@/hooks/useFormatters';

interface ContentTexts {
  chats: string;
  messages: string;
  /** "6 chats · 2,418 messages · 184 MB", which wraps only between its parts. */
  summary: string;
}

export function useContentTexts(): (content: ContentSummary) => ContentTexts {
  const { t } = useTranslation();
  const { formatCount, formatSize } = useFormatters();

  return ({ chatCount, messageCount, sizeBytes }) => {
    const chats = t('backup.chatCount', { count: chatCount, formattedCount: formatCount(chatCount) });
    const messages = t('backup.messageCount', {
      count: messageCount,
      formattedCount: formatCount(messageCount),
    });
    const parts = [chats, messages, formatSize(sizeBytes)].map((part) => part.replaceAll(' ', '\u00A0'));
    return { chats, messages, summary: parts.join('\u00A0· ') };
  };
}

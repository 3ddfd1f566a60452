import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { Chat } from '@/types/chat';
import { isChatWritable } from '@/utils/chat-status';

export function EmptyChat({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation();
  const text = isChatWritable(chat) ? t(`chat.empty.${chat.type}`, { name: chat.name }) : undefined;
  return <EmptyState title={t('chat.empty.title')} text={text} />;
}

import { useTranslation } from 'react-i18next';

import type { MessageSummary } from '@/types/message';

import { useDistinctName } from './useSameNameSuffix';

/** Returns "You", "Elif", or "Alex 9C1E" when the name alone is ambiguous. */
export function useSenderName({ isOwn, senderId, senderName }: MessageSummary): string {
  const { t } = useTranslation();
  const name = useDistinctName(senderId, senderName);
  return isOwn ? t('common.you') : name;
}

import { useTranslation } from 'react-i18next';

import type { MessageSummary } from '@/types/message';

import { useSameNameSuffix } from './useSameNameSuffix';

/** Returns "You", "Elif", or "Alex 9C1E" when the name alone is ambiguous. */
export function useSenderName({ isOwn, senderId, senderName }: MessageSummary): string {
  const { t } = useTranslation();
  const suffix = useSameNameSuffix(senderId);
  if (isOwn) return t('common.you');
  return suffix === null ? senderName : `${senderName} ${suffix}`;
}

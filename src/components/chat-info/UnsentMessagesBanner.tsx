import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

/** Warns, within a confirmation, of the queued messages that it cancels. */
export function UnsentMessagesBanner({ queuedCount }: { queuedCount: number }): ReactElement | null {
  const { t } = useTranslation();
  if (queuedCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      text={t('settings.clearChat.queued', { count: queuedCount })}
    />
  );
}

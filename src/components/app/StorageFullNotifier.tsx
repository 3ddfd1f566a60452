import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotices } from '@/hooks/useNotices';
import { useServiceEvent } from '@/hooks/useServiceEvent';

/** A sender retries for as long as the disk stays full, and each attempt reports it again. */
const MIN_NOTICE_INTERVAL_MS = 60_000;

export function StorageFullNotifier(): null {
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const lastNoticeTime = useRef(-Infinity);

  useServiceEvent('storageFull', () => {
    if (performance.now() - lastNoticeTime.current < MIN_NOTICE_INTERVAL_MS) return;
    lastNoticeTime.current = performance.now();
    showNotice({ tone: 'error', title: t('errors.storageFullInBackground') });
  });

  return null;
}

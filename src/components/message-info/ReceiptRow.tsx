import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ParticipantRow } from '@/components/ui/ParticipantRow';
import { StatusTick } from '@/components/ui/StatusTick';
import { useContact } from '@/hooks/useContacts';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { usePeerStatus } from '@/hooks/usePresence';
import type { RecipientReceipt } from '@/types/message';

/** Returns why a message is still queued for the recipient. */
function useQueueReason({ installId, lastSeenAt }: RecipientReceipt): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const contact = useContact(installId);
  const peerStatus = usePeerStatus(installId);

  if (contact?.blocked) return t('actions.info.blocked');
  if (peerStatus === 'connected') return t('actions.info.waiting');
  if (peerStatus !== 'outOfRange') return t('actions.info.inRange');
  if (lastSeenAt === null) return t('common.presence.outOfRange');
  return t('actions.info.outOfRangeSince', { time: formatDateTime(lastSeenAt) });
}

function useReceiptText(receipt: RecipientReceipt): string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const queueReason = useQueueReason(receipt);
  const separator = useIsLargeText() ? '\n' : ' · ';
  const { counted, deliveredAt, readAt, status } = receipt;

  if (status === 'queued') return queueReason;
  if (status === 'sent') return t('actions.info.sending');
  if (status === 'failed') return t(counted ? 'actions.info.failed' : 'actions.info.undelivered');
  return [
    deliveredAt !== null && t('actions.info.deliveredAt', { time: formatDateTime(deliveredAt) }),
    readAt !== null && t('actions.info.readAt', { time: formatDateTime(readAt) }),
  ]
    .filter(Boolean)
    .join(separator);
}

export function ReceiptRow({ receipt }: { receipt: RecipientReceipt }): ReactElement {
  // The heading of the section repeats what the tick shows, so large text can have its width.
  const hasTick = !useIsLargeText() && receipt.counted;
  return (
    <ParticipantRow
      person={receipt}
      subtitle={useReceiptText(receipt)}
      trailing={hasTick && <StatusTick status={receipt.status} size={22} />}
    />
  );
}

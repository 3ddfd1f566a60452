import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useFormatters } from '@/hooks/useFormatters';
import { useReceipts } from '@/hooks/useReceipts';
import { useSetting } from '@/hooks/useSetting';
import type { Chat } from '@/types/chat';

import { buildReceiptSections } from './receipt-sections';
import { ReceiptRow } from './ReceiptRow';

export function ReceiptSections({ chat, messageId }: { chat: Chat; messageId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const areReadReceiptsOn = useSetting('readReceipts');
  const sections = buildReceiptSections(useReceipts(chat.id, messageId), chat.recipientIds);

  if (sections.length === 0) return <Footnote text={t('actions.info.noRecipients')} />;
  return (
    <>
      {sections.map(({ type, receipts }) => (
        <Fragment key={type}>
          <SectionHeading
            title={t(type === 'departed' ? 'actions.info.departed' : `messages.status.${type}`)}
          />
          <Card separatorInset="avatar">
            {receipts.map((receipt) => (
              <ReceiptRow key={receipt.installId} receipt={receipt} />
            ))}
          </Card>
          {type === 'delivered' && !areReadReceiptsOn && (
            <Footnote text={t('actions.info.readReceiptsOff')} />
          )}
          {type === 'queued' && !chat.blocked && (
            <Footnote
              text={t('actions.info.queueNote', {
                names: formatList(receipts.map((receipt) => receipt.displayName)),
              })}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}

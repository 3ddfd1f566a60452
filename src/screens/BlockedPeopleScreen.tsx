import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedPersonRow } from '@/components/settings/BlockedPersonRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useContacts } from '@/hooks/useContacts';

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const blockedContacts = useContacts().filter((contact) => contact.blocked);

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.blocked.title')} />}>
      {blockedContacts.length === 0 ? (
        <EmptyState
          icon="ban"
          title={t('settings.blocked.emptyTitle')}
          text={t('settings.blocked.emptyText')}
        />
      ) : (
        <>
          <Card separatorInset="avatar">
            {blockedContacts.map((contact) => (
              <BlockedPersonRow key={contact.installId} contact={contact} />
            ))}
          </Card>
          <Footnote text={t('settings.blocked.note')} />
        </>
      )}
    </ScrollScreen>
  );
}

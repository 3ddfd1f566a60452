import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedPersonRow } from '@/components/settings/BlockedPersonRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useContacts } from '@/hooks/useContacts';
import { getIdSuffixes } from '@/utils/id-suffix';

export function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const contacts = useContacts();
  const blockedContacts = contacts.filter((contact) => contact.blocked);
  const suffixes = getIdSuffixes(contacts);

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
              <BlockedPersonRow
                key={contact.installId}
                contact={contact}
                suffix={suffixes.get(contact.installId)}
              />
            ))}
          </Card>
          <Footnote text={t('settings.blocked.note')} />
        </>
      )}
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ParticipantRow } from '@/components/ui/ParticipantRow';
import { useAction } from '@/hooks/useAction';
import { useNotices } from '@/hooks/useNotices';
import { useDistinctName } from '@/hooks/useSameNameSuffix';
import { useServices } from '@/hooks/useServices';
import type { Contact } from '@/types/contact';

export function BlockedPersonRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { showNotice } = useNotices();
  const name = useDistinctName(contact.installId, contact.displayName);
  const unblockContact = useAction(
    () => contacts.setBlocked(contact, false),
    () => showNotice({ title: t('settings.blocked.unblocked', { name }) }),
  );

  return (
    <ParticipantRow
      person={contact}
      trailing={
        <Button
          small
          variant="tinted"
          title={t('settings.blocked.unblock')}
          label={t('settings.blocked.unblockPerson', { name })}
          onPress={unblockContact.mutate}
        />
      }
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { PersonRow } from '@/components/ui/PersonRow';
import { useAction } from '@/hooks/useAction';
import { useNotices } from '@/hooks/useNotices';
import { useServices } from '@/hooks/useServices';
import type { Contact } from '@/types/contact';

export function BlockedPersonRow({ contact, suffix }: { contact: Contact; suffix?: string }): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const { showNotice } = useNotices();
  const name = contact.displayName;
  const unblockContact = useAction(
    () => contacts.setBlocked(contact, false),
    () => showNotice({ title: t('settings.blocked.unblocked', { name }) }),
  );

  return (
    <PersonRow
      id={contact.installId}
      name={name}
      suffix={suffix}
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

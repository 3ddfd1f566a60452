import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { OptionRow } from '@/components/ui/OptionRow';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { Contact } from '@/types/contact';

export function BlockRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = contact.displayName;
  const setBlocked = useAction(
    (isBlocked: boolean) => contacts.setBlocked(contact, isBlocked),
    () => setIsConfirming(false),
  );

  return (
    <>
      {contact.blocked ? (
        <OptionRow
          icon="ban"
          tone="primary"
          title={t('settings.blocked.unblockPerson', { name })}
          onPress={() => setBlocked.mutate(false)}
        />
      ) : (
        <OptionRow
          icon="ban"
          tone="error"
          title={t('settings.blocked.blockPerson', { name })}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmationSheet
        destructive
        visible={isConfirming}
        icon="ban"
        title={t('settings.blocked.confirmTitle', { name })}
        text={t('settings.blocked.confirmText')}
        confirmTitle={t('settings.blocked.block')}
        onConfirm={() => setBlocked.mutate(true)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

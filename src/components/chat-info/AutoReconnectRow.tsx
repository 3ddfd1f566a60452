import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import type { Contact } from '@/types/contact';

export function AutoReconnectRow({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const isEnabledGlobally = useSetting('autoReconnect');
  const setAutoReconnect = useAction((isEnabled: boolean) =>
    contacts.setAutoReconnect(contact.installId, isEnabled),
  );
  const contactState = contact.autoReconnect ? 'autoReconnectOn' : 'autoReconnectOff';

  return (
    <ToggleRow
      icon="sync"
      title={t('settings.nearby.autoReconnect')}
      subtitle={t(`settings.chatInfo.${isEnabledGlobally ? contactState : 'autoReconnectDisabled'}`)}
      checked={isEnabledGlobally && contact.autoReconnect}
      disabled={!isEnabledGlobally}
      onChange={setAutoReconnect.mutate}
    />
  );
}

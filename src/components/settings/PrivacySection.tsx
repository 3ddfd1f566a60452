import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockToggleRow } from '@/components/lock/LockToggleRow';
import { Card } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useContacts } from '@/hooks/useContacts';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatCount } = useFormatters();
  const { settings } = useServices();
  const updateSettings = useUpdateSettings();
  const areReadReceiptsOn = useSetting('readReceipts');
  const arePreviewsHidden = useSetting('hidePreviews');
  const isAppLockOn = useSetting('appLock');
  const blockedCount = useContacts().filter((contact) => contact.blocked).length;

  return (
    <>
      <SectionHeading title={t('settings.privacy.heading')} />
      <Card separatorInset="icon">
        <ToggleRow
          icon="checkmark-done"
          title={t('settings.privacy.readReceipts')}
          subtitle={t(
            areReadReceiptsOn ? 'settings.privacy.readReceiptsOn' : 'settings.privacy.readReceiptsOff',
          )}
          checked={areReadReceiptsOn}
          onChange={(readReceipts) => updateSettings({ readReceipts })}
        />
        <ToggleRow
          icon="eye-off"
          title={t('settings.privacy.hidePreviews')}
          subtitle={t('settings.privacy.hidePreviewsNote')}
          checked={arePreviewsHidden}
          onChange={(hidePreviews) => updateSettings({ hidePreviews })}
        />
        <LockToggleRow
          icon="finger-print"
          title={t('lock.app.toggle')}
          subtitle={t('settings.privacy.appLockNote')}
          checked={isAppLockOn}
          promptMessage={t('lock.app.disablePrompt')}
          onChange={(appLock) => settings.updateSettings({ appLock })}
        />
        <OptionRow
          icon="ban"
          title={t('settings.blocked.title')}
          value={blockedCount > 0 ? formatCount(blockedCount) : undefined}
          onPress={() => navigation.navigate('BlockedPeople')}
        />
      </Card>
    </>
  );
}

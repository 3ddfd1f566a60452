import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useSetting } from '@/hooks/useSetting';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

export function NearbySection(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isVisible = useSetting('visible');
  const isAutoReconnectOn = useSetting('autoReconnect');

  return (
    <>
      <SectionHeading title={t('settings.nearby.heading')} />
      <Card separatorInset="icon">
        <ToggleRow
          icon="radio"
          title={t('settings.nearby.visible')}
          subtitle={t(isVisible ? 'settings.nearby.visibleOn' : 'settings.nearby.visibleOff')}
          checked={isVisible}
          onChange={(visible) => updateSettings({ visible })}
        />
        <ToggleRow
          icon="sync"
          title={t('settings.nearby.autoReconnect')}
          subtitle={t(
            isAutoReconnectOn ? 'settings.nearby.autoReconnectOn' : 'settings.nearby.autoReconnectOff',
          )}
          checked={isAutoReconnectOn}
          onChange={(autoReconnect) => updateSettings({ autoReconnect })}
        />
      </Card>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '@/components/settings/AboutSection';
import { DataSection } from '@/components/settings/DataSection';
import { DisplaySection } from '@/components/settings/DisplaySection';
import { NearbySection } from '@/components/settings/NearbySection';
import { PrivacySection } from '@/components/settings/PrivacySection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.title')} />}>
      <ProfileCard />
      <NearbySection />
      <PrivacySection />
      <DisplaySection />
      <DataSection />
      <AboutSection />
    </ScrollScreen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useNearby } from '@/hooks/useNearby';
import { useServices } from '@/hooks/useServices';
import { useSystemActivity } from '@/hooks/useSystemActivity';
import type { SystemSettingsPage } from '@/platform/interfaces';
import type { NearbyAvailability } from '@/services/connections/nearby-state';
import type { IconName } from '@/theme/icon-name';

type Cause = Exclude<NearbyAvailability, 'ready'>;

/** A cause without a `settingsPage` offers Try again. */
const CAUSES: Record<Cause, { icon: IconName; settingsPage?: SystemSettingsPage }> = {
  permissionDenied: { icon: 'warning', settingsPage: 'app' },
  wifiOff: { icon: 'wifi', settingsPage: 'wifi' },
  bluetoothOff: { icon: 'bluetooth', settingsPage: 'bluetooth' },
  locationOff: { icon: 'location', settingsPage: 'location' },
  playServicesMissing: { icon: 'logo-google-playstore' },
  failed: { icon: 'warning' },
};

/** Says why this phone cannot find anyone. Renders nothing while it can. */
export function AvailabilityBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { connections } = useServices();
  const runSystemActivity = useSystemActivity();
  const availability = useNearby((state) => state.availability);
  const recovery = useAction((settingsPage: SystemSettingsPage | undefined) =>
    runSystemActivity(() =>
      settingsPage ? system.openSettings(settingsPage) : connections.requestPermission(),
    ),
  );

  if (availability === 'ready') return null;
  const { icon, settingsPage } = CAUSES[availability];
  return (
    <Banner
      tone="warning"
      icon={icon}
      text={t(`nearby.availability.${availability}`)}
      action={{
        title: t(settingsPage ? 'common.openSettings' : 'common.tryAgain'),
        onPress: () => recovery.mutate(settingsPage),
      }}
      style={style}
    />
  );
}

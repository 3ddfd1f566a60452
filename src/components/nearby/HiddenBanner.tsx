import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useSetting } from '@/hooks/useSetting';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';

/** Renders nothing while this phone is visible. */
export function HiddenBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const isVisible = useSetting('visible');
  const updateSettings = useUpdateSettings();

  if (isVisible) return null;
  return (
    <Banner
      tone="neutral"
      icon="eye-off"
      title={t('nearby.hidden.title')}
      text={t('nearby.hidden.text')}
      action={{ title: t('nearby.hidden.action'), onPress: () => updateSettings({ visible: true }) }}
      style={style}
    />
  );
}

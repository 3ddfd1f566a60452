import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Emblem } from '@/components/ui/Emblem';
import { useAdapters } from '@/hooks/useAdapters';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();

  return (
    <View style={styles.section}>
      <Emblem size={104} />
      <AppText centered role="heading" variant="bodyStrong">
        {t('settings.about.title')}
      </AppText>
      <AppText centered variant="footnote" color="textMuted">
        {t('settings.about.text')}
      </AppText>
      <AppText centered variant="mono" color="textMuted">
        {t('settings.about.version', { version: system.appVersion })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: {
    gap: theme.spacing.sm,
    marginTop: theme.spacing.xxl,
    marginBottom: theme.spacing.sm,
    marginHorizontal: theme.spacing.lg,
  },
}));

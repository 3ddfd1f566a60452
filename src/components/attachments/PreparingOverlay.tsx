import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';
import { useAndroidBack } from '@/hooks/useAndroidBack';

/** Blocks the screen and Android Back, because leaving would delete the photos that are being encoded. */
export function PreparingOverlay(): ReactElement {
  const { t } = useTranslation();
  useAndroidBack(true, () => {});

  return (
    <View aria-modal aria-live="polite" style={styles.overlay}>
      <View style={styles.card}>
        <Spinner size="large" />
        <AppText variant="detailStrong">{t('attachments.preparing')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.mediaScrim,
  },
  card: {
    gap: theme.spacing.md,
    padding: theme.spacing.xxl,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.surface,
  },
}));

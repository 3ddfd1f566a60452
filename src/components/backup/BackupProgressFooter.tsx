import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';

export function BackupProgressFooter({ title, fraction }: { title: string; fraction: number }): ReactElement {
  const { t } = useTranslation();
  const { backup } = useServices();
  const { formatPercent } = useFormatters();
  const isLargeText = useIsLargeText();

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.content}>
          <View style={styles.titleLine}>
            <AppText aria-live="polite" variant={isLargeText ? 'caption' : 'bodyStrong'} style={styles.title}>
              {title}
            </AppText>
            <AppText variant="mono" color="textMuted">
              {formatPercent(fraction)}
            </AppText>
          </View>
          <ProgressBar fraction={fraction} label={title} />
        </View>
      </Card>
      <Button title={t('common.cancel')} variant="tinted" onPress={() => backup.cancelOperation()} />
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { marginBottom: theme.spacing.sm },
  content: { gap: theme.spacing.md, padding: theme.spacing.lg },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.md },
  title: { flex: 1 },
}));

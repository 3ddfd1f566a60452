import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { IconTile } from '@/components/ui/IconTile';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { IconName } from '@/theme/icon-name';

import type { BackupFailureCode } from './useBackupOperation';

/** A wrong passphrase is shown at its field. */
type ScreenFailureCode = Exclude<BackupFailureCode, 'wrongPassphrase'>;

const ICONS: Record<ScreenFailureCode, IconName> = {
  notABackup: 'help',
  damaged: 'bandage',
  tooNew: 'arrow-up',
  unsafePath: 'warning',
  entryTooLarge: 'warning',
  storageFull: 'pie-chart',
  unexpected: 'warning',
};

export function BackupFailure({ code }: { code: ScreenFailureCode }): ReactElement {
  const { t } = useTranslation();
  const title = t(`backup.failure.${code}.title`);

  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <IconTile round icon={ICONS[code]} tone="error" size={88} />
      <View style={styles.texts}>
        <AppText centered role="heading" variant="title">
          {title}
        </AppText>
        <AppText centered color="textMuted">
          {t(`backup.failure.${code}.text`)}
        </AppText>
      </View>
      <Banner
        tone="neutral"
        icon="shield-checkmark"
        text={t('backup.failure.unchanged')}
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.xxl,
    paddingVertical: theme.spacing.lg,
  },
  texts: { width: '100%', maxWidth: 326, gap: theme.spacing.md },
  banner: { width: '100%', maxWidth: 326 },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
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
    <EmptyState tone="error" icon={ICONS[code]} title={title} text={t(`backup.failure.${code}.text`)}>
      <Banner
        tone="neutral"
        icon="shield-checkmark"
        text={t('backup.failure.unchanged')}
        style={styles.banner}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: 326 },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { PersonRow } from '@/components/ui/PersonRow';
import { rowStyles } from '@/components/ui/row-styles';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useIsLargeText } from '@/hooks/useFontScale';
import { useFormatters } from '@/hooks/useFormatters';
import { useOptionalIdentity } from '@/hooks/useIdentity';
import type { RestoreSummary } from '@/services/backup/backup-service';
import { getIdSuffix } from '@/utils/id-suffix';

import { BackupHeading } from './BackupHeading';
import { useContentSummary } from './useContentSummary';
import { useContentTexts } from './useContentTexts';
import type { Restore } from './useRestore';

const CONSEQUENCES = [
  { name: 'newerChanges', icon: 'time' },
  { name: 'groups', icon: 'people' },
  { name: 'oldPhone', icon: 'phone-portrait' },
] as const;

export function RestoreConfirmation({
  summary,
  restore,
}: {
  summary: RestoreSummary;
  restore: Restore;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const isLargeText = useIsLargeText();
  const getContentTexts = useContentTexts();
  const currentIdentity = useOptionalIdentity();
  const currentContent = useContentSummary();
  const { identity, content, createdAt } = summary;

  // Cancel is last, where it also is during the check, so that a late tap on it cannot confirm.
  const buttons = (
    <View style={[styles.buttons, isLargeText && styles.section]}>
      <Button
        title={t(currentIdentity ? 'backup.confirm.replace' : 'backup.confirm.restore')}
        variant={currentIdentity ? 'destructive' : 'primary'}
        loading={restore.isCommitting}
        onPress={restore.commitRestore}
      />
      <Button
        title={t('common.cancel')}
        variant="tinted"
        disabled={restore.isCommitting}
        onPress={restore.discardFile}
      />
    </View>
  );

  return (
    // With large text, fixed buttons would hide the consequences that they confirm.
    <ScrollScreen
      header={<ScreenHeader title={t('backup.restore.title')} />}
      footer={!isLargeText && buttons}
    >
      <BackupHeading title={t('backup.confirm.heading')} />
      <Card style={styles.section}>
        <PersonRow
          id={identity.installId}
          name={identity.displayName}
          suffix={getIdSuffix(identity.installId)}
          subtitle={t('backup.confirm.createdAt', {
            date: formatDate(createdAt),
            time: formatTime(createdAt),
          })}
        />
        <AppText variant="detail" color="textMuted" style={styles.content}>
          {getContentTexts(content).summary}
        </AppText>
      </Card>
      {currentIdentity && currentContent && (
        <Banner
          tone="error"
          icon="warning"
          title={t('backup.confirm.replacesTitle')}
          text={t('backup.confirm.replacesText', {
            ...getContentTexts(currentContent),
            name: currentIdentity.displayName,
          })}
          style={styles.section}
        />
      )}
      <SectionHeading title={t('backup.confirm.consequences')} />
      <Card separatorInset="icon">
        {CONSEQUENCES.map(({ name, icon }) => (
          <View key={name} style={rowStyles.row}>
            {!isLargeText && <IconTile icon={icon} tone="warning" />}
            <AppText variant="detail" style={rowStyles.texts}>
              {t(`backup.confirm.${name}`)}
            </AppText>
          </View>
        ))}
      </Card>
      {isLargeText && buttons}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { marginTop: theme.spacing.lg },
  content: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.md },
  buttons: { gap: theme.spacing.sm },
}));

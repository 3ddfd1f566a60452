import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useFormatters } from '@/hooks/useFormatters';
import type { Message } from '@/types/message';
import { joinLabel } from '@/utils/join-label';

export function MessageDetails({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatSize, formatTime } = useFormatters();
  const { attachment, editedAt, isOwn, receivedAt, sentAt } = message;

  function formatDayAndTime(time: number): string {
    return `${formatDay(time)} ${formatTime(time)}`;
  }

  return (
    <>
      <SectionHeading title={t('actions.info.details')} />
      <Card>
        <DetailRow title={t('actions.info.written')} value={formatDayAndTime(sentAt)} />
        {!isOwn && <DetailRow title={t('actions.info.received')} value={formatDayAndTime(receivedAt)} />}
        {editedAt !== null && (
          <DetailRow title={t('actions.info.edited')} value={formatDayAndTime(editedAt)} />
        )}
        {attachment && <DetailRow title={t('actions.info.size')} value={formatSize(attachment.sizeBytes)} />}
      </Card>
    </>
  );
}

function DetailRow({ title, value }: { title: string; value: string }): ReactElement {
  return (
    <View accessible aria-label={joinLabel(title, value)} style={styles.row}>
      <AppText>{title}</AppText>
      <AppText variant="detail" color="textMuted" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: 14,
  },
  value: { flexShrink: 1 },
}));

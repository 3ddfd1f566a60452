import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { describeMessage } from '@/i18n/describe-message';
import type { Message } from '@/types/message';

export function DaySeparator({ time }: { time: number }): ReactElement {
  const { formatDay } = useFormatters();
  return (
    <AppText centered role="heading" variant="caption" color="textMuted" style={styles.day}>
      {formatDay(time)}
    </AppText>
  );
}

export function UnreadSeparator({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <AppText centered role="heading" variant="caption" color="primary" style={styles.unreadText}>
        {t('chat.list.unread', { count, formattedCount: formatCount(count) })}
      </AppText>
      <View style={styles.rule} />
    </View>
  );
}

export function SystemMessage({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.systemMessage}>
      <AppText centered variant="caption" color="textMuted">
        {describeMessage(t, message).text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  day: {
    paddingTop: theme.spacing.xl,
    paddingBottom: theme.spacing.xxs,
    paddingHorizontal: theme.spacing.lg,
  },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    paddingTop: theme.spacing.lg,
    paddingBottom: theme.spacing.xs,
    paddingHorizontal: theme.spacing.md,
  },
  unreadText: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: theme.colors.textSelection },
  systemMessage: {
    alignSelf: 'center',
    maxWidth: '84%',
    marginTop: 10,
    paddingHorizontal: theme.spacing.md,
    paddingVertical: 5,
    borderRadius: theme.radius.banner,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));

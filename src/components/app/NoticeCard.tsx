import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import type { Notice } from '@/hooks/useNotices';
import type { IconName } from '@/theme/icon-name';
import type { Tone } from '@/theme/tones';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'checkmark-circle',
  warning: 'time',
  error: 'alert-circle',
  neutral: 'information-circle',
};

interface NoticeCardProps {
  notice: Notice;
  label: string;
  onPress: () => void;
}

export function NoticeCard({ notice, label, onPress }: NoticeCardProps): ReactElement {
  const { title, text, tone = 'primary', icon = TONE_ICONS[tone], leading, actionTitle } = notice;
  return (
    <AppPressable
      role={notice.onPress ? 'button' : 'alert'}
      label={label}
      style={styles.card}
      onPress={onPress}
    >
      {leading ?? <IconTile round icon={icon} tone={tone} size={40} />}
      <View style={styles.texts}>
        <AppText variant="detailStrong">{title}</AppText>
        {text !== undefined && (
          <AppText variant="detail" color="textMuted" numberOfLines={2}>
            {text}
          </AppText>
        )}
        {actionTitle !== undefined && (
          <AppText variant="detailStrong" color="primary">
            {actionTitle}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    marginTop: theme.spacing.xs,
    marginHorizontal: theme.spacing.md,
    padding: theme.spacing.md,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    // In the dark no shadow lifts it from the cards beneath.
    backgroundColor: theme.isDark ? theme.colors.surfaceMuted : theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
  texts: { flex: 1 },
}));

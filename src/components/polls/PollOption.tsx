import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { BubbleColors } from '@/components/chat/bubble-colors';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { joinLabel } from '@/utils/join-label';

import type { OptionResult } from './poll-results';

const ICONS_BY_ROLE = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface PollOptionProps {
  result: OptionResult;
  role: keyof typeof ICONS_BY_ROLE;
  colors: BubbleColors;
  isReadOnly: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function PollOption({
  result,
  role,
  colors,
  isReadOnly,
  onPress,
  onLongPress,
}: PollOptionProps): ReactElement {
  const { t } = useTranslation();
  const { isChosen, voters } = result;
  const label = joinLabel(result.label, t('polls.votes', { count: voters.length }));

  const content = (
    <>
      <Icon
        name={ICONS_BY_ROLE[role][isChosen ? 'checked' : 'unchecked']}
        size={24}
        color={isChosen ? colors.accent : colors.muted}
      />
      <View aria-hidden style={styles.result}>
        <View style={styles.labelLine}>
          <AppText color={colors.text} style={styles.label}>
            {result.label}
          </AppText>
          <AppText variant="monoStrong" color={colors.muted}>
            {voters.length}
          </AppText>
        </View>
        <ProgressBar
          fraction={result.fraction}
          label={label}
          color={colors.accent}
          trackColor={colors.inset}
        />
      </View>
    </>
  );

  // A disabled pressable is dimmed, and results must stay readable.
  if (isReadOnly) {
    return (
      <View
        accessible
        aria-disabled
        role={role}
        aria-label={label}
        aria-checked={isChosen}
        style={styles.option}
      >
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      role={role}
      label={label}
      aria-checked={isChosen}
      accessibilityHint={isChosen ? t('polls.withdrawHint') : undefined}
      feedback="dim"
      haptic="selection"
      style={styles.option}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 6,
  },
  result: { flex: 1, gap: theme.spacing.xs },
  labelLine: { flexDirection: 'row', alignItems: 'flex-end', gap: theme.spacing.sm },
  label: { flex: 1 },
}));

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/useFontScale';
import type { ColorName } from '@/theme/themes';
import { joinLabel } from '@/utils/join-label';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Checkbox } from './Checkbox';
import { Chevron } from './Chevron';
import { IdSuffixChip } from './IdSuffixChip';
import { rowStyles } from './row-styles';

interface PersonRowProps {
  /** A person's installId, or with `isGroup` a chatId. */
  id: string;
  name: string;
  /** Gives the avatar its initial when `name` is "You". */
  avatarName?: string;
  isGroup?: boolean;
  isInRange?: boolean;
  suffix?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A button, badge or icon in place of the chevron. It moves below the name when text is large. */
  trailing?: ReactNode;
  /** Makes the whole row one control, so `trailing` must then not be pressable. */
  onPress?: () => void;
  /** Makes a pressable row a checkbox. */
  checked?: boolean;
  /** A pressable row then ignores presses, but stays the control on which a screen reader has its focus. */
  busy?: boolean;
  /** The screen reader's label of a pressable row. The default is the name, suffix and subtitle. */
  label?: string;
}

export function PersonRow({
  id,
  name,
  avatarName = name,
  isGroup,
  isInRange,
  suffix,
  subtitle,
  subtitleColor = 'textMuted',
  trailing,
  onPress,
  checked,
  busy,
  label = joinLabel(name, suffix, subtitle),
}: PersonRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isCheckbox = checked !== undefined;

  const content = (
    <>
      <Avatar id={id} name={avatarName} isGroup={isGroup} isInRange={isInRange} />
      <View style={rowStyles.texts}>
        <View style={[styles.nameLine, isLargeText && styles.wrappedNameLine]}>
          <AppText variant="bodyStrong" numberOfLines={isLargeText ? undefined : 1} style={styles.name}>
            {name}
          </AppText>
          {suffix !== undefined && <IdSuffixChip suffix={suffix} />}
        </View>
        {subtitle !== undefined && (
          <AppText variant="detail" color={subtitleColor}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && Boolean(trailing) && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
    </>
  );

  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  return (
    <AppPressable
      role={isCheckbox ? 'checkbox' : 'button'}
      label={label}
      aria-checked={checked}
      aria-busy={busy}
      disabled={busy}
      feedback="dim"
      haptic={isCheckbox ? 'selection' : undefined}
      style={rowStyles.row}
      onPress={() => onPress()}
    >
      {content}
      {isCheckbox ? <Checkbox checked={checked} /> : !trailing && <Chevron />}
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  nameLine: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  wrappedNameLine: { flexWrap: 'wrap' },
  name: { flexShrink: 1, minWidth: 0 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: theme.spacing.xs },
}));

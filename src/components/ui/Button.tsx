import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { HapticKind } from '@/platform/interfaces';
import type { IconName } from '@/theme/icon-name';
import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Spinner } from './Spinner';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  tinted: { fill: 'primaryTint', content: 'primary' },
  text: { fill: null, content: 'primary' },
  destructive: { fill: 'error', content: 'onError' },
  destructiveText: { fill: null, content: 'error' },
} as const;

interface ButtonProps {
  title: string;
  onPress: () => void;
  /** The screen reader's label, when `title` alone is ambiguous. */
  label?: string;
  variant?: keyof typeof VARIANT_COLORS;
  small?: boolean;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  title,
  onPress,
  label = title,
  variant = 'primary',
  small = false,
  icon,
  loading = false,
  disabled = false,
  haptic,
  style,
}: ButtonProps): ReactElement {
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      role="button"
      label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      feedback={fill ? 'scale' : 'dim'}
      haptic={haptic}
      style={[styles.touchTarget, style]}
      onPress={() => onPress()}
    >
      <View style={[styles.pill(fill), small && styles.smallPill]}>
        {loading && <Spinner color={content} />}
        {icon && !loading && <Icon name={icon} size={small ? 16 : 22} color={content} />}
        <AppText
          centered
          variant={small ? 'detailStrong' : 'bodyStrong'}
          color={content}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
    </AppPressable>
  );
}

const BUTTON_HEIGHT = 52;

const styles = StyleSheet.create((theme) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: BUTTON_HEIGHT / 2 },
  pill: (fill: ColorName | null) => ({
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: theme.spacing.xxl,
    paddingVertical: theme.spacing.sm,
    // A fixed radius keeps the corners clear of a title that wraps.
    borderRadius: BUTTON_HEIGHT / 2,
    backgroundColor: fill ? theme.colors[fill] : 'transparent',
  }),
  smallPill: { gap: 6, minHeight: 34, paddingHorizontal: 14, paddingVertical: theme.spacing.xs },
  title: { flexShrink: 1 },
}));

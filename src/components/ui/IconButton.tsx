import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { HapticKind } from '@/platform/interfaces';
import type { IconName } from '@/theme/icon-name';
import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { AppPressable } from './AppPressable';
import { Icon } from './Icon';

const VARIANT_COLORS = {
  plain: { fill: null, content: 'text' },
  muted: { fill: null, content: 'textMuted' },
  surface: { fill: 'surface', content: 'text' },
  tinted: { fill: 'primaryTint', content: 'primary' },
  primary: { fill: 'primary', content: 'onPrimary' },
  destructive: { fill: 'errorTint', content: 'error' },
  media: { fill: null, content: 'onMedia' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  iconSize?: number;
  disabled?: boolean;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  onPress,
  variant = 'plain',
  iconSize,
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <AppPressable
      {...pressableProps}
      role="button"
      feedback={fill ? 'scale' : 'dim'}
      style={[styles.button(fill), style]}
      onPress={() => onPress()}
    >
      <Icon name={icon} size={iconSize} color={content} />
    </AppPressable>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (fill: ColorName | null) => ({
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: fill ? theme.colors[fill] : 'transparent',
  }),
}));

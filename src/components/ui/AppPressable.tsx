import type { ReactElement, ReactNode, Ref } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useAdapters } from '@/hooks/useAdapters';
import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import type { HapticKind } from '@/platform/interfaces';
import { springs } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DISABLED_OPACITY = 0.4;
const PRESSED_APPEARANCES = {
  scale: { scale: 0.96, opacity: 0.85 },
  dim: { scale: 1, opacity: 0.55 },
  none: { scale: 1, opacity: 1 },
};

export interface AppPressableProps extends Omit<
  PressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  role: Role;
  label: string;
  /** `scale` suits a button, and `dim` a row or bare text. */
  feedback?: keyof typeof PRESSED_APPEARANCES;
  /** Played on press. Only a meaningful event has one. */
  haptic?: HapticKind;
  /** The press feedback overrides `opacity` and `transform`. */
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

export function AppPressable({
  label,
  feedback = 'scale',
  haptic,
  style,
  onPress,
  ...pressableProps
}: AppPressableProps): ReactElement {
  const { system } = useAdapters();
  const isBehindLock = useIsBehindLock();
  const pressProgress = useSharedValue(0);
  const pressed = PRESSED_APPEARANCES[feedback];
  const restingOpacity = pressableProps.disabled && !pressableProps['aria-busy'] ? DISABLED_OPACITY : 1;

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, pressed.opacity]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressed.scale]) }],
  }));

  function handlePress(event: GestureResponderEvent): void {
    if (haptic) system.playHaptic(haptic);
    onPress?.(event);
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      aria-label={label}
      // On Android a hardware keyboard can activate a view that is transparent and takes no touches.
      focusable={!isBehindLock}
      style={[style, feedbackStyle]}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
    />
  );
}

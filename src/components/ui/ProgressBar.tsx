import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';
import { springs } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  trackColor?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withSpring(`${percent}%` as const, springs.overlay) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar(trackColor)}
    >
      <Animated.View style={[styles.bar(color), widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bar: (color: ColorName) => ({
    height: 6,
    overflow: 'hidden',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[color],
  }),
}));

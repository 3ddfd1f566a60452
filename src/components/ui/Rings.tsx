import { type ReactElement, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';

const PULSE_DURATION_MS = 2400;
const RINGS = [
  { scale: 1, opacity: 0.05 },
  { scale: 0.74, opacity: 0.08 },
  { scale: 0.48, opacity: 0.11 },
];

interface RingsProps {
  /** The diameter of the outer ring. */
  size: number;
  color?: ColorName;
  /** Sends a wave outwards, to show a search in progress. */
  isPulsing?: boolean;
  /** Centred. An absolutely positioned child is placed within the square of `size`. */
  children: ReactNode;
}

export function Rings({ size, color = 'primary', isPulsing = false, children }: RingsProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden style={styles.container(size)}>
      {RINGS.map(({ scale, opacity }) => (
        <View key={scale} style={[styles.ring(Math.round(size * scale), color), { opacity }]} />
      ))}
      {isPulsing && !isMotionReduced && <Pulse size={size} />}
      {children}
    </View>
  );
}

function Pulse({ size }: { size: number }): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withRepeat(withTiming(1, { duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad) }), -1),
    );
  }, [progress]);

  const pulseStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 1], [0.22, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.3, 1]) }],
  }));

  return <Animated.View style={[styles.ring(size, 'primary'), pulseStyle]} />;
}

const styles = StyleSheet.create((theme) => ({
  container: (size: number) => ({
    width: size,
    height: size,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  }),
  ring: (diameter: number, color: ColorName) => ({
    position: 'absolute',
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: theme.colors[color],
  }),
}));

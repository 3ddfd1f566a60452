import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

import { springs } from '@/theme/tokens';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** Decorative: the row around it is the control. */
export function SwitchIndicator({ checked }: { checked: boolean }): ReactElement {
  const fillStyle = useAnimatedStyle(() => ({ opacity: withSpring(checked ? 1 : 0, springs.overlay) }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(checked ? THUMB_TRAVEL : 0, springs.press) }],
  }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
  },
  fill: {
    position: 'absolute',
    inset: 0,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.switchThumb,
    boxShadow: theme.shadows.card,
  },
}));

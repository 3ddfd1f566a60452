import { type ReactElement, useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';

export const HIGHLIGHT_DURATION_MS = 2_500;
const FADE_DURATION_MS = 600;

/** Marks the row to which the list has jumped, then fades. */
export function RowHighlight(): ReactElement {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(0, { duration: FADE_DURATION_MS });
    // Reduce Motion would skip the delay, and with it the highlight.
    opacity.set(withDelay(HIGHLIGHT_DURATION_MS - FADE_DURATION_MS, fade, ReduceMotion.Never));
  }, [opacity]);

  return <Animated.View testID="row-highlight" style={[styles.highlight, opacityStyle]} />;
}

const styles = StyleSheet.create((theme) => ({
  highlight: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: 0,
    right: 0,
    backgroundColor: theme.colors.textSelection,
  },
}));

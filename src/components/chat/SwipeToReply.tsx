import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { useAdapters } from '@/hooks/useAdapters';
import { springs } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 16;
/** Below `ACTIVATION_DISTANCE`, so that a diagonal drag scrolls. */
const FAILURE_DISTANCE = 10;
const REPLY_DISTANCE = 60;
/** The share of the movement beyond `REPLY_DISTANCE` that the row follows. */
const OVERSHOOT_RATIO = 0.2;
/** A swipe that starts this close to the left edge belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 32;
const ICON_SIZE = 32;

interface SwipeToReplyProps {
  messageId: string;
  enabled: boolean;
  onReply: () => void;
  children: ReactNode;
}

export function SwipeToReply({ messageId, enabled, onReply, children }: SwipeToReplyProps): ReactElement {
  const { system } = useAdapters();
  const translateX = useSharedValue(0);
  const hasPlayedHaptic = useSharedValue(false);
  const playHaptic = (): void => system.playHaptic('light');

  const panGesture = Gesture.Pan()
    .withTestId(`swipe-${messageId}`)
    .enabled(enabled)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX(ACTIVATION_DISTANCE)
    .failOffsetX(-FAILURE_DISTANCE)
    .failOffsetY([-FAILURE_DISTANCE, FAILURE_DISTANCE])
    .onUpdate(({ translationX }) => {
      const overshoot = translationX - REPLY_DISTANCE;
      translateX.set(
        overshoot < 0 ? Math.max(translationX, 0) : REPLY_DISTANCE + overshoot * OVERSHOOT_RATIO,
      );
      if (overshoot >= 0 && !hasPlayedHaptic.get()) {
        hasPlayedHaptic.set(true);
        scheduleOnRN(playHaptic);
      }
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= REPLY_DISTANCE) scheduleOnRN(onReply);
      hasPlayedHaptic.set(false);
      translateX.set(withSpring(0, springs.overlay));
    });

  const contentStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = interpolate(translateX.get(), [ACTIVATION_DISTANCE, REPLY_DISTANCE], [0, 1], 'clamp');
    return { opacity: progress, transform: [{ scale: interpolate(progress, [0, 1], [0.5, 1]) }] };
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon name="arrow-undo" size={18} color="primary" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { justifyContent: 'center' },
  icon: {
    position: 'absolute',
    left: theme.spacing.lg,
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primaryTint,
  },
}));

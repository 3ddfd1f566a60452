import type { ReactElement, ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomInset } from '@/hooks/useBottomInset';
import { MIN_TOUCH_SIZE, spacing, springs } from '@/theme/tokens';

import { ScrollEdge } from './ScrollEdge';
import { useScrollOverflow } from './useScrollOverflow';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_PROGRESS = 0.65;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface SheetPanelProps {
  label: string;
  progress: SharedValue<number>;
  onClose: () => void;
  /** For content that scrolls by itself: it gets this height, or less above the keyboard. */
  listHeight?: number;
  footer?: ReactNode;
  children: ReactNode;
}

/** The moving surface of a `Sheet`: it follows a drag, rises above the keyboard and scrolls when it is full. */
export function SheetPanel({
  label,
  progress,
  onClose,
  listHeight,
  footer,
  children,
}: SheetPanelProps): ReactElement {
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const { hasOverflow, measurementProps } = useScrollOverflow();
  const isScrollable = listHeight !== undefined || hasOverflow;

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    // A drag on scrollable content must scroll it, so only the top edge then moves the panel.
    .hitSlop(isScrollable ? { top: 0, height: MIN_TOUCH_SIZE } : 0)
    .onUpdate(({ translationY }) => {
      progress.set(clamp(1 - translationY / panelHeight.get(), 0, 1));
    })
    .onEnd(({ velocityY }) => {
      if (progress.get() < DISMISS_PROGRESS || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      // The panel returns unless its owner hides it, which replaces this animation.
      progress.set(withSpring(1, { ...springs.overlay, velocity: -velocityY / panelHeight.get() }));
    });

  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() }],
  }));
  // `keyboardOffset` is the negated height of the keyboard.
  const bottomSpaceStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, spacing.md - keyboardOffset.get()),
  }));

  return (
    <>
      <View style={styles.topSpace(topInset)} />
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          role="dialog"
          aria-label={label}
          style={[styles.panel, positionStyle]}
          onLayout={(event) => panelHeight.set(event.nativeEvent.layout.height)}
        >
          <View style={styles.handle} />
          {listHeight === undefined ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              {...measurementProps}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={{ height: listHeight, flexShrink: 1 }}>{children}</View>
          )}
          <ScrollEdge isVisible={hasOverflow} />
          {footer}
          <Animated.View style={bottomSpaceStyle} />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  topSpace: (topInset: number) => ({
    flexGrow: 1,
    height: topInset + theme.spacing.xxl,
    pointerEvents: 'none',
  }),
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: 10,
    marginBottom: 18,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.border,
  },
}));

import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { StyleSheet } from 'react-native-unistyles';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { useNotices } from '@/hooks/useNotices';
import type { RecordingMode } from '@/stores/voice-recorder.store';
import { MIN_TOUCH_SIZE, springs } from '@/theme/tokens';

import type { HoldResult } from './useVoiceRecording';

export const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 70;
/** A shorter touch is a tap, which does not open the microphone. */
const HOLD_DELAY_MS = 150;
/** This button replaces Send, so it receives the second half of a double tap on it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

interface RecordButtonProps {
  isHeld: boolean;
  /** Receives the horizontal drag, from 0 to -CANCEL_DISTANCE. */
  offsetX: SharedValue<number>;
  onStart: (mode: RecordingMode) => void;
  onHoldEnd: (result: HoldResult) => void;
}

export function RecordButton({ isHeld, offsetX, onStart, onHoldEnd }: RecordButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showNotice } = useNotices();
  const offsetY = useSharedValue(0);
  const scale = useSharedValue(1);
  const isTap = useSharedValue(true);
  const [isHintEnabled, setIsHintEnabled] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsHintEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function showHoldHint(): void {
    showNotice({ tone: 'neutral', icon: 'mic', title: t('voice.holdHint') });
  }

  const holdGesture = Gesture.Pan()
    .withTestId('record-button')
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onBegin(() => {
      isTap.set(true);
      scale.set(withSpring(1.08, springs.press));
    })
    .onStart(() => {
      isTap.set(false);
      offsetX.set(0);
      offsetY.set(0);
      scheduleOnRN(onStart, 'held');
    })
    .onUpdate(({ translationX, translationY }) => {
      const isHorizontal = translationX < translationY;
      offsetX.set(isHorizontal ? clamp(translationX, -CANCEL_DISTANCE, 0) : 0);
      offsetY.set(isHorizontal ? 0 : clamp(translationY, -LOCK_DISTANCE, 0));
      if (offsetX.get() === -CANCEL_DISTANCE) scheduleOnRN(onHoldEnd, 'discard');
      if (offsetY.get() === -LOCK_DISTANCE) scheduleOnRN(onHoldEnd, 'lock');
    })
    .onEnd((_event, isReleased) => scheduleOnRN(onHoldEnd, isReleased ? 'send' : 'interrupt'))
    .onFinalize(() => {
      scale.set(withSpring(1, springs.press));
      if (isTap.get() && isHintEnabled) scheduleOnRN(showHoldHint);
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isHeld ? offsetX.get() : 0 },
      { translateY: isHeld ? offsetY.get() : 0 },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={holdGesture}>
      <View
        accessible
        role="button"
        aria-label={t('voice.record')}
        // A screen reader's double tap records without a hold: TalkBack sends the action, VoiceOver the tap.
        accessibilityActions={[{ name: 'activate', label: t('voice.record') }]}
        onAccessibilityAction={() => onStart('locked')}
        onAccessibilityTap={() => onStart('locked')}
      >
        {isHeld && (
          <View style={styles.lockHint}>
            <Icon name="lock-open" size={18} color="primary" />
            <Icon name="chevron-up" size={16} color="textMuted" />
          </View>
        )}
        <Animated.View style={dragStyle}>
          {isHeld && <View style={styles.halo} />}
          <View style={styles.button(isHeld)}>
            <Icon name="mic" color={isHeld ? 'onPrimary' : 'primary'} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (isHeld: boolean) => ({
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radius.pill,
    backgroundColor: isHeld ? theme.colors.primary : theme.colors.primaryTint,
  }),
  halo: {
    position: 'absolute',
    inset: -6,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
    opacity: 0.2,
  },
  lockHint: {
    position: 'absolute',
    bottom: MIN_TOUCH_SIZE + theme.spacing.lg,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: theme.spacing.xs,
    paddingVertical: theme.spacing.md,
    borderRadius: theme.radius.pill,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadows.floating,
  },
}));

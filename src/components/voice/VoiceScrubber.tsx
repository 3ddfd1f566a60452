import Slider from '@react-native-community/slider';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { resampleLevels } from '@/utils/voice-levels';

import { LEVEL_BAR_COUNT, LevelBars } from './LevelBars';

const PLAYHEAD_SIZE = 12;
const TRACK_MARGIN = 12;
const SLIDER_STYLE = { height: MIN_TOUCH_SIZE, marginHorizontal: TRACK_MARGIN - PLAYHEAD_SIZE / 2 };

interface VoiceScrubberProps {
  levels: number[];
  positionMs: number;
  durationMs: number;
  color: ColorName;
  disabled?: boolean;
  onSeek: (positionMs: number) => void;
}

/** Level bars under a transparent slider, which supplies the touch and screen reader behaviour. */
export function VoiceScrubber({
  levels,
  positionMs,
  durationMs,
  color,
  disabled = false,
  onSeek,
}: VoiceScrubberProps): ReactElement {
  const { t } = useTranslation();
  const [draggedFraction, setDraggedFraction] = useState<number | null>(null);
  const playedFraction = durationMs > 0 ? Math.min(positionMs / durationMs, 1) : 0;
  const fraction = draggedFraction ?? playedFraction;
  // A drag that the slider has taken must not become the row's swipe to reply.
  const sliderGesture = Gesture.Native().enabled(!disabled).disallowInterruption(true);

  function completeSeek(value: number): void {
    setDraggedFraction(null);
    onSeek(value * durationMs);
  }

  return (
    <GestureDetector gesture={sliderGesture}>
      <View collapsable={false} style={styles.scrubber}>
        <View style={styles.track}>
          <LevelBars
            levels={resampleLevels(levels, LEVEL_BAR_COUNT)}
            color={color}
            activeCount={Math.round(fraction * LEVEL_BAR_COUNT)}
          />
          {!disabled && <View style={[styles.playhead(color), { left: `${fraction * 100}%` }]} />}
        </View>
        <Slider
          tapToSeek
          accessibilityLabel={t('voice.position')}
          disabled={disabled}
          value={fraction}
          step={0.01}
          thumbSize={PLAYHEAD_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          style={SLIDER_STYLE}
          onSlidingStart={setDraggedFraction}
          // A screen reader changes the value without a drag.
          onValueChange={draggedFraction === null ? completeSeek : setDraggedFraction}
          onSlidingComplete={completeSeek}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create((theme) => ({
  scrubber: { flex: 1 },
  track: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: TRACK_MARGIN,
    pointerEvents: 'none',
  },
  playhead: (color: ColorName) => ({
    position: 'absolute',
    width: PLAYHEAD_SIZE,
    height: PLAYHEAD_SIZE,
    marginLeft: -PLAYHEAD_SIZE / 2,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[color],
  }),
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MAX_VOICE_LEVEL } from '@/protocol/limits';
import type { ColorName } from '@/theme/themes';

export const LEVEL_BAR_COUNT = 26;
const BAR_WIDTH = 3;
const MAX_BAR_HEIGHT = 28;

interface LevelBarsProps {
  levels: number[];
  color: ColorName;
  /** The bars from this index on are dimmed. */
  activeCount?: number;
}

export function LevelBars({ levels, color, activeCount = levels.length }: LevelBarsProps): ReactElement {
  return (
    <View aria-hidden style={styles.bars}>
      {levels.map((level, index) => (
        <View key={index} style={styles.bar(level, color, index < activeCount)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 1 },
  bar: (level: number, color: ColorName, isActive: boolean) => ({
    flexShrink: 1,
    width: BAR_WIDTH,
    height: BAR_WIDTH + (level / MAX_VOICE_LEVEL) * (MAX_BAR_HEIGHT - BAR_WIDTH),
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[color],
    opacity: isActive ? 1 : 0.38,
  }),
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { IconName } from '@/theme/icon-name';
import { type Tone, TONE_COLORS } from '@/theme/tones';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  /** A circle takes the place of an avatar in a list of people. */
  round?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 32, round = false }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile(tone, size, round)}>
      <Icon name={icon} size={Math.round(size * (round ? 0.5 : 0.56))} color={TONE_COLORS[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone, size: number, round: boolean) => ({
    width: size,
    height: size,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: round ? theme.radius.pill : theme.radius.tile,
    backgroundColor: theme.colors[TONE_COLORS[tone].fill],
  }),
}));

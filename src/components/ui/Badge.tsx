import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { type Tone, TONE_COLORS } from '@/theme/tones';

import { AppText } from './AppText';

export function Badge({ text, tone = 'primary' }: { text: string; tone?: Tone }): ReactElement {
  return (
    <View style={styles.badge(tone)}>
      <AppText variant="caption" color={TONE_COLORS[tone].content}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  badge: (tone: Tone) => ({
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[TONE_COLORS[tone].fill],
  }),
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { AppText } from './AppText';

export function IdSuffixChip({ suffix }: { suffix: string }): ReactElement {
  return (
    <View style={styles.chip}>
      <AppText variant="mono" color="textMuted">
        {suffix}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: {
    paddingHorizontal: 6,
    paddingVertical: theme.spacing.xxs,
    borderRadius: theme.radius.chip,
    backgroundColor: theme.colors.surfaceMuted,
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useFontScale } from '@/hooks/useFontScale';

import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 999;

/** Decorative: the label of the control around it says what is counted. */
export function CountBadge({ count }: { count: number }): ReactElement {
  const fontScale = useFontScale();
  return (
    <View aria-hidden style={styles.badge(fontScale)}>
      <AppText variant="monoStrong" color="onPrimary">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const VERTICAL_PADDING = 3;

const styles = StyleSheet.create((theme) => ({
  badge: (fontScale: number) => ({
    alignItems: 'center',
    // Equal to the height, so that one digit sits in a circle.
    minWidth: theme.typography.monoStrong.lineHeight * fontScale + 2 * VERTICAL_PADDING,
    paddingHorizontal: 6,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  }),
}));

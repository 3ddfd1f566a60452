import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

/** The field is one line between two buttons, so its text grows less than body text. */
export const MAX_FIELD_FONT_SCALE = 1.4;
const BORDER_WIDTH = 1;

/** The outlined field that replaces the text input while there is a recording. */
export function ComposerField({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    flex: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: BORDER_WIDTH,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  // Overlaps the border, so that a button inside does not make the field taller than the input.
  content: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_SIZE, margin: -BORDER_WIDTH },
}));

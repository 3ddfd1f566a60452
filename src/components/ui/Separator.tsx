import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsLargeText } from '@/hooks/useFontScale';

/** Where the text of a row starts, by what precedes it. */
const INSETS = { none: 0, text: 16, icon: 60, avatar: 76 };

export type SeparatorInset = keyof typeof INSETS;

export function Separator({ inset = 'text' }: { inset?: SeparatorInset }): ReactElement {
  // Rows have no icon when text is large.
  const marginLeft = useIsLargeText() && inset === 'icon' ? INSETS.text : INSETS[inset];
  return <View style={[styles.line, { marginLeft }]} />;
}

const styles = StyleSheet.create((theme) => ({
  line: { height: 1, opacity: 0.7, backgroundColor: theme.colors.border },
}));

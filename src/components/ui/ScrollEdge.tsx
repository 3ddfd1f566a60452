import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** The line between a fixed bar and the content that scrolls beneath it. */
export function ScrollEdge({ isVisible }: { isVisible: boolean }): ReactElement {
  return <View style={styles.line(isVisible)} />;
}

const styles = StyleSheet.create((theme) => ({
  line: (isVisible: boolean) => ({
    height: 1,
    backgroundColor: isVisible ? theme.colors.border : 'transparent',
  }),
}));

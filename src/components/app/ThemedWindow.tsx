import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { StyleSheet, UnistylesRuntime, useUnistyles } from 'react-native-unistyles';

export function ThemedWindow({ children }: PropsWithChildren): ReactElement {
  const { isDark, colors } = useUnistyles().theme;

  // The native root view shows behind the keyboard and during screen transitions.
  useEffect(() => {
    UnistylesRuntime.setRootViewBackgroundColor(colors.background);
  }, [colors.background]);

  return (
    <View style={styles.window}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: { flex: 1, backgroundColor: theme.colors.background },
}));

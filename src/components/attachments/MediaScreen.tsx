import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useIsContentVisible } from '@/hooks/useIsContentVisible';

/** A screen that is black in both themes. The status bar is light only while nothing covers the screen. */
export function MediaScreen({ chatId, children }: { chatId: string; children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const isContentVisible = useIsContentVisible(chatId);
  return (
    <View style={styles.screen}>
      {isFocused && isContentVisible && <StatusBar style="light" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.mediaBackground },
}));

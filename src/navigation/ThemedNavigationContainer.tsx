import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useUnistyles } from 'react-native-unistyles';

export function ThemedNavigationContainer({ children }: PropsWithChildren): ReactElement {
  const { isDark, colors } = useUnistyles().theme;
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [isDark, colors.background],
  );

  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}

import { StyleSheet } from 'react-native-unistyles';

import { darkTheme, lightTheme, type Theme } from './themes';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

StyleSheet.configure({
  themes: { light: lightTheme, dark: darkTheme },
  settings: { adaptiveThemes: true },
});

import { UnistylesRuntime } from 'react-native-unistyles';

export function applyTheme(preference: 'system' | 'light' | 'dark'): void {
  // `setTheme` throws while adaptive themes are on.
  UnistylesRuntime.setAdaptiveThemes(preference === 'system');
  if (preference !== 'system') UnistylesRuntime.setTheme(preference);
}

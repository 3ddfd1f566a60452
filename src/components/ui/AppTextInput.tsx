import type { ReactElement, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { useIsBehindLock } from '@/hooks/useIsBehindLock';
import { MAX_FONT_SCALE } from '@/theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

/** A themed input with no frame and no padding. */
export function AppTextInput({
  label,
  editable = true,
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { theme } = useUnistyles();
  const isBehindLock = useIsBehindLock();
  return (
    <TextInput
      aria-label={label}
      editable={editable && !isBehindLock}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={theme.colors.textMuted}
      cursorColor={theme.colors.primary}
      selectionHandleColor={theme.colors.primary}
      // iOS derives a translucent highlight from this colour, but Android paints it as given.
      selectionColor={Platform.OS === 'android' ? theme.colors.textSelection : theme.colors.primary}
      keyboardAppearance={theme.isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  // A `lineHeight` would move the text of a single-line iOS input off centre.
  input: { minWidth: 0, padding: 0, fontSize: theme.typography.body.fontSize, color: theme.colors.text },
}));

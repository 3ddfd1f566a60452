import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { ColorName } from '@/theme/themes';
import { MAX_FONT_SCALE, type TextVariant } from '@/theme/tokens';

/** Titles grow less than body text, as the system's own do, so that a long word fits on one line. */
const MAX_TITLE_FONT_SCALE = 1.5;
const TITLE_VARIANTS: TextVariant[] = ['display', 'title', 'headline'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  'aria-live'?: 'polite';
}

export function AppText({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      // React Native maps `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={textProps['aria-live']}
      {...textProps}
      style={[styles.text(variant, color), centered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (variant: TextVariant, color: ColorName) => ({
    ...theme.typography[variant],
    color: theme.colors[color],
  }),
  centered: { textAlign: 'center' },
}));

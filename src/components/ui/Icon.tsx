import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { withUnistyles } from 'react-native-unistyles';

import type { IconName } from '@/theme/icon-name';
import type { ColorName } from '@/theme/themes';
import { MAX_FONT_SCALE } from '@/theme/tokens';

const ThemedIonicons = withUnistyles(Ionicons);

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** For an icon within a line of text. */
  scalesWithText?: boolean;
}

/** Decorative: the control or the text beside it carries the label. */
export function Icon({ name, size = 22, color = 'text', scalesWithText = false }: IconProps): ReactElement {
  return (
    <ThemedIonicons
      aria-hidden
      name={name}
      size={size}
      allowFontScaling={scalesWithText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      uniProps={(theme) => ({ color: theme.colors[color] })}
    />
  );
}

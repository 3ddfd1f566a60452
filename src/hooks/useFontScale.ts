import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme/tokens';

const LARGE_TEXT_FONT_SCALE = 1.5;

/** Returns the factor by which `AppText` is enlarged. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when text is so large that items which share a line must stack instead. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}

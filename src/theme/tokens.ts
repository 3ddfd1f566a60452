import type { TextStyle } from 'react-native';

export const MIN_TOUCH_SIZE = 44;
export const HEADER_HEIGHT = 56;
/** The largest system text scale for which the layouts are designed. */
export const MAX_FONT_SCALE = 2;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { chip: 6, tile: 10, banner: 14, card: 20, sheet: 28, pill: 999 } as const;

export const fontFamilies = { mono: 'DMMono_400Regular', monoMedium: 'DMMono_500Medium' } as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  mono: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.mono },
  monoStrong: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.monoMedium },
  monoLarge: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.monoMedium },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Reanimated completes a spring at once when Reduce Motion is on. */
export const springs = {
  press: { mass: 1, stiffness: 700, damping: 42 },
  overlay: { mass: 1, stiffness: 420, damping: 38, overshootClamping: true },
} as const;

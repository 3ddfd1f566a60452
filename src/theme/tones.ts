import type { ColorName } from './themes';

/** Each tinted fill with the colour of the text and icons on it. */
export const TONE_COLORS = {
  primary: { fill: 'primaryTint', content: 'primary' },
  warning: { fill: 'warningTint', content: 'warning' },
  error: { fill: 'errorTint', content: 'error' },
  neutral: { fill: 'surfaceMuted', content: 'textMuted' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

import { type ColorName, darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const backgroundsByTextColor: [ColorName, ColorName[]][] = [
  ['text', ['background', 'surface', 'surfaceMuted', 'border', 'primaryTint', 'warningTint', 'errorTint']],
  ['textMuted', ['background', 'surface', 'surfaceMuted', 'primaryTint', 'warningTint', 'errorTint']],
  ['primary', ['background', 'surface', 'surfaceMuted', 'primaryTint']],
  ['warning', ['background', 'surface', 'warningTint']],
  ['error', ['background', 'surface', 'surfaceMuted', 'primaryTint', 'errorTint']],
  ['onPrimary', ['primary']],
  ['onError', ['error']],
  ['onBubbleOutgoing', ['bubbleOutgoing', 'bubbleOutgoingInset']],
  ['onBubbleOutgoingMuted', ['bubbleOutgoing', 'bubbleOutgoingInset']],
  ['bubbleOutgoing', ['onBubbleOutgoing']],
  ['onMedia', ['mediaBackground']],
];
const colorPairs = backgroundsByTextColor.flatMap(([textColor, backgrounds]) =>
  backgrounds.map((background) => ({ textColor, background })),
);

function getLinearChannel(hexColor: string, offset: number) {
  const value = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(hexColor: string) {
  return (
    0.2126 * getLinearChannel(hexColor, 1) +
    0.7152 * getLinearChannel(hexColor, 3) +
    0.0722 * getLinearChannel(hexColor, 5)
  );
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** `blackScrim` has the form `rgba(0, 0, 0, alpha)`. */
function blendOverWhite(blackScrim: string) {
  const alpha = parseFloat(blackScrim.replace('rgba(0, 0, 0, ', ''));
  const channel = Math.round(255 * (1 - alpha));
  return `#${channel.toString(16).padStart(2, '0').repeat(3)}`;
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, accents }) => {
  test.each(colorPairs)('$textColor on $background meets WCAG AA', ({ textColor, background }) => {
    expect(getContrastRatio(colors[textColor], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(accents))('an initial on the %s avatar meets WCAG AA', (_accentName, accent) => {
    expect(getContrastRatio(colors.onAccent, accent)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test('text on the scrim over a white photo meets WCAG AA', () => {
    const background = blendOverWhite(colors.mediaScrim);
    expect(getContrastRatio(colors.onMedia, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['background', 'surface'] as const)('the in-range dot on %s meets WCAG AA', (background) => {
    expect(getContrastRatio(colors.inRange, colors[background])).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

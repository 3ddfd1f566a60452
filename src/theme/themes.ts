import { radius, spacing, typography } from './tokens';

/** Avatars, photos and the photo viewer look the same in both themes. */
const fixedColors = {
  onAccent: '#FFFFFF',
  switchThumb: '#FFFFFF',
  mediaBackground: '#000000',
  mediaScrim: 'rgba(0, 0, 0, 0.6)',
  mediaControl: 'rgba(255, 255, 255, 0.22)',
  onMedia: '#FFFFFF',
};

const accents = {
  rust: '#B4573A',
  blue: '#3A6EA5',
  violet: '#7459A6',
  green: '#4F7A3C',
  rose: '#A8476B',
  ochre: '#8F6718',
  cyan: '#277585',
  stone: '#6B6257',
};

export const lightTheme = {
  isDark: false,
  spacing,
  radius,
  typography,
  accents,
  colors: {
    ...fixedColors,
    background: '#F7F4EE',
    surface: '#FFFFFF',
    surfaceMuted: '#EEE9DF',
    border: '#E3DCCF',
    text: '#1E2523',
    textMuted: '#5C6561',
    primary: '#0E6B60',
    onPrimary: '#FFFFFF',
    primaryTint: '#DEEEE9',
    textSelection: 'rgba(14, 107, 96, 0.3)',
    bubbleOutgoing: '#0E6B60',
    onBubbleOutgoing: '#FFFFFF',
    onBubbleOutgoingMuted: '#CBE8E2',
    bubbleOutgoingInset: '#0A564D',
    inRange: '#178A4C',
    warning: '#7D5200',
    warningTint: '#FAEBC8',
    error: '#B23A2A',
    onError: '#FFFFFF',
    errorTint: '#F9E3DE',
    scrim: 'rgba(14, 20, 18, 0.58)',
    scrimStrong: 'rgba(14, 20, 18, 0.8)',
  },
  shadows: {
    card: '0 1px 2px rgba(30, 37, 35, 0.06)',
    floating: '0 4px 14px rgba(30, 37, 35, 0.22)',
  },
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: {
    ...fixedColors,
    background: '#121615',
    surface: '#1D2322',
    surfaceMuted: '#28302E',
    border: '#303937',
    text: '#EEF1EC',
    textMuted: '#A3AEA9',
    primary: '#63C9B7',
    onPrimary: '#06211D',
    primaryTint: '#17332F',
    textSelection: 'rgba(99, 201, 183, 0.35)',
    bubbleOutgoing: '#145C53',
    onBubbleOutgoing: '#FFFFFF',
    onBubbleOutgoingMuted: '#BFE0D9',
    bubbleOutgoingInset: '#0E4841',
    inRange: '#4CD489',
    warning: '#F0C268',
    warningTint: '#382D12',
    error: '#F09A8A',
    onError: '#2B0F0A',
    errorTint: '#3B211C',
    scrim: 'rgba(4, 7, 6, 0.64)',
    scrimStrong: 'rgba(4, 7, 6, 0.84)',
  },
  shadows: {
    card: '0 1px 2px rgba(0, 0, 0, 0.2)',
    floating: '0 4px 14px rgba(0, 0, 0, 0.5)',
  },
};

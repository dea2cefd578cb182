export const BRAND_BLUE = '#0069B4';

const light = {
  screen: '#F2F2F7',
  card: '#FFFFFF',
  innerCard: '#F7F9FC',
  text: '#111827',
  hairline: '#E5E7EB',
  /** The edge of a field. */
  outline: '#C3C9D3',
  /** The ground of a switch or a progress bar. */
  track: '#E5E7EB',
  pressed: '#E9EDF3',
  fill: BRAND_BLUE,
  badFill: '#B91C1C',
  onFill: '#FFFFFF',
  backdrop: '#000000',
  /** A control that floats over a page or the camera. Its text is `onFill`. */
  overlay: '#2B3242',
  primary: BRAND_BLUE,
  good: '#047857',
  waiting: '#A14A08',
  bad: '#B91C1C',
  neutral: '#5B6472',
};

export type Colors = typeof light;

const dark: Colors = {
  screen: '#000000',
  card: '#1C1C1E',
  innerCard: '#2C2C2E',
  text: '#F9FAFB',
  hairline: '#3A3A3C',
  outline: '#55555A',
  track: '#333336',
  pressed: '#2C2C2E',
  fill: '#2563EB',
  badFill: '#DC2626',
  onFill: '#FFFFFF',
  backdrop: '#000000',
  overlay: '#2C2C2E',
  primary: '#60A5FA',
  good: '#34D399',
  waiting: '#FBBF24',
  bad: '#F87171',
  neutral: '#9CA3AF',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** The colours that carry a meaning. Each is readable as text on every ground of its palette. */
export type Tone = 'primary' | 'good' | 'waiting' | 'bad' | 'neutral';

/** A wash of a tone, light enough for text of that tone to keep a contrast of 4.5 on it. */
export function tint(color: string): string {
  return `${color}17`;
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { input: 12, card: 20, sheet: 32, full: 999 } as const;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const ROW_HEIGHT = 56;
export const COLUMN_WIDTH = 720;
/** The least width of the window for each layout, and of a screen for a document beside it. */
export const breakpoints = { split: 700, rail: 1100, aside: 680 } as const;
/** `least` and `most` bound a list or a form that has something beside it. */
export const paneWidths = { rail: 220, least: 340, most: 460, dialog: 520 } as const;
export const FLOATING_SHADOW = '0 2px 8px rgba(17, 24, 39, 0.12)';
export const opacity = { pressed: 0.7, disabled: 0.45, backdrop: 0.45 } as const;

// A phone finds another face for a missing letter by itself. A browser would take a serif.
const FALLBACK = process.env.EXPO_OS === 'web' ? ', sans-serif' : '';

export const fonts = {
  medium: `Montserrat_500Medium${FALLBACK}`,
  semibold: `Montserrat_600SemiBold${FALLBACK}`,
  bold: `Montserrat_700Bold${FALLBACK}`,
};

const MONOSPACE: Record<string, string> = { ios: 'Menlo', web: 'ui-monospace, Menlo, monospace' };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
  mono: {
    fontFamily: MONOSPACE[process.env.EXPO_OS ?? ''] ?? 'monospace',
    fontSize: 14,
    lineHeight: 20,
  },
} as const;

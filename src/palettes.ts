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

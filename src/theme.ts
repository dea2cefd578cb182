import { FORM_FACTOR } from '@/device/form-factor';

export * from './palettes';

// By the device and not the window: a desk keeps its density, and turning a tablet resizes nothing.
const SCALE = FORM_FACTOR === 'tablet' ? { space: 1.33, type: 1.2 } : { space: 1, type: 1 };

function scaled<Name extends string>(
  by: number,
  sizes: Record<Name, number>,
): Record<Name, number> {
  const entries = Object.entries<number>(sizes).map(([name, size]) => [
    name,
    Math.round(size * by),
  ]);
  return Object.fromEntries(entries) as Record<Name, number>;
}

function typeSize(fontSize: number, lineHeight: number): Record<'fontSize' | 'lineHeight', number> {
  return scaled(SCALE.type, { fontSize, lineHeight });
}

export const space = scaled(SCALE.space, { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 });
export const radius = { input: 12, card: 20, sheet: 32, full: 999 } as const;

export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const ROW_HEIGHT = 56;
export const COLUMN_WIDTH = 720;
/** The least width of the window for each layout, and of a screen for a document beside it. */
export const breakpoints = { split: 700, rail: 1100, aside: 680 * SCALE.type } as const;
/** `least` and `most` bound a list or a form that has something beside it. */
export const paneWidths = scaled(SCALE.type, { rail: 220, least: 340, most: 460, dialog: 520 });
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
  display: { fontFamily: fonts.bold, ...typeSize(28, 36) },
  title: { fontFamily: fonts.semibold, ...typeSize(20, 26) },
  heading: { fontFamily: fonts.semibold, ...typeSize(18, 24) },
  body: { fontFamily: fonts.medium, ...typeSize(16, 22) },
  strong: { fontFamily: fonts.semibold, ...typeSize(16, 22) },
  detail: { fontFamily: fonts.medium, ...typeSize(14, 20) },
  label: { fontFamily: fonts.semibold, ...typeSize(14, 20) },
  caption: { fontFamily: fonts.medium, ...typeSize(12, 17) },
  tag: { fontFamily: fonts.semibold, ...typeSize(12, 17) },
  mono: {
    fontFamily: MONOSPACE[process.env.EXPO_OS ?? ''] ?? 'monospace',
    ...typeSize(14, 20),
  },
} as const;

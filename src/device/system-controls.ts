import { Appearance } from 'react-native';
import type { Locale } from '@core/locale';
import type { Scheme } from '@/theme';

export interface SystemLook {
  appearance: Scheme | 'system';
  /** What the appearance comes to now. */
  scheme: Scheme;
  locale: Locale;
}

/** Makes what the system draws (tab bar, pickers, keyboard) follow the person's choice. */
export function matchSystemControls({ appearance }: SystemLook): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

import { palettes } from '@/theme';
import type { SystemLook } from './system-controls';

export function matchSystemControls({ appearance, scheme, locale }: SystemLook): void {
  document.documentElement.style.setProperty('--focus', palettes[scheme].primary);
  document.documentElement.lang = locale;
  document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
}

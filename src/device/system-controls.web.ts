import type { SystemLook } from './system-controls';

export function matchSystemControls({ appearance, locale }: SystemLook): void {
  document.documentElement.lang = locale;
  document.documentElement.style.colorScheme = appearance === 'system' ? '' : appearance;
}

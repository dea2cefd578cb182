import type { Appearance } from './protocol';

let given: Appearance['words'] = { page: '', link: '', pageFailed: '' };

export function words(): Appearance['words'] {
  return given;
}

export function labelPage(page: HTMLElement): void {
  page.setAttribute('aria-label', `${given.page} ${page.dataset.page}`);
}

/** The page has no colours or words of its own: the app gives them. */
export function applyAppearance(appearance: Appearance, scroller: HTMLElement): void {
  const root = document.documentElement;
  given = appearance.words;
  root.lang = appearance.language;
  root.style.background = appearance.background;
  root.style.colorScheme = appearance.scheme;
  document.title = appearance.title;
  scroller.setAttribute('aria-label', appearance.title);
  scroller.querySelectorAll<HTMLElement>('.page').forEach(labelPage);
}

import type { Appearance } from './protocol';

let words = { pageWord: '', pageFailedText: '' };

export function labelPage(page: HTMLElement): void {
  page.setAttribute('aria-label', `${words.pageWord} ${page.dataset.page}`);
}

export function pageFailedText(): string {
  return words.pageFailedText;
}

/** The page has no colours or words of its own: the app gives them. */
export function applyAppearance(appearance: Appearance, scroller: HTMLElement): void {
  const root = document.documentElement;
  words = appearance;
  root.lang = appearance.language;
  root.style.background = appearance.background;
  root.style.colorScheme = appearance.scheme;
  document.title = appearance.title;
  scroller.setAttribute('aria-label', appearance.title);
  scroller.querySelectorAll<HTMLElement>('.page').forEach(labelPage);
}

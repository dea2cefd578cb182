import type { Locale, Translated } from '@core/locale';

/** A screen's words, both languages side by side. One with blanks is a function of them. */
export type Texts = Record<string, Translated | ((...blanks: never[]) => Translated)>;

export type InOneLanguage<Table extends Texts> = {
  [Key in keyof Table]: Table[Key] extends (...blanks: infer Blanks) => Translated
    ? (...blanks: Blanks) => string
    : string;
};

export function textsIn<Table extends Texts>(locale: Locale, table: Table): InOneLanguage<Table> {
  return Object.fromEntries(
    Object.entries(table).map(([key, text]) => [
      key,
      typeof text === 'function' ? (...blanks: never[]) => text(...blanks)[locale] : text[locale],
    ]),
  ) as InOneLanguage<Table>;
}

// Mexico groups digits as English does.
const NUMBERS = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return NUMBERS.format(value);
}

/** `1 page`, `2,000 pages`. */
export function plural(count: number, one: string, many: string): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

/** `Signatory · Party · 10:42`, without the parts that are missing. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** A count that fits a badge. Zero has no badge. */
export function badgeText(count: number): string | undefined {
  if (count === 0) return undefined;
  return count > 99 ? '99+' : String(count);
}

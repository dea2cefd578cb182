export const LOCALES = ['es', 'en'] as const;
export type Locale = (typeof LOCALES)[number];
export type Translated = Record<Locale, string>;

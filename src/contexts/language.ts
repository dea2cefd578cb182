import { useCallback, useMemo } from 'react';
import type { Locale } from '@core/locale';
import { errorText } from '@/lang/error-text';
import { formatIn, type Format } from '@/lang/format';
import { textsIn, type InOneLanguage, type Texts } from '@/lang/texts';
import { usePreferences } from './preferences';

const FORMATS = { es: formatIn('es'), en: formatIn('en') };

export function useLocale(): Locale {
  return usePreferences().locale;
}

export function useTexts<Table extends Texts>(table: Table): InOneLanguage<Table> {
  const locale = useLocale();
  return useMemo(() => textsIn(locale, table), [locale, table]);
}

export function useFormat(): Format {
  return FORMATS[useLocale()];
}

export function useErrorText(): (error: unknown) => string {
  const locale = useLocale();
  return useCallback(error => errorText(error)[locale], [locale]);
}

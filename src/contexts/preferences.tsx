import { useLocales } from 'expo-localization';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { LOCALES, type Locale } from '@core/locale';
import { storedValue } from '@/device/stored-value';
import type { Scheme } from '@/theme';

export type Appearance = Scheme | 'system';

/** What the person has chosen. Whatever is missing follows the device. */
export interface Choices {
  locale?: Locale;
  appearance?: Appearance;
  notices?: boolean;
}

interface Preferences extends Required<Choices> {
  scheme: Scheme;
  /** Missing while the language follows the device. */
  chosenLocale?: Locale;
  choose: (changes: Choices) => void;
}

export const storedChoices = storedValue<Choices>('preferences');

const DEFAULTS: Preferences = {
  locale: 'es',
  appearance: 'system',
  notices: true,
  scheme: 'light',
  choose() {},
};

const PreferencesContext = createContext(DEFAULTS);

function useDeviceLocale(): Locale {
  const spoken = useLocales().flatMap(({ languageCode }) =>
    LOCALES.filter(locale => locale === languageCode),
  );
  return spoken[0] ?? DEFAULTS.locale;
}

interface Props {
  restored: Choices;
  children: ReactNode;
}

export function PreferencesProvider({ restored, children }: Props): ReactNode {
  const [choices, setChoices] = useState(restored);
  const deviceLocale = useDeviceLocale();
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const preferences = useMemo((): Preferences => {
    const chosen = { ...DEFAULTS, locale: deviceLocale, ...choices };
    return {
      ...chosen,
      chosenLocale: choices.locale,
      scheme: chosen.appearance === 'system' ? deviceScheme : chosen.appearance,
      choose(changes) {
        const next = { ...choices, ...changes };
        setChoices(next);
        void storedChoices.save(next);
      },
    };
  }, [choices, deviceLocale, deviceScheme]);

  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function usePreferences(): Preferences {
  return use(PreferencesContext);
}

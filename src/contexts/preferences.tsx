import { useLocales } from 'expo-localization';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { useColorScheme } from 'react-native';
import { LOCALES, type Locale } from '@core/locale';
import { storedValue } from '@/device/stored-value';
import type { Scheme } from '@/theme';

export type Appearance = Scheme | 'system';

/** What the person has chosen. Whatever is missing follows the device. */
export interface Choices {
  locale?: Locale;
  /** A language that the account's owner chose here, until the server has it. */
  unsavedLocale?: Locale | null;
  appearance?: Appearance;
  notices?: boolean;
  /** Whose envelopes the Inbox shows. It holds only for the account that chose. */
  team?: { accountId: string; teamId: string | null } | null;
}

interface Preferences extends Required<Choices> {
  scheme: Scheme;
  choose: (changes: Choices) => void;
}

export const storedChoices = storedValue<Choices>('preferences');

const DEFAULTS: Preferences = {
  locale: 'es',
  unsavedLocale: null,
  appearance: 'system',
  notices: true,
  team: null,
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

  const choose = useCallback(
    (changes: Choices) => setChoices(earlier => ({ ...earlier, ...changes })),
    [],
  );
  useEffect(() => {
    if (choices !== restored) void storedChoices.save(choices);
  }, [choices, restored]);

  const preferences = useMemo((): Preferences => {
    const chosen = { ...DEFAULTS, ...choices, locale: choices.locale ?? deviceLocale };
    const scheme = chosen.appearance === 'system' ? deviceScheme : chosen.appearance;
    return { ...chosen, scheme, choose };
  }, [choices, choose, deviceLocale, deviceScheme]);

  return <PreferencesContext value={preferences}>{children}</PreferencesContext>;
}

export function usePreferences(): Preferences {
  return use(PreferencesContext);
}

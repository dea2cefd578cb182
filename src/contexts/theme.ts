import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from '@/theme';
import { usePreferences } from './preferences';

export function useScheme(): Scheme {
  return usePreferences().scheme;
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** A hook for styles that depend on the palette. Both sheets are made once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  stylesIn: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create<Styles>(stylesIn(palettes.light)),
    dark: StyleSheet.create<Styles>(stylesIn(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}

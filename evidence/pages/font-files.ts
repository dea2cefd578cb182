/** `Plain` is for values in people's own documents. It has Helvetica's widths, as forms expect. */
export type Weight = 'Medium' | 'Bold' | 'Plain';

export interface Family {
  /** The characters for which it is worth reading the file. */
  scripts: RegExp;
  files: Record<Weight, string>;
}

const CHINESE_AND_JAPANESE = '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf';
const KOREAN = '@expo-google-fonts/noto-sans-kr/500Medium/NotoSansKR_500Medium.ttf';

/**
 * In order of preference. Lines are set a letter at a time from the left, so scripts that join,
 * reorder or run from the right are left out, even where a font has their letters.
 */
export const FAMILIES: readonly Family[] = [
  {
    scripts: /^[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Common}]/u,
    files: {
      Medium: '@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf',
      Bold: '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
      Plain: '@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf',
    },
  },
  {
    scripts: /^[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Common}]/u,
    files: {
      Medium: '@expo-google-fonts/noto-sans/500Medium/NotoSans_500Medium.ttf',
      Bold: '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
      Plain: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
    },
  },
  // These are 10 and 6 MB, so one weight serves for all.
  {
    scripts: /^[\p{sc=Han}\u2460-\u27bf\u3000-\u33ff\uff00-\uffef]/u,
    files: {
      Medium: CHINESE_AND_JAPANESE,
      Bold: CHINESE_AND_JAPANESE,
      Plain: CHINESE_AND_JAPANESE,
    },
  },
  {
    scripts: /^[\p{sc=Hangul}\p{sc=Han}]/u,
    files: { Medium: KOREAN, Bold: KOREAN, Plain: KOREAN },
  },
];

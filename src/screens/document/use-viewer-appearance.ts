import { useColors, useScheme } from '@/contexts/theme';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { useLocale, useTexts } from '@/lang/use-texts';
import type { Appearance } from '@viewer/protocol';
import { useMemo } from 'react';

export function useViewerAppearance(title: string): Appearance {
  const { page: pageWord, pageFailed: pageFailedText } = useTexts(DOCUMENT_TEXTS);
  const background = useColors().screen;
  const scheme = useScheme();
  const language = useLocale();
  return useMemo(
    () => ({ background, scheme, language, title, pageWord, pageFailedText }),
    [background, scheme, language, title, pageWord, pageFailedText],
  );
}

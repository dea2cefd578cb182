import { useMemo } from 'react';
import type { Appearance } from '@viewer/protocol';
import { useLocale, useTexts } from '@/contexts/language';
import { useColors, useScheme } from '@/contexts/theme';
import { DOCUMENT_TEXTS } from '@/lang/document';

export function useViewerAppearance(title: string): Appearance {
  const { page, link, pageFailed } = useTexts(DOCUMENT_TEXTS);
  const background = useColors().screen;
  const scheme = useScheme();
  const language = useLocale();
  return useMemo(
    () => ({ background, scheme, language, title, words: { page, link, pageFailed } }),
    [background, scheme, language, title, page, link, pageFailed],
  );
}

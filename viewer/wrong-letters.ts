import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { hasNumberedFont } from './incomplete';
import { loadedFontName, visibleText } from './visible-text';

/** The fonts whose stand-ins number their glyphs in their own way. */
const OTHERWISE_NUMBERED = /^(Times|Courier|Symbol|ZapfDingbats)/;

/**
 * Where a PDF leaves Times out and names its glyphs by number, the stand-in draws 322 for 100. The
 * log tells of such a font, but neither its name nor whether any of its text is visible.
 */
export async function hasWrongLetters(page: PDFPageProxy): Promise<boolean> {
  if (!hasNumberedFont()) return false;
  const runs = await visibleText(page);
  return runs.some(({ fontId }) => OTHERWISE_NUMBERED.test(loadedFontName(page, fontId)));
}

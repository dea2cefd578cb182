import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { extentsOf } from './device-fonts';
import type { PageText } from './page-text';
import { loadedFontName, visibleText, type Glyph } from './visible-text';

/** What our packs stand in for. An embedded subset's name mostly has a prefix. */
const STANDARD_FONT = /^(Arial|Helvetica|Times|Courier)/;
/** The packs have all of Latin-1, so most pages need no closer look. U+FFFD names no letter. */
const UNUSUAL_LETTER = /(?![\0-\xff\ufffd])[\p{L}\p{N}\p{Sc}\p{Sm}\p{So}]/u;

function isBlank({ unicode, fontChar, isInFont }: Glyph, fontId: string): boolean {
  return UNUSUAL_LETTER.test(unicode) && (!isInFont || extentsOf(fontChar, fontId)[0] === 0);
}

/** Where a standard font lacks a letter or a sign, pdf.js leaves a gap and logs nothing. */
export async function hasBlankLetters(page: PDFPageProxy, { items }: PageText): Promise<boolean> {
  const isStandard = (id: string): boolean => STANDARD_FONT.test(loadedFontName(page, id));
  if (!items.some(({ str, fontName }) => UNUSUAL_LETTER.test(str) && isStandard(fontName)))
    return false;
  return (await visibleText(page)).some(
    ({ fontId, glyphs }) => isStandard(fontId) && glyphs.some(glyph => isBlank(glyph, fontId)),
  );
}

import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { extentsOf } from './device-fonts';
import type { PageText } from './page-text';

interface Font {
  name?: string;
  missingFile?: boolean;
}

interface Glyph {
  unicode: string;
  fontChar: string;
  isInFont: boolean;
}

/** What our packs stand in for. An embedded subset's name has a prefix. */
const STANDARD_FONT = /^(Arial|Helvetica|Times|Courier)/;
/** The packs have all of Latin-1, so most pages need no closer look. */
const UNUSUAL_LETTER = /(?![\0-\xff])[\p{L}\p{N}\p{Sc}]/u;
/** The text mode of a scan's recognised text, with or without clipping. */
const INVISIBLE_MODES = [3, 7];

function isStandard(page: PDFPageProxy, id: string): boolean {
  const font = page.commonObjs.has(id) ? (page.commonObjs.get(id) as Font) : undefined;
  return STANDARD_FONT.test(font?.name ?? '') && !font?.missingFile;
}

function isBlank({ unicode, fontChar, isInFont }: Glyph, font: string): boolean {
  return UNUSUAL_LETTER.test(unicode) && (!isInFont || extentsOf(fontChar, font)[0] === 0);
}

/** Where a standard font lacks a letter, pdf.js leaves a gap and logs nothing. */
export async function hasBlankLetters(page: PDFPageProxy, { items }: PageText): Promise<boolean> {
  if (!items.some(({ str, fontName }) => UNUSUAL_LETTER.test(str) && isStandard(page, fontName)))
    return false;

  const { fnArray, argsArray } = await page.getOperatorList();
  const saved = [];
  let state = { font: '', mode: 0 };
  for (const [at, operation] of fnArray.entries()) {
    const [operand] = (argsArray[at] ?? []) as unknown[];
    if (operation === OPS.save || operation === OPS.paintFormXObjectBegin) saved.push({ ...state });
    if (operation === OPS.restore || operation === OPS.paintFormXObjectEnd)
      state = saved.pop() ?? state;
    if (operation === OPS.setFont) state.font = operand as string;
    if (operation === OPS.setTextRenderingMode) state.mode = operand as number;
    if (operation !== OPS.showText || INVISIBLE_MODES.includes(state.mode)) continue;
    // The numbers among them are spacing.
    const glyphs = (operand as (Glyph | number)[]).filter(each => typeof each === 'object');
    if (isStandard(page, state.font) && glyphs.some(glyph => isBlank(glyph, state.font)))
      return true;
  }
  return false;
}

import { OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

interface Font {
  name?: string;
  missingFile?: boolean;
}

export interface Glyph {
  unicode: string;
  fontChar: string;
  isInFont: boolean;
}

export interface GlyphRun {
  fontId: string;
  glyphs: Glyph[];
}

/** The text mode of a scan's recognised text, with or without clipping. */
const INVISIBLE_MODES = [3, 7];

/** Empty for a font that the device stands in for. The page must have been drawn. */
export function loadedFontName(page: PDFPageProxy, id: string): string {
  const font = page.commonObjs.has(id) ? (page.commonObjs.get(id) as Font) : undefined;
  return font?.missingFile ? '' : (font?.name ?? '');
}

/** The glyphs that a page paints. This parses the page again, pictures and all. */
export async function visibleText(page: PDFPageProxy): Promise<GlyphRun[]> {
  const { fnArray, argsArray } = await page.getOperatorList();
  const runs = [];
  const saved = [];
  let state = { fontId: '', mode: 0 };
  for (const [at, operation] of fnArray.entries()) {
    const [operand] = (argsArray[at] ?? []) as unknown[];
    if (operation === OPS.save || operation === OPS.paintFormXObjectBegin) saved.push({ ...state });
    if (operation === OPS.restore || operation === OPS.paintFormXObjectEnd)
      state = saved.pop() ?? state;
    if (operation === OPS.setFont) state.fontId = operand as string;
    if (operation === OPS.setTextRenderingMode) state.mode = operand as number;
    if (operation !== OPS.showText || INVISIBLE_MODES.includes(state.mode)) continue;
    // The numbers among them are spacing.
    const glyphs = (operand as (Glyph | number)[]).filter(each => typeof each === 'object');
    if (glyphs.length > 0) runs.push({ fontId: state.fontId, glyphs });
  }
  return runs;
}

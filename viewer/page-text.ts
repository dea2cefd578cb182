import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { annotationsOn, valuesOf, type Annotation } from './annotations';

type TextContent = Awaited<ReturnType<PDFPageProxy['getTextContent']>>;
export type TextRun = Extract<TextContent['items'][number], { str: string }>;
export type PageText = Omit<TextContent, 'items'> & { items: TextRun[] };

const FIELD_FONT = 'field';
const FIELD_STYLE = { fontFamily: 'sans-serif', ascent: 0.8, descent: -0.2, vertical: false };
const USUAL_FIELD_FONT_SIZE = 10;

function runsOf(annotation: Annotation): TextRun[] {
  const { rect, textContent, textPosition, multiLine, defaultAppearanceData } = annotation;
  const lines = textContent ?? valuesOf(annotation).flatMap(value => value.split(/\r\n?|\n/));
  const [left, bottom, , top] = rect;
  const height = top - bottom;
  const size = Math.min(
    defaultAppearanceData?.fontSize || USUAL_FIELD_FONT_SIZE,
    height / lines.length,
  );
  const [x, y] = textPosition ?? [2, multiLine ? height - size : size / 3];
  return lines.map((str, line) => ({
    str,
    dir: 'ltr',
    transform: [size, 0, 0, size, left + x, bottom + y - line * size],
    width: 0,
    height: size,
    fontName: FIELD_FONT,
    hasEOL: true,
  }));
}

/** A page's text and, after it, what its form fields and typed notes say. */
export async function readText(page: PDFPageProxy): Promise<PageText> {
  const { items, styles, lang } = (await page.getTextContent()) as PageText;
  const last = items.at(-1);
  if (last) last.hasEOL = true;
  const inFields = (await annotationsOn(page)).flatMap(runsOf);
  return { items: [...items, ...inFields], styles: { ...styles, [FIELD_FONT]: FIELD_STYLE }, lang };
}

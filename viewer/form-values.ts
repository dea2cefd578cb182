import {
  AnnotationMode,
  OPS,
  type PDFDocumentProxy,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { valuesOf, type Annotation } from './annotations';
import { chosenButtons } from './chosen-buttons';
import { sizeOf, wrapLines, type FieldDrawing } from './field-drawings';

// How pdf.js lays out a multi-line field. It clips the lines that do not fit.
const PDFJS_LINE_HEIGHT = 1.35;
const PDFJS_PADDING = 1;

function wouldBeClipped(field: Annotation, text: string): boolean {
  const fontSize = field.defaultAppearanceData?.fontSize;
  if (!field.multiLine || !fontSize || field.textContent) return false;
  const room = (sizeOf(field).height - 2 * PDFJS_PADDING) / (fontSize * PDFJS_LINE_HEIGHT);
  return room < 1 || wrapLines(text, field, fontSize).length > Math.round(room);
}

/** The text that each annotation's appearance shows, by its id. */
async function shownTexts(page: PDFPageProxy): Promise<Map<string, string>> {
  const list = await page.getOperatorList({ annotationMode: AnnotationMode.ENABLE });
  const texts = new Map<string, string>();
  let id: string | undefined;
  list.fnArray.forEach((op, at) => {
    const operand = (list.argsArray[at] as unknown[] | null)?.[0];
    if (op === OPS.beginAnnotation) id = operand as string;
    if (op === OPS.endAnnotation) id = undefined;
    if (op !== OPS.showText || id === undefined) return;
    const letters = (operand as { unicode?: string }[]).map(glyph => glyph.unicode).join('');
    texts.set(id, (texts.get(id) ?? '') + letters);
  });
  return texts;
}

function lettersOf(words = ''): string {
  return words.normalize().replace(/\s/g, '');
}

/**
 * Some programs fill a field and store no picture of it. Other readers draw its value and pdf.js
 * would not, so a signer would miss it. Most can be entered as if just typed; the rest are returned.
 */
export async function revealFormValues(
  pdf: PDFDocumentProxy,
  page: PDFPageProxy,
  annotations: Annotation[],
): Promise<FieldDrawing[]> {
  const buttons = await chosenButtons(pdf, annotations);
  const drawings: FieldDrawing[] = buttons.map(field => ({ field }));
  let shown: Map<string, string> | undefined;

  /** An appearance that shows anything but the field's value is what gets signed, and must stay. */
  async function mayRedraw({ id, hasAppearance }: Annotation, text: string): Promise<boolean> {
    if (!hasAppearance) return true;
    shown ??= await shownTexts(page);
    return lettersOf(shown.get(id)) === lettersOf(text);
  }

  for (const field of annotations) {
    const values = valuesOf(field);
    const [text] = values;
    if (text && wouldBeClipped(field, text) && (await mayRedraw(field, text))) {
      // With a blank value, pdf.js still draws the field's ground and border.
      pdf.annotationStorage.setValue(field.id, { value: ' ' });
      drawings.push({ field, text });
    } else if (text && !field.hasAppearance) {
      pdf.annotationStorage.setValue(field.id, { value: values.length > 1 ? values : text });
    }
  }
  return drawings;
}

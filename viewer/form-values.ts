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

/** An appearance that shows anything but the field's value is what gets signed, and must stay. */
async function mayRedraw(page: PDFPageProxy, field: Annotation, text: string): Promise<boolean> {
  if (!field.hasAppearance) return true;
  const list = await page.getOperatorList({ annotationMode: AnnotationMode.ENABLE });
  const steps = list.fnArray.map((op, at) => ({
    op,
    operand: (list.argsArray[at] as unknown[] | null)?.[0],
  }));
  const own = steps.slice(
    steps.findIndex(({ op, operand }) => op === OPS.beginAnnotation && operand === field.id),
  );
  const shown = own
    .slice(
      0,
      own.findIndex(({ op }) => op === OPS.endAnnotation),
    )
    .flatMap(({ op, operand }) => (op === OPS.showText ? (operand as { unicode?: string }[]) : []))
    .map(glyph => glyph.unicode)
    .join('');
  const lettersOf = (words: string): string => words.normalize().replace(/\s/g, '');
  return lettersOf(shown) === lettersOf(text);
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
  for (const field of annotations) {
    const values = valuesOf(field);
    const [text] = values;
    if (text && wouldBeClipped(field, text) && (await mayRedraw(page, field, text))) {
      // With a blank value, pdf.js still draws the field's ground and border.
      pdf.annotationStorage.setValue(field.id, { value: ' ' });
      drawings.push({ field, text });
    } else if (text && !field.hasAppearance) {
      pdf.annotationStorage.setValue(field.id, { value: values.length > 1 ? values : text });
    }
  }
  return drawings;
}

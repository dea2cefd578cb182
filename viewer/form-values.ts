import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

interface Annotation {
  id: string;
  hasAppearance: boolean;
  fieldType?: string;
  fieldValue?: string | string[] | null;
}

/**
 * Some programs fill a field and store no picture of it. Other readers draw its value and pdf.js
 * would not, so a signer would miss it, unless it is entered here as if just typed.
 */
export async function revealFormValues(pdf: PDFDocumentProxy, page: PDFPageProxy): Promise<void> {
  const annotations = (await page.getAnnotations()) as Annotation[];
  for (const { id, hasAppearance, fieldType, fieldValue } of annotations) {
    if (hasAppearance || (fieldType !== 'Tx' && fieldType !== 'Ch')) continue;
    const values = [fieldValue ?? []].flat();
    if (values[0]) pdf.annotationStorage.setValue(id, { value: values[1] ? values : values[0] });
  }
}

import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

const HIDDEN_FLAG = 2;

type Rectangle = [left: number, bottom: number, right: number, top: number];

/** The entries of `getAnnotations` that the viewer reads. pdf.js gives them no type. */
export interface Annotation {
  id: string;
  subtype: string;
  annotationFlags: number;
  rect: Rectangle;
  /** Also true of a filled field with none, in a form that asks readers to draw its fields. */
  hasAppearance: boolean;
  /** The lines of a stored appearance, and where the first begins within `rect`. */
  textContent?: string[];
  textPosition?: [number, number];

  fieldName?: string;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  defaultAppearanceData?: { fontSize: number };
  rotation?: number;
  multiLine?: boolean;
  password?: boolean;
  checkBox?: boolean;
  radioButton?: boolean;
  /** The name of a box's or a radio button's stored "on" appearance. */
  exportValue?: string;
  buttonValue?: string | null;

  url?: string;
  unsafeUrl?: string;
  dest?: string | unknown[];
  action?: string;
  overlaidText?: string;
}

/** Without the hidden ones, which pdf.js lists and does not draw. */
export async function annotationsOn(page: PDFPageProxy): Promise<Annotation[]> {
  const all = (await page.getAnnotations()) as Annotation[];
  return all.filter(({ annotationFlags }) => !(annotationFlags & HIDDEN_FLAG));
}

/** What was typed or chosen in a field. A password is never shown. */
export function valuesOf({ fieldType, fieldValue, password }: Annotation): string[] {
  const holdsText = (fieldType === 'Tx' || fieldType === 'Ch') && !password;
  return holdsText ? [fieldValue ?? []].flat().filter(Boolean) : [];
}

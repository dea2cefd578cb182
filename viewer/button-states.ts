// A script of its own, run only for the few forms that need it: pdf.js does not pass on /AS.
import { PDF, PdfDict, PdfRef } from '@libpdf/core';

/** Whether a button, by pdf.js's id, has its group's value as its state. */
export type IsChosen = (id: string) => boolean;

export async function readButtons(file: Uint8Array): Promise<IsChosen> {
  const pdf = await PDF.load(file);
  const resolve = pdf.getObject.bind(pdf);

  return id => {
    const [number = 0, generation] = id.split('R').map(Number);
    const button = resolve(PdfRef.of(number, generation));
    if (!(button instanceof PdfDict)) return false;
    const group = button.has('V') ? button : button.getDict('Parent', resolve);
    const state = button.getName('AS', resolve)?.value;
    const value = group?.getName('V', resolve)?.value ?? group?.getString('V', resolve)?.asString();
    return state !== undefined && state === value;
  };
}

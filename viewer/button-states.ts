// A script of its own, run only for the few forms that need it: pdf.js does not pass on /AS.
import { PDF, PdfDict, PdfRef } from '@libpdf/core';

/** Of a group's buttons, by pdf.js's ids, those whose state is the group's value. */
export async function chosenAmong(file: Uint8Array, ids: string[]): Promise<string[]> {
  const pdf = await PDF.load(file);
  const resolve = pdf.getObject.bind(pdf);

  return ids.filter(id => {
    const [number = 0, generation] = id.split('R').map(Number);
    const button = resolve(PdfRef.of(number, generation));
    if (!(button instanceof PdfDict)) return false;
    const group = button.has('V') ? button : button.getDict('Parent', resolve);
    const state = button.getName('AS', resolve)?.value;
    const value = group?.getName('V', resolve)?.value ?? group?.getString('V', resolve)?.asString();
    return state !== undefined && state === value;
  });
}

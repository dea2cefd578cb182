import type { Dict, Ref } from './objects';
import type { PdfFile } from './pdf-file';

const READ_ONLY = 1;

/**
 * Saving afresh breaks signatures, so each signed field loses its value and is made read-only. It
 * stays a field, with its picture: as any other annotation, viewers would draw it in another order.
 * Returns the fields that it changed.
 */
export function reduceSignaturesToAppearance(file: PdfFile, pages: readonly Ref[]): Dict[] {
  const form = file.dictAt(file.catalog.get('AcroForm'));
  const widgets = pages.flatMap(page => file.itemsAt(file.dictAt(page)?.get('Annots')));
  const listed = [...file.itemsAt(form?.get('Fields')), ...widgets];
  const fields = new Set(listed.map(item => file.dictAt(item)));

  const signed: Dict[] = [];
  for (const field of fields) {
    if (!field) continue;
    const parent = file.dictAt(field.get('Parent'));
    fields.add(parent);
    for (const kid of file.itemsAt(field.get('Kids'))) fields.add(file.dictAt(kid));

    const type = file.resolve(field.get('FT') ?? parent?.get('FT'));
    if (type !== 'Sig' || !file.dictAt(field.get('V'))?.has('ByteRange')) continue;
    field.delete('V');
    field.set('Ff', Number(file.resolve(field.get('Ff') ?? parent?.get('Ff'))) | READ_ONLY);
    signed.push(field);
  }
  return signed;
}

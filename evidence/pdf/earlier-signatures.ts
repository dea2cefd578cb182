import { inherited } from './fields';
import type { Dict } from './objects';
import type { PdfFile } from './pdf-file';

const READ_ONLY = 1;

/**
 * Saving afresh breaks signatures, so each signed field loses its value and is made read-only. It
 * stays a field, with its picture: as any other annotation, viewers would draw it in another order.
 * Returns the fields that it changed.
 */
export function reduceSignaturesToAppearance(file: PdfFile, fields: readonly Dict[]): Dict[] {
  const signed = fields.filter(
    field =>
      file.dictAt(field.get('V'))?.has('ByteRange') && inherited(file, field, 'FT') === 'Sig',
  );
  for (const field of signed) {
    field.delete('V');
    field.set('Ff', Number(inherited(file, field, 'Ff')) | READ_ONLY);
  }
  return signed;
}

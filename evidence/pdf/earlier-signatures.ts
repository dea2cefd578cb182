import { inherited } from './fields';
import type { Dict } from './objects';
import type { PdfFile } from './pdf-file';

const READ_ONLY = 1;

export function signedFields(file: PdfFile, fields: readonly Dict[]): Dict[] {
  return fields.filter(
    field =>
      file.dictAt(field.get('V'))?.has('ByteRange') && inherited(file, field, 'FT') === 'Sig',
  );
}

/** One that shows in several places counts once. A document time stamp is nobody's signature. */
export function countSignatures(file: PdfFile, signed: readonly Dict[]): number {
  const values = new Set(signed.map(field => file.dictAt(field.get('V'))));
  return [...values].filter(value => value?.get('SubFilter') !== 'ETSI.RFC3161').length;
}

/**
 * Saving afresh breaks signatures, so each signed field loses its value and is made read-only. It
 * stays a field, with its picture: as any other annotation, viewers would draw it in another order.
 */
export function reduceSignaturesToAppearance(file: PdfFile, signed: readonly Dict[]): void {
  for (const field of signed) {
    field.delete('V');
    field.set('Ff', Number(inherited(file, field, 'Ff')) | READ_ONLY);
  }
}

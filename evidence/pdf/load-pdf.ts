import { LacreError } from '@core/errors';
import { PDF } from '@libpdf/core';
import { asBuffer } from './bytes';

/** Parses a file that may be changed. Only a lenient load mends or skips what is broken. */
export async function loadPdf(bytes: Uint8Array, { lenient = false } = {}): Promise<PDF> {
  const pdf = await PDF.load(bytes, { lenient }).catch((cause: unknown) => {
    if (cause instanceof RangeError) throw new LacreError('pdf_too_complex', { cause });
    throw cause;
  });
  if (!pdf.isAuthenticated) throw new LacreError('pdf_locked_against_opening');
  if (!pdf.getPermissions().modify) throw new LacreError('pdf_locked_against_changes');
  if (pdf.recoveredViaBruteForce && !isScanReliable(pdf, asBuffer(bytes)))
    throw new Error('Scanning for objects would not give the document that viewers show');
  return pdf;
}

export function namesEncryption(file: Buffer): boolean {
  return file.includes('/Encrypt');
}

// A scan drops the encryption key, takes the first catalog, and prefers what is in an object
// stream to its later revision: a form would come out with the values that it used to have.
function isScanReliable(pdf: PDF, file: Buffer): boolean {
  const text = file.toString('latin1');
  const endsTwice = text.includes('/Linearized') || text.includes('/XRefStm');
  const revisions = text.split('%%EOF').length - (endsTwice ? 2 : 1);
  const catalogs = new Set(Array.from(text.matchAll(/\/Root\s+(\d+)/g), ([, id]) => Number(id)));
  catalogs.delete(pdf.context.info.trailer.getRef('Root')?.objectNumber ?? 0);
  const mayBeStale = catalogs.size > 0 || (revisions > 1 && text.includes('/ObjStm'));
  return !mayBeStale && !namesEncryption(file);
}

/** Null where the attempt fails on the file's structure; a refusal stands. */
export async function attempt<Result>(work: () => Promise<Result>): Promise<Result | null> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof LacreError) throw error;
    return null;
  }
}

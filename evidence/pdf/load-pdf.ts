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
  // Recovery drops the trailer, and with it the key: every page would come out as noise.
  if (pdf.recoveredViaBruteForce && namesEncryption(bytes))
    throw new Error('An encrypted file cannot be recovered');
  return pdf;
}

export function namesEncryption(bytes: Uint8Array): boolean {
  return asBuffer(bytes).includes('/Encrypt');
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

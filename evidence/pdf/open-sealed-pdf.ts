import { createHash } from 'node:crypto';
import { ORIGINAL_PDF, type EvidenceFiles } from '../package/layout';
import { asBuffer } from './bytes';
import { FILE_INDEX_KEY, readSealEntries, type FilePlace } from './seal-syntax';

export interface SealedPdf {
  state: 'sealed';
  /** The seal's CMS, without the zeros that pad it. */
  cms: Uint8Array;
  /** SHA-256 of the byte range that the seal signs. */
  digest: Uint8Array;
  /** Whatever was added after sealing. */
  appended: Uint8Array;
  original: Uint8Array;
  /** The original is attached, and the pages shown are not its own bytes. */
  isReadingCopy: boolean;
  attachments: EvidenceFiles;
}

/**
 * `cut`: it ends before the bytes that its seal covers do.
 * `damaged`: it bears a seal that no longer fits the file, as after being saved again.
 */
export type OpenedPdf = SealedPdf | { state: 'unsigned' | 'cut' | 'damaged' };

const MAX_ENTRIES_BYTES = 1024 * 1024;

/** Finds the last Lacre seal and the files that it lists. It checks no signature. */
export function openSealedPdf(file: Uint8Array): OpenedPdf {
  const pdf = asBuffer(file);
  const start = pdf.lastIndexOf(FILE_INDEX_KEY);
  if (start < 0) return { state: 'unsigned' };
  return readSeal(pdf, start) ?? { state: 'damaged' };
}

function readSeal(pdf: Buffer, start: number): OpenedPdf | null {
  const valueStart = pdf.indexOf('<', start);
  if (valueStart < 0 || valueStart - start > MAX_ENTRIES_BYTES) return null;
  const valueEnd = pdf.indexOf('>', valueStart) + 1;
  const entries = readSealEntries(pdf.toString('latin1', start, valueStart));
  if (!entries) return null;

  const [, gapStart, gapEnd, tailLength = 0] = entries.byteRange;
  const end = valueEnd + tailLength;
  if (gapStart !== valueStart || gapEnd !== valueEnd) return null;
  if (end > pdf.length) return { state: 'cut' };

  const cms = withoutPadding(pdf.toString('latin1', valueStart + 1, valueEnd - 1));
  const attachments = filesAt(entries.places, pdf.subarray(0, start));
  const original = attachments?.get(ORIGINAL_PDF);
  if (!cms || !attachments || !original) return null;
  attachments.delete(ORIGINAL_PDF);

  const digest = createHash('sha256')
    .update(pdf.subarray(0, valueStart))
    .update(pdf.subarray(valueEnd, end))
    .digest();
  const appended = pdf.subarray(end);
  const isReadingCopy = original.byteOffset !== pdf.byteOffset;
  return { state: 'sealed', cms, digest, appended, original, isReadingCopy, attachments };
}

// The signature's value is the one part that the seal does not sign, so nothing may hide in it.
function withoutPadding(hex: string): Buffer | null {
  if (!/^3082[0-9a-f]{4}/.test(hex) || /[^0-9a-f]/.test(hex)) return null;
  const digits = 2 * (4 + Number.parseInt(hex.slice(4, 8), 16));
  if (digits > hex.length || /[^0]/.test(hex.slice(digits))) return null;
  return Buffer.from(hex.slice(0, digits), 'hex');
}

// Places run in order and never overlap, so reading them all costs no more than the file's size.
function filesAt(places: FilePlace[], signed: Buffer): Map<string, Uint8Array> | null {
  const files = new Map<string, Uint8Array>();
  let taken = 0;
  for (const { path, offset, length } of places) {
    if (files.has(path) || offset < taken || offset + length > signed.length) return null;
    taken = offset + length;
    files.set(path, signed.subarray(offset, taken));
  }
  return files;
}

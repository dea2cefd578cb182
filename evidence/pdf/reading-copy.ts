import { LacreError } from '@core/errors';
import type { PDF, PdfDict, PdfObject, PdfRef } from '@libpdf/core';
import { asBuffer } from './bytes';
import { reduceSignaturesToAppearance } from './earlier-signatures';
import { keepExact } from './exact-values';
import { attempt, loadPdf, namesEncryption } from './load-pdf';
import { mendPageTree } from './page-tree';
import { followReferences } from './references';
import { withExactPointers, withoutPointers } from './table-pointers';

interface Reading {
  bytes: Buffer;
  lenient: boolean;
}

/** The whole document saved afresh, for an original that nothing can be appended to. */
export async function makeReadingCopy(original: Uint8Array): Promise<Uint8Array> {
  const file = asBuffer(original);
  for (const reading of readingsOf(file)) {
    const copy = await attempt(() => saveAfresh(reading));
    if (copy) return copy;
  }
  // Without its password, a file whose catalog is itself encrypted looks merely broken.
  const locked = namesEncryption(file) && file.includes('%%EOF', -1024);
  throw new LacreError(locked ? 'pdf_locked_against_opening' : 'pdf_damaged');
}

/** Ways to read a file, from the one that takes it most at its word. */
function* readingsOf(file: Buffer): Generator<Reading> {
  // Offsets count from the header, though some producers count from the first byte.
  const header = file.indexOf('%PDF-');
  const origins = header > 0 ? [file.subarray(header), file] : [file];
  for (const bytes of origins) yield { bytes, lenient: false };
  for (const bytes of origins.map(withExactPointers)) {
    yield { bytes, lenient: false };
    yield { bytes, lenient: true };
  }
  yield { bytes: withoutPointers(file), lenient: true };
}

async function saveAfresh({ bytes, lenient }: Reading): Promise<Uint8Array> {
  const pdf = await loadPdf(bytes, { lenient });
  const pages = mendPageTree(pdf);
  const seen = new Set<number>();
  const lost = readAllFrom(pdf, pages, seen);
  if (lenient && lost > 0) throw new Error('Part of a page is missing');
  readAllFrom(pdf, [pdf.getCatalog()], seen);

  reduceSignaturesToAppearance(pdf, pages);
  pdf.removeProtection();
  return pdf.save({ compressStreams: false });
}

/** Readies all that the roots lead to for saving, and counts the references that lead nowhere. */
function readAllFrom(pdf: PDF, roots: readonly PdfDict[], seen: Set<number>): number {
  let lost = 0;
  function read(ref: PdfRef): PdfObject | null {
    const target = pdf.getObject(ref);
    if (target) pdf.context.registry.addLoaded(ref, keepExact(target));
    else lost++;
    return target;
  }
  followReferences(roots.map(keepExact), read, seen);
  return lost;
}

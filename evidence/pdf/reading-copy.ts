import { LacreError } from '@core/errors';
import { PdfArray, PdfDict, type PDF, type PdfObject } from '@libpdf/core';
import { asBuffer } from './bytes';
import { reduceSignaturesToAppearance } from './earlier-signatures';
import { keepExact } from './exact-values';
import { attempt, loadPdf, namesEncryption } from './load-pdf';
import { resolverOf } from './objects';
import { mendPageTree } from './page-tree';

interface Reading {
  pdf: PDF;
  pages: PdfDict[];
  /** References that lead nowhere. */
  lost: number;
}

/** The whole document saved afresh, for an original that nothing can be appended to. */
export async function makeReadingCopy(original: Uint8Array): Promise<Uint8Array> {
  const { pdf, pages } = await bestReading(asBuffer(original));
  reduceSignaturesToAppearance(pdf, pages);
  pdf.removeProtection();
  return pdf.save({ compressStreams: false });
}

async function bestReading(file: Buffer): Promise<Reading> {
  // Offsets count from the header, though some producers count from the first byte.
  const header = file.indexOf('%PDF-');
  const origins = header > 0 ? [file.subarray(header), file] : [file];
  for (const bytes of origins) {
    const sound = await attempt(() => read(bytes, false));
    if (sound) return sound;
  }

  let best: Reading | null = null;
  for (const bytes of [...origins, withoutCrossReferences(file)]) {
    const mended = await attempt(() => read(bytes, true));
    if (mended && mended.lost < (best?.lost ?? Infinity) && hasAllContents(mended)) best = mended;
    if (best?.lost === 0) break;
  }
  if (best) return best;
  // Without its password, a file whose catalog is itself encrypted looks merely broken.
  const locked = namesEncryption(file) && file.includes('%%EOF', -1024);
  throw new LacreError(locked ? 'pdf_locked_against_opening' : 'pdf_damaged');
}

// With no pointer to a table near the end, the parser finds each object by scanning.
function withoutCrossReferences(file: Buffer): Buffer {
  return Buffer.concat([file, Buffer.from(`\n${'%'.repeat(1024)}`)]);
}

async function read(bytes: Uint8Array, lenient: boolean): Promise<Reading> {
  const pdf = await loadPdf(bytes, { lenient });
  const pages = mendPageTree(pdf);
  return { pdf, pages, lost: readEveryObject(pdf) };
}

function readEveryObject(pdf: PDF): number {
  const seen = new Set<number>();
  const pending: PdfObject[] = [keepExact(pdf.getCatalog())];
  let lost = 0;
  for (let object = pending.pop(); object; object = pending.pop()) {
    if (object instanceof PdfDict) for (const [, value] of object) pending.push(value);
    if (object instanceof PdfArray) for (const item of object) pending.push(item);
    if (object.type !== 'ref' || seen.has(object.objectNumber)) continue;

    seen.add(object.objectNumber);
    const target = pdf.getObject(object);
    if (!target) lost++;
    else {
      pdf.context.registry.addLoaded(object, keepExact(target));
      pending.push(target);
    }
  }
  return lost;
}

function hasAllContents({ pdf, pages }: Reading): boolean {
  const resolve = resolverOf(pdf);
  return pages.every(page => {
    const parts = page.getArray('Contents', resolve)?.toArray() ?? [page.get('Contents')];
    return parts.every(part => part?.type !== 'ref' || resolve(part)?.type === 'stream');
  });
}

import { LacreError } from '@core/errors';
import { MAX_PDF_BYTES } from '@core/limits';
import { startsLikePdf } from '@core/pdf-header';
import type { Base } from '../package/manifest';
import { appendEvidence, openBase } from './append-evidence';
import { asBuffer } from './bytes';
import { refuseInflationBombs } from './inflation';
import { attempt, loadPdf } from './load-pdf';
import { dict, resolverOf } from './objects';
import { mendPageTree } from './page-tree';
import { refersToFutureObject } from './references';

export interface PdfFacts {
  pageCount: number;
  base: Base;
}

/** Chooses the base by trying it, so that a file which could not be sealed is refused at upload. */
export async function inspectPdf(bytes: Uint8Array): Promise<PdfFacts> {
  if (bytes.length > MAX_PDF_BYTES) throw new LacreError('pdf_too_large');
  const file = asBuffer(bytes);
  if (!startsLikePdf(file)) throw new LacreError('not_pdf');
  refuseInflationBombs(file);

  const isSigned = file.includes('/ByteRange');
  const bases: Base[] =
    file.indexOf('%PDF-') === 0 && !isSigned ? ['original', 'rewritten'] : ['rewritten'];
  for (const base of bases) {
    const pageCount = await attempt(() => tryBase(file, base));
    if (pageCount) return { pageCount, base };
  }
  throw new LacreError('pdf_damaged');
}

async function tryBase(original: Buffer, kind: Base): Promise<number | null> {
  const base = await openBase(original, kind);
  if (base.pdf.getCatalog().getBool('NeedsRendering', resolverOf(base.pdf))?.value)
    throw new LacreError('pdf_dynamic_form');
  const pageCount = mendPageTree(base.pdf).length;
  if (base.pdf.hasChanges() || refersToFutureObject(base.pdf)) return null;

  const { bytes } = await appendEvidence(base, {
    label: 'trial',
    date: new Date(0),
    capacity: 0,
    attachments: new Map(),
    pages: [dict({ Type: 'Page' })],
  });
  const keepsBase = bytes.subarray(0, base.bytes.length).equals(base.bytes);
  const keepsPages = mendPageTree(await loadPdf(bytes)).length === pageCount + 1;
  return keepsBase && keepsPages ? pageCount : null;
}

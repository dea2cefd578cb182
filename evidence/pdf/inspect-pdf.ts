import { LacreError } from '@core/errors';
import { MAX_PDF_BYTES } from '@core/limits';
import { startsLikePdf } from '@core/pdf-header';
import type { Base } from '../package/manifest';
import { appendEvidence, baseFor } from './append-evidence';
import { asBuffer } from './bytes';
import { checkPagesKept } from './check-pages-kept';
import { isFrameKnown } from './frame-entries';
import { dict } from './objects';
import { PdfFile } from './pdf-file';
import { ambiguous } from './refusals';
import { survey, type Survey } from './survey';

export interface PdfFacts {
  pageCount: number;
  base: Base;
  earlierSignatureCount: number;
}

/** On such a page, a mark might not land where the sender put it. */
function checkFrames({ file, pages, oddlyFramed }: Survey): void {
  if (pages.some(page => oddlyFramed.has(page.number) && !isFrameKnown(file, page)))
    throw ambiguous('A page’s boxes or rotation are malformed');
}

/** Chooses the base and tries it, so that a file which could not be sealed is refused at upload. */
export async function inspectPdf(bytes: Uint8Array, { isStored = false } = {}): Promise<PdfFacts> {
  if (bytes.length > MAX_PDF_BYTES) throw new LacreError('pdf_too_large');
  const original = asBuffer(bytes);
  if (!startsLikePdf(original)) throw new LacreError('not_pdf');

  const surveyed = await survey(original);
  if (!isStored) checkFrames(surveyed);
  const isSigned = original.includes('/ByteRange');
  const base = baseFor(original, surveyed, isSigned ? 'rewritten' : 'original');
  const trial = appendEvidence(base, {
    label: 'trial',
    date: new Date(0),
    capacity: 0,
    attachments: new Map(),
    pages: [dict({ Type: 'Page' })],
  });
  checkPagesKept(surveyed, PdfFile.open(Buffer.concat(trial.parts)));
  const { pages, earlierSignatureCount } = surveyed;
  return { pageCount: pages.length, base: base.kind, earlierSignatureCount };
}

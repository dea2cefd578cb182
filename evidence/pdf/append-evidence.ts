import { PdfRef, type PDF, type PdfDict } from '@libpdf/core';
import { ORIGINAL_PDF, type EvidenceFiles } from '../package/layout';
import type { Base } from '../package/manifest';
import { attachFiles } from './attachments';
import { asBuffer } from './bytes';
import { keepExact } from './exact-values';
import { loadPdf } from './load-pdf';
import { appendPages } from './page-tree';
import { makeReadingCopy } from './reading-copy';
import { addSealField, SealDictionary } from './seal-field';

/** A parsed base. It takes one update. */
export interface OpenBase {
  kind: Base;
  original: Uint8Array;
  bytes: Uint8Array;
  pdf: PDF;
}

export interface EvidenceUpdate {
  /** Names the seal's field and the attachments apart from any that the document has. */
  label: string;
  date: Date;
  /** Bytes to leave for the seal's CMS. */
  capacity: number;
  attachments: EvidenceFiles;
  /** Pages that inherit nothing, whose resources are already in the base's PDF. */
  pages: readonly PdfDict[];
}

/** A whole signed PDF, but for the seal's value. */
export interface UnsealedPdf {
  bytes: Buffer;
  seal: SealDictionary;
}

export async function openBase(original: Uint8Array, kind: Base): Promise<OpenBase> {
  const bytes = kind === 'original' ? original : await makeReadingCopy(original);
  const pdf = await loadPdf(bytes);
  const blocker = pdf.isEncrypted ? 'encrypted' : pdf.canSaveIncrementally();
  if (blocker) throw new Error(`Nothing can be appended to this file: ${blocker}`);

  // Asking for the last number that the trailer reserves makes new objects start after it.
  const reserved = pdf.context.info.trailer.getNumber('Size')?.value ?? 1;
  pdf.getObject(PdfRef.of(reserved - 1));
  return { kind, original, bytes, pdf };
}

/** The base followed by one incremental update: pages, attachments and the seal's field. */
export async function appendEvidence(
  { kind, original, pdf }: OpenBase,
  { label, date, capacity, attachments, pages }: EvidenceUpdate,
): Promise<UnsealedPdf> {
  const [firstPage] = pages;
  if (!firstPage) throw new Error('The seal needs a page');
  appendPages(pdf, pages);
  const places =
    kind === 'original'
      ? [
          { path: ORIGINAL_PDF, offset: 0, length: original.length },
          ...attachFiles(pdf, attachments, label, date),
        ]
      : attachFiles(pdf, new Map([[ORIGINAL_PDF, original], ...attachments]), label, date);
  const seal = new SealDictionary(places, date, capacity);
  addSealField(pdf, firstPage, label, seal);
  // A portfolio opens on its list of files, and would hide the pages.
  pdf.getCatalog().delete('Collection');
  keepExact(pdf.getCatalog());

  const bytes = asBuffer(await pdf.save({ incremental: true, compressStreams: false }));
  seal.fillByteRange(bytes);
  return { bytes, seal };
}

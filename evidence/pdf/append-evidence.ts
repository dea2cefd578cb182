import { LacreError } from '@core/errors';
import { ORIGINAL_PDF, type EvidenceFiles } from '../package/layout';
import type { Base } from '../package/manifest';
import { sha256 } from '../pki/digest';
import { staysArchival } from './archival';
import { attachFiles } from './attachments';
import { asBuffer } from './bytes';
import { checkPagesKept } from './check-pages-kept';
import { restateConformance } from './conformance';
import { dict, Ref, type Dict } from './objects';
import { appendPages } from './page-tree';
import { Parser } from './parser';
import { PdfFile } from './pdf-file';
import { makeReadingCopy } from './reading-copy';
import { addSealField, SealDictionary } from './seal-field';
import type { FilePlace } from './seal-syntax';
import { hexString } from './strings';
import { survey, type Survey } from './survey';
import { PdfUpdate } from './update';
import { PdfWriter } from './writer';

/** A parsed base. It takes one update. */
export interface OpenBase extends Pick<Survey, 'oddlyFramed'> {
  kind: Base;
  original: Uint8Array;
  pdf: PdfUpdate;
}

export interface EvidenceUpdate {
  /** Names the seal's field and the attachments apart from any that the document has. */
  label: string;
  date: Date;
  /** Bytes to leave for the seal's CMS. */
  capacity: number;
  attachments: EvidenceFiles;
  /** Pages that inherit nothing, whose resources are already in the base's PDF. */
  pages: readonly Dict[];
}

/** A file's bytes, in order. Joining them would copy a large original for nothing. */
export type PdfParts = readonly [base: Buffer, update: Buffer];

/** A whole signed PDF, but for the seal's value. */
export interface UnsealedPdf {
  parts: PdfParts;
  seal: SealDictionary;
}

/**
 * The base for a stored document, which may have been accepted under other rules. It is of the kind
 * chosen at upload where that keeps the pages as they are, or else a reading copy. Where neither is
 * sure to, it has no pages, and the original is only attached.
 */
export async function openBase(original: Uint8Array, kind: Base): Promise<OpenBase> {
  try {
    return baseFor(original, await survey(asBuffer(original)), kind);
  } catch (error) {
    if (!(error instanceof LacreError)) throw error;
    const pdf = new PdfUpdate(PdfFile.open(fileWithoutPages()));
    return { kind: 'rewritten', original, pdf, oddlyFramed: new Set() };
  }
}

function fileWithoutPages(): Buffer {
  const [Root, Pages] = [new Ref(1), new Ref(2)];
  const writer = PdfWriter.newFile();
  writer.writeObject(Root, dict({ Type: 'Catalog', Pages }));
  writer.writeObject(Pages, dict({ Type: 'Pages', Kids: [], Count: 0 }));
  return writer.finish(dict({ Root }));
}

export function baseFor(original: Uint8Array, surveyed: Survey, wanted: Base): OpenBase {
  const kind = surveyed.isAppendable ? wanted : 'rewritten';
  const pdf = kind === 'original' ? updateOfOriginal(surveyed) : updateOfCopy(surveyed);
  // Given an XFA twin of the form, Acrobat shows that, without the evidence pages or the seal.
  if (!surveyed.needsXfa) pdf.form.delete('XFA');
  restateConformance(pdf, part => staysArchival(surveyed.file, part));
  return { kind, original, pdf, oddlyFramed: surveyed.oddlyFramed };
}

function updateOfOriginal({ file, gaps }: Survey): PdfUpdate {
  const pdf = new PdfUpdate(file);
  // A reference that leads nowhere would send poppler scanning, and into the attachments.
  for (const number of gaps) pdf.put(new Ref(number), null);
  return pdf;
}

function updateOfCopy(surveyed: Survey): PdfUpdate {
  const copy = PdfFile.open(makeReadingCopy(surveyed.file));
  checkPagesKept(surveyed, copy);
  return new PdfUpdate(copy);
}

/** The base followed by one incremental update: pages, attachments and the seal's field. */
export function appendEvidence(
  { kind, original, pdf }: OpenBase,
  { label, date, capacity, attachments, pages }: EvidenceUpdate,
): UnsealedPdf {
  const added = new Map(pages.map(page => [pdf.register(page), page]));
  const [firstPage] = added;
  if (!firstPage) throw new Error('The seal needs a page');
  appendPages(pdf, added);

  const isPrefix = kind === 'original';
  const files = isPrefix ? attachments : new Map([[ORIGINAL_PDF, original], ...attachments]);
  const attached = attachFiles(pdf, files, label, date);
  const sealRef = addSealField(pdf, firstPage, label);
  // A portfolio opens on its list of files, and would hide the pages.
  pdf.catalog.delete('Collection');

  const { bytes: baseBytes, table } = pdf.base;
  const trailer = pdf.trailer.set('Root', pdf.register(pdf.catalog)).set('Prev', table.start);
  const id = hexString(sha256(Buffer.from(label)).subarray(0, 16));
  if (!trailer.has('ID')) trailer.set('ID', [id, id]);

  const writer = new PdfWriter(new Uint8Array(), baseBytes.length);
  const places: FilePlace[] = [];
  if (isPrefix) places.push({ path: ORIGINAL_PDF, offset: 0, length: original.length });
  for (const [ref, value] of pdf.objects) {
    const offset = writer.writeObject(ref, value);
    const file = attached.get(ref);
    if (file) places.push({ ...file, offset });
  }
  // Coming last, the seal knows every file's place, and no text of the uploader's follows it.
  const seal = new SealDictionary(places, date, capacity, baseBytes.length);
  writer.frameObject(sealRef, () => {
    seal.writeTo(writer);
  });

  const form = new Parser(baseBytes, table.start).takes('xref') ? 'text' : 'stream';
  const update = writer.finish(trailer, form);
  seal.fillByteRange(update);
  return { parts: [baseBytes, update], seal };
}

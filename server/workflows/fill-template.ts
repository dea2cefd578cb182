import type { TemplateEntry } from '@core/schemas/template';
import type { FieldValues } from '@core/schemas/template-field';
import { readEntry, type EntryProblem, type ReadEntry } from '@core/templates/read-entry';
import type { CallContext } from '@server/http/handler';
import { attachmentHeader } from '@server/http/file-names';
import type { FillDocument } from '@server/platform/pdf-work/filler';
import type { Services } from '@server/platform/services';
import type { StoredTemplateDocument, TemplateContent } from '@server/schema/template-rows';
import type { UploadedDocument } from '@server/store/envelopes/save-envelope';
import { findById } from '@server/store/envelopes/stored-envelope';
import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';

/** A few milliseconds' work, after which other calls are served. */
const ENTRIES_PER_TURN = 50;

interface Filling {
  services: Services;
  caller: { id: string };
}

function withBoxes({ fields }: TemplateContent, document: StoredTemplateDocument): FillDocument {
  const boxes = fields.flatMap(({ name, boxes }) =>
    boxes.flatMap(({ documentId, ...box }) => (documentId === document.id ? { name, ...box } : [])),
  );
  return { key: document.storageKey, sha256: document.sha256, boxes };
}

/** For each set of values, those that cannot be drawn whole: each once, however many its boxes. */
export async function findMisfits(
  { services, caller }: Filling,
  content: TemplateContent,
  rows: FieldValues[],
): Promise<EntryProblem[][]> {
  const found = rows.map((): EntryProblem[] => []);
  for (const document of content.documents) {
    const misfits = await services.filler.check(withBoxes(content, document), rows, caller.id);
    for (const { index, field, message } of misfits) {
      const isKnown = found[index]?.some(({ path }) => path[1] === field);
      if (!isKnown) found[index]?.push({ path: ['values', field], message });
    }
  }
  return found;
}

/** Finds all that would keep each entry from being sent. */
export async function checkEntries<const Entries extends readonly TemplateEntry[]>(
  call: Filling,
  content: TemplateContent,
  typed: Entries,
): Promise<{ [Index in keyof Entries]: Entries[Index] & ReadEntry }> {
  const entries: ReadEntry[] = [];
  for (const entry of typed) {
    const count = entries.push({ ...entry, ...readEntry(content, entry) });
    if (count % ENTRIES_PER_TURN === 0) await nextTurn();
  }
  const rows = entries.map(({ values }) => values);
  for (const [index, misfits] of (await findMisfits(call, content, rows)).entries()) {
    entries[index]?.problems.push(...misfits);
  }
  return entries as { [Index in keyof Entries]: Entries[Index] & ReadEntry };
}

/** Stores one envelope's own documents, under the ids that they have in the template. */
export async function fillDocuments(
  { services, caller }: Filling,
  content: TemplateContent,
  values: FieldValues,
): Promise<UploadedDocument[]> {
  const documents: UploadedDocument[] = [];
  for (const [position, document] of content.documents.entries()) {
    const blank = withBoxes(content, document);
    const hasFields = blank.boxes.length + document.pdfFields.length > 0;
    const filled = hasFields ? await services.filler.fill(blank, values, caller.id) : undefined;
    documents.push({ ...document, ...filled, position, storageKey: (filled ?? blank).key });
  }
  return documents;
}

/** Answers with a filled document, and stores nothing. */
export function previewDocument(
  { services, caller, reply }: Filling & Pick<CallContext, 'reply'>,
  content: TemplateContent,
  documentId: string,
  values: FieldValues,
): Promise<Readable> {
  const document = findById(content.documents, documentId);
  return services.filler.preview(withBoxes(content, document), values, caller.id, async file => {
    // An open file can still be read once it has been removed.
    const opened = await open(file.path);
    reply.headers({
      'content-length': file.sizeBytes,
      'content-disposition': attachmentHeader(document.fileName, '.pdf'),
    });
    return opened.createReadStream();
  });
}

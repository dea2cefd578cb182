import path from 'node:path';
import { ORIGINAL_PDF, type EvidenceFiles } from '../package/layout';
import { Dict, dict, Ref, Stream, type Token, type Value } from './objects';
import type { PdfFile } from './pdf-file';
import { ambiguous, unlessAmbiguous } from './refusals';
import type { FilePlace } from './seal-syntax';
import { asciiString, bytesOf, isString, pdfDate } from './strings';
import type { PdfUpdate } from './update';

type NamedFile = [key: Token, specification: Value];

/** By the stream that holds each one. */
type AttachedFiles = Map<Ref, Omit<FilePlace, 'offset'>>;

const MEDIA_TYPES: Record<string, string> = {
  '.pdf': 'application/pdf',
  '.json': 'application/json',
  '.txt': 'text/plain',
  '.png': 'image/png',
  '.p7s': 'application/pkcs7-signature',
  '.tsr': 'application/timestamp-reply',
  '.cer': 'application/pkix-cert',
  '.der': 'application/ocsp-response',
};

/** Adds the files, uncompressed, beside the document's own, under keys that start with `label`. */
export function attachFiles(
  pdf: PdfUpdate,
  files: EvidenceFiles,
  label: string,
  date: Date,
): AttachedFiles {
  const { base, catalog } = pdf;
  const names = new Dict(base.dictAt(catalog.get('Names')));
  const all = attachmentsOf(base);
  // PDF/A-3 wants each attachment listed here too, with its relation to the document.
  const associated = [...(unlessAmbiguous(() => base.itemsAt(catalog.get('AF'))) ?? [])];

  const attached: AttachedFiles = new Map();
  for (const [filePath, contents] of files) {
    const Subtype = MEDIA_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    const Params = dict({ Size: contents.length, ModDate: pdfDate(date) });
    const entries = dict({ Type: 'EmbeddedFile', Subtype: Subtype.replace('/', '#2F'), Params });
    const stream = pdf.register(new Stream(entries, contents));
    attached.set(stream, { path: filePath, length: contents.length });

    // Viewers save an attachment under its file name, which can hold no folders.
    const F = asciiString(filePath.replaceAll('/', '_'));
    const AFRelationship = filePath === ORIGINAL_PDF ? 'Source' : 'Supplement';
    const specification = pdf.register(
      dict({ Type: 'Filespec', F, UF: F, EF: dict({ F: stream }), AFRelationship }),
    );
    all.push([asciiString(`${label}/${filePath}`), specification]);
    associated.push(specification);
  }
  all.sort(([a], [b]) => Buffer.compare(bytesOf(a), bytesOf(b)));

  names.set('EmbeddedFiles', dict({ Names: all.flat() }));
  catalog.set('Names', pdf.register(names)).set('AF', associated);
  return attached;
}

/** The document's own attachments. Sealing lists them anew, and must not mend the list by it. */
export function attachmentsOf(file: PdfFile): NamedFile[] {
  const found: NamedFile[] = [];
  const nodes = new Set([
    file.dictAt(file.dictAt(file.catalog.get('Names'))?.get('EmbeddedFiles')),
  ]);
  for (const node of nodes) {
    for (const kid of file.itemsAt(node?.get('Kids'))) {
      const branch = file.dictAt(kid);
      if (!(kid instanceof Ref) || nodes.has(branch))
        throw ambiguous('The attachments form no tree');
      nodes.add(branch);
    }
    const pairs = node?.has('Kids') ? [] : file.itemsAt(node?.get('Names'));
    for (let index = 0; index < pairs.length; index += 2) {
      const key = file.resolve(pairs[index]);
      if (!isString(key)) throw ambiguous('An attachment has no name');
      found.push([key, pairs[index + 1] ?? null]);
    }
  }
  return found;
}

import { PdfDict, PdfStream, PdfString, type PDF, type PdfObject } from '@libpdf/core';
import path from 'node:path';
import type { EvidenceFiles } from '../package/layout';
import { keepExact } from './exact-values';
import {
  dict,
  dictAt,
  itemsOf,
  pdfDate,
  resolverOf,
  type PdfWriter,
  type Resolve,
} from './objects';
import type { FilePlace } from './seal-syntax';

type NamedFile = [key: PdfString, specification: PdfObject];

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

/** An uncompressed attachment that notes where it is written. */
class PlacedFile extends PdfStream {
  readonly place: FilePlace;

  constructor(filePath: string, contents: Uint8Array, date: Date) {
    const Subtype = MEDIA_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    const Params = dict({ Size: contents.length, ModDate: pdfDate(date) });
    super(dict({ Type: 'EmbeddedFile', Subtype, Params }), contents);
    this.place = { path: filePath, offset: 0, length: contents.length };
  }

  override toBytes(writer: PdfWriter): void {
    super.toBytes(writer);
    this.place.offset = writer.position - '\nendstream'.length - this.place.length;
  }
}

/**
 * Adds the files beside the document's own attachments, under keys that start with `label`.
 * The places that it returns get their offsets when the PDF is saved.
 */
export function attachFiles(
  pdf: PDF,
  files: EvidenceFiles,
  label: string,
  date: Date,
): FilePlace[] {
  const resolve = resolverOf(pdf);
  const names = pdf.getCatalog().getDict('Names', resolve)?.clone() ?? new PdfDict();
  const streams = [...files].map(([name, contents]) => new PlacedFile(name, contents, date));

  const added = streams.map((stream): NamedFile => {
    // Viewers save an attachment under its file name, which can hold no folders.
    const fileName = PdfString.fromString(stream.place.path.replaceAll('/', '_'));
    const EF = dict({ F: pdf.register(stream) });
    const specification = dict({ Type: 'Filespec', F: fileName, UF: fileName, EF });
    return [PdfString.fromString(`${label}/${stream.place.path}`), pdf.register(specification)];
  });
  const all = [...namedFilesOf(names.getDict('EmbeddedFiles', resolve), resolve), ...added];
  all.sort(([a], [b]) => Buffer.compare(a.bytes, b.bytes));

  names.set('EmbeddedFiles', dict({ Names: all.flat() }));
  pdf.getCatalog().set('Names', pdf.register(keepExact(names)));
  return streams.map(stream => stream.place);
}

function namedFilesOf(tree: PdfDict | undefined, resolve: Resolve): NamedFile[] {
  const found: NamedFile[] = [];
  const nodes = new Set([tree]);
  for (const node of nodes) {
    for (const kid of itemsOf(node, 'Kids', resolve)) nodes.add(dictAt(kid, resolve));
    const pairs = node?.getArray('Names', resolve);
    for (let index = 0; pairs && index < pairs.length; index += 2) {
      const [key, specification] = [pairs.at(index, resolve), pairs.at(index + 1)];
      if (key?.type === 'string' && specification) found.push([key, specification]);
    }
  }
  return found;
}

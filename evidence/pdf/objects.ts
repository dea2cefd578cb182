import {
  PdfArray,
  PdfDict,
  PdfName,
  PdfNumber,
  PdfStream,
  PdfString,
  type PDF,
  type PdfObject,
  type PdfRef,
} from '@libpdf/core';
import { deflateSync } from 'node:zlib';

/** What the library hands to each object as it saves a file. */
export type PdfWriter = Parameters<PdfDict['toBytes']>[0];

export type Resolve = (ref: PdfRef) => PdfObject | null;

/** A PDF value in short: a string stands for a name. */
type Value = PdfObject | string | number | readonly Value[];

function toObject(value: Value): PdfObject {
  if (typeof value === 'string') return PdfName.of(value);
  if (typeof value === 'number') return PdfNumber.of(value);
  return 'type' in value ? value : new PdfArray(value.map(toObject));
}

export function dict(entries: Record<string, Value>): PdfDict {
  return new PdfDict(Object.entries(entries).map(([key, value]) => [key, toObject(value)]));
}

export function deflatedStream(data: Uint8Array | string, entries = new PdfDict()): PdfStream {
  return new PdfStream([...entries, ['Filter', PdfName.FlateDecode]], deflateSync(data));
}

export function pdfDate(date: Date): PdfString {
  return PdfString.fromString(`D:${date.toISOString().slice(0, 19).replace(/\D/g, '')}Z`);
}

export function resolverOf(pdf: PDF): Resolve {
  return ref => pdf.getObject(ref);
}

/** The items of an array entry; none where it is missing or is something else. */
export function itemsOf(owner: PdfDict | undefined, key: string, resolve: Resolve): PdfObject[] {
  return owner?.getArray(key, resolve)?.toArray() ?? [];
}

export function dictAt(value: PdfObject | undefined, resolve: Resolve): PdfDict | undefined {
  const object = value?.type === 'ref' ? resolve(value) : value;
  return object?.type === 'dict' ? object : undefined;
}

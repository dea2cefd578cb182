import { LacreError } from '@core/errors';
import { PdfDict, PdfName, PdfNumber, PdfStream } from '@libpdf/core';
import { constants, inflateSync } from 'node:zlib';
import { asBuffer } from './bytes';
import { Dict, type Stream, type Value } from './objects';
import { ambiguous } from './refusals';

const MAX_STREAM_BYTES = 32 * 1024 * 1024;
const MAX_TOTAL_BYTES = 160 * 1024 * 1024;
const MAX_FLATE_GROWTH = 1032;

const WORST_GROWTH = new Map<Value, number>([
  ['FlateDecode', 1],
  ['LZWDecode', 2560],
  ['RunLengthDecode', 64],
  ['ASCII85Decode', 4],
  ['ASCIIHexDecode', 1],
]);

function listAt({ dict }: Stream, key: string): Value[] {
  const value = dict.get(key) ?? [];
  return Array.isArray(value) ? value : [value];
}

/** pdf.js prefers the short keys of an inline image to the usual ones. */
function filtersOf(stream: Stream): Value[] {
  if (stream.dict.has('F') || stream.dict.has('DP')) throw ambiguous('A filter is abbreviated');
  return listAt(stream, 'Filter');
}

/** Decodes the streams that hold one file's objects and tables, within a bound on them all. */
export class Inflater {
  private total = 0;

  decode(stream: Stream): Buffer {
    const parameters = listAt(stream, 'DecodeParms');
    let { data } = stream;
    for (const [index, filter] of filtersOf(stream).entries()) {
      const growth = WORST_GROWTH.get(filter);
      if (typeof filter !== 'string' || !growth) throw ambiguous('A filter is unknown');
      if (data.length * growth > MAX_TOTAL_BYTES) throw new LacreError('pdf_too_complex');
      data = undoFilter(data, filter, numbersIn(parameters[index] ?? new Dict()));
    }
    this.count(data.length);
    return asBuffer(data);
  }

  /** Whether the data is deflated and complete, so that no decoder reads on after it. */
  endsByItself(stream: Stream): boolean {
    if (filtersOf(stream)[0] !== 'FlateDecode') return false;
    let length;
    try {
      ({ length } = inflateSync(stream.data, { maxOutputLength: MAX_STREAM_BYTES }));
    } catch {
      this.count(Math.min(stream.data.length * MAX_FLATE_GROWTH, MAX_STREAM_BYTES));
      return false;
    }
    this.count(length);
    return true;
  }

  private count(bytes: number): void {
    this.total += bytes;
    if (this.total > MAX_TOTAL_BYTES) throw new LacreError('pdf_too_complex');
  }
}

function numbersIn(parameters: Value): PdfDict {
  if (!(parameters instanceof Dict)) throw ambiguous('A filter’s parameters are not in place');
  return new PdfDict(
    Array.from(parameters, ([key, value]) => {
      if (typeof value !== 'number') throw ambiguous('A filter’s parameter is not a number');
      return [key, PdfNumber.of(value)];
    }),
  );
}

function undoFilter(data: Uint8Array, filter: string, DecodeParms: PdfDict): Uint8Array {
  try {
    // The library inflates with no bound, so it gets only what has been measured here.
    if (filter === 'FlateDecode') {
      const inflated = inflateSync(data, {
        maxOutputLength: MAX_STREAM_BYTES,
        finishFlush: constants.Z_SYNC_FLUSH,
      });
      if (!DecodeParms.has('Predictor')) return inflated;
    }
    return PdfStream.fromDict({ Filter: PdfName.of(filter), DecodeParms }, data).getDecodedData();
  } catch (cause) {
    if (cause instanceof RangeError) throw new LacreError('pdf_too_complex', { cause });
    throw ambiguous('A stream cannot be decoded');
  }
}

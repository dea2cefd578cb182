import { LacreError } from '@core/errors';
import { PdfStream } from '@libpdf/core';
import { constants, inflateSync } from 'node:zlib';
import { dict } from './objects';

const MAX_STREAM_BYTES = 32 * 1024 * 1024;
const MAX_TOTAL_BYTES = 160 * 1024 * 1024;
const MAX_DICTIONARY_BYTES = 16 * 1024;

const STRUCTURE = /\/(ObjStm|XRef)\b|\/W\s*\[(\s*\d){3}\s*\]/;
const FILTER = /\/(Flate|LZW|RunLength|ASCII85|ASCIIHex)Decode\b/g;
const WORST_GROWTH: Record<string, number> = { LZW: 2560, RunLength: 64, ASCII85: 4 };

/**
 * The parser inflates object and cross-reference streams with no bound, so they are measured
 * first. Pages, fonts and images are never inflated here, whatever their size.
 */
export function refuseInflationBombs(file: Buffer): void {
  let total = 0;
  for (const { dictionary, data } of streamsOf(file)) {
    if (!STRUCTURE.test(dictionary)) continue;
    const filters = [...dictionary.matchAll(FILTER)].map(([, name = '']) => name);
    total += filters.reduce(decodeWithinBound, data).length;
    if (total > MAX_TOTAL_BYTES) throw new LacreError('pdf_too_complex');
  }
}

function* streamsOf(file: Buffer): Generator<{ dictionary: string; data: Uint8Array }> {
  let from = 0;
  for (let at = file.indexOf('stream'); at >= 0; at = file.indexOf('stream', from)) {
    const before = file.toString('latin1', Math.max(from, at - MAX_DICTIONARY_BYTES), at);
    const keyword = /^stream(\r\n|\r|\n)/.exec(file.toString('latin1', at, at + 8))?.[0];
    from = at + (keyword ?? 'stream').length;
    if (!keyword || before.endsWith('end')) continue;

    const end = file.indexOf('endstream', from);
    if (end < 0) return;
    const dictionary = withoutEscapes(before.slice(Math.max(0, before.lastIndexOf('endobj'))));
    yield { dictionary, data: file.subarray(from, end) };
    from = end + 'endstream'.length;
  }
}

function withoutEscapes(names: string): string {
  return names.replace(/#([0-9a-f]{2})/gi, (_, hex: string) =>
    String.fromCharCode(Number.parseInt(hex, 16)),
  );
}

function decodeWithinBound(data: Uint8Array, filter: string): Uint8Array {
  if (data.length * (WORST_GROWTH[filter] ?? 1) > MAX_TOTAL_BYTES)
    throw new LacreError('pdf_too_complex');
  try {
    return filter === 'Flate'
      ? inflateSync(data, {
          maxOutputLength: MAX_STREAM_BYTES,
          finishFlush: constants.Z_SYNC_FLUSH,
        })
      : new PdfStream(dict({ Filter: `${filter}Decode` }), data).getDecodedData();
  } catch (cause) {
    if (cause instanceof RangeError) throw new LacreError('pdf_too_complex', { cause });
    // Encrypted or broken: the parser decides what that means.
    return new Uint8Array();
  }
}

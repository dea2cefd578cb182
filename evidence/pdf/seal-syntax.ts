/** Where an evidence file's bytes lie, uncompressed, in the signed PDF. */
export interface FilePlace {
  path: string;
  offset: number;
  length: number;
}

/** The key of the seal's signature dictionary that lists those places. */
export const FILE_INDEX_KEY = '/Lacre_Files';

const FILE_PLACE = /\(([\w./-]+)\) (\d{1,10}) (\d{1,10})\n/g;
const RANGE_WIDTH = 34;

/**
 * The entries of the seal's dictionary from the file index up to the signature's value. Format 1
 * fixes these bytes, so that a verifier needs no PDF parser and inflates nothing.
 */
export function sealEntries(places: readonly FilePlace[], byteRange: readonly number[]): string {
  const index = places.map(({ path, offset, length }) => `(${path}) ${offset} ${length}\n`);
  const range = `[${byteRange.join(' ')}]`.padEnd(RANGE_WIDTH + 2);
  return `${FILE_INDEX_KEY} [\n${index.join('')}]\n/ByteRange ${range}\n/Contents `;
}

/** The inverse of sealEntries; null for any text that it could not have written. */
export function readSealEntries(text: string): { places: FilePlace[]; byteRange: number[] } | null {
  const places = [...text.matchAll(FILE_PLACE)].map(([, path = '', offset, length]) => ({
    path,
    offset: Number(offset),
    length: Number(length),
  }));
  const byteRange = /\/ByteRange \[(0(?: \d+){3})\]/.exec(text)?.[1]?.split(' ').map(Number);
  return byteRange && sealEntries(places, byteRange) === text ? { places, byteRange } : null;
}

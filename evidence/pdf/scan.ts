import { Dict, syntaxOf } from './objects';
import { Parser } from './parser';
import { Places } from './places';
import { damaged, unlessAmbiguous } from './refusals';
import type { Table } from './table';

/** Something that looks like the start of an object. */
export interface Sighting {
  offset: number;
  generation: number;
  /** Every viewer that scans takes it for one. */
  isPlain: boolean;
}

export interface Scan {
  /** By object number, in the order of the file. */
  sightings: Map<number, Sighting[]>;
  /** Those that name a catalog. One that is malformed is null. */
  trailers: (Dict | null)[];
}

const LANDMARK =
  /(?<!\d)(\d+)[\0\s]+(\d+)[\0\s]*obj\w?|(?:start)?xref(?=[\s<])|trailer(?=\s*[<%])/g;
const PLAIN_HEADER = /[\r\n][ \t]*\d{1,9} +\d{1,5} +obj$/;

/** What viewers find when they distrust a file's table, and search all its bytes instead. */
export function scanFile(file: Buffer): Scan {
  const text = file.toString('latin1');
  const scan: Scan = { sightings: new Map(), trailers: [] };
  // pdf.js sees no object between a table's start and the pointer that follows it.
  let isInTable = false;
  for (const { 0: found, 1: digits, 2: generation, index: offset } of text.matchAll(LANDMARK)) {
    const end = offset + found.length;
    if (digits) {
      const isPlain = !isInTable && PLAIN_HEADER.test(text.slice(Math.max(0, offset - 16), end));
      const sightings = scan.sightings.get(Number(digits)) ?? [];
      sightings.push({ offset, generation: Number(generation), isPlain });
      scan.sightings.set(Number(digits), sightings);
    } else if (found === 'trailer') {
      const trailer = unlessAmbiguous(() => new Parser(file, end).value());
      if (!(trailer instanceof Dict)) scan.trailers.push(null);
      else if (trailer.has('Root')) scan.trailers.push(trailer);
    } else isInTable = found === 'xref';
  }
  return scan;
}

export function namesSameCatalog(trailer: Dict, other: Dict | null): boolean {
  const [ours, theirs] = [trailer, other].map(each => syntaxOf(each?.get('Root') ?? null));
  return ours === theirs && trailer.has('Encrypt') === other?.has('Encrypt');
}

/**
 * A table for a file whose own is of no use. It leaves out any object that is found twice, since
 * viewers differ on which one counts: a form could come out with the values that it used to have.
 */
export function rebuildTable(file: Buffer): Table {
  const { sightings, trailers } = scanFile(file);
  const places = new Places();
  for (const [number, [first, ...others]] of sightings)
    places.add(number, first?.isPlain && others.length === 0 ? first : null);

  const trailer = trailers.at(-1);
  if (!trailer || !trailers.every(other => namesSameCatalog(trailer, other)))
    throw damaged('The file does not name one catalog');
  return { places, trailer, start: 0, hasStreams: false, state: 'scanned' };
}

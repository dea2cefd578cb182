import type { Inflater } from './inflation';
import { Dict, Ref, Stream, type Value } from './objects';
import { Parser } from './parser';
import { Places, type Place } from './places';
import { ambiguous, damaged } from './refusals';
import { readBody } from './stream-data';

/** A file's cross-reference table, with its revisions merged. */
export interface Table {
  places: Places;
  trailer: Dict;
  /** The offset of the newest section. */
  start: number;
  hasStreams: boolean;
  /** `flawed`: some viewers use the table, and others scan. `scanned`: none can use it. */
  state: 'sound' | 'flawed' | 'scanned';
}

interface Section {
  trailer: Dict;
  isStream: boolean;
  isShifted: boolean;
}

/** How far from a file's end every viewer looks for the pointer to its table. */
const TAIL_BYTES = 1024;

/** Follows the file's own pointers. As in pdf.js, a section that is not there is passed over. */
export function readTable(file: Buffer, inflater: Inflater): Table | undefined {
  const pointer = file.lastIndexOf('startxref');
  if (pointer < 0) return undefined;
  const tail = file.toString('latin1', pointer);
  const [, digits = '', rest] = /^startxref[ \t\r\n]*(\d*)([^]?)/.exec(tail) ?? [];
  if (!digits && rest && rest !== '%') throw ambiguous('The table’s pointer is oddly written');
  const start = Number(digits);

  const places = new Places();
  const sections: Section[] = [];
  const offsets = new Set([start]);
  let isFlawed = /[^\0\s]/.test(tail.slice(TAIL_BYTES));
  for (const offset of offsets) {
    const section = readSection(new Parser(file, offset), places, inflater);
    isFlawed ||= !section || section.isShifted;
    if (!section) continue;
    sections.push(section);
    for (const next of pointersOf(section)) {
      // Each revision of a hybrid file may name the same stream; any other repeat is a loop.
      isFlawed ||= offsets.has(next) && next !== section.trailer.get('XRefStm');
      offsets.add(next);
    }
  }
  const trailer = sections[0]?.trailer;
  const hasStreams = sections.some(section => section.isStream);
  return trailer && { places, trailer, start, hasStreams, state: isFlawed ? 'flawed' : 'sound' };
}

function pointersOf({ trailer, isStream }: Section): number[] {
  const pointers = (isStream ? ['Prev'] : ['XRefStm', 'Prev']).map(key => trailer.get(key) ?? null);
  return integersIn(pointers.filter(pointer => pointer !== null));
}

function integersIn(list: Value | undefined): number[] {
  if (Array.isArray(list) && list.every(item => typeof item === 'number')) return list;
  throw ambiguous('A table is described with something other than plain numbers');
}

/** A viewer might follow `+9` or `9.0` to a table that goes unread here. */
function plainInteger(parser: Parser): number | undefined {
  const value = parser.integer();
  const isOdd =
    value === undefined &&
    /^[-+.\d][-+.\w]*$/.test(new Parser(parser.bytes, parser.position).word());
  if (isOdd) throw ambiguous('A table has an oddly written number');
  return value;
}

/** Adds the section's rows to `places`, unless a newer section has given them. */
function readSection(parser: Parser, places: Places, inflater: Inflater): Section | undefined {
  if (parser.takes('xref')) return readTextSection(parser, places);
  if (!parser.header()) return undefined;
  const stream = readBody(parser, inflater, length => (length instanceof Ref ? 0 : length));
  if (!(stream instanceof Stream) || !stream.dict.has('W')) return undefined;
  readRows(stream.dict, inflater.decode(stream), places);
  return { trailer: stream.dict, isStream: true, isShifted: false };
}

function readTextSection(parser: Parser, places: Places): Section | undefined {
  let isShifted = false;
  while (!parser.takes('trailer')) {
    let first = plainInteger(parser);
    const count = plainInteger(parser);
    if (first === undefined || count === undefined) return undefined;
    for (let row = 0; row < count; row++) {
      const offset = plainInteger(parser);
      const generation = plainInteger(parser);
      const isFree = parser.takes('f');
      if (offset === undefined || generation === undefined || !(isFree || parser.takes('n')))
        return undefined;
      // Some scanners number the rows from 1, though the first is that of object 0.
      if (row === 0 && first === 1 && isFree) [first, isShifted] = [0, true];
      const place = isFree || offset === 0 ? null : { offset, generation };
      if (places.get(first + row) !== undefined) continue;
      // pdf.js drops such a table, and poppler does not.
      if (first + row === 0 && !isFree) throw ambiguous('Object 0 is in use');
      places.add(first + row, place);
    }
  }
  const trailer = parser.value();
  if (!(trailer instanceof Dict)) return undefined;
  return { trailer, isStream: false, isShifted };
}

function readRows(description: Dict, rows: Buffer, places: Places): void {
  const [typeWidth = 0, placeWidth = 0, detailWidth = 0] = integersIn(description.get('W'));
  const ranges = integersIn(description.get('Index') ?? [0, description.get('Size') ?? null]);
  if (placeWidth === 0 || ranges.length % 2) throw damaged('A table’s layout is incomplete');

  let at = 0;
  function field(width: number): number {
    if (at + width > rows.length) throw damaged('A table is cut short');
    let value = 0;
    for (const end = at + width; at < end; at++) value = value * 256 + (rows[at] ?? 0);
    return value;
  }
  function row(): Place | null {
    const type = typeWidth ? field(typeWidth) : 1;
    const [where, detail] = [field(placeWidth), field(detailWidth)];
    if (type === 0) return null;
    // pdf.js keeps only the low 32 bits of a field.
    if (type > 2 || where >= 2 ** 31) throw ambiguous('A table’s row is out of range');
    if (where === 0) return null;
    return type === 1 ? { offset: where, generation: detail } : { container: where, index: detail };
  }

  for (let range = 0; range < ranges.length; range += 2) {
    const [first = 0, count = 0] = ranges.slice(range, range + 2);
    for (let number = first; number < first + count; number++) {
      const place = row();
      if (number === 0 && place) throw ambiguous('Object 0 is in use');
      places.add(number, place);
    }
  }
}

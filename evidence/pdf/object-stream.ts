import type { Inflater } from './inflation';
import { Stream, type Value } from './objects';
import { Parser } from './parser';
import { ambiguous } from './refusals';

export interface Member {
  number: number;
  value: Value;
}

/** Reads all its objects at once: in pdf.js, one that is malformed takes the others with it. */
export function readObjectStream(stream: Value, inflater: Inflater): Member[] {
  if (!(stream instanceof Stream)) throw ambiguous('An object stream is missing');
  const [count, first] = [stream.dict.get('N'), stream.dict.get('First')];
  if (typeof count !== 'number' || typeof first !== 'number')
    throw ambiguous('An object stream does not say what it holds');

  const bytes = inflater.decode(stream);
  const index = new Parser(bytes.subarray(0, first));
  const starts = new Map<number, number>();
  while (starts.size < count) {
    const [number, offset] = [index.integer(), index.integer()];
    if (number === undefined || offset === undefined || starts.has(number))
      throw ambiguous('An object stream’s index is malformed');
    starts.set(number, first + offset);
  }

  const ends = [...starts.values()].slice(1);
  return Array.from(starts, ([number, start], position) => {
    const parser = new Parser(bytes.subarray(start, ends[position]));
    const value = parser.value();
    if (parser.takes('stream')) throw ambiguous('An object stream holds a stream');
    parser.checkEnd();
    return { number, value };
  });
}

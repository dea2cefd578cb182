import type { Inflater } from './inflation';
import { Dict, Stream, type Value } from './objects';
import type { Parser } from './parser';
import { ambiguous } from './refusals';

const OBJECT_END = '\r\nendstream\r\nendobj';
/** pdf.js takes these, too, for the end of a stream whose length is wrong. */
const MISSPELT_ENDS = ['endsteam', 'endstrea'];

/** Reads what follows an object's header: a value, and its data if it is a stream. */
export function readBody(
  parser: Parser,
  inflater: Inflater,
  resolve: (value: Value) => Value,
): Value {
  const value = parser.value();
  if (!(value instanceof Dict) || !parser.takes('stream')) return value;
  parser.skipLine();

  const { bytes, position: start } = parser;
  const length = resolve(value.get('Length') ?? 0);
  if (typeof length !== 'number') throw ambiguous('A stream’s length is not a plain number');
  const declaredEnd = start + length;
  parser.position = declaredEnd;
  if (parser.takes('endstream')) return new Stream(value, bytes.subarray(start, declaredEnd));

  const end = bytes.indexOf('endstream', start);
  const data = bytes.subarray(start, end);
  if (end < 0 || MISSPELT_ENDS.some(word => data.includes(word)))
    throw ambiguous('A stream has no clear end');
  // Poppler believes a length that is too great, and would draw whatever comes to lie there. After
  // one that is too small, it passes over an end that lies in a string or a comment.
  const rest = bytes.toString('latin1', declaredEnd, end);
  const mayRunOn = declaredEnd > end + OBJECT_END.length || endsInStringOrComment(rest);
  const stream = new Stream(value, data);
  if (mayRunOn && !inflater.endsByItself(stream)) throw ambiguous('A stream may run past its end');
  parser.position = end + 'endstream'.length;
  return stream;
}

function endsInStringOrComment(text: string): boolean {
  let [open, isComment] = [0, false];
  for (let at = 0; at < text.length; at++) {
    const character = text[at];
    if (isComment) isComment = character !== '\n' && character !== '\r';
    else if (character === '(') open++;
    else if (open === 0) isComment = character === '%';
    else if (character === ')') open--;
    else if (character === '\\') at++;
  }
  return open > 0 || isComment;
}

import { deflateSync } from 'node:zlib';
import { NameMap } from './name-map';

export class Ref {
  constructor(
    public number: number,
    public generation = 0,
  ) {}

  toString(): string {
    return `${this.number} ${this.generation} R`;
  }
}

/** A string, fraction, boolean or stray word. It is written back with the bytes it was read from. */
export class Token {
  constructor(readonly text: string) {}

  toString(): string {
    return this.text;
  }
}

export class Dict extends NameMap<Value> {}

export class Stream {
  constructor(
    readonly dict: Dict,
    readonly data: Uint8Array,
  ) {}
}

/** A string stands for a name, with its `#` escapes in place: names are bytes, in no encoding. */
export type Value = null | number | string | Token | Ref | Value[] | Dict | Stream;

export function dict(entries: Record<string, Value>): Dict {
  return new Dict(Object.entries(entries));
}

export function without(source: Dict, ...keys: string[]): Dict {
  return new Dict([...source].filter(([key]) => !keys.includes(key)));
}

export function deflatedStream(data: Uint8Array | string, entries = new Dict()): Stream {
  return new Stream(new Dict(entries).set('Filter', 'FlateDecode'), deflateSync(data));
}

/** A value in PDF syntax, a character for each byte. Of a stream, only the dictionary. */
export function syntaxOf(value: Value): string {
  if (typeof value === 'string') return `/${value}`;
  if (Array.isArray(value)) return `[${value.map(syntaxOf).join(' ')}]`;
  if (value instanceof Stream)
    return syntaxOf(new Dict(value.dict).set('Length', value.data.length));
  if (!(value instanceof Dict)) return String(value);

  let entries = '';
  value.forEach((entry, key) => (entries += `/${key} ${syntaxOf(entry)}`));
  return `<<${entries}>>`;
}

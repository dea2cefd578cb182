import { Dict, Ref, syntaxOf, Token, type Value } from './objects';
import { ambiguous } from './refusals';

const [REGULAR, BLANK, DELIMITER] = [0, 1, 2];
const KINDS = new Uint8Array(256);
for (const byte of Buffer.from('\0\t\n\f\r ')) KINDS[byte] = BLANK;
for (const byte of Buffer.from('()<>[]{}/%')) KINDS[byte] = DELIMITER;

const PERCENT = 0x25;
const MAX_DEPTH = 256;
const MAX_EXACT_DIGITS = 15;
const MAX_INT32 = 2 ** 31 - 1;
/** Poppler sorts a dictionary of this many entries, and may then find either of a doubled key. */
const SORTED_FROM = 32;

const NUMBER_OR_WORD = /^(?:[-+]?-?\.?\d|[a-z])[!-~]{0,99}$|^-?\d+(?:\.\d*)?$/i;
/** Words that change how a viewer reads what is around them, also when stuck to a number. */
const KEYWORD = /^[-+.\deE]*(?:R|BI|ID|(?:end)?(?:obj|stream))$/;
/** What only some viewers take for a header, such as `+12 0.0obj`. */
const LOOSE_HEADER = /^(?!\d+ obj)[-+.\deE ]+obj/;

/** One spelling for each name. Viewers differ on a broken escape, so that stays as it is written. */
function canonicalName(written: string): string {
  if (!/[^!"$-~]/.test(written) || /#(?![\da-f]{2})/i.test(written)) return written;
  return written.replace(/#(..)|[^!-~]/g, (character, hex?: string) => {
    const byte = hex ? Number.parseInt(hex, 16) : character.charCodeAt(0);
    const plain = String.fromCharCode(byte);
    const needsNoEscape = KINDS[byte] === REGULAR && /[!"$-~]/.test(plain);
    return needsNoEscape ? plain : `#${byte.toString(16).padStart(2, '0')}`;
  });
}

/** The names last seen, by a hash of their bytes. A document repeats a few, thousands of times. */
const recentNames = new Array<string>(1024).fill('');
const MAX_RECENT_LENGTH = 32;

/** Reads PDF syntax without loss, and refuses what viewers would each mend in their own way. */
export class Parser {
  constructor(
    readonly bytes: Buffer,
    public position = 0,
  ) {}

  /** Passes over blanks and comments, and gives the next character; none at the end. */
  peek(): string {
    const byte = this.nextByte();
    return byte === undefined ? '' : String.fromCharCode(byte);
  }

  skipLine(): void {
    let byte;
    do byte = this.bytes[this.position++];
    while (byte !== undefined && byte !== 0x0a && byte !== 0x0d);
    if (byte === 0x0d && this.bytes[this.position] === 0x0a) this.position++;
  }

  /** Passes over the keyword, if it comes next. */
  takes(keyword: string): boolean {
    this.nextByte();
    const end = this.position + keyword.length;
    if (!this.spells(keyword, this.position) || KINDS[this.bytes[end] ?? 0] === REGULAR)
      return false;
    this.position = end;
    return true;
  }

  /** Reads plain digits, if they come next. */
  integer(): number | undefined {
    this.nextByte();
    let end = this.position;
    let value = 0;
    for (; ; end++) {
      const digit = (this.bytes[end] ?? 0) - 0x30;
      if (digit < 0 || digit > 9) break;
      value = value * 10 + digit;
    }
    if (end === this.position || end - this.position > MAX_EXACT_DIGITS) return undefined;
    // Some producers write `56endobj`.
    const goesOn = KINDS[this.bytes[end] ?? 0] === REGULAR;
    if (goesOn && !this.spells('endobj', end)) return undefined;
    this.position = end;
    return value;
  }

  /** Reads `12 0 obj`, if that comes next. */
  header(): Ref | undefined {
    const start = this.position;
    const number = this.integer();
    const ref = number === undefined ? undefined : this.restOfRef(number, 'obj');
    if (ref) return ref;

    this.position = start;
    const words = Array.from({ length: 5 }, () => this.peek() && this.word());
    if (LOOSE_HEADER.test(words.join(' '))) throw ambiguous('An object’s header is oddly written');
    return undefined;
  }

  word(): string {
    // Words are short, and a call to the decoder costs more than joining their letters.
    for (let word = ''; ; this.position++) {
      const byte = this.bytes[this.position] ?? 0;
      if (KINDS[byte] !== REGULAR) return word;
      word += String.fromCharCode(byte);
    }
  }

  value(depth = 0): Value {
    if (depth > MAX_DEPTH) throw ambiguous('Values are nested too deep');
    switch (this.peek()) {
      case '/':
        return this.name();
      case '(':
        return this.literalString();
      case '[':
        return this.array(depth);
      case '<':
        return this.takesPair('<') ? this.dictionary(depth) : this.hexString();
    }
    const number = this.integer();
    if (number === undefined) return this.plainWord();
    return this.restOfRef(number, 'R') ?? number;
  }

  /** pdf.js reads two tokens past an object, and loses the object if it cannot. */
  checkEnd(): void {
    for (let token = 0; token < 2; token++) {
      if (this.takes('endobj')) continue;
      if (this.peek() === ']') this.position++;
      else if (this.peek() && !this.takesPair('>') && !/^\w{1,99}$/.test(this.word()))
        throw ambiguous(`An object is followed by junk at byte ${this.position}`);
    }
  }

  private nextByte(): number | undefined {
    for (;;) {
      const byte = this.bytes[this.position];
      if (byte === PERCENT) this.skipLine();
      else if (byte !== undefined && KINDS[byte] === BLANK) this.position++;
      else return byte;
    }
  }

  private spells(text: string, start: number): boolean {
    for (let at = 0; at < text.length; at++)
      if (this.bytes[start + at] !== text.charCodeAt(at)) return false;
    return true;
  }

  private textUpTo(end: number): string {
    const text = this.bytes.toString('latin1', this.position, end);
    this.position = end;
    return text;
  }

  private takesPair(bracket: '<' | '>'): boolean {
    const isPair =
      this.nextByte() === bracket.charCodeAt(0) &&
      this.bytes[this.position + 1] === this.bytes[this.position];
    if (isPair) this.position += 2;
    return isPair;
  }

  private restOfRef(number: number, keyword: string): Ref | undefined {
    const start = this.position;
    const generation = this.integer() ?? Infinity;
    if (Math.max(number, generation) <= MAX_INT32 && this.takes(keyword))
      return new Ref(number, generation);
    this.position = start;
    return undefined;
  }

  private name(): string {
    const start = ++this.position;
    let hash = 0;
    for (let byte; KINDS[(byte = this.bytes[this.position] ?? 0)] === REGULAR; this.position++)
      hash = (hash * 31 + byte) & (recentNames.length - 1);
    const recent = recentNames[hash] ?? '';
    if (recent.length === this.position - start && this.spells(recent, start)) return recent;

    const name = canonicalName(this.bytes.toString('latin1', start, this.position));
    if (name.length <= MAX_RECENT_LENGTH && !name.includes('#')) recentNames[hash] = name;
    return name;
  }

  private plainWord(): Token | null {
    const word = this.word();
    if (!NUMBER_OR_WORD.test(word) || KEYWORD.test(word))
      throw ambiguous(`A value is malformed before byte ${this.position}`);
    return word === 'null' ? null : new Token(word);
  }

  private literalString(): Token {
    for (let at = this.position, open = 0; at < this.bytes.length; at++) {
      const character = String.fromCharCode(this.bytes[at] ?? 0);
      if (character === '\\') at++;
      else if (character === '(') open++;
      else if (character === ')' && --open === 0) return new Token(this.textUpTo(at + 1));
    }
    throw ambiguous('A string never ends');
  }

  private hexString(): Token {
    const end = this.bytes.indexOf('>', this.position);
    if (end < 0) throw ambiguous('A string never ends');
    return new Token(this.textUpTo(end + 1));
  }

  private array(depth: number): Value[] {
    const items: Value[] = [];
    this.position++;
    while (this.peek() !== ']') items.push(this.value(depth + 1));
    this.position++;
    return items;
  }

  private dictionary(depth: number): Dict {
    const entries = new Dict();
    let count = 0;
    let hasRivalKeys = false;
    while (!this.takesPair('>')) {
      // Viewers pass over a word where a key should be, as in `/FontName /Times New Roman`.
      if (this.peek() !== '/') {
        this.plainWord();
        continue;
      }
      const key = this.name();
      const value = this.value(depth + 1);
      const earlier = entries.get(key);
      if (earlier !== undefined) {
        hasRivalKeys ||= syntaxOf(earlier) !== syntaxOf(value);
        // The last one stands. In a large dictionary it is the same, or else all is refused.
        if (count < SORTED_FROM) entries.delete(key);
      }
      entries.set(key, value);
      count++;
    }
    if (hasRivalKeys && count >= SORTED_FROM) throw ambiguous('A large dictionary doubles a key');
    return entries;
  }
}

import { PdfString } from '@libpdf/core';
import { asBuffer } from './bytes';
import { Token, type Value } from './objects';

const ESCAPE = /\\(?:([0-7]{1,3})|\r\n?|\n|([^]))/g;
const CONTROLS: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };

export function isString(value: Value | undefined): value is Token {
  return value instanceof Token && /^[(<]/.test(value.text);
}

export function bytesOf({ text }: Token): Buffer {
  const inside = text.slice(1, -1);
  // An odd last digit counts as followed by zero.
  if (text.startsWith('<')) return Buffer.from(`${inside.replace(/[^\da-f]/gi, '')}0`, 'hex');
  const unescaped = inside.replace(ESCAPE, (_, octal?: string, character?: string) => {
    if (octal) return String.fromCharCode(Number.parseInt(octal, 8));
    return character ? (CONTROLS[character] ?? character) : '';
  });
  return Buffer.from(unescaped, 'latin1');
}

/** A text string in any of PDF's encodings. Anything else is empty. */
export function textOf(value: Value): string {
  return isString(value) ? PdfString.fromBytes(bytesOf(value)).asString() : '';
}

export function hexString(bytes: Uint8Array): Token {
  return new Token(`<${asBuffer(bytes).toString('hex')}>`);
}

export function asciiString(text: string): Token {
  return new Token(`(${text.replace(/[()\\]/g, '\\$&')})`);
}

export function pdfDate(date: Date): Token {
  return asciiString(`D:${date.toISOString().slice(0, 19).replace(/\D/g, '')}Z`);
}

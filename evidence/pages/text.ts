import { toLine } from '@core/text';
import type { TextStyle } from './style';
import { glyphsOf, lettersOf } from './typeface';

export function widthOf(text: string, { weight, size }: TextStyle): number {
  let width = 0;
  for (const letter of lettersOf(text)) {
    for (const glyph of glyphsOf(letter, weight)) width += glyph.width;
  }
  return width * size;
}

/** A character that the fonts lack, or that would not show, is spelled by its code point. */
function printable(text: string, { weight }: TextStyle): string {
  function spell(letter: string): string {
    if (glyphsOf(letter, weight).length > 0) return letter;
    const characters = [...letter];
    if (characters.length > 1) return characters.map(spell).join('');
    return `[U+${(letter.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}]`;
  }
  const line = toLine(text);
  return /[^ -~]/.test(line) ? Array.from(lettersOf(line), spell).join('') : line;
}

/** Breaks any text into printable lines no wider than `width`, within words where it must. */
export function wrap(text: string, style: TextStyle, width: number): string[] {
  const printed = printable(text, style);
  if (widthOf(printed, style) <= width) return [printed];

  const lines: string[] = [];
  let [line, taken] = ['', 0];

  function add(gap: string, piece: string): void {
    const needed = widthOf(gap + piece, style);
    if (line && taken + needed <= width) {
      [line, taken] = [line + gap + piece, taken + needed];
      return;
    }
    if (line) lines.push(line);
    [line, taken] = [piece, widthOf(piece, style)];
  }

  for (const word of printed.split(' ')) {
    const pieces = widthOf(word, style) <= width ? [word] : [...lettersOf(word)];
    pieces.forEach((piece, index) => add(index === 0 ? ' ' : '', piece));
  }
  return [...lines, line];
}

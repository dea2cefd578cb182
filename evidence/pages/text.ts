import { toLine } from '@core/text';
import type { TextStyle } from './style';
import { typeface } from './typeface';

export function widthOf(text: string, { weight, size }: TextStyle): number {
  const face = typeface(weight);
  let width = 0;
  for (const character of text) width += face.glyph(character)?.width ?? 0;
  return width * size;
}

/** A character that the font lacks, or that would not show, is spelled by its code point. */
function printable(text: string, { weight }: TextStyle): string {
  return toLine(text).replace(/[^ -~]/gu, character => {
    if (typeface(weight).glyph(character) && !/\p{Cf}/u.test(character)) return character;
    const point = (character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0');
    return `[U+${point}]`;
  });
}

/** Breaks any text into printable lines no wider than `width`, within words where it must. */
export function wrap(text: string, style: TextStyle, width: number): string[] {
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

  for (const word of printable(text, style).split(' ')) {
    const pieces = widthOf(word, style) <= width ? [word] : [...word];
    pieces.forEach((piece, index) => add(index === 0 ? ' ' : '', piece));
  }
  return [...lines, line];
}

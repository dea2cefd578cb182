import { openSync, type Font, type Glyph as Outline } from 'fontkit';
import { createRequire } from 'node:module';
import { FAMILIES, type Weight } from './font-files';

/** What would not show, has no letter to sit on, or would pile up over the next line. */
const UNFIT = /[\p{Cf}\p{Default_Ignorable_Code_Point}]|^\p{M}|\p{M}{4}/u;

/** Placing marks is slow, and their mixtures are endless. */
const MAX_REMEMBERED = 50_000;

/** Its measures are for a size of one point. */
export interface Glyph {
  font: Font;
  id: number;
  /** As a content stream writes it. */
  code: string;
  /** What copying it gives. */
  text: string;
  width: number;
  /** From where the pen stands. Only the parts of a letter with marks have one. */
  offset?: { x: number; y: number };
}

const fonts = new Map<string, Font>();
const remembered: Record<Weight, Map<string, Glyph[]>> = {
  Medium: new Map(),
  Bold: new Map(),
  Plain: new Map(),
};

function fontIn(file: string): Font {
  const font = fonts.get(file) ?? (openSync(createRequire(import.meta.url).resolve(file)) as Font);
  fonts.set(file, font);
  return font;
}

/** Each character together with its combining marks. */
export function lettersOf(text: string): Iterable<string> {
  return /\p{M}/u.test(text) ? text.split(/(?=\P{M})/u) : text;
}

/** The glyphs of a letter, from the first font that has them all. None if it cannot be printed. */
export function glyphsOf(letter: string, weight: Weight): Glyph[] {
  const letters = remembered[weight];
  let glyphs = letters.get(letter);
  if (!glyphs) {
    if (letters.size >= MAX_REMEMBERED) letters.clear();
    letters.set(letter, (glyphs = findGlyphs(letter, weight)));
  }
  return glyphs;
}

function findGlyphs(letter: string, weight: Weight): Glyph[] {
  if (UNFIT.test(letter)) return [];
  const points = Array.from(letter, character => character.codePointAt(0) ?? 0);
  const family = FAMILIES.find(
    ({ scripts, files }) =>
      scripts.test(letter) &&
      points.every(point => fontIn(files[weight]).hasGlyphForCodePoint(point)),
  );
  if (!family) return [];
  const font = fontIn(family.files[weight]);
  return points.length > 1 ? withMarks(font, letter) : [plainGlyph(font, letter)];
}

export function plainGlyph(font: Font, character: string): Glyph {
  return describe(font, font.glyphForCodePoint(character.codePointAt(0) ?? 0), character);
}

function describe(font: Font, { id, advanceWidth }: Outline, text: string): Glyph {
  const code = id.toString(16).padStart(4, '0');
  return { font, id, code, text, width: advanceWidth / font.unitsPerEm };
}

function withMarks(font: Font, letter: string): Glyph[] {
  let run;
  try {
    // Left to guess the script, fontkit goes by what it has laid out before.
    run = font.layout(letter, [], 'latn');
  } catch {
    // It throws where the font has no place for that mark on that letter.
    return [];
  }
  const { glyphs, positions } = run;
  const spellings = [[...letter], [...letter.normalize('NFD')]];
  const texts = spellings.find(({ length }) => length === glyphs.length) ?? [letter];
  const em = font.unitsPerEm;
  return glyphs.map((outline, index) => {
    const { xAdvance = 0, xOffset = 0, yOffset = 0 } = positions[index] ?? {};
    const offset = { x: xOffset / em, y: yOffset / em };
    return { ...describe(font, outline, texts[index] ?? ''), width: xAdvance / em, offset };
  });
}

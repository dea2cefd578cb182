import { PDF, PdfArray, PdfDict, PdfStream, type PdfObject, type PdfRef } from '@libpdf/core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { deflatedStream } from '../pdf/objects';

const FONT_FILES = {
  Medium: '@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf',
  Bold: '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
};
export type Weight = keyof typeof FONT_FILES;

const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const EVERYDAY = `${ASCII}ÁÉÍÓÚÜÑáéíóúüñ¿¡«»“”‘’–—·…°ºª`;

export interface Glyph {
  /** As a content stream writes it. */
  code: string;
  /** At a size of one point. */
  width: number;
}

type Embed = (target: PDF) => PdfObject;

export interface Typeface {
  glyph(character: string): Glyph | undefined;
  /** Adds a subset with these characters to a PDF, and returns the font's reference. */
  embed(target: PDF, characters: Iterable<string>): PdfObject;
}

const loaded: Partial<Record<Weight, Typeface>> = {};

export function typeface(weight: Weight): Typeface {
  return (loaded[weight] ??= load(weight));
}

// Parsing and subsetting cost more than all the rest of a small seal, so each is done once.
function load(weight: Weight): Typeface {
  const file = readFileSync(createRequire(import.meta.url).resolve(FONT_FILES[weight]));
  const font = PDF.create().embedFont(file);
  const everyday = subset(file, EVERYDAY);
  const glyphs = new Map<string, Glyph>();

  function readGlyph(character: string): Glyph | undefined {
    if (!font.canEncode(character)) return undefined;
    const point = character.codePointAt(0) ?? 0;
    const code = font.codePointToGid(point).toString(16).padStart(4, '0');
    const glyph = { code, width: font.getWidth(point) / 1000 };
    glyphs.set(character, glyph);
    return glyph;
  }

  return {
    glyph: character => glyphs.get(character) ?? readGlyph(character),
    embed(target, characters) {
      const rare = [...characters].filter(character => !EVERYDAY.includes(character)).join('');
      return (rare ? subset(file, EVERYDAY + rare) : everyday)(target);
    },
  };
}

/** Builds the font's objects in a PDF of their own, to be copied into any number of others. */
function subset(file: Uint8Array, characters: string): Embed {
  const source = PDF.create();
  const font = source.embedFont(file);
  font.encodeText(characters);
  source.fonts.finalize(true);
  const packed = new Map<PdfRef, PdfObject>();
  for (const [ref, object] of source.context.registry.entries()) {
    packed.set(ref, object instanceof PdfStream ? deflatedStream(object.data, object) : object);
  }

  function copy(object: PdfObject, target: PDF): PdfObject {
    const referred = object.type === 'ref' && packed.get(object);
    if (referred) return target.register(copy(referred, target));
    if (object instanceof PdfArray)
      return new PdfArray([...object].map(item => copy(item, target)));
    if (!(object instanceof PdfDict)) return object;
    const entries = new PdfDict([...object].map(([key, value]) => [key, copy(value, target)]));
    return object instanceof PdfStream ? new PdfStream(entries, object.data) : entries;
  }
  return target => copy(font.ref, target);
}

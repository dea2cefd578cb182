import { PDF, PdfDict, PdfStream, type PdfObject } from '@libpdf/core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { deflatedStream, Dict, Ref, Stream, type Value } from '../pdf/objects';
import { hexString } from '../pdf/strings';
import type { PdfUpdate } from '../pdf/update';
import { sha256 } from '../pki/digest';

const FONT_FILES = {
  Medium: '@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf',
  Bold: '@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf',
};
export type Weight = keyof typeof FONT_FILES;

const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const EVERYDAY = `${ASCII}ÁÉÍÓÚÜÑáéíóúüñ¿¡«»“”‘’–—·…°ºª`;
const RANDOM_TAG = /^[A-Z]{6}(?=\+)/;

export interface Glyph {
  /** As a content stream writes it. */
  code: string;
  /** At a size of one point. */
  width: number;
}

type Embed = (target: PdfUpdate) => Value;

export interface Typeface {
  glyph(character: string): Glyph | undefined;
  /** Adds a subset with these characters to a PDF, and returns the font's reference. */
  embed(target: PdfUpdate, characters: Iterable<string>): Value;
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

/** The same input must seal to the same bytes, so a subset is named after what it holds. */
function tagOf(characters: string): string {
  const digest = sha256(Buffer.from(characters)).subarray(0, 6);
  return String.fromCharCode(...digest.map(byte => 'A'.charCodeAt(0) + (byte % 26)));
}

/** Builds the font's objects in a PDF of their own, to be copied into any number of others. */
function subset(file: Uint8Array, characters: string): Embed {
  const source = PDF.create();
  const font = source.embedFont(file);
  font.encodeText(characters);
  source.fonts.finalize(true);
  const tag = tagOf(characters);

  function convert(object: PdfObject | null): Value {
    switch (object?.type) {
      case 'ref':
        return new Ref(object.objectNumber);
      case 'name':
        return object.value.replace(RANDOM_TAG, tag);
      case 'number':
        return Number(object.value.toFixed(5));
      case 'string':
        return hexString(object.bytes);
      case 'array':
        return object.toArray().map(convert);
    }
    if (!(object instanceof PdfDict)) return null;
    const entries = new Dict([...object].map(([key, value]) => [key.value, convert(value)]));
    return object instanceof PdfStream ? deflatedStream(object.data, entries) : entries;
  }
  const packed = new Map<number, Value>();
  for (const [ref, object] of source.context.registry.entries())
    packed.set(ref.objectNumber, convert(object));

  function copy(value: Value, target: PdfUpdate): Value {
    const entriesOf = (entries: Dict): Dict =>
      new Dict(Array.from(entries, ([key, entry]) => [key, copy(entry, target)]));
    if (value instanceof Ref)
      return target.register(copy(packed.get(value.number) ?? null, target));
    if (value instanceof Stream) return new Stream(entriesOf(value.dict), value.data);
    if (Array.isArray(value)) return value.map(item => copy(item, target));
    return value instanceof Dict ? entriesOf(value) : value;
  }
  return target => copy(convert(font.ref), target);
}

import type { Font } from 'fontkit';
import { deflatedStream, dict, type Ref, type Stream, type Value } from '../pdf/objects';
import { asciiString, hexString } from '../pdf/strings';
import type { PdfUpdate } from '../pdf/update';
import { sha256 } from '../pki/digest';
import { plainGlyph, type Glyph } from './typeface';

const ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const EVERYDAY = new Set(`${ASCII}ÁÉÍÓÚÜÑáéíóúüñ¿¡«»“”‘’–—·…°ºª`);
const SYMBOLIC = 4;

interface Subset {
  name: string;
  widths: Value[];
  program: Stream;
  glyphNumbers: Stream;
  toUnicode: Stream;
}

const everydaySubsets = new Map<Font, Subset>();

/** Adds a subset of the font that has these glyphs. */
export function embedFont(pdf: PdfUpdate, font: Font, glyphs: readonly Glyph[]): Ref {
  const isEveryday = glyphs.every(({ text, offset }) => EVERYDAY.has(text) && !offset);
  const subset = isEveryday ? everydaySubset(font) : subsetOf(font, glyphs);
  const { minX, minY, maxX, maxY } = font.bbox;
  const descriptor = dict({
    Type: 'FontDescriptor',
    FontName: subset.name,
    Flags: SYMBOLIC,
    FontBBox: [minX, minY, maxX, maxY].map(edge => inThousandths(font, edge)),
    ItalicAngle: 0,
    Ascent: inThousandths(font, font.ascent),
    Descent: inThousandths(font, font.descent),
    CapHeight: inThousandths(font, font.capHeight),
    StemV: 0,
    FontFile2: pdf.register(subset.program),
  });
  const [Registry, Ordering] = [asciiString('Adobe'), asciiString('Identity')];
  const outlines = dict({
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: subset.name,
    CIDSystemInfo: dict({ Registry, Ordering, Supplement: 0 }),
    FontDescriptor: pdf.register(descriptor),
    W: subset.widths,
    CIDToGIDMap: pdf.register(subset.glyphNumbers),
  });
  return pdf.register(
    dict({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: subset.name,
      Encoding: 'Identity-H',
      DescendantFonts: [pdf.register(outlines)],
      ToUnicode: pdf.register(subset.toUnicode),
    }),
  );
}

function inThousandths(font: Font, units: number): number {
  return Math.round((units * 1000) / font.unitsPerEm);
}

/** Subsetting costs more than all the rest of a small seal, so the usual one is made once. */
function everydaySubset(font: Font): Subset {
  let subset = everydaySubsets.get(font);
  if (!subset) {
    const glyphs = Array.from(EVERYDAY, character => plainGlyph(font, character));
    everydaySubsets.set(font, (subset = subsetOf(font, glyphs)));
  }
  return subset;
}

function subsetOf(font: Font, used: readonly Glyph[]): Subset {
  // A glyph that also stands alone is copied as that letter, without another's marks.
  const alone = used.filter(({ offset }) => !offset);
  const distinct = new Map([...used, ...alone].map(glyph => [glyph.id, glyph]));
  const glyphs = [...distinct.values()].sort((a, b) => a.id - b.id);
  const subset = font.createSubset();
  // Pages name a glyph by its number in the whole font. This gives its number in the subset.
  const numbers = Buffer.alloc(2 * ((glyphs.at(-1)?.id ?? 0) + 1));
  const widths: Value[] = [];
  for (const { id } of glyphs) {
    const outline = font.getGlyph(id);
    // fontkit returns the new number, though its types say boolean.
    numbers.writeUInt16BE(Number(subset.includeGlyph(outline)), 2 * id);
    widths.push(id, [inThousandths(font, outline.advanceWidth)]);
  }
  const program = subset.encode();
  return {
    name: `${tagOf(program)}+${font.postscriptName}`,
    widths,
    program: deflatedStream(program, dict({ Length1: program.length })),
    glyphNumbers: deflatedStream(numbers),
    toUnicode: deflatedStream(unicodeMapOf(glyphs)),
  };
}

/** The same input must seal to the same bytes, so a subset is named after what it holds. */
function tagOf(program: Uint8Array): string {
  const digest = sha256(program).subarray(0, 6);
  return String.fromCharCode(...digest.map(byte => 'A'.charCodeAt(0) + (byte % 26)));
}

function unicodeMapOf(glyphs: readonly Glyph[]): string {
  const inUtf16 = (text: string): string => hexString(Buffer.from(text, 'utf16le').swap16()).text;
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...glyphs
      .filter(({ text }) => text)
      .map(({ code, text }) => `1 beginbfchar <${code}> ${inUtf16(text)} endbfchar`),
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

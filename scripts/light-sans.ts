import { createFont, type TTF } from 'fonteditor-core';
import { create, type Font } from 'fontkit';
import { ARIAL_NUMBERS, FIRST_UNNUMBERED, isSansLetter } from './sans-letters';
import { STANDARD_ENCODING } from './standard-encoding';

/** A platform and its encoding, which stand before the offset of their map. */
const MACINTOSH_ROMAN = [1, 0];

/** A font's directory has one for each table: its tag, checksum, offset and length. */
function recordOf(font: Buffer, tag: string): Buffer {
  const start = font.indexOf(tag);
  return font.subarray(start, start + 16);
}

function uint16s(values: number[]): Buffer {
  return Buffer.from(Uint16Array.from(values).buffer).swap16();
}

/**
 * Where a PDF names no encoding, or the standard one, pdf.js looks each code up in the font's
 * Macintosh map as it is, and would draw ø for ¿. So that map becomes the standard encoding. The
 * library can write only a character map of its own making.
 */
function withStandardEncoding(font: Buffer, glyphs: TTF.Glyph[]): Buffer {
  const record = recordOf(font, 'cmap');
  const [offset, length] = [record.readUInt32BE(8), record.readUInt32BE(12)];
  const ids = STANDARD_ENCODING.map(letter =>
    glyphs.findIndex(({ unicode }: Partial<TTF.Glyph>) => unicode?.includes(letter.charCodeAt(0))),
  );
  // Format 6: its length, language and first code, and then a glyph for each code.
  const standard = uint16s([6, 10 + 2 * ids.length, 0, 0, ids.length, ...ids]);
  const table = Buffer.concat([font.subarray(offset, offset + length), standard]);
  table.writeUInt32BE(length, table.indexOf(uint16s(MACINTOSH_ROMAN), 4) + 4);

  const joined = Buffer.concat([font, table]);
  recordOf(joined, 'cmap').writeUInt32BE(font.length, 8);
  recordOf(joined, 'cmap').writeUInt32BE(table.length, 12);
  return joined;
}

/** A glyph for each letter, so that two letters which share one can each have their number. */
function inArialsOrder([missing, ...glyphs]: TTF.Glyph[]): TTF.Glyph[] {
  if (!missing) throw new Error('The font has no glyphs');
  // Given a list of letters, even an empty one, the library would store a name for each of these.
  const blank = { advanceWidth: 0, leftSideBearing: 0 } as TTF.Glyph;
  const ordered = Array<TTF.Glyph>(FIRST_UNNUMBERED).fill(blank);
  ordered[0] = { ...missing, unicode: [] };
  for (const glyph of glyphs) {
    for (const code of glyph.unicode.filter(isSansLetter))
      ordered[ARIAL_NUMBERS.get(code) ?? ordered.length] = { ...glyph, unicode: [code] };
  }
  return ordered;
}

/**
 * Arimo as a stand-in for Helvetica and Arial: only the usual letters, with no hinting or kerning.
 * Arimo is a trademark, so the changed font has another name.
 */
export function lightSans(arimo: Buffer): Buffer {
  const subset = (create(arimo) as Font).characterSet.filter(isSansLetter);
  const font = createFont(arimo, { type: 'ttf', subset, hinting: false, kerning: false });
  const tables = font.get();
  const { name } = tables;
  tables.glyf = inArialsOrder(tables.glyf);
  name.fontFamily = 'Lacre Sans';
  name.fullName = name.uniqueSubFamily = `Lacre Sans ${name.fontSubFamily}`;
  name.postScriptName = `LacreSans-${name.fontSubFamily.replace(' ', '')}`;
  return withStandardEncoding(font.write({ type: 'ttf', toBuffer: true }), tables.glyf);
}

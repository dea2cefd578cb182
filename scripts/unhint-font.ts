import { createFont } from 'fonteditor-core';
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
 * Macintosh map as it is, and would draw ø for ¿. So that map becomes the standard encoding.
 */
function characterMapOf(font: Buffer, glyphs: Record<number, number>): Buffer {
  const record = recordOf(font, 'cmap');
  const [offset, length] = [record.readUInt32BE(8), record.readUInt32BE(12)];
  const ids = STANDARD_ENCODING.map(letter => glyphs[letter.charCodeAt(0)] ?? 0);
  // Format 6: its length, language and first code, and then a glyph for each code.
  const standard = uint16s([6, 10 + 2 * ids.length, 0, 0, ids.length, ...ids]);
  const table = Buffer.concat([font.subarray(offset, offset + length), standard]);
  table.writeUInt32BE(length, table.indexOf(uint16s(MACINTOSH_ROMAN), 4) + 4);
  return table;
}

/** The library can write only a character map of its own making. */
function withCharacterMap(font: Buffer, table: Buffer): Buffer {
  const joined = Buffer.concat([font, table]);
  const record = recordOf(joined, 'cmap');
  record.writeUInt32BE(font.length, 8);
  record.writeUInt32BE(table.length, 12);
  return joined;
}

/**
 * A TrueType font without its hinting and kerning, which are over half of its weight. Glyphs keep
 * their numbers, by which a PDF may name them. A changed Liberation font may not keep that name.
 */
export function unhinted(file: Buffer): Buffer {
  const font = createFont(file, { type: 'ttf', hinting: false, kerning: false });
  const { name, cmap } = font.get();
  name.fontFamily = 'Lacre Sans';
  name.fullName = name.uniqueSubFamily = `Lacre Sans ${name.fontSubFamily}`;
  name.postScriptName = `LacreSans-${name.fontSubFamily.replace(' ', '')}`;
  return withCharacterMap(font.write({ type: 'ttf', toBuffer: true }), characterMapOf(file, cmap));
}

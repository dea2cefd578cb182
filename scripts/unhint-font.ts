import { createFont } from 'fonteditor-core';

/** A font's directory has one for each table: its tag, checksum, offset and length. */
function recordOf(font: Buffer, tag: string): Buffer {
  const start = font.indexOf(tag);
  return font.subarray(start, start + 16);
}

/** The library writes a Macintosh map of its own, by which pdf.js would draw other letters. */
function withCharacterMapOf(original: Buffer, font: Buffer): Buffer {
  const record = recordOf(original, 'cmap');
  const [offset, length] = [record.readUInt32BE(8), record.readUInt32BE(12)];
  const joined = Buffer.concat([font, original.subarray(offset, offset + length)]);
  recordOf(joined, 'cmap').fill(record).writeUInt32BE(font.length, 8);
  return joined;
}

/**
 * A TrueType font without its hinting and kerning, which are over half of its weight. Glyphs keep
 * their numbers, by which a PDF may name them. A changed Liberation font may not keep that name.
 */
export function unhinted(file: Buffer): Buffer {
  const font = createFont(file, { type: 'ttf', hinting: false, kerning: false });
  const { name } = font.get();
  name.fontFamily = 'Lacre Sans';
  name.fullName = name.uniqueSubFamily = `Lacre Sans ${name.fontSubFamily}`;
  name.postScriptName = `LacreSans-${name.fontSubFamily.replace(' ', '')}`;
  return withCharacterMapOf(file, font.write({ type: 'ttf', toBuffer: true }));
}

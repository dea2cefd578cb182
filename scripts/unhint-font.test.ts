import { onePagePdf } from '@test/support/pdfs';
import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, test } from 'vitest';
import { unhinted } from './unhint-font';

const codes = (count: number, digits: number) =>
  Array.from({ length: count }, (_, code) => code.toString(16).padStart(digits, '0')).join('');

const SIMPLE = '/Subtype/Type1/BaseFont/Helvetica';
const BY_NUMBER = `/Subtype/Type0/BaseFont/ArialMT/Encoding/Identity-H/DescendantFonts[<</Type/Font
/Subtype/CIDFontType2/BaseFont/ArialMT/FontDescriptor<</FontName/ArialMT/Flags 32>>
/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>>>]`;
const RENAMED = '/uni00A0/nbspace/uni00B2/twosuperior/uni037E/semicolon/sfthyphen/mu/Delta/fi';

/** The width and outline that pdf.js gives each letter. */
async function drawn(file: Buffer, font: string, letters: string) {
  const resources = `/Font<</F<</Type/Font${font}>>>>`;
  const pdf = await getDocument({
    data: new Uint8Array(onePagePdf({ resources, content: `BT/F 9 Tf<${letters}>Tj ET` })),
    disableFontFace: true,
    useSystemFonts: false,
    verbosity: 0,
    StandardFontDataFactory: class {
      fetch = async () => new Uint8Array(file);
    },
  }).promise;
  const page = await pdf.getPage(1);
  const { fnArray, argsArray } = await page.getOperatorList();
  const operandOf = (op: number) => argsArray[fnArray.indexOf(op)][0];
  const glyphs: string[] = operandOf(OPS.showText).map(({ width, fontChar, isInFont }) => {
    const { path } = page.commonObjs.get(`${operandOf(OPS.setFont)}_path_${fontChar}`);
    return `${width} ${isInFont ? path : ''}`;
  });
  await pdf.destroy();
  return glyphs;
}

describe.each(['Regular', 'Bold', 'Italic', 'BoldItalic'])('%s', style => {
  const file = readFileSync(`node_modules/pdfjs-dist/standard_fonts/LiberationSans-${style}.ttf`);
  const light = unhinted(file);

  test('is under half the size, and has another name', () => {
    expect(light.length).toBeLessThan(file.length / 2);
    expect((create(light) as Font).postscriptName).toBe(`LacreSans-${style}`);
  });

  test.each([
    ['no encoding', SIMPLE],
    ['the standard encoding', `${SIMPLE}/Encoding/StandardEncoding`],
    ['no encoding, as Arial', '/Subtype/TrueType/BaseFont/Arial'],
  ])('draws the letters of the standard encoding with %s', async (_, font) => {
    // With any difference, pdf.js goes by the standard encoding's glyph names.
    const byName = await drawn(file, `${font}/Encoding<</Differences[32/space]>>`, codes(256, 2));
    const isUnused = (glyph: string) => glyph.startsWith('0 ');
    expect(byName.filter(isUnused)).toHaveLength(256 - 149);
    expect(await drawn(light, font, codes(256, 2))).toEqual(
      byName.map(glyph => (isUnused(glyph) ? '0 ' : glyph)),
    );
  });

  test.each([
    ['WinAnsi', `${SIMPLE}/Encoding/WinAnsiEncoding`, codes(256, 2)],
    ['MacRoman', `${SIMPLE}/Encoding/MacRomanEncoding`, codes(256, 2)],
    ['glyph names', `${SIMPLE}/Encoding<</Differences[0${RENAMED}]>>`, codes(10, 2)],
    ['glyph numbers', BY_NUMBER, codes(700, 4)],
  ])('draws the same letters with %s', async (_, font, letters) => {
    const before = await drawn(file, font, letters);
    expect(new Set(before).size).toBeGreaterThan(5);
    expect(await drawn(light, font, letters)).toEqual(before);
  });
});

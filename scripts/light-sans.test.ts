import { onePagePdf } from '@test/support/pdfs';
import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { brotliCompressSync, constants } from 'node:zlib';
import { getDocument, OPS } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { describe, expect, test } from 'vitest';
import { lightSans } from './light-sans';

const codes = (count: number, digits: number) =>
  Array.from({ length: count }, (_, code) => code.toString(16).padStart(digits, '0')).join('');

const BLANK = 1;
const SIMPLE = '/Subtype/Type1/BaseFont/Helvetica';
const BY_NUMBER = `/Subtype/Type0/BaseFont/ArialMT/Encoding/Identity-H/DescendantFonts[<</Type/Font
/Subtype/CIDFontType2/BaseFont/ArialMT/FontDescriptor<</FontName/ArialMT/Flags 32>>
/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>>>]`;
const RENAMED = '/uni00A0/nbspace/uni00B2/twosuperior/uni037E/semicolon/sfthyphen/mu/Delta/fi';

/** What pdf.js makes of each code. Without a `file` it goes by its own tables of letters. */
async function drawn(file: Buffer | null, font: string, letters: string) {
  const resources = `/Font<</F<</Type/Font${font}>>>>`;
  const pdf = await getDocument({
    data: new Uint8Array(onePagePdf({ resources, content: `BT/F 9 Tf<${letters}>Tj ET` })),
    disableFontFace: true,
    useSystemFonts: false,
    verbosity: 0,
    StandardFontDataFactory: class {
      fetch = async () => (file ? new Uint8Array(file) : Promise.reject(new Error('None')));
    },
  }).promise;
  const page = await pdf.getPage(1);
  const { fnArray, argsArray } = await page.getOperatorList();
  const operandOf = (op: number) => argsArray[fnArray.indexOf(op)][0];
  const glyphs = operandOf(OPS.showText).map(({ fontChar, unicode, isInFont }) => {
    if (!file) return isInFont ? unicode : '';
    const id = `${operandOf(OPS.setFont)}_path_${fontChar}`;
    return isInFont ? boundsOf([...page.commonObjs.get(id).path]) : '';
  });
  await pdf.destroy();
  return glyphs as string[];
}

/** pdf.js lists each step of an outline as its kind and then its points, in ems. */
function boundsOf(steps: number[]) {
  const points = [];
  while (steps.length > 0) points.push(...steps.splice(0, [2, 2, 6, 4, 0][steps.shift()]));
  const [xs, ys] = [0, 1].map(axis => points.filter((_, at) => at % 2 === axis));
  return [xs, ys].flatMap(all => [Math.min(...all), Math.max(...all)]).join();
}

describe.each([
  ['Regular', '400Regular'],
  ['Bold', '700Bold'],
  ['Italic', '400Regular_Italic'],
  ['BoldItalic', '700Bold_Italic'],
])('%s', (style, name) => {
  const file = readFileSync(`node_modules/@expo-google-fonts/arimo/${name}/Arimo_${name}.ttf`);
  const light = lightSans(file);
  const [arimo, sans] = [file, light].map(each => create(each) as Font);

  test('is small, has another name, and is under the Open Font License', () => {
    const params = { [constants.BROTLI_PARAM_QUALITY]: 5 };
    expect(brotliCompressSync(light, { params }).length).toBeLessThan(42_000);
    expect(sans.postscriptName).toBe(`LacreSans-${style}`);
    expect(sans.getName('license', 'en')).toContain('SIL Open Font License');
  });

  test('has the letters of the font that pdf.js expects, as Arimo draws them', () => {
    const expected = create(
      readFileSync(`node_modules/pdfjs-dist/standard_fonts/LiberationSans-${style}.ttf`),
    ) as Font;
    const shapeIn = (font: Font, code: number) => {
      const { advanceWidth, path } = font.glyphForCodePoint(code);
      return [advanceWidth, ...Object.values(path.cbox)];
    };
    const differing = expected.characterSet.filter(code =>
      shapeIn(sans, code).some((value, at) => Math.abs(value - shapeIn(arimo, code)[at]) > 1),
    );
    expect(expected.characterSet.filter(code => !sans.hasGlyphForCodePoint(code))).toEqual([
      0x266c, 0xf005, 0xffff,
    ]);
    expect(differing).toEqual([0xf005]);
  });

  /** A letter's outline, which pdf.js finds by the letter's own number in the font. */
  async function outlinesOf(letters: string[]) {
    const ids = letters.map(
      letter => (letter && sans.glyphForCodePoint(letter.charCodeAt(0)).id) || BLANK,
    );
    return drawn(light, BY_NUMBER, ids.map(id => id.toString(16).padStart(4, '0')).join(''));
  }

  test.each([
    ['no encoding', SIMPLE, codes(256, 2), 149],
    ['the standard encoding', `${SIMPLE}/Encoding/StandardEncoding`, codes(256, 2), 149],
    ['no encoding, as Arial', '/Subtype/TrueType/BaseFont/Arial', codes(256, 2), 149],
    ['WinAnsi', `${SIMPLE}/Encoding/WinAnsiEncoding`, codes(256, 2), 224],
    ['MacRoman', `${SIMPLE}/Encoding/MacRomanEncoding`, codes(256, 2), 223],
    ['glyph names', `${SIMPLE}/Encoding<</Differences[0${RENAMED}]>>`, codes(10, 2), 10],
  ])('draws the letters that are meant with %s', async (_, font, letters, count) => {
    const meant = await drawn(null, font, letters);
    expect(meant.filter(Boolean)).toHaveLength(count);
    expect(await drawn(light, font, letters)).toEqual(await outlinesOf(meant));
  });

  test('numbers its letters as pdf.js says that Arial does', async () => {
    const meant = await drawn(null, BY_NUMBER, codes(4000, 4));
    const letters = meant.flatMap((letter, id) => (letter && id > 2 ? [{ letter, id }] : []));
    const known = letters.filter(({ id }) => sans.getGlyph(id).path.commands.length > 0);
    const isWrong = ({ letter, id }) =>
      sans.getGlyph(id).path.toSVG() !== sans.glyphForCodePoint(letter.charCodeAt(0)).path.toSVG();
    expect(known.filter(isWrong)).toEqual([]);
    expect(known.map(({ letter }) => letter)).toEqual(
      expect.arrayContaining([...'áéíóúüñÁÉÍÓÚÑ¿¡Ж']),
    );
  });
});

import { edited, onePagePdf, rawStream } from '@test/support/pdfs';
import { eventually, startViewerSuite } from '@test/support/viewer-page';
import { pdfOf } from '@test/support/viewer-pdfs';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';

const FONTS = path.resolve('node_modules/@expo-google-fonts');

/** A browser that has these fonts and no other. Only on Linux can that be arranged. */
function deviceWith(...families: string[]) {
  const folder = mkdtempSync(path.join(tmpdir(), 'lacre-fonts-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  const FONTCONFIG_FILE = path.join(folder, 'fonts.conf');
  const folders = families.map(family => `<dir>${FONTS}/${family}/400Regular</dir>`).join('');
  writeFileSync(
    FONTCONFIG_FILE,
    `<fontconfig>${folders}<cachedir>${folder}</cachedir></fontconfig>`,
  );
  return startViewerSuite([], { FONTCONFIG_FILE });
}

const japanese = (mode = 0) =>
  pdfOf([{ content: `BT/Japanese 60 Tf ${mode} Tr 72 600 Td<8C5F96F18F914E4F4D>Tj ET` }]);

const textIn = (font: string, shown: string, ...more: string[]) =>
  onePagePdf({
    resources: '/Font<</F 5 0 R>>',
    content: `BT/F 20 Tf 20 100 Td ${shown}Tj ET`,
    more: [`<</Type/Font${font}>>`, ...more],
  });

const named = (font: string, letter: string, shown = '(AB)') =>
  textIn(
    `/Subtype/Type1/BaseFont/${font}/Encoding<</BaseEncoding/WinAnsiEncoding/Differences[66/${letter}]>>`,
    shown,
  );

const numbered = (font: string, glyphs: string, file = '', ...more: string[]) =>
  textIn(
    `/Subtype/Type0/BaseFont/${font}/Encoding/Identity-H/DescendantFonts[<</Type/Font/Subtype/CIDFontType2
/BaseFont/${font}/FontDescriptor<</FontName/${font}/Flags 32${file}>>>>]`,
    `<${glyphs}>`,
    ...more,
  );

const EVERY_CODE = `<${Buffer.from(Array.from({ length: 256 }, (_, code) => code)).toString('hex')}>`;
const everyLetterOf = (font: string) =>
  textIn(`/Subtype/Type1/BaseFont/${font}/Encoding/WinAnsiEncoding`, EVERY_CODE);

/** The text is laid over a page once its letters have been checked. */
async function warns(open, pdf: Buffer) {
  const { page, send, last } = await open(pdf);
  await page.locator('.textLayer').waitFor({ state: 'attached' });
  // Its answer comes after all that the viewer said before.
  await send({ type: 'find', query: 'none' });
  await eventually(() => last('found')).toBeDefined();
  return last('incomplete') !== undefined;
}

describe.runIf(process.platform === 'linux')('a font that the document leaves out', async () => {
  const [latin, wide] = await Promise.all([
    deviceWith('arimo'),
    deviceWith('arimo', 'noto-sans-sc'),
  ]);

  test.each([
    ['Japanese', japanese()],
    [
      'a form’s value',
      onePagePdf({
        catalog:
          '/AcroForm<</Fields[5 0 R]/DR<</Font<</Helv<</Subtype/Type1/BaseFont/Helvetica>>>>>>>>',
        page: '/Annots[5 0 R]',
        more: [
          '<</Subtype/Widget/F 4/FT/Tx/T(a)/Rect[20 20 180 60]/V<FEFF59517D04>/DA(/Helv 9 Tf)>>',
        ],
      }),
    ],
  ])('is warned of only on a device without its letters: %s', async (_, pdf) => {
    expect([await warns(latin, pdf), await warns(wide, pdf)]).toEqual([true, false]);
  });

  test.each([
    ['outlined Japanese', japanese(1)],
    ['a Hebrew letter in Helvetica', named('Helvetica', 'afii57664')],
    ['a Russian letter in Times', named('Times-Roman', 'afii10024')],
    ['the sign ≤ in Times', named('Times-Roman', 'lessequal')],
    ['a tick in Helvetica', named('Helvetica', 'uni2713')],
    ['a glyph of Arial’s that we do not have', numbered('ArialMT', '002402a0')],
    ['Times by glyph numbers', numbered('TimesNewRomanPSMT', '001400130013')],
  ])('is warned of for %s', async (_, pdf) => {
    expect(await warns(latin, pdf)).toBe(true);
  });

  const arimo = readFileSync(`${FONTS}/arimo/400Regular/Arimo_400Regular.ttf`);
  const compactFont = readFileSync('node_modules/pdfjs-dist/standard_fonts/FoxitSerif.pfb');

  test.each([
    ['all of Helvetica', everyLetterOf('Helvetica')],
    ['all of Times', everyLetterOf('Times-Roman')],
    ['all of Courier', everyLetterOf('Courier')],
    ['all of a font that the device stands in for', everyLetterOf('Garamond')],
    ['a Russian letter in Helvetica', named('Helvetica', 'afii10024')],
    ['Spanish by Arial’s glyph numbers', numbered('ArialMT', '00a20069000300780240')],
    ['the unseen text of a Japanese scan', japanese(3)],
    ['the unseen text of a Russian scan', named('Times-Roman', 'afii10024', '3 Tr(AB)')],
    [
      'the unseen text of a scan, in Times by glyph numbers',
      edited(numbered('TimesNewRomanPSMT', '0014'), '20 100 Td', '     3 Tr'),
    ],
    [
      'an embedded font whose file does not state its type',
      numbered('Own', '0022', '/FontFile3 6 0 R', rawStream(compactFont)),
    ],
    [
      'a font that is embedded',
      numbered('Own', '002400030400', '/FontFile2 6 0 R', rawStream(arimo)),
    ],
  ])('is not warned of for %s', async (_, pdf) => {
    expect(await warns(latin, pdf)).toBe(false);
  });
});

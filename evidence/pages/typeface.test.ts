import { onePagePdf } from '@test/support/pdfs';
import fc from 'fast-check';
import { openSync } from 'fontkit';
import { expect, it, vi } from 'vitest';
import { openBase } from '../pdf/append-evidence';
import { Canvas } from './canvas';
import { embedResources } from './resources';
import { TEXT } from './style';
import { wrap } from './text';
import { glyphsOf, lettersOf } from './typeface';

vi.mock('fontkit', { spy: true });

const printed = (text: string) => wrap(text, TEXT.body, Infinity).join('');

async function drawingOf(text: string) {
  const { pdf } = await openBase(onePagePdf(), 'original');
  const canvas = new Canvas();
  canvas.text(printed(text), 0, 0, TEXT.body);
  embedResources(pdf, [canvas]);
  return [canvas.toString(), ...pdf.objects.values()];
}

it('reads a font only for a character that needs it', () => {
  const opened = () =>
    vi.mocked(openSync).mock.calls.map(([file]) => /\w+(?=_)/.exec(file.split('/').pop())[0]);
  printed('Íñigo Muñoz محمد');
  expect(opened()).toEqual(['Montserrat']);
  printed('佐藤 さくら');
  expect(opened()).toEqual(['Montserrat', 'NotoSansSC']);
});

it.each([
  '髙橋 﨑 渡邊 齋藤 佐々木 さくら・トヨタ㈱「ﾃｽﾄ」①',
  '王芳 陳美玲 臺灣（深圳）',
  '김민준 주식회사',
  'Σοφία Παπαδοπούλου',
  'Ґалина Їжак Қасым',
  'Nguyễn Thị Hường',
  'Ñuu Saꞌan Wixárika ɨ Ɨ ʉ Ʉ Kʼicheʼ ŋ ə ɛ ɔ ⱥ ɇ ø ꞹ',
  'Ma̱ndo O̱ ë́ ɨ̈ ą́ n̈',
])('prints %s', text => {
  expect(printed(text)).toBe(text);
});

it.each([
  ['Arabic', 'م', '[U+0645]'],
  ['Hebrew', 'ש', '[U+05E9]'],
  ['Devanagari', 'कि', '[U+0915][U+093F]'],
  ['a blank Korean letter', 'a\u3164b', 'a[U+3164]b'],
  ['a pile of accents', `x${'\u0301'.repeat(4)}`, `x${'[U+0301]'.repeat(4)}`],
])('spells out %s, which it would print wrongly', (_, text, spelled) => {
  expect(printed(text)).toBe(spelled);
});

it.each(['a̱', 'O̱', 'i̱'])('centres the mark of %s on its letter', letter => {
  let pen = 0;
  const [base, mark] = glyphsOf(letter, 'Medium').map(({ font, id, width, offset }) => {
    const { minX, maxX } = font.getGlyph(id).bbox;
    const centre = pen + offset.x + (minX + maxX) / 2 / font.unitsPerEm;
    pen += width;
    return centre;
  });
  expect(mark).toBeCloseTo(base, 1);
});

it('leaves out no letter, whatever its marks', () => {
  const mark = fc.integer({ min: 0x300, max: 0x36f });
  const unit = fc.oneof(fc.nat(0x52f), mark).map(point => String.fromCodePoint(point));
  fc.assert(
    fc.property(fc.string({ unit }), text =>
      [...lettersOf(printed(text))].every(letter => glyphsOf(letter, 'Medium').length > 0),
    ),
  );
});

it('draws a text alike, whatever was drawn in between', async () => {
  const first = await drawingOf('Жук 佐藤 í̱');
  expect(await drawingOf('Łódź ı 김')).not.toEqual(first);
  expect(await drawingOf('Жук 佐藤 í̱')).toEqual(first);
});

import { onePagePdf, rawStream } from '@test/support/pdfs';
import { hasSamples, readSample } from '@test/support/samples';
import { inkOn, likeness, popplerInk, totalInk } from '@test/support/viewer-ink';
import { eventually, startViewerSuite } from '@test/support/viewer-page';
import { describe, expect, test } from 'vitest';

const open = await startViewerSuite();

const FONTS = '/DR<</Font<</Helv<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>';
const BOX = '/FT/Btn/T(agrees)/Rect[40 140 60 160]';
const RADIO = `${BOX}/Ff 32768`;
const NOTES = '/FT/Tx/Ff 4096/T(notes)/DA(/Helv 11 Tf 0 g)';
const LOW = `${NOTES}/Rect[20 140 180 148.5]`;

describe.each([true, false])('in a form whose NeedAppearances is %s', needsAppearances => {
  /** The widgets are objects 5 and on, and `others` follow them. */
  function formOf(widgets: string[], others: string[] = []) {
    const references = widgets.map((_, index) => `${5 + index} 0 R`).join(' ');
    return onePagePdf({
      catalog: `/AcroForm<</Fields[${references}]/NeedAppearances ${needsAppearances}${FONTS}>>`,
      page: `/Annots[${references}]`,
      content: '',
      more: [...widgets.map(entries => `<</Type/Annot/Subtype/Widget/F 4${entries}>>`), ...others],
    });
  }

  async function inkOf(widget: string, others?: string[]) {
    const { canvas, last } = await open(formOf([widget], others));
    const ink = await inkOn(canvas(1));
    expect(last('incomplete')).toBeUndefined();
    return ink;
  }

  test.each([
    ['a ticked box', `${BOX}/V/Yes/AS/Yes`],
    ['a chosen radio button', `${RADIO}/V/Si/AS/Si`],
    ['a low multi-line field', `${LOW}/V(MXN 99,000)`],
  ])('%s is drawn in its place', async (_, widget) => {
    const ink = await inkOf(widget);
    expect(totalInk(ink)).toBeGreaterThan(0.001);
    expect(totalInk(ink.slice(2 * 12, 4 * 12))).toBeCloseTo(totalInk(ink), 5);
  });

  test.each([
    ['an unticked box', `${BOX}/V/Off/AS/Off`],
    ['a radio button with no value', RADIO],
    ['a hidden ticked box', `${BOX}/V/Yes/F 2`],
  ])('%s stays blank', async (_, widget) => {
    expect(totalInk(await inkOf(widget))).toBe(0);
  });

  test('the last line of a crowded field shows', async () => {
    const crowded = last =>
      inkOf(`${NOTES}/Rect[20 140 180 160]/V(.\\n.\\n${last})`).then(totalInk);
    expect(await crowded('Penalty: MXN 99,000')).toBeGreaterThan(5 * (await crowded('.')));
  });

  test.skipIf(needsAppearances)('a stored appearance is never replaced by the value', async () => {
    const bar = rawStream('0 0 160 8.5 re f', '/Subtype/Form/BBox[0 0 160 8.5]');
    const ink = await inkOf(`${LOW}/V(MXN 1)/AP<</N 6 0 R>>`, [bar]);
    expect(totalInk(ink)).toBeCloseTo((160 * 8.5) / 200 ** 2, 3);
  });

  const GROUP = '/FT/Btn/T(agrees)/Ff 32768';
  const [FIRST, SECOND] = ['/Rect[40 140 60 160]', '/Rect[40 40 60 60]'];

  test.each([
    ['under a parent', ['/Parent 7 0 R/AS/Off', '/Parent 7 0 R/AS/S#ED']],
    ['that each name their own state', ['/Parent 7 0 R/AS/No', '/Parent 7 0 R/AS/S#ED']],
    ['that share only a name', [`${GROUP}/V/No/AS/Off`, `${GROUP}/V/No/AS/No`]],
  ])('of two radio buttons %s, only the chosen one is drawn', async (_, [first, second]) => {
    const parent = `<<${GROUP}/V/S#ED/Kids[5 0 R 6 0 R]>>`;
    const { canvas, last } = await open(formOf([FIRST + first, SECOND + second], [parent]));
    const ink = await inkOn(canvas(1));
    expect(totalInk(ink)).toBeGreaterThan(0.001);
    expect(totalInk(ink.slice(8 * 12, 10 * 12))).toBeCloseTo(totalInk(ink), 5);
    expect(last('incomplete')).toBeUndefined();
  });

  test('a group in which the chosen button cannot be told is reported, not guessed', async () => {
    const { canvas, last } = await open(formOf([FIRST, SECOND].map(at => `${GROUP}${at}/V/No`)));
    await eventually(() => last('incomplete')).toBeDefined();
    expect(totalInk(await inkOn(canvas(1)))).toBe(0);
  });
});

test.skipIf(!hasSamples)('the sample form shows its four values as poppler does', async () => {
  const pdf = readSample('faults', 'ticked-boxes-no-appearance.pdf');
  const { canvas } = await open(pdf);
  expect(likeness(await inkOn(canvas(1)), popplerInk(pdf))).toBeGreaterThan(0.95);
});

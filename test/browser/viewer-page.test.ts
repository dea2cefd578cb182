import { onePagePdf } from '@test/support/pdfs';
import { inkOn, totalInk } from '@test/support/viewer-ink';
import { eventually, startViewerSuite } from '@test/support/viewer-page';
import { clausePage, clausesPdf, pdfOf, scannedPdf } from '@test/support/viewer-pdfs';
import { PART_BYTES } from '@viewer/protocol';
import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';

const open = await startViewerSuite();

async function touchesOn(page) {
  const session = await page.context().newCDPSession(page);
  // The touches carry their own times, so a busy machine cannot stretch a double tap.
  let timestamp = Date.now() / 1000;
  return (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: (timestamp += 0.03) });
}

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function expectStillAt(locator, before) {
  const now = await centreOf(locator);
  expect(Math.hypot(now.x - before.x, now.y - before.y)).toBeLessThan(4);
}

const pixelsPerPoint = canvas =>
  canvas.evaluate(element => element.width / element.getBoundingClientRect().width);

describe('drawing', () => {
  test('decodes Japanese text, which needs a character map', async () => {
    const content = 'BT/Japanese 60 Tf 72 600 Td<8C5F96F18F914E4F4D>Tj ET';
    const { page, canvas } = await open(pdfOf([{ content }]));
    await page.getByText('契約書NOM').waitFor();
    expect(totalInk(await inkOn(canvas(1)))).toBeGreaterThan(0.001);
  });

  test.each([
    ['a form value', '/Subtype/Widget/FT/Tx/T(rent)/V(MXN 25,000)/DA(/Helv 40 Tf 0 g)'],
    [
      'a chosen option',
      '/Subtype/Widget/FT/Ch/Ff 131072/T(term)/Opt[(One year)(Two years)]/V(Two years)/DA(/Helv 40 Tf 0 g)',
    ],
    ['a highlight', '/Subtype/Highlight/C[1 1 0]/QuadPoints[72 700 400 700 72 600 400 600]'],
  ])('draws %s on an empty page', async (_, entries) => {
    const annotations = `<</Type/Annot/F 4/Rect[72 600 400 700]${entries}>>`;
    const { canvas } = await open(pdfOf([{ content: '', annotations }]));
    expect(totalInk(await inkOn(canvas(1)))).toBeGreaterThan(0.001);
  });

  test('gives every page its own shape, and opens at the page asked for', async () => {
    const sizes = [
      [612, 792],
      [792, 612],
      [300, 900],
    ];
    const pages = Array.from({ length: 30 }, (_, at) => ({
      ...clausePage(at + 1),
      size: sizes[at % 3],
    }));
    const { canvas, position } = await open(pdfOf(pages), { firstPage: 19 });
    const [before, asked, after] = await Promise.all(
      [18, 19, 20].map(n => canvas(n).boundingBox()),
    );
    expect(before.height / before.width).toBeCloseTo(3, 1);
    expect(asked.height / asked.width).toBeCloseTo(792 / 612, 1);
    expect(after.height / after.width).toBeCloseTo(612 / 792, 1);
    expect(Math.abs((await canvas(19).boundingBox()).y)).toBeLessThan(10);
    expect(position()).toMatchObject({ page: 19, pageCount: 30 });
  });

  test('says so on a page that cannot be drawn, and shows the others', async () => {
    const broken = clausesPdf(3).toString('latin1').replace('8 0 obj', '8 0 ooo');
    const { page } = await open(Buffer.from(broken, 'latin1'));
    await page.getByRole('region', { name: 'Page 2' }).getByRole('alert').waitFor();
    await page.getByText('Clause 1', { exact: true }).waitFor();
  });

  test('reports a file that is no PDF', async () => {
    const { said } = await open(Buffer.from('Dear all,'));
    await eventually(() => said.at(-1)).toEqual({ type: 'failed' });
  });

  test('lays no other canvas over a page without text', async () => {
    const { page } = await open(pdfOf([{ content: '72 72 100 100 re f' }]));
    await page.locator('.textLayer').waitFor({ state: 'attached' });
    expect(await page.locator('canvas:visible').count()).toBe(1);
  });

  test('turns one page, with its text, and keeps it turned', async () => {
    const sideways = { content: 'BT/Latin 30 Tf 0 1 -1 0 100 72 Tm(Table of payments)Tj ET' };
    const pages = [clausePage(1), sideways, ...[3, 4, 5, 6, 7].map(clausePage)];
    const { page, send, canvas, position } = await open(pdfOf(pages), { firstPage: 2 });
    const shapeOf = locator => locator.boundingBox().then(box => box && box.width / box.height);
    const heading = page.getByText('Table of payments');
    expect(await shapeOf(heading)).toBeLessThan(0.2);

    await send({ type: 'turn' });
    await eventually(() => shapeOf(heading)).toBeGreaterThan(5);
    expect(await shapeOf(canvas(3))).toBeCloseTo(612 / 792, 1);
    expect(position().page).toBe(2);
    await send({ type: 'go-to', page: 7 });
    await send({ type: 'go-to', page: 2 });
    await eventually(() => shapeOf(canvas(2))).toBeCloseTo(792 / 612, 1);
  });
});

describe('zoom', () => {
  test('a pinch keeps the words between the fingers, and they come back sharp', async () => {
    const { page, canvas, position } = await open(clausesPdf(40), { firstPage: 20 });
    const words = page.getByText(/^20\.18 /);
    const { x, y } = await centreOf(words);
    const touch = await touchesOn(page);
    const fingers = spread => [
      { x: x - spread, y },
      { x: x + spread, y },
    ];

    await touch('touchStart', ...fingers(30));
    for (const spread of [60, 90, 120]) await touch('touchMove', ...fingers(spread));
    await touch('touchEnd');

    await eventually(() => position().zoom).toBeCloseTo(4, 1);
    await expectStillAt(words, { x, y });
    await eventually(() => pixelsPerPoint(canvas(20, 'detail'))).toBeCloseTo(2, 1);
    expect(totalInk(await inkOn(canvas(20, 'detail')))).toBeGreaterThan(0.02);
    expect(await page.evaluate('visualViewport.scale')).toBe(1);
  });

  test('a double tap zooms in on its spot, and another zooms out', async () => {
    const { page, position } = await open(clausesPdf(2));
    const words = page.getByText(/^1\.18 /);
    const spot = await centreOf(words);
    const touch = await touchesOn(page);
    const tap = () => touch('touchStart', spot).then(() => touch('touchEnd'));

    await tap().then(tap);
    await eventually(() => position().zoom).toBe(2.5);
    await expectStillAt(words, spot);
    await tap().then(tap);
    await eventually(() => position().zoom).toBe(1);
  });

  test.each([1, 3, 6])('"+" stays on landscape page %i of 6', async firstPage => {
    const pages = [1, 2, 3, 4, 5, 6].map(number => ({ ...clausePage(number), size: [960, 540] }));
    const { page, send, canvas, said, position } = await open(pdfOf(pages), { firstPage });
    await canvas(firstPage).waitFor();
    for (const zoom of [1.5, 2.25, 3.375, 5.0625]) {
      await send({ type: 'zoom', direction: 'in' });
      await eventually(position).toMatchObject({ zoom });
      await page.evaluate('new Promise(requestAnimationFrame)');
    }
    await expectStillAt(canvas(firstPage), { x: 195, y: 350 });
    expect(said.filter(({ type, page }) => type === 'position' && page !== firstPage)).toEqual([]);
  });

  test('7-point print on an A0 plan can be enlarged to 16 pixels, and is sharp', async () => {
    const plan = { size: [3370, 2384], content: 'BT/Latin 7 Tf 1650 1192 Td(Wall of 15 cm)Tj ET' };
    const { page, send, canvas, position } = await open(pdfOf([plan]));
    await canvas(1).waitFor();
    for (let taps = 0; taps < 8; taps++) await send({ type: 'zoom', direction: 'in' });
    await eventually(position).toMatchObject({ canZoomIn: false });
    expect((await page.getByText('Wall of 15 cm').boundingBox()).height).toBeGreaterThan(16);
    await eventually(() => pixelsPerPoint(canvas(1, 'detail'))).toBeCloseTo(2, 1);
    expect(totalInk(await inkOn(canvas(1, 'detail')))).toBeGreaterThan(0.0003);
  });

  test('the keyboard turns pages and zooms, within bounds', async () => {
    const { page, canvas, position } = await open(clausesPdf(9));
    await canvas(1).waitFor();
    for (const [keys, expected] of [
      ['ArrowRight ArrowRight ArrowLeft', { page: 2, zoom: 1 }],
      ['+ + + + + +', { page: 2, zoom: 5 }],
      ['0 - End ArrowRight', { page: 9, zoom: 1 }],
      ['Home', { page: 1 }],
    ]) {
      for (const key of keys.split(' ')) await page.keyboard.press(key);
      await eventually(position).toMatchObject(expected);
    }
  });
});

describe('long and large files', () => {
  test('the current page outlasts a panel, a keyboard and a turn of the phone', async () => {
    const { page, canvas, said } = await open(clausesPdf(5), { firstPage: 5 });
    await canvas(5).waitFor();
    for (const [width, height] of [
      [390, 300],
      [390, 90],
      [700, 390],
      [390, 700],
    ]) {
      await page.setViewportSize({ width, height });
      await eventually(() =>
        page.evaluate(
          `document.elementFromPoint(${width / 2}, ${height / 2}).closest('.page')?.dataset.page`,
        ),
      ).toBe('5');
    }
    expect(said.filter(({ type }) => type === 'position').map(({ page }) => page)).toEqual([5]);
  });

  test('keeps only nearby pages, in reading order, all through 2,000', async () => {
    const { page, send, canvas, position } = await open(clausesPdf(2000));
    await canvas(1).waitFor();
    for (const number of [2, 700, 699, 1300, 1301, 1998]) {
      await send({ type: 'go-to', page: number });
      await page.getByText(`Clause ${number}`, { exact: true }).waitFor();
      const kept = await page.locator('.page').evaluateAll(all => all.map(e => +e.dataset.page));
      expect(kept).toEqual([number - 1, number, number + 1, number + 2]);
      expect(await page.locator('.page canvas').count()).toBeLessThanOrEqual(4);
    }
    await page.locator('.scroller').evaluate(e => e.scrollTo(0, e.scrollHeight));
    await eventually(position).toMatchObject({ page: 2000, pageCount: 2000 });
  });

  test('shows 25 MB after reading a small share of it, in parts', async () => {
    const pdf = scannedPdf(25);
    const { canvas, said } = await open(pdf);
    expect(totalInk(await inkOn(canvas(1)))).toBeCloseTo(0.226, 2);
    const lengths = said.filter(({ type }) => type === 'read').map(({ length }) => length);
    expect(Math.max(...lengths)).toBe(PART_BYTES);
    expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(pdf.length / 4);
  });
});

test('nothing lies over a page that has no text', async () => {
  const { page } = await open(onePagePdf({ content: '' }));
  await page.locator('.textLayer[data-main-rotation]').waitFor({ state: 'attached' });
  const { data } = PNG.sync.read(await page.screenshot());
  expect(data.filter(shade => shade < 100)).toHaveLength(0);
});

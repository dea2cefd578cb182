import { launchBrowser } from '@test/support/browser';
import { inkOn, totalInk } from '@test/support/viewer-ink';
import { openInWebView } from '@test/support/viewer-page';
import { clausePage, clausesPdf, pdfOf, scannedPdf } from '@test/support/viewer-pdfs';
import { PART_BYTES } from '@viewer/protocol';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

const browser = await launchBrowser();
afterAll(() => browser.close());

const eventually = read => expect.poll(read, { timeout: 30_000 });

async function open(pdf: Buffer, firstPage?: number) {
  const viewer = await openInWebView(browser, pdf, firstPage);
  onTestFinished(async () => {
    await viewer.page.close();
    expect(viewer.complaints).toEqual([]);
  });
  return viewer;
}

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
    const { canvas, position } = await open(pdfOf(pages), 19);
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

  test('leaves links dead', async () => {
    const annotations = '<</Subtype/Link/Rect[0 0 612 792]/A<</S/URI/URI(about:blank#left)>>>>';
    const { page, canvas } = await open(pdfOf([{ ...clausePage(1), annotations }]));
    const { x, y } = await centreOf(canvas(1));
    await page.touchscreen.tap(x, y);
    expect(await page.locator('a').count()).toBe(0);
    expect(page.url()).toBe('about:blank');
  });
});

describe('zoom', () => {
  test('a pinch keeps the words between the fingers, and they come back sharp', async () => {
    const { page, canvas, position } = await open(clausesPdf(40), 20);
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
    const { page, canvas, said } = await open(clausesPdf(5), 5);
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

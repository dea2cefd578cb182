import { eventually, startViewerSuite } from '@test/support/viewer-page';
import { clausePage, clausesPdf, pdfOf } from '@test/support/viewer-pdfs';
import { expect, test } from 'vitest';

const open = await startViewerSuite();

async function find(pdf: Buffer, query: string, firstPage = 1) {
  const viewer = await open(pdf, { firstPage });
  await viewer.canvas(firstPage).waitFor();
  await viewer.send({ type: 'find', query });
  const found = () => viewer.last('found');
  await eventually(found).toMatchObject({ isComplete: true });
  return { ...viewer, found };
}

async function expectCurrentInView(page, number: number) {
  const mark = page.locator(`[data-page="${number}"] mark.current`);
  const isInView = box => box && box.x > 0 && box.x < 390 && box.y > 0 && box.y < 690;
  await eventually(() => mark.boundingBox().then(isInView)).toBe(true);
  expect(await page.locator('mark.current').count()).toBe(1);
}

test('starts at the current page, marks each match, and goes round both ways', async () => {
  const deposit = { content: 'BT/Latin 12 Tf 72 90 Td(El DEP\\323SITO, o dep\\363sito)Tj ET' };
  const pages = [1, 2, 3, 4, 5, 6, 7, 8].map(n => (n === 2 || n === 7 ? deposit : clausePage(n)));
  const { page, send, found } = await find(pdfOf(pages), ' deposito', 4);
  expect(found()).toMatchObject({ current: 3, total: 4, pagesWithoutText: 0 });
  await expectCurrentInView(page, 7);
  expect(await page.locator('mark').allTextContents()).toEqual(['DEPÓSITO', 'depósito']);

  for (const [by, current, onPage] of [
    [1, 4, 7],
    [1, 1, 2],
    [-1, 4, 7],
  ]) {
    await send({ type: 'step-match', by });
    await eventually(found).toMatchObject({ current });
    await expectCurrentInView(page, onPage);
  }
  await send({ type: 'find', query: '' });
  expect(await page.locator('mark').count()).toBe(0);
  await page.getByText('El DEPÓSITO, o depósito').waitFor();
});

test('a new query ends the search before it', async () => {
  const { send, said, found } = await find(clausesPdf(60), 'invoice');
  expect(found().total).toBe(60 * 36);
  await send({ type: 'find', query: '' });
  await Promise.all(['clause', 'clause 41'].map(query => send({ type: 'find', query })));
  await eventually(found).toMatchObject({ query: 'clause 41', total: 1, isComplete: true });
  const since = said.slice(said.findIndex(({ query }) => query === 'clause 41'));
  expect(since.filter(({ query }) => query === 'clause')).toEqual([]);
});

test('finds what a form field says, and counts the pages without text', async () => {
  const annotations =
    '<</Subtype/Widget/F 4/Rect[72 600 400 620]/FT/Tx/T(rent)/V(MXN 25,000)/DA(/Helv 12 Tf)>>';
  const drawing = { content: '72 72 100 100 re f' };
  const { page, found } = await find(
    pdfOf([drawing, drawing, { content: '', annotations }]),
    '25,000',
  );
  expect(found()).toMatchObject({ total: 1, pagesWithoutText: 2 });
  await expectCurrentInView(page, 3);
});

test('enlarges a match that is too small to see', async () => {
  const plan = { size: [3370, 2384], content: 'BT/Latin 7 Tf 3000 200 Td(Wall of 15 cm)Tj ET' };
  const { page } = await find(pdfOf([plan]), '15 cm');
  await eventually(async () => (await page.locator('mark').boundingBox()).height).toBeGreaterThan(
    11,
  );
  await expectCurrentInView(page, 1);
});

import { hasSamples, readSample } from '@test/support/samples';
import { eventually, startViewerSuite } from '@test/support/viewer-page';
import { clausePage, pdfOf } from '@test/support/viewer-pdfs';
import { expect, test } from 'vitest';

const open = await startViewerSuite();
const FOURTH_PAGE = '12 0 R';

async function tapLink(entries: string) {
  const annotations = `<</Subtype/Link/Rect[72 700 200 730]${entries}>>`;
  const pages = [{ ...clausePage(1), annotations }, ...[2, 3, 4, 5, 6].map(clausePage)];
  const viewer = await open(pdfOf(pages, `/Dests<</annex[${FOURTH_PAGE}/Fit]>>`));
  const { x, y } = await viewer.page.getByText('Clause 1', { exact: true }).boundingBox();
  await viewer.page.touchscreen.tap(x + 10, y + 5);
  return viewer;
}

test.each([
  ['a page', `/Dest[${FOURTH_PAGE}/Fit]`, 4],
  ['a page, with no height', `/Dest[${FOURTH_PAGE}/XYZ null null null]`, 4],
  ['a name', '/A<</S/GoTo/D/annex>>', 4],
  ['the last page', '/A<</S/Named/N/LastPage>>', 6],
])('a link to %s jumps there', async (_, entries, page) => {
  await eventually((await tapLink(entries)).position).toMatchObject({ page });
});

test('a link to a line brings that line to the top', async () => {
  const { page } = await tapLink(`/Dest[${FOURTH_PAGE}/XYZ 72 540 0]`);
  await eventually(async () =>
    Math.abs((await page.getByText(/^4\.10 /).boundingBox()).y - 12),
  ).toBeLessThan(6);
});

test.each([
  ['/A<</S/URI/URI(https://example.com/anexo-12)>>', 'https://example.com/anexo-12'],
  ['/A<</S/URI/URI(https://ex\\320\\260mple.com)>>', 'https://xn--exmple-4nf.com/'],
  ['/A<</S/URI/URI(javascript:void 0)>>', 'javascript:void 0'],
  ['/Dest/nowhere', ''],
])('%s goes to the app, and the page opens nothing', async (entries, address) => {
  const { page, last } = await tapLink(entries);
  await eventually(() => last('link')).toEqual({ type: 'link', address });
  expect(
    page
      .context()
      .pages()
      .map(tab => tab.url()),
  ).toEqual(['about:blank']);
});

test.skipIf(!hasSamples)('both links of the sample work', async () => {
  const { page, last, position } = await open(readSample('faults', 'links.pdf'));
  await page.getByRole('link').first().tap();
  await eventually(() => last('link')?.address).toBe('https://example.com/anexo-12');
  await page.getByRole('link').last().tap();
  await eventually(position).toMatchObject({ page: 4 });
});

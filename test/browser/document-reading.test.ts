import { button, field, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { clausesPdf, linkedPdf, picturePdf, greyJpeg2000Pdf } from '@test/support/viewer-pdfs';
import { documentPath, drawnPage, viewerIn } from '@test/support/viewer-screen';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

const { sandbox, open } = await startBrowserSuite();
const [xochilt, fernando] = await Promise.all(
  ['xochilt', 'fernando'].map(login => signIn(sandbox, login)),
);

async function read(bytes: Buffer, options = {}) {
  const {
    documents: [document],
  } = await sendEnvelope(xochilt, {
    documents: [{ name: 'Lease.pdf', bytes }],
    participants: [signatory(fernando)],
  });
  return { document, page: await open({ as: fernando, path: documentPath(document), ...options }) };
}

async function savedBy(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return [download.suggestedFilename(), readFileSync(await download.path())];
}

test('finds a clause, and opens there again after a reload', async () => {
  const { page } = await read(clausesPdf(12));
  await button(page, 'Find in the document').click();
  await field(page, 'Find').fill('fianza');
  await text(page, 'No matches').waitFor();
  await field(page, 'Find').fill('CLÁUSE 1');
  await text(page, 'Match 1 of 4').waitFor();
  await page.keyboard.press('Enter');
  await text(page, 'Match 2 of 4').waitFor();
  await viewerIn(page).locator('[data-page="10"] mark.current').waitFor();
  await button(page, 'Close the search').click();
  await text(page, '10 / 12').waitFor();

  await page.reload();
  expect(await text(page, / \/ 12$/).textContent()).toBe('10 / 12');
});

test('says that a scan has no text to search', async () => {
  const { page } = await read(greyJpeg2000Pdf());
  await button(page, 'Find in the document').click();
  await field(page, 'Find').fill('renta');
  await text(page, 'This document has no text to search').waitFor();
  expect(await button(page, 'Next match').isDisabled()).toBe(true);
});

test('turns a page, and saves the original unchanged before signing', async () => {
  const pdf = clausesPdf(2);
  const { page } = await read(pdf);
  await drawnPage(page, 1).waitFor();
  await button(page, 'Document options').click();
  await button(page, /^Turn this page/).click();
  const isWide = box => box?.width > box?.height;
  await expect
    .poll(() => drawnPage(page, 1).boundingBox().then(isWide), { timeout: 30_000 })
    .toBe(true);
  await button(page, 'Document options').click();
  expect(await savedBy(button(page, 'Share or save the original'))).toEqual(['Lease.pdf', pdf]);
});

test('a page with a picture missing says so, and offers the file', async () => {
  const pdf = picturePdf('JPXDecode', 'Damaged');
  const { page } = await read(pdf);
  await text(page, 'Part of this document could not be shown').waitFor();
  expect(await savedBy(button(page, 'Share or save'))).toEqual(['Lease.pdf', pdf]);
});

test('a web link shows its address, and then opens in a tab that cannot reach the app', async () => {
  const address = `${sandbox.url}/verify`;
  const { page } = await read(linkedPdf([address]));
  await viewerIn(page).getByRole('link').click();
  await text(page, address).waitFor();
  expect(page.context().pages()).toHaveLength(1);
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, 'Open link').click(),
  ]);
  await tab.waitForURL(address);
  expect(await tab.evaluate('opener')).toBeNull();
});

test.each([
  ['upright', { width: 320, height: 568 }, 4],
  ['sideways', { width: 844, height: 390 }, 3],
])(
  'a long discussion fills a phone held %s, and follows a new comment',
  async (_, viewport, rows) => {
    const { page, document } = await read(clausesPdf(3), { viewport });
    const post = (page, body) =>
      xochilt.api('postComment', { id: document.id, body: { page, body } });
    const onTop = all =>
      all
        .filter(element => {
          const { x, y, height } = element.getBoundingClientRect();
          return element.ownerDocument.elementFromPoint(x + 4, y + height / 2) === element;
        })
        .map(element => element.textContent);
    const inView = () => page.getByText(/^Remark /).evaluateAll(onTop);
    const expectInView = body => expect.poll(inView, { timeout: 30_000 }).toContain(body);
    for (let number = 1; number <= 16; number++)
      await post(number <= 8 ? 1 : 3, `Remark ${number}`);

    await button(page, 'Comments: 16').click();
    await expectInView('Remark 8');
    await button(page, 'Enlarge comments').click();
    await button(page, 'All 16').click();
    await expectInView('Remark 16');
    expect((await inView()).length).toBeGreaterThanOrEqual(rows);
    await post(2, 'Remark in the middle');
    await expectInView('Remark in the middle');

    await field(page, 'Add a comment').fill('Agreed');
    await page.setViewportSize({ ...viewport, height: viewport.height / 2 });
    await page.keyboard.type(', with the keyboard up');
    await expectInView('Remark in the middle');
    expect(await field(page, 'Add a comment').inputValue()).toBe('Agreed, with the keyboard up');

    await page.setViewportSize(viewport);
    await text(page, 'Remark in the middle').click();
    await button(page, 'Hide comments').click();
    await text(page, '2 / 3').waitFor();
  },
);

import { button, field, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { observer, sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { signedDocument } from '@test/support/signed-document';
import { clausesPdf } from '@test/support/viewer-pdfs';
import { documentPath, drawnPage, viewerIn } from '@test/support/viewer-screen';
import { expect, test } from 'vitest';

const { sandbox, open } = await startBrowserSuite();
const [xochilt, fernando, kemper] = await Promise.all(
  ['xochilt', 'fernando', 'kemper'].map(login => signIn(sandbox, login)),
);

async function sentDocument() {
  const { documents } = await sendEnvelope(xochilt, {
    documents: [{ name: 'Lease.pdf', bytes: clausesPdf(12) }],
    participants: [signatory(fernando), observer(kemper)],
  });
  return documents[0];
}

const comment = (person, { id }, page, body) =>
  person.api('postComment', { id, body: { page, body } });
const commentsOn = async ({ id }) => (await xochilt.api('listComments', { id })).items;

test('turns pages, jumps and zooms by buttons, in a sandboxed frame', async () => {
  const page = await open({ as: fernando, path: documentPath(await sentDocument()) });
  await text(page, '1 / 12').click();
  await button(page, 'Next page').click();
  await text(page, '2 / 12').waitFor();
  await button(page, 'Go to a page').click();
  await field(page, 'Page number, 1 to 12').fill('13');
  await button(page, 'Go').click();
  await text(page, 'Enter a number from 1 to 12').waitFor();
  await field(page, 'Page number, 1 to 12').fill('9');
  await page.keyboard.press('Enter');
  await text(page, '9 / 12').waitFor();

  const fitted = await drawnPage(page, 9).boundingBox();
  await button(page, 'Zoom in').click();
  await drawnPage(page, 9, 'detail').waitFor();
  expect((await drawnPage(page, 9).boundingBox()).width / fitted.width).toBeCloseTo(1.5, 1);
  expect(await drawnPage(page, 9).evaluate(() => self.origin)).toBe('null');
});

test('comments follow the page, arrive live, and only their author deletes them', async () => {
  const document = await sentDocument();
  await comment(xochilt, document, 5, 'Is this the <b>new</b> address?');
  const page = await open({ as: fernando, path: documentPath(document, '?page=2') });
  await drawnPage(page, 2).waitFor();
  await text(page, 'No comments on this page').waitFor();

  await field(page, 'Add a comment').fill('x'.repeat(1001));
  await text(page, 'Use at most 1,000 characters').waitFor();
  expect(await button(page, 'Post comment').isDisabled()).toBe(true);
  await field(page, 'Add a comment').fill(' Check clause 4 ');
  await button(page, 'Post comment').click();
  await button(page, 'All 2').waitFor();
  await comment(xochilt, document, 2, 'Checked');
  await text(page, 'Checked').waitFor();

  await button(page, 'Delete comment').click();
  await button(page, 'Delete').click();
  await button(page, 'All 2').click();
  await text(page, 'Is this the <b>new</b> address?').click();
  await button(page, 'This page').click();
  await text(page, 'Comments on page 5').waitFor();
  expect((await commentsOn(document)).map(({ authorId }) => authorId)).not.toContain(
    fernando.user.id,
  );
  expect(await field(page, 'Add a comment').inputValue()).toBe('');
});

test('a comment typed offline stays a draft for its page, over a restart, until it is posted', async () => {
  const document = await sentDocument();
  const page = await open({ as: fernando, path: documentPath(document, '?page=3') });
  await drawnPage(page, 3).waitFor();
  await page.context().setOffline(true);
  await text(page, 'kept as a draft').waitFor();
  await field(page, 'Add a comment').fill('Written on the plane');
  expect(await button(page, 'Post comment').isDisabled()).toBe(true);

  await page.context().setOffline(false);
  await text(page, 'kept as a draft').waitFor({ state: 'hidden' });
  await page.goto(documentPath(document));
  await drawnPage(page, 3).waitFor();
  await viewerIn(page).locator('.scroller').press('Home');
  await text(page, 'Draft for page 3').waitFor();
  expect(await commentsOn(document)).toEqual([]);

  await button(page, 'Post comment').click();
  await text(page, 'Comments on page 3').waitFor();
  expect(await commentsOn(document)).toMatchObject([{ page: 3, body: 'Written on the plane' }]);
});

test('a failed download can be retried, and a failed post keeps its text', async () => {
  const page = await open({ as: fernando });
  await page.route('**/original', route => route.abort(), { times: 1 });
  await page.goto(documentPath(await sentDocument(), '?page=1'));
  await button(page, 'Retry').click();
  await drawnPage(page, 1).waitFor();

  await page.route('**/comments', route => route.abort());
  await field(page, 'Add a comment').fill('Not lost');
  await button(page, 'Post comment').click();
  await text(page, 'Could not reach the server').waitFor();
  await text(page, 'Not lost').waitFor();
});

test('an observer reads comments and has no field', async () => {
  const document = await sentDocument();
  await comment(fernando, document, 1, 'Looks right');
  const page = await open({ as: kemper, path: documentPath(document) });
  await button(page, 'Comments: 1').click();
  await text(page, 'Looks right').waitFor();
  await text(page, 'As an observer').waitFor();
  expect(await field(page, 'Add a comment').count()).toBe(0);
});

test('voiding freezes the comments and leaves a draft readable', async () => {
  const document = await sentDocument();
  await comment(fernando, document, 1, 'Looks right');
  const page = await open({ as: fernando, path: documentPath(document, '?page=1') });
  await drawnPage(page, 1).waitFor();
  await field(page, 'Add a comment').fill('Too late');
  await xochilt.api('voidEnvelope', { id: document.envelopeId, body: { reason: 'Wrong year' } });

  await text(page, 'Comments are closed: the envelope was voided').waitFor();
  await text(page, 'Too late').waitFor();
  expect(await button(page, /^(Post|Delete) comment$/).count()).toBe(0);
});

test('the signed copy ends in its evidence pages', async () => {
  const { document } = await signedDocument([xochilt]);
  const page = await open({ as: xochilt, path: documentPath(document, '?copy=signed&page=3') });
  await viewerIn(page).getByText(xochilt.taxId).first().waitFor();
  await text(page, 'Comments are closed: the envelope is completed').waitFor();
  expect(await text(page, 'Comments on page 3').count()).toBe(1);
});

import { button, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { observer, reviewer, sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { documentPath, drawnPage } from '@test/support/viewer-screen';
import { expect, test } from 'vitest';

const { sandbox, open } = await startBrowserSuite();
const [xochilt, fernando, kemper] = await Promise.all(
  ['xochilt', 'fernando', 'kemper'].map(login => signIn(sandbox, login)),
);

const send = (...participants) =>
  sendEnvelope(xochilt, { documents: ['Lease.pdf', 'Annex.pdf'], participants });

test('a link to the first document counts as viewing, and leads through the next to Sign', async () => {
  const { id, documents } = await send(signatory(fernando));
  const page = await open({ as: fernando, path: documentPath(documents[0]) });
  await text(page, 'Document 1 of 2').waitFor();
  const status = async () => (await xochilt.api('getEnvelope', { id })).participants[0].status;
  await expect.poll(status, { timeout: 30_000 }).toBe('viewed');
  expect(await button(page, 'Sign').count()).toBe(0);

  await button(page, 'Next document').click();
  await text(page, 'Document 2 of 2').waitFor();
  await button(page, 'Sign').click();
  await page.waitForURL(`/envelope/${id}/sign`);
  await button(page, 'Close').click();
  await page.waitForURL(`/envelope/${id}`);
  await button(page, 'Back').click();
  await page.waitForURL('/');
});

test('Back from a linked document leads to its envelope, as does Done for an observer', async () => {
  const { id, documents } = await send(signatory(fernando), observer(kemper));
  for (const way of ['Back', 'Done']) {
    const page = await open({ as: kemper, path: documentPath(documents[1]) });
    await button(page, way).click();
    await page.waitForURL(`/envelope/${id}`);
  }
});

test('a reviewer is led to Approve once online, and a signatory not before their turn', async () => {
  const { id, documents } = await send(reviewer(kemper), signatory(fernando));
  const waiting = await open({ as: fernando, path: documentPath(documents[1]) });
  await button(waiting, 'Done').waitFor();

  const page = await open({ as: kemper, path: documentPath(documents[1]) });
  await drawnPage(page, 1).waitFor();
  await page.context().setOffline(true);
  await text(page, 'Needs a connection').waitFor();
  expect(await button(page, 'Approve').isDisabled()).toBe(true);
  await page.context().setOffline(false);
  await button(page, 'Approve').click();
  await page.waitForURL(`/envelope/${id}/approve`);
});

test('a document opened from Approve returns to that very screen', async () => {
  const { id } = await send(reviewer(kemper), signatory(fernando));
  const page = await open({ as: kemper, path: `/envelope/${id}/approve` });
  await button(page, /Annex\.pdf/).click();
  await drawnPage(page, 1).waitFor();
  await button(page, 'Approve').click();
  await page.waitForURL(`/envelope/${id}/approve`);
  expect(await page.getByLabel('Autograph pad').count()).toBe(1);
});

test('no control lies over the pages on a small phone', async () => {
  const { documents } = await send(signatory(fernando));
  const viewport = { width: 320, height: 568 };
  const page = await open({ as: fernando, path: documentPath(documents[0]), viewport });
  await text(page, '1 / 2').click();
  await button(page, 'Zoom in').waitFor();
  const pages = await page.locator('iframe:not([hidden])').boundingBox();
  for (const control of await page.getByRole('button').all()) {
    const { x, y, width, height } = await control.boundingBox();
    expect(y + height <= pages.y || y >= pages.y + pages.height).toBe(true);
    expect(x + width <= viewport.width && y + height <= viewport.height).toBe(true);
  }
});

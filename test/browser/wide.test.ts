import { expect, it } from 'vitest';
import { button, DESKTOP, field, PHONE, TABLET, text } from '@test/support/browser';
import { startBrowserSuite } from '@test/support/browser-suite';
import { reviewer, sendEnvelope, signatory } from '@test/support/envelopes';
import { signIn } from '@test/support/people';
import { signerOn } from '@test/support/signing-pages';
import { clausesPdf } from '@test/support/viewer-pdfs';
import { documentPath, drawnPage, viewerIn } from '@test/support/viewer-screen';

const { sandbox, open } = await startBrowserSuite();
const [xochilt, fernando, kemper] = await Promise.all(
  (['xochilt', 'fernando', 'kemper'] as const).map(login => signIn(sandbox, login)),
);
const loans = [];
for (let number = 10; number < 26; number++) {
  const participants = [signatory(fernando)];
  loans.unshift(await sendEnvelope(kemper, { title: `Loan ${number}`, participants }));
}
const POLL = { timeout: 45_000 };
const heading = (page, name) => page.getByRole('heading', { name, exact: true });

async function resizeThroughEveryLayout(page) {
  for (const size of [TABLET, PHONE, DESKTOP]) {
    // At a tablet's height the whole list fits, and has nowhere to be scrolled to.
    await page.setViewportSize({ ...DESKTOP, width: size.width });
    await page.locator('nav').waitFor({ state: size === DESKTOP ? 'attached' : 'detached' });
    await page.evaluate('new Promise(done => requestAnimationFrame(() => setTimeout(done)))');
  }
}

it('shows the rail, ten rows, the envelope and its document, and keeps the choice in the address', async () => {
  const page = await open({ as: kemper, viewport: DESKTOP });
  for (const { id, title } of loans.slice(0, 3)) {
    await button(page, new RegExp(title)).click();
    await page.waitForURL(`/envelope/${id}`);
    await expect.poll(() => page.title(), POLL).toBe(`${title} · Lacre`);
  }
  await drawnPage(page, 1).waitFor();
  const tenth = await button(page, /Loan 16/).boundingBox();
  expect(tenth.y + tenth.height).toBeLessThanOrEqual(DESKTOP.height);

  await button(page, 'Open in the viewer').click();
  await page.waitForURL(/document/);
  await page.goBack();
  await heading(page, 'Loan 23').waitFor();
  await page.goBack();
  await text(page, 'The envelope that you choose opens here').waitFor();
  await expect.poll(() => page.title(), POLL).toBe('Inbox · Lacre');

  await page.goto(`/envelope/${loans[1].id}`);
  await heading(page, 'Loan 24').waitFor();
  await button(page, /Loan 25/).waitFor();
  await button(page, 'Profile').click();
  await page.waitForURL('/profile');
  expect(await page.getByRole('heading', { name: 'Loan 24', includeHidden: true }).count()).toBe(0);
});

it('keeps the filter, the scroll, the page, an open sheet and its text through a resize', async () => {
  const page = await open({ as: fernando, viewport: DESKTOP, path: `/envelope/${loans[0].id}` });
  const filter = page.getByRole('radio', { name: /^To act/, includeHidden: true });
  const list = page.getByTestId('inbox-list');
  await filter.click();
  await button(page, /Loan 10/).waitFor();
  await viewerIn(page).getByText('Contrato').first().waitFor();
  await viewerIn(page).getByRole('document', { name: 'Contrato.pdf' }).press('End');
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('The amount is wrong');
  const scrolled = () => list.evaluate(element => element.scrollTop);
  await list.evaluate(element => (element.scrollTop = 80));
  expect(await scrolled()).toBe(80);

  await resizeThroughEveryLayout(page);
  expect(await field(page, 'Reason').inputValue()).toBe('The amount is wrong');
  expect(await filter.isChecked()).toBe(true);
  expect(await scrolled()).toBeGreaterThan(0);
  await drawnPage(page, 2).waitFor();
  const pages = viewerIn(page).getByRole('document', { name: 'Contrato.pdf' });
  expect(await pages.evaluate(element => element.scrollTop)).toBeGreaterThan(100);
});

it('keeps an autograph through a resize, and calls opened only the document that was shown', async () => {
  const { id } = await sendEnvelope(xochilt, {
    documents: ['Contrato.pdf', 'Anexo.pdf'],
    participants: [reviewer(xochilt), signatory(fernando)],
  });
  const page = await open({ as: xochilt, path: `/envelope/${id}/approve` });
  await signerOn(page).drawAutograph();
  await button(page, /Contrato.*Not opened/).waitFor();
  await resizeThroughEveryLayout(page);
  await button(page, /Contrato.*· Opened/).waitFor();
  await button(page, /Anexo.*Not opened/).waitFor();
  expect(await button(page, 'Approve').isEnabled()).toBe(true);
  await button(page, 'Next document').click();
  await button(page, /Anexo.*· Opened/).waitFor();
});

it('reminds and shares a link without the menu', async () => {
  const { id } = loans[5];
  const page = await open({ as: kemper, viewport: TABLET, path: `/envelope/${id}` });
  await button(page, 'Remind').click();
  await text(page, 'You can remind again in').waitFor();
  expect(await button(page, 'Remind').isDisabled()).toBe(true);
  expect((await kemper.api('getEnvelope', { id })).lastRemindedAt).not.toBeNull();
  await button(page, 'Share link').click();
  await text(page.getByRole('dialog'), fernando.name).waitFor();
});

it('still shows which notifications are new once one of them is open', async () => {
  const signer = await signIn(sandbox);
  for (const title of ['Lease', 'Minutes'])
    await sendEnvelope(fernando, { title, participants: [signatory(signer)] });
  const page = await open({ as: signer, viewport: DESKTOP, path: '/notifications' });
  const dots = page.getByTestId('event-list').getByRole('img', { name: 'Unread' });
  await dots.nth(1).waitFor();
  // Without its badge, so the server has them as read.
  await button(page, 'Notifications').waitFor();
  await button(page, /Minutes/).click();
  await heading(page, 'Minutes').waitFor();
  expect(await dots.count()).toBe(2);
});

it('does not call opened a document that its comments cover', async () => {
  const { documents } = await sendEnvelope(xochilt, { participants: [signatory(xochilt)] });
  const path = documentPath(documents[0], '?page=1');
  const page = await open({ as: xochilt, viewport: { width: 320, height: 480 }, path });
  await button(page, 'Find in the document').and(page.locator(':enabled')).waitFor();
  await button(page, 'Back').click();
  await button(page, 'Sign').click();
  await button(page, /Contrato.*Not opened/).waitFor();
});

it('pins the main button to the foot of a phone, and keeps it by its content at a desk', async () => {
  const page = await open({ path: '/verify' });
  const top = async () => (await button(page, 'Choose a file').boundingBox()).y;
  expect(await top()).toBeGreaterThan(PHONE.height * 0.75);
  await page.setViewportSize(DESKTOP);
  await text(page, 'Or drag and drop here').waitFor();
  expect(await top()).toBeLessThan(DESKTOP.height * 0.6);
});

it('draws only the thumbnails in view of 2,000 pages, and follows them', async () => {
  const { documents } = await sendEnvelope(xochilt, {
    documents: [{ name: 'Largo.pdf', bytes: clausesPdf(2000) }],
    participants: [signatory(xochilt)],
  });
  const path = documentPath(documents[0], '?page=1500');
  const page = await open({ as: xochilt, viewport: DESKTOP, path });
  const thumbnails = viewerIn(page).getByRole('navigation').getByRole('button');
  await thumbnails.filter({ hasText: '1498' }).locator('canvas').waitFor();
  expect(await thumbnails.count()).toBeLessThan(10);
  await thumbnails.filter({ hasText: '1498' }).click();
  await text(page, '1498 / 2000').waitFor();
});

it('gives a tablet larger type, and a phone on its side one column', async () => {
  const sizeOf = async options => {
    const page = await open({ as: kemper, ...options, screen: options.viewport });
    const title = heading(page, 'Inbox');
    const fontSize = await title.evaluate(
      element => element.ownerDocument.defaultView.getComputedStyle(element).fontSize,
    );
    return [fontSize, await text(page, 'opens here').count()];
  };
  const touch = { hasTouch: true, isMobile: true };
  expect(await sizeOf({ viewport: TABLET })).toEqual(['28px', 1]);
  expect(await sizeOf({ viewport: TABLET, ...touch })).toEqual(['34px', 1]);
  expect(await sizeOf({ viewport: { width: 844, height: 390 }, ...touch })).toEqual(['28px', 0]);
});

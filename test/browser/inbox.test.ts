import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { button, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { createDraft, reviewer, sendEnvelope, sign, signatory } from '../support/envelopes';
import { signIn } from '../support/people';
import { waitFor } from '../support/wait-for';

const { sandbox, open } = await startBrowserSuite();
const xochilt = await signIn(sandbox);
const fernando = await signIn(sandbox, 'fernando');

const toSign = (title: string) =>
  sendEnvelope(xochilt, { title, participants: [signatory(xochilt)] });
await xochilt.api('voidEnvelope', { id: (await toSign('Adenda')).id, body: { reason: 'Old' } });
await sign(xochilt, await toSign('Convenio'));
await createDraft(xochilt, { title: 'Poder' });
await sendEnvelope(xochilt, { title: 'Acta', participants: [signatory(fernando)] });
await sendEnvelope(fernando, {
  title: 'Aviso',
  participants: [reviewer(xochilt), signatory(fernando)],
});
const signable = [await toSign('Pagaré'), await toSign('Suministro')];

const list = (page: Page) => page.getByTestId('inbox-list');
const filter = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function expectTitles(page: Page, titles: string[]) {
  const shown = async () =>
    (await list(page).getByRole('button').filter({ hasText: '·' }).allInnerTexts()).map(
      row => row.split('\n')[0],
    );
  await expect.poll(shown, { timeout: 30_000 }).toEqual(titles);
}

it('sorts envelopes under the filters, each row with role, status and progress', async () => {
  const page = await open({ as: xochilt });
  await button(page, /^Convenio Signatory · Party · .+ Completed 1 of 1$/).waitFor();
  const expected = {
    'To act 3': ['Suministro', 'Pagaré', 'Aviso'],
    'Waiting on others': ['Acta'],
    Completed: ['Convenio'],
    Drafts: ['Poder'],
    Voided: ['Adenda'],
  };
  for (const [name, titles] of Object.entries(expected)) {
    await filter(page, name);
    await expectTitles(page, titles);
  }
});

it('searches by title and tax ID, ignoring case and accents', async () => {
  const page = await open({ as: xochilt });
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill(' PAGARE ');
  await expectTitles(page, ['Pagaré']);
  await page.getByRole('searchbox').fill('canf770131');
  await expectTitles(page, ['Aviso', 'Acta']);
  await page.getByRole('searchbox').fill('100% & nothing');
  await text(page, 'Nothing found').waitFor();
  await button(page, 'Stop searching').click();
  await text(page, 'Poder').waitFor();
});

it('hands the envelopes to sign, and none to approve, to batch signing', async () => {
  const page = await open({ as: xochilt });
  await filter(page, 'To act 3');
  for (const name of ['Sign several', 'Select all', 'Sign 2 envelopes'])
    await button(page, name).click();
  await page.waitForURL(/batch-sign/);
  expect(new URL(page.url()).searchParams.get('ids')).toBe(`${signable[1].id},${signable[0].id}`);
});

it('stays readable offline, under filters that were never opened too, and deletes nothing', async () => {
  const page = await open({ as: xochilt });
  await text(page, 'Poder').waitFor();
  await page.context().setOffline(true);
  await text(page, 'You are offline').waitFor();
  await filter(page, 'Drafts');
  await expectTitles(page, ['Poder']);
  await button(page, 'Delete draft Poder').click();
  await text(page, 'Connect to the internet to do this').waitFor();
  expect(await button(page, 'Delete').isDisabled()).toBe(true);
});

it('offers a retry when the server cannot be reached', async () => {
  const page = await open({ as: xochilt });
  await page.route(/filter=voided/, route => route.abort());
  await filter(page, 'Voided');
  await text(page, 'Could not reach the server').waitFor();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expectTitles(page, ['Adenda']);
});

it('deletes a draft by a swipe or by its button, after asking', async () => {
  const creator = await signIn(sandbox);
  for (const title of ['Kept', 'Pressed', 'Swiped'])
    await createDraft(creator, { title, documents: [] });
  const page = await open({ as: creator });

  await text(page, 'Swiped').hover({ position: { x: 280, y: 10 } });
  await page.mouse.down();
  await page.mouse.move(60, (await text(page, 'Swiped').boundingBox())!.y + 10, { steps: 12 });
  await page.mouse.up();
  await button(page, 'Delete').click();
  await expectTitles(page, ['Pressed', 'Kept']);

  await button(page, 'Delete draft Kept').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete draft Pressed').click();
  await button(page, 'Delete').click();
  await expectTitles(page, ['Kept']);
  expect((await creator.api('listEnvelopes', { query: {} })).items).toHaveLength(1);
});

it('scrolls through every page with few rows alive, and catches up back at the top', async () => {
  const creator = await signIn(sandbox);
  for (let n = 0; n < 130; n++)
    await createDraft(creator, { title: n ? `Draft ${n}` : 'Oldest', documents: [] });
  const page = await open({ as: creator });
  await waitFor('the last row', async () => {
    await list(page).evaluate(element => (element.scrollTop += 1500));
    return text(page, 'Oldest').isVisible();
  });
  expect(await button(page, /^Delete draft/).count()).toBeLessThan(65);

  await sendEnvelope(fernando, { title: 'Just arrived', participants: [signatory(creator)] });
  await page.getByRole('tab', { name: '1 Notifications unread' }).waitFor();
  await list(page).evaluate(element => (element.scrollTop = 0));
  await text(page, 'Just arrived').waitFor();
});

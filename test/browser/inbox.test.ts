import type { Page, Route } from 'playwright-core';
import { expect, it } from 'vitest';
import { bytesOf, watchTraffic } from '../support/api-traffic';
import { button, field, signInOnPage, text } from '../support/browser';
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

it('offline, finds a saved row, which opens as the Inbox shows it and with its comments', async () => {
  const signer = await signIn(sandbox);
  const { id, documents } = await sendEnvelope(fernando, {
    title: 'Cesión',
    participants: [signatory(signer)],
  });
  await createDraft(signer, { title: 'Poder', documents: [] });
  const page = await open({ as: signer });
  await Promise.all([page.waitForResponse(/\/original$/), button(page, /^Cesión/).click()]);
  await text(page, 'Party · Viewed').waitFor();
  await button(page, 'Back').click();
  await fernando.api('postComment', { id: documents[0].id, body: { page: 1, body: 'Old rent' } });
  await fernando.api('voidEnvelope', { id, body: { reason: 'Wrong year' } });
  await button(page, /^Cesión .+ Voided/).waitFor();
  await page.waitForFunction(() => localStorage['lacre.v1.reads'].includes('Old rent'));

  await page.context().setOffline(true);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('nothing');
  await text(page, 'Nothing found on this device').waitFor();
  await page.getByRole('searchbox').fill('CESION ñabarro');
  await expectTitles(page, ['Cesión']);
  await button(page, /^Cesión/).click();
  await text(page, 'voided this envelope: Wrong year').waitFor();
  await button(page, /^Contrato.pdf/).click();
  await button(page, 'Comments: 1').click();
  await text(page, 'Old rent').waitFor();
});

it('offline, finds a row that was never opened, and says that the rest of it is not saved', async () => {
  const page = await open({ as: xochilt });
  await text(page, 'Poder').waitFor();
  await page.context().setOffline(true);
  await button(page, 'Search').click();
  await page.getByRole('searchbox').fill('acta canf770131');
  await expectTitles(page, ['Acta']);
  await button(page, /^Acta/).click();
  await text(page, 'In progress · 0 of 1 signed').waitFor();
  await text(page, 'Its documents and participants are not saved on this device').waitFor();
  await page.context().setOffline(false);
  await button(page, /^Contrato.pdf/).waitFor();
});

it('opens a row before the server has answered, and offers a retry if it fails', async () => {
  const page = await open({ as: xochilt });
  const envelope = `**/envelopes/${signable[0].id}`;
  const held = new Promise<Route>(hold => page.route(envelope, hold, { times: 1 }));
  await button(page, /^Pagaré/).click();
  await page.getByRole('heading', { name: 'Pagaré' }).waitFor();
  await text(page, 'Your turn · 0 of 1 signed').waitFor();
  await page.route(envelope, route => route.abort());
  await (await held).abort();
  await text(page, 'Could not reach the server').waitFor();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await button(page, /^Contrato.pdf/).waitFor();
});

it('fetches one row after an event, and nothing to go back to a filter', async () => {
  const signer = await signIn(sandbox);
  const { id } = await sendEnvelope(fernando, { title: 'Acta', participants: [signatory(signer)] });
  const page = await open({ as: signer });
  const fetched = watchTraffic(page);
  await expectTitles(page, ['Acta']);
  await filter(page, 'Voided');
  await fetched();

  await fernando.api('voidEnvelope', { id, body: { reason: 'Wrong year' } });
  await expectTitles(page, ['Acta']);
  await text(page, /^To act$/).waitFor();
  await filter(page, 'All');
  await button(page, /^Acta .+ Voided/).waitFor();
  const replies = await fetched();
  expect(replies.map(({ path }) => path)).toEqual(['/events', '/envelopes/summaries/by-id']);
  expect(bytesOf(replies)).toBeLessThan(2000);
});

it('says that its rows may be behind while a change cannot be read', async () => {
  const creator = await signIn(sandbox);
  const page = await open({ as: creator });
  await text(page, 'No envelopes yet').waitFor();
  await watchTraffic(page)();
  await page.route(/by-id/, route => route.abort());
  await createDraft(creator, { title: 'Poder', documents: [] });
  await text(page, 'Could not reach the server').waitFor();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expectTitles(page, ['Poder']);
  await text(page, 'Could not reach the server').waitFor({ state: 'hidden' });
});

it('reads nothing twice after signing in', async () => {
  const signer = await signIn(sandbox);
  await sendEnvelope(fernando, {
    title: 'Acta',
    participants: [signatory(signer)],
    sendMail: false,
  });
  const page = await open();
  await field(page, 'E-mail').waitFor();
  const fetched = watchTraffic(page);
  await signInOnPage(page, sandbox, { email: signer.email });
  await expectTitles(page, ['Acta']);
  const paths = (await fetched()).map(({ path }) => path).filter(path => path !== '/events');
  expect(paths).toContain('/envelopes/summaries');
  expect(paths).toEqual([...new Set(paths)]);
});

it('says that a server without summaries needs updating, beside the rows that were saved', async () => {
  const page = await open({ as: xochilt });
  await page.waitForFunction(() => localStorage['lacre.v1.reads']?.includes('Poder'));
  const json = { error: { code: 'not_found', message: 'This does not exist' } };
  await page.route(/\/envelopes\/summaries/, route => route.fulfill({ status: 404, json }));
  await page.reload();
  await text(page, 'This app is newer than its server').waitFor();
  await text(page, 'Poder').waitFor();
  await filter(page, 'Voided');
  await text(page, 'Poder').waitFor({ state: 'hidden' });
  await text(page, 'This app is newer than its server').waitFor();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expectTitles(page, ['Adenda']);
});

it('reads on when every row of a page leaves, and never says that there are none', async () => {
  const creator = await signIn(sandbox);
  const drafts = [];
  for (let n = 0; n < 26; n++)
    drafts.push(await createDraft(creator, { title: `Draft ${n}`, documents: [] }));
  const page = await open({ as: creator });
  const fetched = watchTraffic(page);
  await text(page, 'Draft 25').waitFor();
  await fetched();
  const held = new Promise<Route>(hold => page.route(/cursor=/, hold, { times: 1 }));
  for (const { id } of drafts.slice(1)) await creator.api('deleteEnvelope', { id });
  await expectTitles(page, []);
  expect(await text(page, 'No envelopes yet').count()).toBe(0);
  await (await held).continue();
  await expectTitles(page, ['Draft 0']);
});

it('finds the envelopes to sign behind pages of others to approve', async () => {
  const signer = await signIn(sandbox);
  const sendTo = (title: string, ...participants) =>
    sendEnvelope(fernando, { title, participants, sendMail: false });
  await sendTo('Oldest', signatory(signer));
  for (let n = 0; n < 75; n++) await sendTo('Aviso', reviewer(signer), signatory(fernando));
  for (const title of ['Acta', 'Poder']) await sendTo(title, signatory(signer));
  const page = await open({ as: signer });
  await filter(page, 'To act 78');
  await button(page, 'Sign several').click();
  await page.getByRole('checkbox', { name: /^Oldest/ }).waitFor();
});

it('has a banner while only the server is down, and catches up when it is back', async () => {
  const signer = await signIn(sandbox);
  const draft = await createDraft(signer, { title: 'Poder', documents: [] });
  const page = await open({ as: signer });
  await page.waitForFunction(() => localStorage['lacre.v1.reads']?.includes('Poder'));
  await page.route(/\/(envelopes|events|me|capabilities)\b/, route =>
    route.fulfill({ status: 502, body: 'Bad gateway' }),
  );
  await page.reload();
  const banner = text(page, 'The server is not answering');
  await banner.waitFor();
  await signer.api('deleteEnvelope', { id: draft.id });
  await createDraft(signer, { title: 'Acta', documents: [] });
  await filter(page, 'Drafts');
  await expectTitles(page, ['Poder']);

  await page.unrouteAll();
  await banner.waitFor({ state: 'hidden' });
  await expectTitles(page, ['Acta']);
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

it('scrolls through every page with few rows alive, and keeps far rows and the count true', async () => {
  const creator = await signIn(sandbox);
  const oldest = await sendEnvelope(fernando, {
    title: 'Oldest',
    participants: [signatory(creator)],
  });
  for (let n = 1; n < 130; n++) await createDraft(creator, { title: `Draft ${n}`, documents: [] });
  const page = await open({ as: creator });
  await waitFor('the last row', async () => {
    await list(page).evaluate(element => (element.scrollTop += 1500));
    return text(page, 'Oldest').isVisible();
  });
  expect(await button(page, /^Delete draft/).count()).toBeLessThan(65);

  await fernando.api('voidEnvelope', { id: oldest.id, body: { reason: 'Old' } });
  await button(page, /^Oldest .+ Voided/).waitFor();
  await text(page, /^To act$/).waitFor();
  await sendEnvelope(fernando, { title: 'Just arrived', participants: [signatory(creator)] });
  await text(page, 'To act 1').waitFor();
  await list(page).evaluate(element => (element.scrollTop = 0));
  await button(page, /^Just arrived/).click();
  await text(page, 'Your turn · 0 of 1 signed').waitFor();
});

import type { Page } from 'playwright-core';
import { expect, it } from 'vitest';
import { button, field, text } from '../support/browser';
import { startBrowserSuite } from '../support/browser-suite';
import { createDraft, fileOf, sendEnvelope, signatory } from '../support/envelopes';
import { loseReplies } from '../support/lost-replies';
import { signIn } from '../support/people';
import { addMember, foundTeam } from '../support/teams';

const { sandbox, open } = await startBrowserSuite();
const { database } = sandbox.server.services;
const documents = [await fileOf('Contrato.pdf')];

const borrower = (n: number) =>
  signatory({ name: `Borrower ${n}`, email: `borrower${n}@example.com`, taxId: 'CACX7605101P8' });

async function lend(sender, count: number, fields = {}) {
  const loans = [];
  for (let n = 1; n <= count; n++) {
    const participants = [borrower(n)];
    loans.push(
      await sendEnvelope(sender, { title: `Loan ${n}`, documents, participants, ...fields }),
    );
  }
  return loans;
}

async function press(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).click();
}

async function expectTitles(page: Page, titles: string[]) {
  const shown = async () =>
    (await page.getByTestId('inbox-row').allInnerTexts()).map(row => row.split('\n')[0]);
  await expect.poll(shown, { timeout: 30_000 }).toEqual(titles);
}

async function countsOf(type, envelopes) {
  const events = await database.selectFrom('events').selectAll().where('type', '=', type).execute();
  return envelopes.map(({ id }) => events.filter(({ envelopeId }) => envelopeId === id).length);
}

const lender = await signIn(sandbox);
const loans = await lend(lender, 27);

it('reminds a whole list beyond its loaded rows, and says which it left out', async () => {
  await lender.api('remindEnvelope', { id: loans[5].id });
  const page = await open({ as: lender });
  await page.route(/cursor=/, route => route.fulfill({ status: 500, json: {} }));
  await press(page, 'Inbox options', 'Select envelopes', 'Select all');
  await text(page, 'Not all are selected').waitFor();
  await text(page, '25 selected').waitFor();

  await page.unrouteAll();
  await press(page, 'Select all', 'Remind');
  await text(page, /less than an hour ago\s+• Loan 6 · Borrower 6/).waitFor();
  await button(page, 'Send 26 reminders').dblclick();
  await text(page, '26 reminders on their way').waitFor();
  await press(page, 'Done');
  await button(page, 'New envelope').waitFor();
  expect(await countsOf('reminded', loans)).toEqual(loans.map(() => 1));
});

it('voids each once when replies are lost, and claims only what it knows', async () => {
  const sender = await signIn(sandbox);
  const four = await lend(sender, 4);
  const page = await open({ as: sender });
  await press(page, 'Inbox options', 'Select envelopes', 'Select all', 'Void');
  await field(page, 'Reason').fill('Wrong rate');
  await sender.api('voidEnvelope', { id: four[0].id, body: { reason: 'Elsewhere' } });
  const replies = await loseReplies(page, 'voidEnvelope');
  await press(page, 'Void 4 envelopes');
  await text(page, '2 not confirmed').waitFor();
  await text(page, '2 still to do').waitFor();

  replies.mend();
  await press(page, 'Continue');
  await text(page, '3 envelopes voided').waitFor();
  await text(page, /not in progress\s+• Loan 1/).waitFor();
  expect(await countsOf('voided', four)).toEqual([1, 1, 1, 1]);
});

it('downloads the chosen envelopes, and exports what a search finds', async () => {
  const page = await open({ as: lender });
  async function exportedTitles() {
    const [download] = await Promise.all([page.waitForEvent('download'), press(page, /CSV/)]);
    const csv = Buffer.concat(await (await download.createReadStream()).toArray()).toString();
    await page.goto('/');
    return csv.match(/Loan \d+/g);
  }
  await press(page, 'Inbox options', 'Select envelopes');
  const { items } = await lender.api('listEnvelopes');
  for (const at of [0, 2]) await page.getByRole('checkbox').nth(at).click();
  await press(page, 'Download');
  expect((await exportedTitles()).sort()).toEqual([items[0].title, items[2].title].sort());

  await press(page, 'Search');
  await page.getByRole('searchbox').fill('borrower3@example.com');
  await expectTitles(page, ['Loan 3']);
  await press(page, 'Inbox options', 'Export');
  expect(await exportedTitles()).toEqual(['Loan 3']);
});

it('shows a team’s work by batch, sender and dates, and never hides what waits for me', async () => {
  const [admin, member] = [await signIn(sandbox), await signIn(sandbox, 'fernando')];
  const { id: teamId } = await foundTeam(admin);
  await addMember(admin, { id: teamId }, member);
  const bulkSendId = crypto.randomUUID();
  const { id } = await createDraft(member, { title: 'Batch', teamId, participants: [borrower(9)] });
  await database.updateTable('envelopes').set({ bulkSendId }).where('id', '=', id).execute();
  await member.api('sendEnvelope', { id });
  await lend(admin, 1, { teamId });
  await sendEnvelope(member, { title: 'Private', documents, participants: [signatory(admin)] });

  const page = await open({ as: admin, path: `/?bulkSendId=${bulkSendId}&bulkTeamId=${teamId}` });
  await button(
    page,
    /^Batch Sent by Fernando .+ Borrower 9 · not opened In progress 0 of 1$/,
  ).waitFor();
  await expectTitles(page, ['Batch']);
  await press(page, 'Clear filter: One bulk send');
  await button(page, 'Switch team: Kemper Urgate').waitFor();
  await expectTitles(page, ['Loan 1', 'Batch']);

  await press(page, 'Inbox options', 'Filter envelopes');
  await page.getByRole('radio', { name: member.email }).click();
  await press(page, 'Show envelopes');
  await expectTitles(page, ['Batch']);

  await press(page, 'Inbox options', 'Filter envelopes');
  await page.getByRole('radio', { name: 'Choose dates' }).click();
  await field(page, 'Last day').fill('2021-03-31');
  await text(page, 'The last day comes before the first').waitFor();
  await field(page, 'First day').fill('2021-01-01');
  await press(page, 'Show envelopes');
  await text(page, 'No envelope fits these filters').waitFor();
  await press(page, /^Clear filter: Fernando/, 'Clear filter: 1 Jan 2021 – 31 Mar 2021');
  await expectTitles(page, ['Loan 1', 'Batch']);

  const toAct = page.getByRole('radio', { name: 'To act 1' });
  const { x, width } = (await toAct.boundingBox())!;
  expect(x + width, 'in view on the narrowest phone').toBeLessThan(320);
  await toAct.click();
  await expectTitles(page, ['Private']);
  await page.context().setOffline(true);
  await text(page, 'You are offline').waitFor();
  await page.getByRole('radio', { name: 'Waiting on others' }).click();
  await expectTitles(page, ['Loan 1', 'Batch']);
});

it('at a desk, shows ten rows and opens one by keyboard alone', async () => {
  const page = await open({ as: lender, viewport: { width: 1440, height: 900 } });
  const rows = page.getByTestId('inbox-row');
  const tenth = (await rows.nth(9).boundingBox())!;
  expect(tenth.y + tenth.height).toBeLessThanOrEqual(900);
  await rows.first().focus();
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp', 'Enter']) await page.keyboard.press(key);
  await page.waitForURL(new RegExp((await lender.api('listEnvelopes')).items[1].id));
  await rows.nth(1).and(page.locator('[aria-current=true]')).waitFor();
});

it('fills in someone who was sent to before, with their tax ID', async () => {
  const sender = await signIn(sandbox);
  await lend(sender, 2);
  const { id } = await createDraft(sender, { documents: [], participants: [borrower(1)] });
  const page = await open({ as: sender, path: `/draft/${id}` });
  await press(page, 'Add participant');
  await field(page, 'E-mail').fill('borrow');
  const suggestions = page.getByRole('group', { name: 'Sent to before' }).getByRole('button');
  // There is just one, as the other is in the envelope already.
  await suggestions.click();
  await press(page, 'Add');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  expect((await sender.api('getEnvelope', { id })).participants).toMatchObject([
    borrower(1),
    borrower(2),
  ]);
});

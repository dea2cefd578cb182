import { MAX_BULK_RECIPIENTS_AN_HOUR } from '@core/limits';
import { sendRows } from '@server/features/bulk-sends/send-rows';
import { DAY_MS, HOUR_MS } from '@server/platform/time';
import { suspendAccount } from '@server/store/accounts/suspension';
import { removeTemplatesOf } from '@server/workflows/remove-templates';
import {
  checkLoans,
  envelopesOfBatch,
  loanPdf,
  loansOf,
  saveLoanTemplate,
  sheetOf,
  sheetUpload,
  textOfPdf,
  whenAtRest,
} from '@test/support/bulk-sends';
import { download, observer, sha256, signatory } from '@test/support/envelopes';
import { addMember, foundTeam } from '@test/support/teams';
import { afterAll, describe, expect, it } from 'vitest';
import { openOffice, OTHER_TAX_ID, send, signInAll, withReason } from './office';

const office = await openOffice({ now: '2027-03-02T18:00:00Z' });
afterAll(() => office.close());
const { services } = office;
const [sender, stranger] = await signInAll(office, 'Sender', 'Stranger');
const template = await saveLoanTemplate(sender);

const sendAll = async (person, { id }, body = {}) =>
  whenAtRest(person, await person.api('startBulkSend', { id, body }));
const unsentRowsOf = ({ id }) =>
  services.database.selectFrom('unsentRows').selectAll().where('bulkSendId', '=', id).execute();
const addressesOf = async (person, batch) =>
  (await envelopesOfBatch(person, batch)).map(({ participants }) => participants[0].email);

/** A batch of five that the hourly limit has halted after exactly two. */
async function haltedBatch(person, from) {
  const uses = MAX_BULK_RECIPIENTS_AN_HOUR - 2;
  await services.limiter.count(`bulk:${person.id}`, HOUR_MS, { uses });
  const loans = loansOf(person.id, 5);
  const batch = await checkLoans(person, from ?? (await saveLoanTemplate(person)), loans);
  return { ...(await sendAll(person, batch)), emails: loans.map(({ email }) => email) };
}

describe('checking a sheet', () => {
  it('names the row, column and cause of every problem, and sends nothing', async () => {
    const watched = await saveLoanTemplate(sender, { others: [observer(stranger)] });
    const faults = [
      {},
      { email: 'nobody' },
      { taxId: 'CACX76O5101P8', amount: '' },
      { email: stranger.email },
      { amount: 'W'.repeat(300) },
    ];
    const loans = loansOf('faulty', 5).map((loan, at) => ({ ...loan, ...faults[at] }));
    const csv = `Préstamos de enero\n\n${sheetOf(loans)}`;
    const batch = await sender.api('createBulkSend', sheetUpload(watched, csv));
    const problem = (row, column, words) => ({
      row,
      column,
      message: expect.stringContaining(words),
    });
    expect(batch).toMatchObject({ status: 'has_problems', rowCount: 5, problemRowCount: 4 });
    expect(batch.problems).toEqual([
      problem(5, 'Deudor correo', 'e-mail such as'),
      problem(6, 'Monto', 'required'),
      problem(6, 'Deudor RFC', 'letter O'),
      problem(7, 'Deudor correo', '“Stranger” has this e-mail'),
      problem(8, 'Monto', 'does not fit'),
    ]);
    const inSpanish = await sender.api('getBulkSend', batch, { 'accept-language': 'es' });
    expect(inSpanish.problems[4].message).toContain('No cabe');
    expect(await sender.outcome('startBulkSend', batch)).toBe('409 sheet_has_problems');

    const preview = { id: batch.id, row: 8, documentId: batch.documents[0].id };
    expect(textOfPdf(await sender.api('previewBulkSendRow', preview))).toBe('F-0005');
    expect(await stranger.outcome('previewBulkSendRow', preview)).toBe('404 not_found');
  });

  it('takes its own sample once that has a row, and not before', async () => {
    const sample = (await sender.api('downloadSampleCsv', template)).toString();
    const check = csv => sender.api('createBulkSend', sheetUpload(template, csv));
    expect(await check(sample)).toMatchObject({ status: 'has_problems', rowCount: 0 });
    const row = Object.values(loansOf('sample', 1)[0]).join(',');
    expect(await check(sample + row)).toMatchObject({ status: 'ready', rowCount: 1 });
  });

  it('warns of repeats, of what was sent and of check digits, and can leave repeats out', async () => {
    const [sent, voided, fresh] = loansOf('again', 3);
    const first = await sendAll(sender, await checkLoans(sender, template, [sent, voided]));
    await sender.api('voidEnvelope', withReason((await envelopesOfBatch(sender, first))[1]));

    const mistyped = { ...fresh, taxId: 'CACX7605101P9' };
    const retyped = { ...mistyped, email: fresh.email.toUpperCase() };
    const batch = await checkLoans(sender, template, [sent, voided, mistyped, retyped]);
    expect(batch).toMatchObject({ status: 'ready', repeatedCount: 2 });
    expect(batch.warnings.map(({ row, kind }) => `${row} ${kind}`)).toEqual([
      '2 already_sent',
      '4 tax_id',
      '5 repeated',
      '5 tax_id',
    ]);
    const done = await sendAll(sender, batch, { skipRepeated: true });
    expect(done).toMatchObject({ status: 'done', sentCount: 2, skippedCount: 2 });
    expect(await addressesOf(sender, batch)).toEqual([voided.email, fresh.email]);

    const nothingNew = await checkLoans(sender, template, [sent]);
    const skipped = await sendAll(sender, nothingNew, { skipRepeated: true });
    expect(skipped).toMatchObject({ status: 'done', sentCount: 0 });
  });
});

describe('sending', () => {
  it('gives each row its own documents once, as checked, whatever runs twice', async () => {
    const twoFiles = await saveLoanTemplate(sender, { files: [loanPdf(), loanPdf(['Folio'])] });
    const loans = loansOf('own', 30);
    const batch = await checkLoans(sender, twoFiles, loans);
    const { id } = batch;
    expect(batch).toMatchObject({ firstRow: 2, lastRow: 31, recordCount: 120 });
    expect(await sender.api('getBulkSendRow', { id, row: 31 })).toMatchObject({
      title: 'Préstamo F-0030',
      previousRow: 30,
      nextRow: null,
    });
    const documentId = batch.documents[0].id;
    const preview = await sender.api('previewBulkSendRow', { id, row: 31, documentId });
    await sender.api('deleteTemplate', twoFiles);

    await Promise.all([1, 2, 3].map(() => sender.api('startBulkSend', { id })));
    // As when a lease runs out and another server takes up the same job.
    await sendRows.run(services, { bulkSendId: id, step: 1 });
    expect(await sendAll(sender, batch)).toMatchObject({ status: 'done', sentCount: 30 });
    await office.runDueJobs();

    const envelopes = await envelopesOfBatch(sender, batch);
    expect(envelopes).toHaveLength(30);
    for (const [at, { participants, documents }] of envelopes.entries()) {
      const { email, folio, amount } = loans[at];
      const files = await Promise.all(documents.map(each => download(sender, each.id, 'original')));
      expect(files.map(textOfPdf)).toEqual([`${folio} ${amount}`, folio]);
      expect(participants).toMatchObject([{ email }]);
      expect(await office.mailTo(email)).toHaveLength(1);
    }
    expect(envelopes[29].documents[0].sha256).toBe(sha256(preview));
    expect(await unsentRowsOf(batch)).toEqual([]);
  });

  it('sends a row once when two batches that skip repeats both have it', async () => {
    const loans = loansOf('twice', 4);
    const batches = await Promise.all([1, 2].map(() => checkLoans(sender, template, loans)));
    const body = { skipRepeated: true, sendMail: false };
    const done = await Promise.all(batches.map(batch => sendAll(sender, batch, body)));
    expect(done[0].sentCount + done[1].sentCount).toBe(4);
    await office.runDueJobs();
    expect(await office.mailTo(loans[0].email)).toEqual([]);
  });

  it('tells its sender of the batch and not of each envelope, and others of theirs', async () => {
    const [lender, witness] = await signInAll(office, 'Lender', 'Witness');
    const others = [signatory(lender, 'party', OTHER_TAX_ID), observer(witness)];
    const own = await saveLoanTemplate(lender, { others, ordering: 'parallel' });
    const query = { changesSince: (await lender.api('listEvents')).changeCursor };
    await sendAll(lender, await checkLoans(lender, own, loansOf('quiet', 3)), { sendMail: false });
    expect(await lender.api('listEvents', { query })).toMatchObject({
      items: [],
      changes: [{ subject: 'bulk_sends' }],
    });
    expect((await lender.api('listEnvelopes')).toActCount).toBe(3);
    expect((await witness.api('listEvents')).items).toHaveLength(3);

    const mailed = await sendAll(lender, await checkLoans(lender, own, loansOf('mailed', 1)));
    const [envelope] = await envelopesOfBatch(lender, mailed);
    expect(await office.mailAbout(envelope, witness)).toHaveLength(1);
    expect(await office.mailAbout(envelope, lender)).toEqual([]);
  });
});

describe('a batch that has halted', () => {
  it('goes on by itself after the hourly limit, which leaves single envelopes alone', async () => {
    const person = await office.signIn('Busy');
    const batch = await haltedBatch(person);
    expect(batch).toMatchObject({ status: 'halted', haltReason: 'rate_limited', sentCount: 2 });
    expect((await send(person, [signatory(stranger)])).status).toBe('in_progress');
    await office.advance(2 * HOUR_MS);
    expect(await person.api('getBulkSend', batch)).toMatchObject({
      status: 'done',
      haltReason: null,
    });
    expect(await addressesOf(person, batch)).toEqual(batch.emails);
  });

  it('names a row that cannot be made after all, and sends the others past it', async () => {
    const loans = loansOf('refused', 4);
    const batch = await checkLoans(sender, template, loans);
    // As if a release that checks less had stored it.
    const { entryJson } = (await unsentRowsOf(batch)).find(({ rowNumber }) => rowNumber === 3);
    await services.database
      .updateTable('unsentRows')
      .set({ entryJson: entryJson.replace('2.50', '🦄') })
      .where('entryJson', '=', entryJson)
      .execute();
    const halted = { status: 'halted', haltMessage: expect.stringContaining('row 3 could not') };
    expect(await sendAll(sender, batch)).toMatchObject({ ...halted, sentCount: 1 });
    expect(await sendAll(sender, batch)).toMatchObject({ ...halted, sentCount: 3 });
    expect(await addressesOf(sender, batch)).toEqual([0, 2, 3].map(at => loans[at].email));
  });

  it('stays still once stopped, and goes on from there when asked', async () => {
    const person = await office.signIn('Careful');
    const batch = await haltedBatch(person);
    await person.api('stopBulkSend', batch);
    await office.advance(2 * HOUR_MS);
    expect(await person.api('getBulkSend', batch)).toMatchObject({
      status: 'stopped',
      sentCount: 2,
    });
    await sendAll(person, batch);
    expect(await addressesOf(person, batch)).toEqual(batch.emails);
  });

  it('sends no more for a sender who was suspended or has left, and its managers see why', async () => {
    const [admin, leaver, suspended] = await signInAll(office, 'Admin', 'Leaver', 'Suspended');
    const team = await foundTeam(admin);
    const { id: memberId } = await addMember(admin, team, leaver);
    await addMember(admin, team, suspended);
    const shared = await saveLoanTemplate(admin, { teamId: team.id });
    const left = await haltedBatch(leaver, shared);
    await haltedBatch(suspended, shared);
    const unsent = await checkLoans(leaver, shared, loansOf('private', 1));
    expect(await admin.outcome('getBulkSend', unsent)).toBe('404 not_found');
    expect(await suspended.outcome('stopBulkSend', left)).toBe('404 not_found');
    expect(await admin.outcome('startBulkSend', left)).toBe('403 forbidden');

    await admin.api('removeMember', { id: team.id, memberId });
    await suspendAccount(services, suspended.email);
    await office.advance(2 * HOUR_MS);
    expect((await admin.api('listBulkSends')).items).toMatchObject([
      { status: 'halted', sentCount: 2, haltReason: 'account_suspended', resumesAt: null },
      { status: 'halted', sentCount: 2, haltMessage: 'Its sender is no longer in the team' },
    ]);
    expect((await leaver.api('listBulkSends')).items).toEqual([]);
    expect(await leaver.outcome('getBulkSend', left)).toBe('404 not_found');
  });

  it('is held to its team’s budget before it starts and as it goes', async () => {
    const admin = await office.signIn('Admin');
    const team = await foundTeam(admin);
    const allow = monthlyRecordLimit =>
      admin.api('updateTeam', { id: team.id, body: { monthlyRecordLimit } });
    const shared = await saveLoanTemplate(admin, { teamId: team.id });
    await allow(10);
    const tooMany = await checkLoans(admin, shared, loansOf('dear', 6));
    expect(tooMany.problems).toMatchObject([{ message: expect.stringMatching(/12 .* 10 left/) }]);
    expect(await admin.outcome('startBulkSend', tooMany)).toBe('409 budget_exceeded');

    const batch = await haltedBatch(admin, shared);
    await allow(6);
    await office.advance(2 * HOUR_MS);
    const halted = await admin.api('getBulkSend', batch);
    expect(halted).toMatchObject({ haltReason: 'budget_exceeded', sentCount: 3 });
    await allow(22);
    expect(await sendAll(admin, batch)).toMatchObject({ status: 'done', sentCount: 5 });
    expect(await admin.api('getBulkSend', tooMany)).toMatchObject({
      status: 'ready',
      problems: [],
    });
  });

  it('goes with its sender’s account, as do their templates', async () => {
    const person = await office.signIn('Gone');
    const batch = await haltedBatch(person);
    await services.database
      .transaction()
      .execute(transaction => removeTemplatesOf({ services, transaction }, person.id));
    await office.advance(2 * HOUR_MS);
    expect(await office.mailTo(batch.emails[2])).toEqual([]);
    for (const table of ['templates', 'bulkSends']) {
      const own = services.database.selectFrom(table).select('id').where('ownerId', '=', person.id);
      expect(await own.execute()).toEqual([]);
    }
  });

  it('loses its unsent rows after a week, and one that never started goes whole', async () => {
    const person = await office.signIn('Forgetful');
    const batch = await person.api('stopBulkSend', await haltedBatch(person));
    const unstarted = await checkLoans(sender, template, loansOf('forgotten', 1));
    await office.advance(6 * DAY_MS);
    expect(await unsentRowsOf(batch)).toHaveLength(3);
    await office.advance(2 * DAY_MS);
    expect([await unsentRowsOf(batch), await unsentRowsOf(unstarted)]).toEqual([[], []]);
    expect(await person.outcome('startBulkSend', batch)).toBe('409 bulk_send_discarded');
    expect(await sender.outcome('getBulkSend', unstarted)).toBe('404 not_found');
  });
});

import { addMonths, monthOf } from '@core/mexico-city';
import { recordsOf } from '@core/rules/cost';
import { usageCommand } from '@server/commands/usage';
import { auditUsage } from '@server/operations/audit-usage';
import { createUsageEntries } from '@server/schema/0022-usage';
import { totalUsageEntries } from '@server/schema/0025-totals-and-closings';
import { loadUsage } from '@server/store/usage';
import { Readable } from 'node:stream';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import {
  approve,
  createDraft,
  observer,
  reviewer,
  sendEnvelope,
  sign,
  signatory,
  whenSealed,
} from '../support/envelopes';
import { autographPng } from '../support/pdfs';
import { signIn } from '../support/people';
import { runCommand } from '../support/run-command';
import { startTestSandbox } from '../support/sandbox';
import { addMember, foundTeam, teamClient } from '../support/teams';

const FIRST = monthOf(new Date());
const SECOND = addMonths(FIRST, 1);
// In Mexico City the first month has five hours to go.
const sandbox = await startTestSandbox({ now: `${SECOND}-01T01:00:00Z` });
afterAll(() => sandbox.close());
const [admin, member, signer] = await Promise.all(
  ['fernando', 'xochilt', 'xochilt'].map(login => signIn(sandbox, login)),
);
const team = await foundTeam(admin);
await addMember(admin, team, member);
const usage = (month?: string) => admin.api('getTeamUsage', { id: team.id, query: { month } });
const bought = async () => (await fetch(`${sandbox.consoleUrl}/counts`)).json();

test('counts exactly what the authorities sold, in the month of each purchase', async () => {
  const before = await bought();
  const envelope = await sendEnvelope(member, {
    teamId: team.id,
    documents: ['a.pdf', 'b.pdf'],
    participants: [
      reviewer(admin),
      { ...signatory(member), method: 'autograph' },
      signatory(signer),
      observer({ email: 'observer@example.com', name: 'Observer' }),
    ],
  });
  expect(await usage()).toMatchObject({ records: 0, pendingRecords: recordsOf(envelope) });
  await approve(admin, envelope);
  const autograph = Buffer.from(autographPng()).toString('base64');
  await member.api('signSimple', { id: envelope.id, body: { autograph, consent: true } });
  await sandbox.advance(6 * 3600_000);
  await whenSealed(signer, await sign(signer, envelope));

  const [first, second, after] = [await usage(FIRST), await usage(), await bought()];
  expect(first).toMatchObject({ envelopes: 1, timestamps: 2, records: 2, pendingRecords: 0 });
  expect(second).toMatchObject({ month: SECOND, envelopes: 0, timestamps: 5, records: 4 });
  expect([after.timestamp - before.timestamp, after.conservation - before.conservation]).toEqual([
    7, 6,
  ]);
  expect(second.bySender).toMatchObject([{ email: member.email, name: member.name, records: 4 }]);
  expect(second.months.map(({ records }) => records)).toEqual([...Array(10).fill(0), 2, 4]);
});

test('the operator sees it by month, team and sender', async () => {
  onTestFinished(() => vi.unstubAllEnvs());
  const { dataDir, database } = sandbox.server.services.settings;
  vi.stubEnv('LACRE_DATA_DIR', dataDir).stubEnv('LACRE_DATABASE_URL', database.url);
  const { out } = await runCommand(usageCommand());
  expect(out).toMatch(new RegExp(`${FIRST} +Kemper Urgate +${member.email} +1 +2 +2\n`));
  const one = await runCommand(usageCommand(), '--json', '--month', SECOND);
  expect(JSON.parse(one.out)).toMatchObject({ records: 4, items: [{ teamId: team.id }] });
  await expect(runCommand(usageCommand(), '--month', 'enero')).rejects.toThrow('2027-01');
});

test('a budget counts what is under way, holds for sends at once, and stops no signer', async () => {
  const setLimit = monthlyRecordLimit =>
    admin.api('updateTeam', { id: team.id, body: { monthlyRecordLimit } });
  await setLimit((await usage()).records + 5);
  const contents = { teamId: team.id, participants: [signatory(signer)] };
  const senders = [admin, member, admin, member];
  const drafts = await Promise.all(senders.map(sender => createDraft(sender, contents)));
  const send = (at: number) => senders[at].outcome('sendEnvelope', { id: drafts[at].id });
  const outcomes = await Promise.all(drafts.map((_, at) => send(at)));
  expect(outcomes.toSorted()).toEqual(['200', '200', '409 budget_exceeded', '409 budget_exceeded']);
  expect(await usage()).toMatchObject({ pendingRecords: 4, recordsLeft: 1 });

  const [voided, kept] = drafts.filter((_, at) => outcomes[at] === '200');
  await admin.api('voidEnvelope', { id: voided.id, body: { reason: 'Duplicado' } });
  expect(await send(outcomes.indexOf('409 budget_exceeded'))).toBe('200');
  await setLimit(0);
  await whenSealed(signer, await sign(signer, kept));
  expect(await usage()).toMatchObject({ pendingRecords: 2, recordsLeft: 0 });
});

test('a person’s own usage is theirs alone, and follows an envelope into a team', async () => {
  const { id } = await sendEnvelope(member, { participants: [signatory(signer)] });
  expect(await member.api('getOwnUsage')).toMatchObject({ envelopes: 1, pendingRecords: 2 });
  expect(await admin.api('getOwnUsage')).toMatchObject({ envelopes: 0, bySender: [] });
  const { envelopes } = await usage();
  await member.api('moveEnvelopes', { id: team.id, body: { envelopeId: id } });
  expect(await member.api('getOwnUsage')).toMatchObject({ envelopes: 0, pendingRecords: 0 });
  expect((await usage()).envelopes).toBe(envelopes + 1);

  expect(await member.outcome('getTeamUsage', { id: team.id })).toBe('403 forbidden');
  expect(await signer.outcome('getTeamUsage', { id: team.id })).toBe('404 not_found');
  expect(await (await teamClient(sandbox, admin, team)).outcome('getOwnUsage')).toBe(
    '404 not_found',
  );
});

test('an audit finds the totals right after every kind of change, and names one that is not', async () => {
  const leaver = await signIn(sandbox, 'fernando');
  await addMember(admin, team, leaver);
  await admin.api('updateTeam', { id: team.id, body: { monthlyRecordLimit: null } });
  const [corrected, rejected] = await Promise.all(
    [team.id, undefined, team.id, undefined].map(teamId =>
      sendEnvelope(leaver, { teamId, participants: [signatory(signer), signatory(member)] }),
    ),
  );
  await sign(signer, corrected);
  const resend = { id: corrected.id, participantId: corrected.participants[1].id };
  const body = { method: 'autograph', reason: 'No e.firma' };
  const correct = () =>
    leaver.api('correctAndResend', { ...resend, body }, { 'idempotency-key': 'a' });
  await Promise.all([
    correct().then(correct),
    signer.api('rejectEnvelope', { id: rejected.id, body: { reason: 'Wrong rent' } }),
  ]);
  await leaver.api('closeAccount');
  await sandbox.server.runDueJobs();

  const { settings, database } = sandbox.server.services;
  const problems = () => Readable.from(auditUsage(settings)).toArray();
  expect(await problems()).toEqual([]);
  const addRecords = (count: number) =>
    database
      .updateTable('usageTotals')
      .set(row => ({ records: row('records', '+', count) }))
      .where(row => row.and({ teamId: team.id, month: FIRST, senderId: member.user.id }))
      .execute();
  await addRecords(3);
  expect(await problems()).toEqual([
    `usage of account ${member.user.id} in team ${team.id}, ${FIRST}: off by 0 envelopes, 0 time stamps and 3 records`,
  ]);
  await addRecords(-3);
});

test('an upgrade counts stored envelopes as they were counted on the way', async () => {
  await sandbox.server.services.database.transaction().execute(async transaction => {
    const counted = await loadUsage(transaction, {});
    expect(counted.length).toBeGreaterThan(3);
    await transaction.schema.dropTable('usageTotals').execute();
    await createUsageEntries(transaction);
    await totalUsageEntries(transaction);
    expect(await loadUsage(transaction, {})).toEqual(counted);
  });
});

import { sealDocument } from '@server/features/sealing/seal-document';
import { approve, reviewer as asReviewer, signatory as asSignatory } from '@test/support/envelopes';
import { afterAll, expect, it } from 'vitest';
import {
  auditTrailOf,
  draft,
  openOffice,
  send,
  signInAll,
  signingOf,
  uploadOf,
  withReason,
} from './office';

const office = await openOffice();
afterAll(() => office.close());
const [creator, signer, reviewer] = await signInAll(office, 'Creator', 'Signer', 'Reviewer');

const atOnce = (times, work) => Promise.all(Array.from({ length: times }, (_, at) => work(at)));

/** Starts the rival later in each round, so that the two meet at different points. */
async function afterCalls(count, rival) {
  for (let call = 0; call < count; call++) await creator.api('getMe');
  return rival();
}

it('20 signers at once complete an envelope once', async () => {
  const signers = await signInAll(office, ...Array(20).fill('Signer'));
  const envelope = await send(
    creator,
    signers.map(each => asSignatory(each)),
    { ordering: 'parallel' },
  );
  const signings = await atOnce(20, at => signingOf(signers[at], envelope));
  const replies = await atOnce(20, at => signers[at].api('signEnvelope', signings[at]));

  expect(new Set(replies.map(({ signatures }) => signatures.length)).size).toBe(20);
  expect(replies.filter(({ status }) => status === 'completed')).toHaveLength(1);
  expect(await office.mailAbout(envelope, creator)).toHaveLength(1);
  expect(await auditTrailOf(office, envelope)).toEqual([
    'sent',
    ...Array(20).fill('signed'),
    'completed',
    'sealed',
  ]);
});

it('double taps send, remind, approve and sign once', async () => {
  const envelope = await draft(creator, [asReviewer(reviewer), asSignatory(signer)]);
  expect((await atOnce(2, () => creator.outcome('sendEnvelope', envelope))).sort()).toEqual([
    '200',
    '409 not_draft',
  ]);
  expect((await atOnce(2, () => creator.outcome('remindEnvelope', envelope))).sort()).toEqual([
    '200',
    '429 rate_limited',
  ]);
  await atOnce(3, () => reviewer.api('viewEnvelope', envelope));
  await atOnce(3, () => approve(reviewer, envelope));
  const signing = await signingOf(signer, envelope);
  const replies = await atOnce(3, () => signer.api('signEnvelope', signing));

  expect(replies[0].signatures).toHaveLength(2);
  for (const reply of replies) expect(reply.signatures).toEqual(replies[0].signatures);
  // As when a lease runs out under a slow worker, and others take the job.
  const job = { envelopeId: envelope.id, documentId: envelope.documents[0].id };
  await atOnce(2, () => sealDocument.run(office.services, job));
  await office.runDueJobs();
  expect(await auditTrailOf(office, envelope)).toEqual([
    'sent',
    'reminded',
    'viewed',
    'approved',
    'signed',
    'completed',
    'sealed',
  ]);
});

it.each([
  ['voidEnvelope', () => creator, ['sent', 'voided']],
  ['rejectEnvelope', () => signer, ['sent', 'rejected', 'voided']],
])('sign against %s has one winner', async (call, rival, voidedTrail) => {
  for (const lag of [0, 4, 8, 12, 16, 32]) {
    const envelope = await send(creator, [asSignatory(signer)]);
    const outcomes = await Promise.all([
      signer.outcome('signEnvelope', await signingOf(signer, envelope)),
      afterCalls(lag, () => rival().outcome(call, withReason(envelope))),
    ]);
    expect(outcomes.toSorted()).toEqual(['200', '409 not_in_progress']);

    await office.runDueJobs();
    const { status, signatures } = await creator.api('getEnvelope', envelope);
    expect([status, signatures.length, await auditTrailOf(office, envelope)]).toEqual(
      outcomes[0] === '200'
        ? ['completed', 1, ['sent', 'signed', 'completed', 'sealed']]
        : ['voided', 0, voidedTrail],
    );
  }
});

it.each([
  ['updateEnvelope', ({ id }) => ({ id, body: { title: 'Changed' } })],
  ['addParticipant', ({ id }) => ({ id, body: asReviewer(reviewer) })],
  ['removeParticipant', ({ id, participants }) => ({ id, participantId: participants[0].id })],
  ['uploadDocument', envelope => uploadOf(envelope)],
  ['deleteDocument', ({ documents }) => documents[0]],
  ['deleteEnvelope', envelope => envelope],
])('%s against send lands before it or not at all', async (call, inputFor) => {
  const contentsOf = ({ title, documents, participants }) =>
    JSON.stringify([title, ...[...documents, ...participants].map(({ id }) => id)]);
  for (const [editLag, sendLag] of [
    [1, 0],
    [0, 0],
    [0, 1],
    [0, 6],
  ]) {
    const envelope = await draft(creator, [asSignatory(signer)]);
    const [edit, sent] = await Promise.all([
      afterCalls(editLag, () => creator.outcome(call, inputFor(envelope))),
      afterCalls(sendLag, () => creator.api('sendEnvelope', envelope).catch(error => error)),
    ]);
    if (sent instanceof Error) {
      expect(['no_document', 'no_signatory', 'not_found']).toContain(sent.code);
      expect(edit).toBe('204');
    } else {
      expect(edit).toBe(contentsOf(sent) === contentsOf(envelope) ? '409 not_draft' : '200');
      expect(contentsOf(await creator.api('getEnvelope', envelope))).toBe(contentsOf(sent));
    }
  }
});

it('a reader who follows the cursor gets each of many concurrent events once', async () => {
  const [owner, reader] = await signInAll(office, 'Owner', 'Reader');
  // Half are the reader's own, so that transactions meet the two feeds in both orders.
  const envelopes = await atOnce(8, at =>
    at % 2 ? send(owner, [asSignatory(reader)]) : send(reader, [asSignatory(owner)]),
  );
  let { cursor } = await reader.api('listEvents');
  const posting = atOnce(80, at =>
    owner.api('postComment', {
      ...envelopes[at % 8].documents[0],
      body: { page: 1, body: 'Check' },
    }),
  );

  const seen = [];
  while (seen.length < 80) {
    const page = await reader.api('listEvents', { query: { since: cursor, wait: '25' } });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.cursor;
  }
  await posting;
  expect([seen.length, new Set(seen).size]).toEqual([80, 80]);
});

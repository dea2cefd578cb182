import { routeOf } from '@core/api/call';
import { CALLS } from '@core/api/calls';
import {
  approve,
  observer as asObserver,
  reviewer as asReviewer,
  signatory as asSignatory,
  sign,
} from '@test/support/envelopes';
import { autographPng } from '@test/support/pdfs';
import { markIn } from '@test/support/marks';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { ANNEX, draft, openOffice, signInAll, signingOf, uploadOf, withReason } from './office';

const office = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' } });
afterAll(() => office.close());
const people = await signInAll(
  office,
  ...['Creator', 'Reviewer', 'First', 'Second', 'Observer', 'Newcomer'],
);
const [creator, reviewer, first, second, observer, newcomer] = people;
const template = await draft(creator, [
  asSignatory(first),
  asSignatory(second),
  asReviewer(reviewer),
  asObserver(observer),
]);
const NOTE = { page: 1, body: 'Check clause 4' };
const HOOK = { url: `${office.url}/health` };

const aDraft = () => creator.api('duplicateEnvelope', template);
const inReview = async () => creator.api('sendEnvelope', await aDraft());
const toSign = async () => approve(reviewer, await inReview());
const secondIn = ({ id, participants }) => ({ id, participantId: participants[1].id });
const noteOn = ({ documents }) => ({ id: documents[0].id, body: NOTE });

/** For each write: who makes it, and with what. Each call starts from an envelope of its own. */
const WRITES = {
  updateMe: async () => [newcomer, { body: { fullName: randomUUID() } }],
  createEnvelope: async () => [creator, { body: { title: 'Sale', ordering: 'parallel' } }],
  updateEnvelope: async () => [creator, { ...(await aDraft()), body: { title: 'Sale' } }],
  deleteEnvelope: async () => [creator, await aDraft()],
  sendEnvelope: async () => [creator, await aDraft()],
  voidEnvelope: async () => [creator, withReason(await inReview())],
  remindEnvelope: async () => [creator, await inReview()],
  duplicateEnvelope: async () => [creator, await inReview()],
  addParticipant: async () => [creator, { ...(await aDraft()), body: asObserver(newcomer) }],
  updateParticipant: async () => [
    creator,
    { ...secondIn(await inReview()), body: { email: newcomer.email } },
  ],
  removeParticipant: async () => [creator, secondIn(await aDraft())],
  async setMarks() {
    const envelope = await aDraft();
    return [creator, { id: envelope.id, body: { marks: [markIn(envelope)] } }];
  },
  correctAndResend: async () => [
    creator,
    { ...secondIn(await toSign()), body: { email: newcomer.email, reason: 'Wrong address' } },
  ],
  viewEnvelope: async () => [reviewer, await inReview()],
  signEnvelope: async () => [first, await signingOf(first, await toSign())],
  async signSimple() {
    const { id, participants } = await aDraft();
    const change = { id, participantId: participants[0].id, body: { method: 'autograph' } };
    await creator.api('updateParticipant', change);
    await approve(reviewer, await creator.api('sendEnvelope', { id }));
    return [first, { id, body: { autograph: autographPng().toString('base64'), consent: true } }];
  },
  approveEnvelope: async () => [
    reviewer,
    { ...(await inReview()), body: { autograph: autographPng().toString('base64') } },
  ],
  rejectEnvelope: async () => [first, withReason(await toSign())],
  uploadDocument: async () => [creator, uploadOf(await aDraft(), ANNEX)],
  deleteDocument: async () => [creator, (await aDraft()).documents[0]],
  postComment: async () => [reviewer, noteOn(await inReview())],
  async deleteComment() {
    const { id } = await reviewer.api('postComment', noteOn(await inReview()));
    return [reviewer, { id }];
  },
  async markEventsRead() {
    await inReview();
    return [reviewer, { body: { cursor: (await reviewer.api('listEvents')).cursor } }];
  },
  createApiToken: async () => [newcomer, { body: { name: 'ERP' } }],
  revokeApiToken: async () => [
    newcomer,
    await newcomer.api('createApiToken', { body: { name: 'ERP' } }),
  ],
  createWebhook: async () => [newcomer, { body: HOOK }],
  deleteWebhook: async () => [newcomer, await newcomer.api('createWebhook', { body: HOOK })],
};

it('has a row for every signed-in write', () => {
  const writes = Object.keys(CALLS).filter(
    name => routeOf(name).method !== 'GET' && CALLS[name].access !== 'open',
  );
  // Signing out ends the token that a repeat would come with.
  expect([...Object.keys(WRITES), 'signOut'].sort()).toEqual(writes.sort());
});

async function prepare(name) {
  const prepared = await WRITES[name]();
  await office.runDueJobs();
  return prepared;
}

describe('repeating a write under its key', () => {
  const BOOKKEEPING = ['jobs', 'rate_limits'];

  /** Every row that the server keeps, but for its queue, its counters and when tokens were used. */
  async function stored() {
    await office.runDueJobs();
    const { database } = office.services;
    const tables = {};
    for (const { name } of await database.introspection.getTables()) {
      if (BOOKKEEPING.includes(name)) continue;
      const rows = await database.selectFrom(name).selectAll().execute();
      tables[name] = rows.map(row => JSON.stringify({ ...row, lastUsedAt: null })).sort();
    }
    return tables;
  }

  async function rowsAddedBy(work) {
    const before = await stored();
    await work();
    const after = Object.entries(await stored());
    return Object.fromEntries(
      after.map(([name, rows]) => [name, rows.length - before[name].length]),
    );
  }

  async function keyed(name) {
    const [caller, input] = await prepare(name);
    const headers = { 'idempotency-key': randomUUID() };
    return () => caller.api(name, input, headers);
  }

  it.each(Object.keys(WRITES))('%s is done once', async name => {
    const write = await keyed(name);
    let reply;
    const addedByOne = await rowsAddedBy(async () => (reply = await write()));
    const before = await stored();
    expect(await write()).toEqual(reply);
    expect(await stored()).toEqual(before);

    const another = await keyed(name);
    let replies;
    const addedByFour = await rowsAddedBy(async () => {
      replies = await Promise.all([another(), another(), another(), another()]);
    });
    expect(replies).toEqual(Array(4).fill(replies[0]));
    // Signals are kept one per subject, so only the first change of a kind adds a row.
    const ignored = { change_signals: 0, feeds: 0 };
    expect({ ...addedByFour, ...ignored }).toEqual({ ...addedByOne, ...ignored });
  });
});

describe('whoever can see a change hears of it, and nobody else', () => {
  let startedAt;
  beforeEach(() => void (startedAt = office.inMs(0)));

  /** All that a reader can see of this test's doings, by the subject that a signal would name. */
  async function viewOf(reader) {
    const feed = await reader.api('listEvents');
    const seen = {
      account: await reader.api('getMe'),
      api_tokens: await reader.api('listApiTokens'),
      webhooks: await reader.api('listWebhooks'),
    };
    const { items } = await reader.api('listEnvelopes');
    for (const envelope of items.filter(({ createdAt }) => createdAt >= startedAt)) {
      const comments = envelope.documents.map(document => reader.api('listComments', document));
      seen[envelope.id] = { ...envelope, revision: 0, comments: await Promise.all(comments) };
    }
    return { reader, feed, seen };
  }

  async function expectSignalled(change) {
    const views = await Promise.all(people.map(viewOf));
    const stopWaiting = new AbortController();
    const waits = views.map(({ reader, feed }) => {
      const query = `since=${feed.cursor}&changesSince=${feed.changeCursor}&wait=25`;
      const answer = reader.send(`/events?${query}`, { signal: stopWaiting.signal });
      return answer.then(response => response.json()).catch(() => null);
    });
    await change();
    await office.runDueJobs();

    let changesSeen = 0;
    for (const [index, { reader, feed, seen }] of views.entries()) {
      const now = await viewOf(reader);
      const changed = Object.keys({ ...seen, ...now.seen }).filter(
        subject => !isDeepStrictEqual(seen[subject], now.seen[subject]),
      );
      const wasMarked = now.feed.items.some(
        ({ id, unread }) => !unread && feed.items.some(old => old.id === id && old.unread),
      );
      if (wasMarked) changed.push('feed');
      changesSeen += changed.length;

      const query = { changesSince: feed.changeCursor };
      const { changes } = await reader.api('listEvents', { query });
      const told = changes.map(({ subject, envelopeId }) => envelopeId ?? subject);
      expect(told, reader.name).toEqual(changed.length > 0 ? expect.arrayContaining(changed) : []);
      if (changed.length > 0) expect((await waits[index]).changes, reader.name).not.toEqual([]);
      for (const { envelopeId, revision } of changes.filter(signal => signal.envelopeId)) {
        expect(revision === null, reader.name).toBe(!(envelopeId in now.seen));
      }
    }
    stopWaiting.abort();
    expect(changesSeen).toBeGreaterThan(0);
  }

  it.each(Object.keys(WRITES))('%s', async name => {
    const [caller, input] = await prepare(name);
    await expectSignalled(() => caller.api(name, input));
  });

  it('a deadline that is moved, and then passes', async () => {
    const { id } = await inReview();
    const body = { deadlineAt: office.inMs(60_000) };
    await expectSignalled(() => creator.api('updateEnvelope', { id, body }));
    await expectSignalled(() => office.advance(60_000));
  });

  it('mail that goes out late', async () => {
    office.setFault('mail', { down: true });
    await inReview();
    await office.runDueJobs();
    await expectSignalled(() => {
      office.setFault('mail', {});
      return office.advance(10 * 60_000);
    });
  });

  it('completion and sealing', async () => {
    const envelope = await sign(first, await toSign());
    await expectSignalled(() => sign(second, envelope));
  });
});

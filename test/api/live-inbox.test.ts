import { envelopeQuery, heldEnvelope, storeEnvelope } from '@/api/envelopes';
import { queryClient } from '@/api/query-client';
import { heldSummaries } from '@/api/summaries';
import { checkLoans, loansOf, saveLoanTemplate, whenAtRest } from '@test/support/bulk-sends';
import { startAppReads } from '@test/support/app-reads';
import { clientOf } from '@test/support/client';
import { onCluster } from '@test/support/cluster-data';
import { approve, observer, reviewer, signatory } from '@test/support/envelopes';
import { folderForTest } from '@test/support/platform';
import { addMember, foundTeam } from '@test/support/teams';
import { waitFor } from '@test/support/wait-for';
import fc from 'fast-check';
import { cpSync } from 'node:fs';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { draft, openOffice, signInAll, withReason } from './office';

// The app's own reads, against the real server.

vi.mock('@/api/document-files', () => ({ discardDocumentFiles: vi.fn() }));
vi.mock('expo-crypto', () => import('node:crypto'));

const office = await openOffice();
afterAll(() => office.close());

const STRANGER = { email: 'stranger@example.com', name: 'Stranger', taxId: 'CACX7605101P8' };
const BY_ID = '/envelopes/summaries/by-id';
const PAGE = '/envelopes/summaries';

const blankDraft = (creator, fields = {}) =>
  creator.api('createEnvelope', { body: { title: 'Lease', ordering: 'parallel', ...fields } });

async function send(creator, people, fields = {}) {
  const { id } = await draft(creator, [...people, signatory(STRANGER)], fields);
  return creator.api('sendEnvelope', { id });
}

async function inTurn(count: number, make) {
  const made = [];
  while (made.length < count) made.push(await make());
  return made;
}

async function startApp(place, { token }) {
  const app = startAppReads(place, token);
  onTestFinished(app.stop);
  await app.rest();
  app.takeRequests();
  return app;
}

/** The rows that the app shows are those of a fresh read, down to where its list ends. */
async function expectFresh(app, me) {
  const end = app.list().data.pages.at(-1).nextCursor ?? '';
  const time = app.view().from ? 'sentAt' : 'updatedAt';
  const fresh = [];
  let page;
  do {
    page = await me.unchecked('listSummaries', {
      query: { ...app.view(), cursor: page?.nextCursor },
    });
    fresh.push(...page.items.filter(row => `${row[time]}_${row.id}` >= end));
  } while (page.nextCursor && page.nextCursor > end);
  // A change that only the sender's side sees raises the revision, and is signalled to nobody else.
  const shownOf = rows => rows.map(row => ({ ...row, revision: undefined }));
  expect(shownOf(app.rows())).toEqual(shownOf(fresh));
  expect(app.toActCount()).toBe(page.toActCount);
}

it('shows what a fresh read would, whatever happens and in whatever order replies come', async () => {
  const [me, admin] = await signInAll(office, 'Me', 'Admin');
  const { id: teamId } = await foundTeam(admin);
  const { id: memberId } = await addMember(admin, { id: teamId }, me);
  const template = await saveLoanTemplate(me);
  const drafts = await inTurn(24, () => blankDraft(me));
  const sent = await inTurn(4, () => send(admin, [reviewer(me)], { teamId }));
  const pick = (envelopes, n) => envelopes.at(-1 - (n % envelopes.length));
  const correct = (n, body) => {
    const { id, participants } = pick(sent, n);
    return admin.outcome('updateParticipant', { id, participantId: participants[0].id, body });
  };
  const titleOf = n => ['Lease', 'Loan'][n % 2];
  let batches = 0;

  const VIEWS = [
    ...[undefined, 'to_act', 'waiting', 'drafts', 'voided'].map(filter => ({ filter })),
    ...[{ teamId }, { teamId, filter: 'waiting' }, { q: 'loan' }, { q: 'lease', teamId }],
    ...[{ from: '2020-01-01T00:00:00.000Z' }, { senderId: admin.id }],
  ];
  // An act that the envelope's state no longer allows is refused, and changes nothing.
  const ACTS = {
    create: async n => drafts.push(await blankDraft(me, { teamId: n % 3 ? null : teamId })),
    retitle: n => me.outcome('updateEnvelope', { ...pick(drafts, n), body: { title: titleOf(n) } }),
    delete: n => me.outcome('deleteEnvelope', pick(drafts, n)),
    move: n =>
      me.outcome('moveEnvelopes', { id: teamId, body: { envelopeId: pick(drafts, n).id } }),
    async send(n) {
      const people = [[reviewer(me)], [reviewer(me)], [observer(me)], []][n % 4];
      sent.push(
        await send(admin, people, { title: titleOf(n >> 1), teamId: n % 3 ? teamId : null }),
      );
    },
    approve: n => approve(me, pick(sent, n % 4)).then(storeEnvelope, () => {}),
    remind: n => admin.outcome('remindEnvelope', pick(sent, n)),
    void: n => admin.outcome('voidEnvelope', withReason(pick(sent, n % 4))),
    rename: n => correct(n % 4, { name: `Señor ${titleOf(n >> 2)}` }),
    correctAway: n => correct(n % 4, { email: 'elsewhere@example.com' }),
    correctBack: n => correct(n % 4, { email: me.email }),
    role: n =>
      admin.api('updateMember', {
        id: teamId,
        memberId,
        body: { role: n % 2 ? 'member' : 'manager' },
      }),
  };
  const BURSTS = {
    async bulkSend() {
      const batch = await checkLoans(me, template, loansOf(`batch${++batches}`, 2));
      await whenAtRest(me, await me.api('startBulkSend', batch));
    },
    manyDrafts: async () => drafts.push(...(await inTurn(26, () => blankDraft(me)))),
  };
  const USES = {
    show: (n, app) => app.show(VIEWS[n % VIEWS.length]),
    scroll: (_, app) => app.scroll(),
    scrollToTop: (_, app) => app.scrollToTop(),
    wait: () => new Promise(resolve => setTimeout(resolve, 110)),
    lose: (n, app) => app.deliver(n, true),
    restart: (_, app) => app.restart(),
    async look(_, app) {
      await office.runDueJobs();
      await app.rest();
      // A list whose read failed says so, and offers to try again.
      if (!app.list().isError) await expectFresh(app, me);
    },
  };
  const NETWORK = { hear: (_, app) => app.hear(), deliver: (n, app) => app.deliver(n) };
  const STEPS = { ...ACTS, ...BURSTS, ...USES, ...NETWORK };
  const oneOf = (steps, weight) => ({ arbitrary: fc.constantFrom(...Object.keys(steps)), weight });
  const step = fc.oneof(oneOf(NETWORK, 40), oneOf(ACTS, 25), oneOf(USES, 20), oneOf(BURSTS, 1));
  const steps = fc.array(fc.tuple(step, fc.nat(32)), { minLength: 25, maxLength: 50 });

  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...VIEWS), steps, async (view, run) => {
      const app = startAppReads(office, me.token);
      try {
        app.show(view);
        await app.rest();
        const shown = new Set([view]);
        for (const [name, n] of run) {
          await STEPS[name](n, app);
          shown.add(app.view());
        }
        await USES.look(0, app);
        for (const earlier of shown) {
          app.show(earlier);
          await app.rest();
          await expectFresh(app, me);
        }
      } finally {
        await app.stop();
      }
    }),
    // The runs share one account, so a shorter run would not meet the same envelopes.
    { numRuns: Number(process.env.LACRE_INBOX_RUNS ?? 10), endOnFailure: true },
  );
});

describe('a reply that was overtaken', () => {
  /** The Drafts filter's first page has left the server, and has yet to arrive. */
  async function pageOnItsWay() {
    const me = await office.signIn('Me');
    const { id } = await blankDraft(me);
    const app = await startApp(office, me);
    app.show({ filter: 'drafts' });
    await app.deliver(0);
    async function overtake() {
      await app.hear();
      await waitFor('the row to be asked for', () => app.takeRequests().includes(BY_ID));
      await app.deliver(1);
      await app.deliver(1);
      await app.rest();
    }
    return { me, id, app, overtake };
  }

  it('brings back no earlier title', async () => {
    const { me, id, app, overtake } = await pageOnItsWay();
    await me.api('updateEnvelope', { id, body: { title: 'Loan' } });
    await overtake();
    expect(app.rows()).toMatchObject([{ title: 'Loan' }]);
  });

  it('brings back no deleted draft', async () => {
    const { me, id, app, overtake } = await pageOnItsWay();
    await me.api('deleteEnvelope', { id });
    await overtake();
    expect(app.rows()).toEqual([]);
  });
});

it('keeps a search true as envelopes come to match it and cease to', async () => {
  const me = await office.signIn('Me');
  const [lease, loan] = [await blankDraft(me), await blankDraft(me, { title: 'Loan' })];
  const app = await startApp(office, me);
  app.show({ q: 'loan' });
  await app.rest();
  app.takeRequests();
  await me.api('updateEnvelope', { id: lease.id, body: { title: 'Loan' } });
  await me.api('updateEnvelope', { id: loan.id, body: { title: 'Lease' } });
  await app.rest();
  expect(app.rows()).toMatchObject([{ id: lease.id }]);
  expect(app.takeRequests()).toEqual([BY_ID]);
});

it('lets go of the rows that were scrolled past, and shows them truly when they are reached again', async () => {
  const me = await office.signIn('Me');
  const [oldest, deleted] = await inTurn(205, () => blankDraft(me));
  const app = await startApp(office, me);
  async function scrollToEnd() {
    for (; app.list().hasNextPage; await app.rest()) app.scroll();
  }
  await scrollToEnd();
  expect(app.rows()).toHaveLength(205);

  app.scrollToTop();
  expect(Object.keys(heldSummaries().byId)).toHaveLength(50);
  await me.api('updateEnvelope', { id: oldest.id, body: { title: 'Loan' } });
  await me.api('deleteEnvelope', deleted);
  await app.rest();
  await expectFresh(app, me);

  await scrollToEnd();
  // A list that is being read keeps the rows of its pages.
  app.show({ filter: 'drafts' });
  app.show({});
  app.scrollToTop();
  expect(Object.keys(heldSummaries().byId)).toHaveLength(204);
  await app.rest();
  await scrollToEnd();
  await expectFresh(app, me);
});

it('lists an envelope under its team once it is moved there, for a member who only signs it', async () => {
  const [me, admin] = await signInAll(office, 'Me', 'Admin');
  const team = await foundTeam(admin);
  await addMember(admin, team, me);
  const { id } = await send(admin, [reviewer(me)], { sendMail: false });
  const app = await startApp(office, me);
  app.show({ teamId: team.id });
  await app.rest();
  await admin.api('moveEnvelopes', { id: team.id, body: { envelopeId: id } });
  await app.rest();
  expect(app.rows()).toMatchObject([{ id }]);
});

describe('what the app asks for', () => {
  it('after one event is that row, in every list, and the envelope only if it was opened', async () => {
    const [me, sender] = await signInAll(office, 'Me', 'Sender');
    const [listed, opened] = await inTurn(2, () =>
      send(sender, [reviewer(me)], { sendMail: false }),
    );
    const app = await startApp(office, me);
    app.show({ filter: 'voided' });
    void queryClient.prefetchQuery(envelopeQuery(opened.id));
    await app.rest();
    app.takeRequests();

    await sender.api('voidEnvelope', withReason(listed));
    await app.rest();
    expect(app.rows()).toMatchObject([{ id: listed.id }]);
    app.show({});
    await app.rest();
    await expectFresh(app, me);
    expect(app.takeRequests()).toEqual([BY_ID]);

    await sender.api('voidEnvelope', withReason(opened));
    await app.rest();
    expect(app.takeRequests().sort()).toEqual([`/envelopes/${opened.id}`, BY_ID].sort());
    expect(heldEnvelope(opened.id).status).toBe('voided');
    expect(heldEnvelope(listed.id)).toBeUndefined();
  });

  it('after a write of its own is that row, once', async () => {
    const me = await office.signIn('Me');
    const app = await startApp(office, me);
    storeEnvelope(await blankDraft(me));
    await app.rest();
    await expectFresh(app, me);
    expect(app.takeRequests()).toEqual([BY_ID]);
  });

  it('after many changes is a few requests, for rows and for opened envelopes alike', async () => {
    const me = await office.signIn('Me');
    const drafts = await inTurn(20, () => blankDraft(me));
    const app = await startApp(office, me);
    for (const { id } of drafts) void queryClient.prefetchQuery(envelopeQuery(id));
    await app.rest();
    app.takeRequests();

    for (const { id } of drafts) await me.api('updateEnvelope', { id, body: { title: 'Loan' } });
    await app.rest();
    expect(app.takeRequests().sort()).toEqual(['/envelopes', BY_ID]);
    expect(drafts.map(({ id }) => heldEnvelope(id).title)).toEqual(Array(20).fill('Loan'));

    await inTurn(60, () => blankDraft(me));
    await app.rest();
    await expectFresh(app, me);
    expect(app.takeRequests()).toEqual([PAGE]);
  });
});

it.skipIf(onCluster)('follows a server that is restored from a backup', async () => {
  const [dataDir, backup] = [folderForTest(), folderForTest()];
  let running = await openOffice({ dataDir });
  onTestFinished(() => running.close());
  const { token, api } = await running.signIn('Me');
  const { id } = await blankDraft({ api });
  await running.close();
  cpSync(dataDir, backup, { recursive: true });

  running = await openOffice({ dataDir });
  const place = { url: running.url };
  const me = clientOf(place, token);
  await me.api('updateEnvelope', { id, body: { title: 'Lost title' } });
  await blankDraft(me, { title: 'Lost draft' });
  const app = await startApp(place, { token });
  expect(app.rows()).toHaveLength(2);
  await running.close();

  running = await openOffice({ dataDir: backup });
  place.url = running.url;
  await app.rest();
  expect(app.rows()).toMatchObject([{ title: 'Lease' }]);
});

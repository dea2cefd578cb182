import { TEAM_ROLES } from '@core/rules/team-roles';
import { HOUR_MS } from '@server/platform/time';
import { observer, signatory } from '@test/support/envelopes';
import { addMember, foundTeam, teamClient } from '@test/support/teams';
import fc from 'fast-check';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { draft, feedOf, openOffice, send, signInAll, withReason } from './office';

const office = await openOffice({ env: { LACRE_ALLOW_PRIVATE_WEBHOOKS: 'true' } });
afterAll(() => office.close());

const signer = await office.signIn('Signer');
const sortedIds = envelopes => envelopes.map(({ id }) => id).sort();
const listed = async (person, query = {}) =>
  sortedIds((await person.api('listEnvelopes', { query })).items);

async function newFirm(role) {
  const [admin, leaver] = await signInAll(office, 'Admin', 'Leaver');
  const team = await foundTeam(admin);
  const place = { id: team.id, memberId: (await addMember(admin, team, leaver, role)).id };
  const sendBy = (person, ...others) =>
    send(person, [signatory(signer), ...others], { teamId: team.id });
  return { admin, leaver, team, place, sendBy };
}

it('passes a leaver’s envelopes to the chosen heir, and leaves them only their own part', async () => {
  const { admin, leaver, team, place, sendBy } = await newFirm('manager');
  const heir = await office.signIn('Heir');
  const { id: heirId } = await addMember(admin, team, heir);
  const [chased, shared] = [
    await sendBy(leaver),
    await sendBy(leaver, observer(leaver), observer(heir)),
  ];
  const unsent = await draft(leaver, [observer(leaver)], { teamId: team.id });
  const personal = await send(leaver, [signatory(signer)]);
  for (const envelope of [chased, personal]) await signer.api('viewEnvelope', envelope);
  expect(await admin.api('getHoldings', place)).toMatchObject({
    inProgress: 2,
    finished: 0,
    drafts: 1,
  });

  const toThemselves = { ...place, query: { heirId: place.memberId } };
  expect(await admin.outcome('removeMember', toThemselves)).toBe('400 invalid_request');
  expect(await heir.outcome('removeMember', place)).toBe('403 forbidden');
  await admin.api('removeMember', { ...place, query: { heirId } });

  expect(await listed(leaver)).toEqual(sortedIds([shared, personal]));
  expect(await leaver.api('getEnvelope', shared)).toMatchObject({
    teamId: null,
    myPermissions: ['read'],
  });
  expect(await leaver.outcome('downloadOriginal', chased.documents[0])).toBe('404 not_found');
  expect(await feedOf(leaver, chased)).toEqual([]);
  expect((await leaver.api('listEvents')).unreadCount).toBe(1);
  expect(await listed(heir, { filter: 'waiting' })).toEqual(sortedIds([chased, shared]));
  expect(await listed(heir, { filter: 'drafts' })).toEqual([unsent.id]);
  expect((await admin.api('listTeamLog', team)).items[0]).toMatchObject({
    type: 'removed',
    actorName: 'Admin',
    details: { name: 'Leaver', heirName: 'Heir', envelopes: '3' },
  });

  await signer.api('rejectEnvelope', withReason(chased));
  expect(await office.mailAbout(chased, heir)).toHaveLength(1);
  expect(await office.mailAbout(chased, leaver)).toEqual([]);
});

it('sends an inherited draft in the heir’s name', async () => {
  const { admin, leaver, team, place } = await newFirm('member');
  const unsent = await draft(leaver, [signatory(signer)], { teamId: team.id });
  await leaver.api('removeMember', place);
  expect(await admin.api('sendEnvelope', unsent)).toMatchObject({
    ownerName: 'Admin',
    ownerEmail: admin.email,
  });
});

it('tells a team’s token that many envelopes have changed hands', async () => {
  const { admin, team, place } = await newFirm('member');
  const program = await teamClient(office, admin, team);
  await admin.api('removeMember', place);
  const { changes } = await program.api('listEvents', { query: { changesSince: '0' } });
  expect(changes.map(({ subject }) => subject)).toEqual(['access']);
});

it('lets no envelope but a team’s draft change its owner, even by SQL', async () => {
  const { admin, leaver, sendBy } = await newFirm('member');
  for (const { id } of [await sendBy(leaver), await draft(leaver)]) {
    const change = office.services.database.updateTable('envelopes').set({ ownerId: admin.id });
    await expect(change.where('id', '=', id).execute()).rejects.toThrow('cannot be changed');
  }
});

it('hands over every draft that a leaver makes while being removed', async () => {
  const { admin, leaver, team, place } = await newFirm('member');
  const body = { title: 'Loan', ordering: 'sequential', teamId: team.id };
  const making = Array.from({ length: 20 }, () => leaver.outcome('createEnvelope', { body }));
  await Promise.race(making);
  await admin.api('removeMember', place);
  const made = (await Promise.all(making)).filter(outcome => outcome !== '404 not_found');
  expect(made).toEqual((await listed(admin)).map(() => '200'));
});

it('wakes a leaver’s waiting call with nothing of the team’s, and replays no reply', async () => {
  const { admin, leaver, place, sendBy } = await newFirm('member');
  const envelope = await sendBy(leaver);
  const key = { 'idempotency-key': 'copy' };
  await leaver.api('duplicateEnvelope', envelope, key);
  const { cursor: since, changeCursor: changesSince } = await leaver.api('listEvents');
  const waiting = leaver.api('listEvents', { query: { since, changesSince, wait: '25' } });

  await admin.api('removeMember', place);
  const { items, changes } = await waiting;
  expect([items, changes.map(({ subject }) => subject)]).toEqual([[], ['teams', 'access']]);
  expect(await leaver.outcome('duplicateEnvelope', envelope, key)).toBe('409 idempotency_conflict');
});

it.each([
  ['removeMember', undefined, ['/staying']],
  ['updateMember', { role: 'manager' }, ['/personal', '/staying']],
])('%s ends an admin’s tokens and webhooks, and what was queued', async (call, body, served) => {
  const { admin, leaver, team, place, sendBy } = await newFirm('admin');
  let isUp = false;
  const delivered = [];
  const receiver = createServer(async (request, response) => {
    await json(request);
    if (isUp) delivered.push(request.url);
    response.writeHead(isUp ? 204 : 503).end();
  });
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => receiver.close().closeAllConnections());
  const hook = (path, teamId?) => ({
    body: { url: `http://127.0.0.1:${receiver.address().port}${path}`, teamId },
  });
  await admin.api('createWebhook', hook('/staying', team.id));
  await leaver.api('createWebhook', hook('/made-by-leaver', team.id));
  await leaver.api('createWebhook', hook('/personal'));
  const [kept, ended] = [
    await teamClient(office, admin, team),
    await teamClient(office, leaver, team),
  ];
  await sendBy(leaver);
  await office.runDueJobs();

  await admin.api(call, { ...place, body });
  await office.runDueJobs();
  isUp = true;
  await office.advance(4 * HOUR_MS);
  expect(delivered.sort()).toEqual(served);
  expect(await ended.outcome('listEnvelopes')).toBe('401 unauthenticated');
  expect(await kept.outcome('listEnvelopes')).toBe('200');
});

it('drops the mail that was queued for a leaver', async () => {
  const { admin, leaver, place, sendBy } = await newFirm('member');
  const envelope = await sendBy(leaver);
  office.mailbox.setFault({ down: true });
  await admin.api('voidEnvelope', withReason(envelope));
  await admin.api('removeMember', place);
  await office.runDueJobs();
  office.mailbox.setFault({});
  await office.advance(HOUR_MS);
  expect(await office.mailAbout(envelope, signer)).toHaveLength(2);
  expect(await office.mailAbout(envelope, leaver)).toEqual([]);
});

it('shows each person just what their role and part allow, after any history', async () => {
  const who = fc.nat(2);
  const step = fc.oneof(
    {
      weight: 2,
      arbitrary: fc.record({
        act: fc.constant('place'),
        who,
        role: fc.constantFrom(...TEAM_ROLES),
      }),
    },
    { weight: 2, arbitrary: fc.record({ act: fc.constant('remove'), who, heir: who }) },
    { weight: 1, arbitrary: fc.record({ act: fc.constant('move'), who }) },
    {
      weight: 4,
      arbitrary: fc.record({
        act: fc.constantFrom('draft', 'send', 'send'),
        who,
        watcher: fc.nat(5),
        personal: fc.constantFrom(false, false, true),
      }),
    },
  );

  async function playOut(steps) {
    const people = await signInAll(office, 'A', 'B', 'C', 'Founder');
    const founder = people[3];
    const team = await foundTeam(founder);
    const places = new Map([[founder, { role: 'admin' }]]);
    for (const [at, role] of TEAM_ROLES.entries())
      places.set(people[at], await addMember(founder, team, people[at], role));
    const envelopes = [];

    async function play({ act, who, role, heir, watcher, personal }) {
      const person = people[who];
      const place = places.has(person) && { id: team.id, memberId: places.get(person).id };
      const theirs = envelopes.filter(({ holder }) => holder === person);
      if (act === 'place') {
        places.set(
          person,
          await (place
            ? founder.api('updateMember', { ...place, body: { role } })
            : addMember(founder, team, person, role)),
        );
      } else if (act === 'remove' && place) {
        places.delete(person);
        const heirId = places.get(people[heir])?.id;
        await founder.api('removeMember', { ...place, query: { heirId } });
        for (const each of theirs.filter(({ teamId }) => teamId))
          each.holder = heirId ? people[heir] : founder;
      } else if (act === 'move' && place) {
        await person.api('moveEnvelopes', { id: team.id, body: { all: true } });
        for (const each of theirs) each.teamId = team.id;
      } else if (act === 'draft' || act === 'send') {
        const teamId = place && !personal ? team.id : null;
        const watchers = people.slice(watcher, watcher + 1);
        const make = act === 'send' ? send : draft;
        const { id } = await make(person, [signatory(signer), ...watchers.map(observer)], {
          teamId,
        });
        envelopes.push({ id, teamId, holder: person, watchers, isSent: act === 'send' });
      }
    }

    async function check(person) {
      const oversees = ['manager', 'admin'].includes(places.get(person)?.role);
      const isOwn = each =>
        each.holder === person || (each.isSent && each.watchers.includes(person));
      const open = envelopes.filter(
        each => isOwn(each) || (oversees && each.teamId && each.isSent),
      );
      for (const each of envelopes) {
        expect(await person.outcome('getEnvelope', each)).toBe(
          open.includes(each) ? '200' : '404 not_found',
        );
      }
      expect(await listed(person, { q: 'lease' })).toEqual(sortedIds(envelopes.filter(isOwn)));
      const query = { teamId: team.id };
      if (places.has(person))
        expect(await listed(person, query)).toEqual(sortedIds(open.filter(({ teamId }) => teamId)));
      else expect(await person.outcome('listEnvelopes', { query })).toBe('404 not_found');

      const feed = await person.api('listEvents', { query: { changesSince: '0' } });
      const mentioned = [...feed.items, ...feed.changes].flatMap(
        ({ envelopeId }) => envelopeId ?? [],
      );
      expect(sortedIds(open)).toEqual(expect.arrayContaining(mentioned));
      expect(feed.unreadCount).toBe(feed.items.filter(({ unread }) => unread).length);
    }

    for (const each of steps) {
      await play(each);
      await Promise.all(people.map(check));
    }
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 14, maxLength: 14 }), playOut), {
    numRuns: 4,
    endOnFailure: true,
  });
});

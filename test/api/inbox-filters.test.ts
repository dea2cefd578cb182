import { INBOX_FILTERS } from '@core/schemas/envelope';
import { findEnvelopes } from '@server/store/envelopes/find-envelopes';
import { observer, sign, signatory } from '@test/support/envelopes';
import { addMember, foundTeam, teamClient } from '@test/support/teams';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { draft, openOffice, OTHER_TAX_ID, signInAll, withReason } from './office';

const office = await openOffice();
afterAll(() => office.close());
const { database } = office.services;

async function teamOf(admin, roles) {
  const team = await foundTeam(admin, { name: 'Kemper, S.A. de C.V.' });
  for (const [role, person] of Object.entries(roles)) await addMember(admin, team, person, role);
  return team.id;
}

const send = async (sender, people, fields?) =>
  sender.api('sendEnvelope', { id: (await draft(sender, people, fields)).id });

async function tokenOf(admin, teamId) {
  return { ...admin, ...(await teamClient(office, admin, { id: teamId })), onlyTeamId: teamId };
}

describe('filters', async () => {
  const people = await signInAll(office, 'Admin', 'Manager', 'Member', 'Outsider');
  const [admin, manager, member, outsider] = people;
  const team = await teamOf(admin, { manager, member });
  const otherTeam = await teamOf(outsider, { member: manager });
  const token = await tokenOf(admin, team);
  const members = { [team]: [admin, manager, member], [otherTeam]: [outsider, manager] };
  const overseers = { [team]: [admin, manager], [otherTeam]: [outsider] };
  const BULK_SEND = crypto.randomUUID();

  const stored = [];
  const origins = [
    [member, team],
    [manager, team],
    [admin, null],
    [manager, otherTeam],
    [outsider, otherTeam],
    [member, team],
    [admin, team],
  ];
  for (let n = 0; n < 35; n++) {
    const [sender, teamId] = origins[n % 7];
    const signer = people[n % 4];
    const { id } = await draft(sender, [signatory(signer)], {
      title: n % 2 ? 'Lease' : 'Loan',
      teamId,
      externalId: `folio-${n % 3}`,
    });
    if (n % 3 === 0 && n % 5) {
      await database
        .updateTable('envelopes')
        .set('bulkSendId', BULK_SEND)
        .where('id', '=', id)
        .execute();
    }
    const envelope = await sender.api(n % 5 ? 'sendEnvelope' : 'getEnvelope', { id });
    if (n % 10 === 1) await sign(signer, envelope);
    stored.push({ id, sender, signer });
  }
  // Last, so that the order of changes is not that of sending.
  for (const { sender, id } of stored.filter((_, n) => n % 10 === 2)) {
    await sender.api('voidEnvelope', withReason({ id }));
  }
  for (const one of stored) Object.assign(one, await one.sender.api('getEnvelope', { id: one.id }));

  function expectedFor(caller, query) {
    const isIn = group => group?.some(({ id }) => id === caller.id);
    const teamId = query.teamId ?? caller.onlyTeamId;
    if (teamId && (!isIn(members[teamId]) || teamId !== (caller.onlyTeamId ?? teamId))) return null;
    const time = query.from || query.to ? 'sentAt' : 'updatedAt';
    return stored
      .filter(one => {
        const oversees = one.sentAt && isIn(overseers[one.teamId]);
        const signs = one.sentAt && !caller.onlyTeamId && one.signer.id === caller.id;
        const sent = one.sender.id === caller.id;
        const folder = { draft: 'drafts', in_progress: signs ? 'to_act' : 'waiting' }[one.status];
        const fits = {
          teamId: () => true,
          filter: filter => filter === (folder ?? one.status),
          q: q => (q === 'loan' ? one.title === 'Loan' : one.teamId),
          from: from => one.sentAt && one.sentAt >= from,
          to: to => one.sentAt && one.sentAt <= to,
          senderId: id => one.sender.id === id,
          externalId: id => (sent || oversees) && one.externalId === id,
          bulkSendId: id => (sent || oversees) && one.bulkSendId === id,
          ids: ids => ids.includes(one.id),
        };
        const isListed = teamId
          ? one.teamId === teamId && (sent || signs || oversees)
          : sent || signs;
        return isListed && Object.entries(query).every(([name, value]) => fits[name](value));
      })
      .sort((a, b) => (a[time] + a.id < b[time] + b.id ? 1 : -1))
      .map(({ id }) => id);
  }

  const times = stored.flatMap(({ sentAt }) => sentAt ?? []);
  const values = {
    teamId: fc.constantFrom(team, team, otherTeam),
    filter: fc.constantFrom(...INBOX_FILTERS),
    q: fc.constantFrom('loan', 'kemper SA de CV'),
    from: fc.constantFrom(...times),
    to: fc.constantFrom(...times),
    senderId: fc.constantFrom(...people.map(({ id }) => id)),
    externalId: fc.constantFrom('folio-0', 'folio-1'),
    bulkSendId: fc.constant(BULK_SEND),
    ids: fc.subarray(stored, { minLength: 1 }).map(some => some.map(({ id }) => id).join()),
  };
  const queries = fc
    .tuple(fc.record(values), fc.subarray(Object.keys(values), { maxLength: 3 }), fc.boolean())
    .map(([all, names, inTeam]) =>
      Object.fromEntries([...names, ...(inTeam ? ['teamId'] : [])].map(name => [name, all[name]])),
    );

  it('list what a plain model does, for every role and a team’s token', async () => {
    const callers = [...people, token];
    let filled = 0;
    await fc.assert(
      fc.asyncProperty(fc.nat(4), queries, async (who, query) => {
        const caller = callers[who];
        const expected = expectedFor(caller, query);
        if (!expected) {
          return void expect(await caller.outcome('listEnvelopes', { query })).toBe(
            '404 not_found',
          );
        }
        const { items, toActCount } = await caller.api('listEnvelopes', { query });
        expect(items.map(({ id }) => id)).toEqual(expected.slice(0, 25));
        expect(toActCount).toBe(expectedFor(caller, { filter: 'to_act' }).length);
        if (expected.length > 0) filled++;
      }),
      { numRuns: 400 },
    );
    expect(filled).toBeGreaterThan(150);
  });

  it.each([{}, { from: times[3] }])('page through a team’s list once, with %j', async dates => {
    const query = { teamId: team, ...dates };
    const seen = [];
    for (let page; page?.length !== 0; seen.push(...page)) {
      page = await findEnvelopes(database, manager, { ...query, cursor: seen.at(-1)?.cursor }, 3);
    }
    expect(seen.map(({ id }) => id)).toEqual(expectedFor(manager, query));
  });

  it('take a bare day as the whole of it in Mexico City', async () => {
    const { id, sentAt } = stored[1];
    const dayAfter = days =>
      new Date(Date.parse(sentAt) + days * 86_400_000).toLocaleDateString('sv', {
        timeZone: 'America/Mexico_City',
      });
    const found = async day =>
      (await manager.api('listEnvelopes', { query: { ids: id, from: day, to: day } })).items.length;
    expect(await Promise.all([-1, 0, 1].map(dayAfter).map(found))).toEqual([0, 1, 0]);
  });

  it.each([
    { from: '08/01/2027' },
    { to: '2027-02-31' },
    { ids: 'a,b' },
    { ids: Array(201).fill(BULK_SEND).join() },
  ])('refuse what cannot be read (%#)', async query => {
    expect(await admin.outcome('listEnvelopes', { query })).toBe('400 invalid_request');
  });

  it('offer the senders of what the caller can list, and no others', async () => {
    for (const caller of [admin, manager, member, token]) {
      for (const query of [{}, { teamId: team }]) {
        const listed = expectedFor(caller, query);
        const sent = stored.filter(({ id, sentAt }) => sentAt && listed.includes(id));
        const { items } = await caller.api('listSenders', { query });
        expect(items.map(({ name }) => name)).toEqual(
          [...new Set(sent.map(one => one.ownerName))].sort(),
        );
      }
    }
    expect(await outsider.outcome('listSenders', { query: { teamId: team } })).toBe(
      '404 not_found',
    );
  });
});

describe('contacts', async () => {
  const [admin, member, outsider] = await signInAll(office, 'Admin', 'Member', 'Outsider');
  const teamId = await teamOf(admin, { member });
  const otherTeam = await teamOf(outsider, { manager: admin });
  const borrower = (name, taxId = OTHER_TAX_ID) =>
    signatory({ name: `${name} Peña`, email: `${name.toLowerCase()}@example.com`, taxId });
  const namesFor = async (caller, query) =>
    (await caller.api('listContacts', { query })).items
      .map(({ name }) => name.split(' ')[0])
      .sort();

  await send(admin, [borrower('Own')]);
  await send(admin, [borrower('Admins')], { teamId });
  await send(member, [borrower('Members')], { teamId });
  await send(admin, [borrower('Elsewhere')], { teamId: otherTeam });
  await send(outsider, [borrower('Beside'), observer(admin), observer(member)]);
  await draft(admin, [borrower('Unsent')]);

  it('come from what the caller sent or oversees, within one team', async () => {
    expect(await namesFor(admin, {})).toEqual(['Own']);
    expect(await namesFor(admin, { teamId })).toEqual(['Admins', 'Members', 'Own']);
    expect(await namesFor(member, { teamId })).toEqual(['Members']);
    expect(await namesFor(await tokenOf(admin, teamId), {})).toEqual(['Admins', 'Members']);
    expect(await outsider.outcome('listContacts', { query: { teamId } })).toBe('404 not_found');
  });

  it('have the latest tax ID, which a later role without one does not erase', async () => {
    await send(admin, [borrower('Twice')]);
    await send(admin, [borrower('Twice', admin.taxId)]);
    await send(admin, [signatory(admin), observer(borrower('Twice'))]);
    expect(await admin.api('listContacts', { query: { q: 'PENA, twi' } })).toEqual({
      items: [{ name: 'Twice Peña', email: 'twice@example.com', taxId: admin.taxId }],
    });
  });

  it('lose an address that was corrected away', async () => {
    const { id, participants } = await send(member, [borrower('Typo')], { teamId });
    const body = { email: 'right@example.com' };
    await member.api('updateParticipant', { id, participantId: participants[0].id, body });
    for (const caller of [admin, member]) {
      const { items } = await caller.api('listContacts', { query: { teamId, q: 'typo' } });
      expect(items).toMatchObject([body]);
      expect(await namesFor(caller, { teamId, q: 'typo@example.com' })).toEqual([]);
    }
  });

  it('stay with the team when a member leaves, as does their name among its senders', async () => {
    const { items } = await admin.api('listMembers', { id: teamId });
    const memberId = items.find(({ email }) => email === member.email).id;
    await admin.api('removeMember', { id: teamId, memberId });
    expect(await namesFor(member, {})).toEqual([]);
    expect(await member.outcome('listContacts', { query: { teamId } })).toBe('404 not_found');
    expect(await namesFor(admin, { teamId, q: 'members' })).toEqual(['Members']);
    const senders = await admin.api('listSenders', { query: { teamId } });
    expect(senders.items.map(({ id }) => id)).toEqual([admin.id, member.id]);
    const handedOver = await admin.api('listEnvelopes', {
      query: { senderId: member.id, q: 'members' },
    });
    expect(handedOver.items).toHaveLength(1);
  });
});

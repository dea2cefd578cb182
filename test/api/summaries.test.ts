import { summarize } from '@core/rules/summary';
import { observer, reviewer, sign, signatory } from '@test/support/envelopes';
import { sendSized, SIZES } from '@test/support/sized-envelopes';
import { addMember, foundTeam } from '@test/support/teams';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { draft, openOffice, send, signInAll, withReason } from './office';

const office = await openOffice();
afterAll(() => office.close());

const byId = (person, envelopes, q?) =>
  person.api('getSummaries', { query: { ids: envelopes.map(({ id }) => id).join(), q } });

it('says of the largest envelope no more than of a small one, but for the digits', async () => {
  const sender = await office.signIn('Sender');
  await sendSized(office, sender, SIZES.small);
  const id = await sendSized(office, sender, SIZES.largest);
  expect((await sender.api('getEnvelope', { id })).signatures).toHaveLength(99 * 20);

  const [largest, small] = (await sender.api('listSummaries')).items;
  expect(largest.signed).toEqual({ done: 99, required: 100 });
  const withoutNumbers = summary => JSON.stringify(summary).replace(/:\d+/g, ':0');
  expect(withoutNumbers(largest)).toHaveLength(withoutNumbers(small).length);
});

it('gives each reader the summaries of the whole envelopes that they are shown', async () => {
  const [creator, first, second, watcher] = await signInAll(office, 'A', 'B', 'C', 'D');
  const people = [signatory(first), signatory(second), observer(watcher)];
  const unreachable = reviewer({ email: 'nobody@example.invalid', name: 'Nadie' });
  await draft(creator, people);
  await send(creator, [unreachable, ...people]);
  await sign(first, await send(creator, people));
  await second.api('viewEnvelope', await send(creator, people, { ordering: 'parallel' }));
  await first.api('rejectEnvelope', withReason(await send(creator, people)));
  await office.runDueJobs();

  const obstacles = [];
  for (const reader of [creator, first, second, watcher]) {
    const { items, ...page } = await reader.api('listEnvelopes');
    const summaries = items.map(envelope => summarize(envelope, reader.user));
    expect(await reader.api('listSummaries')).toEqual({ ...page, items: summaries });
    expect((await byId(reader, items)).items).toEqual(summaries);
    obstacles.push(summaries.flatMap(({ obstacle }) => obstacle?.cause ?? []));
  }
  expect(obstacles).toEqual([['rejected', 'mail_undelivered'], [], [], []]);
});

it('does not tell a sender who also signs that they themselves cannot be reached', async () => {
  const [sender, other] = await signInAll(office, 'Sender', 'Other');
  const sent = await send(sender, [signatory(other), signatory(sender)]);
  await office.server.services.database
    .updateTable('participants')
    .set({ mailUndelivered: 1, userId: null, viewedAt: null })
    .where('id', '=', sent.participants[1].id)
    .execute();
  const { items } = await byId(sender, [sent]);
  expect(items).toEqual([summarize(await sender.api('getEnvelope', sent), sender.user)]);
  expect(items[0].obstacle).toBeNull();
});

it('names an envelope’s team to its members alone', async () => {
  const [admin, member, outsider] = await signInAll(office, 'Admin', 'Member', 'Outsider');
  const team = await foundTeam(admin);
  await addMember(admin, team, member);
  const sent = await send(admin, [signatory(member), signatory(outsider)], { teamId: team.id });
  const teamFor = async reader => (await byId(reader, [sent])).items[0].teamId;
  expect(await Promise.all([admin, member, outsider].map(teamFor))).toEqual([
    team.id,
    team.id,
    null,
  ]);
});

it('leaves out what the caller cannot open, and says which of the rest a search finds', async () => {
  const [me, other] = await signInAll(office, 'Me', 'Other');
  const found = await send(other, [signatory(me)], { title: 'Pagaré' });
  const [own, others] = [await draft(me), await draft(other, [signatory(me)], { title: 'Pagaré' })];
  expect(await byId(me, [found, others, own, { id: randomUUID() }], 'PAGARE')).toMatchObject({
    items: [{ id: found.id }, { id: own.id }],
    matchingIds: [found.id],
    toActCount: 1,
  });
  expect(await me.api('getSummaries')).toEqual({ items: [], matchingIds: [], toActCount: 1 });
});

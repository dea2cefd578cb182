import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listedIn, savedList } from './inbox-list';
import { keyOf } from './inbox-view';
import { isKeptOffline, serializeReads } from './offline-reads';
import { queryKeys } from './query-keys';

const WHOLE_INBOX = queryKeys.inboxList('all', '');
const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** Every envelope that it holds counts as opened. */
const openingClient = () =>
  new QueryClient({ defaultOptions: { queries: { meta: { opened: true } } } });

function summariesOf(rows, doubts = {}) {
  return { byId: Object.fromEntries(rows.map(row => [row.id, row])), doubts, toActCount: 1 };
}

const rowsOf = (count: number, fields = {}) =>
  Array.from({ length: count }, (_, at) => ({
    id: `${fields.teamId}-${at}`,
    updatedAt: new Date(2e12 - at * 1000).toISOString(),
    status: 'completed',
    isMine: !fields.teamId,
    ...fields,
  }));

function rowsIn(client: QueryClient, view) {
  const list = client.getQueryData(keyOf(view));
  return list && listedIn(view, list, client.getQueryData(queryKeys.summaries));
}

function save(client: QueryClient) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: isKeptOffline });
  return serializeReads({ timestamp: 0, buster: '', clientState });
}

function restart(saved: string) {
  const next = new QueryClient();
  hydrate(next, JSON.parse(saved).clientState);
  return next;
}

it('writes neither the credential, nor searches, nor any read that it does not know', () => {
  const client = openingClient();
  client.setQueryData(['credential'], 'secret');
  client.setQueryData(queryKeys.apiTokens, 'secret');
  client.setQueryData(queryKeys.inboxList('all', 'secret'), { pages: [], pageParams: [] });
  client.setQueryData(queryKeys.envelope('a'), 'lease');
  expect(save(client)).toContain('lease');
  expect(save(client)).not.toContain('secret');
});

it('keeps the teams and a team’s list, but not its members or a narrowed list', () => {
  const client = openingClient();
  const kept = [queryKeys.teams, keyOf({ teamId: 't' }), WHOLE_INBOX];
  const others = [queryKeys.members('t'), keyOf({ senderId: 's' })];
  client.setQueryData(queryKeys.summaries, summariesOf([]));
  for (const key of [...kept, ...others]) client.setQueryData(key, { pages: [], pageParams: [] });
  const saved = restart(save(client));
  expect([...kept, ...others].filter(key => saved.getQueryData(key))).toEqual(kept);
  // As version 1.0.0 saved it.
  expect(keyOf({ q: undefined })).toEqual(['inbox', 'all', '']);
});

it('keeps an envelope whose last refresh failed', async () => {
  const client = openingClient();
  const queryKey = queryKeys.envelope('a');
  client.setQueryData(queryKey, 'lease');
  await client.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new Error('down')) });
  expect(restart(save(client)).getQueryState(queryKey)).toMatchObject({
    status: 'success',
    data: 'lease',
  });
});

it('stays readable on Android however much was read, with the Inbox and the latest envelope', () => {
  const lengths = fc.array(fc.integer({ min: 50_000, max: 400_000 }), {
    minLength: 6,
    maxLength: 10,
  });
  fc.assert(
    fc.property(lengths, sizes => {
      const client = openingClient();
      const rows = rowsOf(3, { title: 'ñ'.repeat(60_000) });
      client.setQueryData(WHOLE_INBOX, savedList(null), { updatedAt: 1 });
      client.setQueryData(queryKeys.summaries, summariesOf(rows), { updatedAt: 1 });
      sizes.forEach((size, index) =>
        client.setQueryData(queryKeys.envelope(`${index}`), 'ñ'.repeat(size), {
          updatedAt: 2 + index,
        }),
      );
      const saved = save(client);
      expect(Buffer.byteLength(saved)).toBeLessThan(ANDROID_VALUE_LIMIT);
      const next = restart(saved);
      expect(rowsIn(next, {})).toEqual(rows);
      expect(next.getQueryData(queryKeys.envelope(`${sizes.length - 1}`))).toBeDefined();
    }),
    { numRuns: 10 },
  );
});

it('saves the top of a long list, where it ends, and which of its rows are in doubt', () => {
  const client = openingClient();
  const rows = rowsOf(80);
  const doubts = { [rows[0].id]: { since: 7, revision: 2 }, [rows[79].id]: { since: 8 } };
  client.setQueryData(WHOLE_INBOX, savedList(null));
  client.setQueryData(queryKeys.summaries, summariesOf(rows, doubts));
  const next = restart(save(client));
  expect(rowsIn(next, {})).toEqual(rows.slice(0, 50));
  expect(next.getQueryData(WHOLE_INBOX)).toEqual(savedList(`${rows[49].updatedAt}_${rows[49].id}`));
  expect(next.getQueryData(queryKeys.summaries).doubts).toEqual({ [rows[0].id]: { since: 0 } });
});

it('saves no list without its rows, and leaves room for an opened envelope', () => {
  const client = openingClient();
  const views = Array.from({ length: 20 }, (_, team) => ({ teamId: `t${team}` }));
  const rows = views.flatMap(view => rowsOf(50, { ...view, title: 'ñ'.repeat(1500) }));
  client.setQueryData(queryKeys.summaries, summariesOf(rows));
  for (const view of views) client.setQueryData(keyOf(view), savedList(null));
  client.setQueryData(queryKeys.envelope('a'), 'x'.repeat(900_000));
  const next = restart(save(client));
  expect(new Set(views.map(view => rowsIn(next, view)?.length))).toEqual(new Set([50, undefined]));
  expect(next.getQueryData(queryKeys.envelope('a'))).toBeDefined();
});

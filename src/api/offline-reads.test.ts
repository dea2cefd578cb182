import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { keyOf } from './inbox-view';
import { isKeptOffline, serializeReads } from './offline-reads';
import { queryKeys } from './query-keys';

const WHOLE_INBOX = queryKeys.inboxList('all', '');
const ANDROID_VALUE_LIMIT = 2 * 1024 * 1024;

/** Every envelope that it holds counts as opened. */
const openingClient = () =>
  new QueryClient({ defaultOptions: { queries: { meta: { opened: true } } } });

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
  const others = [
    queryKeys.members('t'),
    keyOf({ senderId: 's' }),
    [...keyOf({ teamId: 't' }), 'top'],
  ];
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
      client.setQueryData(
        WHOLE_INBOX,
        { pages: [{ ids: ['a'] }, { ids: [] }, { ids: [] }], pageParams: [null, 'b', 'c'] },
        { updatedAt: 1 },
      );
      client.setQueryData(queryKeys.envelope('a'), 'ñ'.repeat(200_000), { updatedAt: 1 });
      sizes.forEach((size, index) =>
        client.setQueryData(queryKeys.envelope(`${index}`), 'ñ'.repeat(size), {
          updatedAt: 2 + index,
        }),
      );
      const saved = save(client);
      expect(Buffer.byteLength(saved)).toBeLessThan(ANDROID_VALUE_LIMIT);
      const next = restart(saved);
      expect(next.getQueryData(WHOLE_INBOX)).toEqual({
        pages: [{ ids: ['a'] }, { ids: [] }],
        pageParams: [null, 'b'],
      });
      expect(next.getQueryData(queryKeys.envelope('a'))).toBeDefined();
      expect(next.getQueryData(queryKeys.envelope(`${sizes.length - 1}`))).toBeDefined();
    }),
    { numRuns: 10 },
  );
});

import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import {
  forgetEnvelope,
  heldEnvelope,
  readEnvelope,
  storeAcceptedChange,
  storeEnvelope,
} from './envelopes';
import { queryClient } from './query-client';

vi.mock('./document-files', () => ({ discardDocumentFiles: vi.fn() }));
vi.mock('./inbox-updates', () => ({ refreshSummary: vi.fn() }));

vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://firma.example.com');
vi.useFakeTimers({ toFake: ['Date'] });
afterEach(() => queryClient.clear());

/** Begins a read, and returns the way to answer it. */
function beginRead() {
  let answer;
  vi.stubGlobal('fetch', () => new Promise(resolve => (answer = resolve)));
  const reading = readEnvelope('a');
  return (revision: number) => (answer(Response.json({ id: 'a', revision })), reading);
}

it('holds the latest revision, in whatever order reads and writes are answered', async () => {
  const replies = fc.array(fc.record({ revision: fc.nat(9), isRead: fc.boolean() }), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(replies, async all => {
      queryClient.clear();
      const reads = all.map(({ isRead }) => isRead && beginRead());
      for (const [index, { revision }] of all.entries()) {
        vi.advanceTimersByTime(1);
        await (reads[index] ? reads[index](revision) : storeEnvelope({ id: 'a', revision }));
      }
      expect(heldEnvelope('a').revision).toBe(Math.max(...all.map(({ revision }) => revision)));
    }),
  );
});

it('keeps an accepted change over a read that began before it, until one that began after', async () => {
  storeEnvelope({ id: 'a', revision: 2 });
  const answerLate = beginRead();
  const changed = { id: 'a', revision: 2, participants: ['Luis'] };
  storeAcceptedChange(changed);
  const answerNext = beginRead();
  expect(await answerLate(3)).toEqual(changed);
  expect(await answerNext(4)).toEqual({ id: 'a', revision: 4 });
});

it('believes a later read with a lower revision, as after a restore from backup', async () => {
  storeEnvelope({ id: 'a', revision: 9 });
  vi.advanceTimersByTime(1);
  await beginRead()(4);
  expect(heldEnvelope('a').revision).toBe(4);
});

it('lets only a read that began afterwards bring back an envelope that was lost', async () => {
  const answerLate = beginRead();
  forgetEnvelope('a');
  await expect(answerLate(3)).rejects.toMatchObject({ code: 'not_found' });
  storeEnvelope({ id: 'a', revision: 3 });
  expect(heldEnvelope('a')).toBeUndefined();

  vi.advanceTimersByTime(1);
  expect(await beginRead()(5)).toMatchObject({ revision: 5 });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createDownloadQueue, DownloadStopped, type Need } from './download-queue';

const settle = () => new Promise(resolve => setImmediate(resolve));

function setUp() {
  const queue = createDownloadQueue<string>(() => undefined);
  const running = new Map<string, { finish: () => void; fail: (error: unknown) => void }>();
  const begun: string[] = [];

  function claim(key: string, need: Need) {
    const leaving = new AbortController();
    const fetch = (signal: AbortSignal) =>
      new Promise<string>((resolve, fail) => {
        expect(running.has(key)).toBe(false);
        begun.push(key);
        running.set(key, { finish: () => resolve(key), fail });
        signal.addEventListener('abort', fail);
      }).finally(() => running.delete(key));
    const outcome = queue.request(key, fetch, { need, signal: leaving.signal }).catch(e => e);
    return { key, need, outcome, leave: () => leaving.abort() };
  }

  const now = () => settle().then(() => [...running.keys()]);
  return { queue, running, begun, claim, now };
}

describe('the download queue', () => {
  it('stops a spare download for the one being read, and begins it again after', async () => {
    const { running, begun, claim, now } = setUp();
    const spare = claim('annex', 'spare');
    expect(await now()).toEqual(['annex']);
    claim('lease', 'now');
    expect(await now()).toEqual(['lease']);
    running.get('lease').finish();
    expect(await now()).toEqual(['annex']);
    running.get('annex').finish();
    expect([await spare.outcome, begun]).toEqual(['annex', ['annex', 'lease', 'annex']]);
  });

  it('keeps the progress of a spare download that is then opened', async () => {
    const { queue, begun, claim, now } = setUp();
    claim('annex', 'spare');
    await now();
    queue.holdSpare();
    claim('annex', 'now');
    expect([await now(), begun]).toEqual([['annex'], ['annex']]);
  });

  it('holds back only spare downloads while a document opens', async () => {
    const { queue, running, claim, now } = setUp();
    const release = queue.holdSpare();
    claim('annex', 'spare');
    claim('plan', 'asked');
    expect(await now()).toEqual(['plan']);
    running.get('plan').finish();
    expect([await now(), queue.stateOf('annex')]).toEqual([[], 'waiting']);
    release();
    expect(await now()).toEqual(['annex']);
  });

  it('stops a download when its last claim is withdrawn', async () => {
    const { queue, claim, now } = setUp();
    const [reader, keeper] = [claim('lease', 'now'), claim('lease', 'asked')];
    await now();
    reader.leave();
    expect(await now()).toEqual(['lease']);
    keeper.leave();
    expect([await now(), queue.stateOf('lease')]).toEqual([[], undefined]);
    expect(await keeper.outcome).toBeInstanceOf(DownloadStopped);
  });

  it('goes on after a failure, and begins nothing once all is cancelled', async () => {
    const { queue, running, claim, now } = setUp();
    const claims = ['a', 'b', 'c'].map(key => claim(key, 'asked'));
    await now();
    running.get('a').fail('no space');
    expect([await now(), await claims[0].outcome]).toEqual([['b'], 'no space']);
    queue.cancel();
    expect(await now()).toEqual([]);
    expect(await claims[2].outcome).toBeInstanceOf(DownloadStopped);
  });

  it('always serves the reader, runs no spare beside anything, and answers every claim', async () => {
    const step = fc.record({
      act: fc.constantFrom('claim', 'claim', 'leave', 'finish'),
      key: fc.constantFrom(...'abcde'),
      need: fc.constantFrom<Need>('now', 'signing', 'asked', 'spare'),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async steps => {
        const { running, claim, now } = setUp();
        const open = new Set<ReturnType<typeof claim>>();
        for (const { act, key, need } of steps) {
          if (act === 'finish') running.get(key)?.finish();
          else if (act === 'leave') [...open].find(each => each.key === key)?.leave();
          else {
            const made = claim(key, need);
            open.add(made);
            void made.outcome.then(() => open.delete(made));
          }
          const keys = await now();
          const needsOf = (of: string) => [...open].flatMap(e => (e.key === of ? e.need : []));
          for (const each of open) if (each.need === 'now') expect(keys).toContain(each.key);
          expect(keys.filter(each => needsOf(each).length === 0)).toEqual([]);
          const spare = keys.filter(each => needsOf(each).every(need => need === 'spare'));
          if ([...open].some(each => each.need !== 'spare')) expect(spare).toEqual([]);
        }
        while ((await now()).length > 0) running.forEach(({ finish }) => finish());
        expect(open.size).toBe(0);
      }),
    );
  });
});

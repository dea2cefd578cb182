/**
 * Why a file is wanted, the most pressing first: someone is waiting to read or share it, it is to
 * be signed, they asked to keep it, or nobody asked.
 */
const NEEDS = ['now', 'signing', 'asked', 'spare'] as const;
export type Need = (typeof NEEDS)[number];

// A browser has six connections to a server, and the app needs some for its reads.
const AT_A_TIME: Record<Need, number> = { now: Infinity, signing: 3, asked: 1, spare: 1 };

export interface Claim {
  need: Need;
  /** Withdraws the claim. The download stops once it has none. */
  signal?: AbortSignal;
}

export interface DownloadQueue<Result> {
  /** Claims on one key share a download. `fetch` must leave nothing behind once it is aborted. */
  request(
    key: string,
    fetch: (signal: AbortSignal) => Promise<Result>,
    claim: Claim,
  ): Promise<Result>;
  stateOf(key: string): 'waiting' | 'downloading' | undefined;
  /** Fails every claim on the key, or on all keys. */
  cancel(key?: string): void;
  /** Holds back what nobody asked for, until the returned function is called. */
  holdSpare(): () => void;
}

interface Waiter<Result> {
  need: Need;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface Download<Result> {
  fetch: (signal: AbortSignal) => Promise<Result>;
  waiters: Set<Waiter<Result>>;
  attempt?: AbortController;
}

export class DownloadStopped extends Error {}

function needOf<Result>({ waiters }: Download<Result>): Need | undefined {
  return NEEDS.find(need => [...waiters].some(waiter => waiter.need === need));
}

/**
 * Only downloads of the most pressing need begin. One that nobody asked for also gives way midway,
 * and starts again later; it is small, and the others would have too much to repeat.
 */
export function createDownloadQueue<Result>(onChange: () => void): DownloadQueue<Result> {
  const downloads = new Map<string, Download<Result>>();
  const holds = new Set<object>();
  let isDue = false;

  async function run(download: Download<Result>): Promise<void> {
    const { signal } = (download.attempt = new AbortController());
    const [outcome] = await Promise.allSettled([download.fetch(signal)]);
    download.attempt = undefined;
    if (!signal.aborted) {
      for (const { resolve, reject } of download.waiters) {
        if (outcome.status === 'fulfilled') resolve(outcome.value);
        else reject(outcome.reason);
      }
      download.waiters.clear();
    }
    reviewSoon();
  }

  function review(): void {
    isDue = false;
    const needs = new Map([...downloads.values()].map(each => [each, needOf(each)]));
    const wanted = new Set(needs.values());
    const first = NEEDS.find(need => wanted.has(need) && !(need === 'spare' && holds.size > 0));
    const running = [...needs].filter(([{ attempt }, need]) => attempt && need === first);
    let room = first ? AT_A_TIME[first] - running.length : 0;

    for (const [key, download] of downloads) {
      const need = needs.get(download);
      if (download.attempt) {
        if (!need || (need === 'spare' && first !== 'spare')) download.attempt.abort();
      } else if (!need) downloads.delete(key);
      else if (need === first && room-- > 0) void run(download);
    }
    onChange();
  }

  // One screen lets go of a file and the next one claims it in the same breath.
  function reviewSoon(): void {
    if (isDue) return;
    isDue = true;
    void Promise.resolve().then(review);
  }

  return {
    request(key, fetch, { need, signal }) {
      if (signal?.aborted) return Promise.reject(new DownloadStopped());
      const download = downloads.get(key) ?? { fetch, waiters: new Set() };
      downloads.set(key, download);
      reviewSoon();
      return new Promise((resolve, reject) => {
        const waiter = { need, resolve, reject };
        download.waiters.add(waiter);
        signal?.addEventListener('abort', () => {
          download.waiters.delete(waiter);
          reject(new DownloadStopped());
          reviewSoon();
        });
      });
    },
    stateOf(key) {
      const download = downloads.get(key);
      if (!download?.waiters.size) return undefined;
      return download.attempt?.signal.aborted === false ? 'downloading' : 'waiting';
    },
    cancel(key) {
      for (const [each, { attempt, waiters }] of downloads) {
        if (key !== undefined && each !== key) continue;
        attempt?.abort();
        waiters.forEach(({ reject }) => reject(new DownloadStopped()));
        waiters.clear();
      }
      reviewSoon();
    },
    holdSpare() {
      const hold = {};
      holds.add(hold);
      reviewSoon();
      return () => {
        holds.delete(hold);
        reviewSoon();
      };
    },
  };
}

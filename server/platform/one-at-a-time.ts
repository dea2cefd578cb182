import { setImmediate as nextTurn } from 'node:timers/promises';

export type OneAtATime = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Runs the work of each key in order. Between one piece and the next, other calls are read. */
export function createOneAtATime(): OneAtATime {
  const lastOf = new Map<string, Promise<void>>();
  return (key, work) => {
    const result = Promise.resolve(lastOf.get(key)).then(work);
    const ended = Promise.allSettled([result]).then(async () => {
      await nextTurn();
      if (lastOf.get(key) === ended) lastOf.delete(key);
    });
    lastOf.set(key, ended);
    return result;
  };
}

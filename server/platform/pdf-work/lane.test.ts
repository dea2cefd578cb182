import fc from 'fast-check';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createLane } from './lane';

const LARGE = 20 * 1024 * 1024;

/** Queues a task for each letter: its party, in capitals where its file is large. */
async function runAll(slots: number, tasks: string, slotsPerParty?: number) {
  const lane = createLane(slots, slotsPerParty);
  const running = new Map<number, string>();
  const seen = { order: '', together: [] as string[] };
  const queued = [...tasks].map((letter, index) => {
    async function work() {
      seen.order += letter;
      seen.together.push([...running.set(index, letter).values()].join(''));
      await nextTurn();
      running.delete(index);
      if (index % 3 === 0) throw new Error('A refused file');
    }
    return lane.run(/[A-Z]/.test(letter) ? LARGE : 1, work, letter.toLowerCase());
  });
  await Promise.allSettled(queued);
  return seen;
}

it.each([
  [1, 'aaaab', 'abaaa'],
  [2, 'aaaaaab', 'aabaaaa'],
  [1, 'aaaabbcc', 'abcabcaa'],
  [2, 'AAAAB', 'ABAAA'],
  [2, 'AAAa', 'AaAA'],
])('with %i slots, starts %s as %s', async (slots, tasks, order) => {
  expect((await runAll(slots, tasks)).order).toBe(order);
});

it('keeps a slot from a party that has its share, and gives it to the next at once', async () => {
  expect((await runAll(2, 'aaab', 1)).together.slice(0, 2)).toEqual(['a', 'ab']);
  expect((await runAll(2, 'aaa', 1)).together).toEqual(['a', 'a', 'a']);
});

it('runs every task once, within its slots', async () => {
  const anyTasks = fc.string({ unit: fc.constantFrom(...'abcABC'), maxLength: 30, size: 'max' });
  const holds = fc.asyncProperty(fc.integer({ min: 1, max: 5 }), anyTasks, async (slots, tasks) => {
    const { order, together } = await runAll(slots, tasks);
    expect([...order].sort()).toEqual([...tasks].sort());
    for (const running of together) {
      expect(running.length).toBeLessThanOrEqual(slots);
      expect(running.replace(/[a-z]/g, '').length).toBeLessThanOrEqual(Math.ceil(slots / 2));
    }
  });
  await fc.assert(holds);
});

import { expect, it } from 'vitest';
import { createOneAtATime } from './one-at-a-time';

it('keeps a key’s work in order past a failure, and lets another key’s through', async () => {
  const oneAtATime = createOneAtATime();
  const order: string[] = [];
  const queue = (name: string) =>
    oneAtATime(name[0], async () => {
      order.push(name);
      if (name === 'a1') throw new Error('refused');
    });
  const [first] = await Promise.allSettled(['a1', 'a2', 'a3', 'b1'].map(queue));
  expect(first.status).toBe('rejected');
  expect(order).toEqual(['a1', 'b1', 'a2', 'a3']);
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { indexAfterDrag, orderAfterMove } from './reorder';

it('puts the moved item in its target’s place, and keeps the others in order', () => {
  const items = [...'abcdef'].map(id => ({ id }));
  fc.assert(
    fc.property(fc.nat(5), fc.nat(5), (from, to) => {
      const order = orderAfterMove(items, items[from], items[to]);
      expect(order[to]).toBe(items[from].id);
      expect(order.toSpliced(to, 1)).toEqual(items.toSpliced(from, 1).map(({ id }) => id));
    }),
  );
});

it.each([
  [0, 1],
  [50, 1],
  [51, 2],
  [131, 3],
  [900, 3],
  [-30, 1],
  [-31, 0],
  [-900, 0],
])('drags the second of four uneven rows by %i to place %i', (distance, place) => {
  expect(indexAfterDrag([60, 60, 100, 60], 1, distance)).toBe(place);
});

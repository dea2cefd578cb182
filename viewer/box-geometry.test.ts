import fc from 'fast-check';
import { expect, test } from 'vitest';
import { around, clearOf, dragged, scaled, unturned } from './box-geometry';

const MIN_SIDE = 0.02;
const share = fc.double({ min: -2, max: 2, noNaN: true });
const point = fc.record({ x: share, y: share });

test('no run of changes takes a box off its page, or under the least size', () => {
  const change = fc.tuple(fc.constantFrom('move', 'resize', 'scale'), point);
  fc.assert(
    fc.property(point, fc.array(change), (start, changes) => {
      const { x, y, width, height } = changes.reduce(
        (area, [how, by]) =>
          how === 'scale' ? scaled(area, 10 ** by.x, MIN_SIDE) : dragged(area, how, by, MIN_SIDE),
        around(start, 0.4, 0.1),
      );
      const margins = [x, y, 1 - x - width, 1 - y - height, width - MIN_SIDE, height - MIN_SIDE];
      expect(Math.min(...margins)).toBeGreaterThan(-1e-9);
    }),
  );
});

test('on a page turned clockwise, a step to the right leads to its top', () => {
  expect(unturned({ x: 2, y: 1 }, 1)).toEqual({ x: 1, y: -2 });
});

test('a new box at the foot of the page goes above the one that is there', () => {
  const taken = around({ x: 0.5, y: 1 }, 0.4, 0.1);
  expect(clearOf(taken, [taken]).y).toBeCloseTo(0.78);
});

import fc from 'fast-check';
import { expect, it } from 'vitest';
import { AUTOGRAPH_ASPECT, boxAround, extendStroke, isAutograph, pathOfStroke } from './strokes';

const PAD = { width: 300, height: 200 };
const at = (x, y) => ({ x, y });

it('takes neither taps nor a slip for an autograph', () => {
  expect(isAutograph([])).toBe(false);
  expect(isAutograph([[at(0, 0)], [at(200, 100)]])).toBe(false);
  expect(isAutograph([[at(0, 0), at(20, 5)]])).toBe(false);
  expect(isAutograph([[at(0, 0), at(30, 40), at(60, 0)]])).toBe(true);
});

it('takes no single swipe for an autograph, but takes a cross', () => {
  const swipe = (angle, bend) =>
    Array.from({ length: 21 }, (_, step) => {
      const [along, aside] = [step * 10, bend * Math.sin((step * Math.PI) / 20)];
      return at(
        along * Math.cos(angle) - aside * Math.sin(angle),
        along * Math.sin(angle) + aside * Math.cos(angle),
      );
    });
  fc.assert(
    fc.property(fc.nat(359), fc.nat(40), (degrees, bend) => {
      expect(isAutograph([swipe((degrees * Math.PI) / 180, bend), [at(5, 5)]])).toBe(false);
    }),
  );
  expect(isAutograph([swipe(1, 0), swipe(2, 0)])).toBe(true);
});

it('keeps the ink on the pad, and ignores a resting finger', () => {
  expect(extendStroke([], at(-5, 900), PAD)).toEqual([at(0, 200)]);
  expect(extendStroke([at(10, 10)], at(10.5, 10.5), PAD)).toEqual([at(10, 10)]);
});

it('rounds a corner and ends where the finger lifted', () => {
  expect(pathOfStroke([at(0, 0), at(10, 0), at(10, 10)])).toBe(
    'M0.0 0.0l0.1 0Q10.0 0.0 10.0 5.0L10.0 10.0',
  );
});

it('crops to a box of one shape that cuts no ink', () => {
  const stroke = fc.array(fc.record({ x: fc.nat(600), y: fc.nat(220) }), { minLength: 1 });
  fc.assert(
    fc.property(fc.array(stroke, { minLength: 1 }), strokes => {
      const box = boxAround(strokes);
      expect(box.width / box.height).toBeCloseTo(AUTOGRAPH_ASPECT);
      for (const { x, y } of strokes.flat()) {
        const margins = [x - box.x, box.x + box.width - x, y - box.y, box.y + box.height - y];
        expect(Math.min(...margins)).toBeGreaterThan(10);
      }
    }),
  );
});

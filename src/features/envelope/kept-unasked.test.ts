import fc from 'fast-check';
import { expect, it } from 'vitest';
import { keptUnasked } from './kept-unasked';

const MB = 1024 * 1024;
const kept = (sizes: number[]) =>
  keptUnasked(sizes.map(sizeBytes => ({ sizeBytes }))).map(each => each.sizeBytes);

it('keeps a file of 5 MB and none larger, and looks past one that does not fit', () => {
  expect(kept([25 * MB, 5 * MB, 5 * MB + 1, 900])).toEqual([5 * MB, 900]);
  expect(kept([5, 5, 5, 4, 2, 1, 1].map(size => size * MB))).toEqual(
    [5, 5, 5, 4, 1].map(size => size * MB),
  );
});

it('never keeps more than 20 MB of an envelope', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(7 * MB), { maxLength: 20, size: 'max' }), sizes => {
      expect(kept(sizes).reduce((sum, size) => sum + size, 0)).toBeLessThanOrEqual(20 * MB);
    }),
  );
});

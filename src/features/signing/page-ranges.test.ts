import fc from 'fast-check';
import { expect, it } from 'vitest';
import { pageRanges } from './page-ranges';

it('joins pages that follow one another', () => {
  expect(pageRanges(new Set([10, 5, 1, 2, 3]))).toBe('1–3, 5, 10');
});

it('names every page and no other', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 15 }), { minLength: 1 }), pages => {
      const named = pageRanges(new Set(pages))
        .split(', ')
        .flatMap(range => {
          const [first, last = first] = range.split('–').map(Number);
          return Array.from({ length: last - first + 1 }, (_, index) => first + index);
        });
      expect(named).toEqual(pages.toSorted((a, b) => a - b));
    }),
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { detailArea, stillCovers } from './detail';
import { Layout, PAGE_GAP } from './layout';

const ratio = fc.double({ min: 0.2, max: 5, noNaN: true });
const anyLayout = fc
  .record({ ratios: fc.array(ratio, { minLength: 1 }), width: fc.integer({ min: 200, max: 4000 }) })
  .map(({ ratios, width }) => {
    const layout = new Layout(ratios.length, 1.3);
    layout.width = width;
    ratios.forEach((value, index) => layout.setRatio(index + 1, value));
    return { layout, ratios };
  });

test('pages of any shapes follow each other a gap apart, and are found again', () => {
  fc.assert(
    fc.property(anyLayout, ({ layout, ratios }) => {
      let top = 0;
      for (const [index, value] of ratios.entries()) {
        const { y, height } = layout.boxOf(index + 1);
        expect(y).toBeCloseTo(top);
        expect(height).toBeCloseTo(value * layout.width);
        expect(layout.pageAt(y + height / 2)).toBe(index + 1);
        top += height + PAGE_GAP;
      }
      expect(layout.height).toBeCloseTo(top - PAGE_GAP);
    }),
  );
});

test('a spot stays on the same part of its page at another width', () => {
  const layout = new Layout(2000, 1.5);
  layout.width = 400;
  const spot = layout.spotAt({ x: 100, y: layout.topOf(1500) + 300 });
  layout.width = 1200;
  expect(layout.pointOf(spot)).toEqual({ x: 300, y: layout.topOf(1500) + 900 });
});

test('the main page is the one that shows most, and among equals the current one', () => {
  const layout = new Layout(10, 0.5);
  layout.width = 400;
  const viewFrom = y => ({ x: 0, y, width: 400, height: 700 });
  expect(layout.mainPageIn(viewFrom(0), 3)).toBe(3);
  expect(layout.mainPageIn(viewFrom(100), 1)).toBe(2);
  expect(layout.mainPageIn(viewFrom(0), 9)).toBe(1);
});

test('a fresh detail always covers the view, so drawing comes to rest', () => {
  const coordinate = fc.double({ min: -500, max: 6000, noNaN: true });
  fc.assert(
    fc.property(anyLayout, coordinate, coordinate, ({ layout }, x, y) => {
      const [page, view] = [layout.boxOf(layout.pageAt(y)), { x, y, width: 390, height: 700 }];
      expect(stillCovers(detailArea(page, view), page, view)).toBe(true);
    }),
  );
});

test('a detail outlasts a small pan, but not a long one or a zoom', () => {
  const page = { x: 0, y: 0, width: 2000, height: 2600 };
  const view = { x: 500, y: 500, width: 390, height: 700 };
  const detail = detailArea(page, view);
  expect(stillCovers(detail, page, { ...view, x: 560 })).toBe(true);
  expect(stillCovers(detail, page, { ...view, x: 900 })).toBe(false);
  expect(stillCovers(detail, { ...page, width: 2100 }, view)).toBe(false);
});

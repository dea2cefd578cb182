import { MAX_AUTOGRAPH_BYTES, MAX_AUTOGRAPH_SIDE } from '@core/limits';
import { autographPng, heavyPng } from '@test/support/pdfs';
import fc from 'fast-check';
import { PNG } from 'pngjs';
import { expect, it } from 'vitest';
import { checkAutograph, readAutograph } from './autograph';

it('cuts an autograph to its strokes', () => {
  const png = new PNG({ width: 9, height: 9 });
  png.data.set([0, 0, 0, 255], 4 * (2 * 9 + 3));
  png.data.set([0, 0, 0, 128], 4 * (3 * 9 + 5));
  expect(readAutograph(PNG.sync.write(png))).toEqual({
    width: 3,
    height: 2,
    pixels: Uint8Array.of(0, 255, 255, 255, 255, 127),
  });
});

it.each([0, 2, 4] as const)('reads colour type %i as it reads RGBA', colorType => {
  const rgba = autographPng(90, 60, [0, 0, 0, 255]);
  const converted = PNG.sync.write(PNG.sync.read(rgba), { colorType });
  expect(readAutograph(converted)).toEqual(readAutograph(rgba));
});

it.each(
  Object.entries({
    empty: Buffer.alloc(0),
    'not a PNG': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'),
    'cut short': autographPng().subarray(0, 200),
    blank: autographPng(90, 60, [0, 0, 0, 0]),
    'in white ink': autographPng(90, 60, [255, 255, 255, 255]),
    'over four megapixels': autographPng(2100, 2100),
  }),
)('refuses one that is %s', (_, png) => {
  expect(() => checkAutograph(png)).toThrow(
    expect.objectContaining({ code: 'invalid_request', problem: 'autograph_unusable' }),
  );
});

it.each([
  [1, MAX_AUTOGRAPH_SIDE + 1],
  [MAX_AUTOGRAPH_SIDE + 1, 1],
  [1, 4_194_304],
])('refuses %i by %i pixels from the header alone', (width, height) => {
  expect(() => checkAutograph(heavyPng(width, height).subarray(0, 33))).toThrow(
    expect.objectContaining({ problem: 'autograph_too_large', details: { field: 'autograph' } }),
  );
});

it('accepts the longest side, at the 16 bits that an iPhone may write', () => {
  expect(readAutograph(heavyPng(MAX_AUTOGRAPH_SIDE, 3))).toEqual({
    width: 1366,
    height: 1,
    pixels: new Uint8Array(1366),
  });
});

it('draws any autograph in fewer bytes than a PNG may have, and loses no dot of it', () => {
  const side = fc.integer({ min: 1, max: 2048 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const png = new PNG({ width, height });
      png.data[3] = png.data[png.data.length - 1] = 255;
      const { pixels } = readAutograph(PNG.sync.write(png, { filterType: 0 }));
      expect([pixels[0], pixels.at(-1)]).toEqual([0, 0]);
      expect(pixels.length).toBeLessThan(MAX_AUTOGRAPH_BYTES);
    }),
    { numRuns: 8, examples: [[1400, 350]] },
  );
});

import { autographPng } from '@test/support/pdfs';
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

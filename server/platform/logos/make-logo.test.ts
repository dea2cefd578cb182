import {
  BLACK,
  BLUE,
  CLEAR,
  GREEN,
  logoPng,
  picture,
  RED,
  turnedJpeg,
  WHITE,
} from '@test/support/logos';
import { runTool } from '@test/support/pdf-tools';
import { onePagePdf } from '@test/support/pdfs';
import { folderForTest } from '@test/support/platform';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { expect, it } from 'vitest';
import { makeLogo } from './make-logo';
import { readPicture } from './read-picture';

const logoOf = file => PNG.sync.read(Buffer.from(makeLogo(file)));

function colorAt({ width, height, data }, x, y) {
  const at = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(at, at + 4)];
}

function problemOf(file) {
  try {
    makeLogo(file);
  } catch (error) {
    return error.problem ?? error;
  }
}

// The corners as a viewer shows them: top left, top right, bottom left, bottom right.
it.each([
  [1, 'RGBK'],
  [2, 'GRKB'],
  [3, 'KBGR'],
  [4, 'BKRG'],
  [5, 'RBGK'],
  [6, 'BRKG'],
  [7, 'KGBR'],
  [8, 'GKRB'],
])('turns a JPEG of EXIF orientation %i upright', (orientation, corners) => {
  const colors = { R: RED, G: GREEN, B: BLUE, K: BLACK };
  const stored = picture(
    96,
    48,
    (x, y) => Object.values(colors)[2 * Math.round(y) + Math.round(x)],
  );
  const nameOf = color =>
    Object.keys(colors).find(name => colors[name].every((v, i) => Math.abs(v - color[i]) < 20));
  for (const order of ['II', 'MM'] as const) {
    const logo = logoOf(turnedJpeg(stored, orientation, order));
    const seen = [0.3, 0.7].flatMap(y => [0.3, 0.7].map(x => nameOf(colorAt(logo, x, y))));
    expect([seen.join(''), logo.width > logo.height]).toEqual([corners, orientation < 5]);
  }
});

it('lays dark ink on white and white ink on slate, without the empty margins', () => {
  const inked = (ink, around) =>
    logoOf(
      PNG.sync.write(
        picture(1200, 1200, (x, y) =>
          x >= 0.25 && x < 0.75 && y >= 0.5 && y < 0.75 ? ink : around,
        ),
      ),
    );
  const [dark, light] = [inked(BLACK, CLEAR), inked(WHITE, CLEAR)];
  expect([dark.width, dark.height]).toEqual([288 + 48, 144 + 48]);
  expect([colorAt(dark, 0, 0), colorAt(dark, 0.5, 0.5)]).toEqual([WHITE, BLACK]);
  expect([colorAt(light, 0, 0), colorAt(light, 0.5, 0.5)]).toEqual([[31, 41, 55, 255], WHITE]);
  expect(inked(BLACK, WHITE).data.equals(dark.data)).toBe(true);
});

it('reads a PNG with bytes after its end as the clean one', () => {
  expect(makeLogo(Buffer.concat([logoPng(), Buffer.from('\r\n')]))).toEqual(makeLogo(logoPng()));
});

it('reads a JPEG that stores red, green and blue themselves', () => {
  // Grey is stored as 64, 128, 128, which Adobe's segment then calls a colour.
  const jpeg = turnedJpeg(
    picture(16, 16, () => [64, 64, 64, 255]),
    1,
    'MM',
  );
  const adobe = Buffer.from('ffee000e41646f626500640000000000', 'hex');
  const logo = logoOf(Buffer.concat([jpeg.subarray(0, 2), adobe, jpeg.subarray(2)]));
  expect(colorAt(logo, 0.5, 0.5)).toEqual([64, 128, 128, 255]);
});

it.each([
  ['progressive', ['-jpeg', '-jpegopt', 'progressive=y'], [0, 0, 255]],
  ['grey', ['-jpeg', '-gray'], [28, 28, 28]],
  // As it would print.
  ['CMYK', ['-jpegcmyk'], [16, 39, 148]],
])('reads a %s JPEG that poppler wrote', (_, options, blue) => {
  const input = onePagePdf({ content: '0 0 1 rg 20 50 160 100 re f' });
  const stem = path.join(folderForTest(), 'logo');
  runTool('pdftoppm', ['-r', '144', '-singlefile', ...options, '-', stem], { input });
  const logo = logoOf(readFileSync(`${stem}.jpg`));
  expect(colorAt(logo, 0, 0)).toEqual(WHITE);
  const shown = colorAt(logo, 0.5, 0.5);
  for (const [at, value] of blue.entries()) expect(Math.abs(shown[at] - value)).toBeLessThan(20);
});

it('samples a photograph down, and finds the mark in it', () => {
  const isMark = (x, y) => x >= 0.25 && x < 0.75 && y >= 0.5 && y < 0.75;
  const photo = turnedJpeg(
    picture(2560, 2560, (x, y) => (isMark(x, y) ? BLACK : WHITE)),
    1,
    'MM',
  );
  expect(readPicture(photo).width).toBe(2450);
  const logo = logoOf(photo);
  expect(Math.abs(logo.width - (288 + 48))).toBeLessThan(2);
  expect([colorAt(logo, 0, 0), colorAt(logo, 0.5, 0.5)]).toEqual([WHITE, BLACK]);
});

it('makes any shape of picture a small opaque one of its own colour', () => {
  const side = fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 1, max: 700 }));
  fc.assert(
    fc.property(side, side, (width, height) => {
      const logo = logoOf(PNG.sync.write(picture(width, height, () => BLUE)));
      expect([logo.width <= 528, logo.height <= 192, logo.alpha]).toEqual([true, true, false]);
      expect(colorAt(logo, 0.5, 0.5)).toEqual(BLUE);
    }),
    { numRuns: 20 },
  );
});

it('names what is wrong with any other file', () => {
  const huge = Buffer.from(logoPng());
  huge.writeUInt32BE(300_000, 16);
  const jpeg = turnedJpeg(
    picture(8, 8, () => RED),
    1,
    'MM',
  );
  const long = turnedJpeg(PNG.sync.read(logoPng()), 1, 'MM');
  const withHole = Buffer.concat([long.subarray(0, -1500), long.subarray(-500)]);
  const hugeJpeg = Buffer.from(jpeg);
  hugeJpeg.writeUInt32BE(0x20002000, jpeg.indexOf('ffc00011', 'hex') + 5);
  const files = [
    ['logo_not_picture', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>')],
    ['logo_not_picture', Buffer.alloc(0)],
    ['logo_damaged', logoPng().subarray(0, 200)],
    ['logo_damaged', jpeg.subarray(0, 100)],
    ['logo_damaged', jpeg.subarray(0, -8)],
    ['logo_damaged', withHole],
    ['logo_blank', PNG.sync.write(picture(9, 9, () => CLEAR))],
    ['logo_too_large', huge],
    ['logo_too_large', hugeJpeg],
  ];
  expect(files.map(([, file]) => problemOf(file))).toEqual(files.map(([problem]) => problem));
});

import { LacreError } from '@core/errors';
import { MAX_AUTOGRAPH_BYTES, MAX_AUTOGRAPH_SIDE, MAX_PARTICIPANTS } from '@core/limits';
import { PNG } from 'pngjs';
import { asBuffer } from '../pdf/bytes';
import { ensure } from '../pki/ensure';

interface Size {
  width: number;
  height: number;
}

interface Header extends Size {
  depth: number;
}

interface Area extends Size {
  left: number;
  top: number;
}

export interface GrayImage extends Size {
  /** A byte a pixel, row by row; 255 is paper. */
  pixels: Uint8Array;
}

const MEGAPIXEL = 1024 * 1024;
const MAX_PIXELS = 4 * MEGAPIXEL;
/** Decoding this many takes under half of the time that sealing a document is allowed. */
const MAX_PIXELS_IN_ALL = MAX_PARTICIPANTS * MEGAPIXEL;
/** About 450 dots an inch in its panel, and smaller than the largest PNG however noisy it is. */
const MAX_DRAWN: Size = { width: 1400, height: 350 };
const LIGHTEST_INK = 200;

/** Refuses any PNG that an evidence page could not show. */
export function checkAutograph(png: Uint8Array): void {
  try {
    readAutograph(png);
  } catch (cause) {
    if (cause instanceof LacreError) throw cause;
    throw new LacreError('autograph_unusable', { field: 'autograph', cause });
  }
}

/** The autograph as it looks on white paper, cut to its strokes and no finer than it is printed. */
export function readAutograph(png: Uint8Array): GrayImage {
  const size = headerOf(png);
  if (!hasFittingSides(size)) throw new LacreError('autograph_too_large', { field: 'autograph' });
  const pixels = size.width * size.height;
  ensure(png.length <= MAX_AUTOGRAPH_BYTES && pixels > 0 && pixels <= MAX_PIXELS, 'Out of bounds');
  const image = onPaper(PNG.sync.read(asBuffer(png)));
  return shrink(image, inkedArea(image));
}

/** The marks and the evidence pages draw the same autographs. */
const decoded = new WeakMap<Uint8Array, GrayImage>();

/** Reads as many stored autographs as sealing has time for, smallest first. The rest are null. */
export function readAutographs(pngs: readonly Uint8Array[]): (GrayImage | null)[] {
  const fitting = pngs
    .map((png, index) => ({ png, index, ...headerOf(png) }))
    .filter(hasFittingSides)
    .sort((a, b) => costOf(a) - costOf(b));
  const images = pngs.map((): GrayImage | null => null);
  let spent = 0;
  for (const { png, index, ...header } of fitting) {
    spent += costOf(header);
    if (spent > MAX_PIXELS_IN_ALL) break;
    const image = decoded.get(png) ?? readAutograph(png);
    decoded.set(png, image);
    images[index] = image;
  }
  return images;
}

// The decoder inflates as much as the last header asks for, and without bound when interlaced.
function headerOf(bytes: Uint8Array): Header {
  const png = asBuffer(bytes);
  ensure(png.lastIndexOf('\0\0\0\rIHDR') === 8 && png[28] === 0, 'Not a plain PNG');
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20), depth: png.readUInt8(24) };
}

/** In pixels. One of 16 bits a channel counts twice. */
function costOf({ width, height, depth }: Header): number {
  return width * height * Math.ceil(depth / 8);
}

/** The decoder's cost is by the row as well as by the pixel. */
function hasFittingSides({ width, height }: Size): boolean {
  return Math.max(width, height) <= MAX_AUTOGRAPH_SIDE;
}

function onPaper({ width, height, data }: PNG): GrayImage {
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    const rgba = data.readUInt32BE(index * 4);
    const gray = 0.3 * (rgba >>> 24) + 0.59 * ((rgba >>> 16) & 255) + 0.11 * ((rgba >>> 8) & 255);
    pixels[index] = Math.round(255 - ((255 - gray) * (rgba & 255)) / 255);
  }
  return { width, height, pixels };
}

function inkedArea({ width, height, pixels }: GrayImage): Area {
  let [left, right, top, bottom] = [width, -1, height, -1];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if ((pixels[y * width + x] ?? 255) > LIGHTEST_INK) continue;
      left = Math.min(left, x);
      right = Math.max(right, x);
      top = Math.min(top, y);
      bottom = y;
    }
  }
  ensure(bottom >= 0, 'The image is blank');
  return { left, top, width: right - left + 1, height: bottom - top + 1 };
}

/** The area alone. Each square of pixels becomes its darkest, so that no fine stroke is lost. */
function shrink(image: GrayImage, area: Area): GrayImage {
  const side = Math.ceil(Math.max(area.width / MAX_DRAWN.width, area.height / MAX_DRAWN.height));
  const [width, height] = [Math.ceil(area.width / side), Math.ceil(area.height / side)];
  const pixels = new Uint8Array(width * height).fill(255);
  for (let y = 0; y < area.height; y++) {
    const from = (area.top + y) * image.width + area.left;
    const row = Math.floor(y / side) * width;
    for (let x = 0; x < area.width; x++) {
      const shade = image.pixels[from + x] ?? 255;
      if (shade === 255) continue;
      const square = row + Math.floor(x / side);
      pixels[square] = Math.min(pixels[square] ?? 255, shade);
    }
  }
  return { width, height, pixels };
}

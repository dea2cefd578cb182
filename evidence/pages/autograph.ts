import { LacreError } from '@core/errors';
import { MAX_AUTOGRAPH_BYTES } from '@core/limits';
import { PNG } from 'pngjs';
import { asBuffer } from '../pdf/bytes';

export interface GrayImage {
  width: number;
  height: number;
  /** A byte a pixel, row by row; 255 is paper. */
  pixels: Uint8Array;
}

const MAX_PIXELS = 4 * 1024 * 1024;
const LIGHTEST_INK = 200;

/** Refuses any PNG that an evidence page could not show. */
export function checkAutograph(png: Uint8Array): void {
  readAutograph(png);
}

/** The autograph as it looks on white paper, cut to its strokes. */
export function readAutograph(png: Uint8Array): GrayImage {
  try {
    return cropToInk(onPaper(decode(asBuffer(png))));
  } catch (cause) {
    throw new LacreError('autograph_unusable', { field: 'autograph', cause });
  }
}

// The decoder inflates as much as the last header asks for, and without bound when interlaced.
function decode(png: Buffer): PNG {
  const [width, height, interlaced] = [png.readUInt32BE(16), png.readUInt32BE(20), png[28]];
  const hasOneHeader = png.lastIndexOf('\0\0\0\rIHDR') === 8;
  const isBounded = png.length <= MAX_AUTOGRAPH_BYTES && width * height <= MAX_PIXELS;
  if (!hasOneHeader || !isBounded || width * height === 0 || interlaced)
    throw new Error('Not a plain PNG of a fitting size');
  return PNG.sync.read(png);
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

function cropToInk(image: GrayImage): GrayImage {
  const rowAt = (y: number): Uint8Array =>
    image.pixels.subarray(y * image.width, (y + 1) * image.width);
  const isInk = (pixel: number): boolean => pixel <= LIGHTEST_INK;
  let [left, right, top, bottom] = [Infinity, -1, Infinity, -1];
  for (let y = 0; y < image.height; y++) {
    const first = rowAt(y).findIndex(isInk);
    if (first < 0) continue;
    left = Math.min(left, first);
    right = Math.max(right, rowAt(y).findLastIndex(isInk));
    top = Math.min(top, y);
    bottom = y;
  }
  if (bottom < 0) throw new Error('The image is blank');

  const [width, height] = [right - left + 1, bottom - top + 1];
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) pixels.set(rowAt(top + y).subarray(left, right + 1), y * width);
  return { width, height, pixels };
}

import { LacreError } from '@core/errors';
import { PNG } from 'pngjs';
import { readPicture, type Picture } from './read-picture';

/** An upright picture, or a part of one. */
interface View {
  width: number;
  height: number;
  /** As 0xRRGGBBAA. */
  pixelAt(x: number, y: number): number;
}

/** Three times the size at which mail shows it. */
const MAX_WIDTH = 480;
const MAX_HEIGHT = 144;
const MARGIN_IN_HEIGHTS = 1 / 6;
const PAPER = [255, 255, 255];
const SLATE = [31, 41, 55];

const channelOf = (pixel: number, index: number): number => (pixel >>> (24 - 8 * index)) & 255;
const isClear = (pixel: number): boolean => channelOf(pixel, 3) < 16;
const isWhite = (pixel: number): boolean => ((pixel >>> 8) & 0xe0e0e0) === 0xe0e0e0;

function upright({ width, height, data, orientation }: Picture): View {
  const isOnItsSide = [5, 6, 7, 8].includes(orientation);
  const startsAtRight = [2, 3, 7, 8].includes(orientation);
  const startsAtBottom = [3, 4, 6, 7].includes(orientation);
  function storedAt(x: number, y: number): number {
    const row = startsAtBottom ? height - 1 - y : y;
    return data.readUInt32BE(4 * (row * width + (startsAtRight ? width - 1 - x : x)));
  }
  return isOnItsSide
    ? { width: height, height: width, pixelAt: (x, y) => storedAt(y, x) }
    : { width, height, pixelAt: storedAt };
}

/** A logo made for dark pages is white where it meets what is transparent. */
function needsDarkGround({ width, height, pixelAt }: View): boolean {
  let [edges, whiteEdges] = [0, 0];
  for (let y = 0; y < height; y++) {
    let wasClear = false;
    for (let x = 0; x < width; x++) {
      const pixel = pixelAt(x, y);
      if (isClear(pixel)) wasClear = true;
      if (!wasClear || channelOf(pixel, 3) < 128) continue;
      wasClear = false;
      edges++;
      if (isWhite(pixel)) whiteEdges++;
    }
  }
  return whiteEdges > edges / 2;
}

function withoutMargins(view: View, isEmpty: (pixel: number) => boolean): View {
  let [left, right, top, bottom] = [view.width, -1, -1, -1];
  for (let y = 0; y < view.height; y++) {
    let [first, last] = [0, view.width - 1];
    while (first <= last && isEmpty(view.pixelAt(first, y))) first++;
    if (first > last) continue;
    while (isEmpty(view.pixelAt(last, y))) last--;
    [left, right, bottom] = [Math.min(left, first), Math.max(right, last), y];
    if (top < 0) top = y;
  }
  if (top < 0) throw new LacreError('logo_blank');
  return {
    width: right - left + 1,
    height: bottom - top + 1,
    pixelAt: (x, y) => view.pixelAt(left + x, top + y),
  };
}

/** Each pixel becomes the mean of those that it covers, as they look over the ground. */
function shrink(view: View, ground: number[]): PNG {
  const scale = Math.min(MAX_WIDTH / view.width, MAX_HEIGHT / view.height, 1);
  const scaled = (side: number): number => Math.max(Math.round(side * scale), 1);
  const png = new PNG({ width: scaled(view.width), height: scaled(view.height) });
  const leftOf = (column: number): number => Math.floor((column * view.width) / png.width);
  const topOf = (row: number): number => Math.floor((row * view.height) / png.height);

  function meanAt(column: number, row: number, channel: number, under: number): number {
    let [sum, count] = [0, 0];
    for (let y = topOf(row); y < topOf(row + 1); y++) {
      for (let x = leftOf(column), end = leftOf(column + 1); x < end; x++, count++) {
        const pixel = view.pixelAt(x, y);
        sum += (channelOf(pixel, channel) - under) * channelOf(pixel, 3);
      }
    }
    return Math.round(under + sum / count / 255);
  }

  for (let row = 0; row < png.height; row++) {
    for (let column = 0; column < png.width; column++) {
      const color = ground.map((under, channel) => meanAt(column, row, channel, under));
      png.data.set([...color, 255], 4 * (row * png.width + column));
    }
  }
  return png;
}

/** One small, upright PNG on a ground of its own, so that it reads alike on light and dark. */
export function makeLogo(file: Buffer): Uint8Array {
  const picture = upright(readPicture(file));
  const ground = needsDarkGround(picture) ? SLATE : PAPER;
  const isEmpty = (pixel: number): boolean =>
    isClear(pixel) || (ground === PAPER && isWhite(pixel));
  const mark = shrink(withoutMargins(picture, isEmpty), ground);

  const margin = Math.ceil(mark.height * MARGIN_IN_HEIGHTS);
  const logo = new PNG({ width: mark.width + 2 * margin, height: mark.height + 2 * margin });
  logo.data.fill(Buffer.from([...ground, 255]));
  PNG.bitblt(mark, logo, 0, 0, mark.width, mark.height, margin, margin);
  return PNG.sync.write(logo, { colorType: 2 });
}

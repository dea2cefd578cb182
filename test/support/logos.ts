import { encode } from 'jpeg-js';
import { PNG } from 'pngjs';

export const [RED, GREEN, BLUE, BLACK, WHITE, CLEAR] = [
  [200, 0, 0, 255],
  [0, 160, 0, 255],
  [0, 0, 200, 255],
  [0, 0, 0, 255],
  [255, 255, 255, 255],
  [0, 0, 0, 0],
];

/** `colorAt` takes fractions of the width and height. */
export function picture(
  width: number,
  height: number,
  colorAt: (x: number, y: number) => number[],
) {
  const png = new PNG({ width, height });
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      png.data.set(colorAt(x / width, y / height), 4 * (y * width + x));
  return png;
}

export const logoPng = (color = RED) =>
  PNG.sync.write(
    picture(600, 200, (x, y) => {
      const isDisc = Math.hypot(3 * x - 0.5, y - 0.5) < 0.45;
      const isBar = x > 0.38 && x < 1.1 - y / 2 && [1, 3].includes(Math.floor(y * 5));
      return isDisc ? color : isBar ? BLACK : CLEAR;
    }),
  );

/** A JPEG whose EXIF says how to turn it, as a phone writes it. */
export function turnedJpeg(image: PNG, orientation: number, order: 'II' | 'MM') {
  const tiff =
    order === 'MM'
      ? `4d4d002a000000080001011200030000000100${`0${orientation}`}000000000000`
      : `49492a000800000001001201030001000000${`0${orientation}`}00000000000000`;
  const { data } = encode(image, 95);
  const exif = Buffer.from(`ffe10022457869660000${tiff}`, 'hex');
  return Buffer.concat([data.subarray(0, 2), exif, data.subarray(2)]);
}

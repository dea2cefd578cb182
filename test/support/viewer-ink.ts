import { execFileSync } from 'node:child_process';
import type { Locator } from 'playwright-core';

const GRID = 12;

function inkGrid(grey: ArrayLike<number>, width: number, height: number) {
  const cells = new Array(GRID * GRID).fill(0);
  for (let at = 0; at < width * height; at++) {
    const row = Math.floor((Math.floor(at / width) * GRID) / height);
    const column = Math.floor(((at % width) * GRID) / width);
    cells[row * GRID + column] += (255 - grey[at]) / (255 * width * height);
  }
  return cells;
}

export const totalInk = (cells: number[]) => cells.reduce((sum, ink) => sum + ink, 0);

/** How much of a canvas's ink lies in each cell of a grid. A black page totals 1. */
export async function inkOn(canvas: Locator) {
  const { grey, width, height } = await canvas.evaluate(element => {
    const { width, height } = element;
    const { data } = element.getContext('2d').getImageData(0, 0, width, height);
    const grey = new Uint8Array(width * height).map(
      (_, at) => 0.3 * data[at * 4] + 0.59 * data[at * 4 + 1] + 0.11 * data[at * 4 + 2] + 0.5,
    );
    return { grey: Array.from(grey, level => String.fromCharCode(level)).join(''), width, height };
  });
  return inkGrid(Buffer.from(grey, 'latin1'), width, height);
}

/** The same grid for a first page as poppler draws it. */
export function popplerInk(pdf: Buffer) {
  const options = ['-gray', '-cropbox', '-singlefile', '-scale-to', '1000'];
  const picture = execFileSync('pdftoppm', options, { input: pdf, stdio: 'pipe' });
  const [header, width, height] = /^P5\s(\d+) (\d+)\s255\s/.exec(picture.toString('latin1', 0, 32));
  return inkGrid(picture.subarray(header.length), Number(width), Number(height));
}

/** 1 where two grids have their ink in the same places, 0 where they share none. */
export function likeness(a: number[], b: number[]) {
  return totalInk(a.map((ink, cell) => ink * b[cell])) / (Math.hypot(...a) * Math.hypot(...b));
}

import type { RGB } from '@libpdf/core';
import type { GrayImage } from './autograph';
import { PAGE, type TextStyle } from './style';
import { glyphsOf, lettersOf, type Glyph } from './typeface';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Grey, unless it has three bytes to a pixel. */
export interface PageImage extends GrayImage {
  colorSpace?: 'DeviceRGB';
}

/** Glyphs of one font, each where the one before it leaves the pen. */
interface Run {
  first: Glyph;
  x: number;
  codes: string;
}

/** How far along a corner's sides the control points of a quarter circle lie from the corner. */
const CORNER_CONTROL = 0.448;

export function numbers(...values: number[]): string {
  return values.map(value => Math.round(value * 1000) / 1000).join(' ');
}

export function channels({ red, green, blue }: RGB): string {
  return numbers(red, green, blue);
}

function showRun(
  { first: { font, offset }, x, codes }: Run,
  baseline: number,
  size: number,
): string {
  const origin = numbers(x + (offset?.x ?? 0) * size, baseline - (offset?.y ?? 0) * size);
  return `/${font.postscriptName} ${numbers(size)} Tf 1 0 0 -1 ${origin} Tm <${codes}> Tj`;
}

/** One page's content stream. Text enters it only as glyph numbers, so it can never be syntax. */
export class Canvas {
  private readonly operators: string[];
  readonly glyphs = new Set<Glyph>();
  /** By resource name. */
  readonly images = new Map<string, PageImage>();

  constructor(height = PAGE.height) {
    this.operators = [`1 0 0 -1 0 ${numbers(height)} cm`];
  }

  /** Draws a line that `wrap` has made, in a band as high as the style's line. */
  text(line: string, x: number, y: number, { weight, size, lineHeight, color }: TextStyle): void {
    const baseline = y + lineHeight / 2 + size * 0.35;
    const runs: Run[] = [];
    let run: Run | undefined;
    for (const letter of lettersOf(line)) {
      for (const glyph of glyphsOf(letter, weight)) {
        if (run?.first.font !== glyph.font || run.first.offset || glyph.offset)
          runs.push((run = { first: glyph, x, codes: '' }));
        run.codes += glyph.code;
        x += glyph.width * size;
        this.glyphs.add(glyph);
      }
    }
    const shown = runs.map(each => showRun(each, baseline, size));
    this.operators.push(`BT ${channels(color)} rg ${shown.join(' ')} ET`);
  }

  rule({ x, y, width, height }: Box, color: RGB): void {
    this.operators.push(`${channels(color)} rg ${numbers(x, y, width, height)} re f`);
  }

  panel({ x, y, width, height }: Box, radius: number, fill: RGB, edge = fill): void {
    const [right, bottom, control] = [x + width, y + height, radius * CORNER_CONTROL];
    this.operators.push(
      `${channels(fill)} rg ${channels(edge)} RG 0.6 w`,
      `${numbers(x + radius, y)} m ${numbers(right - radius, y)} l`,
      `${numbers(right - control, y, right, y + control, right, y + radius)} c`,
      `${numbers(right, bottom - radius)} l`,
      `${numbers(right, bottom - control, right - control, bottom, right - radius, bottom)} c`,
      `${numbers(x + radius, bottom)} l`,
      `${numbers(x + control, bottom, x, bottom - control, x, bottom - radius)} c`,
      `${numbers(x, y + radius)} l ${numbers(x, y + control, x + control, y, x + radius, y)} c b`,
    );
  }

  /** Draws operators whose unit square is laid on the box. */
  figure(operators: string, { x, y, width, height }: Box): void {
    this.operators.push(`q ${numbers(width, 0, 0, height, x, y)} cm ${operators} Q`);
  }

  image(image: PageImage, box: Box): void {
    const name = `Image${this.images.size}`;
    this.images.set(name, image);
    this.figure(`1 0 0 -1 0 1 cm /${name} Do`, box);
  }

  toString(): string {
    return this.operators.join('\n');
  }
}

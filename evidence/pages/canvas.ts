import type { RGB } from '@libpdf/core';
import type { GrayImage } from './autograph';
import { PAGE, type TextStyle } from './style';
import { typeface, type Weight } from './typeface';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** How far along a corner's sides the control points of a quarter circle lie from the corner. */
const CORNER_CONTROL = 0.448;

function numbers(...values: number[]): string {
  return values.map(value => Math.round(value * 1000) / 1000).join(' ');
}

function channels({ red, green, blue }: RGB): string {
  return numbers(red, green, blue);
}

/** One page's content stream. Text enters it only as glyph numbers, so it can never be syntax. */
export class Canvas {
  private readonly operators = [`1 0 0 -1 0 ${PAGE.height} cm`];
  readonly characters: Record<Weight, Set<string>> = { Medium: new Set(), Bold: new Set() };
  /** By resource name. */
  readonly images = new Map<string, GrayImage>();

  /** Draws a line that `wrap` has made, in a band as high as the style's line. */
  text(line: string, x: number, y: number, { weight, size, lineHeight, color }: TextStyle): void {
    const face = typeface(weight);
    let codes = '';
    for (const character of line) {
      this.characters[weight].add(character);
      codes += face.glyph(character)?.code ?? '';
    }
    const origin = numbers(x, y + lineHeight / 2 + size * 0.35);
    this.operators.push(
      `BT /${weight} ${size} Tf ${channels(color)} rg 1 0 0 -1 ${origin} Tm <${codes}> Tj ET`,
    );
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

  image(image: GrayImage, box: Box): void {
    const name = `Image${this.images.size}`;
    this.images.set(name, image);
    this.figure(`1 0 0 -1 0 1 cm /${name} Do`, box);
  }

  toString(): string {
    return this.operators.join('\n');
  }
}

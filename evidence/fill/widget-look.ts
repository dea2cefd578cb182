import type { RGB } from '@libpdf/core';
import { rectangleOf } from '../marks/placement';
import { channels, numbers } from '../pages/canvas';
import { numberOf } from '../pdf/frame-entries';
import { Dict, Stream, type Value } from '../pdf/objects';
import type { PdfFile } from '../pdf/pdf-file';
import { colorOf } from './color';
import type { TextWidget } from './text-widgets';

/** A widget's stored picture, and the matrix that lays it on its rectangle. */
export interface Picture {
  form: Stream;
  matrix: number[];
}

function numbersAt(file: PdfFile, list: Value | undefined): number[] {
  return file.itemsAt(list).map(item => numberOf(file, item) || 0);
}

/**
 * A widget's background and border, in its box's space. Like a viewer, this draws them anew for a
 * new value: the stored picture may show the old one.
 */
export function drawDecoration(file: PdfFile, { entries, box }: TextWidget): string {
  const { width, height, scale, cells = 1 } = box;
  const colorAt = (key: string): RGB | undefined =>
    colorOf(numbersAt(file, file.dictAt(entries.get('MK'))?.get(key)));
  const [background, edge] = [colorAt('BG'), colorAt('BC')];
  const fill = background ? `${channels(background)} rg 0 0 ${numbers(width, height)} re f` : '';

  const border = file.dictAt(entries.get('BS'));
  const stated = numberOf(file, border?.get('W') ?? file.itemsAt(entries.get('Border'))[2] ?? 1);
  if (!edge || !(stated > 0)) return fill;
  const [line, style] = [stated / scale, file.resolve(border?.get('S'))];
  const dashes = style === 'D' ? numbersAt(file, border?.get('D') ?? [3]) : [];
  const outline =
    style === 'U'
      ? `0 ${numbers(line / 2)} m ${numbers(width, line / 2)} l`
      : `${numbers(line / 2, line / 2, width - line, height - line)} re`;
  const dividers = Array.from({ length: cells < width ? cells - 1 : 0 }, (_, index) => {
    const x = ((index + 1) * width) / cells;
    return `${numbers(x, 0)} m ${numbers(x, height)} l`;
  });
  const pen = `${channels(edge)} RG ${numbers(line)} w [${numbers(...dashes)}] 0 d`;
  return [fill, pen, outline, ...dividers, 'S'].join(' ');
}

export function storedPicture(file: PdfFile, { entries }: TextWidget): Picture | undefined {
  const stored = file.resolve(file.dictAt(entries.get('AP'))?.get('N'));
  if (!(stored instanceof Stream)) return undefined;
  const bounds = rectangleOf(file, stored.dict.get('BBox'));
  const target = rectangleOf(file, entries.get('Rect'));
  if (!bounds || !target) return undefined;

  const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = numbersAt(file, stored.dict.get('Matrix'));
  const corners = [bounds[0], bounds[2]].flatMap(x => [bounds[1], bounds[3]].map(y => ({ x, y })));
  const xs = corners.map(({ x, y }) => a * x + c * y + e);
  const ys = corners.map(({ x, y }) => b * x + d * y + f);
  const [left, bottom] = [Math.min(...xs), Math.min(...ys)];
  const across = (target[2] - target[0]) / (Math.max(...xs) - left);
  const up = (target[3] - target[1]) / (Math.max(...ys) - bottom);
  const matrix = [across, 0, 0, up, target[0] - left * across, target[1] - bottom * up];
  if (!matrix.every(Number.isFinite)) return undefined;

  // A widget's picture may borrow the form's fonts, and need not say what it is.
  const resources = new Dict(file.dictAt(stored.dict.get('Resources')));
  const formFonts = file.dictAt(file.form.get('DR'))?.get('Font');
  if (formFonts && !resources.has('Font')) resources.set('Font', formFonts);
  const described = new Dict(stored.dict).set('Subtype', 'Form').set('Resources', resources);
  return { form: new Stream(described, stored.data), matrix };
}

import { PAGE_PARTS, type Mark } from '@core/format-2/mark';
import { inherited } from '../pdf/fields';
import { numberOf } from '../pdf/frame-entries';
import type { Ref, Value } from '../pdf/objects';
import type { PdfFile } from '../pdf/pdf-file';

export type PageBox = Pick<Mark, 'page' | 'x' | 'y' | 'width' | 'height'>;

export type Rectangle = [left: number, bottom: number, right: number, top: number];

/** How viewers display a page. A user unit scales all of it alike, so it plays no part. */
export interface PageFrame {
  view: Rectangle;
  /** Clockwise, 0 to 3. */
  quarterTurns: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Placement {
  rectangle: Rectangle;
  /** Turns the mark against its page, so that it reads upright. */
  matrix: number[];
  /** As displayed, and as large as on a page whose short side is Letter's. */
  size: Size;
}

export const LETTER: Rectangle = [0, 0, 612, 792];

function unlessEmpty(box: Rectangle): Rectangle | undefined {
  return box[0] < box[2] && box[1] < box[3] ? box : undefined;
}

function between([x1 = 0, y1 = 0, x2 = 0, y2 = 0]: readonly number[]): Rectangle {
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

export function rectangleOf(file: PdfFile, value: Value | undefined): Rectangle | undefined {
  const corners = file.itemsAt(value).map(item => numberOf(file, item));
  const isSound = corners.length === 4 && corners.every(Number.isFinite);
  return isSound ? unlessEmpty(between(corners)) : undefined;
}

export function overlapOf(a: Rectangle, b: Rectangle): Rectangle | undefined {
  return unlessEmpty([
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.min(a[2], b[2]),
    Math.min(a[3], b[3]),
  ]);
}

export function quarterTurnsOf(file: PdfFile, degrees: Value | undefined): number {
  const turns = numberOf(file, degrees) / 90;
  return Number.isInteger(turns) ? ((turns % 4) + 4) % 4 : 0;
}

/** The first four entries of a matrix that turns counterclockwise. */
export function turnedBy(quarterTurns: number): number[] {
  const angle = (quarterTurns * Math.PI) / 2;
  const [cosine, sine] = [Math.round(Math.cos(angle)), Math.round(Math.sin(angle))];
  return [cosine, sine, -sine, cosine];
}

export function mediaBoxOf(file: PdfFile, page: Ref): Rectangle {
  return rectangleOf(file, inherited(file, page, 'MediaBox')) ?? LETTER;
}

/** Where a value is unusable, this takes what pdf.js takes: that is the page that signers saw. */
export function frameOf(file: PdfFile, page: Ref): PageFrame {
  const media = mediaBoxOf(file, page);
  const crop = rectangleOf(file, inherited(file, page, 'CropBox')) ?? media;
  return {
    view: overlapOf(media, crop) ?? media,
    quarterTurns: quarterTurnsOf(file, inherited(file, page, 'Rotate')),
  };
}

/** A rectangle on the page, in a mark's coordinates. */
export function displayedBox(
  [x1, y1, x2, y2]: Rectangle,
  { view: [left, bottom, right, top], quarterTurns }: PageFrame,
): Omit<PageBox, 'page'> {
  function displayed(pageX: number, pageY: number): number[] {
    let [x, y] = [(pageX - left) / (right - left), (top - pageY) / (top - bottom)];
    for (let turn = 0; turn < quarterTurns; turn++) [x, y] = [1 - y, x];
    return [x, y].map(share => Math.round(share * PAGE_PARTS));
  }
  const [x, y, farX, farY] = between([...displayed(x1, y1), ...displayed(x2, y2)]);
  return { x, y, width: farX - x, height: farY - y };
}

export function placementOf(mark: PageBox, file: PdfFile, page: Ref): Placement {
  const { view, quarterTurns } = frameOf(file, page);
  const [left, bottom, right, top] = view;
  const [across, down] = [right - left, top - bottom];

  function onPage(displayedX: number, displayedY: number): number[] {
    let [x, y] = [displayedX / PAGE_PARTS, displayedY / PAGE_PARTS];
    for (let turn = 0; turn < quarterTurns; turn++) [x, y] = [y, 1 - x];
    return [left + x * across, top - y * down];
  }

  const [pageWidth, pageHeight] = quarterTurns % 2 ? [down, across] : [across, down];
  const scale = LETTER[2] / Math.min(across, down) / PAGE_PARTS;
  const { x, y, width, height } = mark;
  return {
    rectangle: between([...onPage(x, y), ...onPage(x + width, y + height)]),
    matrix: [...turnedBy(quarterTurns), 0, 0],
    size: { width: width * pageWidth * scale, height: height * pageHeight * scale },
  };
}

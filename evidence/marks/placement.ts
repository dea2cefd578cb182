import { PAGE_PARTS, type Mark } from '@core/format-2/mark';
import { inherited } from '../pdf/fields';
import { syntaxOf, type Ref, type Value } from '../pdf/objects';
import type { PdfFile } from '../pdf/pdf-file';

type Rectangle = [left: number, bottom: number, right: number, top: number];

/** How viewers display a page. A user unit scales all of it alike, so it plays no part. */
interface PageFrame {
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

const LETTER: Rectangle = [0, 0, 612, 792];

function numberOf(file: PdfFile, value: Value): number {
  return Number(syntaxOf(file.resolve(value)));
}

function unlessEmpty(box: Rectangle): Rectangle | undefined {
  return box[0] < box[2] && box[1] < box[3] ? box : undefined;
}

function between([x1 = 0, y1 = 0, x2 = 0, y2 = 0]: readonly number[]): Rectangle {
  return [Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
}

function boxOf(file: PdfFile, page: Ref, key: string): Rectangle | undefined {
  const corners = file.itemsAt(inherited(file, page, key)).map(item => numberOf(file, item));
  const isSound = corners.length === 4 && corners.every(Number.isFinite);
  return isSound ? unlessEmpty(between(corners)) : undefined;
}

/** Where a value is unusable, this takes what pdf.js takes: that is the page that signers saw. */
function frameOf(file: PdfFile, page: Ref): PageFrame {
  const media = boxOf(file, page, 'MediaBox') ?? LETTER;
  const crop = boxOf(file, page, 'CropBox') ?? media;
  const shared = unlessEmpty([
    Math.max(media[0], crop[0]),
    Math.max(media[1], crop[1]),
    Math.min(media[2], crop[2]),
    Math.min(media[3], crop[3]),
  ]);
  const turns = numberOf(file, inherited(file, page, 'Rotate')) / 90;
  return {
    view: shared ?? media,
    quarterTurns: Number.isInteger(turns) ? ((turns % 4) + 4) % 4 : 0,
  };
}

export function placementOf(mark: Mark, file: PdfFile, page: Ref): Placement {
  const { view, quarterTurns } = frameOf(file, page);
  const [left, bottom, right, top] = view;
  const [across, down] = [right - left, top - bottom];

  function onPage(displayedX: number, displayedY: number): number[] {
    let [x, y] = [displayedX / PAGE_PARTS, displayedY / PAGE_PARTS];
    for (let turn = 0; turn < quarterTurns; turn++) [x, y] = [y, 1 - x];
    return [left + x * across, top - y * down];
  }

  const angle = (quarterTurns * Math.PI) / 2;
  const [cosine, sine] = [Math.round(Math.cos(angle)), Math.round(Math.sin(angle))];
  const [pageWidth, pageHeight] = quarterTurns % 2 ? [down, across] : [across, down];
  const scale = LETTER[2] / Math.min(across, down) / PAGE_PARTS;
  const { x, y, width, height } = mark;
  return {
    rectangle: between([...onPage(x, y), ...onPage(x + width, y + height)]),
    matrix: [cosine, sine, -sine, cosine, 0, 0],
    size: { width: width * pageWidth * scale, height: height * pageHeight * scale },
  };
}

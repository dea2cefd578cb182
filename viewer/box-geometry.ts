import { clamp, type Box, type Point } from './layout';
import type { Grip } from './protocol';

// All measures here are shares of a page's width and height.

/** Takes a step on screen to the page's own axes, on a page that the reader has turned. */
export function unturned({ x, y }: Point, quarterTurns: number): Point {
  return quarterTurns === 0 ? { x, y } : unturned({ x: y, y: -x }, quarterTurns - 1);
}

export function centreOf({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

function moved({ x, y, width, height }: Box, by: Point): Box {
  return { x: clamp(x + by.x, 0, 1 - width), y: clamp(y + by.y, 0, 1 - height), width, height };
}

export function around(centre: Point, width: number, height: number): Box {
  return moved({ ...centre, width, height }, { x: -width / 2, y: -height / 2 });
}

/** Resizing holds the top left corner. */
export function dragged(area: Box, grip: Grip, by: Point, minSide: number): Box {
  if (grip === 'move') return moved(area, by);
  return {
    ...area,
    width: clamp(area.width + by.x, minSide, 1 - area.x),
    height: clamp(area.height + by.y, minSide, 1 - area.y),
  };
}

/** Keeps the shape, and the centre where the page has room. */
export function scaled(area: Box, wanted: number, minSide: number): Box {
  const { width, height } = area;
  const factor = clamp(wanted, minSide / Math.min(width, height), 1 / Math.max(width, height));
  return around(centreOf(area), width * factor, height * factor);
}

function overlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

const ROWS_TRIED = [0, 1, -1, 2, -2, 3, -3];
const ROW_SPACING = 1.2;

/** The nearest place above or below where a new box covers no other. */
export function clearOf(area: Box, others: Box[]): Box {
  const places = ROWS_TRIED.map(row => moved(area, { x: 0, y: row * ROW_SPACING * area.height }));
  return places.find(place => !others.some(other => overlap(place, other))) ?? area;
}

export interface Point {
  x: number;
  y: number;
}

export type Stroke = readonly Point[];

export interface Box extends Point {
  width: number;
  height: number;
}

export const INK_WIDTH = 3;
export const AUTOGRAPH_ASPECT = 2.4;

const MIN_STEP = 1.5;
const MIN_INK_LENGTH = 60;
/** A swipe, even with a thumb's curve, is hardly longer than the way from its start to its end. */
const MAX_SWIPE_DETOUR = 1.15;
const MIN_MARK_LENGTH = 10;
const MIN_BOX_WIDTH = 200;
const BOX_MARGIN = 12;

/** Keeps the point on the pad, and drops it when it is only the tremor of a resting finger. */
export function extendStroke(stroke: Stroke, to: Point, pad: Omit<Box, keyof Point>): Stroke {
  'worklet';
  const x = Math.min(Math.max(to.x, 0), pad.width);
  const y = Math.min(Math.max(to.y, 0), pad.height);
  const last = stroke[stroke.length - 1];
  return last && Math.hypot(x - last.x, y - last.y) < MIN_STEP ? stroke : [...stroke, { x, y }];
}

/** An SVG path that curves from midpoint to midpoint, so the line has no corners. */
export function pathOfStroke(stroke: Stroke): string {
  'worklet';
  const at = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return stroke
    .map(({ x, y }, index) => {
      // The first point is drawn as a dot, which is all there is to a tap.
      if (index === 0) return `M${at(x, y)}l0.1 0`;
      const next = stroke[index + 1];
      return next ? `Q${at(x, y)} ${at((x + next.x) / 2, (y + next.y) / 2)}` : `L${at(x, y)}`;
    })
    .join('');
}

function lengthOf(stroke: Stroke): number {
  return stroke.reduce((length, { x, y }, index) => {
    const previous = stroke[index - 1];
    return previous ? length + Math.hypot(x - previous.x, y - previous.y) : length;
  }, 0);
}

function isSwipe(stroke: Stroke): boolean {
  const ends = [...stroke.slice(0, 1), ...stroke.slice(-1)];
  return lengthOf(stroke) <= MAX_SWIPE_DETOUR * lengthOf(ends);
}

/** A few taps, a slip of the finger or one swipe, as in trying to scroll, are not an autograph. */
export function isAutograph(strokes: readonly Stroke[]): boolean {
  const marks = strokes.filter(stroke => lengthOf(stroke) >= MIN_MARK_LENGTH);
  if (marks.length === 1 && marks.every(isSwipe)) return false;
  return marks.reduce((length, stroke) => length + lengthOf(stroke), 0) >= MIN_INK_LENGTH;
}

/** The box of the image's shape that holds the ink at its centre. */
export function boxAround(strokes: readonly Stroke[]): Box {
  const span = (axis: keyof Point): { middle: number; size: number } => {
    const values = strokes.flat().map(point => point[axis]);
    const low = values.reduce((a, b) => Math.min(a, b));
    const high = values.reduce((a, b) => Math.max(a, b));
    return { middle: (low + high) / 2, size: high - low + 2 * BOX_MARGIN };
  };
  const [across, down] = [span('x'), span('y')];
  const width = Math.max(across.size, down.size * AUTOGRAPH_ASPECT, MIN_BOX_WIDTH);
  const height = width / AUTOGRAPH_ASPECT;
  return { x: across.middle - width / 2, y: down.middle - height / 2, width, height };
}

import { LETTER, turnedBy, type PageFrame, type Rectangle, type Size } from '../marks/placement';

/** A box on its page. Its size is as it reads, upright. */
export interface Position extends Size {
  /** From the box's own space to the page's. */
  matrix: number[];
  /** The page's units in one of the box's points. */
  scale: number;
}

/** A scan's page may measure a metre, yet is read at Letter's size: its text grows with it. */
export function positionOf(
  [left, bottom, right, top]: Rectangle,
  quarterTurns: number,
  { view }: PageFrame,
): Position {
  const scale = Math.max(1, Math.min(view[2] - view[0], view[3] - view[1]) / LETTER[2]);
  const [across, down] = [(right - left) / scale, (top - bottom) / scale];
  const [width, height] = quarterTurns % 2 ? [down, across] : [across, down];
  const origin = [quarterTurns % 3 ? right : left, quarterTurns > 1 ? top : bottom];
  const matrix = [...turnedBy(quarterTurns).map(entry => entry * scale), ...origin];
  return { width, height, matrix, scale };
}

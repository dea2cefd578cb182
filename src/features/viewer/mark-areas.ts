import { PAGE_PARTS } from '@core/format-2/mark';
import { MIN_MARK_SIDE } from '@core/limits';
import { clamp, type Box } from '@viewer/layout';

export const MIN_MARK_SHARE = MIN_MARK_SIDE / PAGE_PARTS;

export function toShares({ x, y, width, height }: Box): Box {
  const share = (parts: number): number => parts / PAGE_PARTS;
  return { x: share(x), y: share(y), width: share(width), height: share(height) };
}

/** Rounding never takes a mark off its page. */
export function toParts(area: Box): Box {
  const parts = (share: number, least: number, most: number): number =>
    clamp(Math.round(share * PAGE_PARTS), least, most);
  const width = parts(area.width, MIN_MARK_SIDE, PAGE_PARTS);
  const height = parts(area.height, MIN_MARK_SIDE, PAGE_PARTS);
  const [x, y] = [parts(area.x, 0, PAGE_PARTS - width), parts(area.y, 0, PAGE_PARTS - height)];
  return { x, y, width, height };
}

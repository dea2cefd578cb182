import { PAGE_PARTS } from '@core/format-2/mark';
import { MIN_MARK_SIDE } from '@core/limits';
import type { FieldBox } from '@core/schemas/template-field';
import { clamp, type Box } from '@viewer/layout';
import type { PageBox } from '@viewer/protocol';

export type BoxLabel = Pick<PageBox, 'title' | 'caption' | 'color'>;

export function toShares({ x, y, width, height }: Box): Box {
  const share = (parts: number): number => parts / PAGE_PARTS;
  return { x: share(x), y: share(y), width: share(width), height: share(height) };
}

/** Rounding never takes a mark off its page. */
export function toParts(area: Box, minSide: number = MIN_MARK_SIDE): Box {
  const parts = (share: number, least: number, most: number): number =>
    clamp(Math.round(share * PAGE_PARTS), least, most);
  const width = parts(area.width, minSide, PAGE_PARTS);
  const height = parts(area.height, minSide, PAGE_PARTS);
  const [x, y] = [parts(area.x, 0, PAGE_PARTS - width), parts(area.y, 0, PAGE_PARTS - height)];
  return { x, y, width, height };
}

/** What is placed on one document and has a label. A box's id is its item's place in `placed`. */
export function pageBoxesOf<Item extends FieldBox>(
  placed: Item[],
  documentId: string,
  labelOf: (item: Item) => BoxLabel | undefined,
): PageBox[] {
  return placed.flatMap((item, index) => {
    const label = item.documentId === documentId && labelOf(item);
    return label ? { ...label, id: String(index), page: item.page, area: toShares(item) } : [];
  });
}

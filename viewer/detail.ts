import type { Box } from './layout';

// A little more than is on screen, so that a small pan needs no new picture.
const MARGIN = 120;

/** An area of a page, as it is when `pageWidth` wide. */
export interface Detail extends Box {
  pageWidth: number;
}

function partInView(page: Box, view: Box, margin: number): Box {
  const x = Math.max(0, Math.floor(view.x - page.x - margin));
  const y = Math.max(0, Math.floor(view.y - page.y - margin));
  const right = Math.min(page.width, Math.ceil(view.x - page.x + view.width + margin));
  const bottom = Math.min(
    Math.floor(page.height),
    Math.ceil(view.y - page.y + view.height + margin),
  );
  return { x, y, width: right - x, height: bottom - y };
}

/** A zoomed page is too large for one canvas, so only this much of it is drawn sharp. */
export function detailArea(page: Box, view: Box): Detail {
  return { ...partInView(page, view, MARGIN), pageWidth: page.width };
}

export function stillCovers(detail: Detail | undefined, page: Box, view: Box): boolean {
  const shown = partInView(page, view, 0);
  if (shown.width <= 0 || shown.height <= 0) return true;
  return (
    detail?.pageWidth === page.width &&
    detail.x <= shown.x &&
    detail.y <= shown.y &&
    detail.x + detail.width >= shown.x + shown.width &&
    detail.y + detail.height >= shown.y + shown.height
  );
}

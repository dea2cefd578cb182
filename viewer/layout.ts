export const PAGE_GAP = 12;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Point, Size {}

/** A spot on a page, measured in page widths so that it holds at any zoom. */
export interface Spot extends Point {
  page: number;
}

/** CSS that keeps an element over a part of its page at any zoom. */
export function percentages(part: Box, page: Size): Record<string, string> {
  return {
    left: `${(100 * part.x) / page.width}%`,
    top: `${(100 * part.y) / page.height}%`,
    width: `${(100 * part.width) / page.width}%`,
    height: `${(100 * part.height) / page.height}%`,
  };
}

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.max(lowest, Math.min(value, highest));
}

/**
 * Where pages lie in a column of one width. Pages count from 1, and each is taken to have the
 * first one's shape until it is loaded, so a long file opens without reading them all.
 */
export class Layout {
  width = 1;
  /** The sum of height-to-width ratios up to and including each page. */
  private readonly ratioSums: Float64Array;

  constructor(
    readonly pageCount: number,
    usualRatio: number,
  ) {
    this.ratioSums = Float64Array.from({ length: pageCount + 1 }, (_, page) => page * usualRatio);
  }

  get height(): number {
    return this.topOf(this.pageCount + 1) - PAGE_GAP;
  }

  topOf(page: number): number {
    return this.ratioSum(page - 1) * this.width + (page - 1) * PAGE_GAP;
  }

  ratioOf(page: number): number {
    return this.ratioSum(page) - this.ratioSum(page - 1);
  }

  boxOf(page: number): Box {
    const { width } = this;
    return { x: 0, y: this.topOf(page), width, height: this.ratioOf(page) * width };
  }

  setRatio(page: number, ratio: number): void {
    const growth = ratio - this.ratioOf(page);
    for (let later = page; later <= this.pageCount; later++) {
      this.ratioSums[later] = this.ratioSum(later) + growth;
    }
  }

  pageAt(y: number): number {
    let [first, last] = [1, this.pageCount];
    while (first < last) {
      const middle = Math.ceil((first + last) / 2);
      if (this.topOf(middle) <= y) first = middle;
      else last = middle - 1;
    }
    return first;
  }

  pagesIn(view: Box): number[] {
    const first = this.pageAt(view.y + PAGE_GAP);
    const length = this.pageAt(view.y + view.height) - first + 1;
    return Array.from({ length }, (_, index) => first + index);
  }

  /** The page that shows most fully. Among equals, the current one stays. */
  mainPageIn(view: Box, current: number): number {
    const shareOf = (page: number): number => {
      const { y, height } = this.boxOf(page);
      const shown = Math.min(y + height, view.y + view.height) - Math.max(y, view.y);
      return shown / Math.min(height, view.height);
    };
    return this.pagesIn(view).reduce(
      (best, page) => (shareOf(page) > shareOf(best) + 0.01 ? page : best),
      current,
    );
  }

  spotAt({ x, y }: Point): Spot {
    const page = this.pageAt(y + PAGE_GAP);
    return { page, x: x / this.width, y: (y - this.topOf(page)) / this.width };
  }

  pointOf({ page, x, y }: Spot): Point {
    return { x: x * this.width, y: this.topOf(page) + y * this.width };
  }

  private ratioSum(page: number): number {
    return this.ratioSums[page] ?? 0;
  }
}

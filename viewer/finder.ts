import { tellApp } from './bridge';
import { findMatches, patternFor } from './matches';
import { readText, type TextRun } from './page-text';
import { spotOn, type Pages } from './pages';
import type { Marking } from './text-view';

const PAGES_BETWEEN_REPORTS = 20;

interface Search {
  query: string;
  pattern: RegExp;
  /** The page of each match so far, in the document's order. */
  matchPages: number[];
  current?: { page: number; index: number };
  pagesWithoutText: number;
  isComplete: boolean;
}

function ordinalOf({ matchPages, current }: Search): number {
  return current ? matchPages.indexOf(current.page) + current.index : -1;
}

/** Searches from the current page on, and round to it again. The first match shows at once. */
export class Finder {
  onChange?: () => void;
  private search?: Search;
  /** Kept from one letter of a query to the next. */
  private readonly runsByPage = new Map<number, Promise<TextRun[]>>();

  constructor(private readonly pages: Pages) {}

  markingOf(page: number): Marking {
    const { pattern, current } = this.search ?? {};
    return { pattern, current: current?.page === page ? current.index : undefined };
  }

  find(query: string): void {
    const pattern = patternFor(query);
    this.search = pattern
      ? { query, pattern, matchPages: [], pagesWithoutText: 0, isComplete: false }
      : undefined;
    this.onChange?.();
    if (this.search) void this.scan(this.search);
    else this.runsByPage.clear();
  }

  step(by: 1 | -1): void {
    const { search } = this;
    if (!search?.current) return;
    const { matchPages } = search;
    const ordinal = (ordinalOf(search) + by + matchPages.length) % matchPages.length;
    const page = matchPages[ordinal] ?? search.current.page;
    this.select(search, page, ordinal - matchPages.indexOf(page));
  }

  private async scan(search: Search): Promise<void> {
    const { numPages } = this.pages.pdf;
    const first = this.pages.viewport.page;
    let fromFirst = 0;
    for (let done = 0; done < numPages; done++) {
      const page = ((first - 1 + done) % numPages) + 1;
      const runs = await this.runsOn(page);
      if (this.search !== search) return;
      if (!runs.some(({ str }) => str.trim())) search.pagesWithoutText++;

      const found = findMatches(runs, search.pattern).map(() => page);
      const { length } = search.matchPages;
      search.matchPages.splice(page < first ? length - fromFirst : length, 0, ...found);
      if (page >= first) fromFirst += found.length;
      if (found.length > 0 && !search.current) this.select(search, page, 0);
      else if (done % PAGES_BETWEEN_REPORTS === 0) this.report(search);
    }
    search.isComplete = true;
    this.report(search);
  }

  private select(search: Search, page: number, index: number): void {
    search.current = { page, index };
    this.report(search);
    this.onChange?.();
    this.reveal(search, search.current).catch(() => this.pages.viewport.goTo(page));
  }

  private async reveal(search: Search, current: NonNullable<Search['current']>): Promise<void> {
    const [runs, loaded] = await Promise.all([
      this.runsOn(current.page),
      this.pages.load(current.page),
    ]);
    const stretch = findMatches(runs, search.pattern)[current.index]?.[0];
    const run = stretch && runs[stretch.run];
    if (!run || this.search?.current !== current) return;

    const [a = 1, b = 0, , , x = 0, y = 0] = run.transform as number[];
    const share = (stretch.start + stretch.end) / 2 / run.str.length;
    const along = (share * run.width) / Math.hypot(a, b);
    this.pages.viewport.makeLegible(run.height / loaded.natural.width);
    this.pages.viewport.reveal(spotOn(loaded, x + a * along, y + b * along), 'centre');
  }

  /** A page that cannot be read counts as one without text. */
  private runsOn(page: number): Promise<TextRun[]> {
    const runs =
      this.runsByPage.get(page) ??
      this.pages.pdf
        .getPage(page)
        .then(readText)
        .then(({ items }) => items)
        .catch(() => []);
    this.runsByPage.set(page, runs);
    return runs;
  }

  private report(search: Search): void {
    const { query, matchPages, pagesWithoutText, isComplete } = search;
    const [current, total] = [ordinalOf(search) + 1, matchPages.length];
    tellApp({ type: 'found', query, current, total, pagesWithoutText, isComplete });
  }
}

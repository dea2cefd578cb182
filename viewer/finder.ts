import { tellApp } from './bridge';
import { countMatches, findMatches, foldedText, patternFor } from './matches';
import { readText } from './page-text';
import { spotOn, type Pages } from './pages';
import type { Marking } from './text-view';

// The app draws its screen anew for each report.
const MS_BETWEEN_REPORTS = 100;
// Enough that the worker never waits for this thread, and few enough that drawing gets its turn.
const PAGES_READ_AHEAD = 6;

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
  private readonly textByPage = new Map<number, Promise<string>>();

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
    else this.textByPage.clear();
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
    const pageAfter = (done: number): number => ((first - 1 + done) % numPages) + 1;
    let fromFirst = 0;
    let reportedAt = performance.now();
    for (let done = 0; done < numPages; done++) {
      const page = pageAfter(done);
      const reading = this.textOn(page);
      for (let ahead = 1; ahead <= PAGES_READ_AHEAD; ahead++)
        void this.textOn(pageAfter(done + ahead));
      const text = await reading;
      if (this.search !== search) return;
      if (!/\S/.test(text)) search.pagesWithoutText++;

      const found = new Array<number>(countMatches(text, search.pattern)).fill(page);
      const { length } = search.matchPages;
      search.matchPages.splice(page < first ? length - fromFirst : length, 0, ...found);
      if (page >= first) fromFirst += found.length;
      if (found.length > 0 && !search.current) this.select(search, page, 0);
      if (performance.now() - reportedAt < MS_BETWEEN_REPORTS) continue;
      this.report(search);
      reportedAt = performance.now();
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
    const loaded = await this.pages.load(current.page);
    const { items: runs } = await readText(loaded.source);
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
  private textOn(page: number): Promise<string> {
    const text =
      this.textByPage.get(page) ??
      this.pages.pdf
        .getPage(page)
        .then(readText)
        .then(({ items }) => foldedText(items))
        .catch(() => '');
    this.textByPage.set(page, text);
    return text;
  }

  private report(search: Search): void {
    const { query, matchPages, pagesWithoutText, isComplete } = search;
    const [current, total] = [ordinalOf(search) + 1, matchPages.length];
    tellApp({ type: 'found', query, current, total, pagesWithoutText, isComplete });
  }
}

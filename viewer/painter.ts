import { labelPage, words } from './appearance';
import type { BoxTool } from './box-tool';
import { detailArea, stillCovers, type Detail } from './detail';
import type { Finder } from './finder';
import { reportIncomplete } from './incomplete';
import { PageView } from './page-view';
import type { Pages } from './pages';
import { MIN_ZOOM } from './protocol';

const REST_MS = 90;
const PAGES_BETWEEN_CLEANUPS = 50;

interface KeptPage {
  view: PageView;
  drawnWidth?: number;
  detail?: Detail;
  hasText?: boolean;
}

/** Keeps the pages on screen and one on either side, and draws them one at a time. */
export class Painter {
  private readonly kept = new Map<number, KeptPage>();
  private isPainting = false;
  private restTimer?: number;
  private discardedPages = 0;

  constructor(
    private readonly pages: Pages,
    private readonly finder: Finder,
    private readonly boxTool: BoxTool,
    private readonly column: HTMLElement,
    private readonly onPageDrawn: () => void,
  ) {
    // A browser that runs short of memory takes canvases away, and gives them back blank.
    column.addEventListener('contextrestored', () => this.redraw(...this.kept.keys()), {
      capture: true,
    });
  }

  redraw(...pages: number[]): void {
    pages.forEach(page => this.discard(page));
    this.update();
  }

  update(): void {
    const { layout, box } = this.pages.viewport;
    const onScreen = layout.pagesIn(box);
    const first = Math.max(1, Math.min(...onScreen) - 1);
    const last = Math.min(layout.pageCount, Math.max(...onScreen) + 1);
    for (const page of this.kept.keys()) if (page < first || page > last) this.discard(page);
    // From the last, so that each goes in before its successor and the text reads in order.
    for (let page = last; page >= first; page--) {
      const view = this.kept.get(page)?.view ?? this.add(page);
      view.place(layout.boxOf(page));
      view.text.mark(this.finder.markingOf(page));
      view.boxes.show(this.boxTool.boxes, this.pages.turnsOf(page));
    }

    clearTimeout(this.restTimer);
    this.restTimer = setTimeout(() => {
      this.restTimer = undefined;
      void this.paint();
    }, REST_MS);
    void this.paint();
  }

  private discard(page: number): void {
    this.kept.get(page)?.view.discard();
    this.kept.delete(page);
    this.discardedPages++;
  }

  private add(page: number): PageView {
    const view = new PageView(page, this.pages);
    labelPage(view.element);
    this.column.insertBefore(view.element, this.kept.get(page + 1)?.view.element ?? null);
    this.kept.set(page, { view });
    return view;
  }

  private async paint(): Promise<void> {
    if (this.isPainting) return;
    this.isPainting = true;
    for (let step = this.startNextStep(); step; step = this.startNextStep()) {
      // Scrolling away cancels a step. The one failure that a reader must see, drawWhole shows.
      await step.catch(() => undefined);
    }
    this.isPainting = false;
  }

  private startNextStep(): Promise<unknown> | undefined {
    const { layout, box, page, fittedWidth } = this.pages.viewport;
    const onScreen = layout.pagesIn(box);
    const nearestFirst = [...this.kept.values()].sort(
      (a, b) => Math.abs(a.view.page - page) - Math.abs(b.view.page - page),
    );
    const undrawn = nearestFirst.filter(kept => kept.drawnWidth !== fittedWidth);
    const blank = undrawn.find(kept => onScreen.includes(kept.view.page));
    const isResting = this.restTimer === undefined;

    if (this.discardedPages >= PAGES_BETWEEN_CLEANUPS) return this.dropCachedFontsAndImages();
    if (blank) return this.drawWhole(blank);
    const blurred = isResting && nearestFirst.find(kept => this.isDetailStale(kept));
    if (blurred) return this.drawDetail(blurred);
    if (undrawn[0]) return this.drawWhole(undrawn[0]);
    const textless = isResting && nearestFirst.find(kept => !kept.hasText);
    return textless ? this.layText(textless) : undefined;
  }

  private async drawWhole(kept: KeptPage): Promise<void> {
    kept.drawnWidth = this.pages.viewport.fittedWidth;
    const isDrawn = await kept.view.draw('whole', kept.drawnWidth).then(
      () => true,
      () => false,
    );
    if (!kept.view.element.isConnected) return;
    if (!isDrawn) {
      kept.view.showFailure(words().pageFailed);
      reportIncomplete();
    }
    this.onPageDrawn();
  }

  private isDetailStale({ view, detail }: KeptPage): boolean {
    const { layout, box, zoom } = this.pages.viewport;
    if (zoom === MIN_ZOOM) return detail !== undefined;
    return !stillCovers(detail, layout.boxOf(view.page), box);
  }

  private async drawDetail(kept: KeptPage): Promise<void> {
    const { layout, box, zoom } = this.pages.viewport;
    kept.detail = zoom === MIN_ZOOM ? undefined : detailArea(layout.boxOf(kept.view.page), box);
    if (kept.detail) await kept.view.draw('detail', kept.detail.pageWidth, kept.detail);
    else kept.view.erase('detail');
  }

  private layText(kept: KeptPage): Promise<void> {
    kept.hasText = true;
    return kept.view.layTextAndLinks();
  }

  private dropCachedFontsAndImages(): Promise<unknown> {
    this.discardedPages = 0;
    return this.pages.pdf.cleanup();
  }
}

import { clamp, PAGE_GAP, type Box, type Layout, type Point, type Size, type Spot } from './layout';
import { MIN_ZOOM } from './protocol';

const SIDE_MARGIN = 16;
const MIN_FITTED_WIDTH = 200;
const MAX_FITTED_WIDTH = 880;
const ZOOM_STEP = 1.5;
const DOUBLE_TAP_ZOOM = 2.5;
const USUAL_MAX_ZOOM = 5;
// Enough for the smallest print, however large the sheet.
const MAX_PIXELS_PER_POINT = 2.5;
const ILLEGIBLE_PIXELS = 3;
const LEGIBLE_PIXELS = 12;
// Browsers cut off anything much taller.
const MAX_COLUMN_HEIGHT = 9_000_000;

/** The reader's window on the column of pages: scroll, zoom and the current page. */
export class Viewport {
  page = 1;
  zoom = MIN_ZOOM;
  /** A page's width before any zoom. It stands while the viewer is hidden. */
  fittedWidth = MIN_FITTED_WIDTH;
  onChange?: () => void;
  /** In points, among the pages loaded so far. */
  private widestPage = 0;

  constructor(
    readonly layout: Layout,
    private readonly scroller: HTMLElement,
    private readonly column: HTMLElement,
  ) {
    this.measure();
    this.resizeColumn();
    scroller.addEventListener('scroll', () => this.follow(), { passive: true });
    new ResizeObserver(() => this.refit()).observe(scroller);
  }

  /** What is on screen, in the column's coordinates. */
  get box(): Box {
    const { scrollLeft, scrollTop, clientWidth: width, clientHeight: height } = this.scroller;
    const { offsetLeft, offsetTop } = this.column;
    return { x: scrollLeft - offsetLeft, y: scrollTop - offsetTop, width, height };
  }

  get maxZoom(): number {
    const wanted = Math.max(
      USUAL_MAX_ZOOM,
      (MAX_PIXELS_PER_POINT * this.widestPage) / this.fittedWidth,
    );
    const tallest = Math.floor((this.zoom * MAX_COLUMN_HEIGHT) / this.layout.height);
    return clamp(wanted, MIN_ZOOM, tallest);
  }

  /** The middle of what shows of the current page: the screen's centre may lie on the next one. */
  get middleOfPage(): Spot {
    const [page, view] = [this.layout.boxOf(this.page), this.box];
    const top = Math.max(page.y - view.y, 0);
    const bottom = Math.min(page.y + page.height - view.y, view.height);
    return this.spotUnder({ x: this.centre.x, y: (top + bottom) / 2 });
  }

  shows(spot: Spot): boolean {
    const [{ x, y }, view] = [this.layout.pointOf(spot), this.box];
    return x > view.x && x < view.x + view.width && y > view.y && y < view.y + view.height;
  }

  spotUnder(onScreen: Point): Spot {
    const { x, y } = this.box;
    return this.layout.spotAt({ x: x + onScreen.x, y: y + onScreen.y });
  }

  goTo(page: number): void {
    this.page = clamp(page, 1, this.layout.pageCount);
    this.scroller.scrollTop = this.column.offsetTop + this.layout.topOf(this.page) - PAGE_GAP / 2;
    this.onChange?.();
  }

  reveal({ page, x, y }: Spot, where: 'top' | 'centre'): void {
    const onPage = { page, x: clamp(x, 0, 1), y: clamp(y, 0, this.layout.ratioOf(page)) };
    this.page = page;
    this.pin(onPage, where === 'top' ? { x: SIDE_MARGIN, y: PAGE_GAP } : this.centre);
    this.follow();
  }

  /** Zooms in on print too small to make out. Its size is given in page widths. */
  makeLegible(printSize: number): void {
    const pixels = printSize * this.zoomedWidth;
    if (pixels > 0 && pixels < ILLEGIBLE_PIXELS) this.zoomTo((this.zoom * LEGIBLE_PIXELS) / pixels);
  }

  /** Zooms, leaving a spot of the document at a point of the screen. */
  zoomTo(zoom: number, onScreen = this.centre, spot = this.spotUnder(onScreen)): void {
    this.zoom = clamp(zoom, MIN_ZOOM, this.maxZoom);
    this.pin(spot, onScreen);
    this.follow();
  }

  stepZoom(direction: 'in' | 'out'): void {
    const zoom = this.zoom * ZOOM_STEP ** (direction === 'in' ? 1 : -1);
    this.zoomTo(zoom, this.centre, this.middleOfPage);
  }

  toggleZoom(onScreen: Point): void {
    this.zoomTo(this.zoom > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM, onScreen);
  }

  /** Gives a page its real shape without moving what is being read. */
  reshape(page: number, { width, height }: Size): void {
    const ratio = height / width;
    this.widestPage = Math.max(this.widestPage, width);
    if (Math.abs(ratio - this.layout.ratioOf(page)) < 1e-4) return;
    const { scrollTop } = this.scroller;
    const topBefore = this.layout.topOf(this.page);
    this.layout.setRatio(page, ratio);
    this.resizeColumn();
    this.scroller.scrollTop = scrollTop + this.layout.topOf(this.page) - topBefore;
    this.holdPage();
  }

  private get zoomedWidth(): number {
    return Math.round(this.fittedWidth * this.zoom);
  }

  private get centre(): Point {
    return { x: this.scroller.clientWidth / 2, y: this.scroller.clientHeight / 2 };
  }

  private get isHidden(): boolean {
    return this.scroller.clientWidth === 0 || this.scroller.clientHeight === 0;
  }

  private follow(): void {
    if (this.isHidden) return;
    this.page = this.layout.mainPageIn(this.box, this.page);
    this.onChange?.();
  }

  private measure(): void {
    const room = this.scroller.clientWidth - 2 * SIDE_MARGIN;
    this.fittedWidth = clamp(room, MIN_FITTED_WIDTH, MAX_FITTED_WIDTH);
  }

  private refit(): void {
    if (this.isHidden) return;
    this.measure();
    const corner = { x: 0, y: PAGE_GAP / 2 };
    if (this.layout.width !== this.zoomedWidth) this.pin(this.spotUnder(corner), corner);
    this.holdPage();
  }

  /** Only the reader changes the current page: a comment is tied to it. */
  private holdPage(): void {
    if (this.layout.mainPageIn(this.box, this.page) === this.page) this.onChange?.();
    else this.goTo(this.page);
  }

  private pin(spot: Spot, onScreen: Point): void {
    this.resizeColumn();
    const { x, y } = this.layout.pointOf(spot);
    const { offsetLeft, offsetTop } = this.column;
    this.scroller.scrollTo(offsetLeft + x - onScreen.x, offsetTop + y - onScreen.y);
  }

  private resizeColumn(): void {
    this.layout.width = this.zoomedWidth;
    this.column.style.width = `${this.layout.width}px`;
    this.column.style.height = `${this.layout.height}px`;
  }
}

import { clamp, PAGE_GAP, type Box, type Layout, type Point, type Spot } from './layout';
import { MAX_ZOOM, MIN_ZOOM } from './protocol';

const SIDE_MARGIN = 16;
const MIN_FITTED_WIDTH = 200;
const MAX_FITTED_WIDTH = 880;
const ZOOM_STEP = 1.5;
const DOUBLE_TAP_ZOOM = 2.5;
// Browsers cut off anything much taller.
const MAX_COLUMN_HEIGHT = 9_000_000;

/** The reader's window on the column of pages: scroll, zoom and the current page. */
export class Viewport {
  page = 1;
  zoom = MIN_ZOOM;
  /** A page's width before any zoom. It stands while the viewer is hidden. */
  fittedWidth = MIN_FITTED_WIDTH;
  onChange?: () => void;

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

  spotUnder(onScreen: Point): Spot {
    const { x, y } = this.box;
    return this.layout.spotAt({ x: x + onScreen.x, y: y + onScreen.y });
  }

  goTo(page: number): void {
    this.page = clamp(page, 1, this.layout.pageCount);
    this.scroller.scrollTop = this.column.offsetTop + this.layout.topOf(this.page) - PAGE_GAP / 2;
    this.onChange?.();
  }

  /** Zooms, leaving a spot of the document at a point of the screen. */
  zoomTo(zoom: number, onScreen = this.centre, spot = this.spotUnder(onScreen)): void {
    const tallest = (this.zoom * MAX_COLUMN_HEIGHT) / this.layout.height;
    this.zoom = clamp(zoom, MIN_ZOOM, Math.min(MAX_ZOOM, tallest));
    this.pin(spot, onScreen);
    this.follow();
  }

  stepZoom(direction: 'in' | 'out'): void {
    this.zoomTo(direction === 'in' ? this.zoom * ZOOM_STEP : this.zoom / ZOOM_STEP);
  }

  toggleZoom(onScreen: Point): void {
    this.zoomTo(this.zoom > MIN_ZOOM ? MIN_ZOOM : DOUBLE_TAP_ZOOM, onScreen);
  }

  /** Gives a page its real shape without moving what is being read. */
  reshape(page: number, ratio: number): void {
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

import { AnnotationMode, type RenderTask } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { BoxLayer } from './box-layer';
import { drawFields } from './field-drawings';
import { percentages, type Box } from './layout';
import { linksOn } from './links';
import type { LoadedPage, Pages } from './pages';
import { TextView } from './text-view';

// Phones refuse larger canvases, or run out of memory for them.
const MAX_CANVAS_PIXELS = 8_000_000;
const MAX_CANVAS_SIDE = 8192;

type Layer = 'whole' | 'detail';

// Safari frees a canvas's memory only once it has no size.
export function release(canvas: HTMLCanvasElement): void {
  canvas.remove();
  canvas.width = canvas.height = 0;
}

/**
 * One page on screen: a picture of all of it, a sharp one of the part that is zoomed in on, and
 * over them its text, links and boxes.
 */
export class PageView {
  readonly element = document.createElement('section');
  readonly text = new TextView();
  readonly boxes: BoxLayer;
  private readonly canvases = new Map<Layer, HTMLCanvasElement>();
  private loaded?: LoadedPage;
  private task?: RenderTask;

  constructor(
    readonly page: number,
    private readonly pages: Pages,
  ) {
    this.element.className = 'page';
    this.element.dataset.page = String(page);
    this.boxes = new BoxLayer(page);
    this.element.append(this.text.element, this.boxes.element);
  }

  place({ y, width, height }: Box): void {
    this.element.style.top = `${Math.round(y)}px`;
    this.element.style.height = `${Math.round(height)}px`;
    this.text.fit(width);
  }

  /** Draws an area of the page as it is when `pageWidth` wide. The old picture stays till then. */
  async draw(layer: Layer, pageWidth: number, area?: Box): Promise<void> {
    const { source, natural, drawings } = await this.loadWhileShown();
    const pageHeight = (pageWidth * natural.height) / natural.width;
    const { x, y, width, height } = area ?? { x: 0, y: 0, width: pageWidth, height: pageHeight };
    const density = Math.min(
      devicePixelRatio,
      Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
      MAX_CANVAS_SIDE / Math.max(width, height),
    );

    const canvas = document.createElement('canvas');
    canvas.className = layer;
    canvas.width = Math.max(1, Math.round(width * density));
    canvas.height = Math.max(1, Math.round(height * density));
    const pageSize = { width: pageWidth, height: pageHeight };
    Object.assign(canvas.style, percentages({ x, y, width, height }, pageSize));
    const viewport = natural.clone({
      scale: (pageWidth / natural.width) * density,
      offsetX: -x * density,
      offsetY: -y * density,
    });
    this.task = source.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE_STORAGE });
    try {
      await this.task.promise;
      drawFields(canvas, viewport, drawings);
    } catch (error) {
      release(canvas);
      throw error;
    }
    this.erase(layer);
    this.canvases.set(layer, canvas);
    this.element.append(canvas);
  }

  async layTextAndLinks(): Promise<void> {
    const loaded = await this.loadWhileShown();
    this.element.append(...linksOn(loaded, this.pages));
    await this.text.lay(loaded);
  }

  showFailure(message: string): void {
    const notice = document.createElement('p');
    notice.setAttribute('role', 'alert');
    notice.textContent = message;
    this.element.replaceChildren(notice);
  }

  erase(layer: Layer): void {
    const canvas = this.canvases.get(layer);
    if (canvas) release(canvas);
    this.canvases.delete(layer);
  }

  discard(): void {
    this.task?.cancel();
    this.canvases.forEach(release);
    this.element.remove();
    this.loaded?.source.cleanup();
  }

  private async loadWhileShown(): Promise<LoadedPage> {
    this.loaded ??= await this.pages.load(this.page);
    if (!this.element.isConnected) throw new Error(`Page ${this.page} is no longer shown`);
    return this.loaded;
  }
}

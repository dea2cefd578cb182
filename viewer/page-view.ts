import {
  AnnotationMode,
  TextLayer,
  type PDFPageProxy,
  type RenderTask,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { Box } from './layout';

// Phones refuse larger canvases, or run out of memory for them.
const MAX_CANVAS_PIXELS = 8_000_000;
const MAX_CANVAS_SIDE = 8192;

type Layer = 'whole' | 'detail';

// Safari frees a canvas's memory only once it has no size.
function release(canvas: HTMLCanvasElement): void {
  canvas.remove();
  canvas.width = canvas.height = 0;
}

/**
 * One page on screen: a picture of all of it, a sharp one of the part that is zoomed in on, and
 * invisible text for selection and screen readers.
 */
export class PageView {
  readonly element = document.createElement('section');
  private readonly text = document.createElement('div');
  private readonly canvases = new Map<Layer, HTMLCanvasElement>();
  private source?: PDFPageProxy;
  private task?: RenderTask | TextLayer;
  private width = 0;

  constructor(
    readonly page: number,
    private readonly load: () => Promise<PDFPageProxy>,
  ) {
    this.element.className = 'page';
    this.element.dataset.page = String(page);
    this.text.className = 'text';
    this.element.append(this.text);
  }

  place({ y, width, height }: Box): void {
    this.width = width;
    this.element.style.top = `${Math.round(y)}px`;
    this.element.style.height = `${Math.round(height)}px`;
    this.scaleText();
  }

  /** Draws an area of the page as it is when `pageWidth` wide. The old picture stays till then. */
  async draw(layer: Layer, pageWidth: number, area?: Box): Promise<void> {
    const source = await this.loadWhileShown();
    const natural = source.getViewport({ scale: 1 });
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
    Object.assign(canvas.style, {
      left: `${(100 * x) / pageWidth}%`,
      top: `${(100 * y) / pageHeight}%`,
      width: `${(100 * width) / pageWidth}%`,
      height: `${(100 * height) / pageHeight}%`,
    });
    const viewport = source.getViewport({
      scale: (pageWidth / natural.width) * density,
      offsetX: -x * density,
      offsetY: -y * density,
    });
    this.task = source.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE_STORAGE });
    try {
      await this.task.promise;
    } catch (error) {
      release(canvas);
      throw error;
    }
    this.erase(layer);
    this.canvases.set(layer, canvas);
    this.element.append(canvas);
  }

  async layText(): Promise<void> {
    const source = await this.loadWhileShown();
    const viewport = source.getViewport({ scale: 1 });
    const container = document.createElement('div');
    container.className = 'textLayer';
    this.text.style.setProperty('--total-scale-factor', String(source.userUnit));
    this.task = new TextLayer({
      textContentSource: source.streamTextContent(),
      container,
      viewport,
    });
    await this.task.render();
    this.scaleText();
    this.text.replaceChildren(container);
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
    this.source?.cleanup();
  }

  private async loadWhileShown(): Promise<PDFPageProxy> {
    this.source ??= await this.load();
    if (!this.element.isConnected) throw new Error(`Page ${this.page} is no longer shown`);
    return this.source;
  }

  private scaleText(): void {
    if (!this.source) return;
    const naturalWidth = this.source.getViewport({ scale: 1 }).width;
    this.text.style.transform = `scale(${this.width / naturalWidth})`;
  }
}

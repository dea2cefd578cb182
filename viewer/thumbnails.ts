import { AnnotationMode } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { words } from './appearance';
import { drawFields } from './field-drawings';
import { release } from './page-view';
import type { Pages } from './pages';

/** In pixels. Each page has a slot of one size, so none need be measured to be placed. */
const SLOT_HEIGHT = 156;
const PICTURE = { width: 96, height: 120 };

/** Small pages beside the document. Only those in view exist, and they are drawn one at a time. */
export class Thumbnails {
  private readonly slots = new Map<number, HTMLButtonElement>();
  private readonly list = document.createElement('div');
  private current = 0;
  private isDrawing = false;

  constructor(
    private readonly pages: Pages,
    private readonly strip: HTMLElement,
  ) {
    this.list.style.height = `${pages.pdf.numPages * SLOT_HEIGHT}px`;
    strip.append(this.list);
    strip.addEventListener('scroll', () => this.update(), { passive: true });
    new ResizeObserver(() => this.revealCurrent()).observe(strip);
  }

  /** Nothing is drawn before the first call, so the page being read comes first. */
  follow(page: number): void {
    if (page === this.current) return;
    this.current = page;
    this.revealCurrent();
  }

  redraw(page: number): void {
    this.discard(page);
    this.update();
  }

  private revealCurrent(): void {
    const { scrollTop, clientHeight } = this.strip;
    const bottom = this.current * SLOT_HEIGHT;
    this.strip.scrollTop = Math.min(
      Math.max(scrollTop, bottom - clientHeight),
      bottom - SLOT_HEIGHT,
    );
    this.update();
  }

  private update(): void {
    if (this.current === 0) return;
    const { scrollTop, clientHeight } = this.strip;
    const first = Math.max(1, Math.floor(scrollTop / SLOT_HEIGHT) + 1);
    const last = Math.min(
      this.pages.pdf.numPages,
      Math.ceil((scrollTop + clientHeight) / SLOT_HEIGHT),
    );
    for (const page of this.slots.keys()) if (page < first || page > last) this.discard(page);
    for (let page = last; page >= first; page--) {
      const slot = this.slots.get(page) ?? this.add(page);
      slot.setAttribute('aria-current', String(page === this.current));
      // One stop for Tab: the arrows already turn the pages.
      slot.tabIndex = page === this.current ? 0 : -1;
    }
    void this.drawAll();
  }

  private add(page: number): HTMLButtonElement {
    const slot = document.createElement('button');
    slot.className = 'undrawn';
    slot.value = slot.textContent = String(page);
    slot.setAttribute('aria-label', `${words().page} ${page}`);
    slot.style.top = `${(page - 1) * SLOT_HEIGHT}px`;
    slot.style.height = `${SLOT_HEIGHT}px`;
    slot.onclick = () => this.pages.viewport.goTo(page);
    this.list.insertBefore(slot, this.slots.get(page + 1) ?? null);
    this.slots.set(page, slot);
    return slot;
  }

  private discard(page: number): void {
    const slot = this.slots.get(page);
    slot?.querySelectorAll('canvas').forEach(release);
    slot?.remove();
    this.slots.delete(page);
  }

  private async drawAll(): Promise<void> {
    if (this.isDrawing) return;
    this.isDrawing = true;
    const next = (): HTMLButtonElement | null => this.list.querySelector('.undrawn');
    for (let slot = next(); slot; slot = next()) {
      slot.className = '';
      // The number still leads to the page, which then says what is wrong with it.
      await this.draw(slot).catch(() => undefined);
    }
    this.isDrawing = false;
  }

  private async draw(slot: HTMLButtonElement): Promise<void> {
    const { source, natural, drawings } = await this.pages.load(Number(slot.value));
    const scale = Math.min(PICTURE.width / natural.width, PICTURE.height / natural.height);
    const viewport = natural.clone({ scale: scale * devicePixelRatio });
    const canvas = document.createElement('canvas');
    canvas.width = Math.ceil(viewport.width);
    canvas.height = Math.ceil(viewport.height);
    canvas.style.width = `${natural.width * scale}px`;
    await source.render({ canvas, viewport, annotationMode: AnnotationMode.ENABLE_STORAGE })
      .promise;
    drawFields(canvas, viewport, drawings);
    source.cleanup();
    if (slot.isConnected) slot.prepend(canvas);
    else release(canvas);
  }
}

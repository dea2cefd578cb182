import { around, centreOf, clearOf, dragged, scaled, unturned } from './box-geometry';
import { tellApp } from './bridge';
import type { Point } from './layout';
import type { Pages } from './pages';
import type { Boxes, BoxMessage, Grip, PageBox } from './protocol';

/** In short sides of the page. */
const NEW_BOXES = { block: { width: 0.36, height: 0.11 }, line: { width: 0.4, height: 0.03 } };
const SCALE_STEP = 1.15;

function aboutMiddle({ x, y }: Point, quarterTurns: number): Point {
  const offset = unturned({ x: x - 0.5, y: y - 0.5 }, quarterTurns);
  return { x: offset.x + 0.5, y: offset.y + 0.5 };
}

/** Shows the app's boxes and tells it what the reader does to them. What they mean is the app's. */
export class BoxTool {
  onChange?: () => void;
  private given: Boxes = { items: [] };
  /** Under a finger. It stays there whatever the app sends meanwhile. */
  private held?: PageBox;

  constructor(private readonly pages: Pages) {}

  get boxes(): Boxes {
    return this.held ? this.givenWith(this.held) : this.given;
  }

  obey(message: BoxMessage): void {
    switch (message.type) {
      case 'boxes':
        return this.show(message.boxes);
      case 'reveal-box':
        return this.reveal(message.id);
      case 'add-box':
        return this.add(NEW_BOXES[message.shape ?? 'block']);
      case 'move-box':
        return this.nudge(message.id, 'move', message.by);
      case 'scale-box':
        return this.scale(message.id, SCALE_STEP ** message.by);
    }
  }

  /** `by` is in pixels on screen, from where the drag began. */
  drag(id: string, grip: Grip, by: Point): void {
    const box = this.find(id);
    if (!box) return;
    const { width, height } = this.pages.viewport.layout.boxOf(box.page);
    const step = unturned({ x: by.x / width, y: by.y / height }, this.pages.turnsOf(box.page));
    this.held = { ...box, area: dragged(box.area, grip, step, this.minSide) };
    this.onChange?.();
  }

  drop(): void {
    const { held } = this;
    this.cancelDrag();
    if (held) this.change(held);
  }

  cancelDrag(): void {
    this.held = undefined;
    this.onChange?.();
  }

  nudge(id: string, grip: Grip, by: Point): void {
    this.drag(id, grip, by);
    this.drop();
    this.reveal(id);
  }

  private get minSide(): number {
    return this.given.editing?.minSide ?? 0;
  }

  private find(id: string): PageBox | undefined {
    return this.given.items.find(box => box.id === id);
  }

  private givenWith(changed: PageBox): Boxes {
    const items = this.given.items.map(box => (box.id === changed.id ? changed : box));
    return { ...this.given, items };
  }

  private show(boxes: Boxes): void {
    this.given = boxes;
    this.onChange?.();
  }

  private change(box: PageBox): void {
    // The next step may come before the app's answer.
    this.show(this.givenWith(box));
    tellApp({ type: 'box-changed', id: box.id, area: box.area });
  }

  private scale(id: string, factor: number): void {
    const box = this.find(id);
    if (box) this.change({ ...box, area: scaled(box.area, factor, this.minSide) });
  }

  private add(size: { width: number; height: number }): void {
    const { page, layout, middleOfPage } = this.pages.viewport;
    const [turns, shownRatio] = [this.pages.turnsOf(page), layout.ratioOf(page)];
    const ratio = turns % 2 ? 1 / shownRatio : shownRatio;
    const shortSide = Math.min(1, ratio);
    const centre = aboutMiddle({ x: middleOfPage.x, y: middleOfPage.y / shownRatio }, turns);
    const area = around(centre, size.width * shortSide, (size.height * shortSide) / ratio);
    const others = this.given.items.filter(box => box.page === page).map(box => box.area);
    tellApp({ type: 'box-added', page, area: clearOf(area, others) });
  }

  private reveal(id: string): void {
    const box = this.find(id);
    if (!box) return;
    const { page, area } = box;
    const { viewport } = this.pages;
    // A page has its own shape only once it is loaded.
    void this.pages.measure(page).then(() => {
      const { x, y } = aboutMiddle(centreOf(area), 4 - this.pages.turnsOf(page));
      const spot = { page, x, y: y * viewport.layout.ratioOf(page) };
      if (!viewport.shows(spot)) viewport.reveal(spot, 'centre');
    });
  }
}

import { percentages } from './layout';
import type { Boxes, PageBox } from './protocol';

const WHOLE_PAGE = { width: 1, height: 1 };

function boxElement(isEditable: boolean): HTMLElement {
  const element = document.createElement(isEditable ? 'button' : 'div');
  element.className = 'box';
  element.append(document.createElement('b'), document.createElement('small'));
  if (isEditable) element.appendChild(document.createElement('span')).className = 'handle';
  else element.setAttribute('role', 'note');
  return element;
}

function fill(element: HTMLElement, { id, area, title, caption, color }: PageBox): void {
  element.dataset.box = id;
  element.setAttribute('aria-label', `${title}, ${caption}`);
  Object.assign(element.style, percentages(area, WHOLE_PAGE), { color });
  for (const [index, text] of [title, caption].entries()) {
    const line = element.children[index];
    // A touch ends when the text under the finger is replaced.
    if (line && line.textContent !== text) line.textContent = text;
  }
}

/** The boxes over one page. Each keeps its element, and so the focus and the finger on it. */
export class BoxLayer {
  readonly element = document.createElement('div');
  private shown = new Map<string, HTMLElement>();

  constructor(private readonly page: number) {
    this.element.className = 'boxes';
  }

  show({ items, editing }: Boxes, quarterTurns: number): void {
    const before = this.shown;
    this.shown = new Map();
    this.element.dataset.mainRotation = String(90 * quarterTurns);
    for (const box of items.filter(({ page }) => page === this.page)) {
      const isEditable = editing !== undefined && !box.isFixed;
      const element = before.get(box.id) ?? this.element.appendChild(boxElement(isEditable));
      fill(element, box);
      if (isEditable) element.setAttribute('aria-pressed', String(box.id === editing.selectedId));
      this.shown.set(box.id, element);
    }
    for (const [id, element] of before) if (!this.shown.has(id)) element.remove();
  }
}

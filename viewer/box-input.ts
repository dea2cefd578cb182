import type { BoxTool } from './box-tool';
import { tellApp } from './bridge';
import type { Point } from './layout';
import type { Grip } from './protocol';

/** In pixels. A tap that only selects a box must not shift it. */
const DRAG_SLOP = 4;
const KEY_STEP = 4;

const ARROWS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -KEY_STEP, y: 0 },
  ArrowRight: { x: KEY_STEP, y: 0 },
  ArrowUp: { x: 0, y: -KEY_STEP },
  ArrowDown: { x: 0, y: KEY_STEP },
};

function within({ target }: Event, selector: string): HTMLElement | null {
  return (target as Element).closest<HTMLElement>(selector);
}

function boxIdOf(event: Event): string | undefined {
  return within(event, 'button.box')?.dataset.box;
}

export function dragBoxes(surface: HTMLElement, tool: BoxTool): void {
  let drag: { id: string; grip: Grip; from: Point; hasMoved: boolean } | undefined;

  function cancel(): void {
    if (drag) tool.cancelDrag();
    drag = undefined;
  }

  surface.addEventListener('pointerdown', event => {
    const id = boxIdOf(event);
    // A second finger makes it a pinch.
    if (id === undefined || !event.isPrimary || event.button !== 0) return cancel();
    const grip = within(event, '.handle') ? 'resize' : 'move';
    drag = { id, grip, from: { x: event.x, y: event.y }, hasMoved: false };
    (event.target as Element).setPointerCapture(event.pointerId);
  });
  surface.addEventListener('pointermove', event => {
    if (!drag) return;
    const by = { x: event.x - drag.from.x, y: event.y - drag.from.y };
    drag.hasMoved ||= Math.hypot(by.x, by.y) > DRAG_SLOP;
    if (drag.hasMoved) tool.drag(drag.id, drag.grip, by);
  });
  surface.addEventListener('pointerup', () => {
    if (drag) tool.drop();
    drag = undefined;
  });
  surface.addEventListener('pointercancel', cancel);
  surface.addEventListener('click', event => {
    if (tool.boxes.editing) tellApp({ type: 'box-selected', id: boxIdOf(event) ?? null });
  });
}

/** The arrows move the box that has the focus, and resize it with Shift. */
export function steerBoxesByKeyboard(surface: HTMLElement, tool: BoxTool): void {
  surface.addEventListener('keydown', event => {
    const [id, by] = [boxIdOf(event), ARROWS[event.key]];
    const removes = event.key === 'Delete' || event.key === 'Backspace';
    if (id === undefined || !(by || removes)) return;
    event.preventDefault();
    event.stopPropagation();
    if (by) return tool.nudge(id, event.shiftKey ? 'resize' : 'move', by);
    // Or a key that is held would go on to remove the next box.
    surface.focus();
    tellApp({ type: 'box-removed', id });
  });
}

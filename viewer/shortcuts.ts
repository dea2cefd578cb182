import { tellApp } from './bridge';
import { clamp } from './layout';
import { MIN_ZOOM } from './protocol';
import type { Viewport } from './viewport';

// A trackpad's pinch comes as many small turns of the wheel, and a mouse's notch as one large one.
const MAX_WHEEL_TURN = 25;

function actionFor(event: KeyboardEvent, viewport: Viewport): (() => void) | undefined {
  if (event.altKey) return undefined;
  if (event.key === 'Escape' && !event.repeat) return () => tellApp({ type: 'escape' });
  if (event.key === '+' || event.key === '=') return () => viewport.stepZoom('in');
  if (event.key === '-') return () => viewport.stepZoom('out');
  if (event.key === '0') return () => viewport.zoomTo(MIN_ZOOM);
  if (event.shiftKey || event.metaKey) return undefined;
  if (event.key === 'Home') return () => viewport.goTo(1);
  if (event.key === 'End') return () => viewport.goTo(viewport.layout.pageCount);
  // On a zoomed page these two pan.
  if (viewport.zoom > MIN_ZOOM) return undefined;
  if (event.key === 'ArrowLeft') return () => viewport.goTo(viewport.page - 1);
  if (event.key === 'ArrowRight') return () => viewport.goTo(viewport.page + 1);
  return undefined;
}

export function obeyKeyboardAndWheel(surface: HTMLElement, viewport: Viewport): void {
  window.addEventListener('keydown', event => {
    const action = actionFor(event, viewport);
    if (!action) return;
    event.preventDefault();
    action();
  });
  surface.addEventListener(
    'wheel',
    event => {
      if (!event.ctrlKey && !event.metaKey) return;
      event.preventDefault();
      const turn = clamp(event.deltaY, -MAX_WHEEL_TURN, MAX_WHEEL_TURN);
      viewport.zoomTo(viewport.zoom * Math.exp(-turn / 100), event);
    },
    { passive: false },
  );
}

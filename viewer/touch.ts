import type { Point, Spot } from './layout';
import type { Viewport } from './viewport';

const TAP_MS = 300;
const TAP_SLOP = 10;
const DOUBLE_TAP_SLOP = 40;

type TimedPoint = Point & { time: number };

function pointOf(touch: Touch): Point {
  return { x: touch.clientX, y: touch.clientY };
}

function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function follows(now: TimedPoint, before: TimedPoint | undefined, slop: number): boolean {
  return before !== undefined && now.time - before.time < TAP_MS && distance(now, before) < slop;
}

function twoFingers({ touches }: TouchEvent): { centre: Point; spread: number } | undefined {
  const [a, b] = Array.from(touches, pointOf);
  if (!a || !b) return undefined;
  const centre = { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
  return { centre, spread: Math.max(1, distance(a, b)) };
}

export function zoomByPinch(surface: HTMLElement, viewport: Viewport): void {
  let pinch: { zoomPerSpread: number; spot: Spot } | undefined;

  function track(event: TouchEvent): void {
    const fingers = twoFingers(event);
    if (!fingers) return;
    if (event.cancelable) event.preventDefault();
    const { centre, spread } = fingers;
    if (pinch && event.type === 'touchmove') {
      viewport.zoomTo(pinch.zoomPerSpread * spread, centre, pinch.spot);
    } else {
      pinch = { zoomPerSpread: viewport.zoom / spread, spot: viewport.spotUnder(centre) };
    }
  }

  surface.addEventListener('touchstart', track, { passive: false });
  surface.addEventListener('touchmove', track, { passive: false });
}

export function zoomByDoubleTap(surface: HTMLElement, viewport: Viewport): void {
  let pressed: TimedPoint | undefined;
  let lastTap: TimedPoint | undefined;

  surface.addEventListener(
    'touchstart',
    ({ touches: [only, second], timeStamp: time }) => {
      pressed = only && !second ? { ...pointOf(only), time } : undefined;
    },
    { passive: true },
  );
  surface.addEventListener('touchend', event => {
    const [touch] = event.changedTouches;
    if (!touch || !pressed) return;
    const lifted = { ...pointOf(touch), time: event.timeStamp };
    const isTap = follows(lifted, pressed, TAP_SLOP);
    const isSecondTap = isTap && follows(pressed, lastTap, DOUBLE_TAP_SLOP);
    lastTap = isTap && !isSecondTap ? lifted : undefined;
    if (!isSecondTap) return;
    // Or the browser would select the word under the finger.
    if (event.cancelable) event.preventDefault();
    viewport.toggleZoom(lifted);
  });
}

import { useState } from 'react';
import { extendStroke, type Point, type Stroke } from './strokes';

const STEP = 10;
const START = { x: 50, y: 120 };
const ARROWS: Partial<Record<string, Point>> = {
  ArrowLeft: { x: -STEP, y: 0 },
  ArrowRight: { x: STEP, y: 0 },
  ArrowUp: { x: 0, y: -STEP },
  ArrowDown: { x: 0, y: STEP },
};

interface KeyboardPen {
  /** Null until a key has been used. */
  tip: Point | null;
  /** Empty while the pen is lifted. */
  stroke: Stroke;
  obey: (key: string, pad: { width: number; height: number }) => boolean;
  putAway: () => void;
}

/** For someone with no pointer: the arrows move a pen, and Space puts it down or lifts it. */
export function useKeyboardPen(onStroke: (stroke: Stroke) => void): KeyboardPen {
  const [tip, setTip] = useState<Point | null>(null);
  const [stroke, setStroke] = useState<Stroke>([]);
  const isDown = stroke.length > 0;

  function lift(): void {
    if (isDown) onStroke(stroke);
    setStroke([]);
  }

  return {
    tip,
    stroke,
    obey(key, pad) {
      const by = key === ' ' ? { x: 0, y: 0 } : ARROWS[key];
      if (!by) return false;
      const from = tip ?? START;
      const [to = from] = extendStroke([], { x: from.x + by.x, y: from.y + by.y }, pad);
      setTip(to);
      if (key === ' ' && isDown) lift();
      else if (key === ' ' || isDown) setStroke(extendStroke(stroke, to, pad));
      return true;
    },
    putAway() {
      lift();
      setTip(null);
    },
  };
}

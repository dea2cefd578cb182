import { useCallback, useState } from 'react';
import type { Stroke } from './strokes';

export interface Drawing {
  strokes: readonly Stroke[];
  add: (stroke: Stroke) => void;
  clear: () => void;
  /** Null when there is no step to take. */
  undo: (() => void) | null;
  redo: (() => void) | null;
}

type Strokes = Drawing['strokes'];

/** Every state of the pad is kept, so that clearing it can be undone too. */
export function useDrawing(initial: Strokes): Drawing {
  const [{ states, shown }, setHistory] = useState({ states: [initial], shown: 0 });

  const change = useCallback((next: (strokes: Strokes) => Strokes) => {
    setHistory(history => {
      const kept = history.states.slice(0, history.shown + 1);
      return { states: [...kept, next(kept.at(-1) ?? [])], shown: kept.length };
    });
  }, []);

  const stepTo = (index: number): Drawing['undo'] =>
    states[index] ? () => setHistory({ states, shown: index }) : null;

  return {
    strokes: states[shown] ?? [],
    add: useCallback(stroke => change(strokes => [...strokes, stroke]), [change]),
    clear: () => change(() => []),
    undo: stepTo(shown - 1),
    redo: stepTo(shown + 1),
  };
}

import { useRef, type ReactNode } from 'react';
import { useTexts } from '@/contexts/language';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { Tool } from './Tool';
import { ToolRow } from './ToolRow';
import type { Viewer } from './use-viewer';

const DIRECTIONS = [
  { icon: 'arrow-back', label: 'moveLeft', x: -1, y: 0 },
  { icon: 'arrow-up', label: 'moveUp', x: 0, y: -1 },
  { icon: 'arrow-down', label: 'moveDown', x: 0, y: 1 },
  { icon: 'arrow-forward', label: 'moveRight', x: 1, y: 0 },
] as const;
type Direction = (typeof DIRECTIONS)[number];

/** In pixels. Quick taps in one direction take longer and longer steps, to cross a page. */
const STEP = { first: 4, longest: 32 };
const QUICK_TAP_MS = 400;

interface Move {
  direction: Direction;
  step: number;
  at: number;
}

function moveAfter(last: Move | null, direction: Direction): Move {
  const at = Date.now();
  const goesOn = last?.direction === direction && at - last.at < QUICK_TAP_MS;
  return { direction, at, step: Math.min(STEP.first + (goesOn ? last.step : 0), STEP.longest) };
}

/** A button for whatever a drag does to a box. */
export function BoxTools({ viewer, id }: { viewer: Viewer; id: string }): ReactNode {
  const t = useTexts(DOCUMENT_TEXTS);
  const lastMove = useRef<Move>(null);

  function move(direction: Direction): void {
    lastMove.current = moveAfter(lastMove.current, direction);
    const { step } = lastMove.current;
    viewer.send({ type: 'move-box', id, by: { x: direction.x * step, y: direction.y * step } });
  }

  return (
    <ToolRow>
      {DIRECTIONS.map(direction => (
        <Tool
          key={direction.label}
          icon={direction.icon}
          label={t[direction.label]}
          tone="primary"
          repeatable
          onPress={() => move(direction)}
        />
      ))}
      <Tool
        icon="contract-outline"
        label={t.makeSmaller}
        tone="primary"
        repeatable
        onPress={() => viewer.send({ type: 'scale-box', id, by: -1 })}
      />
      <Tool
        icon="expand-outline"
        label={t.makeLarger}
        tone="primary"
        repeatable
        onPress={() => viewer.send({ type: 'scale-box', id, by: 1 })}
      />
    </ToolRow>
  );
}

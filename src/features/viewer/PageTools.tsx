import type { ReactNode } from 'react';
import { MIN_ZOOM, type Position } from '@viewer/protocol';
import { useTexts } from '@/contexts/language';
import { DOCUMENT_TEXTS } from '@/lang/document';
import { Tool } from './Tool';
import { ToolRow } from './ToolRow';
import type { Viewer } from './use-viewer';

interface Props {
  viewer: Viewer;
  position: Position;
  onJump: () => void;
}

/** A button for whatever a swipe or a pinch does to the pages. */
export function PageTools({ viewer, position, onJump }: Props): ReactNode {
  const { page, pageCount, zoom, canZoomIn } = position;
  const t = useTexts(DOCUMENT_TEXTS);

  return (
    <ToolRow>
      <Tool
        icon="chevron-up"
        label={t.previousPage}
        repeatable
        disabled={page === 1}
        onPress={() => viewer.goTo(page - 1)}
      />
      <Tool
        icon="chevron-down"
        label={t.nextPage}
        repeatable
        disabled={page === pageCount}
        onPress={() => viewer.goTo(page + 1)}
      />
      <Tool icon="keypad-outline" label={t.jumpTitle} disabled={pageCount === 1} onPress={onJump} />
      <Tool
        icon="remove"
        label={t.zoomOut}
        repeatable
        disabled={zoom <= MIN_ZOOM}
        onPress={() => viewer.send({ type: 'zoom', direction: 'out' })}
      />
      <Tool
        icon="add"
        label={t.zoomIn}
        repeatable
        disabled={!canZoomIn}
        onPress={() => viewer.send({ type: 'zoom', direction: 'in' })}
      />
      <Tool
        icon="reload-outline"
        label={t.turn}
        repeatable
        onPress={() => viewer.send({ type: 'turn' })}
      />
    </ToolRow>
  );
}

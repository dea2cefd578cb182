import { useMemo, useRef, useState } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import type { Mark } from '@core/schemas/mark';
import type { Box } from '@viewer/layout';
import type { Boxes, BoxEvent } from '@viewer/protocol';
import { MIN_MARK_SHARE, toParts } from '@/features/viewer/mark-areas';
import { useMarkBoxes } from '@/features/viewer/use-mark-boxes';
import type { Viewer } from '@/features/viewer/use-viewer';
import type { DraftMarks } from './use-draft-marks';

interface MarkTool {
  boxes: Boxes;
  selectedId: string | null;
  follow: (event: BoxEvent) => void;
  addFor: (participantId: string) => void;
  remove: (id: string) => void;
}

/** Turns what is done to the viewer's boxes into changes to one document's marks. */
export function useMarkTool(
  envelope: Envelope,
  documentId: string,
  draft: DraftMarks,
  viewer: Viewer,
): MarkTool {
  const items = useMarkBoxes(envelope, documentId, draft.marks);
  const [chosenId, choose] = useState<string | null>(null);
  const addingFor = useRef<string>(null);
  const selectedId = items.some(({ id }) => id === chosenId) ? chosenId : null;
  const boxes = useMemo(
    () => ({ items, editing: { selectedId, minSide: MIN_MARK_SHARE } }),
    [items, selectedId],
  );

  function replace(id: string, by: (mark: Mark) => Mark[]): void {
    draft.change(marks => marks.flatMap((mark, index) => (String(index) === id ? by(mark) : mark)));
  }

  function add(page: number, area: Box): void {
    const participantId = addingFor.current;
    if (!participantId) return;
    addingFor.current = null;
    draft.change(marks => [...marks, { participantId, documentId, page, ...toParts(area) }]);
    choose(String(draft.marks.length));
  }

  function remove(id: string): void {
    replace(id, () => []);
    choose(null);
  }

  function follow(event: BoxEvent): void {
    switch (event.type) {
      case 'box-added':
        return add(event.page, event.area);
      case 'box-changed':
        replace(event.id, mark => [{ ...mark, ...toParts(event.area) }]);
        return choose(event.id);
      case 'box-removed':
        return remove(event.id);
      case 'box-selected':
        return choose(event.id);
    }
  }

  function addFor(participantId: string): void {
    addingFor.current = participantId;
    viewer.send({ type: 'add-box' });
  }

  return { boxes, selectedId, follow, addFor, remove };
}

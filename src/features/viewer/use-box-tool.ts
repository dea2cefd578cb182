import { useMemo, useRef, useState } from 'react';
import { PAGE_PARTS } from '@core/format-2/mark';
import { MIN_MARK_SIDE } from '@core/limits';
import { MIN_FIELD_SIDE, type FieldBox } from '@core/schemas/template-field';
import type { Box } from '@viewer/layout';
import type { Boxes, BoxEvent, PageBox } from '@viewer/protocol';
import { pageBoxesOf, toParts, type BoxLabel } from './mark-areas';
import type { SavedBoxes } from './use-saved-boxes';
import type { Viewer } from './use-viewer';

interface Options<Content> {
  documentId: string;
  viewer: Viewer;
  saved: SavedBoxes<Content & FieldBox>;
  /** A box without one is not shown. */
  labelOf: (content: Content) => BoxLabel | undefined;
  /** Shown beside them, and never changed. */
  fixed?: PageBox[];
}

export interface BoxTool<Content> {
  boxes: Boxes;
  selectedId: string | null;
  follow: (event: BoxEvent) => void;
  add: (content: Content) => void;
  remove: (id: string) => void;
}

const isSignature = (content: object): boolean => 'participantId' in content;
const minSideOf = (content: object): number =>
  isSignature(content) ? MIN_MARK_SIDE : MIN_FIELD_SIDE;

/**
 * Turns what is done to the viewer's boxes into changes to what is placed on one document. A box's
 * id is its place in the saved list.
 */
export function useBoxTool<Content extends object>(options: Options<Content>): BoxTool<Content> {
  const { documentId, viewer, saved, labelOf, fixed } = options;
  const [chosenId, choose] = useState<string | null>(null);
  const adding = useRef<Content>(null);
  const placed = saved.items;

  const boxes = useMemo(() => {
    const items = pageBoxesOf(placed, documentId, labelOf);
    const selectedId = items.some(({ id }) => id === chosenId) ? chosenId : null;
    const minSide = minSideOf(placed[Number(selectedId)] ?? {}) / PAGE_PARTS;
    return { items: [...(fixed ?? []), ...items], editing: { selectedId, minSide } };
  }, [placed, documentId, labelOf, fixed, chosenId]);

  function replace(id: string, by: (item: Content & FieldBox) => (Content & FieldBox)[]): void {
    saved.change(all => all.flatMap((item, index) => (String(index) === id ? by(item) : [item])));
  }

  function place(page: number, area: Box): void {
    const content = adding.current;
    if (!content) return;
    adding.current = null;
    const item = { ...content, documentId, page, ...toParts(area, minSideOf(content)) };
    saved.change(all => [...all, item]);
    choose(String(placed.length));
  }

  function remove(id: string): void {
    replace(id, () => []);
    choose(null);
  }

  function follow(event: BoxEvent): void {
    switch (event.type) {
      case 'box-added':
        return place(event.page, event.area);
      case 'box-changed':
        replace(event.id, item => [{ ...item, ...toParts(event.area, minSideOf(item)) }]);
        return choose(event.id);
      case 'box-removed':
        return remove(event.id);
      case 'box-selected':
        return choose(event.id);
    }
  }

  function add(content: Content): void {
    adding.current = content;
    viewer.send({ type: 'add-box', shape: isSignature(content) ? undefined : 'line' });
  }

  return { boxes, selectedId: boxes.editing.selectedId, follow, add, remove };
}

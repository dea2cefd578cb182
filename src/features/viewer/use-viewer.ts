import { useEffect, useRef, useState, type RefObject } from 'react';
import type { AppMessage, Findings, Position } from '@viewer/protocol';
import { putOffKeeping } from '@/device/viewer-frame-offline';
import type { ViewerFrameHandle } from '@/device/viewer-frame-props';
import { useIsSeen } from '@/features/envelope/use-is-seen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pageRead } from '@/store/reading-places';

export interface Viewer {
  frameRef: RefObject<ViewerFrameHandle | null>;
  /** The page that shows, or that will. */
  page: number;
  /** Null while no page is drawn. */
  position: Position | null;
  findings: Findings | null;
  setPosition: (position: Position | null) => void;
  setFindings: (findings: Findings) => void;
  send: (message: AppMessage) => void;
  goTo: (page: number) => void;
}

/** Opens at the page that a link asks for, or else where the reader left off. */
export function useViewer(
  documentId: string,
  linkedPage: number | undefined,
  isCovered = false,
): Viewer {
  const dispatch = useAppDispatch();
  const lastPage = useAppSelector(state => state.readingPlaces[documentId]);
  const frameRef = useRef<ViewerFrameHandle>(null);
  const [page, setPage] = useState(linkedPage ?? lastPage ?? 1);
  const [position, setPosition] = useState<Position | null>(null);
  const [findings, setFindings] = useState<Findings | null>(null);
  const send = (message: AppMessage): void => frameRef.current?.send(message);

  function moveTo(reached: Position | null): void {
    setPosition(reached);
    if (reached) setPage(reached.page);
  }

  const isOpening = position === null;
  useEffect(() => (isOpening ? putOffKeeping() : undefined), [isOpening]);

  // This is also what marks a document as opened, so the page must be drawn and in sight.
  const seenPage = useIsSeen() && !isCovered ? position?.page : undefined;
  useEffect(() => {
    if (seenPage !== undefined) dispatch(pageRead({ documentId, page: seenPage }));
  }, [dispatch, documentId, seenPage]);

  return {
    frameRef,
    page,
    position,
    findings,
    setPosition: moveTo,
    setFindings,
    send,
    goTo: wanted => send({ type: 'go-to', page: wanted }),
  };
}

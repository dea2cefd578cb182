import { useEffect, useRef, useState, type RefObject } from 'react';
import type { Pack } from '@viewer/packs';
import type { AppMessage, Findings, Position } from '@viewer/protocol';
import { putOffKeeping } from '@/device/viewer-frame-offline';
import type { ViewerFrameHandle } from '@/device/viewer-frame-props';
import { useIsSeen } from '@/features/envelope/use-is-seen';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pageRead } from '@/store/reading-places';

/** Something could not be drawn. With the pack that it `lacks`, it may be. */
interface Loss {
  lacks?: Pack;
}

export interface Viewer {
  frameRef: RefObject<ViewerFrameHandle | null>;
  /** The page that shows, or that will. */
  page: number;
  /** Null while no page is drawn. */
  position: Position | null;
  findings: Findings | null;
  loss: Loss | null;
  setLoss: (loss: Loss | null) => void;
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
  const [loss, setLoss] = useState<Loss | null>(null);
  const send = (message: AppMessage): void => frameRef.current?.send(message);

  function moveTo(reached: Position | null): void {
    setPosition(reached);
    if (reached) setPage(reached.page);
  }

  const isOpening = position === null;
  useEffect(() => (isOpening ? putOffKeeping() : undefined), [isOpening]);

  // This is also what marks a document as opened, so the page must be in sight, and not be
  // waiting for its letters or its scan.
  const seenPage = useIsSeen() && !isCovered && !loss?.lacks ? position?.page : undefined;
  useEffect(() => {
    if (seenPage !== undefined) dispatch(pageRead({ documentId, page: seenPage }));
  }, [dispatch, documentId, seenPage]);

  return {
    frameRef,
    page,
    position,
    findings,
    loss,
    setLoss,
    setPosition: moveTo,
    setFindings,
    send,
    goTo: wanted => send({ type: 'go-to', page: wanted }),
  };
}

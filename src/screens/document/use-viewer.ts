import { useRef, useState, type RefObject } from 'react';
import type { Position } from '@viewer/protocol';
import type { ViewerFrameHandle } from '@/device/viewer-frame-props';

export interface Viewer {
  frameRef: RefObject<ViewerFrameHandle | null>;
  /** Null until a page is drawn. */
  position: Position | null;
  setPosition: (position: Position) => void;
  open: (size: number) => void;
  goTo: (page: number) => void;
  zoom: (direction: 'in' | 'out') => void;
}

export function useViewer(firstPage: number): Viewer {
  const frameRef = useRef<ViewerFrameHandle>(null);
  const [position, setPosition] = useState<Position | null>(null);
  return {
    frameRef,
    position,
    setPosition,
    open: size => frameRef.current?.send({ type: 'open', size, page: position?.page ?? firstPage }),
    goTo: page => frameRef.current?.send({ type: 'go-to', page }),
    zoom: direction => frameRef.current?.send({ type: 'zoom', direction }),
  };
}

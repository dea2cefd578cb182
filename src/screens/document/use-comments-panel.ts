import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { usePaneWidth } from '@/contexts/layout';
import { commentsPlace, type CommentsPlace } from './comments-place';

// Below this, as on a phone held sideways or with its keyboard up, every line goes to comments.
const CRAMPED_HEIGHT = 420;

export interface CommentsPanelState {
  /** Null while the panel is closed. */
  place: CommentsPlace | null;
  isExpanded: boolean;
  canResize: boolean;
  isCramped: boolean;
  setOpen: (isOpen: boolean) => void;
  setExpanded: (isExpanded: boolean) => void;
  /** For the view that the pages and the panel share. */
  measureRoom: (event: LayoutChangeEvent) => void;
}

export function useCommentsPanel(startsOpen: boolean): CommentsPanelState {
  const window = useWindowDimensions();
  const [isOpen, setOpen] = useState(startsOpen);
  const [isExpanded, setExpanded] = useState(false);
  const [height, setHeight] = useState(window.height);
  const room = { ...window, width: usePaneWidth(), height };

  return {
    place: isOpen ? commentsPlace(room, isExpanded) : null,
    isExpanded,
    canResize: commentsPlace(room, false).side !== 'over',
    isCramped: height < CRAMPED_HEIGHT,
    setOpen,
    setExpanded,
    // A browser measures nothing while another screen lies on top.
    measureRoom: event => setHeight(event.nativeEvent.layout.height || height),
  };
}

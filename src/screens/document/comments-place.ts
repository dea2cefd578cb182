interface Room {
  width: number;
  /** What the keyboard leaves. */
  height: number;
  fontScale: number;
}

/** Where the comments go, and how large they are there. */
export type CommentsPlace =
  | { side: 'beside'; width: number }
  | { side: 'below'; height: number }
  /** They take the place of the pages. */
  | { side: 'over' };

const PANEL_WIDTH = 360;
const WIDE_PANEL_WIDTH = 640;
const MIN_PANEL_HEIGHT = 300;
const MIN_PAGES_WIDTH = 300;
const MIN_PAGES_HEIGHT = 220;

/** The comments themselves have no say: the pages would shift as they are scrolled. */
export function commentsPlace(room: Room, isExpanded: boolean): CommentsPlace {
  const width = isExpanded ? WIDE_PANEL_WIDTH : PANEL_WIDTH;
  if (room.width - width >= MIN_PAGES_WIDTH) return { side: 'beside', width };
  const height = Math.max(MIN_PANEL_HEIGHT * room.fontScale, room.height / 2);
  const leavesPages = room.height - height >= MIN_PAGES_HEIGHT;
  return leavesPages && !isExpanded ? { side: 'below', height } : { side: 'over' };
}

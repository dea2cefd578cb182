import type { FileDropTarget } from './file-drop-target';

/** Only a browser has files dropped on it. Returns the way to stop. */
export const acceptDrops: (target: FileDropTarget) => () => void = () => () => undefined;

export const showDropTarget: (isOver: boolean) => void = () => undefined;

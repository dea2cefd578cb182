import type { LocalFile } from './files-shared';

export interface FileDropTarget {
  onHover: (isOver: boolean) => void;
  onFiles: (files: LocalFile[]) => void;
  /** It yields to any other target, as a list does to the screen beside it. */
  yields?: boolean;
}

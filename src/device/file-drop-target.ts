import type { LocalFile } from './files-shared';

export interface FileDropTarget {
  onHover: (isOver: boolean) => void;
  onFiles: (files: LocalFile[]) => void;
}

import type { Ref } from 'react';
import type { AppMessage, ViewerMessage } from '@viewer/protocol';
import type { LocalFile } from './files-shared';

export interface ViewerFrameHandle {
  send(message: AppMessage): void;
}

/** The frame itself answers the viewer's requests for bytes. */
export type ViewerEvent = Exclude<ViewerMessage, { type: 'read' }>;

export interface ViewerFrameProps {
  ref: Ref<ViewerFrameHandle>;
  file: LocalFile;
  title: string;
  onEvent: (event: ViewerEvent) => void;
}

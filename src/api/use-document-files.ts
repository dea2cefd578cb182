import { useSyncExternalStore } from 'react';
import {
  failureOf,
  isAskedFor,
  progressListeners,
  progressOf,
  statusListeners,
  statusOf,
  type DocumentCopy,
  type FileProgress,
  type FileStatus,
} from './document-files';

export interface FileState {
  status: FileStatus;
  /** Known once the server has begun to send it. */
  progress?: FileProgress;
  error: unknown;
  /** They asked to keep it, and it has not arrived yet. */
  isAsked: boolean;
}

/** Of the query that holds the hashes of an envelope's originals. */
export function documentHashesKey(envelopeId: string): readonly string[] {
  return ['document-hashes', envelopeId];
}

/** Of the query that holds a file while a viewer shows it, and null once it has been removed. */
export function shownFileKey(documentId: string, copy: DocumentCopy): readonly string[] {
  return ['document-file', documentId, copy];
}

function subscribeTo(listeners: Set<() => void>): (listener: () => void) => () => void {
  return listener => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
}

// Apart, because a status is read from the disk and progress changes all the time.
const subscribeToStatus = subscribeTo(statusListeners);
const subscribeToProgress = subscribeTo(progressListeners);

export function useFileState(documentId: string, copy: DocumentCopy): FileState {
  const status = useSyncExternalStore(subscribeToStatus, () => statusOf(documentId, copy));
  const isAsked = useSyncExternalStore(subscribeToStatus, () => isAskedFor(documentId, copy));
  const progress = useSyncExternalStore(subscribeToProgress, () => progressOf(documentId, copy));
  return { status, isAsked, progress, error: failureOf(documentId, copy) };
}

/** The items whose file passes the test, which may ask `statusOf` and `isAskedFor`. */
export function useFilesWhere<Item>(items: readonly Item[], test: (item: Item) => boolean): Item[] {
  const marks = useSyncExternalStore(subscribeToStatus, () => items.map(test).map(Number).join(''));
  return items.filter((_, index) => marks[index] === '1');
}

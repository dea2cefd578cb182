import pLimit from 'p-limit';
import { useState } from 'react';
import { isTransient } from '@/api/query-client';
import { hasCode } from '@/api/unreachable-error';
import { newWriteKey } from '@/api/writes';
import { discardFile } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { useAppDispatch } from '@/store/hooks';
import { uploadEnded, uploadPicked, type UnfinishedUpload } from '@/store/unsaved-drafts';
import { retitling } from './draft-title';
import { withItem } from './draft-writer';
import { uploadDocument } from './upload-document';
import type { Draft } from './use-draft';

export interface Upload extends UnfinishedUpload {
  /** Missing unless it is on its way: it has failed, or the app was closed before it ended. */
  percent?: number;
}

export interface UploadQueue {
  unfinished: Upload[];
  /** With `earlier`, it is another try of that upload, in its place and under its key. */
  start: (file: LocalFile, earlier?: UnfinishedUpload) => void;
  cancel: (upload: UnfinishedUpload) => void;
}

function isWorthRetrying(error: unknown): boolean {
  return isTransient(error) || hasCode(error, 'rate_limited') || hasCode(error, 'unauthenticated');
}

export function useUploadQueue(
  draft: Draft,
  onRefused: (fileName: string, error: unknown) => void,
): UploadQueue {
  const dispatch = useAppDispatch();
  const [percents, setPercents] = useState<Partial<Record<string, number>>>({});
  const [running] = useState(() => new Map<string, AbortController>());
  // One at a time, so that the documents keep the order in which they were picked.
  const [inTurn] = useState(() => pLimit(1));

  const show = (writeKey: string, percent: number | undefined): void =>
    setPercents(all => ({ ...all, [writeKey]: percent }));

  function end(
    { writeKey, file }: Omit<UnfinishedUpload, 'overtakenBy'>,
    documentId?: string,
  ): void {
    running.get(writeKey)?.abort();
    dispatch(uploadEnded({ draftId: draft.currentId(), writeKey, documentId }));
    discardFile(file);
  }

  async function send(file: LocalFile, writeKey: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    try {
      const envelopeId = await draft.change(id => id);
      await retitling(envelopeId, async () => {
        const document = await uploadDocument(file, {
          envelopeId,
          writeKey,
          onProgress: fraction => show(writeKey, Math.floor(fraction * 100)),
          signal,
        });
        draft.showAccepted(({ documents }) => ({
          documents: withItem(documents, document, document.position),
        }));
        end({ writeKey, file }, document.id);
      });
    } catch (error) {
      if (signal.aborted || isWorthRetrying(error)) return;
      // The earlier try did arrive, and another file was chosen for this one.
      if (hasCode(error, 'idempotency_conflict')) return enqueue(file, newWriteKey(), writeKey);
      onRefused(file.name, error);
      end({ writeKey, file });
    } finally {
      running.delete(writeKey);
      show(writeKey, undefined);
    }
  }

  function enqueue(file: LocalFile, writeKey: string, replacing?: string): void {
    if (running.has(writeKey)) return;
    const { name, size, uri } = file;
    const cancellation = new AbortController();
    running.set(writeKey, cancellation);
    show(writeKey, 0);
    dispatch(
      uploadPicked({ draftId: draft.currentId(), writeKey, file: { name, size, uri }, replacing }),
    );
    void inTurn(send, file, writeKey, cancellation.signal);
  }

  return {
    unfinished: draft.unsaved.uploads.map(one => ({ ...one, percent: percents[one.writeKey] })),
    start: (file, earlier) => enqueue(file, earlier?.writeKey ?? newWriteKey(), earlier?.writeKey),
    cancel: end,
  };
}

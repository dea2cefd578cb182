import { useRef, useState } from 'react';
import { LacreError } from '@core/errors';
import { addDocumentProblem } from '@core/rules/contents';
import { discardFile, findPickedFile, pickFiles } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { pickedPdfProblem } from '@/features/envelope/check-picked-pdf';
import type { Refusal } from '@/features/files/RefusedFiles';
import type { Draft } from './use-draft';
import { useUploadQueue, type Upload, type UploadQueue } from './use-upload-queue';

export interface Uploads extends Omit<UploadQueue, 'start'> {
  /** The files of the last pick that cannot be added. */
  refusals: Refusal[];
  dismissRefusals: () => void;
  pick: () => Promise<void>;
  add: (files: LocalFile[]) => void;
  /** Asks for the file again where this device no longer holds it, as a reloaded page does not. */
  retry: (upload: Upload) => void;
}

/** Picks the files that a draft's documents are made from, and hands them to the upload queue. */
export function useUploads(draft: Draft): Uploads {
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const picking = useRef(false);
  const onRefused = (fileName: string, error: unknown): void =>
    setRefusals(others => [...others, { fileName, error }]);
  const { unfinished, start, cancel } = useUploadQueue(draft, onRefused);

  async function add(files: LocalFile[], retried?: Upload): Promise<void> {
    if (files.length > 0) setRefusals([]);
    let count = draft.contents.documents.length + unfinished.length;
    for (const file of files) {
      const problem =
        (await pickedPdfProblem(file)) ?? (retried ? null : addDocumentProblem(count++));
      if (problem) {
        onRefused(file.name, new LacreError(problem));
        discardFile(file);
      } else start(file, retried);
    }
  }

  async function pick(retried?: Upload): Promise<void> {
    // A second tap, while the picker opens, would fail as if a file were unreadable.
    const alreadyOpen = picking.current;
    picking.current = true;
    await pickFiles({ types: ['application/pdf'], multiple: !retried }).then(
      files => add(files, retried),
      () => alreadyOpen || setRefusals([{ error: new LacreError('not_pdf') }]),
    );
    picking.current = false;
  }

  return {
    unfinished,
    cancel,
    refusals,
    dismissRefusals: () => setRefusals([]),
    pick: () => pick(),
    add: files => void add(files),
    retry(upload) {
      const file = findPickedFile(upload.file);
      if (file) start(file, upload);
      else void pick(upload);
    },
  };
}

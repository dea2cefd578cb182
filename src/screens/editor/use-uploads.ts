import pLimit from 'p-limit';
import { useRef, useState } from 'react';
import { LacreError } from '@core/errors';
import { addDocumentProblem } from '@core/rules/contents';
import type { EnvelopeDocument } from '@core/schemas/document';
import { toLine } from '@core/text';
import { api } from '@/api/client';
import { isTransient } from '@/api/query-client';
import { uploadFile } from '@/api/uploads';
import { withoutPdfExtension } from '@/device/file-name';
import { discardFile, pickFiles } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { pickedPdfProblem } from './check-picked-pdf';
import { withItem } from './draft-writer';
import type { Draft } from './use-draft';

export interface Upload {
  file: LocalFile;
  percent: number;
  failed: boolean;
  cancellation: AbortController;
}

interface Refusal {
  fileName?: string;
  error: unknown;
}

export interface Uploads {
  unfinished: Upload[];
  /** The files of the last pick that cannot be added. */
  refusals: Refusal[];
  pick: () => Promise<void>;
  retry: (upload: Upload) => void;
  cancel: (upload: Upload) => void;
}

/** An upload that seemed to fail may have lost only its reply. */
async function findArrived(id: string, file: LocalFile): Promise<EnvelopeDocument | undefined> {
  const { documents } = await api('getEnvelope', { id });
  const stem = withoutPdfExtension(toLine(file.name));
  return documents.find(
    ({ fileName, sizeBytes }) => withoutPdfExtension(fileName) === stem && sizeBytes === file.size,
  );
}

export function useUploads(draft: Draft, onAdded: (fileName: string) => void): Uploads {
  const [unfinished, setUnfinished] = useState<Upload[]>([]);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  // One at a time, so that the documents keep the order in which they were picked.
  const [inTurn] = useState(() => pLimit(1));
  const picking = useRef(false);

  const refuse = (refusal: Refusal): void => setRefusals(others => [...others, refusal]);
  const show = (file: LocalFile, state: Partial<Upload>): void =>
    setUnfinished(all => all.map(one => (one.file === file ? { ...one, ...state } : one)));

  function drop({ file, cancellation }: Upload): void {
    cancellation.abort();
    setUnfinished(all => all.filter(one => one.file !== file));
    discardFile(file);
  }

  async function transfer({ file, failed, cancellation }: Upload): Promise<EnvelopeDocument> {
    const envelopeId = await draft.write(id => id);
    const arrived = failed ? await findArrived(envelopeId, file) : undefined;
    return (
      arrived ??
      uploadFile('uploadDocument', file, {
        fields: { envelopeId, fileName: file.name },
        onProgress: fraction => show(file, { percent: Math.floor(fraction * 100) }),
        signal: cancellation.signal,
      })
    );
  }

  async function send(upload: Upload): Promise<void> {
    const { file, cancellation } = upload;
    if (cancellation.signal.aborted) return;
    try {
      const document = await transfer(upload);
      draft.applyToCache(({ documents }) => ({ documents: withItem(documents, document) }));
      onAdded(document.fileName);
    } catch (error) {
      const throttled = error instanceof LacreError && error.code === 'rate_limited';
      if (throttled || isTransient(error)) return show(file, { failed: true });
      refuse({ fileName: file.name, error });
    }
    drop(upload);
  }

  async function add(files: LocalFile[]): Promise<void> {
    if (files.length > 0) setRefusals([]);
    let count = draft.contents.documents.length + unfinished.length;
    for (const file of files) {
      const problem = (await pickedPdfProblem(file)) ?? addDocumentProblem(count++);
      if (problem) {
        refuse({ fileName: file.name, error: new LacreError(problem) });
        discardFile(file);
      } else {
        const upload = { file, percent: 0, failed: false, cancellation: new AbortController() };
        setUnfinished(others => [...others, upload]);
        void inTurn(send, upload);
      }
    }
  }

  return {
    unfinished,
    refusals,
    async pick() {
      // A second tap, while the picker opens, would fail as if a file were unreadable.
      const alreadyOpen = picking.current;
      picking.current = true;
      await pickFiles({ types: ['application/pdf'], multiple: true }).then(add, () => {
        if (!alreadyOpen) setRefusals([{ error: new LacreError('not_pdf') }]);
      });
      picking.current = false;
    },
    retry(upload) {
      show(upload.file, { failed: false, percent: 0 });
      void inTurn(send, upload);
    },
    cancel: drop,
  };
}

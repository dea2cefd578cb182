import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refuseIf } from '@core/errors';
import type { Template } from '@core/schemas/template';
import { storeTemplate } from '@/api/templates';
import { uploadOnce } from '@/api/uploads';
import { discardFile, pickFiles } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { pickedPdfProblem } from '@/features/envelope/check-picked-pdf';
import type { Refusal } from '@/features/files/RefusedFiles';
import { placedBoxesOf } from './placed-boxes';

export interface DocumentUpload {
  /** The name of the file that is on its way. */
  sending: string | null;
  refusals: Refusal[];
  dismissRefusals: () => void;
  /** Those on pages that a replacement lacks, until the next change. */
  lostBoxCount: number;
  /** Adds the PDFs that are chosen, or puts one in the place of a document. */
  pick: (replaces?: string) => void;
  add: (files: LocalFile[]) => void;
}

export function useDocumentUpload(template: Template): DocumentUpload {
  const [sending, setSending] = useState<string | null>(null);
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const [lost, setLost] = useState({ count: 0, revision: 0 });

  async function send(file: LocalFile, replaces?: string): Promise<void> {
    setSending(file.name);
    refuseIf(await pickedPdfProblem(file));
    const fields: Record<string, string> = replaces ? { replaces } : {};
    const changed = await uploadOnce('uploadTemplateDocument', file, { id: template.id }, fields);
    storeTemplate(changed);
    const pageCount = changed.documents.find(({ id }) => id === replaces)?.pageCount ?? 0;
    const placed = placedBoxesOf(template).filter(box => box.documentId === replaces);
    const count = placed.filter(box => box.page > pageCount).length;
    setLost({ count, revision: changed.revision });
  }

  async function sendAll(files: LocalFile[], replaces?: string): Promise<void> {
    if (files.length > 0) setRefusals([]);
    for (const file of files) {
      await send(file, replaces).catch((error: unknown) =>
        setRefusals(others => [...others, { fileName: file.name, error }]),
      );
      discardFile(file);
    }
    setSending(null);
  }

  const picking = useMutation({
    mutationFn: (replaces?: string) =>
      pickFiles({ types: ['application/pdf'], multiple: !replaces }),
    onSuccess: (files, replaces) => sendAll(files, replaces),
    onError: error => setRefusals([{ error }]),
  });

  return {
    sending,
    refusals,
    dismissRefusals: () => setRefusals([]),
    lostBoxCount: lost.revision === template.revision ? lost.count : 0,
    pick: replaces => picking.mutate(replaces),
    add: files => void sendAll(files),
  };
}

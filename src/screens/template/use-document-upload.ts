import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refuseIf } from '@core/errors';
import { storeTemplate } from '@/api/templates';
import { uploadOnce } from '@/api/uploads';
import { useErrorText } from '@/contexts/language';
import { discardFile, pickFiles } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { pickedPdfProblem } from '@/features/envelope/check-picked-pdf';

export interface DocumentUpload {
  /** The name of the file that is on its way. */
  sending: string | null;
  error: unknown;
  /** Adds the PDFs that are chosen, or puts one in the place of a document. */
  pick: (replaces?: string) => void;
}

export function useDocumentUpload(id: string): DocumentUpload {
  const errorText = useErrorText();
  const [sending, setSending] = useState<string | null>(null);

  async function send(file: LocalFile, replaces?: string): Promise<void> {
    setSending(file.name);
    refuseIf(await pickedPdfProblem(file));
    const fields: Record<string, string> = replaces ? { replaces } : {};
    storeTemplate(await uploadOnce('uploadTemplateDocument', file, { id }, fields));
  }

  const { mutate, data, error } = useMutation({
    async mutationFn(replaces?: string) {
      const refusals: string[] = [];
      for (const file of await pickFiles({ types: ['application/pdf'], multiple: !replaces })) {
        await send(file, replaces).catch((cause: unknown) =>
          refusals.push(`${file.name}: ${errorText(cause)}`),
        );
        discardFile(file);
      }
      return refusals.join('\n');
    },
    onSettled: () => setSending(null),
  });

  return { sending, error: error ?? data, pick: replaces => mutate(replaces) };
}

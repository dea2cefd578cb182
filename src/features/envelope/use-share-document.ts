import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { distinctName } from '@core/distinct-name';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { loadDocumentFile, type DocumentCopy } from '@/api/document-files';
import { useTexts } from '@/contexts/language';
import { withoutPdfExtension } from '@/device/file-name';
import { shareFile } from '@/device/share';
import { PACKAGE_TEXTS } from '@/lang/package';

/** Hands a copy to the share sheet, or to the browser's downloads, under a name that says which. */
export function useShareDocument(
  envelope: Envelope,
  document: EnvelopeDocument,
): UseMutationResult<void, Error, DocumentCopy> {
  const t = useTexts(PACKAGE_TEXTS);
  return useMutation({
    async mutationFn(copy) {
      const ownName = distinctName(document, envelope.documents);
      const name = copy === 'original' ? ownName : t[`${copy}Name`](withoutPdfExtension(ownName));
      await shareFile(await loadDocumentFile(document.id, copy), name);
    },
  });
}

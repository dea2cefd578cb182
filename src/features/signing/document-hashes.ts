import { hex } from '@scure/base';
import type { UseQueryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { startsLikePdf } from '@core/pdf-header';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { loadDocumentFile, rejectOriginal, statusOf } from '@/api/document-files';
import { queryClient } from '@/api/query-client';
import { documentHashesKey, shownFileKey, useFilesWhere } from '@/api/use-document-files';
import { sha256 } from '@/device/crypto';
import { readBytes } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { ExplainedError } from '@/lang/explained-error';
import { SIGN_TEXTS } from '@/lang/sign';

export type DocumentHashes = Record<string, string>;

// Hashing holds a file of up to 25 MB in memory. Downloading does not.
const oneAtATime = pLimit(1);

async function hashFile(document: EnvelopeDocument, file: LocalFile): Promise<string> {
  const bytes = await readBytes(file);
  const hash = hex.encode(await sha256(bytes));
  // The same key opens SAT's portal, so a server must not get it to sign some other message.
  if (hash !== document.sha256 || !startsLikePdf(bytes)) {
    const error = new ExplainedError(SIGN_TEXTS.copyDiffers(document.fileName));
    rejectOriginal(document.id, error);
    // A viewer that went on showing this file would not show the one that Retry hashes.
    void queryClient.resetQueries({ queryKey: shownFileKey(document.id, 'original') });
    throw error;
  }
  return hash;
}

async function hashDocument(
  document: EnvelopeDocument,
  signal: AbortSignal,
): Promise<[string, string]> {
  const file = await loadDocumentFile(document.id, 'original', { need: 'signing', signal });
  const hash = await oneAtATime(() =>
    signal.aborted ? Promise.reject(signal.reason) : hashFile(document, file),
  );
  return [document.id, hash];
}

/** The hashes of the very files that this device shows, never the server's word for them. */
export function documentHashesQuery({ id, documents }: Envelope): UseQueryOptions<DocumentHashes> {
  return {
    queryKey: documentHashesKey(id),
    staleTime: Infinity,
    async queryFn({ signal }) {
      // Once one has failed, or the screen is left, the rest would download for nobody.
      const wanted = new AbortController();
      signal.addEventListener('abort', () => wanted.abort());
      const hashes = Promise.all(documents.map(each => hashDocument(each, wanted.signal)));
      return Object.fromEntries(await hashes.finally(() => wanted.abort()));
    },
  };
}

/** How many of the files to sign are not on this device yet. */
export function useOriginalsToCome({ documents }: Envelope): number {
  return useFilesWhere(documents, ({ id }) => statusOf(id, 'original') !== 'kept').length;
}

import { hex } from '@scure/base';
import type { UseQueryOptions } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { startsLikePdf } from '@core/pdf-header';
import type { EnvelopeDocument } from '@core/schemas/document';
import type { Envelope } from '@core/schemas/envelope';
import { loadDocumentFile } from '@/api/document-files';
import { sha256 } from '@/device/crypto';
import { discardFile, readBytes } from '@/device/files';
import { ExplainedError } from '@/lang/explained-error';
import { SIGN_TEXTS } from '@/lang/sign';

export type DocumentHashes = Record<string, string>;

// Each holds up to 25 MB in memory.
const limitConcurrency = pLimit(3);

async function hashDocument(document: EnvelopeDocument): Promise<[string, string]> {
  const file = await loadDocumentFile(document.id, 'original');
  const bytes = await readBytes(file);
  const hash = hex.encode(await sha256(bytes));
  // The same key opens SAT's portal, so a server must not get it to sign some other message.
  if (hash !== document.sha256 || !startsLikePdf(bytes)) {
    discardFile(file);
    throw new ExplainedError(SIGN_TEXTS.copyDiffers(document.fileName));
  }
  return [document.id, hash];
}

/** The hashes of the very files that this device shows, never the server's word for them. */
export function documentHashesQuery({ id, documents }: Envelope): UseQueryOptions<DocumentHashes> {
  return {
    queryKey: ['document-hashes', id],
    staleTime: Infinity,
    async queryFn({ signal }) {
      const hashes = documents.map(document =>
        limitConcurrency(() =>
          signal.aborted ? Promise.reject(signal.reason) : hashDocument(document),
        ),
      );
      return Object.fromEntries(await Promise.all(hashes));
    },
  };
}

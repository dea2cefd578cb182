import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { keepComments } from '@/api/comments';
import { loadDocumentFile } from '@/api/document-files';
import { useEnvelope } from '@/api/envelopes';
import { useServerReachable } from '@/api/server-reachability';
import { keepViewerForOffline } from '@/device/viewer-frame-offline';
import { keptUnasked } from './kept-unasked';
import { copyToRead } from './open-document';

async function keepPdfs(documents: Envelope['documents'], signal: AbortSignal): Promise<void> {
  for (const document of keptUnasked(documents)) {
    if (signal.aborted) return;
    // Its row shows a failure, and offers to try again.
    await loadDocumentFile(document.id, copyToRead(document), { need: 'spare' }).catch(
      () => undefined,
    );
  }
}

/** An open envelope, whose small PDFs and comments are kept for reading offline. */
export function useOpenEnvelope(id: string): UseQueryResult<Envelope> {
  const query = useEnvelope(id);
  const reachable = useServerReachable();
  const documents = query.data?.documents;

  useEffect(() => {
    if (!documents || !reachable) return;
    keepViewerForOffline();
    void keepComments({ documents });
    const left = new AbortController();
    void keepPdfs(documents, left.signal);
    return () => left.abort();
  }, [documents, reachable]);

  return query;
}

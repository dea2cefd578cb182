import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { keepComments } from '@/api/comments';
import { loadDocumentFile } from '@/api/document-files';
import { useEnvelope } from '@/api/envelopes';
import { useServerReachable } from '@/api/server-reachability';
import { keepViewerForOffline } from '@/device/viewer-frame-offline';

async function keepPdfs(documents: Envelope['documents'], signal: AbortSignal): Promise<void> {
  for (const { id, signedStorageKey } of documents) {
    if (!signal.aborted) await loadDocumentFile(id, signedStorageKey ? 'signed' : 'original');
  }
}

/** An open envelope, whose PDFs and comments are kept for reading offline. */
export function useOpenEnvelope(id: string): UseQueryResult<Envelope> {
  const query = useEnvelope(id);
  const reachable = useServerReachable();
  const documents = query.data?.documents;

  useEffect(() => {
    if (!documents || !reachable) return;
    keepViewerForOffline();
    void keepComments({ documents });
    const left = new AbortController();
    // The viewer tries again, and shows the failure, if the document is opened.
    keepPdfs(documents, left.signal).catch(() => undefined);
    return () => left.abort();
  }, [documents, reachable]);

  return query;
}

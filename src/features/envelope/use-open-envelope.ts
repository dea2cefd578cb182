import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Envelope } from '@core/schemas/envelope';
import { loadDocumentFile } from '@/api/document-files';
import { useEnvelope } from '@/api/envelopes';
import { useOnline } from '@/api/use-online';
import { keepViewerForOffline } from '@/device/viewer-frame-offline';

const SEALING_CHECK_MS = 5000;

export function isBeingSealed({ status, documents }: Envelope): boolean {
  return status === 'completed' && documents.some(document => !document.signedStorageKey);
}

async function keepPdfs(documents: Envelope['documents'], signal: AbortSignal): Promise<void> {
  for (const { id, signedStorageKey } of documents) {
    if (!signal.aborted) await loadDocumentFile(id, signedStorageKey ? 'signed' : 'original');
  }
}

/** An open envelope: its PDFs are kept for offline reading, and it is watched until it is sealed. */
export function useOpenEnvelope(id: string): UseQueryResult<Envelope> {
  const query = useEnvelope(id);
  const { data, refetch } = query;
  const online = useOnline();
  const documents = data?.documents;
  const sealing = data !== undefined && isBeingSealed(data);

  useEffect(() => {
    if (!documents || !online) return;
    keepViewerForOffline();
    const left = new AbortController();
    // The viewer tries again, and shows the failure, if the document is opened.
    keepPdfs(documents, left.signal).catch(() => undefined);
    return () => left.abort();
  }, [documents, online]);

  useEffect(() => {
    if (!sealing) return;
    const timer = setInterval(() => void refetch({ cancelRefetch: false }), SEALING_CHECK_MS);
    return () => clearInterval(timer);
  }, [sealing, refetch]);

  return query;
}

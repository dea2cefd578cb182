import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import { loadDocumentFile, type DocumentCopy } from '@/api/document-files';
import { useOnline } from '@/api/use-online';
import { QueryState } from '@/components/QueryState';
import { PdfView, type PdfViewProps } from './PdfView';

export type Copy = Exclude<DocumentCopy, 'evidence'>;

interface Props extends Omit<PdfViewProps, 'file' | 'title'> {
  document: EnvelopeDocument;
  copy: Copy;
}

export function DocumentPages({ document, copy, ...pdfView }: Props): ReactNode {
  const online = useOnline();
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: ['document-file', document.id, copy],
    queryFn: () => loadDocumentFile(document.id, copy),
    // A kept file needs no network; a missing one is tried again when the network returns.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const awaitsNetwork = error !== null && !online;

  return (
    <QueryState
      query={{ data, error, refetch, fetchStatus: awaitsNetwork ? 'paused' : fetchStatus }}
    >
      {file => <PdfView file={file} title={document.fileName} {...pdfView} />}
    </QueryState>
  );
}

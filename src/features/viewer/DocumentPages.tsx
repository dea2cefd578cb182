import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { EnvelopeDocument } from '@core/schemas/document';
import { holdSpareDownloads, loadToRead, type DocumentCopy } from '@/api/document-files';
import { shownFileKey } from '@/api/use-document-files';
import { useOnline } from '@/api/use-online';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { useTexts } from '@/contexts/language';
import { ArrivingDocument } from '@/features/keeping/ArrivingDocument';
import { KEEPING_TEXTS } from '@/lang/keeping';
import { PdfView, type PdfViewProps } from './PdfView';

export type Copy = Exclude<DocumentCopy, 'evidence'>;

// A document that cannot be drawn must not keep the others from being saved.
const MAX_HOLD_MS = 15_000;

interface Props extends Omit<PdfViewProps, 'file' | 'title'> {
  document: EnvelopeDocument;
  copy: Copy;
}

export function DocumentPages({ document, copy, ...pdfView }: Props): ReactNode {
  const t = useTexts(KEEPING_TEXTS);
  const online = useOnline();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: shownFileKey(document.id, copy),
    queryFn: ({ signal }) => loadToRead(document.id, copy, signal),
    // A kept file needs no network; a missing one is tried again when the network returns.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  // In a browser the viewer itself is still to come over the network.
  const isOpening = !error && pdfView.viewer.position === null;
  useEffect(() => {
    if (!isOpening) return;
    const release = holdSpareDownloads();
    const timer = data && setTimeout(release, MAX_HOLD_MS);
    return () => {
      clearTimeout(timer);
      release();
    };
  }, [isOpening, data]);

  if (data) return <PdfView file={data} title={document.fileName} {...pdfView} />;

  function absence(): ReactNode {
    if (!error || isFetching) return <ArrivingDocument documentId={document.id} copy={copy} />;
    if (online) return <ErrorState error={error} onRetry={() => refetch()} />;
    return (
      <EmptyState icon="cloud-offline" tone="neutral" title={t.absent} message={t.offlineHelp} />
    );
  }
  return <ScrollView contentContainerStyle={styles.absence}>{absence()}</ScrollView>;
}

const styles = StyleSheet.create({ absence: { flexGrow: 1 } });

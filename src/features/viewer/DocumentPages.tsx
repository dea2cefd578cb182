import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { EnvelopeDocument } from '@core/schemas/document';
import { holdSpareDownloads, loadToRead, type DocumentCopy } from '@/api/document-files';
import { shownFileKey, useFileState } from '@/api/use-document-files';
import { useOnline } from '@/api/use-online';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { useTexts } from '@/contexts/language';
import type { LocalFile } from '@/device/files-shared';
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
  const { data, error, isFetching, refetch } = useQuery<LocalFile | null>({
    queryKey: shownFileKey(document.id, copy),
    queryFn: ({ signal }) => loadToRead(document.id, copy, signal),
    // A kept file needs no network; a missing one is tried again when the network returns.
    networkMode: 'always',
    refetchOnReconnect: ({ state }) => state.data !== null || state.error !== null,
    refetchOnWindowFocus: ({ state }) => state.data !== null,
    retry: false,
    // One that was removed comes back only when it is opened or asked for.
    staleTime: ({ state }) => (state.data === null ? 0 : Infinity),
    gcTime: 0,
  });
  const { status } = useFileState(document.id, copy);
  const isRemoved = data === null && !error && !isFetching;
  useEffect(() => {
    if (data === null && status === 'kept') void refetch();
  }, [data, status, refetch]);

  // In a browser the viewer itself is still to come over the network.
  const isOpening = !error && !isRemoved && pdfView.viewer.position === null;
  useEffect(() => {
    if (!isOpening) return;
    const release = holdSpareDownloads();
    const timer = data ? setTimeout(release, MAX_HOLD_MS) : undefined;
    return () => {
      clearTimeout(timer);
      release();
    };
  }, [isOpening, data]);

  if (data) return <PdfView file={data} title={document.fileName} {...pdfView} />;

  function absence(): ReactNode {
    if (isRemoved && status !== 'waiting' && status !== 'downloading') {
      return (
        <EmptyState icon="download-outline" tone="neutral" title={t.absent} message={t.removedHelp}>
          <Button variant="secondary" label={t.download} onPress={() => refetch()} />
        </EmptyState>
      );
    }
    if (!error || isFetching) return <ArrivingDocument documentId={document.id} copy={copy} />;
    if (online) return <ErrorState error={error} onRetry={() => refetch()} />;
    return (
      <EmptyState icon="cloud-offline" tone="neutral" title={t.absent} message={t.offlineHelp} />
    );
  }
  return <ScrollView contentContainerStyle={styles.absence}>{absence()}</ScrollView>;
}

const styles = StyleSheet.create({ absence: { flexGrow: 1 } });

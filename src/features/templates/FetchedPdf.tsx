import { useMutation, useQuery, type QueryKey } from '@tanstack/react-query';
import { useEffect, useId, type ReactNode } from 'react';
import { ErrorNotice } from '@/components/ErrorNotice';
import { QueryState } from '@/components/QueryState';
import { discardFile } from '@/device/files';
import type { LocalFile } from '@/device/files-shared';
import { shareFile } from '@/device/share';
import { PdfView, type PdfViewProps } from '@/features/viewer/PdfView';

export interface PdfSource {
  /** Changes whenever the file would. */
  key: QueryKey;
  load: (signal: AbortSignal) => Promise<LocalFile>;
}

type Props = Omit<PdfViewProps, 'file' | 'onShare'> & { source: PdfSource };

/** A PDF that stays on the device only while it is on screen. */
export function FetchedPdf({ source, ...pdfView }: Props): ReactNode {
  const query = useQuery({
    // Each view has its own copy, since each deletes it.
    queryKey: ['fetched-pdf', useId(), source.key],
    queryFn: ({ signal }) => source.load(signal),
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const sharing = useMutation({ mutationFn: (file: LocalFile) => shareFile(file, pdfView.title) });
  const { data } = query;
  useEffect(() => data && (() => discardFile(data)), [data]);

  return (
    <>
      <ErrorNotice error={sharing.error} />
      <QueryState query={query}>
        {file => <PdfView {...pdfView} file={file} onShare={() => sharing.mutate(file)} />}
      </QueryState>
    </>
  );
}

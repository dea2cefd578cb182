import type { ReactNode } from 'react';
import { askToKeep, type DocumentCopy } from '@/api/document-files';
import { useFileState } from '@/api/use-document-files';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useTexts } from '@/contexts/language';
import { KEEPING_TEXTS } from '@/lang/keeping';
import { useKeepingWords } from './use-keeping-words';

// A smaller file is there before its meter can be read.
const METERED_FROM_BYTES = 1024 * 1024;

interface Props {
  documentId: string;
  copy: DocumentCopy;
}

/** In the place of a document's pages, while it downloads. */
export function ArrivingDocument({ documentId, copy }: Props): ReactNode {
  const t = useTexts(KEEPING_TEXTS);
  const { amount } = useKeepingWords();
  const { progress, isAsked } = useFileState(documentId, copy);
  if (!progress || progress.totalBytes < METERED_FROM_BYTES) return <LoadingState />;

  return (
    <EmptyState icon="download-outline" title={t.downloading} message={amount(progress)}>
      <ProgressBar label={t.downloading} fraction={progress.bytes / progress.totalBytes} />
      <Text variant="detail" tone="neutral" center>
        {isAsked ? t.goesOn : t.stopsOnLeaving}
      </Text>
      {!isAsked && <TextButton label={t.goOn} onPress={() => askToKeep(documentId, copy)} />}
    </EmptyState>
  );
}

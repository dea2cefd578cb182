import type { EnvelopeDocument } from '@core/schemas/document';
import type { FileProgress } from '@/api/document-files';
import { useServerReachable } from '@/api/server-reachability';
import type { FileState } from '@/api/use-document-files';
import { useErrorText, useFormat, useTexts } from '@/contexts/language';
import { KEEPING_TEXTS } from '@/lang/keeping';
import { joinWithDots } from '@/lang/texts';

interface KeepingWords {
  /** 12 MB of 25 MB */
  amount: (progress: FileProgress) => string;
  size: (documents: readonly EnvelopeDocument[]) => string;
  /** Whether it is on this device, and if not, what is being done about it. */
  whereabouts: (document: EnvelopeDocument, state: FileState) => string;
}

export function useKeepingWords(): KeepingWords {
  const t = useTexts(KEEPING_TEXTS);
  const format = useFormat();
  const errorText = useErrorText();
  const reachable = useServerReachable();

  const amount = ({ bytes, totalBytes }: FileProgress): string =>
    t.partOf(format.size(bytes), format.size(totalBytes));

  function size(documents: readonly EnvelopeDocument[]): string {
    const uploaded = format.size(documents.reduce((sum, each) => sum + each.sizeBytes, 0));
    // A signed copy is larger by its evidence.
    return documents.some(each => each.signedStorageKey) ? t.about(uploaded) : uploaded;
  }

  function whereabouts(document: EnvelopeDocument, { status, progress, error }: FileState): string {
    if (status === 'kept') return t.kept;
    if (!reachable) return joinWithDots(t.absent, t.connectToRead);
    if (status === 'downloading') return joinWithDots(t.downloading, progress && amount(progress));
    if (status === 'failed') return joinWithDots(t.absent, errorText(error));
    return joinWithDots(t[status], size([document]));
  }

  return { amount, size, whereabouts };
}

import type { ReactNode } from 'react';
import type { EnvelopeDocument } from '@core/schemas/document';
import { discardDocumentFiles } from '@/api/document-files';
import { queryClient } from '@/api/query-client';
import { documentHashesKey, shownFileKey } from '@/api/use-document-files';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { KEEPING_TEXTS } from '@/lang/keeping';

interface Props {
  sheet: SheetControl;
  envelopeId: string;
  document: EnvelopeDocument;
}

function remove({ envelopeId, document: { id } }: Props): void {
  // A viewer reads its file piece by piece, so it must let go of it.
  for (const copy of ['original', 'signed'] as const)
    queryClient.setQueryData(shownFileKey(id, copy), (shown: unknown) => shown && null);
  // What is signed must be the copy that is shown, and the next download is another.
  queryClient.removeQueries({ queryKey: documentHashesKey(envelopeId) });
  discardDocumentFiles(id);
}

/** It asks first, since without a connection there is no getting the file back. */
export function RemoveSheet(props: Props): ReactNode {
  const t = useTexts(KEEPING_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const { sheet, document } = props;
  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.removeQuestion}
      message={t.removeWarning(document.fileName)}
      confirmLabel={common.remove}
      destructive
      onConfirm={() => sheet.close(() => remove(props))}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useDeleteDraft } from '@/api/envelopes';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useGoBack } from '@/components/use-go-back';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { INBOX_TEXTS } from '@/lang/inbox';
import type { Draft } from './use-draft';

interface Props {
  sheet: SheetControl;
  draft: Draft;
  leave: (navigate: () => void) => void;
}

export function DeleteSheet({ sheet, draft, leave }: Props): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const goBack = useGoBack();
  const { mutateAsync: deleteDraft } = useDeleteDraft();
  const deletion = useMutation({
    mutationFn: () => draft.write(deleteDraft),
    onSuccess: () => sheet.close(() => leave(goBack)),
  });
  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.deleteQuestion}
      message={t.deleteWarning(draft.contents.title)}
      confirmLabel={common.delete}
      destructive
      needsConnection
      busy={deletion.isPending || deletion.isSuccess}
      error={deletion.error}
      onConfirm={deletion.mutate}
    />
  );
}

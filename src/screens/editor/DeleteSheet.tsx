import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { useDeleteDraft } from '@/features/envelope/use-delete-draft';
import { COMMON_TEXTS } from '@/lang/common';
import { INBOX_TEXTS } from '@/lang/inbox';
import type { Draft } from './use-draft';

/** Once the draft is gone, the editor closes this sheet and itself. */
export function DeleteSheet({ sheet, draft }: { sheet: SheetControl; draft: Draft }): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const { mutateAsync: deleteDraft } = useDeleteDraft();
  const deletion = useMutation({ mutationFn: () => draft.change(id => deleteDraft(id)) });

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

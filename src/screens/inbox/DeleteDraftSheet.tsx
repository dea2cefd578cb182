import { useState, type ReactNode } from 'react';
import type { EnvelopeSummary } from '@core/schemas/summary';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useTexts } from '@/contexts/language';
import { useDeleteDraft } from '@/features/envelope/use-delete-draft';
import { COMMON_TEXTS } from '@/lang/common';
import { INBOX_TEXTS } from '@/lang/inbox';

export function DeleteDraftSheet({
  draft,
  onClosed,
}: {
  draft: EnvelopeSummary;
  onClosed: () => void;
}): ReactNode {
  const t = useTexts(INBOX_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const [visible, setVisible] = useState(true);
  const deletion = useDeleteDraft();
  const close = (): void => setVisible(false);
  return (
    <ConfirmSheet
      visible={visible}
      title={t.deleteQuestion}
      message={t.deleteWarning(draft.title)}
      confirmLabel={common.delete}
      destructive
      needsConnection
      busy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate(draft.id, { onSuccess: close })}
      onClose={close}
      onClosed={onClosed}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { TEMPLATE_EDITOR_TEXTS } from '@/lang/template-editor';

export interface Removal {
  name: string;
  remove: () => Promise<unknown>;
}

/** Asks before a document, a field or a person goes, with their boxes. */
export function RemoveSheet({ sheet, name, remove }: Removal & { sheet: SheetControl }): ReactNode {
  const t = useTexts(TEMPLATE_EDITOR_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const removal = useMutation({ mutationFn: remove, onSuccess: () => sheet.close() });

  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.removeQuestion(name)}
      message={t.removeWarning}
      confirmLabel={common.remove}
      destructive
      needsConnection
      busy={removal.isPending || removal.isSuccess}
      error={removal.error}
      onConfirm={removal.mutate}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import type { IntegrationTexts } from '@/lang/integrations';

interface Props {
  sheet: SheetControl;
  texts: IntegrationTexts;
  name: string;
  remove: () => Promise<unknown>;
}

export function RemoveSheet({ sheet, texts, name, remove }: Props): ReactNode {
  const t = useTexts(texts);
  const removal = useMutation({ mutationFn: remove, onSuccess: () => sheet.close() });
  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.removeQuestion}
      message={t.removeWarning(name)}
      confirmLabel={t.remove}
      destructive
      needsConnection
      busy={removal.isPending || removal.isSuccess}
      error={removal.error}
      onConfirm={removal.mutate}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { BulkSend } from '@core/schemas/bulk-send';
import { readAgain } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useWriter } from '@/api/writes';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useGoBack } from '@/components/use-go-back';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';

interface Props {
  sheet: SheetControl;
  batch: BulkSend;
}

export function DiscardSheet({ sheet, batch: { id, sentCount } }: Props): ReactNode {
  const t = useTexts(BULK_SEND_TEXTS);
  const goBack = useGoBack();
  const write = useWriter();
  const discarding = useMutation({
    mutationFn: () => write('discardBulkSend', { id }),
    onSuccess: () => sheet.close(sentCount === 0 ? goBack : undefined),
    onSettled: () => void readAgain(queryKeys.bulkSends),
  });

  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.discardQuestion}
      message={t.discardWarning}
      confirmLabel={t.discard}
      destructive
      needsConnection
      busy={discarding.isPending || discarding.isSuccess}
      error={discarding.error}
      onConfirm={discarding.mutate}
    />
  );
}

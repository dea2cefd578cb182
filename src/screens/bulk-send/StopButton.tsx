import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { storeBulkSend } from '@/api/bulk-sends';
import { useOnline } from '@/api/use-online';
import { newWriteKey, writeWithKey } from '@/api/writes';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { useTexts } from '@/contexts/language';
import { BULK_SEND_TEXTS } from '@/lang/bulk-send';
import { COMMON_TEXTS } from '@/lang/common';

export function StopButton({ id }: { id: string }): ReactNode {
  const t = useTexts(BULK_SEND_TEXTS);
  const { needsConnection } = useTexts(COMMON_TEXTS);
  const online = useOnline();
  // It can be repeated, and an old key would answer a later Stop with the first one's reply.
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => writeWithKey(newWriteKey(), 'stopBulkSend', { id }),
    onSuccess: storeBulkSend,
  });

  return (
    <>
      <ErrorNotice error={error} />
      <Button
        variant="danger"
        icon="stop"
        label={t.stop}
        busy={isPending}
        disabledReason={online ? null : needsConnection}
        onPress={() => mutate()}
      />
    </>
  );
}

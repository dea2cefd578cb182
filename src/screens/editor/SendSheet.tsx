import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LacreError } from '@core/errors';
import type { Envelope } from '@core/schemas/envelope';
import { api } from '@/api/client';
import { storeEnvelope } from '@/api/envelopes';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { haptics } from '@/device/haptics';
import { EDITOR_TEXTS } from '@/lang/editor';
import { useTexts } from '@/lang/use-texts';
import type { Draft } from './use-draft';

interface Props {
  sheet: SheetControl;
  draft: Draft;
  leave: (navigate: () => void) => void;
}

function send(id: string): Promise<Envelope> {
  return api('sendEnvelope', { id }).catch((error: unknown) => {
    // An earlier try went through, and only its reply was lost.
    if (error instanceof LacreError && error.code === 'not_draft')
      return api('getEnvelope', { id });
    throw error;
  });
}

export function SendSheet({ sheet, draft, leave }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  const { documents, participants } = draft.contents;
  const sending = useMutation({
    mutationFn: () => draft.write(send),
    onSuccess(envelope) {
      haptics.success();
      storeEnvelope(envelope);
      sheet.close(() => leave(() => router.replace(`/envelope/${envelope.id}`)));
    },
  });
  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.sendQuestion}
      message={t.sendWarning(documents.length, participants.length)}
      confirmLabel={t.sendNow}
      needsConnection
      busy={sending.isPending || sending.isSuccess}
      error={sending.error}
      onConfirm={sending.mutate}
    />
  );
}

import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { storeEnvelope } from '@/api/envelopes';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { EDITOR_TEXTS } from '@/lang/editor';
import { routes } from '@/routes';
import { sendDraft } from './send-draft';
import type { Draft } from './use-draft';

interface Props {
  sheet: SheetControl;
  draft: Draft;
  leave: (navigate: () => void) => void;
}

export function SendSheet({ sheet, draft, leave }: Props): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  // The sheet covers the editor, so whatever arrives later has not been seen.
  const [seen] = useState(draft.contents);
  const sending = useMutation({
    mutationFn: () => draft.write(id => sendDraft(id, seen)),
    onSuccess(envelope) {
      haptics.success();
      storeEnvelope(envelope);
      sheet.close(() => leave(() => router.replace(routes.envelope(envelope.id))));
    },
  });
  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.sendQuestion}
      message={t.sendWarning(seen.documents.length, seen.participants.length)}
      confirmLabel={t.sendNow}
      needsConnection
      busy={sending.isPending || sending.isSuccess}
      error={sending.error}
      onConfirm={sending.mutate}
    />
  );
}

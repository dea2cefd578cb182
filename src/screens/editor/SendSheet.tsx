import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { haptics } from '@/device/haptics';
import { ParticipantRow } from '@/features/participants/ParticipantRow';
import { WarningNotices } from '@/features/participants/WarningNotices';
import { EDITOR_TEXTS } from '@/lang/editor';
import { hasChanged, sendDraft } from './send-draft';
import type { Draft } from './use-draft';

/** Once the draft has gone out, the editor closes this sheet and opens the envelope. */
export function SendSheet({ sheet, draft }: { sheet: SheetControl; draft: Draft }): ReactNode {
  const t = useTexts(EDITOR_TEXTS);
  // The sheet covers the editor, so whatever arrives later has not been seen.
  const [seen] = useState(draft.contents);
  const sending = useMutation({
    mutationFn: () => draft.change((id, write) => sendDraft(write, id, seen)),
    onSuccess: () => haptics.success(),
  });
  const busy = sending.isPending || draft.ended !== null;

  return !busy && hasChanged(seen, draft.contents) ? (
    <ConfirmSheet
      {...sheet.props}
      title={t.changed}
      message={t.changedHelp}
      confirmLabel={t.review}
      onConfirm={() => sheet.close()}
    />
  ) : (
    <ConfirmSheet
      {...sheet.props}
      title={t.sendQuestion}
      message={t.sendWarning(seen.documents.length, seen.participants.length)}
      confirmLabel={t.sendNow}
      needsConnection
      busy={busy}
      error={sending.error}
      onConfirm={sending.mutate}
    >
      <WarningNotices participants={seen.participants} />
      <Card inner>
        {seen.participants.map(participant => (
          <ParticipantRow key={participant.id} participant={participant} />
        ))}
      </Card>
    </ConfirmSheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { displayEmail } from '@core/email';
import type { Participant } from '@core/schemas/participant';
import { useWriter } from '@/api/writes';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { SheetControl } from '@/components/use-sheets';
import { useTexts } from '@/contexts/language';
import { COMMON_TEXTS } from '@/lang/common';
import { CORRECTION_TEXTS } from '@/lang/correction';

interface Props {
  sheet: SheetControl;
  observer: Participant;
}

export function RemoveObserverSheet({ sheet, observer }: Props): ReactNode {
  const t = useTexts(CORRECTION_TEXTS);
  const common = useTexts(COMMON_TEXTS);
  const write = useWriter();
  const removal = useMutation({
    mutationFn: () =>
      write('removeParticipant', { id: observer.envelopeId, participantId: observer.id }),
    onSuccess: () => sheet.close(),
  });
  return (
    <ConfirmSheet
      {...sheet.props}
      title={t.removeQuestion(observer.name)}
      message={t.removeWarning(displayEmail(observer.email))}
      confirmLabel={common.remove}
      destructive
      needsConnection
      busy={removal.isPending || removal.isSuccess}
      error={removal.error}
      onConfirm={removal.mutate}
    />
  );
}

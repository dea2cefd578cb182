import type { ReactNode } from 'react';
import { may } from '@core/rules/permissions';
import type { Envelope } from '@core/schemas/envelope';
import { Notice } from '@/components/Notice';
import { useAccount } from '@/contexts/account';
import { useFormat, useTexts } from '@/contexts/language';
import { isBeingSealed } from '@/features/envelope/use-open-envelope';
import { ENVELOPE_TEXTS } from '@/lang/envelope';
import { ENVELOPE_MENU_TEXTS } from '@/lang/envelope-menu';
import { SCHEDULE_TEXTS } from '@/lang/schedule';

export function EnvelopeNotices({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const { reminded } = useTexts(ENVELOPE_MENU_TEXTS);
  const { due } = useTexts(SCHEDULE_TEXTS);
  const { dateTime } = useFormat();
  const user = useAccount();
  const { status, deadlineAt, lastRemindedAt } = envelope;

  if (status === 'voided') {
    const rejecter = envelope.participants.find(participant => participant.status === 'rejected');
    const reason = rejecter
      ? t.rejectedBy(rejecter.name, rejecter.rejectReason ?? '')
      : t.voidedBy(envelope.ownerName || envelope.ownerEmail, envelope.voidReason ?? '');
    return <Notice tone="bad" message={envelope.voidCause === 'deadline' ? t.expired : reason} />;
  }
  if (status === 'completed') {
    return (
      isBeingSealed(envelope) && (
        <Notice tone="primary" icon="hourglass" message={t.preparingFiles} />
      )
    );
  }
  const turnToCome = !envelope.myAction && may('reject', envelope, user);
  return (
    <>
      {turnToCome && <Notice tone="primary" message={t.waitingForOthers} />}
      {deadlineAt !== null && (
        <Notice tone="waiting" icon="hourglass" message={due(dateTime(deadlineAt))} />
      )}
      {lastRemindedAt !== null && may('manage', envelope, user) && (
        <Notice tone="good" icon="notifications" message={reminded(dateTime(lastRemindedAt))} />
      )}
    </>
  );
}

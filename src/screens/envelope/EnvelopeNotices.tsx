import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { participantOf } from '@core/rules/state';
import { participantsInTurn } from '@core/rules/turn';
import type { Envelope } from '@core/schemas/envelope';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/contexts/account';
import { useFormat, useLocale, useTexts } from '@/contexts/language';
import { EarlyCheckLink } from '@/features/signing/EarlyCheckLink';
import { CORRECTION_TEXTS } from '@/lang/correction';
import { ENVELOPE_TEXTS, REMINDER_TEXTS } from '@/lang/envelope';
import { SCHEDULE_TEXTS } from '@/lang/schedule';
import { voidReasonText } from '@/lang/void-reason';
import { routes } from '@/routes';

/** Worst first: a reminder counts as sent only once every one of its mails has been. */
const REMINDER_STATES = [
  { status: 'failed', tone: 'bad' },
  { status: 'waiting', tone: 'waiting' },
  { status: 'sent', tone: 'good' },
] as const;

function ReminderNotice({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(REMINDER_TEXTS);
  const { dateTime } = useFormat();
  const mails = participantsInTurn(envelope).flatMap(({ lastMail }) =>
    lastMail?.occasion === 'reminder' ? lastMail.status : [],
  );
  const state = REMINDER_STATES.find(({ status }) => mails.includes(status));
  if (!state || !envelope.lastRemindedAt) return null;
  const message = `${t[state.status]}. ${t.lastAsked(dateTime(envelope.lastRemindedAt))}.`;
  return <Notice tone={state.tone} icon="notifications" message={message} />;
}

export function EnvelopeNotices({ envelope }: { envelope: Envelope }): ReactNode {
  const t = useTexts(ENVELOPE_TEXTS);
  const correction = useTexts(CORRECTION_TEXTS);
  const { due } = useTexts(SCHEDULE_TEXTS);
  const { dateTime } = useFormat();
  const locale = useLocale();
  const me = participantOf(envelope, useAccount());
  const { status, deadlineAt, replacedById } = envelope;

  if (replacedById) {
    return (
      <Notice
        tone="waiting"
        icon="swap-horizontal"
        message={correction.replaced(envelope.voidReason ?? '')}
        action={
          <TextButton
            label={correction.openReplacement}
            onPress={() => router.replace(routes.envelope(replacedById))}
          />
        }
      />
    );
  }
  if (status === 'voided') return <Notice tone="bad" message={voidReasonText(envelope)[locale]} />;
  if (envelope.sealingHeldUp) return <Notice tone="waiting" message={t.sealingHeldUp} />;
  if (status === 'completed') {
    const sealed = envelope.documents.every(document => document.signedStorageKey);
    return !sealed && <Notice tone="primary" icon="hourglass" message={t.preparingFiles} />;
  }
  const turnToCome = !envelope.myAction && envelope.myPermissions.includes('reject');
  return (
    <>
      {turnToCome && (
        <Notice
          tone="primary"
          message={t.waitingForOthers}
          action={me?.method === 'efirma' && <EarlyCheckLink envelopeId={envelope.id} />}
        />
      )}
      {deadlineAt !== null && (
        <Notice tone="waiting" icon="hourglass" message={due(dateTime(deadlineAt))} />
      )}
      {!envelope.sendMail && envelope.myPermissions.includes('track') && (
        <Notice tone="neutral" icon="mail-outline" message={t.sentWithoutMail} />
      )}
      <ReminderNotice envelope={envelope} />
    </>
  );
}

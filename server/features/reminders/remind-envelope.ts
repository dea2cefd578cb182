import { LacreError } from '@core/errors';
import { isPastDeadline, secondsUntilReminder } from '@core/rules/schedule';
import { effectiveStatusOf } from '@core/rules/state';
import { participantsInTurn } from '@core/rules/turn';
import { changeEnvelope, changeEnvelopeAsService } from '@server/consequences/change-envelope';
import type { Happening } from '@server/consequences/outcome';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import type { Job } from '@server/platform/jobs/job';
import { DAY_MS, later } from '@server/platform/time';
import { isCreatorSuspended } from '@server/store/accounts/suspension';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveEnvelope, type LockedEnvelope } from '@server/store/envelopes/save-envelope';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';

/** An envelope that everyone has forgotten must not send mail for ever. */
const ABANDONED_AFTER_MS = 90 * DAY_MS;

/** A closed account is mailed nothing, so the audit trail must not say that it was reminded. */
function namesToRemind(envelope: StoredEnvelope): string[] {
  return participantsInTurn(envelope).flatMap(person => (person.accountClosed ? [] : person.name));
}

function reminderOf(envelope: StoredEnvelope): Happening {
  return { type: 'reminded', details: { subject: namesToRemind(envelope).join(', ') } };
}

export const remindEnvelope: Handler<'remindEnvelope'> = inTransaction(async call => {
  const after = await changeEnvelope(call, call.params.id, 'manage', async ({ envelope, now }) => {
    if (!envelope.sendMail) throw new LacreError('mail_turned_off');
    if (namesToRemind(envelope).length === 0) throw new LacreError('nobody_to_remind');
    const retryAfterSeconds = secondsUntilReminder(envelope, new Date(now));
    if (retryAfterSeconds > 0) throw new LacreError('reminded_recently', { retryAfterSeconds });
    await saveEnvelope(call.transaction, envelope.id, { lastRemindedAt: now });
    return [reminderOf(envelope)];
  });
  return presentEnvelope(after, call);
});

function isDue({ envelope, now }: LockedEnvelope): boolean {
  const { nextReminderAt, sentAt, participants } = envelope;
  if (effectiveStatusOf(envelope) !== 'in_progress') return false;
  if (nextReminderAt === null || nextReminderAt > now) return false;
  if (namesToRemind(envelope).length === 0) return false;
  const steps = [sentAt, ...participants.map(({ actedAt }) => actedAt)];
  const isAlive = steps.some(time => time && later(time, ABANDONED_AFTER_MS) > now);
  return isAlive && !isPastDeadline(envelope, new Date(now));
}

export const remindWhenDue: Job<'remind-when-due'> = {
  kind: 'remind-when-due',
  isHeld: isCreatorSuspended,
  run: (services, { envelopeId }) =>
    changeEnvelopeAsService(services, envelopeId, async locked =>
      isDue(locked) ? [reminderOf(locked.envelope)] : [],
    ),
};

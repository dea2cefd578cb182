import { LacreError } from '@core/errors';
import { isPastDeadline, secondsUntilReminder } from '@core/rules/schedule';
import { participantsInTurn } from '@core/rules/turn';
import { changeEnvelope, lockEnvelope, type Change } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from '../envelopes/save-change';
import { addressesOf, type StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import type { Handler } from '@server/http/handler';
import { queueMail } from '../mail/send-envelope-mail';
import type { Job } from '@server/platform/jobs/job';
import type { EnvelopeRow } from '@server/schema/tables';
import { DAY_MS, later } from '@server/platform/time';

/** An envelope that everyone has forgotten must not send mail for ever. */
const ABANDONED_AFTER_MS = 90 * DAY_MS;

async function remind(change: Change, fields: Partial<EnvelopeRow> = {}): Promise<StoredEnvelope> {
  const inTurn = participantsInTurn(change.envelope);
  const calls = inTurn.map(({ email }) => email);
  await queueMail(change, 'reminder', calls);
  const details = { subject: inTurn.map(({ name }) => name).join(', ') };
  const readers = addressesOf(change.envelope, inTurn);
  return saveChange(change, fields, [{ type: 'reminded', details, readers, calls }]);
}

export const remindEnvelope: Handler<'remindEnvelope'> = context =>
  changeEnvelope(context, context.params.id, 'manage', async change => {
    const retryAfterSeconds = secondsUntilReminder(change.envelope, new Date(change.now));
    if (retryAfterSeconds > 0) throw new LacreError('reminded_recently', { retryAfterSeconds });
    return presentEnvelope(await remind(change, { lastRemindedAt: change.now }), context.caller);
  });

function isDue({ envelope, now }: Change): boolean {
  const { status, nextReminderAt, sentAt, participants } = envelope;
  if (status !== 'in_progress' || nextReminderAt === null || nextReminderAt > now) return false;
  const steps = [sentAt, ...participants.map(({ actedAt }) => actedAt)];
  const isAlive = steps.some(time => time && later(time, ABANDONED_AFTER_MS) > now);
  return isAlive && !isPastDeadline(envelope, new Date(now));
}

export const remindWhenDue: Job<{ envelopeId: string }> = {
  kind: 'remind-when-due',
  run: (services, { envelopeId }) =>
    lockEnvelope({ services }, envelopeId, async change => {
      if (isDue(change)) await remind(change);
    }),
};

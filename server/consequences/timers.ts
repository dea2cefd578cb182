import { LacreError } from '@core/errors';
import { DAY_MS, later } from '@server/platform/time';
import { saveEnvelope } from '@server/store/envelopes/save-envelope';
import { calledToAct, queueJob, type Outcome } from './outcome';

/**
 * Queues the jobs for the deadline and the next reminder, which counts from the last time that
 * anyone was asked to act. Jobs for dates that have since moved are left in the queue: each reads
 * the envelope's own date when it runs.
 */
export async function setTimers(outcome: Outcome): Promise<void> {
  const { transaction, before, after, now } = outcome;
  const { id: envelopeId, status, deadlineAt, reminderEveryDays } = after;
  if (status !== 'in_progress') return;
  if (reminderEveryDays && !after.sendMail) throw new LacreError('mail_turned_off');

  if (deadlineAt && (before.status === 'draft' || deadlineAt !== before.deadlineAt)) {
    await queueJob(outcome, 'enforce-deadline', { envelopeId }, new Date(deadlineAt));
  }

  if (calledToAct(outcome).length === 0 && reminderEveryDays === before.reminderEveryDays) return;
  const nextReminderAt = reminderEveryDays ? later(now, reminderEveryDays * DAY_MS) : null;
  after.nextReminderAt = nextReminderAt;
  await saveEnvelope(transaction, envelopeId, { nextReminderAt });
  if (nextReminderAt) {
    await queueJob(outcome, 'remind-when-due', { envelopeId }, new Date(nextReminderAt));
  }
}

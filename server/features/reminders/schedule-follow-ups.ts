import type { Change } from '@server/store/envelopes/access';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { DAY_MS, later } from '@server/platform/time';
import { enforceDeadline } from './enforce-deadline';
import { remindWhenDue } from './remind-envelope';

/**
 * Reminders count from the last time that anyone was called. Jobs for dates that have since moved
 * are left in the queue: each reads the envelope's own date when it runs.
 */
export async function scheduleFollowUps(
  { services, transaction, envelope: before, now }: Change,
  { id: envelopeId, status, deadlineAt, reminderEveryDays }: StoredEnvelope,
  someoneWasCalled: boolean,
): Promise<void> {
  if (status !== 'in_progress') return;
  const { jobs } = services;
  if (deadlineAt && (before.status === 'draft' || deadlineAt !== before.deadlineAt)) {
    await jobs.enqueue(
      transaction,
      enforceDeadline,
      { envelopeId },
      { runAt: new Date(deadlineAt) },
    );
  }
  if (!someoneWasCalled && reminderEveryDays === before.reminderEveryDays) return;

  const nextReminderAt = reminderEveryDays ? later(now, reminderEveryDays * DAY_MS) : null;
  await transaction
    .updateTable('envelopes')
    .set({ nextReminderAt })
    .where('id', '=', envelopeId)
    .execute();
  if (nextReminderAt) {
    await jobs.enqueue(
      transaction,
      remindWhenDue,
      { envelopeId },
      { runAt: new Date(nextReminderAt) },
    );
  }
}

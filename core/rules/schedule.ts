import { MANUAL_REMINDER_GAP_MS } from '../limits';
import type { Envelope } from '../schemas/envelope';

export function isPastDeadline({ deadlineAt }: Pick<Envelope, 'deadlineAt'>, now: Date): boolean {
  return deadlineAt !== null && Date.parse(deadlineAt) <= now.getTime();
}

/** Zero where the creator may remind now. */
export function secondsUntilReminder(
  { lastRemindedAt }: Pick<Envelope, 'lastRemindedAt'>,
  now: Date,
): number {
  if (lastRemindedAt === null) return 0;
  const allowedAt = Date.parse(lastRemindedAt) + MANUAL_REMINDER_GAP_MS;
  return Math.max(0, Math.ceil((allowedAt - now.getTime()) / 1000));
}

import { LacreError } from '@core/errors';
import { isPastDeadline } from '@core/rules/schedule';
import type { EnvelopeChanges } from '@core/schemas/envelope';
import type { Change } from '@server/store/envelopes/access';
import { saveChange } from '../envelopes/save-change';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';

const SCHEDULE = ['deadlineAt', 'reminderEveryDays'] as const;

export function isScheduleAlone(changes: EnvelopeChanges): boolean {
  const given = SCHEDULE.filter(field => field in changes);
  return given.length > 0 && given.length === Object.keys(changes).length;
}

export async function rescheduleEnvelope(
  change: Change,
  changes: EnvelopeChanges,
): Promise<StoredEnvelope> {
  const wanted = { ...change.envelope, ...changes };
  const changed = SCHEDULE.filter(field => wanted[field] !== change.envelope[field]);
  if (changed.length === 0) return change.envelope;
  if (isPastDeadline(wanted, new Date(change.now))) {
    throw new LacreError('deadline_passed', { field: 'deadlineAt' });
  }
  const details = Object.fromEntries(changed.map(field => [field, String(wanted[field] ?? '-')]));
  return saveChange(change, changes, [{ type: 'rescheduled', details }]);
}

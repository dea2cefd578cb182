import { LacreError, refuseIf } from '@core/errors';
import { may, refusalOf } from '@core/rules/permissions';
import { isPastDeadline } from '@core/rules/schedule';
import type { EnvelopeChanges } from '@core/schemas/envelope';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Happening } from '@server/consequences/outcome';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { ensureMaySend } from '@server/store/accounts/ensure-sender';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import {
  orderDocuments,
  orderParticipants,
  saveEnvelope,
  type LockedEnvelope,
} from '@server/store/envelopes/save-envelope';
import { teamIdOf } from '@server/store/teams/team-access';

const SCHEDULE = ['deadlineAt', 'reminderEveryDays'] as const;

function isScheduleAlone(changes: EnvelopeChanges): boolean {
  const given = SCHEDULE.filter(field => field in changes);
  return given.length > 0 && given.length === Object.keys(changes).length;
}

async function reschedule(
  { transaction, envelope, now }: LockedEnvelope,
  changes: EnvelopeChanges,
): Promise<Happening[]> {
  const wanted = { ...envelope, ...changes };
  const changed = SCHEDULE.filter(field => wanted[field] !== envelope[field]);
  if (changed.length === 0) return [];
  if (isPastDeadline(wanted, new Date(now))) {
    throw new LacreError('deadline_passed', { field: 'deadlineAt' });
  }
  const { deadlineAt, reminderEveryDays } = wanted;
  await saveEnvelope(transaction, envelope.id, { deadlineAt, reminderEveryDays });
  const details = Object.fromEntries(changed.map(field => [field, String(wanted[field] ?? '-')]));
  return [{ type: 'rescheduled', details }];
}

/** An order must name each of the parts once. */
function checkOrder(ids: string[], parts: { id: string }[], field: string): void {
  if (ids.length !== parts.length || !parts.every(({ id }) => ids.includes(id))) {
    throw new LacreError('invalid_request', { field });
  }
}

async function editDraft(
  { transaction, envelope, now }: LockedEnvelope,
  { documentOrder, participantOrder, sendMail, ...fields }: EnvelopeChanges,
): Promise<Happening[]> {
  if (documentOrder) {
    checkOrder(documentOrder, envelope.documents, 'documentOrder');
    await orderDocuments(transaction, documentOrder);
  }
  if (participantOrder) {
    checkOrder(participantOrder, envelope.participants, 'participantOrder');
    await orderParticipants(transaction, participantOrder);
  }
  await saveEnvelope(transaction, envelope.id, {
    ...fields,
    sendMail: Number(sendMail ?? envelope.sendMail),
    updatedAt: now,
  });
  return [{ type: 'edited' }];
}

export const updateEnvelope: Handler<'updateEnvelope'> = inTransaction(async call => {
  const { caller, params, body } = call;
  const after = await changeEnvelope(call, params.id, 'read', async locked => {
    if (isScheduleAlone(body) && may('manage', locked.envelope, caller)) {
      return reschedule(locked, body);
    }
    refuseIf(refusalOf('edit', locked.envelope, caller));
    if (body.teamId === undefined) return editDraft(locked, body);
    const teamId = teamIdOf(caller, body.teamId);
    await ensureMaySend(call, teamId);
    return editDraft(locked, { ...body, teamId });
  });
  return presentEnvelope(after, call);
});

import { LacreError, refuseIf } from '@core/errors';
import { changedFields, correctableFields, frozenField } from '@core/rules/corrections';
import { canHaveMark } from '@core/rules/marks';
import { refusalOf } from '@core/rules/permissions';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Happening } from '@server/consequences/outcome';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { parseParticipantChange } from '@server/http/parse-participant-change';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveCorrection, type ParticipantChange } from '@server/store/envelopes/save-correction';
import { saveParticipant, type LockedEnvelope } from '@server/store/envelopes/save-envelope';
import { removeMarksOf } from '@server/store/envelopes/save-marks';
import { findById } from '@server/store/envelopes/stored-envelope';

async function correct(
  { transaction, envelope }: LockedEnvelope,
  change: ParticipantChange,
): Promise<Happening[]> {
  const changed = changedFields(change.stored, change.wanted);
  if (changed.length === 0) return [];
  const field = frozenField(changed, correctableFields(envelope, change.stored));
  if (field === 'role' || field === 'character') throw new LacreError('not_draft');
  if (field) throw new LacreError('not_correctable', { field });
  return [{ type: 'corrected', details: await saveCorrection(transaction, change) }];
}

export const updateParticipant: Handler<'updateParticipant'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  const after = await changeEnvelope(call, params.id, 'read', async locked => {
    const { envelope } = locked;
    const isDraft = envelope.status === 'draft';
    refuseIf(refusalOf(isDraft ? 'edit' : 'manage', envelope, caller));

    const change = parseParticipantChange(call, envelope);
    if (!isDraft) return correct(locked, change);
    await saveParticipant(transaction, change.stored.id, change.wanted);
    if (!canHaveMark(change.wanted)) await removeMarksOf(locked, change.stored.id);
    return [{ type: 'edited' }];
  });
  return findById(presentEnvelope(after, call).participants, params.participantId);
});

import { LacreError } from '@core/errors';
import { changedFields } from '@core/rules/corrections';
import type { Envelope } from '@core/schemas/envelope';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Happening } from '@server/consequences/outcome';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { parseParticipantChange } from '@server/http/parse-participant-change';
import type { Database } from '@server/platform/database/database';
import { nameIn } from '@server/store/envelopes/people';
import { saveCorrection, type ParticipantChange } from '@server/store/envelopes/save-correction';
import {
  saveAsVoided,
  saveEnvelope,
  saveParticipant,
  type LockedEnvelope,
} from '@server/store/envelopes/save-envelope';
import type { StoredEnvelope } from '@server/store/envelopes/stored-envelope';
import { lockBudget } from '@server/store/teams/budget';
import { copyEnvelope } from '@server/workflows/copy-envelope';
import { sendDraft } from '@server/workflows/send-draft';

/** A mistyped address must not keep the voided envelope, unless it has signed or approved it. */
async function withdrawOldAddress(
  { transaction }: LockedEnvelope,
  { stored, wanted: { email } }: ParticipantChange,
): Promise<Happening[]> {
  if (email === stored.email || stored.status === 'done') return [];
  const details = await saveCorrection(transaction, { stored, wanted: { ...stored, email } });
  return [{ type: 'corrected', details }];
}

/** The copy goes out unseen, so it must not reach whoever now holds a closed account's address. */
async function keepClosedPlaces(
  transaction: Database,
  voided: StoredEnvelope,
  copy: Envelope,
): Promise<void> {
  for (const { email, userId, accountClosed } of voided.participants) {
    const place = accountClosed && copy.participants.find(each => each.email === email);
    if (place) await saveParticipant(transaction, place.id, { userId, accountClosed });
  }
}

/** Voids an envelope and sends a corrected copy, which everyone signs anew: all of that or none. */
export const correctAndResend: Handler<'correctAndResend'> = inTransaction(async call => {
  const { reason } = call.body;
  const voided = await changeEnvelope(call, call.params.id, 'manage', async locked => {
    const change = parseParticipantChange(call, locked.envelope);
    if (changedFields(change.stored, change.wanted).length === 0) {
      throw new LacreError('invalid_request', { field: 'body' });
    }
    await lockBudget(locked.transaction, locked.envelope.teamId);
    const withdrawal = await withdrawOldAddress(locked, change);
    await saveAsVoided(locked, 'creator', reason, nameIn(locked.envelope, call.caller));
    return [...withdrawal, { type: 'voided', details: { reason } }];
  });

  const { stored, wanted } = parseParticipantChange(call, voided);
  const participants = voided.participants.map(row =>
    row === stored ? { ...row, ...wanted } : row,
  );
  const copy = await copyEnvelope(call, { ...voided, participants });
  await saveEnvelope(call.transaction, voided.id, { replacedById: copy.id });
  await keepClosedPlaces(call.transaction, voided, copy);
  return sendDraft(call, copy.id);
});

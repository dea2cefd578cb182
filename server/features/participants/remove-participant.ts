import { refuseIf } from '@core/errors';
import { may, refusalOf } from '@core/rules/permissions';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { orderParticipants } from '@server/store/envelopes/save-envelope';
import { removeMarksOf } from '@server/store/envelopes/save-marks';
import { findById } from '@server/store/envelopes/stored-envelope';

/** Anyone can leave a draft. After that only an observer, on whom no signature rests. */
export const removeParticipant: Handler<'removeParticipant'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  await changeEnvelope(call, params.id, 'read', async locked => {
    const { envelope } = locked;
    const { id, role, name, email } = findById(envelope.participants, params.participantId);
    const isCorrection = role === 'observer' && may('manage', envelope, caller);
    if (!isCorrection) refuseIf(refusalOf('edit', envelope, caller));

    await transaction.deleteFrom('participants').where('id', '=', id).execute();
    if (isCorrection) return [{ type: 'observer_removed', details: { subject: name, email } }];
    await removeMarksOf(locked, id);
    const rest = envelope.participants.map(other => other.id).filter(other => other !== id);
    await orderParticipants(transaction, rest);
    return [{ type: 'edited' }];
  });
});

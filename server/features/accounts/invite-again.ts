import { LacreError } from '@core/errors';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveAsUninvited } from '@server/store/envelopes/save-correction';
import { findById } from '@server/store/envelopes/stored-envelope';

/** Gives a closed account's place to whoever holds its address now. Only the sender's side can. */
export const inviteAgain: Handler<'inviteAgain'> = inTransaction(async call => {
  const { transaction, params } = call;
  const after = await changeEnvelope(call, params.id, 'manage', async ({ envelope }) => {
    const place = findById(envelope.participants, params.participantId);
    if (place.actedAt) throw new LacreError('not_correctable');
    if (!place.accountClosed) return [];
    await saveAsUninvited(transaction, place.id);
    return [{ type: 'corrected', details: { subject: place.name, email: place.email } }];
  });
  return presentEnvelope(after, call);
});

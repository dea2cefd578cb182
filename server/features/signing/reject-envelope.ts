import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveAsVoided } from '@server/store/envelopes/save-envelope';

export const rejectEnvelope: Handler<'rejectEnvelope'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  const { reason } = call.body;
  const voided = await changeEnvelope(call, params.id, 'reject', async locked => {
    await transaction
      .updateTable('participants')
      .set({ status: 'rejected', rejectReason: reason, actedAt: locked.now })
      .where('envelopeId', '=', params.id)
      .where('email', '=', caller.email)
      .execute();
    await saveAsVoided(locked, 'rejection', reason);
    return [
      { type: 'rejected', details: { reason } },
      { type: 'voided', details: { reason } },
    ];
  });
  return presentEnvelope(voided, call);
});

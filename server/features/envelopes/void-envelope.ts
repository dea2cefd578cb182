import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { nameIn } from '@server/store/envelopes/people';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveAsVoided } from '@server/store/envelopes/save-envelope';

export const voidEnvelope: Handler<'voidEnvelope'> = inTransaction(async call => {
  const { reason } = call.body;
  const voided = await changeEnvelope(call, call.params.id, 'manage', async locked => {
    await saveAsVoided(locked, 'creator', reason, nameIn(locked.envelope, call.caller));
    return [{ type: 'voided', details: { reason } }];
  });
  return presentEnvelope(voided, call);
});

import { changeEnvelope } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveAsVoided } from '../envelopes/void-envelope';
import type { Handler } from '@server/http/handler';

export const rejectEnvelope: Handler<'rejectEnvelope'> = context =>
  changeEnvelope(context, context.params.id, 'reject', async change => {
    const { caller, body } = context;
    await change.transaction
      .updateTable('participants')
      .set({ status: 'rejected', rejectReason: body.reason, actedAt: change.now })
      .where('envelopeId', '=', change.envelope.id)
      .where('email', '=', caller.email)
      .execute();
    return presentEnvelope(await saveAsVoided(change, 'rejection', body.reason), caller);
  });

import { sendProblem } from '@core/rules/contents';
import { refuseIf } from '@server/http/errors';
import type { Handler } from '@server/http/handler';
import { changeEnvelope } from '@server/store/envelopes/access';
import { ensureSender } from '@server/store/accounts/ensure-sender';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from './save-change';

export const sendEnvelope: Handler<'sendEnvelope'> = context =>
  changeEnvelope(context, context.params.id, 'edit', async change => {
    ensureSender(context);
    refuseIf(sendProblem(change.envelope, new Date(change.now)));
    const fields = { status: 'in_progress', sentAt: change.now } as const;
    return presentEnvelope(await saveChange(change, fields, [{ type: 'sent' }]), context.caller);
  });

import { sendProblem } from '@core/rules/contents';
import { refuseIf } from '../http/errors';
import type { Handler } from '../http/handler';
import { changeEnvelope } from './access';
import { ensureSender } from './ensure-sender';
import { presentEnvelope } from './present-envelope';
import { saveChange } from './save-change';

export const sendEnvelope: Handler<'sendEnvelope'> = context =>
  changeEnvelope(context, context.params.id, 'edit', async change => {
    ensureSender(context);
    refuseIf(sendProblem(change.envelope, new Date(change.now)));
    const fields = { status: 'in_progress', sentAt: change.now } as const;
    return presentEnvelope(await saveChange(change, fields, [{ type: 'sent' }]), context.caller);
  });

import { may, refusalOf } from '@core/rules/permissions';
import { refuseIf } from '@server/http/errors';
import type { Handler } from '@server/http/handler';
import { isScheduleAlone, rescheduleEnvelope } from '../reminders/reschedule-envelope';
import { lockEnvelope } from '@server/store/envelopes/access';
import { orderDocuments, orderParticipants, sameMembers } from './order-parts';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from './save-change';

export const updateEnvelope: Handler<'updateEnvelope'> = context =>
  lockEnvelope(context, context.params.id, async change => {
    const { caller, body } = context;
    const { envelope, transaction } = change;
    if (isScheduleAlone(body) && may('manage', envelope, caller)) {
      return presentEnvelope(await rescheduleEnvelope(change, body), caller);
    }

    refuseIf(refusalOf('edit', envelope, caller));
    const { documentOrder, participantOrder, ...fields } = body;
    if (documentOrder) {
      await orderDocuments(
        transaction,
        sameMembers(envelope.documents, documentOrder, 'documentOrder'),
      );
    }
    if (participantOrder) {
      await orderParticipants(
        transaction,
        sameMembers(envelope.participants, participantOrder, 'participantOrder'),
      );
    }
    return presentEnvelope(await saveChange(change, fields), caller);
  });

import { refuseIf } from '@core/errors';
import { participantProblem } from '@core/rules/contents';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { insertParticipant } from '@server/store/envelopes/save-envelope';
import { findById } from '@server/store/envelopes/stored-envelope';
import { randomUUID } from 'node:crypto';

export const addParticipant: Handler<'addParticipant'> = inTransaction(async call => {
  const id = randomUUID();
  const draft = await changeEnvelope(call, call.params.id, 'edit', async locked => {
    const { participants } = locked.envelope;
    refuseIf(participantProblem(participants, call.body.email));
    await insertParticipant(locked, { ...call.body, id, orderIndex: participants.length });
    return [{ type: 'edited' }];
  });
  return findById(presentEnvelope(draft, call).participants, id);
});

import { refuseIf } from '@core/errors';
import { participantProblem } from '@core/rules/contents';
import { refusalOf } from '@core/rules/permissions';
import { NewParticipant } from '@core/schemas/participant';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { parseInput } from '@server/http/parse-input';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveParticipant } from '@server/store/envelopes/save-envelope';
import { findById } from '@server/store/envelopes/stored-envelope';
import { correctParticipant } from './correct-participant';

export const updateParticipant: Handler<'updateParticipant'> = inTransaction(async call => {
  const { transaction, caller, params, body, locale } = call;
  const after = await changeEnvelope(call, params.id, 'read', async locked => {
    const { envelope } = locked;
    const isDraft = envelope.status === 'draft';
    refuseIf(refusalOf(isDraft ? 'edit' : 'manage', envelope, caller));

    const stored = findById(envelope.participants, params.participantId);
    const wanted = parseInput(NewParticipant, { ...stored, ...body }, locale);
    const others = envelope.participants.filter(other => other !== stored);
    refuseIf(participantProblem(others, wanted.email));

    if (!isDraft) return correctParticipant(locked, stored, wanted);
    await saveParticipant(transaction, stored.id, wanted);
    return [{ type: 'edited' }];
  });
  return findById(presentEnvelope(after, call).participants, params.participantId);
});

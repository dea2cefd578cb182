import { participantProblem } from '@core/rules/contents';
import { refusalOf } from '@core/rules/permissions';
import { NewParticipant } from '@core/schemas/participant';
import { lockEnvelope } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from '../envelopes/save-change';
import { findById } from '@server/store/envelopes/stored-envelope';
import { refuseIf } from '@server/http/errors';
import type { Handler } from '@server/http/handler';
import { parseInput } from '@server/http/parse-input';
import { correctParticipant } from './correct-participant';

export const updateParticipant: Handler<'updateParticipant'> = context =>
  lockEnvelope(context, context.params.id, async change => {
    const { caller, body, locale } = context;
    const { envelope, transaction } = change;
    const id = context.params.participantId;
    const isDraft = envelope.status === 'draft';
    refuseIf(refusalOf(isDraft ? 'edit' : 'manage', envelope, caller));

    const stored = findById(envelope.participants, id);
    const wanted = parseInput(NewParticipant, { ...stored, ...body }, locale);
    const others = envelope.participants.filter(other => other !== stored);
    refuseIf(participantProblem(others, wanted.email));

    if (isDraft)
      await transaction.updateTable('participants').set(wanted).where('id', '=', id).execute();
    const after = await (isDraft ? saveChange(change) : correctParticipant(change, stored, wanted));
    return findById(presentEnvelope(after, caller).participants, id);
  });

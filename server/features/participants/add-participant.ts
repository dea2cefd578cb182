import { participantProblem } from '@core/rules/contents';
import type { NewParticipant } from '@core/schemas/participant';
import { randomUUID } from 'node:crypto';
import { changeEnvelope, type Change } from '@server/store/envelopes/access';
import { presentEnvelope } from '@server/store/envelopes/present-envelope';
import { saveChange } from '../envelopes/save-change';
import { findById } from '@server/store/envelopes/stored-envelope';
import { refuseIf } from '@server/http/errors';
import type { Handler } from '@server/http/handler';

export async function insertParticipant(
  { transaction, envelope }: Change,
  {
    email,
    name,
    role,
    character,
    expectedTaxId,
    orderIndex,
  }: NewParticipant & { orderIndex: number },
): Promise<string> {
  const id = randomUUID();
  const person = { email, name, role, character, expectedTaxId, orderIndex };
  await transaction
    .insertInto('participants')
    .values({ ...person, id, envelopeId: envelope.id, status: 'pending', mailUndelivered: 0 })
    .execute();
  return id;
}

export const addParticipant: Handler<'addParticipant'> = context =>
  changeEnvelope(context, context.params.id, 'edit', async change => {
    const { participants } = change.envelope;
    refuseIf(participantProblem(participants, context.body.email));
    const id = await insertParticipant(change, {
      ...context.body,
      orderIndex: participants.length,
    });
    return findById(presentEnvelope(await saveChange(change), context.caller).participants, id);
  });

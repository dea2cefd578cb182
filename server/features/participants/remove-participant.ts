import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { orderParticipants } from '@server/store/envelopes/save-envelope';
import { findById } from '@server/store/envelopes/stored-envelope';

export const removeParticipant: Handler<'removeParticipant'> = inTransaction(async call => {
  const { transaction, params } = call;
  await changeEnvelope(call, params.id, 'edit', async ({ envelope: { participants } }) => {
    const removed = findById(participants, params.participantId);
    await transaction.deleteFrom('participants').where('id', '=', removed.id).execute();
    const rest = participants.map(({ id }) => id).filter(id => id !== removed.id);
    await orderParticipants(transaction, rest);
    return [{ type: 'edited' }];
  });
});

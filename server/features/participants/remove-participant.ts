import { changeEnvelope } from '@server/store/envelopes/access';
import { orderParticipants } from '../envelopes/order-parts';
import { saveChange } from '../envelopes/save-change';
import { findById } from '@server/store/envelopes/stored-envelope';
import type { Handler } from '@server/http/handler';

export const removeParticipant: Handler<'removeParticipant'> = context =>
  changeEnvelope(context, context.params.id, 'edit', async change => {
    const { participants } = change.envelope;
    const { id } = findById(participants, context.params.participantId);
    await change.transaction.deleteFrom('participants').where('id', '=', id).execute();
    await orderParticipants(
      change.transaction,
      participants.filter(other => other.id !== id),
    );
    await saveChange(change);
  });

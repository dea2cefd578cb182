import { participantOf } from '@core/rules/state';
import { changeEnvelope } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { saveParticipant } from '@server/store/envelopes/save-envelope';

export const viewEnvelope: Handler<'viewEnvelope'> = inTransaction(async call => {
  await changeEnvelope(call, call.params.id, 'read', async ({ transaction, envelope, now }) => {
    const participant = participantOf(envelope, call.caller);
    if (!participant || envelope.status !== 'in_progress') return [];
    const { id, status, viewedAt } = participant;
    if (viewedAt !== null && status !== 'notified') return [];

    // Someone who reads ahead of their turn stays pending, so that they are still invited.
    await saveParticipant(transaction, id, {
      viewedAt: viewedAt ?? now,
      status: status === 'notified' ? 'viewed' : status,
    });
    return [{ type: viewedAt === null ? 'viewed' : 'edited' }];
  });
});

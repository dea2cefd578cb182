import { participantOf } from '@core/rules/state';
import { recordEvents } from '../feed/record-events';
import type { Handler } from '@server/http/handler';
import { changeEnvelope } from '@server/store/envelopes/access';

export const viewEnvelope: Handler<'viewEnvelope'> = context =>
  changeEnvelope(context, context.params.id, 'read', async change => {
    const participant = participantOf(change.envelope, context.caller);
    if (!participant || change.envelope.status !== 'in_progress') return;
    const { id, status, viewedAt } = participant;
    if (viewedAt !== null && status !== 'notified') return;

    // Someone who reads ahead of their turn stays pending, so that they are still invited.
    await change.transaction
      .updateTable('participants')
      .set({ viewedAt: viewedAt ?? change.now, status: status === 'notified' ? 'viewed' : status })
      .where('id', '=', id)
      .execute();
    if (viewedAt === null) await recordEvents(change, [{ type: 'viewed' }]);
  });

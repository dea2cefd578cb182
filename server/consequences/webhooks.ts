import type { RecordedEvent } from './audit-trail';
import { queueJob, type Outcome } from './outcome';

/** An account's webhooks hear of the envelopes that it created. */
export async function queueWebhooks(outcome: Outcome, events: RecordedEvent[]): Promise<void> {
  if (events.length === 0) return;
  const { id: envelopeId, ownerId, title, status } = outcome.after;
  const webhooks = await outcome.transaction
    .selectFrom('webhooks')
    .select('id')
    .where('userId', '=', ownerId)
    .execute();

  for (const { id: eventId, type, createdAt, actorName, actorEmail, ...event } of events) {
    const details: unknown = JSON.parse(event.details);
    const data = { envelopeId, title, status, actorName, actorEmail, details };
    const body = JSON.stringify({ type: `envelope.${type}`, timestamp: createdAt, data });
    for (const { id: webhookId } of webhooks) {
      await queueJob(outcome, 'deliver-webhook', { webhookId, eventId, body });
    }
  }
}

import { compiledOnce } from '@server/platform/database/compiled-once';
import type { RecordedEvent } from './audit-trail';
import { queueJob, type Outcome } from './outcome';

const selectWebhooks = compiledOnce((database, teamId: string | null, userId?: string) =>
  database
    .selectFrom('webhooks')
    .select('id')
    .where(row =>
      row.or([
        ...(teamId ? [row('teamId', '=', teamId)] : []),
        ...(userId ? [row('userId', '=', userId).and('teamId', 'is', null)] : []),
      ]),
    ),
);

/** A team's webhooks hear of its envelopes, and an account's of those that it follows up. */
export async function queueWebhooks(outcome: Outcome, events: RecordedEvent[]): Promise<void> {
  if (events.length === 0) return;
  const { id: envelopeId, teamId, assignee, externalId, title, status } = outcome.after;
  const webhooks = await selectWebhooks(outcome.transaction, teamId, assignee?.id);

  for (const { id: eventId, type, createdAt, actorName, actorEmail, ...event } of events) {
    const details: unknown = JSON.parse(event.details);
    const data = { envelopeId, externalId, teamId, title, status, actorName, actorEmail, details };
    const body = JSON.stringify({ type: `envelope.${type}`, timestamp: createdAt, data });
    for (const { id: webhookId } of webhooks) {
      await queueJob(outcome, 'deliver-webhook', { webhookId, eventId, body });
    }
  }
}

import type { EventType } from '@core/schemas/event';
import { Webhook } from 'standardwebhooks';
import type { Change } from '@server/store/envelopes/access';
import type { Job } from '@server/platform/jobs/job';
import { HOUR_MS } from '@server/platform/time';
import { postWebhook } from './post-webhook';

interface AnnouncedEvent {
  id: string;
  type: EventType;
  actorName: string | null;
  actorEmail: string | null;
  details: Record<string, string>;
}

export const deliverWebhook: Job<{ webhookId: string; eventId: string; body: string }> = {
  kind: 'deliver-webhook',
  concurrency: 16,
  // About three days of tries.
  maxAttempts: 32,
  maxBackoffMs: 4 * HOUR_MS,
  async run({ database, clock, settings }, { webhookId, eventId, body }) {
    const webhook = await database
      .selectFrom('webhooks')
      .select(['url', 'secret'])
      .where('id', '=', webhookId)
      .executeTakeFirst();
    if (!webhook) return;

    const now = clock();
    const headers = {
      'content-type': 'application/json',
      'user-agent': 'Lacre',
      'webhook-id': eventId,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': new Webhook(webhook.secret).sign(eventId, now, body),
    };
    let delivered = false;
    try {
      await postWebhook(new URL(webhook.url), {
        headers,
        body,
        allowPrivate: settings.allowPrivateWebhooks,
      });
      delivered = true;
    } finally {
      await database
        .updateTable('webhooks')
        .set({ lastAttemptAt: now.toISOString(), lastAttemptDelivered: Number(delivered) })
        .where('id', '=', webhookId)
        .execute();
    }
  },
};

/** An account's webhooks hear of the envelopes that it created. */
export async function queueWebhooks(
  { services, transaction, envelope, now }: Change,
  { id: eventId, type, ...about }: AnnouncedEvent,
): Promise<void> {
  const webhooks = await transaction
    .selectFrom('webhooks')
    .select('id')
    .where('userId', '=', envelope.ownerId)
    .execute();
  const data = {
    envelopeId: envelope.id,
    title: envelope.title,
    status: envelope.status,
    ...about,
  };
  const body = JSON.stringify({ type: `envelope.${type}`, timestamp: now, data });
  for (const { id: webhookId } of webhooks) {
    await services.jobs.enqueue(transaction, deliverWebhook, { webhookId, eventId, body });
  }
}

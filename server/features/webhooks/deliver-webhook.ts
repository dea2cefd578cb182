import type { Database } from '@server/platform/database/database';
import type { Job } from '@server/platform/jobs/job';
import type { Services } from '@server/platform/services';
import { HOUR_MS } from '@server/platform/time';
import type { UserRow, WebhookRow } from '@server/schema/account-rows';
import { signalChange } from '@server/store/change-signals';
import { Webhook } from 'standardwebhooks';
import { postWebhook, type DeliveryResult } from './post-webhook';

interface Attempt extends DeliveryResult {
  webhookId: string;
  ownerEmail: string;
  startedAt: string;
}

type OwnedWebhook = Pick<WebhookRow, 'url' | 'secret'> & Pick<UserRow, 'email' | 'suspendedAt'>;

function findWebhook(database: Database, id: string): Promise<OwnedWebhook | undefined> {
  return database
    .selectFrom('webhooks')
    .innerJoin('users', 'users.id', 'webhooks.userId')
    .select(['url', 'secret', 'email', 'suspendedAt'])
    .where('webhooks.id', '=', id)
    .executeTakeFirst();
}

/** A slow failure can end after a later attempt has succeeded, and must not replace its result. */
function noteAttempt(services: Services, attempt: Attempt): Promise<void> {
  const { webhookId, ownerEmail, startedAt, failure, status } = attempt;
  return services.database.transaction().execute(async transaction => {
    await transaction
      .updateTable('webhooks')
      .set({
        lastAttemptAt: startedAt,
        lastAttemptDelivered: Number(failure === null),
        lastAttemptFailure: failure,
        lastAttemptStatus: status,
      })
      .where('id', '=', webhookId)
      .where(row => row('lastAttemptAt', 'is', null).or('lastAttemptAt', '<=', startedAt))
      .execute();
    await signalChange({ services, transaction }, [ownerEmail], { subject: 'webhooks' });
  });
}

export const deliverWebhook: Job<'deliver-webhook'> = {
  kind: 'deliver-webhook',
  // A delivery that hangs costs only a socket.
  concurrency: 512,
  concurrencyPerAccount: 16,
  // About three days of tries.
  maxAttempts: 32,
  maxBackoffMs: 4 * HOUR_MS,

  async isHeld({ database }, { webhookId }) {
    return Boolean((await findWebhook(database, webhookId))?.suspendedAt);
  },

  async run(services, { webhookId, eventId, body }) {
    const { database, clock, limiter, settings } = services;
    const webhook = await findWebhook(database, webhookId);
    if (!webhook) return;

    const now = clock();
    const headers = {
      'content-type': 'application/json',
      'user-agent': 'Lacre',
      'webhook-id': eventId,
      'webhook-timestamp': String(Math.floor(now.getTime() / 1000)),
      'webhook-signature': new Webhook(webhook.secret).sign(eventId, now, body),
    };
    const allowPrivate = settings.allowPrivateWebhooks;
    const result = await postWebhook(new URL(webhook.url), { headers, body, allowPrivate });
    const startedAt = now.toISOString();
    const attempt = { ...result, webhookId, ownerEmail: webhook.email, startedAt };
    await limiter.oneAtATime(webhook.email, () => noteAttempt(services, attempt));
    if (result.failure) throw new Error(`Not delivered: ${result.status ?? result.failure}`);
  },
};

import type { Database } from '@server/platform/database/database';
import type { Job } from '@server/platform/jobs/job';
import type { Services } from '@server/platform/services';
import { HOUR_MS } from '@server/platform/time';
import type { UserRow, WebhookRow } from '@server/schema/account-rows';
import { signalKeepers } from '@server/store/teams/integration-owner';
import { Webhook } from 'standardwebhooks';
import { postWebhook, type DeliveryResult } from './post-webhook';

interface Attempt extends DeliveryResult {
  webhookId: string;
  webhook: OwnedWebhook;
  startedAt: string;
}

type OwnedWebhook = Pick<WebhookRow, 'url' | 'secret' | 'userId' | 'teamId'> &
  Pick<UserRow, 'email' | 'suspendedAt'>;

function findWebhook(database: Database, id: string): Promise<OwnedWebhook | undefined> {
  return database
    .selectFrom('webhooks')
    .innerJoin('users', 'users.id', 'webhooks.userId')
    .select(['url', 'secret', 'userId', 'teamId', 'email', 'suspendedAt'])
    .where('webhooks.id', '=', id)
    .executeTakeFirst();
}

/** Someone who has left a team hears no more of its envelopes, not even what was queued. */
async function hasPassedOn(
  database: Database,
  { teamId, userId }: OwnedWebhook,
  body: string,
): Promise<boolean> {
  if (teamId) return false;
  const { data } = JSON.parse(body) as { data: { envelopeId: string } };
  const passedOn = await database
    .selectFrom('envelopes')
    .select('id')
    .where('id', '=', data.envelopeId)
    .where('assigneeId', '<>', userId)
    .executeTakeFirst();
  return passedOn !== undefined;
}

/** A slow failure can end after a later attempt has succeeded, and must not replace its result. */
function noteAttempt(services: Services, attempt: Attempt): Promise<void> {
  const { webhookId, webhook, startedAt, failure, status } = attempt;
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
    await signalKeepers({ services, transaction }, webhook, 'webhooks');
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
    if (!webhook || (await hasPassedOn(database, webhook, body))) return;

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
    const attempt = { ...result, webhookId, webhook, startedAt };
    await limiter.oneAtATime(webhook.email, () => noteAttempt(services, attempt));
    if (result.failure) throw new Error(`Not delivered: ${result.status ?? result.failure}`);
  },
};

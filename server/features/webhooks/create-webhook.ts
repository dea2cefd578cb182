import { LacreError } from '@core/errors';
import { MAX_WEBHOOKS } from '@core/limits';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { lockName } from '@server/platform/database/lock-name';
import { signalChange } from '@server/store/change-signals';
import { randomBytes, randomUUID } from 'node:crypto';
import { isAllowedUrl } from './address-guard';
import { presentWebhook } from './present-webhook';

export const createWebhook: Handler<'createWebhook'> = inTransaction(async call => {
  const { services, transaction, caller, body } = call;
  const url = new URL(body.url);
  if (!isAllowedUrl(url, services.settings.allowPrivateWebhooks)) {
    throw new LacreError('webhook_url_refused', { field: 'url' });
  }

  await lockName(transaction, `webhooks:${caller.id}`);
  const own = await transaction
    .selectFrom('webhooks')
    .select('id')
    .where('userId', '=', caller.id)
    .execute();
  if (own.length >= MAX_WEBHOOKS) throw new LacreError('too_many_webhooks');

  const webhook = await transaction
    .insertInto('webhooks')
    .values({
      id: randomUUID(),
      userId: caller.id,
      url: url.href,
      secret: `whsec_${randomBytes(32).toString('base64')}`,
      createdAt: services.clock().toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await signalChange(call, [caller.email], { subject: 'webhooks' });
  return { ...presentWebhook(webhook), secret: webhook.secret };
});

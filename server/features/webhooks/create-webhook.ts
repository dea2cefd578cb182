import { LacreError } from '@core/errors';
import { MAX_WEBHOOKS } from '@core/limits';
import { randomBytes, randomUUID } from 'node:crypto';
import type { Handler } from '@server/http/handler';
import { lockName } from '@server/platform/database/lock-name';
import { isAllowedUrl } from './address-guard';

export const createWebhook: Handler<'createWebhook'> = async ({ services, caller, body }) => {
  const url = new URL(body.url);
  if (!isAllowedUrl(url, services.settings.allowPrivateWebhooks)) {
    throw new LacreError('webhook_url_refused', { field: 'url' });
  }
  const webhook = {
    id: randomUUID(),
    url: url.href,
    secret: `whsec_${randomBytes(32).toString('base64')}`,
    createdAt: services.clock().toISOString(),
    lastAttemptAt: null,
    lastAttemptDelivered: null,
  };
  await services.database.transaction().execute(async transaction => {
    await lockName(transaction, `webhooks:${caller.id}`);
    const own = await transaction
      .selectFrom('webhooks')
      .select('id')
      .where('userId', '=', caller.id)
      .execute();
    if (own.length >= MAX_WEBHOOKS) throw new LacreError('too_many_webhooks');
    await transaction
      .insertInto('webhooks')
      .values({ ...webhook, userId: caller.id })
      .execute();
  });
  return webhook;
};

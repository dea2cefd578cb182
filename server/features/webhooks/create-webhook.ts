import { LacreError } from '@core/errors';
import { MAX_WEBHOOKS } from '@core/limits';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { lockOwned, signalKeepers } from '@server/store/teams/integration-owner';
import { recordTeamAct } from '@server/store/teams/team-log';
import { randomBytes, randomUUID } from 'node:crypto';
import { isAllowedUrl } from './address-guard';
import { presentWebhook } from './present-webhook';

export const createWebhook: Handler<'createWebhook'> = inTransaction(async call => {
  const { services, transaction, caller, body } = call;
  const { teamId = null } = body;
  const owned = await lockOwned(transaction, caller, teamId);
  const url = new URL(body.url);
  if (!isAllowedUrl(url, services.settings.allowPrivateWebhooks)) {
    throw new LacreError('webhook_url_refused', { field: 'url' });
  }

  const own = await transaction.selectFrom('webhooks').select('id').where(owned).execute();
  if (own.length >= MAX_WEBHOOKS) throw new LacreError('too_many_webhooks');

  const webhook = await transaction
    .insertInto('webhooks')
    .values({
      id: randomUUID(),
      userId: caller.id,
      teamId,
      url: url.href,
      secret: `whsec_${randomBytes(32).toString('base64')}`,
      createdAt: services.clock().toISOString(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (teamId) await recordTeamAct(call, teamId, 'webhook_created', { host: url.host });
  await signalKeepers(call, { teamId, email: caller.email }, 'webhooks');
  return { ...presentWebhook(webhook), secret: webhook.secret };
});

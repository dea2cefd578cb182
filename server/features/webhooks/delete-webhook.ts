import { notFound } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { lockOwned, signalKeepers } from '@server/store/teams/integration-owner';
import { recordTeamAct } from '@server/store/teams/team-log';

export const deleteWebhook: Handler<'deleteWebhook'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  const webhook = transaction.selectFrom('webhooks').select('teamId').where('id', '=', params.id);
  const { teamId } = await webhook.executeTakeFirstOrThrow(notFound);
  const { url } = await transaction
    .deleteFrom('webhooks')
    .where('id', '=', params.id)
    .where(await lockOwned(transaction, caller, teamId))
    .returning('url')
    .executeTakeFirstOrThrow(notFound);
  if (teamId) await recordTeamAct(call, teamId, 'webhook_deleted', { host: new URL(url).host });
  await signalKeepers(call, { teamId, email: caller.email }, 'webhooks');
});

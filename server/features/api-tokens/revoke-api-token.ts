import { notFound } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { lockOwned, signalKeepers } from '@server/store/teams/integration-owner';
import { recordTeamAct } from '@server/store/teams/team-log';

export const revokeApiToken: Handler<'revokeApiToken'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  const { teamId } = await transaction
    .selectFrom('accessTokens')
    .select('teamId')
    .where('id', '=', params.id)
    .where('kind', '=', 'api')
    .executeTakeFirstOrThrow(notFound);
  const { name } = await transaction
    .deleteFrom('accessTokens')
    .where('id', '=', params.id)
    .where(await lockOwned(transaction, caller, teamId))
    .returning('name')
    .executeTakeFirstOrThrow(notFound);
  if (teamId) await recordTeamAct(call, teamId, 'token_revoked', { name });
  await signalKeepers(call, { teamId, email: caller.email }, 'api_tokens');
});

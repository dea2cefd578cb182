import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { HOUR_MS } from '@server/platform/time';
import { issueToken } from '@server/store/accounts/tokens';
import { lockOwned, signalKeepers } from '@server/store/teams/integration-owner';
import { recordTeamAct } from '@server/store/teams/team-log';

const TOKENS_PER_ACCOUNT = { max: 100, windowMs: HOUR_MS };

export const createApiToken: Handler<'createApiToken'> = inTransaction(async call => {
  const { services, transaction, caller, body } = call;
  const { name, teamId = null } = body;
  await lockOwned(transaction, caller, teamId);
  await services.limiter.hit(`api-tokens:${caller.id}`, TOKENS_PER_ACCOUNT, { transaction });
  const fields = { name, teamId, createdAt: services.clock().toISOString() };
  const issued = await issueToken(transaction, { ...fields, userId: caller.id, kind: 'api' });
  if (teamId) await recordTeamAct(call, teamId, 'token_created', { name });
  await signalKeepers(call, { teamId, email: caller.email }, 'api_tokens');
  return { ...issued, ...fields, creatorId: caller.id, lastUsedAt: null };
});

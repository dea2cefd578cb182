import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { HOUR_MS } from '@server/platform/time';
import { issueToken } from '@server/store/accounts/tokens';
import { signalChange } from '@server/store/change-signals';

const TOKENS_PER_ACCOUNT = { max: 100, windowMs: HOUR_MS };

export const createApiToken: Handler<'createApiToken'> = inTransaction(async call => {
  const { services, transaction, caller, body } = call;
  await services.limiter.hit(`api-tokens:${caller.id}`, TOKENS_PER_ACCOUNT, { transaction });
  const fields = { name: body.name, createdAt: services.clock().toISOString() };
  const issued = await issueToken(transaction, { ...fields, userId: caller.id, kind: 'api' });
  await signalChange(call, [caller.email], { subject: 'api_tokens' });
  return { ...issued, ...fields, lastUsedAt: null };
});

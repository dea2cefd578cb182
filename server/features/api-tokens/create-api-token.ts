import { issueToken } from '@server/store/accounts/tokens';
import type { Handler } from '@server/http/handler';
import { HOUR_MS } from '@server/platform/time';

const TOKENS_PER_ACCOUNT = { max: 100, windowMs: HOUR_MS };

export const createApiToken: Handler<'createApiToken'> = async ({ services, caller, body }) => {
  await services.limiter.hit(`api-tokens:${caller.id}`, TOKENS_PER_ACCOUNT);
  const fields = { name: body.name, createdAt: services.clock().toISOString() };
  const issued = await issueToken(services.database, { ...fields, userId: caller.id, kind: 'api' });
  return { ...issued, ...fields, lastUsedAt: null };
};

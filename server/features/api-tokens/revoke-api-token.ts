import { notFound } from '@core/errors';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { signalChange } from '@server/store/change-signals';

export const revokeApiToken: Handler<'revokeApiToken'> = inTransaction(async call => {
  const { transaction, caller, params } = call;
  await transaction
    .deleteFrom('accessTokens')
    .where('id', '=', params.id)
    .where('userId', '=', caller.id)
    .where('kind', '=', 'api')
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
  await signalChange(call, [caller.email], { subject: 'api_tokens' });
});

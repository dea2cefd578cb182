import { LacreError } from '@core/errors';
import { FRESH_CODE_MINUTES } from '@core/limits';
import type { Context, Handler } from '@server/http/handler';
import { later, MINUTE_MS } from '@server/platform/time';
import { byAutograph } from './gather-autograph';
import { recordSigning } from './record-signing';

/** A session starts when its code is typed. An older one shows only who holds the device. */
async function ensureFreshCode({ services, tokenId }: Context<'signSimple'>): Promise<void> {
  await services.database
    .selectFrom('accessTokens')
    .select('id')
    .where('id', '=', tokenId)
    .where('createdAt', '>=', later(services.clock(), -FRESH_CODE_MINUTES * MINUTE_MS))
    .executeTakeFirstOrThrow(() => new LacreError('fresh_code_required'));
}

export const signSimple: Handler<'signSimple'> = call => {
  const { fingerprint, gather } = byAutograph(call);
  return recordSigning(call, {
    permission: 'sign',
    method: 'autograph',
    fingerprint,
    // Checked here, so that the repeat of a call that succeeded is answered however late it comes.
    gather: (...turn) => ensureFreshCode(call).then(() => gather(...turn)),
  });
};

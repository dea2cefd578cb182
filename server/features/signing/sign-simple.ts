import { LacreError } from '@core/errors';
import { FRESH_CODE_MINUTES } from '@core/limits';
import type { Context, Handler } from '@server/http/handler';
import type { ParticipantRow } from '@server/schema/envelope-rows';
import { later, MINUTE_MS } from '@server/platform/time';
import { findById } from '@server/store/envelopes/stored-envelope';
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

/** The server builds this statement, so nothing else shows that the signer saw a correction. */
function ensureAsShown({ body }: Context<'signSimple'>, signer: ParticipantRow): void {
  const { expectedTaxId, representedTaxId } = body.signingAs ?? signer;
  if (expectedTaxId !== signer.expectedTaxId || representedTaxId !== signer.representedTaxId) {
    throw new LacreError('invalid_signature');
  }
}

export const signSimple: Handler<'signSimple'> = call => {
  const { fingerprint, gather } = byAutograph(call);
  return recordSigning(call, {
    permission: 'sign',
    method: 'autograph',
    fingerprint,
    // Checked here, so that the repeat of a call that succeeded is answered however late it comes.
    async gather(envelope, participantId, ledger) {
      ensureAsShown(call, findById(envelope.participants, participantId));
      await ensureFreshCode(call);
      return gather(envelope, participantId, ledger);
    },
  });
};

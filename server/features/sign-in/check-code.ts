import { refuseIf, type Problem } from '@core/errors';
import { SIGN_IN_CODE_MINUTES, SIGN_IN_CODE_TRIES } from '@core/limits';
import type { Database } from '@server/platform/database/database';
import { networkOf } from '@server/platform/network';
import type { Services } from '@server/platform/services';
import { DAY_MS, HOUR_MS, later, MINUTE_MS } from '@server/platform/time';
import { lockSignIn } from '@server/store/accounts/end-sessions';
import { hashCode, idOfClaimant, type Claimant } from './claimant';

const TRIES_PER_NETWORK = { max: 6000, windowMs: HOUR_MS };
const CODE_LIFE_MS = SIGN_IN_CODE_MINUTES * MINUTE_MS;
/** Longer than a session lasts. */
const NETWORK_KNOWN_MS = 120 * DAY_MS;

interface SpentTry {
  /** The codes that this try may match. */
  codes: { id: string; codeHash: string }[];
  wasLast: boolean;
}

/**
 * A code has tries for the network that asked for it, which nobody else can spend, and others for
 * everywhere else, since a phone's address can change while its owner reads the mail.
 */
async function spendTry(
  { limiter, clock }: Services,
  transaction: Database,
  claimant: Claimant,
): Promise<SpentTry> {
  const id = idOfClaimant(claimant);
  const liveCodes = transaction
    .updateTable('signInCodes')
    .where('email', '=', claimant.email)
    .where('expiresAt', '>', clock().toISOString())
    .returning(['id', 'codeHash', 'triesLeft']);
  const own = await liveCodes
    .set(row => ({ triesLeft: row('triesLeft', '-', 1) }))
    .where('id', '=', id)
    .executeTakeFirst();
  const codes = own && own.triesLeft >= 0 ? [own] : [];

  const { hits } = await limiter.count(`tries-by:${id}`, CODE_LIFE_MS, { transaction });
  if (hits <= SIGN_IN_CODE_TRIES) {
    const askedElsewhere = liveCodes
      .set(row => ({ triesLeftElsewhere: row('triesLeftElsewhere', '-', 1) }))
      .where('id', '!=', id)
      .where('triesLeft', '>', 0)
      .where('triesLeftElsewhere', '>', 0);
    codes.push(...(await askedElsewhere.execute()));
  }
  return { codes, wasLast: own ? own.triesLeft <= 0 : hits >= SIGN_IN_CODE_TRIES };
}

/** Uses the code up, or throws `invalid_code`. */
export async function checkCode(
  services: Services,
  claimant: Claimant,
  code: string,
): Promise<void> {
  const { database, limiter, clock } = services;
  const { email, ip } = claimant;
  await limiter.hit(`tries-from:${networkOf(ip)}`, TRIES_PER_NETWORK);

  // Throwing inside the transaction would roll the spent try back.
  const problem = await database.transaction().execute<Problem | null>(async transaction => {
    await lockSignIn(transaction, email);
    const { codes, wasLast } = await spendTry(services, transaction, claimant);
    const match = codes.find(({ codeHash }) => codeHash === hashCode(email, code));
    if (!match) return wasLast ? 'too_many_wrong_codes' : 'invalid_code';

    await transaction.deleteFrom('signInCodes').where('id', '=', match.id).execute();
    const expiresAt = later(clock(), NETWORK_KNOWN_MS);
    await transaction
      .insertInto('signInNetworks')
      .values({ id: idOfClaimant(claimant), email, expiresAt })
      .onConflict(conflict => conflict.column('id').doUpdateSet({ expiresAt }))
      .execute();
    return null;
  });
  refuseIf(problem);
}

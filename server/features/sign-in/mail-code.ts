import { LacreError } from '@core/errors';
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES, SIGN_IN_CODE_TRIES } from '@core/limits';
import type { Locale } from '@core/locale';
import { renderLetter } from '@server/platform/mail/render-letter';
import { networkOf } from '@server/platform/network';
import type { Services } from '@server/platform/services';
import { HOUR_MS, later, MINUTE_MS } from '@server/platform/time';
import { randomInt } from 'node:crypto';
import { hashCode, idOfClaimant, type Claimant } from './claimant';
import { takeCodeAllowance } from './code-allowance';
import { codeLetter } from './code-letter';

const REQUESTS_PER_NETWORK = { max: 3000, windowMs: HOUR_MS };
/** More than one stranger can use up while a code lives. */
const TRIES_ELSEWHERE = 3 * SIGN_IN_CODE_TRIES;

/** The new code replaces only the one that the same network asked for. */
export async function mailCode(
  services: Services,
  claimant: Claimant,
  locale: Locale,
): Promise<void> {
  const { database, limiter, mailer, clock } = services;
  const { email, ip } = claimant;
  await limiter.hit(`codes-from:${networkOf(ip)}`, REQUESTS_PER_NETWORK);
  const { isRationed, counted } = await takeCodeAllowance(services, claimant);

  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, '0');
  // Not a job: that would store the code, queue it behind other mail and hide an outage.
  const answer = await mailer
    .send({ to: email, ...renderLetter(codeLetter(code, locale), locale) })
    .catch(async (outage: unknown) => {
      for (const key of counted) await limiter.refund(key);
      throw outage;
    });
  if (answer === 'undeliverable') throw new LacreError('email_undeliverable', { field: 'email' });

  // Stored last, so that a request that did not count gives no tries and ends no earlier code.
  const fresh = {
    codeHash: hashCode(email, code),
    triesLeft: SIGN_IN_CODE_TRIES,
    triesLeftElsewhere: isRationed ? 0 : TRIES_ELSEWHERE,
    expiresAt: later(clock(), SIGN_IN_CODE_MINUTES * MINUTE_MS),
  };
  await database
    .insertInto('signInCodes')
    .values({ id: idOfClaimant(claimant), email, ...fresh })
    .onConflict(conflict => conflict.column('id').doUpdateSet(fresh))
    .execute();
}

import { networkOf, SITE_PREFIX } from '@server/platform/network';
import type { Services } from '@server/platform/services';
import { HOUR_MS } from '@server/platform/time';
import { lockSignIn } from '@server/store/accounts/end-sessions';
import { idOfClaimant, type Claimant } from './claimant';

const CODES_PER_CLAIMANT = { max: 10, windowMs: HOUR_MS };
/** Bounds the mail and the guesses that any number of strangers can cause. */
const CODES_PER_EMAIL = { max: 100, windowMs: HOUR_MS };
/** Past this many, the rest are rationed, so that it takes dozens of sites to use them up. */
const CODES_BEFORE_RATIONING = 20;
const RATION_PER_SITE = { max: 2, windowMs: HOUR_MS };

interface CodeAllowance {
  isRationed: boolean;
  /** The limiter's keys, to refund if no mail goes out. */
  counted: string[];
}

/** Counts one code, or throws `rate_limited` and counts nothing. */
export function takeCodeAllowance(services: Services, claimant: Claimant): Promise<CodeAllowance> {
  const { email, ip } = claimant;
  const id = idOfClaimant(claimant);
  return services.database.transaction().execute(async transaction => {
    const counted: string[] = [];
    const count: Services['limiter']['hit'] = (key, limit) => {
      counted.push(key);
      return services.limiter.hit(key, limit, { transaction });
    };
    await lockSignIn(transaction, email);
    await count(`codes-by:${id}`, CODES_PER_CLAIMANT);

    // Strangers cannot spend the allowance of a network where the owner has signed in.
    const known = transaction.selectFrom('signInNetworks').select('id').where('id', '=', id);
    if (await known.executeTakeFirst()) return { isRationed: false, counted };

    const isRationed = (await count(`codes-to:${email}`, CODES_PER_EMAIL)) > CODES_BEFORE_RATIONING;
    if (isRationed) await count(`codes-to:${email} ${networkOf(ip, SITE_PREFIX)}`, RATION_PER_SITE);
    return { isRationed, counted };
  });
}

import { LacreError } from '@core/errors';
import type { Stamp } from '@evidence/authorities/request-token';
import { buyOnce, purchaseTimes, type Supplier } from '@evidence/proofs/buy-once';
import type { Ledger } from '@evidence/proofs/ledger';
import type { Services } from '@server/platform/services';
import { HOUR_MS } from '@server/platform/time';

const PAID_ATTEMPTS_AN_HOUR = 3;

/**
 * The authorities, for one attempt to sign or approve. What was bought is of no use with another
 * autograph or certificate, so one participant's new time stamps are limited. Records follow
 * stamps, and an attempt whose stamps are kept can always be finished.
 */
export async function supplierFor(
  { authorities, seals, clock }: Services,
  ledger: Ledger,
  stampsPerAttempt: number,
): Promise<Supplier> {
  const oldestAllowed = purchaseTimes(ledger, 'timestamp').at(
    -PAID_ATTEMPTS_AN_HOUR * stampsPerAttempt,
  );
  const waitMs = oldestAllowed ? Date.parse(oldestAllowed) + HOUR_MS - clock().getTime() : 0;

  async function timestamp(digest: Uint8Array): Promise<Stamp> {
    if (waitMs <= 0) return authorities.timestamp(digest);
    throw new LacreError('rate_limited', { retryAfterSeconds: Math.ceil(waitMs / 1000) });
  }
  return buyOnce({ ...authorities, timestamp }, await seals.trust(), ledger);
}

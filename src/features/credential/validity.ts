import type { CredentialStatus } from '@core/credential/local-credential';
import { validityProblem } from '@core/credential/signer-checks';

export type Validity = 'saved' | 'expiring' | 'expired' | 'early' | 'revoked';

const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

export function validityOf({ facts, revoked }: CredentialStatus, now: Date): Validity {
  if (revoked) return 'revoked';
  const problem = validityProblem(facts, now);
  if (problem) return problem === 'certificate_expired' ? 'expired' : 'early';
  return facts.notAfter.getTime() - now.getTime() <= MONTH_MS ? 'expiring' : 'saved';
}

/** Those that need a look and whose holder has saved no renewal, the first to expire first. */
export function awaitingRenewal(
  credentials: readonly CredentialStatus[],
  now: Date,
): CredentialStatus[] {
  const current = credentials.filter(each => validityOf(each, now) === 'saved');
  return credentials
    .filter(({ facts }) => !current.some(each => each.facts.taxId === facts.taxId))
    .sort((a, b) => a.facts.notAfter.getTime() - b.facts.notAfter.getTime());
}

export function nextToRenew(
  credentials: readonly CredentialStatus[],
  now: Date,
): CredentialStatus | undefined {
  return awaitingRenewal(credentials, now).find(each => validityOf(each, now) === 'expiring');
}

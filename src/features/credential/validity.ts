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

/** The first to expire within a month, of those whose holder has saved no renewal. */
export function nextToRenew(
  credentials: readonly CredentialStatus[],
  now: Date,
): CredentialStatus | undefined {
  const inState = (validity: Validity): CredentialStatus[] =>
    credentials.filter(each => validityOf(each, now) === validity);
  const renewed = inState('saved').map(({ facts }) => facts.taxId);
  return inState('expiring')
    .filter(({ facts }) => !renewed.includes(facts.taxId))
    .sort((a, b) => a.facts.notAfter.getTime() - b.facts.notAfter.getTime())[0];
}

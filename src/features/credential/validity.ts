import type { CertificateFacts } from '@core/credential/certificate';
import { validityProblem } from '@core/credential/signer-checks';

export type Validity = 'saved' | 'expiring' | 'expired' | 'early';

// An appointment at SAT can take weeks to get.
const WARNING_MS = 60 * 24 * 60 * 60 * 1000;

export function validityOf(
  dates: Pick<CertificateFacts, 'notBefore' | 'notAfter'>,
  now: Date,
): Validity {
  const problem = validityProblem(dates, now);
  if (problem) return problem === 'certificate_expired' ? 'expired' : 'early';
  return dates.notAfter.getTime() - now.getTime() <= WARNING_MS ? 'expiring' : 'saved';
}

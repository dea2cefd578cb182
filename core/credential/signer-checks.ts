import type { CertificateFacts } from './certificate';

// Who may sign today. It may grow stricter than the format that is sealed, and never looser.
export type { ExpectedSigner } from '../format-1/participant';
export { signedWithCompanyCredential, signerProblem } from '../format-1/signer';

export function validityProblem(
  { notBefore, notAfter }: Pick<CertificateFacts, 'notBefore' | 'notAfter'>,
  at: Date,
): 'certificate_expired' | 'certificate_not_yet_valid' | null {
  if (at < notBefore) return 'certificate_not_yet_valid';
  return at <= notAfter ? null : 'certificate_expired';
}

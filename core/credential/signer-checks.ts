import { signedWithCompanyCredential } from '../format-1/signer';
import type { ExpectedSigner } from '../format-2/participant';
import type { CertificateFacts } from './certificate';

// Who may sign today. It may grow stricter than the format that is sealed, and never looser.
export { signerProblem } from '../format-2/signer';
export { signedWithCompanyCredential, type ExpectedSigner };

/** A representative's e.firma is a company's, and the sender named none. */
export function isUnnamedCompany(signer: ExpectedSigner, holderTaxId: string): boolean {
  return !signer.representedTaxId && signedWithCompanyCredential(signer, holderTaxId);
}

export function validityProblem(
  { notBefore, notAfter }: Pick<CertificateFacts, 'notBefore' | 'notAfter'>,
  at: Date,
): 'certificate_expired' | 'certificate_not_yet_valid' | null {
  if (at < notBefore) return 'certificate_not_yet_valid';
  return at <= notAfter ? null : 'certificate_expired';
}

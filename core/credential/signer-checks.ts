import type { Participant } from '../schemas/participant';
import { isPersonTaxId } from '../tax-id';
import type { CertificateFacts } from './certificate';

export type ExpectedSigner = Pick<Participant, 'character' | 'expectedTaxId'>;
type Holder = Pick<CertificateFacts, 'taxId' | 'representativeTaxId' | 'isEfirma'>;

/** A legal representative may sign with their own e.firma, or a company's that names them. */
export function signedWithCompanyCredential(
  { character, expectedTaxId }: ExpectedSigner,
  certSubjectTaxId: string | null,
): boolean {
  return (
    character === 'legal_representative' &&
    certSubjectTaxId !== null &&
    certSubjectTaxId !== expectedTaxId &&
    !isPersonTaxId(certSubjectTaxId)
  );
}

export function signerProblem(
  certificate: Holder,
  signer: ExpectedSigner,
): 'tax_id_mismatch' | 'certificate_not_efirma' | null {
  const signerTaxId = signedWithCompanyCredential(signer, certificate.taxId)
    ? certificate.representativeTaxId
    : certificate.taxId;
  if (signerTaxId === null || signerTaxId !== signer.expectedTaxId) return 'tax_id_mismatch';
  return certificate.isEfirma ? null : 'certificate_not_efirma';
}

export function validityProblem(
  { notBefore, notAfter }: Pick<CertificateFacts, 'notBefore' | 'notAfter'>,
  at: Date,
): 'certificate_expired' | 'certificate_not_yet_valid' | null {
  if (at < notBefore) return 'certificate_not_yet_valid';
  return at <= notAfter ? null : 'certificate_expired';
}

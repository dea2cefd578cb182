import type { ExpectedSigner } from './participant';

/** What a certificate from SAT says of the taxpayer who holds it. */
export interface Holder {
  holderName: string;
  taxId: string;
  /** A company's certificate also names its legal representative. */
  representativeTaxId: string | null;
  serial: string;
  /** False for an invoice seal (CSD), which has the same holder and issuer. */
  isEfirma: boolean;
}

export type SignerProblem = 'tax_id_mismatch' | 'certificate_not_efirma';

export const TAX_ID_LENGTH = { company: 12, person: 13 };

/** A legal representative may sign with their own e.firma, or a company's that names them. */
export function signedWithCompanyCredential(
  { character, expectedTaxId }: ExpectedSigner,
  certSubjectTaxId: string | null,
): boolean {
  return (
    character === 'legal_representative' &&
    certSubjectTaxId !== expectedTaxId &&
    certSubjectTaxId?.length === TAX_ID_LENGTH.company
  );
}

export function signerProblem(
  certificate: Pick<Holder, 'taxId' | 'representativeTaxId' | 'isEfirma'>,
  signer: ExpectedSigner,
): SignerProblem | null {
  const signerTaxId = signedWithCompanyCredential(signer, certificate.taxId)
    ? certificate.representativeTaxId
    : certificate.taxId;
  if (signerTaxId === null || signerTaxId !== signer.expectedTaxId) return 'tax_id_mismatch';
  return certificate.isEfirma ? null : 'certificate_not_efirma';
}

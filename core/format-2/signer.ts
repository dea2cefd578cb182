import * as Format1 from '../format-1/signer';
import type { ExpectedSigner } from './participant';

const COMPANY_TAX_ID_LENGTH = 12;

export function isCompanyTaxId(taxId: string): boolean {
  return taxId.length === COMPANY_TAX_ID_LENGTH;
}

/** Where the sender named a company, no other company's e.firma will do. The person's own does. */
export function signerProblem(
  certificate: Pick<Format1.Holder, 'taxId' | 'representativeTaxId' | 'isEfirma'>,
  signer: ExpectedSigner,
): Format1.SignerProblem | null {
  const { taxId } = certificate;
  const isAnotherCompanys = isCompanyTaxId(taxId) && taxId !== (signer.representedTaxId ?? taxId);
  return isAnotherCompanys ? 'tax_id_mismatch' : Format1.signerProblem(certificate, signer);
}

// What the evidence pages, the app and the command all say about who signed.
import { isCompanyTaxId } from '../format-2/signer';
import type { Translated } from '../locale';
import type {
  ReportedSignatory,
  ReportedSigner,
  ReportedSimpleSigner,
  SealReport,
} from '../schemas/report';
import { METHOD_NAMES, ON_BEHALF_OF } from './terms';

const PERSON: Translated = { en: 'Person who signs', es: 'Persona que firma' };

export interface LabelledFact {
  label: Translated;
  value: string;
}

type Company = Pick<ReportedSignatory, 'representedName' | 'representedTaxId'>;

function joined(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function namedCompany({ representedName, representedTaxId }: Company): LabelledFact[] {
  const value = joined(representedName, representedTaxId);
  return value ? [{ label: ON_BEHALF_OF, value }] : [];
}

/** What the sender adds to a certificate. A company's has its representative's tax ID, and no name. */
export function sendersWordOn(
  signer: Company & Pick<ReportedSigner, 'taxId' | 'invitedName'>,
): LabelledFact[] {
  const isCompanys = isCompanyTaxId(signer.taxId ?? '');
  return [
    ...(isCompanys ? [{ label: PERSON, value: signer.invitedName }] : []),
    ...namedCompany(signer),
  ];
}

/** Only the e-mail address of a simple signer was confirmed. */
export function sendersWordOnSimple(signer: ReportedSimpleSigner): LabelledFact[] {
  return [{ label: PERSON, value: joined(signer.name, signer.taxId) }, ...namedCompany(signer)];
}

export const SAME_SIGNER_NOTE: Translated = {
  en: 'Another signatory of this document signed with the same e.firma or tax ID.',
  es: 'Otro firmante de este documento firmó con la misma e.firma o el mismo RFC.',
};

/** Each signatory in brief, under the method that they signed with. */
export function signatureLines({ signers, simpleSigners }: SealReport): LabelledFact[] {
  return [
    ...signers.map(({ name, taxId, representativeTaxId }) => ({
      label: METHOD_NAMES.efirma,
      value: joined(name, taxId, representativeTaxId),
    })),
    ...simpleSigners.map(({ email }) => ({ label: METHOD_NAMES.autograph, value: email })),
  ];
}

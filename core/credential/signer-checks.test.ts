import { expect, it } from 'vitest';
import { signedWithCompanyCredential, signerProblem, validityProblem } from './signer-checks';

const [PERSON, OTHER, COMPANY] = ['CACX7605101P8', 'CAÑF770131PA3', 'EKU9003173C9'];
const CERTIFICATES = {
  own: { taxId: PERSON, representativeTaxId: null, isEfirma: true },
  company: { taxId: COMPANY, representativeTaxId: PERSON, isEfirma: true },
  'unrepresented company': { taxId: COMPANY, representativeTaxId: null, isEfirma: true },
  ward: { taxId: OTHER, representativeTaxId: PERSON, isEfirma: true },
  invoicing: { taxId: PERSON, representativeTaxId: null, isEfirma: false },
};

it.each([
  ['party', PERSON, 'own', null],
  ['party', COMPANY, 'company', null],
  ['legal_representative', PERSON, 'own', null],
  ['legal_representative', PERSON, 'company', null],
  ['party', OTHER, 'own', 'tax_id_mismatch'],
  ['witness', PERSON, 'company', 'tax_id_mismatch'],
  ['legal_representative', OTHER, 'company', 'tax_id_mismatch'],
  ['legal_representative', PERSON, 'ward', 'tax_id_mismatch'],
  ['legal_representative', null, 'unrepresented company', 'tax_id_mismatch'],
  ['party', PERSON, 'invoicing', 'certificate_not_efirma'],
])(
  'a %s expected as %s, with the %s certificate: %s',
  (character, expectedTaxId, whose, problem) => {
    expect(signerProblem(CERTIFICATES[whose], { character, expectedTaxId })).toBe(problem);
  },
);

it('knows when a representative used the company’s e.firma', () => {
  const representative = { character: 'legal_representative', expectedTaxId: PERSON };
  const company = { character: 'party', expectedTaxId: COMPANY };
  expect(signedWithCompanyCredential(representative, COMPANY)).toBe(true);
  expect(signedWithCompanyCredential(representative, PERSON)).toBe(false);
  expect(signedWithCompanyCredential(company, COMPANY)).toBe(false);
});

it.each([
  [999, 'certificate_not_yet_valid'],
  [1000, null],
  [2000, null],
  [2001, 'certificate_expired'],
])('counts both ends of the validity in: at %i, %s', (at, problem) => {
  const dates = { notBefore: new Date(1000), notAfter: new Date(2000) };
  expect(validityProblem(dates, new Date(at))).toBe(problem);
});

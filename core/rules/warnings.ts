import type { Participant, ParticipantWarning } from '../schemas/participant';
import { hasWrongCheckDigit } from '../tax-id-typos';

type TaxIds = Pick<Participant, 'expectedTaxId' | 'representedTaxId'>;

/** A company's e.firma fits both the company and its representative. */
function fitsToo({ expectedTaxId }: TaxIds, other: TaxIds): boolean {
  return (
    expectedTaxId !== null && [other.expectedTaxId, other.representedTaxId].includes(expectedTaxId)
  );
}

/** What is probably a mistake, and is allowed all the same. */
export function participantWarnings(
  person: TaxIds,
  participants: readonly TaxIds[],
): ParticipantWarning[] {
  const warnings: ParticipantWarning[] = [];
  if (hasWrongCheckDigit(person.expectedTaxId ?? '')) warnings.push('tax_id_check_digit');
  if (hasWrongCheckDigit(person.representedTaxId ?? '')) warnings.push('company_check_digit');
  const others = participants.filter(other => other !== person);
  if (others.some(other => fitsToo(person, other) || fitsToo(other, person))) {
    warnings.push('shared_tax_id');
  }
  return warnings;
}

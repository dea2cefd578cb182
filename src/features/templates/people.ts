import type { NewParticipant } from '@core/schemas/participant';
import type { SlotPerson, TemplateParticipant } from '@core/schemas/template';

/** A fixed person, or a slot with what has been typed for it, as an envelope would hold them. */
export function asPerson(
  { role, character, method, ...fixed }: TemplateParticipant,
  typed: SlotPerson = fixed,
): NewParticipant {
  return {
    role,
    character,
    method,
    email: typed.email ?? '',
    name: typed.name ?? '',
    expectedTaxId: typed.expectedTaxId ?? null,
    representedTaxId: typed.representedTaxId ?? null,
    representedName: typed.representedName ?? null,
  };
}

export function fixedPeople(participants: TemplateParticipant[]): NewParticipant[] {
  return participants.filter(({ slot }) => slot === null).map(person => asPerson(person));
}

import { valueOf } from '@core/fields/value';
import { signingFieldsOf } from '@core/schemas/participant';
import type { SlotPerson, Template, TemplateEntry, TemplateSlot } from '@core/schemas/template';

/** Without what was typed for a slot, a part or a field that the template no longer has. */
export function entryFor({ slots, fields }: Template, typed: TemplateEntry): TemplateEntry {
  function personIn({ name, role, character }: TemplateSlot): SlotPerson {
    const person = typed.people[name];
    const shown = signingFieldsOf({ ...person, email: '', role, character });
    const { expectedTaxId, representedTaxId, representedName } = shown;
    return { ...person, expectedTaxId, representedTaxId, representedName };
  }

  return {
    people: Object.fromEntries(slots.map(slot => [slot.name, personIn(slot)])),
    values: Object.fromEntries(fields.map(({ name }) => [name, valueOf(typed.values, name)])),
  };
}

export function isBlank({ people, values }: TemplateEntry): boolean {
  return [values, ...Object.values(people)].every(typed => !Object.values(typed).some(Boolean));
}

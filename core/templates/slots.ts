import type { Template, TemplateSlot } from '../schemas/template';

/** All that says who someone is. None of it may pass from one borrower to the next. */
export const NOBODY = {
  email: null,
  name: null,
  expectedTaxId: null,
  representedTaxId: null,
  representedName: null,
};

export function slotsOf({ participants }: Pick<Template, 'participants'>): TemplateSlot[] {
  return participants.flatMap(({ id, slot, role, character, method }) =>
    slot === null ? [] : { name: slot, participantId: id, role, character, method },
  );
}

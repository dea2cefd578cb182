import { LacreError } from '@core/errors';
import { signingFieldsOf, type NewParticipant } from '@core/schemas/participant';
import type { TemplateParticipant, TemplateParticipantInput } from '@core/schemas/template';
import { nameKey } from '@core/templates/names';
import { NOBODY, slotsOf } from '@core/templates/slots';
import type { Services } from '@server/platform/services';
import type { StoredTemplateDocument } from '@server/schema/template-rows';

export function fixedPerson(id: string, person: NewParticipant): TemplateParticipant {
  const { email, name, role } = person;
  return { id, slot: null, email, name, role, ...signingFieldsOf(person) };
}

export function slotFor(
  id: string,
  slot: string,
  { role, character, method }: Pick<TemplateParticipantInput, 'role' | 'character' | 'method'>,
): TemplateParticipant {
  return { id, slot, role, ...signingFieldsOf({ email: '', role, character, method }), ...NOBODY };
}

export function ensureDistinctSlots(participants: TemplateParticipant[], field: string): void {
  const keys = slotsOf({ participants }).map(({ name }) => nameKey(name));
  if (new Set(keys).size < keys.length) throw new LacreError('slot_repeated', { field });
}

export async function templateDocumentOf(
  { services, caller }: { services: Services; caller: { id: string } },
  document: Omit<StoredTemplateDocument, 'pdfFields'>,
): Promise<StoredTemplateDocument> {
  const { id, fileName, storageKey, sha256, sizeBytes, pageCount, base } = document;
  return {
    ...{ id, fileName, storageKey, sha256, sizeBytes, pageCount, base },
    earlierSignatureCount: document.earlierSignatureCount,
    pdfFields: await services.filler.findFields({ key: storageKey, sha256 }, caller.id),
  };
}

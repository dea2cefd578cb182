import { LacreError } from '@core/errors';
import type { Locale } from '@core/locale';
import { FIELD_MESSAGES } from '@core/messages/fields';
import { checkMarks } from '@core/rules/marks';
import { NewParticipant } from '@core/schemas/participant';
import type { TemplateParticipant, TemplateParticipantInput } from '@core/schemas/template';
import type { FieldSettings } from '@core/schemas/template-field';
import { nameKey } from '@core/templates/names';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import { invalidField, parseInput } from '@server/http/parse-input';
import type { StoredTemplateDocument } from '@server/schema/template-rows';
import { teamIdOf } from '@server/store/teams/team-access';
import { randomUUID } from 'node:crypto';
import { lockTemplate, saveTemplate } from './change-template';
import { isOnAPage } from './settle-content';
import { ensureDistinctSlots, fixedPerson, slotFor } from './template-parts';

function parseParticipant(
  { id = randomUUID(), slot, ...given }: TemplateParticipantInput,
  locale: Locale,
  within: string,
): TemplateParticipant {
  if (!slot) return fixedPerson(id, parseInput(NewParticipant, given, locale, within));
  if (given.role === 'signatory' && !given.character) {
    throw invalidField(`${within}character`, FIELD_MESSAGES.required[locale]);
  }
  return slotFor(id, slot, given);
}

function parseParticipants(
  given: TemplateParticipantInput[],
  locale: Locale,
): TemplateParticipant[] {
  const participants: TemplateParticipant[] = [];
  for (const [index, each] of given.entries()) {
    const within = `participants.${index}.`;
    const person = parseParticipant(each, locale, within);
    if (participants.some(({ id }) => id === person.id)) {
      throw new LacreError('invalid_request', { field: `${within}id` });
    }
    if (participants.some(({ email }) => email && email === person.email)) {
      throw new LacreError('duplicate_email', { field: `${within}email` });
    }
    participants.push(person);
  }
  ensureDistinctSlots(participants, 'participants');
  return participants;
}

/** Only a PDF's own fields may differ by no more than case, since nobody can rename them. */
function checkFields(fields: FieldSettings[], documents: StoredTemplateDocument[]): void {
  const own = new Set(documents.flatMap(({ pdfFields }) => pdfFields.map(({ name }) => name)));
  const taken = new Set([...own].map(nameKey));
  for (const [index, { name, boxes }] of fields.entries()) {
    if (!own.delete(name) && taken.has(nameKey(name))) {
      throw new LacreError('field_repeated', { field: `fields.${index}.name` });
    }
    taken.add(nameKey(name));
    const off = boxes.findIndex(box => !isOnAPage(box, { documents }));
    if (off >= 0) throw new LacreError('field_off_page', { field: `fields.${index}.boxes.${off}` });
  }
}

function inOrder(documents: StoredTemplateDocument[], ids: string[]): StoredTemplateDocument[] {
  if (ids.length !== documents.length || documents.some(({ id }) => !ids.includes(id))) {
    throw new LacreError('invalid_request', { field: 'documentOrder' });
  }
  return documents.toSorted((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
}

export const updateTemplate: Handler<'updateTemplate'> = inTransaction(async call => {
  const { revision, teamId, participants, documentOrder, ...rest } = call.body;
  const before = await lockTemplate(call, call.params.id, revision);
  const changed = { ...before, ...rest };
  if (teamId !== undefined) changed.teamId = teamIdOf(call.caller, teamId);
  if (participants) changed.participants = parseParticipants(participants, call.locale);
  if (documentOrder) changed.documents = inOrder(before.documents, documentOrder);
  if (rest.marks) checkMarks(rest.marks, changed);
  if (rest.fields) checkFields(rest.fields, changed.documents);
  return saveTemplate(call, before, changed);
});

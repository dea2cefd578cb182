import * as v from 'valibot';
import { readValue, valueOf } from '../fields/value';
import { MAX_MESSAGE_LENGTH, MAX_TITLE_LENGTH } from '../limits';
import type { Translated } from '../locale';
import { ENTRY_FAULTS } from '../messages/templates';
import { FIELD_MESSAGES, validationIn } from '../messages/fields';
import { NewParticipant } from '../schemas/participant';
import type { SlotPerson, Template, TemplateEntry } from '../schemas/template';
import type { FieldValues } from '../schemas/template-field';
import { toLine, toParagraphs } from '../text';
import { findName } from './names';
import { fillPlaceholders, placeholdersIn } from './placeholders';

export interface EntryProblem {
  path: ['people', slot: string, keyof SlotPerson] | ['values', field: string];
  message: Translated;
  isDuplicate?: boolean;
}

/** An entry, tidied, and the envelope that it makes. Fit to send only if it has no problems. */
export interface ReadEntry extends TemplateEntry {
  title: string;
  message: string | null;
  /** Under their ids in the template. */
  participants: (NewParticipant & { id: string; slot: string | null })[];
  problems: EntryProblem[];
}

type Pattern = Pick<Template, 'title' | 'message' | 'participants' | 'fields'>;
type People = Pick<ReadEntry, 'people' | 'participants' | 'problems'>;

/** The first fault in each of a person's details. */
function problemsOfPerson(slot: string, given: object): EntryProblem[] {
  const [inEnglish = [], inSpanish = []] = (['en', 'es'] as const).map(
    locale => v.safeParse(NewParticipant, given, validationIn(locale)).issues,
  );
  const details = inEnglish.map(issue => v.getDotPath(issue) as keyof SlotPerson);
  return details.flatMap((detail, index) => {
    const message = { en: inEnglish[index]?.message ?? '', es: inSpanish[index]?.message ?? '' };
    return details.indexOf(detail) === index ? { path: ['people', slot, detail], message } : [];
  });
}

function sharedAddresses(participants: ReadEntry['participants']): EntryProblem[] {
  return participants.flatMap(({ slot, email }, index) => {
    const other = participants.find(
      (each, at) => each.email === email && (each.slot === null || at < index),
    );
    if (slot === null || !other) return [];
    const message = ENTRY_FAULTS.sharedAddress(other.slot ?? other.name);
    return { path: ['people', slot, 'email'], message, isDuplicate: true };
  });
}

function readPeople(pattern: Pattern, typed: TemplateEntry['people']): People {
  const people = new Map(Object.entries(typed));
  const participants: People['participants'] = [];
  const problems: EntryProblem[] = [];
  for (const participant of pattern.participants) {
    const { id, slot, role, character, method } = participant;
    if (slot === null) {
      const { email, name } = participant;
      participants.push({ ...participant, email: email ?? '', name: name ?? '' });
      continue;
    }
    const person = people.get(slot);
    const given = { ...person, email: person?.email ?? '', role, character, method };
    const read = v.safeParse(NewParticipant, given);
    if (read.success) {
      const { email, name, expectedTaxId, representedTaxId, representedName } = read.output;
      people.set(slot, { email, name, expectedTaxId, representedTaxId, representedName });
      participants.push({ ...read.output, id, slot });
    } else problems.push(...problemsOfPerson(slot, given));
  }
  problems.push(...sharedAddresses(participants));
  return { people: Object.fromEntries(people), participants, problems };
}

/** A value for every field. One that has a problem is blank. */
export function readValues(
  fields: Pattern['fields'],
  typed: FieldValues,
): Pick<ReadEntry, 'values' | 'problems'> {
  const read = fields.map(field => ({
    name: field.name,
    ...readValue(field, valueOf(typed, field.name)),
  }));
  return {
    values: Object.fromEntries(read.map(({ name, text = '' }) => [name, text])),
    problems: read.flatMap(({ name, fault }) =>
      fault ? { path: ['values', name], message: fault } : [],
    ),
  };
}

/** A fault of a title or message is laid on the longest value that went into it. */
function blame(text: string | null, values: FieldValues, message: Translated): EntryProblem {
  const [field = ''] = placeholdersIn(text)
    .map(typed => findName(Object.keys(values), typed) ?? typed)
    .sort((a, b) => valueOf(values, b).length - valueOf(values, a).length);
  return { path: ['values', field], message };
}

/** Checks one envelope's people and values, all but whether they fit on the page. */
export function readEntry(pattern: Pattern, typed: TemplateEntry): ReadEntry {
  const { people, participants, problems } = readPeople(pattern, typed.people);
  const { values, problems: inValues } = readValues(pattern.fields, typed.values);
  problems.push(...inValues);

  const title = toLine(fillPlaceholders(pattern.title, values));
  const message = toParagraphs(fillPlaceholders(pattern.message ?? '', values));
  if (!title && inValues.length === 0) {
    problems.push(blame(pattern.title, values, FIELD_MESSAGES.required));
  }
  if ([...title].length > MAX_TITLE_LENGTH) {
    problems.push(blame(pattern.title, values, ENTRY_FAULTS.longTitle));
  }
  if ([...message].length > MAX_MESSAGE_LENGTH) {
    problems.push(blame(pattern.message, values, ENTRY_FAULTS.longMessage));
  }
  return { people, values, title, message: message || null, participants, problems };
}

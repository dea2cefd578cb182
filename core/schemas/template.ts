import * as v from 'valibot';
import { MAX_DOCUMENTS, MAX_FIELDS, MAX_PARTICIPANTS } from '../limits';
import { usableName } from '../templates/names';
import { EnvelopeDocument } from './document';
import { NewEnvelope, ORDERINGS } from './envelope';
import { Count, Id, line, Name, Time } from './fields';
import { Mark } from './mark';
import { Participant, ParticipantChanges } from './participant';
import { FieldSettings, TemplateField } from './template-field';

export const MAX_SLOT_NAME_LENGTH = 60;
export const MAX_DEADLINE_DAYS = 3650;

export const SlotName = v.pipe(line(MAX_SLOT_NAME_LENGTH), v.transform(usableName));

const Revision = v.optional(
  v.pipe(Count, v.description('Goes ahead only if the template is still at it.')),
);

export const TemplateDocument = v.pick(EnvelopeDocument, [
  'id',
  'fileName',
  'sizeBytes',
  'pageCount',
  'sha256',
]);
export type TemplateDocument = v.InferOutput<typeof TemplateDocument>;

const Part = v.pick(Participant, ['role', 'character', 'method']);

export const TemplateParticipant = v.object({
  id: Id,
  slot: v.pipe(
    v.nullable(v.string()),
    v.description('Null for a fixed person. A slot has no address, name, tax ID or company.'),
  ),
  ...Part.entries,
  email: v.nullable(v.string()),
  name: v.nullable(v.string()),
  ...v.pick(Participant, ['expectedTaxId', 'representedTaxId', 'representedName']).entries,
});
export type TemplateParticipant = v.InferOutput<typeof TemplateParticipant>;

/** A place that someone else takes in each envelope. */
export const TemplateSlot = v.object({ name: v.string(), participantId: Id, ...Part.entries });
export type TemplateSlot = v.InferOutput<typeof TemplateSlot>;

export const Template = v.object({
  id: Id,
  revision: v.pipe(Count, v.description('Rises with every change.')),
  name: v.string(),
  teamId: v.nullable(Id),
  teamName: v.nullable(v.string()),
  canEdit: v.boolean(),
  title: v.pipe(v.string(), v.description('It and the message may hold `{{field}}`.')),
  message: v.nullable(v.string()),
  ordering: v.picklist(ORDERINGS),
  deadlineDays: v.nullable(Count),
  reminderEveryDays: v.nullable(Count),
  documents: v.array(TemplateDocument),
  participants: v.pipe(v.array(TemplateParticipant), v.description('Slots too, in order.')),
  slots: v.array(TemplateSlot),
  marks: v.array(Mark),
  fields: v.array(TemplateField),
  createdAt: Time,
  updatedAt: Time,
});
export type Template = v.InferOutput<typeof Template>;

export const TemplateQuery = v.object({
  teamId: v.optional(v.pipe(Id, v.description('Only this team’s.'))),
});

export const NewTemplate = v.object({
  name: Name,
  envelopeId: Id,
  slots: v.optional(
    v.pipe(v.record(Id, SlotName), v.description('By participant id. The others stay fixed.')),
    {},
  ),
  teamId: v.nullish(v.pipe(Id, v.description('Makes it this team’s, and not personal.'))),
});

/** A slot needs a role and, to sign, a character. Anyone else is checked as in an envelope. */
export const TemplateParticipantInput = v.strictObject({
  ...ParticipantChanges.entries,
  id: v.optional(Id),
  slot: v.nullish(SlotName),
  email: v.nullish(v.string()),
  role: Participant.entries.role,
});
export type TemplateParticipantInput = v.InferOutput<typeof TemplateParticipantInput>;

/** Each list replaces the template's. A field that a PDF, the title or the message has stays. */
export const TemplateChanges = v.partial(
  v.object({
    revision: Revision,
    ...v.pick(NewTemplate, ['name', 'teamId']).entries,
    ...v.pick(NewEnvelope, ['title', 'message', 'ordering', 'reminderEveryDays']).entries,
    deadlineDays: v.nullable(v.pipe(Count, v.minValue(1), v.maxValue(MAX_DEADLINE_DAYS))),
    participants: v.pipe(v.array(TemplateParticipantInput), v.maxLength(MAX_PARTICIPANTS)),
    documentOrder: v.pipe(v.array(Id), v.maxLength(MAX_DOCUMENTS)),
    marks: v.array(Mark),
    fields: v.pipe(v.array(FieldSettings), v.maxLength(MAX_FIELDS)),
  }),
);
export type TemplateChanges = v.InferOutput<typeof TemplateChanges>;

const Typed = v.nullish(v.string());

/** As typed: what each must hold depends on the slot. */
export const SlotPerson = v.strictObject({
  email: Typed,
  name: Typed,
  expectedTaxId: Typed,
  representedTaxId: Typed,
  representedName: Typed,
});
export type SlotPerson = v.InferOutput<typeof SlotPerson>;

export const TemplateValues = v.object({
  values: v.optional(v.pipe(v.record(v.string(), v.string()), v.description('By field.')), {}),
});

/** What makes one envelope of a template. */
export const TemplateEntry = v.object({
  people: v.optional(v.pipe(v.record(v.string(), SlotPerson), v.description('By slot.')), {}),
  ...TemplateValues.entries,
});
export type TemplateEntry = v.InferOutput<typeof TemplateEntry>;

export const TemplateUse = v.object({
  ...TemplateEntry.entries,
  ...v.pick(NewEnvelope, ['externalId', 'sendMail']).entries,
  teamId: v.nullish(v.pipe(Id, v.description('Sends a personal template in this team’s name.'))),
  send: v.optional(v.pipe(v.boolean(), v.description('Without it, the envelope is a draft.'))),
  revision: Revision,
});

export const TemplateCheck = v.object({
  title: v.string(),
  message: v.nullable(v.string()),
  problems: v.array(
    v.object({
      field: v.pipe(v.string(), v.description('`people.<slot>.email` or `values.<field>`.')),
      message: v.string(),
    }),
  ),
});
export type TemplateCheck = v.InferOutput<typeof TemplateCheck>;

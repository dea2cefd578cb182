import * as v from 'valibot';
import {
  MAX_DOCUMENTS,
  MAX_EXTERNAL_ID_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_PARTICIPANTS,
  MAX_REMINDER_DAYS,
  MAX_TITLE_LENGTH,
} from '../limits';
import { EnvelopeDocument } from './document';
import { Count, Id, line, orBlank, paragraphs, Reason, Time } from './fields';
import { Mark } from './mark';
import { Participant } from './participant';
import { Signature } from './signature';

export const ORDERINGS = ['sequential', 'parallel'] as const;
export type Ordering = (typeof ORDERINGS)[number];

export const ENVELOPE_STATUSES = ['draft', 'in_progress', 'completed', 'voided'] as const;
export type EnvelopeStatus = (typeof ENVELOPE_STATUSES)[number];

export const INBOX_FILTERS = ['to_act', 'waiting', 'completed', 'drafts', 'voided'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

export const VOID_CAUSES = ['creator', 'rejection', 'deadline'] as const;
export type VoidCause = (typeof VOID_CAUSES)[number];

export const PERMISSIONS = [
  'read',
  /** See what only the sender's side does: links, deliveries and warnings. */
  'track',
  /** Change, send or delete a draft. */
  'edit',
  'comment',
  'sign',
  'approve',
  'reject',
  /** Void, remind, correct a participant, move the deadline. */
  'manage',
  'duplicate',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

export const Envelope = v.object({
  id: Id,
  revision: v.pipe(Count, v.description('Rises with every change to it or its parts.')),
  ownerId: Id,
  ownerName: v.string(),
  ownerEmail: v.string(),
  teamId: v.pipe(v.nullable(Id), v.description('The team that owns it. Only for its own side.')),
  teamName: v.pipe(v.nullable(v.string()), v.description('The team that it was sent for.')),
  teamLogoUrl: v.nullable(v.string()),
  assignee: v.pipe(
    v.nullable(v.object({ id: Id, name: v.string(), email: v.string() })),
    v.description('Who follows it up and gets its notices. Only for the sender’s side.'),
  ),
  externalId: v.pipe(v.nullable(v.string()), v.description('Only for the sender’s side.')),
  templateId: v.pipe(v.nullable(Id), v.description('Only for the sender’s side.')),
  bulkSendId: v.pipe(v.nullable(Id), v.description('Only for the sender’s side.')),
  sendMail: v.boolean(),
  title: v.string(),
  message: v.nullable(v.string()),
  ordering: v.picklist(ORDERINGS),
  status: v.picklist(ENVELOPE_STATUSES),
  voidReason: v.nullable(v.string()),
  voidCause: v.nullable(v.picklist(VOID_CAUSES)),
  voidedByName: v.pipe(
    v.nullable(v.string()),
    v.description('Who on the sender’s side voided it.'),
  ),
  replacedById: v.pipe(
    v.nullable(Id),
    v.description('The corrected copy that was sent in place of this voided one.'),
  ),
  deadlineAt: v.nullable(Time),
  reminderEveryDays: v.nullable(Count),
  lastRemindedAt: v.pipe(v.nullable(Time), v.description('When the creator last reminded.')),
  createdAt: Time,
  updatedAt: Time,
  sentAt: v.nullable(Time),
  completedAt: v.nullable(Time),
  voidedAt: v.nullable(Time),
  sealingHeldUp: v.pipe(
    v.boolean(),
    v.description('Making its signed files has failed, and is being tried again.'),
  ),
  documents: v.array(EnvelopeDocument),
  participants: v.array(Participant),
  signatures: v.array(Signature),
  marks: v.pipe(v.array(Mark), v.description('Where the signed PDFs show each signature.')),
  commentCount: Count,
  myAction: v.nullable(v.picklist(['sign', 'approve'])),
  myPermissions: v.pipe(
    v.array(v.picklist(PERMISSIONS)),
    v.description('What the caller may do now.'),
  ),
});
export type Envelope = v.InferOutput<typeof Envelope>;

export const NewEnvelope = v.object({
  title: line(MAX_TITLE_LENGTH),
  message: v.optional(orBlank(paragraphs(MAX_MESSAGE_LENGTH))),
  ordering: v.picklist(ORDERINGS),
  deadlineAt: v.nullish(v.pipe(Time, v.description('It is voided if unfinished by then.'))),
  reminderEveryDays: v.nullish(
    v.pipe(Count, v.minValue(1), v.maxValue(MAX_REMINDER_DAYS), v.description('Null for none.')),
  ),
  teamId: v.nullish(v.pipe(Id, v.description('Sends in this team’s name.'))),
  externalId: v.optional(
    v.pipe(orBlank(line(MAX_EXTERNAL_ID_LENGTH)), v.description('A program’s own name for it.')),
  ),
  sendMail: v.optional(
    v.pipe(v.boolean(), v.description('If false, Lacre mails its participants nothing about it.')),
  ),
});
export type NewEnvelope = v.InferOutput<typeof NewEnvelope>;

export const EnvelopeChanges = v.partial(
  v.object({
    ...NewEnvelope.entries,
    documentOrder: v.pipe(v.array(Id), v.maxLength(MAX_DOCUMENTS)),
    participantOrder: v.pipe(v.array(Id), v.maxLength(MAX_PARTICIPANTS)),
  }),
);
export type EnvelopeChanges = v.InferOutput<typeof EnvelopeChanges>;

export const SendRequest = v.object({
  revision: v.optional(v.pipe(Count, v.description('Sends only if the draft is still at it.'))),
});

export const ReasonRequest = v.object({ reason: Reason });

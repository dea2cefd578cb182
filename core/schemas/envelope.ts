import * as v from 'valibot';
import {
  MAX_DOCUMENTS,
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
  title: v.string(),
  message: v.nullable(v.string()),
  ordering: v.picklist(ORDERINGS),
  status: v.picklist(ENVELOPE_STATUSES),
  voidReason: v.nullable(v.string()),
  voidCause: v.nullable(v.picklist(VOID_CAUSES)),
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

export const InboxQuery = v.partial(
  v.object({ filter: v.picklist(INBOX_FILTERS), q: orBlank(line(200)), cursor: v.string() }),
);
export type InboxQuery = v.InferOutput<typeof InboxQuery>;

export const InboxPage = v.object({
  items: v.array(Envelope),
  nextCursor: v.nullable(v.string()),
  toActCount: v.pipe(Count, v.description('All that wait for the caller, whatever the query.')),
});
export type InboxPage = v.InferOutput<typeof InboxPage>;

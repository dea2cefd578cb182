import * as v from 'valibot';
import { MAX_EVENT_WAIT_SECONDS } from '../limits';
import { Count, Id, Time } from './fields';

export const EVENT_TYPES = [
  'sent',
  'viewed',
  'commented',
  'approved',
  'signed',
  'completed',
  'voided',
  'rejected',
  'sealed',
  'corrected',
  'observer_removed',
  'reminded',
  'rescheduled',
  'mail_undelivered',
  'duplicated',
  'account_closed',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

const Cursor = v.pipe(v.string(), v.digits(), v.maxLength(15));

/** An event as one reader's feed shows it. */
export const FeedEvent = v.object({
  id: Id,
  cursor: v.pipe(Cursor, v.description('Its place in the feed.')),
  envelopeId: Id,
  envelopeTitle: v.string(),
  type: v.picklist(EVENT_TYPES),
  actorId: v.pipe(v.nullable(Id), v.description('Null where the service itself acted.')),
  actorName: v.nullable(v.string()),
  subjectName: v.pipe(
    v.nullable(v.string()),
    v.description('Who was corrected, removed or not reached.'),
  ),
  reason: v.nullable(v.string()),
  documentId: v.nullable(Id),
  documentName: v.nullable(v.string()),
  page: v.nullable(Count),
  yourTurn: v.pipe(v.boolean(), v.description('This event called the reader to act.')),
  unread: v.boolean(),
  createdAt: Time,
});
export type FeedEvent = v.InferOutput<typeof FeedEvent>;

export const CHANGE_SUBJECTS = [
  'envelope',
  'feed',
  'account',
  'api_tokens',
  'webhooks',
  'teams',
  // Which envelopes the reader may open, or who follows them up, has changed for many at once.
  'access',
  'templates',
  'bulk_sends',
] as const;
export type ChangeSubject = (typeof CHANGE_SUBJECTS)[number];

/** Says that something which the reader can see is worth reading again. */
export const ChangeSignal = v.object({
  subject: v.picklist(CHANGE_SUBJECTS),
  envelopeId: v.nullable(Id),
  revision: v.pipe(
    v.nullable(Count),
    v.description('The envelope’s. Null where it was deleted, or the reader has lost access.'),
  ),
});
export type ChangeSignal = v.InferOutput<typeof ChangeSignal>;

export const FeedQuery = v.partial(
  v.object({
    since: Cursor,
    before: Cursor,
    changesSince: Cursor,
    wait: v.pipe(v.string(), v.toNumber(), v.minValue(0), v.maxValue(MAX_EVENT_WAIT_SECONDS)),
  }),
);

export const FeedPage = v.object({
  items: v.pipe(v.array(FeedEvent), v.description('Oldest first.')),
  cursor: v.pipe(v.string(), v.description('Pass as `since` for what follows.')),
  olderCursor: v.pipe(v.nullable(v.string()), v.description('Pass as `before` for older events.')),
  unreadCount: Count,
  changes: v.pipe(v.array(ChangeSignal), v.description('Empty without `changesSince`.')),
  changeCursor: v.pipe(v.string(), v.description('Pass as `changesSince` for what follows.')),
});
export type FeedPage = v.InferOutput<typeof FeedPage>;

export const FeedReadMark = v.object({
  cursor: Cursor,
  from: v.optional(
    v.pipe(Cursor, v.description('The oldest event to mark. Without it, all up to `cursor`.')),
  ),
});

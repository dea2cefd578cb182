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
  'reminded',
  'rescheduled',
  'mail_undelivered',
  'duplicated',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** An event as one reader's feed shows it. */
export const FeedEvent = v.object({
  id: Id,
  envelopeId: Id,
  envelopeTitle: v.string(),
  type: v.picklist(EVENT_TYPES),
  actorId: v.pipe(v.nullable(Id), v.description('Null where the service itself acted.')),
  actorName: v.nullable(v.string()),
  subjectName: v.pipe(v.nullable(v.string()), v.description('Who was corrected or not reached.')),
  reason: v.nullable(v.string()),
  documentId: v.nullable(Id),
  page: v.nullable(Count),
  yourTurn: v.pipe(v.boolean(), v.description('This event called the reader to act.')),
  unread: v.boolean(),
  createdAt: Time,
});
export type FeedEvent = v.InferOutput<typeof FeedEvent>;

const Cursor = v.pipe(v.string(), v.digits(), v.maxLength(15));

export const FeedQuery = v.partial(
  v.object({
    since: Cursor,
    before: Cursor,
    wait: v.pipe(v.string(), v.toNumber(), v.minValue(0), v.maxValue(MAX_EVENT_WAIT_SECONDS)),
  }),
);

export const FeedPage = v.object({
  items: v.pipe(v.array(FeedEvent), v.description('Oldest first.')),
  cursor: v.pipe(v.string(), v.description('Pass as `since` for what follows.')),
  olderCursor: v.pipe(v.nullable(v.string()), v.description('Pass as `before` for older events.')),
  unreadCount: Count,
});
export type FeedPage = v.InferOutput<typeof FeedPage>;

export const FeedReadMark = v.object({ cursor: Cursor });

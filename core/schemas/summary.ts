import * as v from 'valibot';
import { Envelope } from './envelope';
import { Count, Id, Time } from './fields';
import { EnvelopeQuery, InboxPage } from './inbox';
import { Participant } from './participant';

export const MAX_NAMED = 2;

/** However many they are, only the first two are named. */
const People = v.object({ names: v.array(v.string()), count: Count });
export type People = v.InferOutput<typeof People>;

/** What a list says of an envelope. It does not grow with the envelope's parts. */
export const EnvelopeSummary = v.object({
  ...v.pick(Envelope, [
    'id',
    'revision',
    'title',
    'status',
    'voidCause',
    'ownerId',
    'ownerName',
    'ownerEmail',
    'teamName',
    'teamLogoUrl',
    'bulkSendId',
    'sendMail',
    'lastRemindedAt',
    'updatedAt',
    'sentAt',
    'myAction',
  ]).entries,
  teamId: v.pipe(v.nullable(Id), v.description('The team that owns it. Only for its members.')),
  myRole: v.nullable(Participant.entries.role),
  myCharacter: Participant.entries.character,
  isMine: v.pipe(v.boolean(), v.description('The caller takes part in it or follows it up.')),
  isTracked: v.pipe(v.boolean(), v.description('The caller is on its sender’s side.')),
  participantCount: Count,
  signed: v.pipe(v.object({ done: Count, required: Count }), v.description('Of the signatories.')),
  awaited: v.pipe(
    v.object({ ...People.entries, notViewedCount: Count, lastViewedAt: v.nullable(Time) }),
    v.description('Whose turn it is. Nobody, while it is the caller’s.'),
  ),
  otherSide: v.pipe(People, v.description('The other signatories or, with none, anyone else.')),
  notAwaited: v.pipe(People, v.description('Those of the other side who are not awaited.')),
  keywords: v.pipe(
    v.array(v.string()),
    v.description('The addresses and tax IDs of those whom `otherSide` names.'),
  ),
  obstacle: v.pipe(
    v.nullable(
      v.object({
        name: v.string(),
        cause: v.picklist(['account_closed', 'mail_undelivered', 'rejected']),
      }),
    ),
    v.description('Who holds it up, or ended it. Only for the sender’s side.'),
  ),
  awaitsMail: v.pipe(
    v.boolean(),
    v.description('A mail to a participant is still queued. Only for the sender’s side.'),
  ),
});
export type EnvelopeSummary = v.InferOutput<typeof EnvelopeSummary>;

export const SummaryPage = v.object({ ...InboxPage.entries, items: v.array(EnvelopeSummary) });
export type SummaryPage = v.InferOutput<typeof SummaryPage>;

export const ChosenSummariesQuery = v.pick(EnvelopeQuery, ['ids', 'q']);

export const ChosenSummaries = v.object({
  items: v.pipe(v.array(EnvelopeSummary), v.description('Those that the caller can open.')),
  matchingIds: v.pipe(v.array(Id), v.description('Those of them that `q` finds. None without it.')),
  toActCount: InboxPage.entries.toActCount,
});
export type ChosenSummaries = v.InferOutput<typeof ChosenSummaries>;

import * as v from 'valibot';
import { MAX_EXTERNAL_ID_LENGTH } from '../limits';
import { Envelope, INBOX_FILTERS } from './envelope';
import { Count, Id, line, orBlank, Time } from './fields';

/** Chosen ids travel in an address, and proxies refuse one of over 8 KB. */
export const MAX_CHOSEN_ENVELOPES = 200;
export const MAX_SEARCH_LENGTH = 200;

const Search = orBlank(line(MAX_SEARCH_LENGTH));

/** A bare day is Mexico City's, which keeps one offset all year. */
function timeOrDay(timeOfDay: string, description: string): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.description(`${description} A time, or a whole day in Mexico City.`),
    v.transform(typed => typed.replace(/^\d{4}-\d\d-\d\d$/, `$&T${timeOfDay}-06:00`)),
    Time,
  );
}

/** Which envelopes a list or an export holds. Each field narrows what the others select. */
export const EnvelopeQuery = v.partial(
  v.object({
    teamId: v.pipe(Id, v.description('This team’s envelopes, as far as the caller’s role sees.')),
    filter: v.picklist(INBOX_FILTERS),
    q: Search,
    from: timeOrDay('00:00:00.000', 'Sent then or later.'),
    to: timeOrDay('23:59:59.999', 'Sent then or earlier.'),
    senderId: v.pipe(Id, v.description('The envelope’s `ownerId`.')),
    externalId: orBlank(line(MAX_EXTERNAL_ID_LENGTH)),
    bulkSendId: Id,
    ids: v.pipe(
      v.string(),
      v.description(`Up to ${MAX_CHOSEN_ENVELOPES} ids, with commas between them.`),
      v.transform(typed => typed.split(',').map(id => id.trim())),
      v.array(Id),
      v.maxLength(MAX_CHOSEN_ENVELOPES),
    ),
  }),
);
export type EnvelopeQuery = v.InferOutput<typeof EnvelopeQuery>;
export type EnvelopeQueryInput = v.InferInput<typeof EnvelopeQuery>;

export const InboxQuery = v.object({ ...EnvelopeQuery.entries, cursor: v.optional(v.string()) });
export type InboxQuery = v.InferOutput<typeof InboxQuery>;

/** A list goes from its latest envelope back, by this time. */
export function sortedBy({ from, to }: Pick<EnvelopeQuery, 'from' | 'to'>): 'sentAt' | 'updatedAt' {
  return from || to ? 'sentAt' : 'updatedAt';
}

/** Asks for those that follow this envelope. Cursors compare as text, the latest greatest. */
export function cursorOf(time: string | null, id: string): string {
  return `${time}_${id}`;
}

export const INBOX_PAGE_SIZE = 25;

export const InboxPage = v.object({
  items: v.array(Envelope),
  nextCursor: v.nullable(v.string()),
  toActCount: v.pipe(Count, v.description('All that wait for the caller, whatever the query.')),
});
export type InboxPage = v.InferOutput<typeof InboxPage>;

export const SendersQuery = v.pick(EnvelopeQuery, ['teamId']);

export const Sender = v.object({ id: Id, name: v.string(), email: v.string() });
export type Sender = v.InferOutput<typeof Sender>;

export const ContactsQuery = v.partial(
  v.object({
    q: Search,
    teamId: v.pipe(Id, v.description('The team that the next envelope is for.')),
  }),
);

/** Someone as they were last sent to. */
export const Contact = v.object({
  email: v.string(),
  name: v.string(),
  taxId: v.nullable(v.string()),
});
export type Contact = v.InferOutput<typeof Contact>;

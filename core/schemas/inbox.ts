import * as v from 'valibot';
import { Envelope, INBOX_FILTERS } from './envelope';
import { Count, line, orBlank } from './fields';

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

import * as v from 'valibot';
import { Count, Id } from './fields';

export const MONTHS_SHOWN = 12;

export const Month = v.pipe(
  v.string(),
  v.regex(/^2\d{3}-(0[1-9]|1[0-2])$/),
  v.description('A month in Mexico City, such as 2027-01.'),
);

export const UsageQuery = v.object({ month: v.optional(Month) });

export const UsageCounts = v.object({
  envelopes: v.pipe(Count, v.description('Those sent.')),
  timestamps: Count,
  records: v.pipe(Count, v.description('NOM-151 conservation records.')),
});
export type UsageCounts = v.InferOutput<typeof UsageCounts>;

export const Usage = v.object({
  month: Month,
  ...UsageCounts.entries,
  bySender: v.array(
    v.object({ senderId: Id, name: v.string(), email: v.string(), ...UsageCounts.entries }),
  ),
  months: v.pipe(
    v.array(v.object({ month: Month, ...UsageCounts.entries })),
    v.description(`The last ${MONTHS_SHOWN} months, ending with the present one.`),
  ),
  pendingRecords: v.pipe(Count, v.description('What the envelopes under way have yet to buy.')),
  monthlyRecordLimit: v.nullable(Count),
  recordsLeft: v.pipe(
    v.nullable(Count),
    v.description('What can still be sent in the present month. Null without a budget.'),
  ),
});
export type Usage = v.InferOutput<typeof Usage>;

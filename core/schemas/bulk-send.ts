import * as v from 'valibot';
import { NewEnvelope } from './envelope';
import { Count, Id, Time } from './fields';
import { SlotPerson, TemplateDocument } from './template';

/** How many problems, and how many warnings, a reply lists. */
export const MAX_LISTED_PROBLEMS = 1000;
/** Rows that have not gone are deleted once their batch has lain still this long. */
export const UNSENT_ROW_DAYS = 7;

export const BULK_SEND_STATUSES = [
  'has_problems',
  'ready',
  'sending',
  /** Someone asked. `send` goes on from there. */
  'stopped',
  /** It could not go on, for its `haltReason`. `send` tries again. */
  'halted',
  'done',
  /** Its unsent rows have been deleted. */
  'discarded',
] as const;
export type BulkSendStatus = (typeof BULK_SEND_STATUSES)[number];

export const RowProblem = v.object({
  row: v.pipe(v.nullable(Count), v.description('The number that the spreadsheet shows.')),
  column: v.pipe(v.nullable(v.string()), v.description('Its heading in the sheet.')),
  message: v.string(),
});
export type RowProblem = v.InferOutput<typeof RowProblem>;

export const ROW_WARNING_KINDS = ['repeated', 'already_sent', 'tax_id', 'hourly_limit'] as const;

export const RowWarning = v.object({ kind: v.picklist(ROW_WARNING_KINDS), ...RowProblem.entries });
export type RowWarning = v.InferOutput<typeof RowWarning>;

export const BulkSendSummary = v.object({
  id: Id,
  templateId: Id,
  templateName: v.string(),
  teamId: v.nullable(Id),
  fileName: v.string(),
  status: v.picklist(BULK_SEND_STATUSES),
  isMine: v.pipe(v.boolean(), v.description('A team’s managers can only follow and stop it.')),
  rowCount: Count,
  sentCount: Count,
  skippedCount: v.pipe(Count, v.description('Rows left out as repeated or already sent.')),
  haltReason: v.pipe(v.nullable(v.string()), v.description('An error’s code or reason.')),
  haltMessage: v.nullable(v.string()),
  resumesAt: v.pipe(v.nullable(Time), v.description('When a halted one goes on by itself.')),
  createdAt: Time,
  startedAt: v.nullable(Time),
  updatedAt: Time,
});
export type BulkSendSummary = v.InferOutput<typeof BulkSendSummary>;

export const BulkSend = v.object({
  ...BulkSendSummary.entries,
  documents: v.array(TemplateDocument),
  firstRow: v.pipe(v.nullable(Count), v.description('Of those that have not gone.')),
  lastRow: v.nullable(Count),
  recordsPerEnvelope: Count,
  recordCount: v.pipe(Count, v.description('The paid NOM-151 records that all its rows take.')),
  problems: v.pipe(v.array(RowProblem), v.description(`The first ${MAX_LISTED_PROBLEMS}.`)),
  problemCount: Count,
  problemRowCount: Count,
  warnings: v.pipe(v.array(RowWarning), v.description('They stop nothing. Empty once it starts.')),
  warningCount: Count,
  repeatedCount: v.pipe(Count, v.description('The rows that `skipRepeated` would leave out.')),
});
export type BulkSend = v.InferOutput<typeof BulkSend>;

export const BulkSendQuery = v.object({ templateId: v.optional(Id) });

/** One that goes on after a stop keeps whichever is not given. */
export const BulkSendRequest = v.object({
  skipRepeated: v.optional(
    v.pipe(v.boolean(), v.description('Leaves out rows that are repeated or already sent.')),
  ),
  sendMail: NewEnvelope.entries.sendMail,
});

/** A row that has not gone, as it will. A value that has a problem is blank. */
export const BulkSendRow = v.object({
  row: Count,
  previousRow: v.nullable(Count),
  nextRow: v.nullable(Count),
  title: v.string(),
  message: v.nullable(v.string()),
  people: v.record(v.string(), SlotPerson),
  values: v.record(v.string(), v.string()),
});
export type BulkSendRow = v.InferOutput<typeof BulkSendRow>;

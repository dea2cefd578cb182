import type { SheetProblem } from '@core/fields/sheet';
import { MAX_BULK_RECIPIENTS_AN_HOUR } from '@core/limits';
import type { Locale, Translated } from '@core/locale';
import { ERROR_MESSAGES } from '@core/messages/errors';
import { BATCH_MESSAGES, HALT_MESSAGES } from '@core/messages/templates';
import { recordsOf } from '@core/rules/cost';
import type { Caller } from '@core/rules/state';
import {
  MAX_LISTED_PROBLEMS,
  type BulkSend,
  type BulkSendSummary,
  type RowWarning,
} from '@core/schemas/bulk-send';
import type { Database } from '@server/platform/database/database';
import type { Services } from '@server/platform/services';
import type { BatchRow, Findings } from '@server/schema/template-rows';
import { presentTemplateDocument } from '@server/store/templates/present-template';
import { contentOf } from '@server/store/templates/stored-batch';
import { budgetProblems } from './batch-budget';
import { findRepeatedRows, type RepeatedRow } from './repeated-rows';

interface Reader {
  services: Services;
  caller: Caller;
  locale: Locale;
}

type Warning = SheetProblem & Pick<RowWarning, 'kind'>;

const NOTHING_FOUND = {
  problems: [],
  problemCount: 0,
  problemRowCount: 0,
  warnings: [],
  warningCount: 0,
  repeatedCount: 0,
};
type Review = Pick<BulkSend, keyof typeof NOTHING_FOUND | 'status'>;

function haltMessageOf({
  haltReason,
  refusedRow,
}: Pick<BatchRow, 'haltReason' | 'refusedRow'>): Translated | null {
  if (haltReason === 'sheet_has_problems' && refusedRow)
    return BATCH_MESSAGES.refusedRow(refusedRow);
  return haltReason && (HALT_MESSAGES[haltReason] ?? ERROR_MESSAGES[haltReason]);
}

export function presentSummary(
  batch: Omit<BatchRow, 'contentJson' | 'findingsJson' | 'step' | 'skipRepeated' | 'sendMail'>,
  { caller, locale }: Reader,
): BulkSendSummary {
  return {
    id: batch.id,
    templateId: batch.templateId,
    templateName: batch.templateName,
    teamId: batch.teamId,
    fileName: batch.fileName,
    status: batch.status,
    isMine: batch.ownerId === caller.id,
    rowCount: batch.rowCount,
    sentCount: batch.sentCount,
    skippedCount: batch.skippedCount,
    haltReason: batch.haltReason,
    haltMessage: haltMessageOf(batch)?.[locale] ?? null,
    resumesAt: batch.resumesAt,
    createdAt: batch.createdAt,
    startedAt: batch.startedAt,
    updatedAt: batch.updatedAt,
  };
}

function warnOfRepeat({ row, sameAs }: RepeatedRow): Warning {
  return sameAs === null
    ? { kind: 'already_sent', row, column: null, message: BATCH_MESSAGES.alreadySent }
    : { kind: 'repeated', row, column: null, message: BATCH_MESSAGES.repeated(sameAs) };
}

function warnOfLimit(batch: BatchRow): Warning[] {
  const people = batch.rowCount * contentOf(batch).participants.length;
  if (people <= MAX_BULK_RECIPIENTS_AN_HOUR) return [];
  return [{ kind: 'hourly_limit', row: null, column: null, message: BATCH_MESSAGES.overAnHour }];
}

/** What the check found, with what depends on the moment: the budget, and what has been sent. */
async function review(
  database: Database,
  batch: BatchRow,
  found: Findings,
  reader: Reader,
): Promise<Review> {
  const listed = <Item extends SheetProblem>(items: Item[]): (Item & { message: string })[] =>
    items
      .sort((a, b) => (a.row ?? 0) - (b.row ?? 0))
      .slice(0, MAX_LISTED_PROBLEMS)
      .map(item => ({ ...item, message: item.message[reader.locale] }));

  const repeated = await findRepeatedRows(database, batch.id);
  const newRows = batch.rowCount - repeated.length;
  const overBudget = await budgetProblems(database, batch, newRows, reader.services.clock());
  const warnings = [...warnOfLimit(batch), ...repeated.map(warnOfRepeat)];
  const ofTaxIds = found.taxIdWarnings.map((each): Warning => ({ kind: 'tax_id', ...each }));
  return {
    status: overBudget.length > 0 ? 'has_problems' : batch.status,
    problems: listed([...overBudget, ...found.problems]),
    problemCount: overBudget.length + found.problemCount,
    problemRowCount: found.problemRowCount,
    warnings: listed([...warnings, ...ofTaxIds]),
    warningCount: warnings.length + found.taxIdWarningCount,
    repeatedCount: repeated.length,
  };
}

export async function presentBulkSend(
  database: Database,
  batch: BatchRow,
  reader: Reader,
): Promise<BulkSend> {
  const content = contentOf(batch);
  const found = JSON.parse(batch.findingsJson ?? 'null') as Findings | null;
  const unsent = database
    .selectFrom('unsentRows')
    .select('rowNumber')
    .where('bulkSendId', '=', batch.id)
    .limit(1);
  const first = await unsent.orderBy('rowNumber').executeTakeFirst();
  const last = await unsent.orderBy('rowNumber', 'desc').executeTakeFirst();
  return {
    ...presentSummary(batch, reader),
    documents: content.documents.map(presentTemplateDocument),
    firstRow: first?.rowNumber ?? null,
    lastRow: last?.rowNumber ?? null,
    recordsPerEnvelope: recordsOf(content),
    recordCount: recordsOf(content) * (batch.rowCount - batch.skippedCount),
    ...(found ? await review(database, batch, found, reader) : NOTHING_FOUND),
  };
}

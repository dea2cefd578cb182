import type { SheetProblem } from '@core/fields/sheet';
import { BATCH_MESSAGES } from '@core/messages/templates';
import { recordsOf } from '@core/rules/cost';
import type { Database } from '@server/platform/database/database';
import type { BatchRow } from '@server/schema/template-rows';
import { recordsLeft } from '@server/store/teams/budget';
import { contentOf } from '@server/store/templates/stored-batch';

/** One problem if the team cannot pay for this many rows now. It reserves nothing. */
export async function budgetProblems(
  database: Database,
  batch: BatchRow,
  rowCount: number,
  now: Date,
): Promise<SheetProblem[]> {
  const left = await recordsLeft(database, batch.teamId, now);
  const needed = rowCount * recordsOf(contentOf(batch));
  if (left === null || needed <= left) return [];
  return [{ row: null, column: null, message: BATCH_MESSAGES.overBudget(needed, left) }];
}

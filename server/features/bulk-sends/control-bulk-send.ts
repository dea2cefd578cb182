import { LacreError } from '@core/errors';
import type { CallersWrite } from '@server/consequences/change-envelope';
import type { Handler } from '@server/http/handler';
import { inTransaction } from '@server/http/idempotency';
import type { Database } from '@server/platform/database/database';
import type { BatchRow } from '@server/schema/template-rows';
import { ensureMaySend } from '@server/store/accounts/ensure-sender';
import {
  admitToBatch,
  discardBatch,
  lockBatch,
  setBatchStatus,
  signalBatch,
} from '@server/store/templates/stored-batch';
import { budgetProblems } from './batch-budget';
import { queueStep } from './batch-steps';
import { presentBulkSend } from './present-bulk-send';
import { findRepeatedRows } from './repeated-rows';

async function takeBatch({ transaction, caller }: CallersWrite, id: string): Promise<BatchRow> {
  return admitToBatch(transaction, caller, await lockBatch(transaction, id));
}

/** Returns how many there were. */
async function dropRepeatedRows(transaction: Database, bulkSendId: string): Promise<number> {
  const numbers = (await findRepeatedRows(transaction, bulkSendId)).map(({ row }) => row);
  const rows = transaction.deleteFrom('unsentRows').where('bulkSendId', '=', bulkSendId);
  if (numbers.length > 0) await rows.where('rowNumber', 'in', numbers).execute();
  return numbers.length;
}

/** Starts a batch, or goes on with it. For one that is on its way or done, it does nothing. */
export const startBulkSend: Handler<'startBulkSend'> = inTransaction(async call => {
  const { services, transaction, caller, params, body } = call;
  const batch = await takeBatch(call, params.id);
  const { status } = batch;
  if (batch.ownerId !== caller.id) throw new LacreError('forbidden');
  if (status === 'has_problems') throw new LacreError('sheet_has_problems');
  if (status === 'discarded') throw new LacreError('bulk_send_discarded');
  if (status === 'sending' || status === 'done') return presentBulkSend(transaction, batch, call);

  await ensureMaySend(call, batch.teamId);
  const skipRepeated = Number(body.skipRepeated ?? batch.skipRepeated);
  const dropped = skipRepeated ? await dropRepeatedRows(transaction, batch.id) : 0;
  const skippedCount = batch.skippedCount + dropped;
  const unsentCount = batch.rowCount - batch.sentCount - skippedCount;
  const [overBudget] = await budgetProblems(transaction, batch, unsentCount, services.clock());
  if (overBudget) throw new LacreError('budget_exceeded');

  const started = await setBatchStatus(call, batch, {
    status: 'sending',
    startedAt: batch.startedAt ?? services.clock().toISOString(),
    sendMail: Number(body.sendMail ?? batch.sendMail),
    skipRepeated,
    skippedCount,
    findingsJson: null,
  });
  await queueStep(call, started);
  await signalBatch(call, started);
  return presentBulkSend(transaction, started, call);
});

/** Rows go out under the batch's lock, so none follows this reply. */
export const stopBulkSend: Handler<'stopBulkSend'> = inTransaction(async call => {
  let batch = await takeBatch(call, call.params.id);
  if (batch.status === 'sending' || batch.resumesAt) {
    batch = await setBatchStatus(call, batch, { status: 'stopped' });
    await signalBatch(call, batch);
  }
  return presentBulkSend(call.transaction, batch, call);
});

export const discardBulkSend: Handler<'discardBulkSend'> = inTransaction(async call => {
  const batch = await takeBatch(call, call.params.id);
  await discardBatch(call, batch);
  await signalBatch(call, batch);
});

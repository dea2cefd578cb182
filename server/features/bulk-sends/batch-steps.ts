import { LacreError } from '@core/errors';
import { runTransaction } from '@server/platform/database/run-transaction';
import type { JobPayloads } from '@server/platform/jobs/job-queue';
import type { Services } from '@server/platform/services';
import { later } from '@server/platform/time';
import type { BatchRow } from '@server/schema/template-rows';
import {
  lockBatch,
  saveBatch,
  setBatchStatus,
  signalBatch,
} from '@server/store/templates/stored-batch';
import { holdFiles, type Write } from '@server/store/templates/template-files';

const PROGRESS_EVERY_MS = 1000;

export type Step = JobPayloads['send-rows'];

export function queueStep({ services, transaction }: Write, batch: BatchRow): Promise<void> {
  const { id: bulkSendId, step, ownerId: accountId, resumesAt } = batch;
  const runAt = resumesAt ? new Date(resumesAt) : undefined;
  return services.jobs.enqueue(
    transaction,
    'send-rows',
    { bulkSendId, step },
    { accountId, runAt },
  );
}

/** Works under the batch's lock. It answers false, and does nothing, if the batch has moved on. */
export function inStep(
  services: Services,
  { bulkSendId, step }: Step,
  work: (write: Write, batch: BatchRow) => Promise<unknown>,
): Promise<boolean> {
  return runTransaction(services.database, async transaction => {
    const batch = await lockBatch(transaction, bulkSendId);
    if (batch?.step !== step) return false;
    await work({ services, transaction }, batch);
    return true;
  });
}

/** Queues the next step, or finishes the batch. */
export async function endStep(write: Write, batch: BatchRow): Promise<void> {
  if (batch.sentCount + batch.skippedCount >= batch.rowCount) {
    await holdFiles(write, batch.id, []);
    return signalBatch(write, await setBatchStatus(write, batch, { status: 'done' }));
  }
  const now = write.services.clock().toISOString();
  const isNews = later(batch.updatedAt, PROGRESS_EVERY_MS) <= now;
  const next = { step: batch.step + 1, updatedAt: isNews ? now : batch.updatedAt };
  await queueStep(write, await saveBatch(write.transaction, batch, next));
  if (isNews) await signalBatch(write, batch);
}

/** A refusal that says when to try again, as the hourly limit does, is waited out. */
export async function haltStep(
  services: Services,
  step: Step,
  error: unknown,
  refusedRow?: number,
): Promise<void> {
  const { problem, details } =
    error instanceof LacreError ? error : new LacreError('internal_error');
  const wait = details.retryAfterSeconds;
  await inStep(services, step, async (write, batch) => {
    const halted = await setBatchStatus(write, batch, {
      status: 'halted',
      // To someone who has left it, a team is not found.
      haltReason: problem === 'not_found' ? 'forbidden' : problem,
      refusedRow: refusedRow ?? batch.refusedRow,
      resumesAt: wait === undefined ? null : later(services.clock(), wait * 1000),
    });
    if (halted.resumesAt) await queueStep(write, halted);
    await signalBatch(write, halted);
  });
}

export async function resumeStep(write: Write, batch: BatchRow): Promise<void> {
  const fields = { status: 'sending', step: batch.step } as const;
  await signalBatch(write, await setBatchStatus(write, batch, fields));
}

import { ERROR_STATUS, LacreError } from '@core/errors';
import type { TemplateEntry } from '@core/schemas/template';
import { readEntry } from '@core/templates/read-entry';
import type { Job } from '@server/platform/jobs/job';
import type { Services } from '@server/platform/services';
import type { BatchRow, TemplateContent, UnsentRow } from '@server/schema/template-rows';
import { contentOf, findBatch } from '@server/store/templates/stored-batch';
import { fillDocuments } from '@server/workflows/fill-template';
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { endStep, haltStep, inStep, resumeStep, type Step } from './batch-steps';
import { nextRows } from './next-rows';
import { sendRow, type FilledRow } from './send-row';

/** One row is drawn while those before it are synced to storage. */
const ROWS_FILLED_AT_ONCE = 3;

function isRefusal(error: unknown): error is LacreError {
  return error instanceof LacreError && ERROR_STATUS[error.code] < 500;
}

/** Null if the row is refused after all: its file may be too large, or a later release stricter. */
async function fillRow(
  services: Services,
  batch: BatchRow,
  content: TemplateContent,
  { entryJson, ...row }: UnsentRow,
): Promise<FilledRow | null> {
  const entry = readEntry(content, JSON.parse(entryJson) as TemplateEntry);
  if (entry.problems.length > 0) return null;
  try {
    const call = { services, caller: { id: batch.ownerId } };
    return { ...row, ...entry, documents: await fillDocuments(call, content, entry.values) };
  } catch (error) {
    if (isRefusal(error) && error.code !== 'hash_mismatch') return null;
    throw error;
  }
}

async function runStep(services: Services, step: Step): Promise<void> {
  const batch = await findBatch(services.database, step.bulkSendId);
  if (batch?.step !== step.step) return;
  if (batch.resumesAt) await inStep(services, step, resumeStep);

  const content = contentOf(batch);
  const rows = await nextRows(services, batch);
  const limit = pLimit({ concurrency: ROWS_FILLED_AT_ONCE, rejectOnClear: true });
  // Later rows are filled while earlier ones are sent.
  const filling = rows.map(row => limit(() => fillRow(services, batch, content, row)));
  const settled = Promise.allSettled(filling);
  try {
    for (const [index, { rowNumber }] of rows.entries()) {
      const row = await filling[index];
      if (!row) {
        return await haltStep(services, step, new LacreError('sheet_has_problems'), rowNumber);
      }
      const start = performance.now();
      const isInStep = await inStep(services, step, (write, locked) =>
        sendRow(write, locked, content, row),
      );
      if (!isInStep) return;
      // Rests as long as it worked, which leaves the database to those who are waiting for a reply.
      await sleep(performance.now() - start);
    }
  } finally {
    limit.clearQueue();
    await settled;
  }
  await inStep(services, step, endStep);
}

export const sendRows: Job<'send-rows'> = {
  kind: 'send-rows',
  concurrency: 2,
  concurrencyPerAccount: 1,
  // About ten minutes of tries.
  maxAttempts: 15,

  run: (services, step) =>
    runStep(services, step).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      return haltStep(services, step, error);
    }),

  giveUp: haltStep,
};

import { ERROR_STATUS, LacreError } from '@core/errors';
import { MAX_PDF_BYTES } from '@core/limits';
import type { TemplateEntry } from '@core/schemas/template';
import { readEntry } from '@core/templates/read-entry';
import type { Job } from '@server/platform/jobs/job';
import { hasBacklog } from '@server/platform/jobs/job-table';
import type { Services } from '@server/platform/services';
import type { BatchRow } from '@server/schema/template-rows';
import { contentOf, findBatch } from '@server/store/templates/stored-batch';
import { fillDocuments } from '@server/workflows/fill-template';
import { setTimeout as sleep } from 'node:timers/promises';
import { endStep, haltStep, inStep, resumeStep, type Step } from './batch-steps';
import { sendRow, type FilledRow } from './send-row';

/** A step is short, so that accounts take turns and a stop wastes little. */
const ROWS_PER_STEP = 25;
const BYTES_PER_STEP = MAX_PDF_BYTES;

const MAX_WAITING_MAILS = 25;
const MAIL_POLL_MS = 50;
const MAIL_POLLS = 40;

/** A batch keeps pace with its mail, or its sender's next envelope would queue behind thousands. */
async function waitForMail({ database, clock }: Services, accountId: string): Promise<boolean> {
  for (let poll = 0; poll < MAIL_POLLS; poll++) {
    const mail = { kind: 'send-envelope-mail', now: clock() };
    if (!(await hasBacklog(database, mail, accountId, MAX_WAITING_MAILS))) return true;
    await sleep(MAIL_POLL_MS);
  }
  return false;
}

async function fillNextRows(services: Services, batch: BatchRow): Promise<FilledRow[]> {
  const content = contentOf(batch);
  const bytesPerRow = content.documents.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const fullStep = Math.min(Math.ceil(BYTES_PER_STEP / bytesPerRow), ROWS_PER_STEP);
  const rows = await services.database
    .selectFrom('unsentRows')
    .select(['rowNumber', 'entryJson', 'entrySha256'])
    .where('bulkSendId', '=', batch.id)
    .orderBy('rowNumber')
    .limit((await waitForMail(services, batch.ownerId)) ? fullStep : 1)
    .execute();
  const entries = rows.map(({ entryJson, ...row }) => ({
    ...row,
    ...readEntry(content, JSON.parse(entryJson) as TemplateEntry),
  }));
  return fillDocuments({ services, caller: { id: batch.ownerId } }, content, entries);
}

async function runStep(services: Services, step: Step): Promise<void> {
  const batch = await findBatch(services.database, step.bulkSendId);
  if (batch?.step !== step.step) return;
  if (batch.resumesAt) await inStep(services, step, resumeStep);

  const content = contentOf(batch);
  for (const row of await fillNextRows(services, batch)) {
    const start = performance.now();
    const isInStep = await inStep(services, step, (write, locked) =>
      sendRow(write, locked, content, row),
    );
    if (!isInStep) return;
    // Rests as long as it worked, which leaves the database to those who are waiting for a reply.
    await sleep(performance.now() - start);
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
      const isRefusal = error instanceof LacreError && ERROR_STATUS[error.code] < 500;
      if (!isRefusal) throw error;
      return haltStep(services, step, error);
    }),

  giveUp: haltStep,
};

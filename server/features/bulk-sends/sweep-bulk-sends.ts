import { UNSENT_ROW_DAYS } from '@core/schemas/bulk-send';
import type { Job } from '@server/platform/jobs/job';
import { DAY_MS, HOUR_MS, later } from '@server/platform/time';
import { discardBatch, signalBatch } from '@server/store/templates/stored-batch';
import { inStep } from './batch-steps';

/** Rows hold the details of people who may never hear of Lacre, so forgotten ones are deleted. */
export const sweepBulkSends: Job<'sweep-bulk-sends'> = {
  kind: 'sweep-bulk-sends',
  everyMs: HOUR_MS,
  async run(services) {
    const forgotten = await services.database
      .selectFrom('bulkSends')
      .select(['id as bulkSendId', 'step'])
      .where('status', 'in', ['has_problems', 'ready', 'stopped', 'halted'])
      .where('updatedAt', '<', later(services.clock(), -UNSENT_ROW_DAYS * DAY_MS))
      .where('resumesAt', 'is', null)
      .execute();
    for (const step of forgotten) {
      await inStep(services, step, async (write, batch) => {
        await discardBatch(write, batch);
        await signalBatch(write, batch);
      });
    }
  },
};

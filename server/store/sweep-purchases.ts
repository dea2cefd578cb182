import { systemClock } from '@core/clock';
import type { Job } from '@server/platform/jobs/job';
import { DAY_MS, later, MINUTE_MS } from '@server/platform/time';

/**
 * A time stamp stands for the time of signing, so one bought for a signature that was never
 * finished is dropped after a day. What was bought for a seal waits until the seal is made.
 */
export const sweepPurchases: Job<'sweep-purchases'> = {
  kind: 'sweep-purchases',
  everyMs: 10 * MINUTE_MS,
  async run({ database, clock }) {
    await database
      .deleteFrom('purchases')
      .where('boughtAt', '<', later(clock(), -DAY_MS))
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('documents')
              .select('id')
              .whereRef('documents.id', '=', 'purchases.subjectId')
              .where('signedStorageKey', 'is', null),
          ),
        ),
      )
      .execute();
    const now = systemClock().toISOString();
    await database.deleteFrom('claims').where('leasedUntil', '<', now).execute();
  },
};

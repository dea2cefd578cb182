import type { Clock } from '@core/clock';
import { LacreError } from '@core/errors';
import { createHash } from 'node:crypto';
import type { Database } from './database/database';
import type { Job } from './jobs/job';

export interface Limit {
  max: number;
  windowMs: number;
}

export interface Limiter {
  /** Counts one use across all servers, and throws `rate_limited` past the limit. */
  hit(key: string, limit: Limit): Promise<void>;
}

export function createLimiter(database: Database, clock: Clock): Limiter {
  return {
    async hit(name, { max, windowMs }) {
      const now = clock();
      const nextReset = new Date(now.getTime() + windowMs).toISOString();
      // Names hold e-mails and network addresses, which this table has no need to know.
      const key = createHash('sha256').update(name).digest('base64url');
      const { hits, resetsAt } = await database
        .insertInto('rateLimits')
        .values({ key, hits: 1, resetsAt: nextReset })
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet(row => {
            const lapsed = row.case().when('rateLimits.resetsAt', '<=', now.toISOString());
            return {
              hits: lapsed
                .then(1)
                .else(row('rateLimits.hits', '+', 1))
                .end(),
              resetsAt: lapsed.then(nextReset).else(row.ref('rateLimits.resetsAt')).end(),
            };
          }),
        )
        .returning(['hits', 'resetsAt'])
        .executeTakeFirstOrThrow();
      if (hits <= max) return;
      const retryAfterSeconds = Math.ceil((Date.parse(resetsAt) - now.getTime()) / 1000);
      throw new LacreError('rate_limited', { retryAfterSeconds });
    },
  };
}

export const sweepRateLimits: Job = {
  kind: 'sweep-rate-limits',
  everyMs: 60 * 60 * 1000,
  async run({ database, clock }) {
    await database.deleteFrom('rateLimits').where('resetsAt', '<', clock().toISOString()).execute();
  },
};

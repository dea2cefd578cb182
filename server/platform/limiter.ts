import type { Clock } from '@core/clock';
import { LacreError } from '@core/errors';
import { createHash } from 'node:crypto';
import type { Database } from './database/database';

export interface Limit {
  max: number;
  windowMs: number;
}

interface HitOptions {
  /** One unless given. */
  uses?: number;
  /** The uses then count only if it commits. */
  transaction?: Database;
}

export interface Limiter {
  /** Counts uses across all servers, and throws `rate_limited` past the limit. */
  hit(key: string, limit: Limit, options?: HitOptions): Promise<void>;
}

export function createLimiter(database: Database, clock: Clock): Limiter {
  return {
    async hit(name, { max, windowMs }, { uses = 1, transaction = database } = {}) {
      const now = clock();
      const nextReset = new Date(now.getTime() + windowMs).toISOString();
      // Names hold e-mails and network addresses, which this table has no need to know.
      const key = createHash('sha256').update(name).digest('base64url');
      const { hits, resetsAt } = await transaction
        .insertInto('rateLimits')
        .values({ key, hits: uses, resetsAt: nextReset })
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet(row => {
            const lapsed = row.case().when('rateLimits.resetsAt', '<=', now.toISOString());
            return {
              hits: lapsed
                .then(uses)
                .else(row('rateLimits.hits', '+', uses))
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

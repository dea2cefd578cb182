import type { Clock } from '@core/clock';
import { LacreError } from '@core/errors';
import assert from 'node:assert';
import { createHash } from 'node:crypto';
import { compiledOnce } from './database/compiled-once';
import type { Database } from './database/database';
import { createOneAtATime, type OneAtATime } from './one-at-a-time';
import { later } from './time';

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
  /** Counts uses across all servers, and refuses none. */
  count(
    key: string,
    windowMs: number,
    options?: HitOptions,
  ): Promise<{ hits: number; resetsAt: string }>;
  /** Counts, and throws `rate_limited` past the limit. Returns the uses so far. */
  hit(key: string, limit: Limit, options?: HitOptions): Promise<number>;
  /** Takes back one use that came to nothing. */
  refund(key: string): Promise<void>;
  /**
   * For transactions that would queue for the same rows. They wait on this server instead, where
   * they hold none of the connections that everyone else needs.
   */
  oneAtATime: OneAtATime;
}

/** Keys hold e-mails and network addresses, which the table has no need to know. */
const hashKey = (key: string): string => createHash('sha256').update(key).digest('base64url');

const addUses = compiledOnce(
  (database, key: string, uses: number, now: string, nextReset: string) =>
    database
      .insertInto('rateLimits')
      .values({ key, hits: uses, resetsAt: nextReset })
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet(row => {
          const lapsed = row.case().when('rateLimits.resetsAt', '<=', now);
          return {
            hits: lapsed
              .then(row.ref('excluded.hits'))
              .else(row('rateLimits.hits', '+', uses))
              .end(),
            resetsAt: lapsed.then(nextReset).else(row.ref('rateLimits.resetsAt')).end(),
          };
        }),
      )
      .returning(['hits', 'resetsAt']),
);

export function createLimiter(database: Database, clock: Clock): Limiter {
  const count: Limiter['count'] = async (
    key,
    windowMs,
    { uses = 1, transaction = database } = {},
  ) => {
    const now = clock().toISOString();
    const [counted] = await addUses(transaction, hashKey(key), uses, now, later(now, windowMs));
    assert(counted);
    return counted;
  };

  return {
    count,
    oneAtATime: createOneAtATime(),
    async hit(key, { max, windowMs }, options) {
      const { hits, resetsAt } = await count(key, windowMs, options);
      if (hits <= max) return hits;
      const retryAfterSeconds = Math.ceil((Date.parse(resetsAt) - clock().getTime()) / 1000);
      throw new LacreError('rate_limited', { retryAfterSeconds });
    },
    async refund(key) {
      await database
        .updateTable('rateLimits')
        .set(row => ({ hits: row('hits', '-', 1) }))
        .where('key', '=', hashKey(key))
        .where('hits', '>', 0)
        .execute();
    },
  };
}

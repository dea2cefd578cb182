import { systemClock } from '@core/clock';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { compiledOnce } from '../database/compiled-once';
import type { Database } from '../database/database';
import { isPostgres } from '../database/dialect';
import type { Log } from '../log';
import { createOneAtATime } from '../one-at-a-time';
import { later } from '../time';

declare module '../database/platform-tables' {
  interface Tables {
    claims: { subjectId: string; leaseId: string; leasedUntil: string };
  }
}

/** The longest that a killed server's claim keeps a signer waiting. */
export const CLAIM_MS = 10_000;
const POLL_MS = 100;

type Work<Result> = () => Promise<Result>;

/** Runs work once no other is running for its subject, on any server. */
export type Claim = <Result>(subjectId: string, work: Work<Result>) => Promise<Result>;

const upsertLease = compiledOnce(
  (database, subjectId: string, leaseId: string, now: string, leasedUntil: string) =>
    database
      .insertInto('claims')
      .values({ subjectId, leaseId, leasedUntil })
      .onConflict(conflict =>
        conflict
          .column('subjectId')
          .doUpdateSet({ leaseId, leasedUntil })
          .where(row => row('claims.leaseId', '=', leaseId).or('claims.leasedUntil', '<', now)),
      )
      .returning('leaseId'),
);

const deleteLease = compiledOnce((database, subjectId: string, leaseId: string) =>
  database.deleteFrom('claims').where('subjectId', '=', subjectId).where('leaseId', '=', leaseId),
);

/** Takes a lease that is free or has run out, or renews its own. */
async function takeLease(database: Database, subjectId: string, leaseId: string): Promise<boolean> {
  const now = systemClock().toISOString();
  return (await upsertLease(database, subjectId, leaseId, now, later(now, CLAIM_MS))).length > 0;
}

function claimAmongServers(database: Database, log: Log): Claim {
  const warn = (err: unknown): void => log.warn({ err }, 'Could not update a claim');
  return async (subjectId, work) => {
    const leaseId = randomUUID();
    const take = (): Promise<boolean> => takeLease(database, subjectId, leaseId);
    while (!(await take())) await sleep(POLL_MS);

    let renewal: Promise<unknown> | undefined;
    const heartbeat = setInterval(() => (renewal = take().catch(warn)), CLAIM_MS / 4).unref();
    try {
      return await work();
    } finally {
      clearInterval(heartbeat);
      await renewal;
      await deleteLease(database, subjectId, leaseId).catch(warn);
    }
  };
}

export function createClaims(database: Database, log: Log): Claim {
  // SQLite has one server, whose claims are its queues and end with it.
  const claim: Claim = isPostgres(database)
    ? claimAmongServers(database, log)
    : (_subjectId, work) => work();
  const oneAtATime = createOneAtATime();
  return (subjectId, work) => oneAtATime(subjectId, () => claim(subjectId, work));
}

import { systemClock, type Clock } from '@core/clock';
import type { Insertable, SelectQueryBuilder, Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { compiledOnce } from '../database/compiled-once';
import type { Database } from '../database/database';
import type { Tables } from '../database/platform-tables';
import { withoutSync } from '../database/without-sync';
import { DAY_MS, later } from '../time';
import type { Wakeups } from '../wakeups/wakeups';
import type { Jobs } from './job-queue';

export const LEASE_MS = 30_000;
/** In place of an error, on a job that has been put aside. */
const HELD = 'held';

export interface Lease {
  id: number;
  leaseId: string | null;
  accountId: string;
  payload: string;
  attempts: number;
}

interface Due {
  kind: string;
  now: Date;
}

export const topicOfJob = (kind: string): string => `job:${kind}`;

/** A lease says that a process is alive, so it runs on real time whatever the calendar says. */
const leaseEnd = (): string => new Date(systemClock().getTime() + LEASE_MS).toISOString();

const insertJob = compiledOnce((database, job: Insertable<Tables['jobs']>) =>
  database
    .insertInto('jobs')
    .values(job)
    .onConflict(conflict => conflict.column('uniqueKey').doNothing()),
);

export function createJobs(wakeups: Pick<Wakeups, 'publish'>, clock: Clock): Jobs {
  return {
    async enqueue(transaction, kind, payload, { runAt = clock(), uniqueKey, accountId = '' } = {}) {
      await insertJob(transaction, {
        kind,
        accountId,
        payload: JSON.stringify(payload ?? null),
        uniqueKey: uniqueKey === undefined ? null : `${kind}:${uniqueKey}`,
        runAt: runAt.toISOString(),
        attempts: 0,
      });
      if (runAt <= clock()) await wakeups.publish(transaction, [topicOfJob(kind)]);
    },
  };
}

interface Free {
  kind: string;
  dueBy: string;
  leasedBefore: string;
}

function freeOf({ kind, now }: Due): Free {
  return { kind, dueBy: now.toISOString(), leasedBefore: systemClock().toISOString() };
}

function freeJobs(database: Database, free: Free): SelectQueryBuilder<Tables, 'jobs', object> {
  return database
    .selectFrom('jobs')
    .where('kind', '=', free.kind)
    .where('runAt', '<=', free.dueBy)
    .where(job => job('leasedUntil', 'is', null).or('leasedUntil', '<', free.leasedBefore));
}

const selectAnyFree = compiledOnce((database, free: Free) =>
  freeJobs(database, free).select('id').orderBy('runAt').limit(1),
);

const selectAccount = compiledOnce((database, free: Free, after?: string, upTo?: string) => {
  let accounts = freeJobs(database, free).select('accountId').orderBy('accountId').limit(1);
  if (after !== undefined) accounts = accounts.where('accountId', '>', after);
  return upTo === undefined ? accounts : accounts.where('accountId', '<=', upTo);
});

/**
 * Each account that has a job due, going once round from the one after `last`. Every step is a
 * jump in the index, so the length of one account's queue costs the others nothing.
 */
export async function* accountsInTurn(
  database: Database,
  due: Due,
  last: string,
): AsyncGenerator<string> {
  // Spares an idle server a walk past every account's future timers.
  const free = freeOf(due);
  if ((await selectAnyFree(database, free)).length === 0) return;
  for (const [after, upTo] of [
    [last, undefined],
    [undefined, last],
  ]) {
    let [next] = await selectAccount(database, free, after, upTo);
    while (next) {
      yield next.accountId;
      [next] = await selectAccount(database, free, next.accountId, upTo);
    }
  }
}

const leaseOldest = compiledOnce(
  (database, free: Free, accountId: string, leaseId: string, leasedUntil: string) => {
    const oldest = freeJobs(database, free)
      .select('id')
      .where('accountId', '=', accountId)
      .orderBy('runAt')
      .orderBy('id')
      .limit(1)
      .forUpdate()
      .skipLocked();
    return database
      .updateTable('jobs')
      .set(job => ({ leaseId, leasedUntil, attempts: job('attempts', '+', 1) }))
      .where('id', '=', oldest)
      .returning(['id', 'leaseId', 'accountId', 'payload', 'attempts']);
  },
);

export async function leaseNext(
  database: Database,
  due: Due,
  accountId: string,
): Promise<Lease | undefined> {
  const [lease] = await withoutSync(database, connection =>
    leaseOldest(connection, freeOf(due), accountId, randomUUID(), leaseEnd()),
  );
  return lease;
}

/** Whether more than this many of an account's jobs are waiting for a slot. */
export async function hasBacklog(
  database: Database,
  due: Due,
  accountId: string,
  count: number,
): Promise<boolean> {
  const waiting = freeJobs(database, freeOf(due)).select('id').where('accountId', '=', accountId);
  return (await waiting.limit(1).offset(count).executeTakeFirst()) !== undefined;
}

type Changes = Updateable<Tables['jobs']>;

async function update(database: Database, lease: Lease, changes: Changes): Promise<void> {
  await database
    .updateTable('jobs')
    .set(changes)
    .where('id', '=', lease.id)
    .where('leaseId', '=', lease.leaseId)
    .execute();
}

export function renewLease(database: Database, lease: Lease): Promise<void> {
  return update(database, lease, { leasedUntil: leaseEnd() });
}

export function requeue(database: Database, lease: Lease, changes: Changes): Promise<void> {
  return update(database, lease, { ...changes, leaseId: null, leasedUntil: null });
}

/** Puts the job aside for a day, or until `resumeHeldJobs`. */
export function holdJob(database: Database, lease: Lease, now: Date): Promise<void> {
  const attempts = lease.attempts - 1;
  return requeue(database, lease, { runAt: later(now, DAY_MS), attempts, lastError: HELD });
}

/** Those that must still wait are put aside again. */
export async function resumeHeldJobs(database: Database, now: Date): Promise<void> {
  await database
    .updateTable('jobs')
    .set({ runAt: now.toISOString() })
    .where('lastError', '=', HELD)
    .execute();
}

const deleteJob = compiledOnce((database, id: number) =>
  database.deleteFrom('jobs').where('id', '=', id),
);

/** If a power cut undoes this, the job runs again, as it would had the cut come just before. */
export async function removeJob(database: Database, { id }: Lease): Promise<void> {
  await withoutSync(database, connection => deleteJob(connection, id));
}

export async function releaseAllLeases(database: Database): Promise<void> {
  await database
    .updateTable('jobs')
    .set({ leaseId: null, leasedUntil: null })
    .where('leaseId', 'is not', null)
    .execute();
}

/** A job that is running on any server still counts as due. */
export async function hasDueJobs(database: Database, kinds: string[], now: Date): Promise<boolean> {
  const due = await database
    .selectFrom('jobs')
    .select('id')
    .where('kind', 'in', kinds)
    .where('runAt', '<=', now.toISOString())
    .limit(1)
    .executeTakeFirst();
  return due !== undefined;
}

import { systemClock, type Clock } from '@core/clock';
import type { SelectQueryBuilder, Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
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

export function createJobs(wakeups: Pick<Wakeups, 'publish'>, clock: Clock): Jobs {
  return {
    async enqueue(transaction, kind, payload, { runAt = clock(), uniqueKey, accountId = '' } = {}) {
      await transaction
        .insertInto('jobs')
        .values({
          kind,
          accountId,
          payload: JSON.stringify(payload ?? null),
          uniqueKey: uniqueKey === undefined ? null : `${kind}:${uniqueKey}`,
          runAt: runAt.toISOString(),
          attempts: 0,
        })
        .onConflict(conflict => conflict.column('uniqueKey').doNothing())
        .execute();
      if (runAt <= clock()) await wakeups.publish(transaction, [topicOfJob(kind)]);
    },
  };
}

function freeJobs(
  database: Database,
  { kind, now }: Due,
): SelectQueryBuilder<Tables, 'jobs', object> {
  return database
    .selectFrom('jobs')
    .where('kind', '=', kind)
    .where('runAt', '<=', now.toISOString())
    .where(job =>
      job('leasedUntil', 'is', null).or('leasedUntil', '<', systemClock().toISOString()),
    );
}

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
  if (!(await hasDueJobs(database, [due.kind], due.now))) return;
  const accounts = freeJobs(database, due).select('accountId').orderBy('accountId').limit(1);
  for (const side of ['>', '<='] as const) {
    const onSide = accounts.where('accountId', side, last);
    let next = await onSide.executeTakeFirst();
    while (next) {
      yield next.accountId;
      next = await onSide.where('accountId', '>', next.accountId).executeTakeFirst();
    }
  }
}

export function leaseNext(
  database: Database,
  due: Due,
  accountId: string,
): Promise<Lease | undefined> {
  const next = freeJobs(database, due)
    .select('id')
    .where('accountId', '=', accountId)
    .orderBy('runAt')
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return withoutSync(database, connection =>
    connection
      .updateTable('jobs')
      .set(job => ({
        leaseId: randomUUID(),
        leasedUntil: leaseEnd(),
        attempts: job('attempts', '+', 1),
      }))
      .where('id', '=', next)
      .returning(['id', 'leaseId', 'accountId', 'payload', 'attempts'])
      .executeTakeFirst(),
  );
}

/** Whether more than this many of an account's jobs are waiting for a slot. */
export async function hasBacklog(
  database: Database,
  due: Due,
  accountId: string,
  count: number,
): Promise<boolean> {
  const waiting = freeJobs(database, due).select('id').where('accountId', '=', accountId);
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

/** If a power cut undoes this, the job runs again, as it would had the cut come just before. */
export async function removeJob(database: Database, { id }: Lease): Promise<void> {
  await withoutSync(database, connection =>
    connection.deleteFrom('jobs').where('id', '=', id).execute(),
  );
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

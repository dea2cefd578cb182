import { systemClock, type Clock } from '@core/clock';
import type { Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/database';
import type { Tables } from '../database/platform-tables';
import type { Wakeups } from '../wakeups/wakeups';
import type { Jobs } from './job-queue';

export const LEASE_MS = 30_000;

export interface Lease {
  id: number;
  leaseId: string | null;
  payload: string;
  attempts: number;
}

export const topicOfJob = (kind: string): string => `job:${kind}`;

/** A lease says that a process is alive, so it runs on real time whatever the calendar says. */
const leaseEnd = (): string => new Date(systemClock().getTime() + LEASE_MS).toISOString();

export function createJobs(wakeups: Pick<Wakeups, 'publish'>, clock: Clock): Jobs {
  return {
    async enqueue(transaction, kind, payload, { runAt = clock(), uniqueKey } = {}) {
      await transaction
        .insertInto('jobs')
        .values({
          kind,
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

export function leaseNext(database: Database, kind: string, now: Date): Promise<Lease | undefined> {
  const next = database
    .selectFrom('jobs')
    .select('id')
    .where('kind', '=', kind)
    .where('runAt', '<=', now.toISOString())
    .where(job =>
      job('leasedUntil', 'is', null).or('leasedUntil', '<', systemClock().toISOString()),
    )
    .orderBy('runAt')
    .orderBy('id')
    .limit(1)
    .forUpdate()
    .skipLocked();
  return database
    .updateTable('jobs')
    .set(job => ({
      leaseId: randomUUID(),
      leasedUntil: leaseEnd(),
      attempts: job('attempts', '+', 1),
    }))
    .where('id', '=', next)
    .returning(['id', 'leaseId', 'payload', 'attempts'])
    .executeTakeFirst();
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

export async function removeJob(database: Database, { id }: Lease): Promise<void> {
  await database.deleteFrom('jobs').where('id', '=', id).execute();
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

import { describeError } from '../describe-error';
import type { Services } from '../services';
import type { AnyJob } from './job';
import type { JobKind, JobPayloads } from './job-queue';
import { holdJob, LEASE_MS, removeJob, renewLease, requeue, type Lease } from './job-table';

const FIRST_BACKOFF_MS = 1000;
const DEFAULT_MAX_BACKOFF_MS = 60_000;

export function backoffMs(attempts: number, maxMs = DEFAULT_MAX_BACKOFF_MS): number {
  return Math.min(FIRST_BACKOFF_MS * 2 ** (attempts - 1), maxMs);
}

/** Runs a leased job once, and records what is to become of it. */
export async function attemptJob(services: Services, job: AnyJob, lease: Lease): Promise<void> {
  const { database, clock } = services;
  const log = services.log.child({ job: job.kind, jobId: lease.id, attempt: lease.attempts });
  const after = (ms: number): string => new Date(clock().getTime() + ms).toISOString();
  const payload = JSON.parse(lease.payload) as JobPayloads[JobKind];
  const heartbeat = setInterval(() => {
    renewLease(database, lease).catch((err: unknown) => log.warn({ err }, 'Lease not renewed'));
  }, LEASE_MS / 3).unref();

  try {
    if (await job.isHeld?.(services, payload)) return await holdJob(database, lease, clock());
    await job.run(services, payload);
  } catch (err) {
    log.warn({ err }, 'Job failed');
    if (lease.attempts < (job.maxAttempts ?? Infinity)) {
      const runAt = after(backoffMs(lease.attempts, job.maxBackoffMs));
      return await requeue(database, lease, { runAt, lastError: describeError(err) });
    }
    await job.giveUp?.(services, payload, err);
  } finally {
    clearInterval(heartbeat);
  }

  if (job.everyMs === undefined) await removeJob(database, lease);
  else await requeue(database, lease, { runAt: after(job.everyMs), attempts: 0, lastError: null });
}

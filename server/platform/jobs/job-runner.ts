import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import { attemptJob } from './attempt-job';
import type { AnyJob } from './job';
import { hasDueJobs, leaseNext, releaseAllLeases, topicOfJob } from './job-table';

const POLL_MS = 1000;
const DRAIN_POLL_MS = 20;

export interface JobRunner {
  /** Resolves when no job is due or running, on any server. */
  runDue(): Promise<void>;
  /** Takes no more jobs, and resolves when those in hand have ended. */
  stop(): Promise<void>;
}

/** Each kind has its own slots, so a queue of seals never holds up the mail. */
function startLane(services: Services, job: AnyJob): { fill(): void; stop(): Promise<void> } {
  const { database, clock, log, wakeups } = services;
  const { concurrency = 1 } = job;
  const size = typeof concurrency === 'number' ? concurrency : concurrency(services);
  const slots = new Set<Promise<void>>();
  let wokenWhileFull = false;
  let stopped = false;

  async function work(): Promise<void> {
    while (!stopped) {
      const lease = await leaseNext(database, job.kind, clock());
      if (!lease) return;
      if (slots.size < size) fill();
      await attemptJob(services, job, lease);
      // SQLite answers without leaving the event loop's turn: a long queue would starve requests.
      await nextTurn();
    }
  }

  function fill(): void {
    wokenWhileFull = slots.size >= size;
    if (stopped || wokenWhileFull) return;
    const slot = work()
      .catch((err: unknown) => log.error({ err, job: job.kind }, 'Could not use the job table'))
      .finally(() => {
        slots.delete(slot);
        if (wokenWhileFull) fill();
      });
    slots.add(slot);
  }

  // The call that queued the job answers first.
  const unsubscribe = wakeups.subscribe(topicOfJob(job.kind), () => setImmediate(fill));
  return {
    fill,
    async stop() {
      stopped = true;
      unsubscribe();
      await Promise.all(slots);
    },
  };
}

export async function startJobRunner(services: Services, jobs: AnyJob[]): Promise<JobRunner> {
  const { database, clock, settings } = services;
  // SQLite has one server, so any lease found at its start is a dead process's.
  if (settings.database.kind === 'sqlite') await releaseAllLeases(database);
  for (const job of jobs.filter(({ everyMs }) => everyMs !== undefined)) {
    await services.jobs.enqueue(database, job.kind, null, { uniqueKey: 'periodic' });
  }

  const kinds = jobs.map(job => job.kind);
  const lanes = jobs.map(job => startLane(services, job));
  const fillAll = (): void => lanes.forEach(lane => lane.fill());
  const poll = setInterval(fillAll, POLL_MS);
  fillAll();

  return {
    async runDue() {
      while (await hasDueJobs(database, kinds, clock())) {
        fillAll();
        await sleep(DRAIN_POLL_MS);
      }
    },
    async stop() {
      clearInterval(poll);
      await Promise.all(lanes.map(lane => lane.stop()));
    },
  };
}

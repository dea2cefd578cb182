import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import type { AnyJob } from './job';
import { startJobLane } from './job-lane';
import { hasDueJobs, releaseAllLeases } from './job-table';

const POLL_MS = 1000;
const DRAIN_POLL_MS = 20;

export interface JobRunner {
  /** Resolves when no job is due or running, on any server. */
  runDue(): Promise<void>;
  /** Takes no more jobs, and resolves when those in hand have ended. */
  stop(): Promise<void>;
}

export async function startJobRunner(services: Services, jobs: AnyJob[]): Promise<JobRunner> {
  const { database, clock, settings } = services;
  // SQLite has one server, so any lease found at its start is a dead process's.
  if (settings.database.kind === 'sqlite') await releaseAllLeases(database);
  for (const job of jobs.filter(({ everyMs }) => everyMs !== undefined)) {
    await services.jobs.enqueue(database, job.kind, null, { uniqueKey: 'periodic' });
  }

  const kinds = jobs.map(job => job.kind);
  const lanes = jobs.map(job => startJobLane(services, job));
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

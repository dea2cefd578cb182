import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Services } from '../services';
import { attemptJob } from './attempt-job';
import type { AnyJob } from './job';
import { accountsInTurn, leaseNext, topicOfJob, type Lease } from './job-table';

export interface JobLane {
  /** Looks for due jobs. */
  fill(): void;
  stop(): Promise<void>;
}

/**
 * Runs one kind of job in slots of its own, so a queue of seals never holds up the mail. Each free
 * slot goes to the next account that has a job due. Every server goes round them by itself.
 */
export function startJobLane(services: Services, job: AnyJob): JobLane {
  const { database, clock, log, wakeups } = services;
  const { kind, concurrency = 1, concurrencyPerAccount = Infinity } = job;
  const slots = typeof concurrency === 'number' ? concurrency : concurrency(services);
  const running = new Map<Lease, Promise<void>>();
  let lastServed = '';
  let filling: Promise<void> | undefined;
  let isWoken = false;
  let isStopped = false;

  const report = (err: unknown): void =>
    log.error({ err, job: kind }, 'Could not use the job table');

  function hasAllItsSlots(accountId: string): boolean {
    const own = [...running.keys()].filter(lease => lease.accountId === accountId);
    return own.length >= concurrencyPerAccount;
  }

  async function leaseInTurn(): Promise<Lease | undefined> {
    const due = { kind, now: clock() };
    for await (const accountId of accountsInTurn(database, due, lastServed)) {
      if (hasAllItsSlots(accountId)) continue;
      const lease = await leaseNext(database, due, accountId);
      if (lease) return lease;
    }
    return undefined;
  }

  async function attempt(lease: Lease): Promise<void> {
    await attemptJob(services, job, lease).catch(report);
    const mayHaveKeptOneWaiting = running.size >= slots || hasAllItsSlots(lease.accountId);
    running.delete(lease);
    if (mayHaveKeptOneWaiting) fill();
  }

  async function fillSlots(): Promise<void> {
    do {
      // SQLite answers without leaving the event loop's turn: a long queue would starve requests.
      await nextTurn();
      isWoken = false;
      const lease = !isStopped && running.size < slots && (await leaseInTurn());
      if (!lease) return;
      lastServed = lease.accountId;
      running.set(lease, attempt(lease));
    } while (running.size < slots);
  }

  function fill(): void {
    if (isStopped) return;
    isWoken = true;
    filling ??= fillSlots()
      .catch(report)
      .finally(() => {
        filling = undefined;
        if (isWoken) fill();
      });
  }

  const unsubscribe = wakeups.subscribe(topicOfJob(kind), fill);
  return {
    fill,
    async stop() {
      isStopped = true;
      unsubscribe();
      await filling;
      await Promise.all(running.values());
    },
  };
}

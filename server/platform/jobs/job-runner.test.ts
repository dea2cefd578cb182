import { onCluster } from '@test/support/cluster-data';
import { connectTo, eventually, newInstall } from '@test/support/platform';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { DataSettings } from '../settings/settings';
import { DAY_MS } from '../time';
import type { AnyJob } from './job';
import { startJobRunner } from './job-runner';
import { resumeHeldJobs } from './job-table';

async function runnerOf(jobs: AnyJob[], install?: DataSettings) {
  let now = Date.parse('2026-03-01T12:00:00Z');
  const services = await connectTo(install ?? (await newInstall()), () => new Date(now));
  const runner = await startJobRunner(services, jobs);
  onTestFinished(runner.stop);
  return {
    ...services,
    runner,
    enqueue: (job: AnyJob, payload: unknown = null, options = {}) =>
      services.jobs.enqueue(services.database, job.kind, payload, options),
    async pass(ms: number) {
      now += ms;
      await runner.runDue();
    },
  };
}

function gate() {
  let open!: () => void;
  const opened = new Promise<void>(resolve => (open = resolve));
  return { open, wait: vi.fn(() => opened) };
}

describe('jobs', () => {
  it('runs a job if its transaction commits, and not if it rolls back', async () => {
    const job = { kind: 'note', run: vi.fn() };
    const { database, jobs, pass } = await runnerOf([job]);
    const failing = database.transaction().execute(async transaction => {
      await jobs.enqueue(transaction, job.kind, 'lost');
      throw new Error('refused');
    });
    await expect(failing).rejects.toThrow('refused');
    await database
      .transaction()
      .execute(transaction => jobs.enqueue(transaction, job.kind, 'kept'));
    await pass(0);
    expect(job.run.mock.calls.map(([, payload]) => payload)).toEqual(['kept']);
  });

  it('waits for its time, and keeps one job for a unique key', async () => {
    const job = { kind: 'remind', run: vi.fn() };
    const { enqueue, clock, pass } = await runnerOf([job]);
    const options = { runAt: new Date(clock().getTime() + 5000), uniqueKey: 'a' };
    await enqueue(job, null, options);
    await enqueue(job, null, options);
    await pass(4999);
    expect(job.run).not.toHaveBeenCalled();
    await pass(1);
    expect(job.run).toHaveBeenCalledOnce();
  });

  it('doubles the wait after each failure, and gives up after the last', async () => {
    const failure = new Error('down');
    const run = vi.fn().mockRejectedValue(failure);
    const job = { kind: 'deliver', maxAttempts: 3, run, giveUp: vi.fn() };
    const { enqueue, pass } = await runnerOf([job]);
    await enqueue(job, 'letter');
    const attempts = [];
    for (const ms of [0, 999, 1, 1999, 1, 1e9]) {
      await pass(ms);
      attempts.push(run.mock.calls.length);
    }
    expect(attempts).toEqual([1, 1, 2, 2, 3, 3]);
    expect(job.giveUp).toHaveBeenCalledExactlyOnceWith(expect.anything(), 'letter', failure);
  });

  it('repeats a periodic job', async () => {
    const job = { kind: 'sweep', everyMs: 60_000, run: vi.fn() };
    const { pass } = await runnerOf([job]);
    for (const ms of [0, 30_000, 30_000]) await pass(ms);
    expect(job.run).toHaveBeenCalledTimes(2);
  });

  it('bounds each kind without holding up the others', async () => {
    const { open, wait } = gate();
    const seal = { kind: 'seal', concurrency: 2, run: wait };
    const mail = { kind: 'mail', run: vi.fn() };
    const { enqueue, pass } = await runnerOf([seal, mail]);
    for (let count = 0; count < 6; count++) await enqueue(seal);
    await eventually(() => expect(wait).toHaveBeenCalledTimes(2));
    await enqueue(mail);
    await eventually(() => expect(mail.run).toHaveBeenCalled());
    expect(wait).toHaveBeenCalledTimes(2);
    open();
    await pass(0);
    expect(wait).toHaveBeenCalledTimes(6);
  });

  it('takes accounts in turn, and each one’s jobs in order', async () => {
    const job = { kind: 'mail', run: vi.fn() };
    const { enqueue, clock, pass } = await runnerOf([job]);
    const queue = fc.array(fc.constantFrom('', 'a', 'b', 'c'), { maxLength: 12 });
    const takesTurns = fc.asyncProperty(queue, async accounts => {
      job.run.mockClear();
      const runAt = new Date(clock().getTime() + 1);
      const places = accounts.map((id, at) => accounts.slice(0, at).filter(x => x === id).length);
      for (const [at, accountId] of accounts.entries()) {
        await enqueue(job, places[at], { runAt, accountId });
      }
      await pass(1);
      expect(job.run.mock.calls.map(([, place]) => place)).toEqual(places.sort((a, b) => a - b));
    });
    await fc.assert(takesTurns, { numRuns: 15 });
  });

  it('gives the first free slot of any server to an account that has just come', async () => {
    const started = [];
    const ends = [];
    const run = (_, name) => new Promise(end => started.push(name) && ends.push(end));
    const job = { kind: 'seal', concurrency: 2, run: vi.fn(run) };
    const install = await newInstall();
    const { enqueue, pass } = await runnerOf([job], install);
    if (onCluster) await runnerOf([job], install);
    const slots = onCluster ? 4 : 2;
    for (let count = 0; count < 12; count++) await enqueue(job, 'bulk', { accountId: 'b' });
    await eventually(() => expect(started).toHaveLength(slots));
    await enqueue(job, 'bystander', { accountId: 'a' });
    ends[0]();
    await eventually(() => expect(started).toHaveLength(slots + 1));
    job.run.mockResolvedValue();
    ends.forEach(end => end());
    await pass(0);
    expect(started.at(-1)).toBe('bystander');
  });

  it('puts a held job aside without spending its attempts', async () => {
    const isHeld = vi.fn().mockResolvedValue(true);
    const job = { kind: 'mail', maxAttempts: 2, isHeld, run: vi.fn().mockRejectedValue('down') };
    const { database, clock, enqueue, pass } = await runnerOf([job]);
    await enqueue(job);
    for (let day = 0; day < 3; day++) await pass(DAY_MS);
    expect(job.run).not.toHaveBeenCalled();
    isHeld.mockResolvedValue(false);
    await resumeHeldJobs(database, clock());
    for (const ms of [0, 1000, 2000]) await pass(ms);
    expect(job.run).toHaveBeenCalledTimes(2);
  });

  it('takes over a lapsed lease, and leaves a live one alone', async () => {
    const job = { kind: 'seal', run: vi.fn() };
    const { database, clock, runner } = await runnerOf([job]);
    const leased = (payload: string, ms: number) => ({
      kind: 'seal',
      payload: JSON.stringify(payload),
      runAt: clock().toISOString(),
      attempts: 1,
      leaseId: 'another server',
      leasedUntil: new Date(Date.now() + ms).toISOString(),
    });
    await database
      .insertInto('jobs')
      .values([leased('live', 1e6), leased('lapsed', -1)])
      .execute();
    await eventually(() => expect(job.run).toHaveBeenCalled());
    await runner.stop();
    expect(job.run).toHaveBeenCalledExactlyOnceWith(expect.anything(), 'lapsed');
  });

  it.runIf(onCluster)('gives each job to exactly one of two servers', async () => {
    const job = { kind: 'mail', concurrency: 4, run: vi.fn() };
    const install = await newInstall();
    const servers = await Promise.all([runnerOf([job], install), runnerOf([job], install)]);
    const numbers = Array.from({ length: 200 }, (_, index) => index);
    await Promise.all(numbers.map(number => servers[0].enqueue(job, number)));
    await servers[1].pass(0);
    expect(job.run.mock.calls.map(([, number]) => number).sort((a, b) => a - b)).toEqual(numbers);
  });
});

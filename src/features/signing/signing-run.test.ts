import { expect, it, vi } from 'vitest';
import { LacreError } from '@core/errors';
import { UnreachableError } from '@/api/unreachable-error';
import { canRetry, runJobs } from './signing-run';

const jobsFor = ids => ids.map(id => ({ envelope: { id }, stage: 'queued' }));
const sign = async ({ envelope }) => ({ statementSignature: envelope.id });

it('lets no failure stop another envelope, and retries only what may go better', async () => {
  const failures = {
    voided: new LacreError('not_in_progress'),
    outage: new LacreError('timestamp_unavailable'),
    cut: new UnreachableError(),
  };
  const ended = await runJobs(jobsFor(['voided', 'outage', 'cut', 'good']), sign, {
    signal: new AbortController().signal,
    onChange: vi.fn(),
    async submit(id, _, onStage) {
      if (id !== 'voided') onStage('timestamping');
      if (failures[id]) throw failures[id];
      return { id, status: 'completed' };
    },
  });

  expect(ended.map(job => [job.stage, job.error, canRetry(job)])).toEqual([
    ['checking', failures.voided, false],
    ['timestamping', failures.outage, true],
    ['timestamping', failures.cut, true],
    ['done', undefined, false],
  ]);
});

it('once stopped, finishes what has begun and signs nothing more', async () => {
  const stop = new AbortController();
  const signer = vi.fn(sign);
  const ended = await runJobs(jobsFor([...'abcde']), signer, {
    signal: stop.signal,
    onChange: vi.fn(),
    async submit(id) {
      await new Promise(setImmediate);
      stop.abort();
      return { id };
    },
  });

  expect(ended.map(job => job.stage)).toEqual(['done', 'done', 'done', 'queued', 'queued']);
  expect(signer).toHaveBeenCalledTimes(3);
});

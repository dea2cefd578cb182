import { expect, it, vi } from 'vitest';
import { LacreError } from '@core/errors';
import { UnconfirmedError } from '@/api/unreachable-error';
import { canRetry, runJobs } from './signing-run';

const envelopeOf = (id, signerStatus = 'notified', fields = {}) => ({
  id,
  status: 'in_progress',
  participants: [{ id: 'me', status: signerStatus }],
  ...fields,
});

const jobsFor = (ids, makeRequest = async () => ({})) =>
  ids.map(id => ({ envelope: envelopeOf(id), participantId: 'me', makeRequest, stage: 'queued' }));

const run = (jobs, options) =>
  runJobs(jobs, { signal: new AbortController().signal, onChange: vi.fn(), ...options });

it('finds out what became of each failure, and lets none stop another envelope', async () => {
  const cases = {
    expired: [
      new LacreError('not_in_progress'),
      envelopeOf('expired', 'notified', { status: 'voided', voidCause: 'deadline' }),
    ],
    outage: [new LacreError('timestamp_unavailable'), envelopeOf('outage')],
    stillAtWork: [new UnconfirmedError(), envelopeOf('stillAtWork')],
    answerLost: [new UnconfirmedError(), envelopeOf('answerLost', 'done')],
    signedElsewhere: [new LacreError('not_your_turn'), envelopeOf('signedElsewhere', 'done')],
  };
  const ended = await run(jobsFor([...Object.keys(cases), 'good']), {
    read: async id => cases[id][1],
    async submit(id, _, onStage) {
      if (id === 'outage') onStage('timestamping');
      if (cases[id]) throw cases[id][0];
      return envelopeOf(id, 'done');
    },
  });

  expect(ended.map(job => [job.stage, job.error?.message, job.unconfirmed, canRetry(job)])).toEqual(
    [
      ['checking', 'The deadline passed before everyone had signed.', false, false],
      ['timestamping', 'Could not get a time stamp, try again', false, true],
      ['checking', cases.stillAtWork[0].message, true, true],
      ...Array(3).fill(['done', undefined, false, false]),
    ],
  );
});

it('sends nothing more once the server cannot be reached', async () => {
  const unreachable = () => Promise.reject(new UnconfirmedError());
  const ended = await run(jobsFor([...'abcde']), { submit: unreachable, read: unreachable });
  expect(ended.map(job => job.unconfirmed ?? job.stage)).toEqual([
    true,
    true,
    true,
    true,
    'queued',
  ]);
  expect(ended.every(canRetry)).toBe(true);
});

it('once stopped, finishes what has begun and signs nothing more', async () => {
  const stop = new AbortController();
  const makeRequest = vi.fn();
  const ended = await run(jobsFor([...'abcde'], makeRequest), {
    signal: stop.signal,
    async submit(id) {
      await new Promise(setImmediate);
      stop.abort();
      return { id };
    },
  });

  expect(ended.map(job => job.stage)).toEqual(['done', 'done', 'done', 'done', 'queued']);
  expect(makeRequest).toHaveBeenCalledTimes(4);
});

it('retries with the signatures that it made, and not with the key', async () => {
  const makeRequest = vi.fn(async () => ({ statementSignature: 'first' }));
  const submit = vi.fn().mockRejectedValue(new LacreError('timestamp_unavailable'));
  const options = { submit, read: async id => envelopeOf(id) };
  await run(await run(jobsFor(['a'], makeRequest), options), options);
  expect(makeRequest).toHaveBeenCalledTimes(1);
  expect(submit.mock.calls[1][1]).toEqual({ statementSignature: 'first' });
});

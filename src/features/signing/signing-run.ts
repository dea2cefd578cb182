import pLimit from 'p-limit';
import type { Envelope } from '@core/schemas/envelope';
import type { SignRequest } from '@core/schemas/signature';
import { isTransient } from '@/api/query-client';
import type { StreamedStage } from '@/api/signing-stream';
import { UnreachableError } from '@/api/unreachable-error';
import { ExplainedError } from '@/lang/explained-error';
import { voidReasonText } from '@/lang/void-reason';

export interface SigningJob {
  /** The latest that is known. */
  envelope: Envelope;
  participantId: string;
  credentialId: string;
  /** It holds the unlocked key until its first call, and from then on only the signatures. */
  makeRequest: () => Promise<SignRequest>;
  stage: 'queued' | 'checking' | StreamedStage | 'done';
  /** Why it stopped at that stage. */
  error?: unknown;
  /** It was sent and no answer came, so it may be signed. */
  unconfirmed?: boolean;
}

export interface RunOptions {
  submit: (
    envelopeId: string,
    request: SignRequest,
    onStage: (stage: StreamedStage) => void,
  ) => Promise<Envelope>;
  read: (envelopeId: string) => Promise<Envelope>;
  onChange: (job: SigningJob) => void;
  /** Once aborted, jobs that have not begun stay queued. */
  signal: AbortSignal;
}

// Of a browser's six connections to a server, one waits for events and one is left for reads.
const ENVELOPES_AT_A_TIME = 4;

/** Whether it was never sent, or failed for a reason that may pass. */
export function canRetry({ stage, error }: SigningJob): boolean {
  return error ? isTransient(error) : stage === 'queued';
}

/** What became of an unfinished job, going by a fresh copy of its envelope. */
export function settle(job: SigningJob, envelope: Envelope | undefined): SigningJob {
  if (!envelope) return job;
  const known = { ...job, envelope, unconfirmed: false };
  const signer = envelope.participants.find(({ id }) => id === job.participantId);
  if (signer?.status === 'done') return { ...known, stage: 'done', error: undefined };
  if (envelope.status !== 'voided') return job;
  return { ...known, error: new ExplainedError(voidReasonText(envelope)) };
}

/** Signs and submits every job. A refusal stops no other; losing the server leaves the rest queued. */
export function runJobs(
  jobs: readonly SigningJob[],
  { submit, read, onChange, signal }: RunOptions,
): Promise<SigningJob[]> {
  let serverLost = false;

  async function run(job: SigningJob): Promise<SigningJob> {
    if (signal.aborted || serverLost) return job;
    const { id } = job.envelope;
    const advance = (changes: Partial<SigningJob>): void =>
      onChange((job = { ...job, ...changes }));
    try {
      advance({ stage: 'checking' });
      const request = await job.makeRequest();
      job = { ...job, makeRequest: async () => request };
      const envelope = await submit(id, request, stage => advance({ stage }));
      advance({ stage: 'done', envelope, unconfirmed: false });
    } catch (error) {
      const unconfirmed = error instanceof UnreachableError;
      const fresh = await read(id).catch(() => undefined);
      serverLost ||= unconfirmed && !fresh;
      advance(settle({ ...job, error, unconfirmed }, fresh));
    }
    return job;
  }

  return pLimit(ENVELOPES_AT_A_TIME).map(jobs, run);
}

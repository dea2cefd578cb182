import pLimit from 'p-limit';
import type { Envelope } from '@core/schemas/envelope';
import type { SignRequest } from '@core/schemas/signature';
import { isTransient } from '@/api/query-client';
import type { StreamedStage } from '@/api/signing-stream';
import type { DocumentHashes } from './document-hashes';

export interface SigningJob {
  envelope: Envelope;
  participantId: string;
  documentHashes: DocumentHashes;
}

/** Once done, `envelope` is the one that the server returned. */
export interface JobProgress extends SigningJob {
  stage: 'queued' | 'checking' | StreamedStage | 'done';
  /** Why it stopped at that stage. */
  error?: unknown;
  /** Kept so that a retry needs neither the key nor its password. */
  request?: SignRequest;
}

export interface RunOptions {
  submit: (
    envelopeId: string,
    request: SignRequest,
    onStage: (stage: StreamedStage) => void,
  ) => Promise<Envelope>;
  onChange: (job: JobProgress) => void;
  /** Once aborted, jobs that have not begun stay queued. */
  signal: AbortSignal;
}

// A browser has six connections to a server, and the app needs some for its reads.
const ENVELOPES_AT_A_TIME = 3;

export function canRetry({ request, error }: JobProgress): boolean {
  return request !== undefined && isTransient(error);
}

/** Signs and submits every job. One that fails stops no other. */
export function runJobs(
  jobs: readonly JobProgress[],
  requestFor: (job: JobProgress) => Promise<SignRequest> | SignRequest | undefined,
  { submit, onChange, signal }: RunOptions,
): Promise<JobProgress[]> {
  async function run(job: JobProgress): Promise<JobProgress> {
    const advance = (changes: Partial<JobProgress>): void =>
      onChange((job = { ...job, ...changes }));
    const signing = signal.aborted ? undefined : requestFor(job);
    if (!signing) return job;
    try {
      advance({ stage: 'checking' });
      const request = await signing;
      job = { ...job, request };
      const envelope = await submit(job.envelope.id, request, stage => advance({ stage }));
      advance({ stage: 'done', envelope, request: undefined });
    } catch (error) {
      advance({ error });
    }
    return job;
  }

  const inTurn = pLimit(ENVELOPES_AT_A_TIME);
  return Promise.all(jobs.map(job => inTurn(run, job)));
}

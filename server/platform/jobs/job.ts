import type { Services } from '../services';
import type { JobKind, JobPayloads } from './job-queue';

/** A kind of background work. It runs at least once, so running it twice must do no harm. */
export interface Job<Kind extends JobKind> {
  kind: Kind;
  /** How many run at once on one server. One unless given. */
  concurrency?: number | ((services: Services) => number);
  /** How many of those may be one account's, where an account can make its jobs hang. */
  concurrencyPerAccount?: number;
  /** Without it, the job is retried for ever. */
  maxAttempts?: number;
  /** Waits start at a second and double up to this, which is a minute unless given. */
  maxBackoffMs?: number;
  /** Makes the job periodic: it runs on one server at this interval, with no payload. */
  everyMs?: number;
  /** While this is true the job is put aside, and spends no attempts. */
  isHeld?(services: Services, payload: JobPayloads[Kind]): Promise<boolean>;
  run(services: Services, payload: JobPayloads[Kind]): Promise<void>;
  /** Called once the last attempt has failed. */
  giveUp?(services: Services, payload: JobPayloads[Kind], error: unknown): Promise<void>;
}

export type AnyJob = Job<JobKind>;

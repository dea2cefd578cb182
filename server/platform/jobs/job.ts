import type { Database } from '../database/database';
import type { Services } from '../services';

/** A kind of background work. It runs at least once, so running it twice must do no harm. */
export interface Job<Payload = null> {
  /** Stored with every row: never rename it. */
  kind: string;
  /** How many run at once on one server. One unless given. */
  concurrency?: number | ((services: Services) => number);
  /** Without it, the job is retried for ever. */
  maxAttempts?: number;
  /** Waits start at a second and double up to this, which is a minute unless given. */
  maxBackoffMs?: number;
  /** Makes the job periodic: it runs on one server at this interval, with no payload. */
  everyMs?: number;
  run(services: Services, payload: Payload): Promise<void>;
  /** Called once the last attempt has failed. */
  giveUp?(services: Services, payload: Payload, error: unknown): Promise<void>;
}

export type AnyJob = Job<unknown>;

export interface EnqueueOptions {
  runAt?: Date;
  /** While a job of this kind and key is queued or running, another is not added. */
  uniqueKey?: string;
}

export interface Jobs {
  /** Pass the transaction of the act that calls for the job: both commit, or neither. */
  enqueue<Payload>(
    transaction: Database,
    job: Job<Payload>,
    payload: Payload,
    options?: EnqueueOptions,
  ): Promise<void>;
}

import type { Database } from '../database/database';

/**
 * Each kind of job, with its payload. `schema/job-payloads.ts` adds the product's kinds.
 * Both are stored with every queued job: never rename a kind or a field.
 */
export interface JobPayloads {
  'sweep-rate-limits': null;
}

export type JobKind = keyof JobPayloads;

export interface EnqueueOptions {
  runAt?: Date;
  /** Whose work it is, since accounts take turns. The service's own unless given. */
  accountId?: string;
  /** While a job of this kind and key is queued or running, another is not added. */
  uniqueKey?: string;
}

export interface Jobs {
  /** Pass the transaction of the act that calls for the job: both commit, or neither. */
  enqueue<Kind extends JobKind>(
    transaction: Database,
    kind: Kind,
    payload: JobPayloads[Kind],
    options?: EnqueueOptions,
  ): Promise<void>;
}

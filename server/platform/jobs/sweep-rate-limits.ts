import { HOUR_MS } from '../time';
import type { Job } from './job';

export const sweepRateLimits: Job<'sweep-rate-limits'> = {
  kind: 'sweep-rate-limits',
  everyMs: HOUR_MS,
  async run({ database, clock }) {
    await database.deleteFrom('rateLimits').where('resetsAt', '<', clock().toISOString()).execute();
  },
};

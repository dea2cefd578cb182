import type { Job } from '@server/platform/jobs/job';
import { HOUR_MS } from '@server/platform/time';

export const sweepSignIns: Job<'sweep-sign-ins'> = {
  kind: 'sweep-sign-ins',
  everyMs: HOUR_MS,
  async run({ database, clock }) {
    const now = clock().toISOString();
    await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
    await database.deleteFrom('accessTokens').where('expiresAt', '<=', now).execute();
  },
};

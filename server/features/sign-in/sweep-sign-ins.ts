import type { Job } from '@server/platform/jobs/job';
import { HOUR_MS } from '@server/platform/time';

export const sweepSignIns: Job<'sweep-sign-ins'> = {
  kind: 'sweep-sign-ins',
  everyMs: HOUR_MS,
  async run({ database, clock }) {
    const now = clock().toISOString();
    for (const table of ['signInCodes', 'signInNetworks', 'accessTokens'] as const) {
      await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }
  },
};

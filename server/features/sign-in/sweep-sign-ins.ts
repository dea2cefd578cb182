import type { Job } from '@server/platform/jobs/job';
import { HOUR_MS } from '@server/platform/time';

const TABLES = ['signInCodes', 'signInNetworks', 'accessTokens', 'endedSessions'] as const;

export const sweepSignIns: Job<'sweep-sign-ins'> = {
  kind: 'sweep-sign-ins',
  everyMs: HOUR_MS,
  async run({ database, clock }) {
    const now = clock().toISOString();
    for (const table of TABLES) {
      await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
    }
  },
};

import { EnvelopeQuery } from '../schemas/inbox';
import { Usage, UsageQuery } from '../schemas/usage';
import type { Call } from './call-shape';

/** A ZIP's size is not known when it starts, so its reply says how many files to expect. */
export const FILE_COUNT_HEADER = 'lacre-file-count';

export const EXPORT_CALLS = {
  exportIndex: {
    route: 'GET /exports/envelopes.csv',
    query: EnvelopeQuery,
    file: 'text/csv; charset=utf-8',
  },
  exportArchive: {
    route: 'GET /exports/envelopes.zip',
    query: EnvelopeQuery,
    file: 'application/zip',
  },
  getTeamUsage: { route: 'GET /teams/:id/usage', query: UsageQuery, reply: Usage },
  getOwnUsage: { route: 'GET /me/usage', query: UsageQuery, reply: Usage },
} as const satisfies Record<string, Call>;

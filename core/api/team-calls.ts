import type { Call } from './call-shape';

export const TEAM_CALLS = {
  downloadLogo: { route: 'GET /logos/:id', access: 'open', file: 'image/png' },
} as const satisfies Record<string, Call>;

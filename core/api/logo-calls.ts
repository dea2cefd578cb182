import * as v from 'valibot';
import type { Call } from './call-shape';

export const LOGO_CALLS = {
  uploadLogo: {
    route: 'POST /teams/:id/logo',
    access: 'session',
    multipart: { file: 'required' },
    reply: v.object({ logoUrl: v.nullable(v.string()) }),
  },
  removeLogo: { route: 'DELETE /teams/:id/logo', access: 'session' },
  downloadLogo: { route: 'GET /logos/:id', access: 'open', file: 'image/png' },
} as const satisfies Record<string, Call>;

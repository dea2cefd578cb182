import type { Href } from 'expo-router';

/** Stands in a draft's route until the server has given the draft an id. */
export const NEW_DRAFT_ID = 'new';

function envelopePath(id: string): string {
  return `/envelope/${encodeURIComponent(id)}`;
}

/** The plural is the API's. */
function templatePath(id: string): string {
  return `/template/${encodeURIComponent(id)}`;
}

function teamPath(id: string): string {
  return `/team/${encodeURIComponent(id)}`;
}

/** Every address in the app. Each one matches a file in `src/app/`. */
export const routes = {
  inbox: '/',
  notifications: '/notifications',
  profile: '/profile',
  signIn: '/sign-in',

  newDraft: `/draft/${NEW_DRAFT_ID}`,
  draft: (id: string): Href => `/draft/${encodeURIComponent(id)}`,

  envelope: (id: string): Href => envelopePath(id),
  sign: (envelopeId: string): Href => `${envelopePath(envelopeId)}/sign`,
  approve: (envelopeId: string): Href => `${envelopePath(envelopeId)}/approve`,
  package: (envelopeId: string): Href => `${envelopePath(envelopeId)}/package`,
  document(document: { id: string; envelopeId: string }, copy?: 'original' | 'signed'): Href {
    const path = `${envelopePath(document.envelopeId)}/document/${encodeURIComponent(document.id)}`;
    return copy === 'signed' ? `${path}?copy=signed` : path;
  },
  marks: (document: { id: string; envelopeId: string }): Href =>
    `${envelopePath(document.envelopeId)}/marks/${encodeURIComponent(document.id)}`,
  batchSign: (envelopeIds: string[]): Href => ({
    pathname: '/batch-sign',
    params: { ids: envelopeIds.join(',') },
  }),

  templates: '/template',
  template: (id: string): Href => templatePath(id),
  fillTemplate: (id: string): Href => `${templatePath(id)}/use`,
  templatePreview: (id: string): Href => `${templatePath(id)}/preview`,
  sendToMany: (templateId: string): Href => `${templatePath(templateId)}/send`,
  templateDocument: (id: string, documentId: string, page?: number): Href =>
    `${templatePath(id)}/document/${encodeURIComponent(documentId)}${page ? `?page=${page}` : ''}`,
  bulkSend: (id: string): Href => `/bulk-send/${encodeURIComponent(id)}`,
  bulkSendRow: (id: string, row: number): Href => `/bulk-send/${encodeURIComponent(id)}/row/${row}`,
  bulkSendInbox: ({ id, teamId }: { id: string; teamId: string | null }): Href => ({
    pathname: '/',
    params: { bulkSendId: id, bulkTeamId: teamId ?? '' },
  }),

  teams: '/team',
  team: (id: string): Href => teamPath(id),
  teamLog: (id: string): Href => `${teamPath(id)}/log`,
  teamApiTokens: (id: string): Href => `${teamPath(id)}/tokens`,
  teamWebhooks: (id: string): Href => `${teamPath(id)}/webhooks`,

  credential: '/credential',
  apiTokens: '/account/tokens',
  webhooks: '/account/webhooks',
  closeAccount: '/account/close',
  /** A team's or, without one, that of the person's own envelopes. */
  usage: (teamId?: string): Href => ({
    pathname: '/account/usage',
    params: teamId ? { teamId } : {},
  }),
  help: '/account/help',
  about: '/account/about',

  sharedFiles: (arrival: number): string => `/shared/${arrival}`,
  verify: '/verify',
  scan: '/verify/scan',
  record: (token: string): Href => `/verify/${encodeURIComponent(token)}`,
};

/** The reverse of `routes.record`, for the address in an evidence page's QR code. */
export function recordTokenIn(path: string): string | undefined {
  return /^\/verify\/([\w-]{16,128})\/?$/.exec(path)?.[1];
}

/** Takes a route's name, which is its file's path in `src/app/`. */
export function opensWithoutSignIn(routeName: string): boolean {
  return /^(verify(\/|$)|shared\/|envelope\/\[id]\/invitation\/|\+not-found$)/.test(routeName);
}

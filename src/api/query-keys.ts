import type { InboxFilter } from '@core/schemas/envelope';

export const queryKeys = {
  account: ['account'] as const,
  closingEffects: ['closing-effects'] as const,
  capabilities: ['capabilities'] as const,
  /** Every list of the Inbox. */
  inbox: ['inbox'] as const,
  inboxList: (filter: InboxFilter | 'all', search: string) => ['inbox', filter, search] as const,
  senders: (teamId?: string) => ['senders', teamId] as const,
  contacts: (teamId: string | null, search: string) => ['contacts', teamId, search] as const,
  envelopes: ['envelope'] as const,
  envelope: (id: string) => ['envelope', id] as const,
  allComments: ['comments'] as const,
  comments: (documentId: string) => ['comments', documentId] as const,
  feed: ['feed'] as const,
  changeCursor: ['change-cursor'] as const,
  apiTokens: ['api-tokens'] as const,
  templates: ['templates'] as const,
  templateList: ['templates', 'list'] as const,
  template: (id: string) => ['templates', id] as const,
  bulkSends: ['bulk-sends'] as const,
  bulkSendList: ['bulk-sends', 'list'] as const,
  bulkSend: (id: string) => ['bulk-sends', id] as const,
  bulkSendRow: (id: string, row: number) => ['bulk-send-row', id, row] as const,
  usage: (teamId?: string, month?: string) => ['usage', teamId, month] as const,
  webhooks: ['webhooks'] as const,
  /** The account's teams and invitations. What is read about one team lies under it. */
  teams: ['teams'] as const,
  members: (teamId: string) => ['teams', teamId, 'members'] as const,
  holdings: (teamId: string, memberId: string) => ['teams', teamId, 'members', memberId] as const,
  teamLog: (teamId: string) => ['teams', teamId, 'log'] as const,
};

import type { Caller } from '@core/rules/state';
import type { TeamRole } from '@core/rules/team-roles';
import type { User } from '@core/schemas/account';
import type { Database } from '@server/platform/database/database';
import type { AccessTokenRow, WebhookRow } from '@server/schema/account-rows';
import type { CommentRow, EventRow } from '@server/schema/activity-rows';
import type { BatchRow, TemplateRow } from '@server/schema/template-rows';
import { presentUser } from '@server/store/accounts/present-user';

/** What is held of a person outside envelopes. Each column is named, so that no secret slips in. */
export interface AccountData {
  /** Null for someone who never signed in. */
  profile: User | null;
  tokens: Pick<AccessTokenRow, 'kind' | 'name' | 'createdAt' | 'lastUsedAt'>[];
  webhooks: Pick<WebhookRow, 'url' | 'createdAt'>[];
  teams: { name: string; role: TeamRole; invitedAt: string; joinedAt: string | null }[];
  templates: Pick<TemplateRow, 'name' | 'createdAt'>[];
  bulkSends: Pick<BatchRow, 'templateName' | 'fileName' | 'rowCount' | 'sentCount' | 'createdAt'>[];
  notifications: (Pick<EventRow, 'type' | 'createdAt' | 'envelopeId'> & { title: string })[];
}

/** What they did and wrote in one envelope. */
export interface OwnActivity {
  events: Pick<EventRow, 'type' | 'createdAt'>[];
  comments: (Pick<CommentRow, 'page' | 'body' | 'createdAt' | 'deletedAt'> & {
    fileName: string;
  })[];
}

/** A receiver's password or key is often in the rest of its address. */
function withoutSecrets(url: string): string {
  const { origin, pathname } = new URL(url);
  return origin + pathname;
}

export async function loadAccountData(
  database: Database,
  { id, email }: Caller,
): Promise<AccountData> {
  const user = await database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const webhooks = await database
    .selectFrom('webhooks')
    .select(['url', 'createdAt'])
    .where('userId', '=', id)
    .where('teamId', 'is', null)
    .execute();
  return {
    profile: user ? presentUser(user) : null,
    tokens: await database
      .selectFrom('accessTokens')
      .select(['kind', 'name', 'createdAt', 'lastUsedAt'])
      .where('userId', '=', id)
      .orderBy('createdAt')
      .execute(),
    webhooks: webhooks.map(webhook => ({ ...webhook, url: withoutSecrets(webhook.url) })),
    teams: await database
      .selectFrom('members')
      .innerJoin('teams', 'teams.id', 'members.teamId')
      .select(['teams.name', 'role', 'invitedAt', 'joinedAt'])
      .where('email', '=', email)
      .execute(),
    templates: await database
      .selectFrom('templates')
      .select(['name', 'createdAt'])
      .where('ownerId', '=', id)
      .where('teamId', 'is', null)
      .execute(),
    bulkSends: await database
      .selectFrom('bulkSends')
      .select(['templateName', 'fileName', 'rowCount', 'sentCount', 'createdAt'])
      .where('ownerId', '=', id)
      .where('teamId', 'is', null)
      .execute(),
    notifications: await database
      .selectFrom('feedEntries')
      .innerJoin('events', 'events.sequence', 'feedEntries.eventSequence')
      .innerJoin('envelopes', 'envelopes.id', 'events.envelopeId')
      .select(['type', 'events.createdAt', 'events.envelopeId', 'title'])
      .where('email', '=', email)
      .orderBy('position')
      .execute(),
  };
}

export async function loadOwnActivity(
  database: Database,
  userId: string,
  envelopeId: string,
): Promise<OwnActivity> {
  return {
    events: await database
      .selectFrom('events')
      .select(['type', 'createdAt'])
      .where('envelopeId', '=', envelopeId)
      .where('actorId', '=', userId)
      .orderBy('sequence')
      .execute(),
    comments: await database
      .selectFrom('comments')
      .innerJoin('documents', 'documents.id', 'comments.documentId')
      .select(['fileName', 'page', 'body', 'comments.createdAt', 'deletedAt'])
      .where('envelopeId', '=', envelopeId)
      .where('authorId', '=', userId)
      .orderBy('sequence')
      .execute(),
  };
}

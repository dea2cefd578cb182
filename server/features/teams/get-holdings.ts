import type { EnvelopeStatus } from '@core/schemas/envelope';
import type { Handler } from '@server/http/handler';
import { followedUpBy } from '@server/store/teams/hand-over';
import { readRemovableMember } from './removable-member';

export const getHoldings: Handler<'getHoldings'> = async ({ services, caller, params }) => {
  const { database } = services;
  const { member } = await readRemovableMember(database, caller, params);
  // Someone who is only invited holds nothing.
  const own = { teamId: params.id, userId: member.userId ?? '' };

  const counts = await followedUpBy(database, own.teamId, own.userId)
    .clearSelect()
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .groupBy('status')
    .execute();
  const countOf = (status: EnvelopeStatus): number =>
    counts.find(row => row.status === status)?.count ?? 0;
  const tokens = await database
    .selectFrom('accessTokens')
    .select('name')
    .where(row => row.and(own))
    .orderBy('createdAt')
    .execute();
  const webhooks = await database
    .selectFrom('webhooks')
    .select('url')
    .where(row => row.and(own))
    .orderBy('createdAt')
    .execute();
  const invitations = await database
    .selectFrom('members')
    .select('email')
    .where(row => row.and({ teamId: own.teamId, inviterId: own.userId }))
    .where('userId', 'is', null)
    .orderBy('invitedAt')
    .execute();

  return {
    inProgress: countOf('in_progress'),
    finished: countOf('completed') + countOf('voided'),
    drafts: countOf('draft'),
    apiTokens: tokens.map(({ name }) => name),
    webhooks: webhooks.map(({ url }) => new URL(url).host),
    invitations: invitations.map(({ email }) => email),
  };
};
